from datetime import timedelta
from uuid import UUID

from celery import shared_task

from speakbound.subscriptions import purchases

PERIODIC_TASKS = {"subscriptions.enqueue_expiring_refreshes": timedelta(minutes=30)}


@shared_task(name="subscriptions.enqueue_expiring_refreshes")
def enqueue_expiring_refreshes() -> None:
    purchases.enqueue_expiring_refreshes()


@shared_task(name="subscriptions.refresh_subscription")
def refresh_subscription(subscription_id: str) -> None:
    purchases.refresh_subscription(UUID(subscription_id))
