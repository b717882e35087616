"""Socket.IO notifications. A connection receives only its own user's events."""

from typing import Any

from flask_socketio import SocketIO, join_room

from speakbound.accounts.authentication import authenticate_access_token
from speakbound.accounts.errors import InvalidTokenError
from speakbound.attempts.models import Response
from speakbound.extensions import socketio

FINISHED_EVENT = "evaluationFinished"
SOCKET_OPTIONS: dict[str, Any] = {
    "async_mode": "threading",
    # The handshake carries a bearer token and no cookie, so its origin grants nothing.
    "cors_allowed_origins": "*",
    # Long polling would need every request of a client to reach the same process.
    "transports": ["websocket"],
}


def register_socket_handlers(server: SocketIO) -> None:
    server.on_event("connect", _authenticate_connection)


def emit_evaluation_finished(response: Response) -> None:
    payload = {"responseId": str(response.id), "attemptId": str(response.attempt_id)}
    socketio.emit(FINISHED_EVENT, payload, to=str(response.attempt.user_id))


def _authenticate_connection(auth: object) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        user = authenticate_access_token(token)
    except InvalidTokenError:
        return False
    join_room(str(user.id))
    return True
