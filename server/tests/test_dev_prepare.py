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


@pytest.mark.parametrize(
    ("field_name", "scheme"), [("database_url", "postgresql"), ("redis_url", "redis")]
)
def test_unreachable_server_gives_one_line_with_address_and_variable(
    app, config, monkeypatch, closed_address, field_name, scheme
):
    url = f"{scheme}://user:hidden@{closed_address}/0"
    monkeypatch.setitem(app.extensions, "config", replace(config, **{field_name: url}))

    [line] = app.test_cli_runner().invoke(prepare_database).output.splitlines()

    assert closed_address in line
    assert field_name.upper() in line
    assert "hidden" not in line


def test_logins_are_created_once(app):
    create_missing_accounts()
    create_missing_accounts()

    assert db.session.scalar(select(func.count(Subscription.id))) == 3
