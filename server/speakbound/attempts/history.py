"""A learner's reads of their attempts."""

from uuid import UUID

from sqlalchemy import select, tuple_

from speakbound.accounts.models import User
from speakbound.attempts.access import get_own_attempt, require_scoring_access
from speakbound.attempts.models import Attempt
from speakbound.attempts.reviews import (
    load_question_reviews,
    load_response_bodies,
    load_task_type_totals,
)
from speakbound.attempts.schemas import AttemptQuery
from speakbound.attempts.service import score_awaiting_attempts
from speakbound.attempts.views import serialize_attempt_summary
from speakbound.content.service import render_revision_detail
from speakbound.database import db
from speakbound.media.links import serialize_media_links
from speakbound.media.storage import get_media_size
from speakbound.serialization import JsonObject

ATTEMPT_PAGE_SIZE = 30


def get_attempt_page(user: User, query: AttemptQuery) -> JsonObject:
    statement = select(Attempt).where(Attempt.user_id == user.id)
    if query.state:
        statement = statement.where(Attempt.state == query.state)
    if query.item_id:
        statement = statement.where(Attempt.item_id == query.item_id)
    if query.goal:
        statement = statement.where((Attempt.goal == query.goal) | Attempt.goal.is_(None))
    if query.section:
        statement = statement.where((Attempt.section == query.section) | Attempt.section.is_(None))
    if query.cursor:
        last = get_own_attempt(user, query.cursor)
        statement = statement.where(
            tuple_(Attempt.started_at, Attempt.id) < (last.started_at, last.id)
        )
    statement = statement.order_by(Attempt.started_at.desc(), Attempt.id.desc())
    attempts = db.session.scalars(statement.limit(ATTEMPT_PAGE_SIZE + 1)).all()
    page = attempts[:ATTEMPT_PAGE_SIZE]
    return {
        "attempts": [serialize_attempt_summary(attempt) for attempt in page],
        "nextCursor": str(page[-1].id) if len(attempts) > ATTEMPT_PAGE_SIZE else None,
    }


def get_attempt_result(user: User, attempt_id: UUID) -> JsonObject:
    attempt = get_own_attempt(user, attempt_id)
    # The job that follows a purchase is lost if the broker is down.
    if attempt.is_awaiting_plan:
        score_awaiting_attempts(user)
    reviews = load_question_reviews(attempt.id)
    task_types = load_task_type_totals(attempt.id)
    sample_keys = [review["sampleAudio"]["mediaKey"] for review in reviews if review["sampleAudio"]]
    sections = dict.fromkeys(totals["section"] for totals in task_types)
    return serialize_attempt_summary(attempt) | {
        "responses": load_response_bodies(attempt.id),
        "previousScore": _find_previous_score(attempt),
        "sectionScores": [attempt.section_scores[section] for section in sections],
        "taskTypes": [totals for totals in task_types if totals["markCount"]],
        "reviews": reviews,
        "media": serialize_media_links({key: get_media_size(key) for key in sample_keys}),
    }


def render_attempt_item(user: User, attempt_id: UUID) -> str:
    """Return the attempt's ItemDetail as JSON text. A scored attempt can always be reviewed."""
    attempt = get_own_attempt(user, attempt_id)
    if not attempt.has_results:
        require_scoring_access(user, attempt)
    return render_revision_detail(attempt.revision_id)


def _find_previous_score(attempt: Attempt) -> float | None:
    """Return the last earlier score on the same scale; for an item with no format, on that item."""
    if attempt.scaled_score is None:
        return None
    return db.session.scalar(
        select(Attempt.score)
        .where(
            Attempt.user_id == attempt.user_id,
            Attempt.goal == attempt.goal,
            Attempt.submitted_at < attempt.submitted_at,
            Attempt.section == attempt.section,
            Attempt.format.is_not(None) if attempt.format else Attempt.item_id == attempt.item_id,
            Attempt.scaled_score["maximum"].as_float() == attempt.scaled_score["maximum"],
        )
        .order_by(Attempt.submitted_at.desc())
        .limit(1)
    )
