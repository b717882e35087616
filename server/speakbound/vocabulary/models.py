from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from speakbound.database import Base
from speakbound.serialization import JsonObject


class SyncedRow(Base):
    """The winning change among those that a learner's phones made to one card."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    card_id: Mapped[UUID] = mapped_column(primary_key=True)
    change_id: Mapped[UUID]
    replaced_change_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    changed_at: Mapped[datetime]
    # The pull cursor: unique per learner across both tables, and increasing in commit order.
    sequence: Mapped[int]


class CardProgress(SyncedRow):
    """`card_id` names a Flashcard or, if `deck_id` is null, a SavedWord."""

    __tablename__ = "card_progress"
    __table_args__ = (Index(None, "user_id", "sequence"), Index(None, "user_id", "due_at"))

    deck_id: Mapped[UUID | None]
    # Both are null once the card's first review has been undone.
    box: Mapped[int | None]
    due_at: Mapped[datetime | None]


class SavedWord(SyncedRow):
    """A card of the learner's own deck. A removed one stays, so that other phones can pull it."""

    __tablename__ = "saved_words"
    __table_args__ = (Index(None, "user_id", "sequence"),)

    word: Mapped[str]
    sentence: Mapped[str]
    is_removed: Mapped[bool]
    # A LexiconEntryView; null if neither the lexicon nor the dictionary has the word.
    entry_json: Mapped[JsonObject | None]
