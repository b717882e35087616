from datetime import timedelta
from uuid import UUID

from celery import shared_task

from speakbound.editor import alignment

CLEANUP_TASK_NAME = "editor.delete_old_alignment_jobs"
PERIODIC_TASKS = {CLEANUP_TASK_NAME: timedelta(hours=1)}


@shared_task(
    name=alignment.ALIGNMENT_TASK_NAME, time_limit=int(alignment.JOB_TIMEOUT.total_seconds())
)
def align_track(job_id: str) -> None:
    alignment.run_alignment(UUID(job_id))


@shared_task(name=CLEANUP_TASK_NAME)
def delete_old_alignment_jobs() -> None:
    alignment.delete_old_jobs()
