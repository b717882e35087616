"""A learner's reads of their attempts."""

from uuid import UUID

from sqlalchemy import Float, cast, func, select, tuple_
from sqlalchemy.dialects.postgresql import distinct_on

from speakbound.accounts.models import User
from speakbound.attempts.access import get_own_attempt, require_scoring_access
from speakbound.attempts.enums import AttemptState
from speakbound.attempts.models import Attempt, QuestionResult
from speakbound.attempts.responses import list_responses
from speakbound.attempts.schemas import AttemptQuery, BestScoreQuery
from speakbound.attempts.service import score_awaiting_attempts
from speakbound.attempts.views import (
    serialize_attempt_summary,
    serialize_responses,
    serialize_review,
    serialize_task_type_accuracy,
)
from speakbound.content.models import Question
from speakbound.content.service import render_revision_detail
from speakbound.database import db
from speakbound.media.links import serialize_media_links
from speakbound.media.storage import get_media_size
from speakbound.serialization import JsonObject

ATTEMPT_PAGE_SIZE = 30
BEST_SCORE_PAGE_SIZE = 100


def get_attempt_page(user: User, query: AttemptQuery) -> JsonObject:
    statement = select(Attempt).where(Attempt.user_id == user.id)
    if query.state:
        statement = statement.where(Attempt.state == query.state)
    if query.item_id:
        statement = statement.where(Attempt.item_id == query.item_id)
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
    rows = db.session.execute(
        select(QuestionResult, Question.document_json)
        .join(Question)
        .where(QuestionResult.attempt_id == attempt.id)
        .order_by(QuestionResult.question_index)
    ).all()
    results = [result for result, _ in rows]
    reviews = [serialize_review(result, question_json) for result, question_json in rows]
    sample_keys = [review["sampleAudio"]["mediaKey"] for review in reviews if review["sampleAudio"]]
    sections = dict.fromkeys(result.section for result in results)
    return serialize_attempt_summary(attempt) | {
        "responses": serialize_responses(list_responses(attempt.id)),
        "previousScore": _find_previous_score(attempt),
        "sectionScores": [attempt.section_scores[section] for section in sections],
        "taskTypes": serialize_task_type_accuracy(results),
        "reviews": reviews,
        "media": serialize_media_links({key: get_media_size(key) for key in sample_keys}),
    }


def render_attempt_item(user: User, attempt_id: UUID) -> str:
    """Return the attempt's ItemDetail as JSON text. A scored attempt can always be reviewed."""
    attempt = get_own_attempt(user, attempt_id)
    if not attempt.has_results:
        require_scoring_access(user, attempt)
    return render_revision_detail(attempt.revision_id)


def get_best_score_page(user: User, query: BestScoreQuery) -> JsonObject:
    correct_share = cast(Attempt.correct_count, Float) / func.nullif(Attempt.mark_count, 0)
    statement = (
        select(Attempt.item_id, Attempt.scaled_score, Attempt.correct_count, Attempt.mark_count)
        .ext(distinct_on(Attempt.item_id))
        .where(Attempt.user_id == user.id, Attempt.state == AttemptState.SCORED)
        .order_by(
            Attempt.item_id, Attempt.score.desc().nulls_last(), correct_share.desc().nulls_last()
        )
    )
    if query.cursor:
        statement = statement.where(Attempt.item_id > query.cursor)
    rows = db.session.execute(statement.limit(BEST_SCORE_PAGE_SIZE + 1)).all()
    page = rows[:BEST_SCORE_PAGE_SIZE]
    scores = [
        {
            "itemId": str(item_id),
            "score": score,
            "correctCount": correct_count,
            "markCount": mark_count,
        }
        for item_id, score, correct_count, mark_count in page
    ]
    next_cursor = str(page[-1].item_id) if len(rows) > BEST_SCORE_PAGE_SIZE else None
    return {"scores": scores, "nextCursor": next_cursor}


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
