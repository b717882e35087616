"""Study days and streaks. Only stored local dates count, so travel never changes the past."""

from calendar import monthrange
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from speakbound.accounts.models import Profile
from speakbound.attempts.device_clock import EARLIEST_DATE, ONE_DAY
from speakbound.database import db
from speakbound.locks import acquire_transaction_lock
from speakbound.progress.enums import ActivityKind
from speakbound.progress.models import ActivityDay
from speakbound.progress.schemas import ActivityCalendar, CalendarQuery

# After a change of offset this large, the shorter route is the one across the date line.
DATE_LINE_SHIFT_MINUTES = 12 * 60


def record_activity(
    user_id: UUID, local_date: date, kind: ActivityKind, item_id: UUID | None = None
) -> None:
    """Mark `local_date` as active and `item_id` as completed. Idempotent; the caller commits."""
    local_date = min(max(local_date, EARLIEST_DATE), clamp_local_date(local_date))
    _lock_days(user_id)
    day = _find_day(user_id, local_date) or _add_day(user_id, local_date)
    day.kinds = sorted({*day.kinds, kind.value})
    if item_id:
        day.completed_item_ids = sorted({*day.completed_item_ids, item_id})


def record_utc_offset(profile: Profile, offset_minutes: int, today: date) -> None:
    """Store a changed offset and commit. A westward crossing of the date line skips a date."""
    previous_minutes = profile.utc_offset_minutes
    if offset_minutes == previous_minutes:
        return
    shift_minutes = 0 if previous_minutes is None else offset_minutes - previous_minutes
    if shift_minutes >= DATE_LINE_SHIFT_MINUTES:
        _add_travel_days(profile.user_id, today)
    profile.utc_offset_minutes = offset_minutes
    db.session.commit()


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


def _lock_days(user_id: UUID) -> None:
    """Serialise one learner's writes, because a row's streak length depends on its neighbours."""
    acquire_transaction_lock(f"activity:{user_id}")


def _find_day(user_id: UUID, local_date: date) -> ActivityDay | None:
    return db.session.get(ActivityDay, (user_id, local_date), populate_existing=True)


def _add_travel_days(user_id: UUID, today: date) -> None:
    """Extend a streak over two dates, since the phone may first connect a day after arrival."""
    _lock_days(user_id)
    for travel_date in (today - 2 * ONE_DAY, today - ONE_DAY):
        if _find_day(user_id, travel_date - ONE_DAY) and not _find_day(user_id, travel_date):
            _add_day(user_id, travel_date)


def _add_day(user_id: UUID, local_date: date) -> ActivityDay:
    previous_day = _find_day(user_id, local_date - ONE_DAY)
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
