from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from speakbound.accounts.errors import EmailTakenError
from speakbound.accounts.models import Profile, User
from speakbound.database import db


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def create_user(email: str | None, password_hash: str | None = None) -> User:
    """Insert a user with an empty profile. The caller commits."""
    user = User(email=email, password_hash=password_hash, profile=Profile())
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        raise EmailTakenError("An account with this email exists.") from error
    return user
