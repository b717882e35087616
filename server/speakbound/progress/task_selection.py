"""The rules that choose a day's tasks. They read no database."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date
from typing import NamedTuple
from uuid import UUID

from speakbound.attempts.schemas import TaskTypeAccuracy
from speakbound.content.enums import ItemFormat, ItemKind
from speakbound.enums import Section, TaskType, Tier
from speakbound.progress.enums import ActivityKind, Skill, TaskReason
from speakbound.progress.estimates import get_scale_fraction
from speakbound.progress.schemas import SkillEstimate

NORMAL_TASK_COUNT = 3
INTENSIVE_TASK_COUNT = 4
# The day before the exam and the day itself stay light.
LIGHT_DAYS_LEFT = range(2)
INTENSIVE_DAYS_LEFT = range(2, 31)
MOCK_DAYS_LEFT = range(2, 22)
MOCK_INTERVAL_DAYS = 7
# A day has at most one longer item.
MAX_SHORT_ITEM_SECONDS = 25 * 60
MAX_WEAK_ACCURACY = 0.7
MIN_WEAK_MARK_COUNT = 4


class Candidate(NamedTuple):
    """An item that a plan can use. The fields are the columns of the query, in order."""

    id: UUID
    kind: ItemKind
    format: ItemFormat | None
    section: Section | None
    title: str
    tier: Tier
    is_free_sample: bool
    duration_seconds: int
    task_types: Sequence[str]
    # Null if the learner has never attempted the item.
    days_since_attempt: int | None


@dataclass(frozen=True, kw_only=True)
class LearnerState:
    today: date
    overall: SkillEstimate
    skills: Sequence[SkillEstimate]
    # Weakest first.
    task_types: Sequence[TaskTypeAccuracy]
    days_left: int | None
    has_mistakes: bool
    has_due_cards: bool


@dataclass(frozen=True, kw_only=True)
class SelectedTask:
    kind: ActivityKind = ActivityKind.ATTEMPT
    reason: TaskReason
    item_id: UUID | None = None
    skill: Skill | None = None
    task_type: TaskType | None = None


@dataclass(frozen=True, kw_only=True)
class TaskSelection:
    tasks: list[SelectedTask]
    # Suggested once the attempts in `tasks` are done.
    extra_tasks: list[SelectedTask]
    has_new_material: bool

    @property
    def item_ids(self) -> set[UUID]:
        return {task.item_id for task in self.tasks + self.extra_tasks if task.item_id}


def select_tasks(state: LearnerState, candidates: Sequence[Candidate]) -> TaskSelection:
    decks = [item for item in candidates if item.kind is ItemKind.DECK]
    items = sorted(
        (item for item in candidates if item.kind is not ItemKind.DECK), key=_get_precedence
    )
    task_count = _get_task_count(state)
    reviews = _select_reviews(state)
    attempts = _select_attempts(state, items, task_count + 1)
    # A day of tests alone is tiring, so words take the last slot.
    if decks and not state.has_due_cards and (not reviews or len(attempts) < task_count - 1):
        deck = decks[state.today.toordinal() % len(decks)]
        reviews.append(
            SelectedTask(
                kind=ActivityKind.CARD_REVIEW, reason=TaskReason.NEW_WORDS, item_id=deck.id
            )
        )
    attempt_count = task_count - len(reviews)
    return TaskSelection(
        tasks=attempts[:attempt_count] + reviews,
        extra_tasks=attempts[attempt_count : attempt_count + 1],
        has_new_material=any(item.days_since_attempt is None for item in items),
    )


def _get_task_count(state: LearnerState) -> int:
    if state.days_left in LIGHT_DAYS_LEFT:
        return NORMAL_TASK_COUNT
    is_intensive = state.days_left in INTENSIVE_DAYS_LEFT or _is_below_target(state.overall)
    return INTENSIVE_TASK_COUNT if is_intensive else NORMAL_TASK_COUNT


def _is_below_target(estimate: SkillEstimate) -> bool:
    return bool(estimate.score and estimate.target and estimate.score.value < estimate.target)


def _get_precedence(item: Candidate) -> tuple[bool, int, int]:
    """Order new items first, then those attempted longest ago, then the shortest."""
    days = item.days_since_attempt
    return days is not None, -(days or 0), item.duration_seconds


def _select_reviews(state: LearnerState) -> list[SelectedTask]:
    tasks = []
    if state.has_mistakes:
        tasks.append(
            SelectedTask(kind=ActivityKind.MISTAKE_REVIEW, reason=TaskReason.OPEN_MISTAKES)
        )
    if state.has_due_cards:
        tasks.append(SelectedTask(kind=ActivityKind.CARD_REVIEW, reason=TaskReason.DUE_CARDS))
    return tasks


def _select_attempts(
    state: LearnerState, items: Sequence[Candidate], count: int
) -> list[SelectedTask]:
    """Give each need its first item that is unused and fits in the day."""
    tasks: dict[UUID, SelectedTask] = {}
    allows_long_item = state.days_left not in LIGHT_DAYS_LEFT
    for task, matching_items in _list_needs(state, items):
        for item in matching_items:
            is_long = item.duration_seconds > MAX_SHORT_ITEM_SECONDS
            if item.id not in tasks and (allows_long_item or not is_long):
                tasks[item.id] = replace(task, item_id=item.id)
                allows_long_item = allows_long_item and not is_long
                break
        if len(tasks) == count:
            break
    return list(tasks.values())


def _list_needs(
    state: LearnerState, items: Sequence[Candidate]
) -> Iterator[tuple[SelectedTask, list[Candidate]]]:
    """Yield tasks without an item, most urgent first, each with the items that would serve it."""
    mocks = [item for item in items if item.format is ItemFormat.MOCK]
    if state.days_left in MOCK_DAYS_LEFT and not any(map(_is_recent_mock, mocks)):
        yield SelectedTask(reason=TaskReason.DATE_NEAR), mocks

    exercises = [item for item in items if _is_useful_exercise(item)]
    for task in _list_skill_tasks(state.skills):
        # Every interview lesson trains all the speech measures.
        yield task, [item for item in exercises if item.section in (task.skill, Section.INTERVIEW)]

    for entry in filter(_is_weak_task_type, state.task_types):
        task = SelectedTask(reason=TaskReason.WEAK_TASK_TYPE, task_type=entry.task_type)
        section_items = [item for item in exercises if item.section is entry.section]
        yield task, [item for item in section_items if entry.task_type in item.task_types]

    for item in items:
        if item.format is not ItemFormat.MOCK:
            is_new = item.days_since_attempt is None
            reason = TaskReason.NEW_MATERIAL if is_new else TaskReason.REPETITION
            yield SelectedTask(reason=reason), [item]


def _is_weak_task_type(entry: TaskTypeAccuracy) -> bool:
    accuracy = entry.correct_count / entry.mark_count
    return entry.mark_count >= MIN_WEAK_MARK_COUNT and accuracy < MAX_WEAK_ACCURACY


def _list_skill_tasks(skills: Sequence[SkillEstimate]) -> list[SelectedTask]:
    """Return a task for the lowest skill, then one for each skill that has no estimate."""
    tasks = [
        SelectedTask(reason=TaskReason.UNMEASURED_SKILL, skill=estimate.skill)
        for estimate in skills
        if estimate.score is None
    ]
    fractions = {
        estimate: get_scale_fraction(estimate.score) for estimate in skills if estimate.score
    }
    if len(fractions) < 2:
        return tasks
    # Every target is the same fraction of its scale, so the lowest skill has the largest gap.
    below_target = list(filter(_is_below_target, fractions))
    lowest = min(below_target or fractions, key=lambda estimate: fractions[estimate])
    reason = TaskReason.TARGET_GAP if below_target else TaskReason.LOWEST_SKILL
    return [SelectedTask(reason=reason, skill=lowest.skill), *tasks]


def _is_recent_mock(item: Candidate) -> bool:
    return item.days_since_attempt is not None and item.days_since_attempt < MOCK_INTERVAL_DAYS


def _is_useful_exercise(item: Candidate) -> bool:
    """A spoken or written task is worth repeating on a later day; a known answer key is not."""
    if item.format in (ItemFormat.MOCK, ItemFormat.LEVEL_CHECK):
        return False
    is_repeatable = item.section in (Section.SPEAKING, Section.WRITING, Section.INTERVIEW)
    return item.days_since_attempt is None or (is_repeatable and item.days_since_attempt > 0)
