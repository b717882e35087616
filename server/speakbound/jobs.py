"""Celery set-up. Each feature declares its tasks and `PERIODIC_TASKS` in its `tasks.py`."""

import logging
from importlib import import_module
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from speakbound.config import REDIS_TIMEOUTS, Config

logger = logging.getLogger(__name__)

DEFAULT_QUEUE = "default"
# Served by its own workers, so that mail and purges never wait behind scoring.
SCORING_QUEUE = "scoring"
TASK_PACKAGES = ["accounts", "attempts", "content", "editor", "evaluations", "subscriptions"]


def create_celery(app: Flask, config: Config) -> Celery:
    class FlaskTask(Task[Any, Any]):
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=FlaskTask)
    celery.conf.update(
        broker_url=config.redis_url,
        broker_transport_options={
            "global_keyprefix": config.redis_key_prefix,
            # Applies to publishers only: a request does not wait for the broker to return.
            "max_retries": 0,
            **REDIS_TIMEOUTS,
        },
        broker_connection_max_retries=None,
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
    )
    _register_tasks(celery)
    celery.set_default()
    app.extensions["celery"] = celery
    return celery


def enqueue_job(task_name: str, *arguments: str, queue: str = DEFAULT_QUEUE) -> None:
    """Send a task to the workers. Call this after the commit of the rows that the task reads.

    A broker outage does not fail the request: periodic sweeps find unfinished work in the database.
    """
    try:
        current_app.extensions["celery"].send_task(task_name, args=arguments, queue=queue)
    except OperationalError:
        logger.exception("Broker unreachable; task_name=%s was not enqueued", task_name)


def _register_tasks(celery: Celery) -> None:
    for package_name in TASK_PACKAGES:
        tasks_module = import_module(f"speakbound.{package_name}.tasks")
        for task_name, interval in getattr(tasks_module, "PERIODIC_TASKS", {}).items():
            celery.conf.beat_schedule[task_name] = {"task": task_name, "schedule": interval}
