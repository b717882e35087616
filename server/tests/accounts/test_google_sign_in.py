from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from speakbound.accounts.enums import IdentityProvider
from speakbound.accounts.providers.google import KEY_SET_URL, GoogleIdentityVerifier
from tests.accounts.auth_requests import create_bearer_header, log_in
from tests.accounts.token_issuer import FakeTokenIssuer, get_rsa_key
from tests.factories.accounts import UserFactory

EMAIL = "mina@gmail.com"


@pytest.fixture
def google(http_mock, replace_services):
    verifier = GoogleIdentityVerifier(["web-client"])
    replace_services(identity_verifiers={IdentityProvider.GOOGLE: verifier})
    return FakeTokenIssuer(
        http_mock,
        KEY_SET_URL,
        iss="accounts.google.com",
        aud="web-client",
        azp="android-client",
        email=EMAIL,
        email_verified=True,
    )


@pytest.fixture
def sign_in(anonymous_client):
    return lambda token: anonymous_client.post(
        "/auth/platform", json={"provider": "google", "identityToken": token}
    )


def test_subject_keeps_its_account_after_an_email_change(google, sign_in):
    first = sign_in(google.create_token())
    second = sign_in(google.create_token(email="renamed@gmail.com"))

    assert second.json["userId"] == first.json["userId"]


@pytest.mark.parametrize(
    "claims", [{"aud": "other-app"}, {"iss": "https://example.com"}, {"exp": 1}]
)
def test_token_with_a_wrong_claim_is_refused(google, sign_in, claims):
    assert sign_in(google.create_token(**claims)).json["code"] == "invalid_identity_token"


def test_token_signed_with_another_key_is_refused(google, sign_in):
    token = google.create_token(signing_key=get_rsa_key("other"))

    assert sign_in(token).json["code"] == "invalid_identity_token"


@pytest.mark.parametrize(
    "token", [f"sandbox:{EMAIL}", "a.b.c", "eyJhbGciOiJub25lIn0.e30.", "W10.e30.AA"]
)
def test_malformed_token_is_refused(google, sign_in, token):
    assert sign_in(token).json["code"] == "invalid_identity_token"


def test_key_set_is_cached(google, sign_in, http_mock):
    sign_in(google.create_token())
    sign_in(google.create_token())

    assert len(http_mock.calls) == 1


def test_unknown_key_id_reloads_the_key_set(google, sign_in):
    sign_in(google.create_token())
    google.key = get_rsa_key("other")
    google.publish_key()

    with time_machine.travel(timedelta(minutes=2)):
        assert sign_in(google.create_token()).status_code == 200


def test_unreachable_provider_is_not_reported_as_an_invalid_token(google, sign_in, http_mock):
    http_mock.reset()

    assert sign_in(google.create_token()).json["code"] == "identity_provider_unavailable"


def test_unconfigured_provider_refuses(google, sign_in, replace_services):
    replace_services(identity_verifiers={})

    assert sign_in(google.create_token()).status_code == 503


def test_linking_to_a_verified_account_keeps_its_password(google, sign_in, anonymous_client):
    user = UserFactory(email=EMAIL, is_email_verified=True)

    assert sign_in(google.create_token()).json["userId"] == str(user.id)
    assert log_in(anonymous_client, EMAIL).status_code == 200


def test_linking_to_an_unverified_account_revokes_its_credentials(
    google, sign_in, anonymous_client, create_client
):
    client = create_client()
    client.user.email = EMAIL

    assert sign_in(google.create_token()).json["userId"] == str(client.user.id)
    assert client.get("/profile").status_code == 401
    assert log_in(anonymous_client, EMAIL).status_code == 401


@pytest.mark.parametrize(("email", "is_verified"), [("mina@example.com", True), (EMAIL, False)])
def test_email_that_google_does_not_guarantee_links_no_account(google, sign_in, email, is_verified):
    user = UserFactory(email=email)

    response = sign_in(google.create_token(email=email, email_verified=is_verified))

    assert response.json["userId"] != str(user.id)


def test_account_created_before_the_purge_survives_it(google, sign_in, anonymous_client, run_jobs):
    deleted = sign_in(google.create_token()).json
    anonymous_client.delete("/account", headers=create_bearer_header(deleted["accessToken"]))
    new_user_id = sign_in(google.create_token()).json["userId"]

    run_jobs()

    assert new_user_id != deleted["userId"]
    assert sign_in(google.create_token()).json["userId"] == new_user_id


def test_concurrent_first_sign_ins_share_one_account(app, google, sign_in):
    token = google.create_token()

    def get_user_id(_index):
        with app.app_context():
            return sign_in(token).json["userId"]

    with ThreadPoolExecutor(4) as executor:
        assert len(set(executor.map(get_user_id, range(4)))) == 1
