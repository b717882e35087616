"""Merges uploaded responses into the stored ones, with the same result in any order."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from speakbound.attempts.enums import AttemptMode
from speakbound.attempts.errors import AttemptConflictError
from speakbound.attempts.models import Attempt, Response
from speakbound.attempts.schemas import MAX_RESPONSE_COUNT, AttemptUpload, ResponseBody
from speakbound.content.revision_questions import load_revision_questions
from speakbound.database import db
from speakbound.enums import QuestionType
from speakbound.errors import FieldError, InvalidInputError


def list_responses(attempt_id: UUID) -> list[Response]:
    """Return an attempt's responses so that, for each question, the newest comes last."""
    return list(
        db.session.scalars(
            select(Response)
            .where(Response.attempt_id == attempt_id)
            .order_by(Response.version, Response.id)
        )
    )


def merge_responses(attempt: Attempt, upload: AttemptUpload) -> bool:
    """Store the new and the newer responses of `upload`, and return whether there were any.

    Submission reveals the answer keys, so afterwards only further recordings are accepted.
    """
    if not upload.responses:
        return False
    _validate_responses(upload)
    responses_by_id = {response.id: response for response in list_responses(attempt.id)}
    has_changed = False
    for body in upload.responses:
        if attempt.submitted_at and not body.has_recording:
            continue
        response = responses_by_id.get(body.id)
        if response is None:
            responses_by_id[body.id] = _create_response(attempt, upload, body)
            has_changed = True
        elif _is_newer_answer(body, response, is_final=upload.submitted_at is not None):
            _copy_answer(body, response)
            has_changed = True

    if len(responses_by_id) > MAX_RESPONSE_COUNT:
        raise InvalidInputError(
            f"response_count={len(responses_by_id)} exceeds max_count={MAX_RESPONSE_COUNT}"
        )
    try:
        db.session.flush()
    except IntegrityError as error:
        raise AttemptConflictError("A response id belongs to another attempt") from error
    return has_changed


def _is_newer_answer(body: ResponseBody, response: Response, *, is_final: bool) -> bool:
    if body.question_id != response.question_id:
        raise AttemptConflictError(f"response_id={body.id} belongs to another question")
    if response.has_recording:
        return False
    # Two phones can reach the same version. The learner last saw the one that submits.
    return body.version > response.version or (is_final and body.version == response.version)


def _create_response(attempt: Attempt, upload: AttemptUpload, body: ResponseBody) -> Response:
    is_score_fixed = attempt.mode is AttemptMode.MOCK and attempt.submitted_at is not None
    is_extra_practice = bool(body.reference_text) or body.follow_up_index is not None
    response = Response(
        id=body.id,
        attempt_id=attempt.id,
        question_id=body.question_id,
        created_at=datetime.now(UTC),
        local_date=upload.local_date,
        is_scorable=not (is_score_fixed or is_extra_practice),
        has_recording=body.has_recording,
        reference_text=body.reference_text or None,
        follow_up_index=body.follow_up_index,
    )
    _copy_answer(body, response)
    db.session.add(response)
    return response


def _copy_answer(body: ResponseBody, response: Response) -> None:
    response.version = body.version
    response.choice = body.choice
    response.blank_texts = body.blank_texts
    response.text = body.text


def _validate_responses(upload: AttemptUpload) -> None:
    questions_by_id = load_revision_questions(upload.revision_id)
    errors = []
    for index, body in enumerate(upload.responses):
        path = f"responses.{index}"
        if body.question_id not in questions_by_id:
            errors.append(FieldError(f"{path}.questionId", "Not a question of this revision."))
            continue
        question = questions_by_id[body.question_id].document
        criterion_count = len(question.rubric_criteria)
        if body.has_recording and question.type is not QuestionType.SPEAKING:
            errors.append(FieldError(f"{path}.hasRecording", "Not a speaking question."))
        elif body.follow_up_index is not None and body.follow_up_index >= criterion_count:
            errors.append(FieldError(f"{path}.followUpIndex", "No such rubric criterion."))
    if errors:
        raise InvalidInputError(f"Responses do not fit revision_id={upload.revision_id}", errors)
