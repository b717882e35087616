from http import HTTPStatus

from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from speakbound.accounts import passwords, profiles, sessions
from speakbound.accounts.authentication import get_current_session_id, get_current_user
from speakbound.accounts.schemas import (
    LoginRequest,
    ProfileUpdate,
    ProfileView,
    SessionTokens,
    SignUpRequest,
)
from speakbound.serialization import get_schema

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/signup")
@blueprint.arguments(get_schema(SignUpRequest))
@blueprint.response(HTTPStatus.CREATED, get_schema(SessionTokens))
@blueprint.doc(security=[])
def sign_up(body: SignUpRequest) -> SessionTokens:
    """Create an account and sign in."""
    return passwords.sign_up(body)


@blueprint.post("/auth/login")
@blueprint.arguments(get_schema(LoginRequest))
@blueprint.response(HTTPStatus.OK, get_schema(SessionTokens))
@blueprint.doc(security=[])
def log_in(body: LoginRequest) -> SessionTokens:
    """Sign in with a password."""
    return passwords.log_in(body)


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
