from datetime import UTC, datetime

from dev.fakes import create_receipt
from speakbound.enums import Plan
from tests.access.table import SIGNED_IN, add_row, refuse_all_roles


@add_row("GET /subscriptions/status", SIGNED_IN)
def get_subscription_status(client, owner):
    return client.get("/subscriptions/status")


@add_row("POST /subscriptions/verify", SIGNED_IN | {"other_learner": 409, "other_editor": 409})
def verify_receipt(client, owner):
    receipt = create_receipt(Plan.FULL_6M, owner.id, datetime.now(UTC))
    return client.post("/subscriptions/verify", json={"store": "app_store", "receipt": receipt})


@add_row("POST /subscriptions/notifications/app-store", refuse_all_roles(401))
def send_unsigned_app_store_notification(client, owner):
    return client.post("/subscriptions/notifications/app-store", json={"signedPayload": "unsigned"})


@add_row("POST /subscriptions/notifications/google-play", refuse_all_roles(401))
def send_unsigned_google_play_notification(client, owner):
    return client.post(
        "/subscriptions/notifications/google-play", json={"message": {"data": "e30="}}
    )
