from datetime import timedelta
from uuid import UUID

from celery import shared_task

from speakbound.accounts import codes, deletion, sessions
from speakbound.accounts.enums import CodePurpose

PERIODIC_TASKS = {
    "accounts.delete_expired_sessions": timedelta(hours=1),
    "accounts.enqueue_unfinished_purges": timedelta(hours=1),
}


@shared_task(name="accounts.send_code", autoretry_for=(OSError,), max_retries=4, retry_backoff=5)
def send_code(user_id: str, purpose: str) -> None:
    codes.send_code(UUID(user_id), CodePurpose(purpose))


@shared_task(name="accounts.purge_account")
def purge_account(user_id: str) -> None:
    deletion.purge_account(UUID(user_id))


@shared_task(name="accounts.enqueue_unfinished_purges")
def enqueue_unfinished_purges() -> None:
    deletion.enqueue_unfinished_purges()


@shared_task(name="accounts.delete_expired_sessions")
def delete_expired_sessions() -> None:
    sessions.delete_expired_sessions()
