import pytest
from flask_socketio import SocketIO

from speakbound.evaluations import events
from tests.speech_fixtures import create_silence


@pytest.fixture
def connect_socket(app, monkeypatch):
    """The test client refuses a message queue, so the handlers get a server without one."""
    monkeypatch.setattr(app, "wsgi_app", app.wsgi_app)
    monkeypatch.delitem(app.extensions, "socketio")
    server = SocketIO(app, async_mode="threading")
    events.register_socket_handlers(server)
    monkeypatch.setattr(events, "socketio", server)
    return lambda auth: server.test_client(app, auth=auth)


def test_finished_event_reaches_only_the_owner(
    client, create_client, connect_socket, upload_answer, run_jobs
):
    owner_socket = connect_socket({"token": client.tokens.access_token})
    other_socket = connect_socket({"token": create_client().tokens.access_token})
    response_id = upload_answer(create_silence(4))

    run_jobs()

    (event,) = owner_socket.get_received()
    assert event["name"] == "evaluationFinished"
    assert event["args"][0]["responseId"] == str(response_id)
    assert other_socket.get_received() == []


@pytest.mark.parametrize("auth", [None, {}, {"token": 5}, {"token": "invalid"}])
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_refresh_token_cannot_connect(client, connect_socket):
    assert not connect_socket({"token": client.tokens.refresh_token}).is_connected()
