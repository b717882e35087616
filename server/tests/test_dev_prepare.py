import socket
from dataclasses import replace

import pytest
from sqlalchemy import func, select

from dev.accounts import create_missing_accounts
from dev.commands import prepare_database
from speakbound.database import db
from speakbound.subscriptions.models import Subscription


@pytest.fixture
def closed_address():
    """A port that is reserved for this test and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"127.0.0.1:{reserved_socket.getsockname()[1]}"


@pytest.fixture(params=[("database_url", "postgresql"), ("redis_url", "redis")])
def unreachable_setting(request, app, config, monkeypatch, closed_address):
    """The name of the Config field that points to a closed port."""
    field_name, scheme = request.param
    url = f"{scheme}://user:hidden@{closed_address}/0"
    monkeypatch.setitem(app.extensions, "config", replace(config, **{field_name: url}))
    return field_name


@pytest.fixture
def error_line(app, unreachable_setting):
    [line] = app.test_cli_runner().invoke(prepare_database).output.splitlines()
    return line


def test_error_names_the_address(error_line, closed_address):
    assert closed_address in error_line


def test_error_names_the_variable(error_line, unreachable_setting):
    assert unreachable_setting.upper() in error_line


def test_error_omits_the_password(error_line):
    assert "hidden" not in error_line


def test_logins_are_created_once(app):
    create_missing_accounts()
    create_missing_accounts()

    assert db.session.scalar(select(func.count(Subscription.id))) == 3
