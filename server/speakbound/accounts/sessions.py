"""Issues and revokes the tokens of a sign-in."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete, update

from speakbound.accounts.models import AuthSession, User
from speakbound.accounts.schemas import SessionTokens
from speakbound.database import db

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=60)
SESSION_ID_CLAIM = "sid"


def create_session(user: User) -> SessionTokens:
    auth_session = AuthSession(
        id=uuid4(), user_id=user.id, expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME
    )
    db.session.add(auth_session)
    db.session.commit()
    return create_tokens(user.id, auth_session.id)


def extend_session(user: User, session_id: UUID) -> SessionTokens:
    """Issue new tokens. The previous refresh token stays valid, in case this response is lost."""
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.id == session_id)
        .values(expires_at=datetime.now(UTC) + REFRESH_TOKEN_LIFETIME)
    )
    db.session.commit()
    return create_tokens(user.id, session_id)


def create_tokens(user_id: UUID, session_id: UUID) -> SessionTokens:
    claims = {SESSION_ID_CLAIM: str(session_id)}
    return SessionTokens(
        user_id=user_id,
        access_token=create_access_token(
            str(user_id), expires_delta=ACCESS_TOKEN_LIFETIME, additional_claims=claims
        ),
        refresh_token=create_refresh_token(
            str(user_id), expires_delta=REFRESH_TOKEN_LIFETIME, additional_claims=claims
        ),
    )


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    db.session.commit()


def revoke_user_sessions(user: User, excluded_session_id: UUID | None = None) -> None:
    """Revoke every session of `user` except `excluded_session_id`. The caller commits."""
    db.session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user.id, AuthSession.id.is_distinct_from(excluded_session_id)
        )
    )


def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < datetime.now(UTC)))
    db.session.commit()
