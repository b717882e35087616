import pytest

from speakbound.subscriptions.enums import Store
from tests.subscriptions.google_play import OAUTH_URL, PURCHASES_URL, FakeGooglePlay, format_time

TOKEN = "token-1"
UNACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_PENDING"


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def store(client, anonymous_client, http_mock, replace_services):
    google_play = FakeGooglePlay(http_mock, anonymous_client, client.user_id)
    replace_services(store_verifiers={Store.GOOGLE_PLAY: google_play.create_verifier()})
    return google_play


def verify_token(client, token=TOKEN):
    return client.post("/subscriptions/verify", json={"store": "google_play", "receipt": token})


def get_access_level(client):
    return client.get("/subscriptions/status").json["accessLevel"]


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("ACTIVE", "active"),
        ("CANCELED", "active"),
        ("IN_GRACE_PERIOD", "grace"),
        ("ON_HOLD", "expired"),
        ("PAUSED", "expired"),
        ("EXPIRED", "expired"),
    ],
)
def test_state_determines_the_status(client, store, state, expected_status):
    store.set_purchase(TOKEN, state)

    assert verify_token(client).json["status"] == expected_status


def test_cancelled_plan_does_not_renew(client, store):
    store.set_purchase(TOKEN, "CANCELED")

    assert verify_token(client).json["isAutoRenewing"] is False


def test_pending_payment_grants_nothing(client, store):
    store.set_purchase(TOKEN, "PENDING")

    assert (verify_token(client).status_code, get_access_level(client)) == (422, "free")


def test_new_purchase_is_acknowledged(client, store):
    store.set_purchase(TOKEN, acknowledgementState=UNACKNOWLEDGED)

    verify_token(client)

    assert [call.request.url for call in store.acknowledgement.calls] == [
        f"{PURCHASES_URL}/subscriptions/speakbound.full_1y/tokens/{TOKEN}:acknowledge"
    ]


@pytest.mark.parametrize("status", [400, 409, 503])
def test_failed_acknowledgement_does_not_fail_the_verification(client, store, status):
    store.set_purchase(TOKEN, acknowledgementState=UNACKNOWLEDGED)
    store.acknowledgement.status = status

    assert verify_token(client).json["accessLevel"] == "full"


@pytest.mark.parametrize("status", [400, 409, 503])
def test_failed_acknowledgement_leaves_the_notification_for_redelivery(store, status):
    store.set_purchase(TOKEN, acknowledgementState=UNACKNOWLEDGED)
    store.acknowledgement.status = status

    assert store.send_notification(TOKEN).status_code == 503


def test_resubscription_in_the_play_store_goes_to_the_previous_buyer(client, store):
    identifiers = {"obfuscatedExternalAccountId": str(client.user_id)}
    store.set_purchase(
        TOKEN,
        externalAccountIdentifiers={},
        outOfAppPurchaseContext={"expiredExternalAccountIdentifiers": identifiers},
    )

    store.send_notification(TOKEN)

    assert get_access_level(client) == "full"


def test_purchase_belongs_to_its_buyer(create_client, store):
    store.set_purchase(TOKEN)

    assert verify_token(create_client()).json["code"] == "purchase_owner_mismatch"


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (400, "invalid_receipt"),
        (410, "invalid_receipt"),
        (403, "store_unavailable"),
        (503, "store_unavailable"),
    ],
)
def test_api_error_distinguishes_a_bad_token_from_an_outage(client, store, status, expected_code):
    store.set_response(TOKEN, status=status)

    assert verify_token(client).json["code"] == expected_code


@pytest.mark.parametrize("identifiers", [{}, {"obfuscatedExternalAccountId": "not a UUID"}])
def test_purchase_without_a_buyer_goes_to_its_first_claimant(create_client, store, identifiers):
    store.set_purchase(TOKEN, externalAccountIdentifiers=identifiers)

    assert [verify_token(create_client()).status_code for _ in range(2)] == [200, 409]


def test_rejected_service_account_is_an_outage(client, store, http_mock):
    http_mock.replace("POST", OAUTH_URL, status=400, json={"error": "invalid_grant"})

    assert verify_token(client).json["code"] == "store_unavailable"


@pytest.mark.parametrize("tokens", [["old", "new"], ["new", "old"], ["old", "new", "old"]])
def test_replaced_token_loses_access_in_any_order(client, store, tokens):
    store.set_purchase("old")
    store.set_purchase("new", product_id="speakbound.basic_1y", linkedPurchaseToken="old")

    for token in tokens:
        store.send_notification(token)

    assert get_access_level(client) == "basic"


def test_cancelled_plan_change_keeps_the_old_token(client, store):
    store.set_purchase("old")
    verify_token(client, "old")
    store.set_purchase("new", "PENDING_PURCHASE_CANCELED", linkedPurchaseToken="old")

    response = store.send_notification("new")

    assert (response.status_code, get_access_level(client)) == (204, "full")


def test_deferred_downgrade_keeps_the_current_plan(client, store):
    line_items = [
        {"productId": "speakbound.basic_1y"},
        {"productId": "speakbound.full_1y", "expiryTime": format_time(30)},
    ]
    store.set_purchase(TOKEN, lineItems=line_items)

    assert verify_token(client).json["plan"] == "FULL_1Y"


def test_refund_notification_ends_access(client, store):
    store.set_purchase(TOKEN)
    verify_token(client)
    store.set_purchase(TOKEN, "EXPIRED")

    store.send_notification(TOKEN, "voidedPurchaseNotification")

    assert get_access_level(client) == "free"


def test_notification_during_an_outage_is_left_for_redelivery(store):
    store.set_response(TOKEN, status=503)

    assert store.send_notification(TOKEN).status_code == 503


@pytest.mark.parametrize("claims", [{"aud": "other"}, {"email": "other@example.com"}])
def test_notification_from_another_sender_is_refused(store, claims):
    assert store.send_notification(TOKEN, **claims).status_code == 401


def test_test_notification_is_acknowledged(store):
    assert store.send_notification(TOKEN, "testNotification").status_code == 204
