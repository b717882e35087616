from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from appstoreserverlibrary.models.Status import Status

from speakbound.enums import Tier
from speakbound.subscriptions.access import can_score_attempt
from speakbound.subscriptions.enums import Store
from speakbound.subscriptions.purchases import enqueue_expiring_refreshes
from tests.factories.content import ItemDocumentFactory
from tests.subscriptions.app_store import STATUS_URLS, FakeAppStore, create_timestamp
from tests.subscriptions.certificates import OCSP_URL, CertificateChain


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def store(client, http_mock, replace_services):
    app_store = FakeAppStore(http_mock, client.user_id)
    replace_services(store_verifiers={Store.APP_STORE: app_store.create_verifier()})
    return app_store


def verify_receipt(client, receipt):
    return client.post("/subscriptions/verify", json={"store": "app_store", "receipt": receipt})


def send_notification(client, payload):
    return client.application.test_client().post(
        "/subscriptions/notifications/app-store", json={"signedPayload": payload}
    )


def get_status(client):
    return client.get("/subscriptions/status").json


def get_expiry_timestamp(client):
    return datetime.fromisoformat(get_status(client)["expiresAt"]).timestamp() * 1000


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_receipt_activates_its_plan(client, store, environment):
    store.environment = environment

    status = verify_receipt(client, store.create_receipt()).json

    assert (status["status"], status["plan"], status["accessLevel"]) == (
        "active",
        "FULL_6M",
        "full",
    )
    assert get_expiry_timestamp(client) == store.transaction["expiresDate"]


def test_activation_scores_the_attempts_that_awaited_a_plan(client, store, enqueued_jobs):
    verify_receipt(client, store.create_receipt())

    assert enqueued_jobs == [("attempts.score_awaiting_attempts", (str(client.user_id),))]


@pytest.mark.parametrize("fields", [{"bundleId": "com.example.app"}, {"productId": "coins"}])
def test_receipt_for_another_app_or_product_is_refused(client, store, fields):
    store.transaction.update(fields)

    assert verify_receipt(client, store.create_receipt()).json["code"] == "invalid_receipt"


def test_receipt_from_xcode_is_refused(client, store):
    store.environment = "Xcode"

    assert verify_receipt(client, store.create_receipt()).json["code"] == "invalid_receipt"


def test_receipt_with_an_untrusted_signature_is_refused(client, store):
    store.chain = CertificateChain()

    assert verify_receipt(client, store.create_receipt()).json["code"] == "invalid_receipt"


def test_development_receipt_is_refused(client, store):
    receipt = f"sandbox:FULL_1Y:{client.user_id}:{create_timestamp(0)}"

    assert verify_receipt(client, receipt).json["code"] == "invalid_receipt"


def test_receipt_signed_before_a_refund_grants_nothing(client, store):
    receipt = store.create_receipt()
    store.status = Status.REVOKED
    store.transaction["revocationDate"] = create_timestamp(0)

    assert verify_receipt(client, receipt).json["accessLevel"] == "free"


def test_purchase_belongs_to_its_buyer(create_client, store):
    response = verify_receipt(create_client(), store.create_receipt())

    assert response.json["code"] == "purchase_owner_mismatch"


def test_purchase_of_a_deleted_buyer_is_restored_to_only_one_account(client, create_client, store):
    verify_receipt(client, store.create_receipt())
    client.delete("/account")

    statuses = [
        verify_receipt(create_client(), store.create_receipt()).status_code for _ in range(2)
    ]

    assert statuses == [200, 409]


@pytest.mark.parametrize(
    ("method", "url"), [("GET", STATUS_URLS["Production"]), ("POST", OCSP_URL)]
)
def test_outage_is_not_reported_as_an_invalid_receipt(client, store, http_mock, method, url):
    http_mock.replace(method, url, status=503)

    assert verify_receipt(client, store.create_receipt()).json["code"] == "store_unavailable"


def test_unconfigured_store_refuses(client, store, replace_services):
    replace_services(store_verifiers={})

    assert verify_receipt(client, store.create_receipt()).json["code"] == "store_unavailable"


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_notification_activates_a_purchase_that_the_app_never_sent(client, store, environment):
    store.environment = environment

    send_notification(client, store.create_notification("SUBSCRIBED"))

    assert get_status(client)["status"] == "active"


def test_stale_notifications_do_not_undo_a_renewal(client, store):
    subscribed = store.create_notification("SUBSCRIBED")
    store.transaction["expiresDate"] = create_timestamp(360)
    renewed = store.create_notification("DID_RENEW")

    for notification in (renewed, subscribed, subscribed):
        send_notification(client, notification)

    assert get_expiry_timestamp(client) == store.transaction["expiresDate"]


def test_grace_lasts_until_the_date_in_the_renewal_info(client, store):
    store.status = Status.BILLING_GRACE_PERIOD
    store.transaction["expiresDate"] = create_timestamp(-1)
    store.renewal["gracePeriodExpiresDate"] = create_timestamp(15)

    send_notification(client, store.create_notification("DID_FAIL_TO_RENEW"))

    assert get_status(client)["status"] == "grace"
    assert get_expiry_timestamp(client) == store.renewal["gracePeriodExpiresDate"]


@pytest.mark.parametrize(
    ("notification_type", "status"),
    [("REFUND", Status.REVOKED), ("GRACE_PERIOD_EXPIRED", Status.BILLING_RETRY)],
)
def test_unpaid_status_ends_access(client, store, notification_type, status):
    verify_receipt(client, store.create_receipt())
    store.status = status

    send_notification(client, store.create_notification(notification_type))

    assert get_status(client)["accessLevel"] == "free"


def test_downgrade_still_scores_a_full_tier_attempt_started_before_it(client, store):
    verify_receipt(client, store.create_receipt())
    started_at = datetime.now(UTC)
    store.transaction["productId"] = "speakbound.basic_1y"

    send_notification(client, store.create_notification("DID_RENEW"))

    assert get_status(client)["accessLevel"] == "basic"
    assert can_score_attempt(client.user, ItemDocumentFactory(tier=Tier.FULL), started_at)


def test_notification_with_an_untrusted_signature_is_refused(client, store):
    store.chain = CertificateChain()

    assert send_notification(client, store.create_notification("SUBSCRIBED")).status_code == 401


def test_test_notification_is_acknowledged(client, store):
    assert send_notification(client, store.create_notification("TEST")).status_code == 204


def test_sweep_finds_a_renewal_whose_notification_was_lost(client, store, run_jobs):
    verify_receipt(client, store.create_receipt())
    store.transaction["expiresDate"] = create_timestamp(360)

    with time_machine.travel(timedelta(days=181)):
        enqueue_expiring_refreshes()
        run_jobs()

        assert get_status(client)["status"] == "active"


def test_last_status_holds_while_the_store_is_unreachable(client, store, http_mock, run_jobs):
    verify_receipt(client, store.create_receipt())
    http_mock.reset()

    with time_machine.travel(timedelta(days=180, minutes=-30)):
        enqueue_expiring_refreshes()
        run_jobs()

        assert (len(http_mock.calls), get_status(client)["status"]) == (1, "active")
