"""A local double of the Google Play Developer API and its Pub/Sub push subscription."""

import json
import re
from base64 import b64encode
from datetime import UTC, datetime, timedelta

from responses import matchers

from speakbound.accounts.providers.google import KEY_SET_URL
from speakbound.subscriptions.stores.google_play import GooglePlaySettings, GooglePlayVerifier
from tests.accounts.auth_requests import create_bearer_header
from tests.accounts.token_issuer import FakeTokenIssuer, get_rsa_key

PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/com.speakbound.app/purchases"
)
OAUTH_URL = "https://oauth2.googleapis.com/token"
PUSH_AUDIENCE = "https://api.example.com/push"
PUSH_EMAIL = "push@example.com"


def format_time(days_from_now):
    return (datetime.now(UTC) + timedelta(days=days_from_now)).strftime("%Y-%m-%dT%H:%M:%S.123Z")


class FakeGooglePlay:
    def __init__(self, http_mock, push_client, buyer_id):
        self.http_mock = http_mock
        self.push_client = push_client
        self.buyer_id = buyer_id
        self.token_issuer = FakeTokenIssuer(
            http_mock,
            KEY_SET_URL,
            iss="https://accounts.google.com",
            aud=PUSH_AUDIENCE,
            email=PUSH_EMAIL,
            email_verified=True,
        )
        http_mock.post(
            OAUTH_URL, json={"access_token": "access-1", "token_type": "Bearer", "expires_in": 3599}
        )
        self.acknowledgement = http_mock.post(re.compile(f"{PURCHASES_URL}/.*:acknowledge"))

    def create_verifier(self):
        service_account = {
            "client_email": "server@example.com",
            "private_key": get_rsa_key("other").as_pem(private=True).decode(),
            "private_key_id": "key-1",
            "token_uri": OAUTH_URL,
        }
        return GooglePlayVerifier(
            GooglePlaySettings(
                service_account=service_account, push_audience=PUSH_AUDIENCE, push_email=PUSH_EMAIL
            )
        )

    def set_response(self, token, **response):
        self.http_mock.upsert(
            "GET",
            f"{PURCHASES_URL}/subscriptionsv2/tokens/{token}",
            match=[matchers.header_matcher(create_bearer_header("access-1"))],
            **response,
        )

    def set_purchase(self, token, state="ACTIVE", product_id="speakbound.full_1y", **fields):
        line_item = {
            "productId": product_id,
            "expiryTime": format_time(30),
            "autoRenewingPlan": {} if state == "CANCELED" else {"autoRenewEnabled": True},
        }
        resource = {
            "startTime": format_time(-1),
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(self.buyer_id)},
            "lineItems": [line_item],
        }
        self.set_response(token, json=resource | fields)

    def send_notification(self, token, event_name="subscriptionNotification", **claims):
        notification = {"packageName": "com.speakbound.app", event_name: {"purchaseToken": token}}
        message = {"data": b64encode(json.dumps(notification).encode()).decode(), "messageId": "1"}
        return self.push_client.post(
            "/subscriptions/notifications/google-play",
            json={"message": message, "subscription": "projects/example/subscriptions/play"},
            headers=create_bearer_header(self.token_issuer.create_token(**claims)),
        )
