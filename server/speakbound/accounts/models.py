from datetime import UTC, date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from speakbound.accounts.enums import CodePurpose, IdentityProvider
from speakbound.database import Base
from speakbound.enums import Goal, Language


class Profile(Base):
    __tablename__ = "profiles"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # `goal` and `translation_lang` are null until onboarding ends.
    goal: Mapped[Goal | None]
    translation_lang: Mapped[Language | None]
    exam_date: Mapped[date | None]
    target_score: Mapped[float | None]
    # The phone's offset at its latest dashboard request.
    utc_offset_minutes: Mapped[int | None]
    is_editor: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=lambda: datetime.now(UTC))


class Identity(Base):
    """An Apple or Google account that signs in as a user."""

    __tablename__ = "identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Kept only because Apple requires its revocation when the account is deleted.
    refresh_token: Mapped[str | None]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null after deletion, and for an identity whose provider discloses no verified address.
    email: Mapped[str | None] = mapped_column(unique=True)
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    # Set from the deletion request until the purge removes the row.
    deleted_at: Mapped[datetime | None]

    profile: Mapped[Profile] = relationship(
        lazy="joined", innerjoin=True, cascade="all, delete-orphan", passive_deletes=True
    )
    identities: Mapped[list[Identity]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def is_editor(self) -> bool:
        return self.profile.is_editor


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes every token issued for it."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class VerificationCode(Base):
    """A mailed single-use code that proves control of the user's address."""

    __tablename__ = "verification_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    digest: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]
