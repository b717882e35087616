import json
from base64 import b64decode
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from urllib.parse import quote
from uuid import UUID

from authlib.common.errors import AuthlibBaseError
from authlib.integrations.requests_client import AssertionSession
from joserfc.jwk import RSAKey
from requests import RequestException, Response

from speakbound.accounts.errors import InvalidIdentityTokenError
from speakbound.accounts.providers.google import create_google_token_decoder
from speakbound.config import APPLICATION_ID
from speakbound.serialization import JsonObject
from speakbound.subscriptions.enums import SubscriptionStatus
from speakbound.subscriptions.errors import (
    InvalidNotificationError,
    InvalidReceiptError,
    StoreUnavailableError,
)
from speakbound.subscriptions.stores.verifier import (
    PRODUCT_IDS_BY_PLAN,
    PurchaseReference,
    StorePurchase,
    get_plan,
)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
PURCHASES_URL = f"{API_URL}/applications/{APPLICATION_ID}/purchases"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 10

INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
UNPAID_STATES = ("SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED")
PAID_STATUSES_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    # Renewal is off, but the paid period has not ended.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.GRACE,
}


@dataclass(frozen=True, kw_only=True)
class GooglePlaySettings:
    # The contents of the service account's key file.
    service_account: JsonObject
    # The `aud` and `email` claims of the tokens that the Pub/Sub push subscription sends.
    push_audience: str
    push_email: str


class GooglePlayVerifier:
    def __init__(self, settings: GooglePlaySettings) -> None:
        account = settings.service_account
        self._push_email = settings.push_email
        self._push_token_decoder = create_google_token_decoder([settings.push_audience])
        self._session = AssertionSession(
            token_endpoint=account["token_uri"],
            issuer=account["client_email"],
            subject=None,
            audience=account["token_uri"],
            claims={"scope": OAUTH_SCOPE},
            key=RSAKey.import_key(account["private_key"]),
            header={"alg": "RS256", "kid": account["private_key_id"]},
            default_timeout=TIMEOUT_SECONDS,
        )

    def verify_receipt(self, receipt: str) -> PurchaseReference:
        """A purchase token is opaque: `fetch_purchase` rejects one that Google did not issue."""
        return PurchaseReference(store_tx_id=receipt)

    def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> PurchaseReference | None:
        try:
            claims = self._push_token_decoder.decode_token(bearer_token or "")
        except InvalidIdentityTokenError as error:
            raise InvalidNotificationError(str(error)) from error
        if claims.get("email") != self._push_email or not claims.get("email_verified"):
            raise InvalidNotificationError(f"email={claims.get('email')} is not the push account")

        notification = json.loads(b64decode(payload))
        for event_name in ("subscriptionNotification", "voidedPurchaseNotification"):
            if event_name in notification:
                return PurchaseReference(store_tx_id=notification[event_name]["purchaseToken"])
        return None

    def fetch_purchase(self, reference: PurchaseReference) -> StorePurchase:
        token = quote(reference.store_tx_id, safe="")
        resource = self._send_request("GET", f"subscriptionsv2/tokens/{token}").json()
        return _parse_purchase(reference.store_tx_id, resource)

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        """Google refunds a purchase that stays unacknowledged for three days."""
        product_id = PRODUCT_IDS_BY_PLAN[purchase.plan]
        token = quote(purchase.store_tx_id, safe="")
        try:
            self._send_request("POST", f"subscriptions/{product_id}/tokens/{token}:acknowledge")
        except InvalidReceiptError as error:
            # The token is valid. Google also answers 400 if another request acknowledged it first.
            raise StoreUnavailableError(f"The acknowledgement was refused: {error}") from error

    def _send_request(self, method: str, path: str) -> Response:
        try:
            response: Response = self._session.request(method, f"{PURCHASES_URL}/{path}")
        except (AuthlibBaseError, RequestException) as error:
            raise StoreUnavailableError("Google Play is unreachable.") from error
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play status={response.status_code}")
        if not response.ok:
            raise StoreUnavailableError(f"Google Play status={response.status_code}")
        return response


def _parse_purchase(purchase_token: str, resource: JsonObject) -> StorePurchase:
    state = resource["subscriptionState"]
    if state in UNPAID_STATES:
        raise InvalidReceiptError(f"subscriptionState={state} is unpaid")
    # After a deferred plan change, the next plan is a second line item with no expiry yet.
    line_item = max(resource["lineItems"], key=lambda item: item.get("expiryTime", ""))
    return StorePurchase(
        store_tx_id=purchase_token,
        is_sandbox="testPurchase" in resource,
        plan=get_plan(line_item["productId"]),
        status=PAID_STATUSES_BY_STATE.get(state, SubscriptionStatus.EXPIRED),
        started_at=datetime.fromisoformat(resource["startTime"]),
        expires_at=datetime.fromisoformat(line_item["expiryTime"]),
        is_auto_renewing=line_item.get("autoRenewingPlan", {}).get("autoRenewEnabled", False),
        buyer_id=_parse_buyer_id(resource),
        replaced_store_tx_id=resource.get("linkedPurchaseToken"),
        is_acknowledged=resource["acknowledgementState"] != "ACKNOWLEDGEMENT_STATE_PENDING",
    )


def _parse_buyer_id(resource: JsonObject) -> UUID | None:
    """Google accepts any text as the account id, and has none for a first purchase outside the app.

    A resubscription in the Play Store carries the id of the subscription that expired.
    """
    out_of_app_context = resource.get("outOfAppPurchaseContext", {})
    identifiers = resource.get("externalAccountIdentifiers") or out_of_app_context.get(
        "expiredExternalAccountIdentifiers", {}
    )
    try:
        return UUID(identifiers["obfuscatedExternalAccountId"])
    except (KeyError, ValueError):
        return None
