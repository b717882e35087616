import pytest
from sqlalchemy import update

from speakbound.accounts import passwords
from speakbound.accounts.models import User
from speakbound.database import db
from tests.accounts.auth_requests import log_in
from tests.factories.accounts import UserFactory


def exhaust_login_attempts(client, email):
    for _ in range(10):
        log_in(client, email, "wrong password")


def test_login_normalizes_the_email(anonymous_client):
    user = UserFactory()

    response = log_in(anonymous_client, f" {user.email.upper()} ")

    assert response.json["userId"] == str(user.id)


def test_wrong_password_is_refused(anonymous_client):
    response = log_in(anonymous_client, UserFactory().email, "wrong password")

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


def test_unknown_email_is_refused_like_a_wrong_password(anonymous_client):
    wrong_password = log_in(anonymous_client, UserFactory().email, "wrong password")
    unknown_email = log_in(anonymous_client, "nobody@example.com")

    assert unknown_email.json == wrong_password.json


def test_account_without_password_refuses_an_empty_password(anonymous_client):
    user = UserFactory(password_hash=None)

    assert log_in(anonymous_client, user.email, "").status_code == 401


@pytest.mark.parametrize("body", [[], ["email"], {"email": ["a"]}, {"email": "\ud800"}])
def test_malformed_body_is_invalid_input(anonymous_client, body):
    assert anonymous_client.post("/auth/login", json=body).status_code == 422


def test_ten_failures_block_the_account_at_that_address(anonymous_client):
    user = UserFactory()
    exhaust_login_attempts(anonymous_client, user.email)

    response = log_in(anonymous_client, user.email.upper())

    assert (response.status_code, response.json["code"]) == (429, "too_many_requests")
    assert int(response.headers["Retry-After"]) > 0


def test_failures_do_not_block_another_account_at_that_address(anonymous_client):
    exhaust_login_attempts(anonymous_client, UserFactory().email)

    assert log_in(anonymous_client, UserFactory().email).status_code == 200


def test_failures_do_not_block_the_account_at_another_address(anonymous_client):
    user = UserFactory()
    exhaust_login_attempts(anonymous_client, user.email)

    assert log_in(anonymous_client, user.email, address="192.0.2.1").status_code == 200


def test_successful_logins_do_not_count_as_failures(anonymous_client):
    user = UserFactory()

    assert {log_in(anonymous_client, user.email).status_code for _ in range(12)} == {200}


def test_password_replaced_during_its_check_is_refused(anonymous_client, monkeypatch):
    def replace_password(_password_hash, _password):
        with db.engine.begin() as connection:
            connection.execute(update(User).values(password_hash="replaced"))
        return True

    monkeypatch.setattr(passwords, "check_password_hash", replace_password)

    assert log_in(anonymous_client, UserFactory().email).status_code == 401


def test_password_check_holds_no_database_connection(anonymous_client, monkeypatch):
    connection_counts = []

    def record_connection_count(_password_hash, _password):
        connection_counts.append(db.engine.pool.checkedout())

    monkeypatch.setattr(passwords, "check_password_hash", record_connection_count)

    log_in(anonymous_client, UserFactory().email)

    assert connection_counts == [0]
