from datetime import timedelta
from uuid import UUID

from celery import shared_task

from speakbound.editor import alignment, unused_uploads

JOB_CLEANUP_TASK_NAME = "editor.delete_old_alignment_jobs"
UPLOAD_CLEANUP_TASK_NAME = "editor.delete_unused_uploads"
PERIODIC_TASKS = {
    JOB_CLEANUP_TASK_NAME: timedelta(hours=1),
    UPLOAD_CLEANUP_TASK_NAME: timedelta(days=1),
}


@shared_task(
    name=alignment.ALIGNMENT_TASK_NAME, time_limit=int(alignment.JOB_TIMEOUT.total_seconds())
)
def align_track(job_id: str) -> None:
    alignment.run_alignment(UUID(job_id))


@shared_task(name=JOB_CLEANUP_TASK_NAME)
def delete_old_alignment_jobs() -> None:
    alignment.delete_old_jobs()


@shared_task(name=UPLOAD_CLEANUP_TASK_NAME)
def delete_unused_uploads() -> None:
    unused_uploads.delete_unused_uploads()
