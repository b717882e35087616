from http import HTTPStatus

from flask import request
from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from speakbound.accounts.authentication import get_current_user
from speakbound.accounts.rate_limits import limit_receipts
from speakbound.serialization import get_schema
from speakbound.subscriptions import purchases, status
from speakbound.subscriptions.enums import Store
from speakbound.subscriptions.schemas import (
    AppStoreNotification,
    GooglePlayNotification,
    StoreReceipt,
    SubscriptionView,
)

blueprint = Blueprint("subscriptions", __name__, url_prefix="/subscriptions")


@blueprint.get("/status")
@jwt_required()
@blueprint.response(HTTPStatus.OK, get_schema(SubscriptionView))
def get_status() -> SubscriptionView:
    """Return the caller's plan."""
    return status.get_status(get_current_user())


@blueprint.post("/verify")
@jwt_required()
@limit_receipts
@blueprint.arguments(get_schema(StoreReceipt))
@blueprint.response(HTTPStatus.OK, get_schema(SubscriptionView))
def verify_receipt(body: StoreReceipt) -> SubscriptionView:
    """Verify a purchase with its store and add it to the caller's account."""
    return purchases.verify_receipt(get_current_user(), body)


@blueprint.post("/notifications/app-store")
@blueprint.arguments(get_schema(AppStoreNotification))
@blueprint.response(HTTPStatus.NO_CONTENT)
@blueprint.doc(security=[])
def receive_app_store_notification(body: AppStoreNotification) -> None:
    """Receive an App Store Server Notification, version 2."""
    purchases.process_notification(Store.APP_STORE, body.signed_payload)


@blueprint.post("/notifications/google-play")
@blueprint.arguments(get_schema(GooglePlayNotification))
@blueprint.response(HTTPStatus.NO_CONTENT)
def receive_google_play_notification(body: GooglePlayNotification) -> None:
    """Receive a real-time developer notification. The bearer token is Pub/Sub's."""
    bearer_token = request.authorization.token if request.authorization else None
    purchases.process_notification(Store.GOOGLE_PLAY, body.message.data, bearer_token)
