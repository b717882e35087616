"""Computes the line times of an uploaded recording on the scoring queue."""

import logging
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete

from speakbound.config import get_config
from speakbound.content.documents.track import Track, TrackLine
from speakbound.database import db
from speakbound.editor.enums import AlignmentStatus
from speakbound.editor.models import AlignmentJob
from speakbound.editor.schemas import AlignmentRequest, AlignmentView
from speakbound.editor.uploads import MAX_MEDIA_SECONDS, require_media
from speakbound.errors import NotFoundError
from speakbound.jobs import SCORING_QUEUE, enqueue_job
from speakbound.media.storage import get_media_path
from speakbound.scoring.speech.audio import decode_audio
from speakbound.scoring.speech.errors import UnsupportedTranscriptError
from speakbound.scoring.speech.scripts import align_lines, transcribe_lines
from speakbound.serialization import dump_dataclass, load_dataclass

logger = logging.getLogger(__name__)

ALIGNMENT_TASK_NAME = "editor.align_track"
# After this, a pending job counts as lost and the editor can start another.
JOB_TIMEOUT = timedelta(minutes=10)
JOB_RETENTION = timedelta(days=1)


def start_alignment(request: AlignmentRequest) -> AlignmentView:
    require_media(request.media_key)
    track = Track(media_key=request.media_key, lines=request.lines)
    job = AlignmentJob(created_at=datetime.now(UTC), track_json=dump_dataclass(track))
    db.session.add(job)
    db.session.commit()
    enqueue_job(ALIGNMENT_TASK_NAME, str(job.id), queue=SCORING_QUEUE)
    return get_alignment(job.id)


def get_alignment(job_id: UUID) -> AlignmentView:
    job = db.session.get(AlignmentJob, job_id)
    if job is None:
        raise NotFoundError(f"job_id={job_id} does not exist")
    lines = load_dataclass(Track, job.track_json).lines
    return AlignmentView(id=job.id, status=_get_status(job), lines=lines)


def run_alignment(job_id: UUID) -> None:
    job = db.session.get(AlignmentJob, job_id)
    if job is None or _get_status(job) is not AlignmentStatus.PENDING:
        return
    track = load_dataclass(Track, job.track_json)
    # Returns the connection to the pool during recognition.
    db.session.commit()
    try:
        job.track_json = dump_dataclass(replace(track, lines=_compute_timed_lines(track)))
        job.status = AlignmentStatus.DONE
    except UnsupportedTranscriptError:
        job.status = AlignmentStatus.MISMATCH
    except Exception:
        logger.exception("Alignment of job_id=%s failed", job_id)
        job.status = AlignmentStatus.FAILED
    db.session.commit()


def delete_old_jobs() -> None:
    oldest = datetime.now(UTC) - JOB_RETENTION
    db.session.execute(delete(AlignmentJob).where(AlignmentJob.created_at < oldest))
    db.session.commit()


def _get_status(job: AlignmentJob) -> AlignmentStatus:
    is_overdue = datetime.now(UTC) > job.created_at + JOB_TIMEOUT
    is_lost = job.status is AlignmentStatus.PENDING and is_overdue
    return AlignmentStatus.FAILED if is_lost else job.status


def _compute_timed_lines(track: Track) -> list[TrackLine]:
    samples = decode_audio(get_media_path(track.media_key or ""), MAX_MEDIA_SECONDS)
    model_directory = get_config().speech_model_directory
    if track.lines:
        timed_lines = align_lines(samples, [line.text for line in track.lines], model_directory)
        return [
            replace(line, start_ms=timed.start_ms, end_ms=timed.end_ms)
            for line, timed in zip(track.lines, timed_lines, strict=True)
        ]
    timed_lines = transcribe_lines(samples, model_directory)
    if not timed_lines:
        raise UnsupportedTranscriptError(f"media_key={track.media_key} contains no speech")
    return [TrackLine(**vars(timed)) for timed in timed_lines]
