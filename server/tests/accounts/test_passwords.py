from datetime import timedelta

import pytest
import time_machine

from speakbound.accounts.enums import CodePurpose
from speakbound.accounts.sessions import create_session
from tests.accounts.auth_requests import log_in, refresh_tokens
from tests.factories.accounts import CODE, PASSWORD, UserFactory, VerificationCodeFactory

NEW_PASSWORD = "a new password"


@pytest.fixture
def request_code(anonymous_client, run_jobs, mailer):
    def request_and_read_code(user):
        anonymous_client.post("/auth/password-reset", json={"email": user.email})
        run_jobs()
        return mailer.get_last_code()

    return request_and_read_code


def reset_password(client, user, code):
    body = {"email": user.email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/account/password", json=body)


def test_mailed_code_replaces_the_password(anonymous_client, request_code):
    user = UserFactory()

    reset_password(anonymous_client, user, request_code(user))

    assert log_in(anonymous_client, user.email, PASSWORD).status_code == 401
    assert log_in(anonymous_client, user.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_existing_sessions(anonymous_client, create_client, request_code):
    client = create_client()

    reset_password(anonymous_client, client.user, request_code(client.user))

    assert client.get("/profile").status_code == 401


def test_code_works_once(anonymous_client, request_code):
    user = UserFactory()
    code = request_code(user)
    reset_password(anonymous_client, user, code)

    assert reset_password(anonymous_client, user, code).json["code"] == "invalid_code"


def test_code_expires_after_15_minutes(anonymous_client, request_code):
    user = UserFactory()
    code = request_code(user)

    with time_machine.travel(timedelta(minutes=16)):
        assert reset_password(anonymous_client, user, code).json["code"] == "invalid_code"


def test_five_wrong_guesses_invalidate_the_code(anonymous_client):
    user = UserFactory()
    VerificationCodeFactory(user_id=user.id)
    for _ in range(5):
        reset_password(anonymous_client, user, "000000")

    assert reset_password(anonymous_client, user, CODE).json["code"] == "invalid_code"


def test_new_code_replaces_an_invalidated_code(anonymous_client, request_code):
    user = UserFactory()
    VerificationCodeFactory(user_id=user.id, failure_count=5)

    assert reset_password(anonymous_client, user, request_code(user)).status_code == 200


def test_deletion_code_cannot_reset_the_password(anonymous_client):
    user = UserFactory()
    VerificationCodeFactory(user_id=user.id, purpose=CodePurpose.ACCOUNT_DELETION)

    assert reset_password(anonymous_client, user, CODE).json["code"] == "invalid_code"


def test_unknown_email_is_accepted(anonymous_client):
    response = anonymous_client.post("/auth/password-reset", json={"email": "nobody@example.com"})

    assert response.status_code == 202


def test_unknown_email_gets_no_mail(anonymous_client, run_jobs, mailer):
    anonymous_client.post("/auth/password-reset", json={"email": "nobody@example.com"})
    run_jobs()

    assert mailer.mails == []


def test_sixth_code_request_in_an_hour_is_refused(anonymous_client):
    body = {"email": UserFactory().email}

    statuses = [
        anonymous_client.post("/auth/password-reset", json=body).status_code for _ in range(6)
    ]

    assert statuses == [202] * 5 + [429]


def test_change_replaces_the_password(anonymous_client, create_client):
    client = create_client()

    change_password(client)

    assert log_in(anonymous_client, client.user.email, NEW_PASSWORD).status_code == 200


def test_change_needs_the_current_password(create_client):
    assert change_password(create_client(), "wrong").json["code"] == "invalid_credentials"


def test_change_revokes_only_other_sessions(anonymous_client, create_client):
    client = create_client()
    other_tokens = create_session(client.user)

    change_password(client)

    assert client.get("/profile").status_code == 200
    assert refresh_tokens(anonymous_client, other_tokens.refresh_token).status_code == 401
