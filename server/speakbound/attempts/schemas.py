from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from speakbound.attempts.enums import AttemptMode, AttemptState
from speakbound.content.documents.question import Solution
from speakbound.content.documents.track import Track
from speakbound.content.enums import ItemFormat, ItemKind
from speakbound.enums import Goal, Section, TaskType
from speakbound.media.schemas import MediaLink


@dataclass(frozen=True, kw_only=True)
class ResponseBody:
    """An answer. Each recording is a response of its own; other answers are edited in place."""

    id: UUID
    question_id: UUID
    # Counts the edits or recordings of this question. The highest wins, whatever the device clock.
    version: int
    # Option indexes: the selection, the tile order, or one per blank with null for an empty one.
    choice: list[int | None] | None = None
    # One per typed blank; for numeric entry the value, or the numerator and denominator.
    blank_texts: list[str] | None = None
    text: str | None = None
    has_recording: bool = False
    # Set when the learner chose to read this text aloud. Such a response counts in no score.
    reference_text: str | None = None
    # Set when this answers the follow-up of the rubric criterion at that index.
    follow_up_index: int | None = None


@dataclass(frozen=True, kw_only=True)
class AttemptPosition:
    """Where the learner is, so that another phone can resume."""

    section_index: int
    page_index: int
    remaining_seconds: int | None


@dataclass(frozen=True, kw_only=True)
class AttemptUpload:
    item_id: UUID
    revision_id: UUID
    mode: AttemptMode
    # Counts the changes to the attempt, so that a delayed request cannot restore an old position.
    version: int
    started_at: datetime
    submitted_at: datetime | None = None
    # The device clock at sending, from which the server corrects the other instants.
    sent_at: datetime
    local_date: date
    position: AttemptPosition | None = None
    # Any subset of the attempt's responses.
    responses: list[ResponseBody] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class ScaledScore:
    value: float
    minimum: float
    maximum: float
    # The TOEFL 1-6 band.
    band: float | None


@dataclass(frozen=True, kw_only=True)
class AttemptSummary:
    id: UUID
    item_id: UUID
    revision_id: UUID
    title: str
    kind: ItemKind
    format: ItemFormat | None
    goal: Goal | None
    section: Section | None
    mode: AttemptMode
    state: AttemptState
    version: int
    started_at: datetime
    updated_at: datetime
    submitted_at: datetime | None
    position: AttemptPosition | None
    score: ScaledScore | None
    correct_count: int | None
    mark_count: int
    # The answers arrived too long after access ended, and are scored once a plan is active.
    is_awaiting_plan: bool


@dataclass(frozen=True, kw_only=True)
class AttemptPage:
    attempts: list[AttemptSummary]
    next_cursor: str | None


@dataclass(frozen=True, kw_only=True)
class BestScore:
    item_id: UUID
    score: ScaledScore | None
    correct_count: int | None
    mark_count: int


@dataclass(frozen=True, kw_only=True)
class SectionResult:
    section: Section
    score: ScaledScore | None
    correct_count: int
    mark_count: int
    pending_count: int
    failed_count: int
    next_score: float | None
    marks_to_next_score: int | None


@dataclass(frozen=True, kw_only=True)
class TaskTypeAccuracy:
    section: Section
    task_type: TaskType
    correct_count: int
    mark_count: int


@dataclass(frozen=True, kw_only=True)
class QuestionReview:
    question_id: UUID
    # The response that counts.
    response_id: UUID | None
    solutions: list[Solution]
    # Whether each solution's mark was earned.
    marks: list[bool]
    band_or_score: float | None
    sample_answer: str | None
    sample_audio: Track | None


@dataclass(frozen=True, kw_only=True)
class AttemptResult(AttemptSummary):
    """An attempt with its responses. The other lists are empty until submission."""

    responses: list[ResponseBody]
    # The score of the learner's previous comparable attempt.
    previous_score: float | None
    section_scores: list[SectionResult]
    task_types: list[TaskTypeAccuracy]
    reviews: list[QuestionReview]
    media: list[MediaLink]
