"""Decides which of two changes to one card is the later."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta

from speakbound.vocabulary.models import SyncedRow
from speakbound.vocabulary.schemas import CardProgressChange, SavedWordChange, SyncedChange

EARLIEST_INSTANT = datetime.fromtimestamp(0, UTC)


def supersedes_row(change: SyncedChange, row: SyncedRow | None) -> bool:
    """Compare instants only if neither change was made with knowledge of the other."""
    if row is None:
        return True
    if change.change_id in (row.change_id, *row.replaced_change_ids):
        return False
    return row.change_id in change.replaced_change_ids or change.changed_at > row.changed_at


def correct_card_times(change: CardProgressChange, clock_offset: timedelta) -> CardProgressChange:
    """Convert `change` to the server's clock, keeping the interval until the card is due."""
    offset = timedelta() if change.uses_server_clock else clock_offset
    changed_at = _clamp_instant(change.changed_at + offset)
    due_at = changed_at + (change.due_at - change.changed_at) if change.due_at else None
    return replace(change, changed_at=changed_at, due_at=due_at)


def correct_word_time(change: SavedWordChange, clock_offset: timedelta) -> SavedWordChange:
    return replace(change, changed_at=_clamp_instant(change.changed_at + clock_offset))


def _clamp_instant(instant: datetime) -> datetime:
    """The device's clock may have been reset between the change and its upload."""
    return min(max(instant, EARLIEST_INSTANT), datetime.now(UTC))
