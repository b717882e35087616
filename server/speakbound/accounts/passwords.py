"""Sign-up, sign-in, password change and password reset."""

from threading import BoundedSemaphore
from uuid import UUID

from werkzeug.security import check_password_hash, generate_password_hash

from speakbound.accounts.codes import consume_code
from speakbound.accounts.enums import CodePurpose
from speakbound.accounts.errors import InvalidCredentialsError
from speakbound.accounts.models import User
from speakbound.accounts.schemas import (
    LoginRequest,
    PasswordChange,
    PasswordReset,
    SessionTokens,
    SignUpRequest,
)
from speakbound.accounts.sessions import create_session, revoke_user_sessions
from speakbound.accounts.users import create_user, find_user_by_email
from speakbound.database import db

# Each scrypt hash takes 32 MB, which a burst of sign-ins would multiply by the thread count.
HASHING_SEMAPHORE = BoundedSemaphore(2)


def sign_up(request: SignUpRequest) -> SessionTokens:
    return create_session(create_user(request.email, _hash_password(request.password)))


def log_in(request: LoginRequest) -> SessionTokens:
    user = find_user_by_email(request.email)
    if user is None or not _is_correct_password(user, request.password):
        raise InvalidCredentialsError("The email or password is incorrect.")
    return create_session(user)


def change_password(user: User, session_id: UUID, request: PasswordChange) -> None:
    if not _is_correct_password(user, request.current_password):
        raise InvalidCredentialsError("currentPassword is incorrect.")
    user.password_hash = _hash_password(request.new_password)
    revoke_user_sessions(user, excluded_session_id=session_id)
    db.session.commit()


def reset_password(request: PasswordReset) -> SessionTokens:
    user = consume_code(request, CodePurpose.PASSWORD_RESET)
    user.password_hash = _hash_password(request.new_password)
    user.is_email_verified = True
    revoke_user_sessions(user)
    return create_session(user)


def _hash_password(password: str) -> str:
    with HASHING_SEMAPHORE:
        return generate_password_hash(password)


def _is_correct_password(user: User, password: str) -> bool:
    with HASHING_SEMAPHORE:
        return user.password_hash is not None and check_password_hash(user.password_hash, password)
