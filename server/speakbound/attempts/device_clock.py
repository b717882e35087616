"""Converts the instants of an upload from the device's clock to the server's."""

from dataclasses import replace
from datetime import UTC, date, datetime, timedelta

from speakbound.attempts.schemas import AttemptUpload
from speakbound.serialization import MAX_YEAR, MIN_YEAR

ONE_DAY = timedelta(days=1)
EARLIEST_DATE = date(MIN_YEAR, 1, 1)
LATEST_DATE = date(MAX_YEAR, 12, 31)
# A smaller offset is more likely the request's time in transit than a wrong clock.
MIN_CLOCK_OFFSET = timedelta(minutes=2)


def measure_clock_offset(sent_at: datetime) -> timedelta:
    """Return what to add to a device's instants, given its clock's reading at sending."""
    offset = datetime.now(UTC) - sent_at
    return offset if abs(offset) >= MIN_CLOCK_OFFSET else timedelta()


def correct_local_date(local_date: date, clock_offset: timedelta) -> date:
    # A shift of `date.min` or `date.max` would overflow.
    clamped_date = min(max(local_date, EARLIEST_DATE), LATEST_DATE)
    return clamped_date + round(clock_offset / ONE_DAY) * ONE_DAY


def correct_device_times(upload: AttemptUpload, earliest_start: datetime) -> AttemptUpload:
    """Shift by the clock's offset, then clamp, as the clock may have been reset mid-attempt."""
    now = datetime.now(UTC)
    offset = measure_clock_offset(upload.sent_at)
    started_at = min(max(upload.started_at + offset, earliest_start), now)
    ended_at = (
        min(max(upload.submitted_at + offset, started_at), now) if upload.submitted_at else now
    )
    local_date = correct_local_date(upload.local_date, offset)
    # No time zone is more than a day from UTC. A drill can be recorded long after the submission.
    last_change_at = now if any(body.has_recording for body in upload.responses) else ended_at
    local_date = min(max(local_date, started_at.date() - ONE_DAY), last_change_at.date() + ONE_DAY)
    return replace(
        upload,
        started_at=started_at,
        submitted_at=ended_at if upload.submitted_at else None,
        local_date=local_date,
    )
