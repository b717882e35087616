"""Runs evaluation jobs. The database row, not the broker, is the record of a job's state."""

import logging
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select

from speakbound.attempts.enums import AttemptMode
from speakbound.attempts.results import update_attempt_score
from speakbound.database import db
from speakbound.evaluations.enums import EvaluationStatus, TranscriptCorrectionStatus
from speakbound.evaluations.events import emit_evaluation_finished
from speakbound.evaluations.models import Evaluation
from speakbound.evaluations.schemas import EvaluationResult
from speakbound.evaluations.scoring import score_response
from speakbound.evaluations.service import QUEUE_TIMEOUT, enqueue_evaluation
from speakbound.progress.tracking import track_evaluation
from speakbound.scoring.speech.errors import UnsupportedTranscriptError
from speakbound.serialization import dump_dataclass, load_dataclass

logger = logging.getLogger(__name__)

MAX_TRY_COUNT = 3
RUN_TIMEOUT = timedelta(seconds=120)
MAX_QUEUE_DURATION = timedelta(minutes=30)
SWEEP_BATCH_SIZE = 200


def run_evaluation(response_id: UUID) -> None:
    """Make one try. Does nothing if the job is running elsewhere, finished or deleted."""
    is_response = Evaluation.response_id == response_id
    evaluation = _lock_evaluation(
        is_response, Evaluation.job_deadline.is_not(None), Evaluation.run_id.is_(None)
    )
    if evaluation is None:
        return
    is_current_run = Evaluation.run_id == _claim_job(evaluation)
    try:
        result = score_response(evaluation.response, evaluation.corrected_transcript)
    except UnsupportedTranscriptError:
        if evaluation := _lock_evaluation(is_response, is_current_run):
            evaluation.correction_status = TranscriptCorrectionStatus.REJECTED
            _finish_job(evaluation)
    except Exception:
        logger.exception("Evaluation of response_id=%s raised", response_id)
        db.session.rollback()
        if evaluation := _lock_evaluation(is_response, is_current_run):
            _retry_or_fail_job(evaluation)
    else:
        if evaluation := _lock_evaluation(is_response, is_current_run):
            _store_result(evaluation, result)
            _finish_job(evaluation)


def recover_overdue_evaluations() -> None:
    """Retry or fail the jobs whose message was lost, or whose worker hung or died."""
    is_overdue = Evaluation.job_deadline < datetime.now(UTC)
    response_ids = db.session.scalars(
        select(Evaluation.response_id)
        .where(is_overdue)
        .order_by(Evaluation.job_deadline)
        .limit(SWEEP_BATCH_SIZE)
    ).all()
    for response_id in response_ids:
        if evaluation := _lock_evaluation(Evaluation.response_id == response_id, is_overdue):
            _retry_or_fail_job(evaluation)


def _lock_evaluation(*conditions: ColumnElement[bool]) -> Evaluation | None:
    statement = select(Evaluation).where(*conditions).with_for_update()
    return db.session.scalar(statement.execution_options(populate_existing=True))


def _claim_job(evaluation: Evaluation) -> UUID:
    run_id = uuid4()
    evaluation.run_id = run_id
    evaluation.try_count += 1
    evaluation.job_deadline = datetime.now(UTC) + RUN_TIMEOUT
    db.session.commit()
    return run_id


def _retry_or_fail_job(evaluation: Evaluation) -> None:
    now = datetime.now(UTC)
    if evaluation.try_count < MAX_TRY_COUNT and now - evaluation.requested_at < MAX_QUEUE_DURATION:
        evaluation.run_id = None
        evaluation.job_deadline = now + QUEUE_TIMEOUT
        db.session.commit()
        enqueue_evaluation(evaluation.response_id)
        return
    if evaluation.correction_status is TranscriptCorrectionStatus.PENDING:
        evaluation.correction_status = TranscriptCorrectionStatus.FAILED
    else:
        evaluation.status = EvaluationStatus.FAILED
    _finish_job(evaluation)


def _finish_job(evaluation: Evaluation) -> None:
    evaluation.run_id = None
    evaluation.job_deadline = None
    evaluation.finished_at = datetime.now(UTC)
    update_attempt_score(evaluation.response.attempt_id)
    db.session.commit()
    emit_evaluation_finished(evaluation.response)


def _store_result(evaluation: Evaluation, result: EvaluationResult) -> None:
    if evaluation.correction_status is TranscriptCorrectionStatus.PENDING:
        evaluation.correction_status = TranscriptCorrectionStatus.ACCEPTED
        if evaluation.response.attempt.mode is AttemptMode.MOCK:
            result = _keep_stored_band(evaluation, result)
    evaluation.status = EvaluationStatus.DONE
    evaluation.result = dump_dataclass(result)
    evaluation.unscorable_reason = result.unscorable_reason
    if speaking := result.speaking:
        evaluation.transcript = speaking.transcript
        evaluation.rephrase = speaking.revision.rephrase if speaking.revision else None
        evaluation.pronunciation = speaking.pronunciation
        evaluation.accuracy = speaking.accuracy
        evaluation.fluency = speaking.fluency
        evaluation.flagged_words = speaking.flagged_words
        evaluation.band_or_score = speaking.band.value if speaking.band else None
    if writing := result.writing:
        evaluation.rephrase = writing.revision.rephrase
        evaluation.band_or_score = writing.band_or_score
    track_evaluation(evaluation.response, result)


def _keep_stored_band(evaluation: Evaluation, result: EvaluationResult) -> EvaluationResult:
    stored = load_dataclass(EvaluationResult, evaluation.result or {})
    if result.speaking is None or stored.speaking is None:
        return result
    return replace(result, speaking=replace(result.speaking, band=stored.speaking.band))
