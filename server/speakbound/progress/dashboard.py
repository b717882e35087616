"""Everything that Home shows."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import exists, select

from speakbound.accounts.models import User
from speakbound.attempts.models import Attempt
from speakbound.database import db
from speakbound.enums import Goal
from speakbound.progress.activity import (
    clamp_local_date,
    get_streak_length,
    list_current_days,
    record_utc_offset,
)
from speakbound.progress.errors import GoalRequiredError
from speakbound.progress.evidence import load_estimator
from speakbound.progress.mistakes import count_mistakes
from speakbound.progress.schemas import Dashboard, DashboardQuery
from speakbound.progress.study_plan import get_study_plan


def get_dashboard(user: User, query: DashboardQuery) -> Dashboard:
    goal = user.profile.goal
    if goal is None:
        raise GoalRequiredError(f"user_id={user.id} has not chosen a goal")
    today = clamp_local_date(query.local_date)
    if query.utc_offset_minutes is not None:
        record_utc_offset(user.profile, query.utc_offset_minutes, today)
    days = list_current_days(user.id, today)
    estimator = load_estimator(user, goal)
    dashboard = Dashboard(
        goal=goal,
        local_date=today,
        overall=estimator.get_estimate(estimator.scales.overall_skill),
        skills=[estimator.get_estimate(skill) for skill in estimator.scales.skills],
        streak_length=get_streak_length(days),
        mistake_count=count_mistakes(user.id, goal),
        plan=None,
    )
    if not any(skill.score for skill in dashboard.skills) and not _has_submission(user.id, goal):
        return dashboard
    activity = next((day for day in days if day.local_date == today), None)
    return replace(dashboard, plan=get_study_plan(user, dashboard, activity))


def _has_submission(user_id: UUID, goal: Goal) -> bool:
    has_submission = exists().where(
        Attempt.user_id == user_id, Attempt.goal == goal, Attempt.submitted_at.is_not(None)
    )
    return db.session.scalars(select(has_submission)).one()
