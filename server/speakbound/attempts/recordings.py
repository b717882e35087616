"""Receives the audio of a response."""

from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from speakbound.accounts.models import User
from speakbound.attempts.access import get_own_attempt, require_scoring_access
from speakbound.attempts.errors import (
    RecordingRefusedError,
    RecordingTooLongError,
    RecordingTooShortError,
    RecordingUnreadableError,
)
from speakbound.attempts.models import Attempt, Response
from speakbound.attempts.results import recompute_scores
from speakbound.content.revision_questions import load_revision_questions
from speakbound.database import db
from speakbound.errors import NotFoundError
from speakbound.evaluations.service import create_evaluation, enqueue_evaluation
from speakbound.media.storage import get_recordings_prefix, save_media
from speakbound.media.uploads import detect_audio_extension
from speakbound.progress.tracking import track_recording
from speakbound.scoring.speech.audio import (
    AudioTooLongError,
    UnreadableAudioError,
    measure_duration_seconds,
)
from speakbound.scoring.speech.limits import MAX_RECORDING_SECONDS

MAX_RECORDING_BYTES = 10 * 1024 * 1024
MIN_RECORDING_SECONDS = 3
# A phone's recorder starts and stops a little after the timer that the app checks.
START_TOLERANCE_SECONDS = 0.25
STOP_TOLERANCE_SECONDS = 5


def store_recording(user: User, response_id: UUID, audio_file: BinaryIO) -> None:
    response = _get_own_response(user, response_id)
    if response.audio_key:
        return
    try:
        _check_duration(audio_file, _get_max_seconds(response))
    except RecordingRefusedError as error:
        _record_refusal(user, response, error.code)
        raise

    attempt = get_own_attempt(user, response.attempt_id, should_lock=True)
    # A concurrent duplicate of this request may have stored the recording during the check.
    db.session.refresh(response, ["audio_key"])
    if response.audio_key:
        return
    if not attempt.is_awaiting_plan:
        require_scoring_access(user, attempt)
        create_evaluation(response)
    extension = detect_audio_extension(audio_file)
    response.audio_key = f"{get_recordings_prefix(user.id)}{response.id}.{extension}"
    response.refusal_code = None
    save_media(response.audio_key, audio_file)
    track_recording(attempt, response)
    recompute_scores(attempt)
    db.session.commit()
    if not attempt.is_awaiting_plan:
        enqueue_evaluation(response.id)


def _get_own_response(user: User, response_id: UUID) -> Response:
    response = db.session.scalar(
        select(Response)
        .join(Attempt)
        .where(Response.id == response_id, Response.has_recording, Attempt.user_id == user.id)
        .options(contains_eager(Response.attempt))
    )
    if response is None:
        raise NotFoundError(f"response_id={response_id} is not a response with a recording")
    return response


def _get_max_seconds(response: Response) -> float:
    questions_by_id = load_revision_questions(response.attempt.revision_id)
    task_seconds = questions_by_id[response.question_id].document.resp_sec
    # Reading a sample answer aloud can take longer than the task allows for one's own.
    if response.reference_text or task_seconds is None:
        return MAX_RECORDING_SECONDS
    return min(task_seconds + STOP_TOLERANCE_SECONDS, MAX_RECORDING_SECONDS)


def _check_duration(audio_file: BinaryIO, max_seconds: float) -> None:
    try:
        duration_seconds = measure_duration_seconds(audio_file, max_seconds)
    except UnreadableAudioError as error:
        raise RecordingUnreadableError(str(error)) from error
    except AudioTooLongError as error:
        raise RecordingTooLongError(str(error)) from error
    if duration_seconds < MIN_RECORDING_SECONDS - START_TOLERANCE_SECONDS:
        raise RecordingTooShortError(
            f"duration_seconds={duration_seconds:.1f} is below min_seconds={MIN_RECORDING_SECONDS}"
        )


def _record_refusal(user: User, response: Response, refusal_code: str) -> None:
    """Stop the attempt from waiting for this recording."""
    attempt = get_own_attempt(user, response.attempt_id, should_lock=True)
    response.refusal_code = refusal_code
    recompute_scores(attempt)
    db.session.commit()
