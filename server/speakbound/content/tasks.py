from datetime import timedelta

from celery import shared_task

from speakbound.content import publishing

PERIODIC_TASKS = {"content.publish_due_items": timedelta(minutes=1)}


@shared_task(name="content.publish_due_items")
def publish_due_items() -> None:
    publishing.publish_due_items()
