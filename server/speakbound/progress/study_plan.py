"""The day's tasks. The first request of a local date chooses and stores them."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from speakbound.accounts.models import User
from speakbound.attempts.device_clock import ONE_DAY
from speakbound.attempts.enums import AttemptState
from speakbound.attempts.models import Attempt
from speakbound.database import db
from speakbound.progress.enums import ActivityKind
from speakbound.progress.evidence import list_task_type_accuracy
from speakbound.progress.models import ActivityDay, DailyPlan
from speakbound.progress.plan_items import build_plan_item, list_candidates, load_plan_items
from speakbound.progress.schemas import Dashboard, PlanItem, PlanTask, StudyPlan
from speakbound.progress.task_selection import (
    LearnerState,
    SelectedTask,
    TaskSelection,
    select_tasks,
)
from speakbound.serialization import dump_dataclass, load_dataclass
from speakbound.subscriptions.access import get_access_level
from speakbound.subscriptions.enums import AccessLevel
from speakbound.vocabulary.due_cards import has_due_cards

SCORING_TIMEOUT = timedelta(minutes=5)

IS_SCORE_PENDING_QUERY = select(
    exists().where(
        Attempt.user_id == bindparam("user_id"),
        Attempt.state == AttemptState.SUBMITTED,
        Attempt.submitted_at > bindparam("submitted_after"),
    )
)


def get_study_plan(user: User, dashboard: Dashboard, activity: ActivityDay | None) -> StudyPlan:
    access_level = get_access_level(user)
    selection, items = _load_selection(user, dashboard, access_level)
    tasks = [
        PlanTask(
            kind=task.kind,
            item=items[task.item_id] if task.item_id else None,
            reason=task.reason,
            skill=task.skill,
            task_type=task.task_type,
            is_done=_is_task_done(task, activity, dashboard.mistake_count),
        )
        for task in selection.tasks + selection.extra_tasks
    ]
    open_attempts = (
        task for task in tasks if task.kind is ActivityKind.ATTEMPT and not task.is_done
    )
    return StudyPlan(
        tasks=tasks[: len(selection.tasks)],
        suggestion=next(open_attempts, None),
        has_used_free_samples=access_level is AccessLevel.FREE and not selection.has_new_material,
    )


def _load_selection(
    user: User, dashboard: Dashboard, access_level: AccessLevel
) -> tuple[TaskSelection, dict[UUID, PlanItem]]:
    """Return the day's stored tasks and their items, choosing again if they no longer apply."""
    profile = user.profile
    settings_key = f"{profile.goal} {profile.target_score} {profile.exam_date} {access_level}"
    stored_plan = db.session.get(DailyPlan, (user.id, dashboard.local_date))
    if stored_plan and stored_plan.settings_key == settings_key:
        selection = load_dataclass(TaskSelection, stored_plan.selection_json)
        items = load_plan_items(selection.item_ids, access_level)
        if items.keys() == selection.item_ids:
            return selection, items
    candidates = list_candidates(user.id, dashboard.goal, access_level, dashboard.local_date)
    selection = select_tasks(_load_learner_state(user, dashboard, access_level), candidates)
    item_ids = selection.item_ids
    items = {item.id: build_plan_item(item) for item in candidates if item.id in item_ids}
    # A plan stored before the speaking score arrives would name the wrong skills all day.
    if not _is_score_pending(user.id):
        _store_selection(user.id, dashboard, settings_key, selection)
    return selection, items


def _is_score_pending(user_id: UUID) -> bool:
    parameters = {"user_id": user_id, "submitted_after": datetime.now(UTC) - SCORING_TIMEOUT}
    return db.session.scalars(IS_SCORE_PENDING_QUERY, parameters).one()


def _load_learner_state(
    user: User, dashboard: Dashboard, access_level: AccessLevel
) -> LearnerState:
    today, exam_date = dashboard.local_date, user.profile.exam_date
    return LearnerState(
        today=today,
        overall=dashboard.overall,
        skills=dashboard.skills,
        task_types=list_task_type_accuracy(user.id, dashboard.goal),
        days_left=(exam_date - today).days if exam_date else None,
        has_mistakes=dashboard.mistake_count > 0,
        has_due_cards=has_due_cards(user.id, access_level),
    )


def _store_selection(
    user_id: UUID, dashboard: Dashboard, settings_key: str, selection: TaskSelection
) -> None:
    today = dashboard.local_date
    values = {"settings_key": settings_key, "selection_json": dump_dataclass(selection)}
    # Yesterday's plan stays, because a traveller can return to that date.
    old_plan_deletion = delete(DailyPlan).where(
        DailyPlan.user_id == user_id, DailyPlan.local_date < today - ONE_DAY
    )
    db.session.execute(
        insert(DailyPlan)
        .add_cte(old_plan_deletion.cte())
        .values(user_id=user_id, local_date=today, **values)
        .on_conflict_do_update(
            index_elements=[DailyPlan.user_id, DailyPlan.local_date], set_=values
        )
    )
    db.session.commit()


def _is_task_done(task: SelectedTask, activity: ActivityDay | None, mistake_count: int) -> bool:
    if task.kind is ActivityKind.MISTAKE_REVIEW and mistake_count == 0:
        return True
    if activity is None:
        return False
    if task.kind is ActivityKind.ATTEMPT:
        return task.item_id in activity.completed_item_ids
    return task.kind in activity.kinds
