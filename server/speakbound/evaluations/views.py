"""Builds what the feedback screens show for one evaluation."""

from sqlalchemy import select

from speakbound.accounts.models import User
from speakbound.attempts.models import Response
from speakbound.content.enums import ItemKind
from speakbound.database import db
from speakbound.evaluations.enums import EvaluationStatus
from speakbound.evaluations.models import Evaluation
from speakbound.evaluations.prompts import get_follow_up
from speakbound.evaluations.schemas import EvaluationView, PreviousScores
from speakbound.media.links import create_media_link
from speakbound.serialization import JsonObject, dump_dataclass


def serialize_evaluation(evaluation: Evaluation, user: User) -> JsonObject:
    """Return the EvaluationView JSON. The stored result is too large to pass through a schema."""
    response = evaluation.response
    attempt, question = response.attempt, response.question.document
    result = evaluation.result or {}
    is_sample_visible = attempt.kind is not ItemKind.TEST or attempt.submitted_at is not None
    sample_audio = question.sample_audio if is_sample_visible else None
    sample_key = sample_audio.media_key if sample_audio else None
    view = EvaluationView(
        response_id=response.id,
        attempt_id=attempt.id,
        question_id=response.question_id,
        mode=attempt.mode,
        status=EvaluationStatus.PENDING if evaluation.job_deadline else evaluation.status,
        correction_status=evaluation.correction_status,
        corrected_transcript=evaluation.corrected_transcript,
        transcript=evaluation.transcript,
        pronunciation=evaluation.pronunciation,
        accuracy=evaluation.accuracy,
        band_or_score=evaluation.band_or_score,
        flagged_words=evaluation.flagged_words,
        rephrase=evaluation.rephrase,
        question_type=question.type,
        task_type=question.task_type,
        prompt=get_follow_up(response) or question.prompt,
        reference_text=response.reference_text,
        follow_up_index=response.follow_up_index,
        sample_answer=question.sample_answer if is_sample_visible else None,
        sample_audio=sample_audio,
        sample_audio_link=create_media_link(sample_key, user) if sample_key else None,
        recording=create_media_link(response.audio_key, user) if response.audio_key else None,
        previous_scores=_find_previous_scores(response) if result.get("speaking") else None,
    )
    return dump_dataclass(view) | result


def _find_previous_scores(response: Response) -> PreviousScores | None:
    previous = db.session.scalar(
        select(Evaluation)
        .join(Evaluation.response)
        .where(
            Response.attempt_id == response.attempt_id,
            Response.question_id == response.question_id,
            Response.reference_text == response.reference_text,
            Response.follow_up_index == response.follow_up_index,
            Response.version < response.version,
            Evaluation.pronunciation.is_not(None),
        )
        .order_by(Response.version.desc())
        .limit(1)
    )
    if previous is None:
        return None
    return PreviousScores(
        response_id=previous.response_id,
        pronunciation=previous.pronunciation,
        accuracy=previous.accuracy,
        fluency=previous.fluency,
        band_or_score=previous.band_or_score,
    )
