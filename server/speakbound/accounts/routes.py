from http import HTTPStatus

from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from speakbound.accounts import (
    codes,
    deletion,
    identities,
    passwords,
    profiles,
    rate_limits,
    sessions,
)
from speakbound.accounts.authentication import get_current_session_id, get_current_user
from speakbound.accounts.enums import CodePurpose
from speakbound.accounts.schemas import (
    CodeRequest,
    LoginRequest,
    PasswordChange,
    PasswordReset,
    PlatformSignInRequest,
    ProfileUpdate,
    ProfileView,
    SessionTokens,
    SignUpRequest,
)
from speakbound.serialization import get_schema

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/signup")
@rate_limits.limit_by_address
@blueprint.arguments(get_schema(SignUpRequest))
@blueprint.response(HTTPStatus.CREATED, get_schema(SessionTokens))
@blueprint.doc(security=[])
def sign_up(body: SignUpRequest) -> SessionTokens:
    """Create an account and sign in."""
    return passwords.sign_up(body)


@blueprint.post("/auth/login")
@rate_limits.limit_by_address
@rate_limits.limit_login_failures_by_email
@rate_limits.limit_login_failures_by_email_and_address
@blueprint.arguments(get_schema(LoginRequest))
@blueprint.response(HTTPStatus.OK, get_schema(SessionTokens))
@blueprint.doc(security=[])
def log_in(body: LoginRequest) -> SessionTokens:
    """Sign in with a password."""
    return passwords.log_in(body)


@blueprint.post("/auth/platform")
@rate_limits.limit_by_address
@blueprint.arguments(get_schema(PlatformSignInRequest))
@blueprint.response(HTTPStatus.OK, get_schema(SessionTokens))
@blueprint.doc(security=[])
def sign_in_with_platform(body: PlatformSignInRequest) -> SessionTokens:
    """Sign in with an Apple or Google identity token, creating the account if needed."""
    return identities.sign_in_with_identity(body)


@blueprint.post("/auth/refresh")
@jwt_required(refresh=True)
@blueprint.response(HTTPStatus.OK, get_schema(SessionTokens))
def refresh_tokens() -> SessionTokens:
    """Issue new tokens. The bearer token is the refresh token."""
    return sessions.extend_session(get_current_user(), get_current_session_id())


@blueprint.post("/auth/logout")
@jwt_required()
@blueprint.response(HTTPStatus.NO_CONTENT)
def log_out() -> None:
    """Revoke the tokens of this sign-in."""
    sessions.revoke_session(get_current_session_id())


@blueprint.post("/auth/password-reset")
@rate_limits.limit_by_address
@rate_limits.limit_code_requests
@blueprint.arguments(get_schema(CodeRequest))
@blueprint.response(HTTPStatus.ACCEPTED)
@blueprint.doc(security=[])
def request_password_reset(body: CodeRequest) -> None:
    """Mail a reset code. The response is the same whether or not the account exists."""
    codes.request_code(body.email, CodePurpose.PASSWORD_RESET)


@blueprint.post("/auth/password-reset/confirm")
@rate_limits.limit_by_address
@blueprint.arguments(get_schema(PasswordReset))
@blueprint.response(HTTPStatus.OK, get_schema(SessionTokens))
@blueprint.doc(security=[])
def reset_password(body: PasswordReset) -> SessionTokens:
    """Set a password with a mailed code, revoke every sign-in and start a new one."""
    return passwords.reset_password(body)


@blueprint.put("/account/password")
@jwt_required()
@rate_limits.limit_password_changes
@blueprint.arguments(get_schema(PasswordChange))
@blueprint.response(HTTPStatus.NO_CONTENT)
def change_password(body: PasswordChange) -> None:
    """Change the password and revoke every other sign-in."""
    passwords.change_password(get_current_user(), get_current_session_id(), body)


@blueprint.delete("/account")
@jwt_required()
@blueprint.response(HTTPStatus.ACCEPTED)
def delete_account() -> None:
    """End every sign-in now and remove the caller's data in the background."""
    deletion.delete_account(get_current_user())


@blueprint.get("/profile")
@jwt_required()
@blueprint.response(HTTPStatus.OK, get_schema(ProfileView))
def get_profile() -> ProfileView:
    """Return the caller's profile."""
    return profiles.get_profile(get_current_user())


@blueprint.put("/profile")
@jwt_required()
@blueprint.arguments(get_schema(ProfileUpdate))
@blueprint.response(HTTPStatus.OK, get_schema(ProfileView))
def update_profile(body: ProfileUpdate) -> ProfileView:
    """Replace the caller's study settings."""
    return profiles.update_profile(get_current_user(), body)
