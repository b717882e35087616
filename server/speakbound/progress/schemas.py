from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from marshmallow.validate import Range

from speakbound.attempts.schemas import TaskTypeAccuracy
from speakbound.content.enums import ItemKind
from speakbound.enums import Goal, Section, TaskType
from speakbound.progress.enums import ActivityKind, Skill, TaskReason
from speakbound.scoring.objective.scales import ScaledScore
from speakbound.serialization import MAX_YEAR, MIN_YEAR


@dataclass(frozen=True, kw_only=True)
class GoalSelection:
    goal: Goal


@dataclass(frozen=True, kw_only=True)
class LocalDateQuery:
    # Today's date on the phone.
    local_date: date


@dataclass(frozen=True, kw_only=True)
class DashboardQuery(LocalDateQuery):
    # The phone's time minus UTC.
    utc_offset_minutes: int | None = field(
        default=None, metadata={"validate": Range(min=-24 * 60, max=24 * 60)}
    )


@dataclass(frozen=True, kw_only=True)
class CalendarQuery(LocalDateQuery):
    year: int = field(metadata={"validate": Range(min=MIN_YEAR, max=MAX_YEAR)})
    month: int = field(metadata={"validate": Range(min=1, max=12)})


@dataclass(frozen=True, kw_only=True)
class EstimatePoint:
    local_date: date
    value: float


@dataclass(frozen=True, kw_only=True)
class SkillEstimate:
    skill: Skill
    score: ScaledScore | None
    target: float | None
    has_enough_evidence: bool


@dataclass(frozen=True, kw_only=True)
class SkillTrend:
    estimate: SkillEstimate
    # The estimate as it stood on dates with a result, oldest first.
    points: list[EstimatePoint]


@dataclass(frozen=True, kw_only=True)
class PlanItem:
    id: UUID
    kind: ItemKind
    section: Section | None
    title: str
    duration_seconds: int


@dataclass(frozen=True, kw_only=True)
class PlanTask:
    kind: ActivityKind
    # Null for mistake review and for due cards.
    item: PlanItem | None
    reason: TaskReason
    # The subject of `reason`, if it has one.
    skill: Skill | None
    task_type: TaskType | None
    is_done: bool


@dataclass(frozen=True, kw_only=True)
class StudyPlan:
    tasks: list[PlanTask]
    # The first test or interview that is not done. It can come from beyond `tasks`.
    suggestion: PlanTask | None
    # The learner has no plan and has tried every free item of the goal.
    has_used_free_samples: bool


@dataclass(frozen=True, kw_only=True)
class Dashboard:
    goal: Goal
    local_date: date
    overall: SkillEstimate
    skills: list[SkillEstimate]
    streak_length: int
    # Stops counting at 100.
    mistake_count: int
    # Null until the learner has submitted a test or recorded an interview answer for the goal.
    plan: StudyPlan | None


@dataclass(frozen=True, kw_only=True)
class ScoreReport:
    overall: SkillTrend
    skills: list[SkillTrend]
    # Weakest first.
    task_types: list[TaskTypeAccuracy]
    mistake_count: int


@dataclass(frozen=True, kw_only=True)
class RecordingReference:
    attempt_id: UUID
    question_id: UUID
    response_id: UUID


@dataclass(frozen=True, kw_only=True)
class FlaggedPhoneme:
    ipa: str
    tip: str
    answer_count: int
    words: list[str]
    # Sentences with `words`, to be read aloud as a further response beside `recording`.
    drill_text: str
    recording: RecordingReference


@dataclass(frozen=True, kw_only=True)
class SpeakingTrends:
    measures: list[SkillTrend]
    words_per_minute: int | None
    phonemes: list[FlaggedPhoneme]
    # The latest recording with words to drill.
    drill_recording: RecordingReference | None


@dataclass(frozen=True, kw_only=True)
class ActivityCalendar:
    streak_length: int
    best_streak_length: int
    # Those of the requested month and of the week before it.
    active_dates: list[date]


@dataclass(frozen=True, kw_only=True)
class MistakeReview:
    item_id: UUID
