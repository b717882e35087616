"""Changes to attempts. Requests may be lost, repeated, reordered or concurrent."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from speakbound.accounts.models import User
from speakbound.attempts.access import (
    can_score_revision,
    find_attempt,
    get_own_attempt,
    require_access_at_start,
)
from speakbound.attempts.device_clock import correct_device_times
from speakbound.attempts.enums import AttemptState
from speakbound.attempts.errors import AttemptConflictError
from speakbound.attempts.models import Attempt
from speakbound.attempts.responses import merge_responses
from speakbound.attempts.results import RECORDING_TIMEOUT, update_attempt_score
from speakbound.attempts.schemas import AttemptUpload
from speakbound.attempts.submission import score_submission
from speakbound.content.documents.measures import get_goal
from speakbound.content.models import ContentRevision
from speakbound.database import db
from speakbound.errors import NotFoundError
from speakbound.evaluations.service import enqueue_evaluation
from speakbound.serialization import dump_dataclass

ABANDONMENT_TIMEOUT = timedelta(hours=24)


def save_attempt(user: User, attempt_id: UUID, upload: AttemptUpload) -> Attempt:
    revision = _get_revision(user, upload)
    upload = correct_device_times(upload, earliest_start=revision.created_at)
    attempt = _lock_or_create_attempt(user, attempt_id, revision, upload)
    has_new_responses = merge_responses(attempt, upload)
    if attempt.submitted_at is None:
        _update_progress(attempt, upload, has_new_responses)
    _commit_with_scoring(user, attempt)
    return attempt


def score_awaiting_attempts(user: User) -> None:
    """Score the attempts that arrived too late, if `user` has access to their items again."""
    attempt_ids = db.session.scalars(
        select(Attempt.id).where(Attempt.user_id == user.id, Attempt.is_awaiting_plan)
    )
    for attempt_id in attempt_ids.all():
        _commit_with_scoring(user, get_own_attempt(user, attempt_id, should_lock=True))


def abandon_idle_attempts() -> None:
    db.session.execute(
        update(Attempt)
        .where(
            Attempt.state == AttemptState.IN_PROGRESS,
            Attempt.updated_at <= datetime.now(UTC) - ABANDONMENT_TIMEOUT,
        )
        .values(state=AttemptState.ABANDONED)
    )
    db.session.commit()


def finish_overdue_attempts() -> None:
    """Score the attempts whose recordings have not arrived in time, without those recordings."""
    attempt_ids = db.session.scalars(
        select(Attempt.id).where(
            Attempt.state == AttemptState.SUBMITTED,
            Attempt.updated_at <= datetime.now(UTC) - RECORDING_TIMEOUT,
            ~Attempt.is_awaiting_plan,
        )
    )
    for attempt_id in attempt_ids.all():
        update_attempt_score(attempt_id)
        db.session.commit()


def _get_revision(user: User, upload: AttemptUpload) -> ContentRevision:
    revision = db.session.get(
        ContentRevision, upload.revision_id, options=[joinedload(ContentRevision.item)]
    )
    if (
        revision is None
        or revision.item_id != upload.item_id
        or revision.item.owner_id not in (None, user.id)
    ):
        raise NotFoundError(f"item_id={upload.item_id} has no revision_id={upload.revision_id}")
    return revision


def _lock_or_create_attempt(
    user: User, attempt_id: UUID, revision: ContentRevision, upload: AttemptUpload
) -> Attempt:
    attempt = find_attempt(attempt_id, should_lock=True)
    if attempt is None:
        require_access_at_start(user, revision, upload.started_at)
        _insert_attempt(user, attempt_id, revision, upload)
        attempt = get_own_attempt(user, attempt_id, should_lock=True)
    elif attempt.user_id != user.id:
        raise NotFoundError(f"attempt_id={attempt_id} does not exist")
    if (attempt.revision_id, attempt.mode) != (upload.revision_id, upload.mode):
        raise AttemptConflictError(
            f"attempt_id={attempt_id} has revision_id={attempt.revision_id}, mode={attempt.mode}"
        )
    return attempt


def _insert_attempt(
    user: User, attempt_id: UUID, revision: ContentRevision, upload: AttemptUpload
) -> None:
    metadata = revision.item_metadata
    statement = insert(Attempt).values(
        id=attempt_id,
        user_id=user.id,
        item_id=revision.item_id,
        revision_id=revision.id,
        title=metadata.title,
        kind=metadata.kind,
        format=metadata.format,
        goal=get_goal(metadata),
        section=metadata.section,
        mark_count=revision.mark_count,
        mode=upload.mode,
        state=AttemptState.IN_PROGRESS,
        # Below every uploaded version, so that the first upload applies like any later one.
        version=-1,
        started_at=upload.started_at,
        updated_at=datetime.now(UTC),
        local_date=upload.local_date,
    )
    # A concurrent duplicate of this request may have inserted the row first.
    db.session.execute(statement.on_conflict_do_nothing())


def _update_progress(attempt: Attempt, upload: AttemptUpload, has_new_responses: bool) -> None:
    is_newer = upload.version > attempt.version
    if is_newer:
        attempt.version = upload.version
        attempt.position = dump_dataclass(upload.position) if upload.position else None
        attempt.local_date = upload.local_date
    if upload.submitted_at:
        attempt.state = AttemptState.SUBMITTED
        attempt.submitted_at = max(upload.submitted_at, attempt.started_at)
        attempt.local_date = upload.local_date
        attempt.updated_at = datetime.now(UTC)
    elif is_newer or has_new_responses:
        attempt.state = AttemptState.IN_PROGRESS
        attempt.updated_at = datetime.now(UTC)


def _commit_with_scoring(user: User, attempt: Attempt) -> None:
    """Score a locked attempt if it is submitted and not yet scored, then commit."""
    response_ids = []
    if attempt.submitted_at and not attempt.has_results:
        if can_score_revision(user, attempt.revision, attempt.started_at):
            response_ids = score_submission(attempt)
        else:
            attempt.is_awaiting_plan = True
    db.session.commit()
    for response_id in response_ids:
        enqueue_evaluation(response_id)
