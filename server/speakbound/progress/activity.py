"""Study days and streaks. Only stored local dates count, so travel never changes the past."""

from calendar import monthrange
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from speakbound.attempts.device_clock import ONE_DAY
from speakbound.database import db
from speakbound.progress.enums import ActivityKind
from speakbound.progress.models import ActivityDay
from speakbound.progress.schemas import ActivityCalendar, CalendarQuery
from speakbound.serialization import MIN_YEAR

EARLIEST_DATE = date(MIN_YEAR, 1, 1)


def record_activity(
    user_id: UUID, local_date: date, kind: ActivityKind, item_id: UUID | None = None
) -> None:
    """Mark `local_date` as active and `item_id` as completed. Idempotent; the caller commits."""
    local_date = min(max(local_date, EARLIEST_DATE), clamp_local_date(local_date))
    # Each row's streak length depends on its neighbours, so one learner's writes take turns.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"activity:{user_id}"))))
    day = db.session.get(ActivityDay, (user_id, local_date), populate_existing=True)
    if day is None:
        day = _add_day(user_id, local_date)
    day.kinds = sorted({*day.kinds, kind.value})
    if item_id:
        day.completed_item_ids = sorted({*day.completed_item_ids, item_id})


def clamp_local_date(local_date: date) -> date:
    """Return the nearest date that can be today's. No time zone is more than a day from UTC."""
    utc_date = datetime.now(UTC).date()
    return min(max(local_date, utc_date - ONE_DAY), utc_date + ONE_DAY)


def list_current_days(user_id: UUID, today: date) -> list[ActivityDay]:
    """Return the active days from yesterday on. After a flight east, one can be tomorrow."""
    return list(
        db.session.scalars(
            select(ActivityDay).where(
                ActivityDay.user_id == user_id, ActivityDay.local_date >= today - ONE_DAY
            )
        )
    )


def get_streak_length(current_days: list[ActivityDay]) -> int:
    return max((day.streak_length for day in current_days), default=0)


def get_calendar(user_id: UUID, query: CalendarQuery) -> ActivityCalendar:
    is_own = ActivityDay.user_id == user_id
    first_date = date(query.year, query.month, 1)
    _, day_count = monthrange(query.year, query.month)
    is_listed = ActivityDay.local_date.between(
        first_date - timedelta(weeks=1), first_date.replace(day=day_count)
    )
    active_dates = db.session.scalars(select(ActivityDay.local_date).where(is_own, is_listed))
    best_length = db.session.scalar(select(func.max(ActivityDay.streak_length)).where(is_own))
    current_days = list_current_days(user_id, clamp_local_date(query.local_date))
    return ActivityCalendar(
        streak_length=get_streak_length(current_days),
        best_streak_length=best_length or 0,
        active_dates=sorted(active_dates),
    )


def _add_day(user_id: UUID, local_date: date) -> ActivityDay:
    previous_day = db.session.get(
        ActivityDay, (user_id, local_date - ONE_DAY), populate_existing=True
    )
    streak_length = previous_day.streak_length + 1 if previous_day else 1
    # Work that was done offline can arrive late, and extend the streak that starts the next day.
    db.session.execute(
        update(ActivityDay)
        .where(
            ActivityDay.user_id == user_id,
            ActivityDay.local_date > local_date,
            ActivityDay.local_date - local_date == ActivityDay.streak_length,
        )
        .values(streak_length=ActivityDay.streak_length + streak_length)
        .execution_options(synchronize_session="fetch")
    )
    day = ActivityDay(
        user_id=user_id,
        local_date=local_date,
        streak_length=streak_length,
        kinds=[],
        completed_item_ids=[],
    )
    db.session.add(day)
    return day
