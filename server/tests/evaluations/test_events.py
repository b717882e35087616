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


def test_finished_event_reaches_the_owner(client, connect_socket, evaluate_answer):
    socket = connect_socket({"token": client.tokens.access_token})

    evaluation = evaluate_answer(create_silence(4))

    (event,) = socket.get_received()
    assert event["name"] == "evaluationFinished"
    assert event["args"][0]["responseId"] == evaluation["responseId"]


def test_finished_event_does_not_reach_another_user(create_client, connect_socket, evaluate_answer):
    socket = connect_socket({"token": create_client().tokens.access_token})

    evaluate_answer(create_silence(4))

    assert socket.get_received() == []


@pytest.mark.parametrize("auth", [None, {}, {"token": 5}, {"token": "invalid"}])
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_refresh_token_cannot_connect(client, connect_socket):
    assert not connect_socket({"token": client.tokens.refresh_token}).is_connected()
