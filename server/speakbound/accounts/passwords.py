"""Sign-up and sign-in with a password."""

from werkzeug.security import check_password_hash, generate_password_hash

from speakbound.accounts.errors import InvalidCredentialsError
from speakbound.accounts.models import User
from speakbound.accounts.schemas import LoginRequest, SessionTokens, SignUpRequest
from speakbound.accounts.sessions import create_session
from speakbound.accounts.users import create_user, find_user_by_email


def sign_up(request: SignUpRequest) -> SessionTokens:
    return create_session(create_user(request.email, generate_password_hash(request.password)))


def log_in(request: LoginRequest) -> SessionTokens:
    user = find_user_by_email(request.email)
    if user is None or not _has_password(user, request.password):
        raise InvalidCredentialsError("The email or password is incorrect.")
    return create_session(user)


def _has_password(user: User, password: str) -> bool:
    return user.password_hash is not None and check_password_hash(user.password_hash, password)
