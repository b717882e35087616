from datetime import timedelta
from hashlib import sha256
from urllib.parse import parse_qsl

import pytest
import time_machine
from joserfc import jwt
from joserfc.jwk import ECKey
from sqlalchemy import select

from speakbound.accounts.deletion import delete_account, enqueue_unfinished_purges
from speakbound.accounts.enums import IdentityProvider
from speakbound.accounts.models import User
from speakbound.accounts.providers.apple import AppleIdentityVerifier, AppleSignInSettings
from speakbound.database import db
from tests.accounts.token_issuer import FakeTokenIssuer

APPLE_URL = "https://appleid.apple.com"
CLIENT_KEY = ECKey.generate_key("P-256")
NONCE = "nonce-1"


@pytest.fixture
def sign_in(anonymous_client, http_mock, replace_services):
    settings = AppleSignInSettings(
        team_id="TEAM", key_id="KEY", private_key=CLIENT_KEY.as_pem(private=True)
    )
    replace_services(identity_verifiers={IdentityProvider.APPLE: AppleIdentityVerifier(settings)})
    apple = FakeTokenIssuer(
        http_mock,
        f"{APPLE_URL}/auth/keys",
        iss=APPLE_URL,
        aud="com.speakbound.app",
        nonce=sha256(NONCE.encode()).hexdigest(),
    )
    http_mock.post(f"{APPLE_URL}/auth/token", json={"refresh_token": "refresh-1"})

    def send_token(request_nonce=NONCE, **claims):
        body = {
            "provider": "apple",
            "identityToken": apple.create_token(**claims),
            "nonce": request_nonce,
            "authorizationCode": "code-1",
        }
        return anonymous_client.post("/auth/platform", json=body)

    return send_token


def find_only_user():
    return db.session.scalars(select(User)).one_or_none()


def get_last_form(http_mock):
    return dict(parse_qsl(http_mock.calls[-1].request.body))


@pytest.mark.parametrize("nonce", [None, "nonce-2"])
def test_token_needs_its_nonce(sign_in, nonce):
    assert sign_in(request_nonce=nonce).json["code"] == "invalid_identity_token"


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [(True, "mina@example.com"), ("true", "mina@example.com"), ("false", None), (False, None)],
)
def test_only_a_verified_email_is_stored(sign_in, email_verified, expected_email):
    sign_in(email="Mina@example.com", email_verified=email_verified)

    assert find_only_user().email == expected_email


@pytest.fixture
def client_secret(sign_in, http_mock):
    sign_in()
    return jwt.decode(get_last_form(http_mock)["client_secret"], CLIENT_KEY)


def test_client_secret_names_its_signing_key(client_secret):
    assert client_secret.header["kid"] == "KEY"


def test_client_secret_has_the_claims_that_apple_requires(client_secret):
    expected_claims = {"iss": "TEAM", "sub": "com.speakbound.app", "aud": APPLE_URL}

    assert client_secret.claims.items() >= expected_claims.items()


def test_failed_code_exchange_does_not_fail_the_sign_in(sign_in, http_mock):
    http_mock.replace(
        "POST", f"{APPLE_URL}/auth/token", status=400, json={"error": "invalid_grant"}
    )

    assert sign_in().status_code == 200


def test_deletion_revokes_the_refresh_token(sign_in, http_mock, run_jobs):
    revocation = http_mock.post(f"{APPLE_URL}/auth/revoke")
    sign_in()

    delete_account(find_only_user())
    run_jobs()

    assert (revocation.call_count, get_last_form(http_mock)["token"]) == (1, "refresh-1")


@pytest.mark.parametrize(("elapsed_hours", "is_purged"), [(1, False), (25, True)])
def test_failed_revocation_delays_the_purge_for_one_day(
    sign_in, run_jobs, elapsed_hours, is_purged
):
    sign_in()
    delete_account(find_only_user())

    with time_machine.travel(timedelta(hours=elapsed_hours)):
        enqueue_unfinished_purges()
        run_jobs()

    assert (find_only_user() is None) == is_purged
