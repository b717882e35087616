"""A local double of the App Store Server API that holds one subscription."""

import json
import time

from joserfc.jwk import ECKey

from speakbound.subscriptions.stores.app_store import AppStoreSettings, AppStoreVerifier
from tests.subscriptions.certificates import OCSP_URL, CertificateChain

APP_APPLE_ID = 1234
BUNDLE_ID = "com.speakbound.app"
TRANSACTION_ID = "2000000001"
STATUS_URLS = {
    "Production": f"https://api.storekit.apple.com/inApps/v1/subscriptions/{TRANSACTION_ID}",
    "Sandbox": f"https://api.storekit-sandbox.apple.com/inApps/v1/subscriptions/{TRANSACTION_ID}",
}


def create_timestamp(days_from_now):
    return (int(time.time()) + days_from_now * 86_400) * 1000


class FakeAppStore:
    def __init__(self, http_mock, buyer_id):
        self.chain = CertificateChain()
        self.environment = "Production"
        self.status = 1
        self.transaction = {
            "originalTransactionId": TRANSACTION_ID,
            "bundleId": BUNDLE_ID,
            "productId": "speakbound.full_6m",
            "originalPurchaseDate": create_timestamp(-2),
            "expiresDate": create_timestamp(180),
            "appAccountToken": str(buyer_id),
        }
        self.renewal = {"autoRenewStatus": 1}
        http_mock.add_callback("POST", OCSP_URL, self.chain.answer_ocsp_request)
        for url in STATUS_URLS.values():
            http_mock.add_callback(
                "GET", url, self.answer_status_request, content_type="application/json"
            )

    def create_verifier(self):
        return AppStoreVerifier(
            AppStoreSettings(
                app_apple_id=APP_APPLE_ID,
                issuer_id="issuer-1",
                key_id="key-1",
                private_key=ECKey.generate_key("P-256").as_pem(private=True),
                root_certificates=[self.chain.root_certificate],
            )
        )

    def create_receipt(self):
        return self.chain.sign_payload(self.transaction | {"environment": self.environment})

    def create_notification(self, notification_type):
        data = {"bundleId": BUNDLE_ID, "environment": self.environment}
        if self.environment == "Production":
            data["appAppleId"] = APP_APPLE_ID
        if notification_type != "TEST":
            data["signedTransactionInfo"] = self.create_receipt()
        return self.chain.sign_payload({"notificationType": notification_type, "data": data})

    def answer_status_request(self, request):
        if request.url != STATUS_URLS[self.environment]:
            return 404, {}, json.dumps({"errorCode": 4040010, "errorMessage": "Not found."})
        renewal = self.renewal | {"environment": self.environment}
        last_transaction = {
            "originalTransactionId": TRANSACTION_ID,
            "status": self.status,
            "signedTransactionInfo": self.create_receipt(),
            "signedRenewalInfo": self.chain.sign_payload(renewal),
        }
        return 200, {}, json.dumps({"data": [{"lastTransactions": [last_transaction]}]})
