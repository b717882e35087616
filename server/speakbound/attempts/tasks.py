from datetime import timedelta
from uuid import UUID

from celery import shared_task

from speakbound.accounts.models import User
from speakbound.attempts import service
from speakbound.database import db

PERIODIC_TASKS = {"attempts.close_idle_attempts": timedelta(minutes=5)}


@shared_task(name="attempts.close_idle_attempts")
def close_idle_attempts() -> None:
    service.abandon_idle_attempts()
    service.finish_overdue_attempts()


@shared_task(name="attempts.score_awaiting_attempts")
def score_awaiting_attempts(user_id: str) -> None:
    if user := db.session.get(User, UUID(user_id)):
        service.score_awaiting_attempts(user)
