"""Requests for evaluations. The worker's side is in `execution`."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload, undefer

from speakbound.accounts.models import User
from speakbound.attempts.models import Attempt, Response
from speakbound.database import db
from speakbound.errors import NotFoundError
from speakbound.evaluations.enums import EvaluationStatus, TranscriptCorrectionStatus
from speakbound.evaluations.errors import TranscriptNotEditableError
from speakbound.evaluations.models import Evaluation
from speakbound.evaluations.views import serialize_evaluation
from speakbound.jobs import SCORING_QUEUE, enqueue_job
from speakbound.serialization import JsonObject

EVALUATION_TASK_NAME = "evaluations.evaluate_response"
# A job that no worker has claimed by then is enqueued again. A duplicate message does no harm.
QUEUE_TIMEOUT = timedelta(seconds=60)


def create_evaluation(response: Response) -> None:
    """Add a pending evaluation to the session. Call `enqueue_evaluation` after the commit."""
    evaluation = Evaluation(response=response, status=EvaluationStatus.PENDING)
    _reset_job(evaluation)
    db.session.add(evaluation)


def enqueue_evaluation(response_id: UUID) -> None:
    enqueue_job(EVALUATION_TASK_NAME, str(response_id), queue=SCORING_QUEUE)


def get_evaluation(user: User, response_id: UUID) -> JsonObject:
    return serialize_evaluation(_find_evaluation(user, response_id), user)


def retry_evaluation(user: User, response_id: UUID) -> JsonObject:
    """Run a failed evaluation again. An evaluation in any other status is returned unchanged."""
    evaluation = _find_evaluation(user, response_id, should_lock=True)
    if evaluation.status is EvaluationStatus.FAILED:
        evaluation.status = EvaluationStatus.PENDING
        _start_job(evaluation)
    return serialize_evaluation(evaluation, user)


def correct_transcript(user: User, response_id: UUID, transcript: str) -> JsonObject:
    """Request that the recording be scored again on the learner's own `transcript`."""
    evaluation = _find_evaluation(user, response_id, should_lock=True)
    response = evaluation.response
    has_reference = response.reference_text or response.question.document.reference_text
    if evaluation.transcript is None or has_reference:
        raise TranscriptNotEditableError(f"response_id={response_id} is not scored free speech")
    evaluation.corrected_transcript = transcript
    evaluation.correction_status = TranscriptCorrectionStatus.PENDING
    _start_job(evaluation)
    return serialize_evaluation(evaluation, user)


def _find_evaluation(user: User, response_id: UUID, should_lock: bool = False) -> Evaluation:
    statement = (
        select(Evaluation)
        .join(Evaluation.response)
        .join(Response.attempt)
        .where(Evaluation.response_id == response_id, Attempt.user_id == user.id)
        .options(
            undefer(Evaluation.result),
            contains_eager(Evaluation.response).options(
                contains_eager(Response.attempt), joinedload(Response.question)
            ),
        )
    )
    evaluation = db.session.scalar(
        statement.with_for_update(of=Evaluation) if should_lock else statement
    )
    if evaluation is None:
        raise NotFoundError(f"response_id={response_id} has no evaluation")
    return evaluation


def _start_job(evaluation: Evaluation) -> None:
    _reset_job(evaluation)
    db.session.commit()
    enqueue_evaluation(evaluation.response_id)


def _reset_job(evaluation: Evaluation) -> None:
    evaluation.requested_at = datetime.now(UTC)
    evaluation.job_deadline = evaluation.requested_at + QUEUE_TIMEOUT
    evaluation.run_id = None
    evaluation.try_count = 0
