from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from flask_smorest.fields import Upload
from marshmallow import Schema
from marshmallow.validate import Length, Range

from speakbound.attempts.enums import AttemptMode, AttemptState
from speakbound.content.documents.question import MAX_BLANK_COUNT, Solution
from speakbound.content.documents.track import Track
from speakbound.content.enums import ItemFormat, ItemKind
from speakbound.enums import Goal, Section, TaskType
from speakbound.media.schemas import MediaLink
from speakbound.scoring.language.limits import MAX_TEXT_LENGTH
from speakbound.scoring.objective.scales import ScaledScore

MAX_RESPONSE_COUNT = 1000
MAX_BLANK_LENGTH = 200
MAX_REFERENCE_LENGTH = 3000
NON_NEGATIVE = {"validate": Range(min=0)}


def _validate_blank_texts(blank_texts: list[str]) -> None:
    for blank_text in blank_texts:
        Length(max=MAX_BLANK_LENGTH)(blank_text)


@dataclass(frozen=True, kw_only=True)
class ResponseBody:
    """An answer. Each recording is a response of its own; other answers are edited in place."""

    id: UUID
    question_id: UUID
    # Counts the edits or recordings of this question. The highest wins, whatever the device clock.
    version: int = field(metadata=NON_NEGATIVE)
    # Option indexes: the selection, the tile order, or one per blank with null for an empty one.
    choice: list[int | None] | None = field(
        default=None, metadata={"validate": Length(max=MAX_BLANK_COUNT)}
    )
    # One per typed blank; for numeric entry the value, or the numerator and denominator.
    blank_texts: list[str] | None = field(
        default=None, metadata={"validate": [Length(max=MAX_BLANK_COUNT), _validate_blank_texts]}
    )
    text: str | None = field(default=None, metadata={"validate": Length(max=MAX_TEXT_LENGTH)})
    has_recording: bool = False
    # Set when the learner chose to read this text aloud. Such a response counts in no score.
    reference_text: str | None = field(
        default=None, metadata={"validate": Length(max=MAX_REFERENCE_LENGTH)}
    )
    # Set when this answers the follow-up of the rubric criterion at that index.
    follow_up_index: int | None = field(default=None, metadata=NON_NEGATIVE)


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
    version: int = field(metadata=NON_NEGATIVE)
    started_at: datetime
    submitted_at: datetime | None = None
    # The device clock at sending, from which the server corrects the other instants.
    sent_at: datetime
    local_date: date
    position: AttemptPosition | None = None
    # Any subset of the responses. With `submitted_at`, at least every one not yet acknowledged.
    responses: list[ResponseBody] = field(
        default_factory=list, metadata={"validate": Length(max=MAX_RESPONSE_COUNT)}
    )


class RecordingUploadSchema(Schema):
    audio = Upload(required=True)


@dataclass(frozen=True, kw_only=True)
class AttemptQuery:
    # The `nextCursor` of the previous page.
    cursor: UUID | None = None
    state: AttemptState | None = None
    item_id: UUID | None = None
    # Also matches the attempts with no goal, whose items suit every goal.
    goal: Goal | None = None
    # Also matches the attempts with no section, whose items have several.
    section: Section | None = None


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
    next_cursor: UUID | None


@dataclass(frozen=True, kw_only=True)
class BestScore:
    item_id: UUID
    score: ScaledScore | None
    correct_count: int | None
    mark_count: int


@dataclass(frozen=True, kw_only=True)
class BestScoreQuery:
    # The `nextCursor` of the previous page.
    cursor: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class BestScorePage:
    scores: list[BestScore]
    next_cursor: UUID | None


@dataclass(frozen=True, kw_only=True)
class SectionResult:
    section: Section
    score: ScaledScore | None
    correct_count: int
    mark_count: int
    # Speaking and writing tasks that are left out of `score`: not yet evaluated, or with no result.
    pending_count: int
    failed_count: int
    next_score: float | None
    marks_to_next_score: int | None
    # The highest score of one speaking or writing task; 0 in an objective section.
    task_maximum: float = 0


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
