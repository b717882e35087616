"""Applies the plan rules to an attempt, whose item may have changed since it started."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select

from speakbound.accounts.models import User
from speakbound.attempts.models import Attempt
from speakbound.content.models import ContentRevision
from speakbound.database import db
from speakbound.errors import NotFoundError
from speakbound.subscriptions.access import LATE_SYNC_PERIOD, can_score_attempt, had_access_at
from speakbound.subscriptions.errors import PlanRequiredError


def find_attempt(attempt_id: UUID, *, should_lock: bool = False) -> Attempt | None:
    """Every change to an attempt, its responses or its results happens under its row lock."""
    lock = {"key_share": True} if should_lock else None
    return db.session.get(Attempt, attempt_id, with_for_update=lock, populate_existing=should_lock)


def get_own_attempt(user: User, attempt_id: UUID, *, should_lock: bool = False) -> Attempt:
    attempt = find_attempt(attempt_id, should_lock=should_lock)
    if attempt is None or attempt.user_id != user.id:
        raise NotFoundError(f"attempt_id={attempt_id} does not exist")
    return attempt


def can_score_revision(user: User, revision: ContentRevision, started_at: datetime) -> bool:
    item = revision.item
    if item.owner_id == user.id or can_score_attempt(user, item, started_at):
        return True
    # An editor who raises an item's tier ends access in the same way as an expiring plan.
    superseded_at = db.session.scalar(
        select(func.min(ContentRevision.created_at)).where(
            ContentRevision.item_id == item.id, ContentRevision.created_at > revision.created_at
        )
    )
    return (
        superseded_at is not None
        and superseded_at >= max(started_at, datetime.now(UTC) - LATE_SYNC_PERIOD)
        and can_score_attempt(user, revision.item_metadata, started_at)
    )


def require_scoring_access(user: User, attempt: Attempt) -> None:
    if not can_score_revision(user, attempt.revision, attempt.started_at):
        raise PlanRequiredError(f"Access to item_id={attempt.item_id} has ended")


def require_access_at_start(user: User, revision: ContentRevision, started_at: datetime) -> None:
    item = revision.item
    # A phone that is offline does not learn that its download has been retired.
    if item.retired_at and started_at > item.retired_at + LATE_SYNC_PERIOD:
        raise NotFoundError(f"item_id={item.id} was retired before started_at={started_at}")
    if not (
        can_score_revision(user, revision, started_at) or had_access_at(user, item, started_at)
    ):
        raise PlanRequiredError(f"No plan included tier={item.tier} at started_at={started_at}")
