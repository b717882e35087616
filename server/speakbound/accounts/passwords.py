"""Sign-up, sign-in, password change and password reset."""

from threading import BoundedSemaphore
from uuid import UUID

from sqlalchemy import select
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
    if user is None or not _verify_password(user, request.password):
        raise InvalidCredentialsError("The email or password is incorrect.")
    return create_session(user)


def change_password(user: User, session_id: UUID, request: PasswordChange) -> None:
    if not _verify_password(user, request.current_password):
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


def _verify_password(user: User, password: str) -> bool:
    """Return whether `password` is current. If so, it cannot change until the caller commits."""
    password_hash = user.password_hash
    if password_hash is None:
        return False
    # Returns the connection to the pool, which a burst of sign-ins would otherwise exhaust.
    db.session.commit()
    with HASHING_SEMAPHORE:
        if not check_password_hash(password_hash, password):
            return False
    # A reset during the check has revoked every session, and must not be followed by a new one.
    current_hash = db.session.scalar(
        select(User.password_hash).where(User.id == user.id).with_for_update(key_share=True)
    )
    return current_hash == password_hash
