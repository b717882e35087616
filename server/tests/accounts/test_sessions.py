from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from speakbound.accounts.authentication import authenticate_access_token
from speakbound.accounts.errors import InvalidTokenError
from speakbound.accounts.models import AuthSession
from speakbound.accounts.sessions import create_session, delete_expired_sessions
from speakbound.database import db
from tests.accounts.auth_requests import create_bearer_header, refresh_tokens
from tests.factories.accounts import UserFactory


@pytest.fixture
def tokens(app):
    return create_session(UserFactory())


def get_profile(client, token):
    return client.get("/profile", headers=create_bearer_header(token))


def test_access_token_expires_after_15_minutes(anonymous_client, tokens):
    with time_machine.travel(timedelta(minutes=16)):
        response = get_profile(anonymous_client, tokens.access_token)

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


def test_refresh_returns_a_working_access_token(anonymous_client, tokens):
    access_token = refresh_tokens(anonymous_client, tokens.refresh_token).json["accessToken"]

    assert get_profile(anonymous_client, access_token).status_code == 200


def test_refresh_token_survives_a_lost_response(anonymous_client, tokens):
    refresh_tokens(anonymous_client, tokens.refresh_token)

    with time_machine.travel(timedelta(days=7)):
        assert refresh_tokens(anonymous_client, tokens.refresh_token).status_code == 200


def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    assert get_profile(anonymous_client, tokens.refresh_token).status_code == 401


def test_malformed_refresh_token_is_unauthorized(anonymous_client):
    assert refresh_tokens(anonymous_client, "malformed").status_code == 401


def test_token_signed_with_a_previous_key_is_unauthorized(
    app, anonymous_client, tokens, monkeypatch
):
    monkeypatch.setitem(app.config, "SECRET_KEY", "0123456789abcdef" * 4)

    assert refresh_tokens(anonymous_client, tokens.refresh_token).status_code == 401


def test_logout_revokes_only_its_own_session(anonymous_client, create_client):
    client = create_client()
    other_tokens = create_session(client.user)

    client.post("/auth/logout")

    assert refresh_tokens(anonymous_client, client.tokens.refresh_token).status_code == 401
    assert refresh_tokens(anonymous_client, other_tokens.refresh_token).status_code == 200


def test_sweep_keeps_only_refreshed_sessions(anonymous_client, tokens):
    create_session(UserFactory())
    with time_machine.travel(timedelta(days=30)):
        refresh_tokens(anonymous_client, tokens.refresh_token)

    with time_machine.travel(timedelta(days=61)):
        delete_expired_sessions()

    assert db.session.scalars(select(AuthSession.user_id)).all() == [tokens.user_id]


def test_socket_authentication_returns_the_user(tokens):
    assert authenticate_access_token(tokens.access_token).id == tokens.user_id


def test_socket_authentication_refuses_a_refresh_token(tokens):
    with pytest.raises(InvalidTokenError):
        authenticate_access_token(tokens.refresh_token)


def test_socket_authentication_refuses_a_revoked_token(create_client):
    client = create_client()
    client.post("/auth/logout")

    with pytest.raises(InvalidTokenError):
        authenticate_access_token(client.tokens.access_token)
