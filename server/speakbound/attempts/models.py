from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Boolean, ForeignKey, Index, Integer, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from speakbound.attempts.enums import AttemptMode, AttemptState
from speakbound.content.enums import ItemFormat, ItemKind
from speakbound.content.models import ContentItem, ContentRevision, Question
from speakbound.database import Base
from speakbound.enums import Goal, Section, TaskType
from speakbound.serialization import JsonObject


class Attempt(Base):
    __tablename__ = "attempts"
    __table_args__ = (
        Index(None, "user_id", "started_at", "id"),
        Index(None, "user_id", "state", "started_at", "id"),
        Index(None, "user_id", "item_id"),
        Index(None, "user_id", "goal", "section", "submitted_at"),
        Index(None, "state", "updated_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_items.id", ondelete="CASCADE"), index=True
    )
    revision_id: Mapped[UUID] = mapped_column(
        ForeignKey("content_revisions.id", ondelete="CASCADE"), index=True
    )

    # Copied from the revision, so that lists and charts read one table.
    title: Mapped[str]
    kind: Mapped[ItemKind]
    format: Mapped[ItemFormat | None]
    goal: Mapped[Goal | None]
    section: Mapped[Section | None]
    mark_count: Mapped[int]

    mode: Mapped[AttemptMode]
    state: Mapped[AttemptState]
    version: Mapped[int]
    position: Mapped[JsonObject | None]
    started_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    submitted_at: Mapped[datetime | None]
    # The learner's date at the latest change before submission.
    local_date: Mapped[date]
    is_awaiting_plan: Mapped[bool] = mapped_column(default=False)

    correct_count: Mapped[int | None]
    score: Mapped[float | None]
    # The serialised ScaledScore whose value is `score`.
    scaled_score: Mapped[JsonObject | None]
    # A serialised SectionResult by section name.
    section_scores: Mapped[JsonObject] = mapped_column(default=dict)

    item: Mapped[ContentItem] = relationship()
    revision: Mapped[ContentRevision] = relationship()

    @property
    def has_results(self) -> bool:
        """Whether the answers have been scored, which also releases the answer keys."""
        return self.correct_count is not None


class Response(Base):
    __tablename__ = "responses"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    attempt_id: Mapped[UUID] = mapped_column(
        ForeignKey("attempts.id", ondelete="CASCADE"), index=True
    )
    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), index=True
    )
    version: Mapped[int]
    created_at: Mapped[datetime]
    # The `local_date` of the upload in which the response first arrived.
    local_date: Mapped[date]
    # False for a drill, a follow-up, or a recording added to a submitted mock.
    is_scorable: Mapped[bool] = mapped_column(default=True)

    choice: Mapped[list[int | None] | None] = mapped_column(ARRAY(Integer))
    blank_texts: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    text: Mapped[str | None]

    has_recording: Mapped[bool] = mapped_column(default=False)
    reference_text: Mapped[str | None]
    follow_up_index: Mapped[int | None]
    audio_key: Mapped[str | None]
    # The error code with which the upload was refused.
    refusal_code: Mapped[str | None]

    attempt: Mapped[Attempt] = relationship()
    question: Mapped[Question] = relationship()


class QuestionResult(Base):
    """The outcome of one question of a submitted attempt, answered or not."""

    __tablename__ = "question_results"
    __table_args__ = (
        Index(None, "user_id", "goal", "submitted_at"),
        Index(None, "user_id", "origin_id", "submitted_at"),
    )

    attempt_id: Mapped[UUID] = mapped_column(
        ForeignKey("attempts.id", ondelete="CASCADE"), primary_key=True
    )
    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # The response that counts; null for an unanswered question.
    response_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("responses.id", ondelete="CASCADE"), index=True
    )

    # Copied from the attempt and the question, so that progress queries read one table.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    goal: Mapped[Goal | None]
    submitted_at: Mapped[datetime]
    origin_id: Mapped[UUID]
    question_index: Mapped[int]
    section: Mapped[Section]
    task_type: Mapped[TaskType]

    # Whether each solution's mark was earned. Empty for speaking and writing.
    marks: Mapped[list[bool]] = mapped_column(ARRAY(Boolean))
    correct_count: Mapped[int]
    mark_count: Mapped[int]
    band_or_score: Mapped[float | None]
