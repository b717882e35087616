from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.apps.worker import Worker
from celery.signals import celeryd_after_setup

from speakbound.evaluations import execution
from speakbound.evaluations.service import EVALUATION_TASK_NAME
from speakbound.jobs import SCORING_QUEUE
from speakbound.scoring.language.preload import preload_language_models
from speakbound.scoring.speech.preload import preload_speech_models

RECOVERY_TASK_NAME = "evaluations.recover_overdue_evaluations"
PERIODIC_TASKS = {RECOVERY_TASK_NAME: timedelta(seconds=15)}

# The soft limit raises inside the task, which retries at once. The hard limit kills a process that
# hangs in native code, and leaves its job to the recovery task.
HARD_LIMIT_SECONDS = int(execution.RUN_TIMEOUT.total_seconds())
SOFT_LIMIT_SECONDS = HARD_LIMIT_SECONDS - 15


@shared_task(
    name=EVALUATION_TASK_NAME, soft_time_limit=SOFT_LIMIT_SECONDS, time_limit=HARD_LIMIT_SECONDS
)
def evaluate_response(response_id: str) -> None:
    execution.run_evaluation(UUID(response_id))


@shared_task(name=RECOVERY_TASK_NAME)
def recover_overdue_evaluations() -> None:
    execution.recover_overdue_evaluations()


@celeryd_after_setup.connect
def preload_models(instance: Worker, **_arguments: object) -> None:
    """Load before the pool forks, so that its processes share the models and start ready."""
    if SCORING_QUEUE in instance.app.amqp.queues.consume_from:
        preload_speech_models()
        preload_language_models()
