"""Rows derived from attempts and evaluations as they are scored, so that reads stay small."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from speakbound.database import Base
from speakbound.enums import Goal, Section
from speakbound.serialization import JsonObject


class ActivityDay(Base):
    """A date, in the learner's time zone at that moment, on which they studied."""

    __tablename__ = "activity_days"
    __table_args__ = (Index(None, "user_id", "streak_length"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    local_date: Mapped[date] = mapped_column(primary_key=True)
    # The number of consecutive active dates that end with this one.
    streak_length: Mapped[int]
    # ActivityKind values. Empty on a date that was lost to crossing the date line.
    kinds: Mapped[list[str]] = mapped_column(ARRAY(Text))
    completed_item_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class SectionScore(Base):
    """A section of a submitted test that counts towards an estimate."""

    __tablename__ = "section_scores"
    __table_args__ = (Index(None, "user_id", "goal", "section", "submitted_at"),)

    attempt_id: Mapped[UUID] = mapped_column(
        ForeignKey("attempts.id", ondelete="CASCADE"), primary_key=True
    )
    section: Mapped[Section] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    goal: Mapped[Goal]
    submitted_at: Mapped[datetime]
    local_date: Mapped[date]
    # The share of points earned, from 0 to 1.
    share: Mapped[float]
    # The section's length in marks.
    weight: Mapped[int]


class SpokenAnswer(Base):
    """The measures of one scored recording."""

    __tablename__ = "spoken_answers"
    __table_args__ = (
        Index(None, "user_id", "goal", "is_read_aloud", "recorded_at"),
        Index(None, "user_id", "recorded_at"),
    )

    response_id: Mapped[UUID] = mapped_column(
        ForeignKey("responses.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    goal: Mapped[Goal | None]
    recorded_at: Mapped[datetime]
    local_date: Mapped[date]
    is_read_aloud: Mapped[bool]

    pronunciation: Mapped[int]
    fluency: Mapped[int]
    accuracy: Mapped[int]
    # The percentage of rubric criteria covered; null if none apply.
    coverage: Mapped[float | None]
    words_per_minute: Mapped[int]
    has_drills: Mapped[bool]
    # {"word", "tip"} by IPA symbol.
    flagged_phonemes: Mapped[JsonObject]


class QuestionOutcome(Base):
    """The learner's latest result on an objective question or on any copy of it."""

    __tablename__ = "question_outcomes"
    __table_args__ = (Index(None, "user_id", "goal", "is_correct", "submitted_at"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    goal: Mapped[Goal]
    submitted_at: Mapped[datetime]
    is_correct: Mapped[bool]


class DailyPlan(Base):
    __tablename__ = "daily_plans"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    local_date: Mapped[date] = mapped_column(primary_key=True)
    # The goal, target, exam date and access level for which the tasks were chosen.
    settings_key: Mapped[str]
    # A serialised TaskSelection.
    selection_json: Mapped[JsonObject]
