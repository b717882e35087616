"""Calls the API as the app does behind a TLS proxy, and records the duration of each request."""

import json
import time
from collections import defaultdict
from http import HTTPStatus
from urllib.parse import quote

import simple_websocket
from urllib3 import HTTPConnectionPool, encode_multipart_formdata

from dev.deployment.processes import HOST
from dev.deployment.waiting import TIMEOUT_SECONDS
from speakbound.serialization import JsonObject

PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
# The packet types of Engine.IO 4 and Socket.IO 5.
PING_PACKET = "2"
PONG_PACKET = "3"
CONNECT_PACKET = "40"
EVENT_PACKET = "42"


class RequestRefusedError(Exception):
    pass


class HttpClient:
    def __init__(self, port: int, access_token: str = "") -> None:
        self.access_token = access_token
        self.headers = dict(PROXY_HEADERS)
        self.durations_by_route: dict[str, list[float]] = defaultdict(list)
        self._pool = HTTPConnectionPool(HOST, port, retries=False, timeout=TIMEOUT_SECONDS)

    def send_request(
        self, route: str, body: JsonObject | None = None, **parameters: object
    ) -> JsonObject:
        """Request a `route` such as "GET /items/{item_id}". Raises RequestRefusedError."""
        content = None if body is None else json.dumps(body, default=str).encode()
        return self._send_content(route, content, "application/json", parameters)

    def upload_audio(self, response_id: object, audio: bytes) -> None:
        content, content_type = encode_multipart_formdata({"audio": ("answer.m4a", audio)})
        route = "POST /responses/{response_id}/audio"
        self._send_content(route, content, content_type, {"response_id": response_id})

    def open_socket(self) -> simple_websocket.Client:
        """Return an authenticated Socket.IO connection. Raises simple_websocket.ConnectionError."""
        url = f"ws://{HOST}:{self._pool.port}/socket.io/?EIO=4&transport=websocket"
        connection = simple_websocket.Client.connect(url, headers=PROXY_HEADERS)
        connection.send(CONNECT_PACKET + json.dumps({"token": self.access_token}))
        receive_packet(connection, CONNECT_PACKET)
        return connection

    def _send_content(
        self, route: str, content: bytes | None, content_type: str, parameters: JsonObject
    ) -> JsonObject:
        # Further words tell two uses of a route apart.
        method, path_template, *_ = route.split()
        path = path_template.format(
            **{name: quote(str(value)) for name, value in parameters.items()}
        )
        headers = {"Authorization": f"Bearer {self.access_token}", "Content-Type": content_type}
        started_at = time.perf_counter()
        response = self._pool.urlopen(method, path, content, self.headers | headers)
        self.durations_by_route[route].append(time.perf_counter() - started_at)
        if response.status >= HTTPStatus.BAD_REQUEST:
            raise RequestRefusedError(f"{route} has status={response.status}: {response.data!r}")
        is_json = response.headers.get("Content-Type") == "application/json"
        return dict(response.json() or {}) if is_json and response.data else {}


def receive_packet(connection: simple_websocket.Client, packet_type: str) -> object:
    """Return the payload of the next packet of `packet_type`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while packet := connection.receive(timeout=deadline - time.monotonic()):
        if packet == PING_PACKET:
            connection.send(PONG_PACKET)
        elif isinstance(packet, str) and packet.startswith(packet_type):
            return json.loads(packet.removeprefix(packet_type))
    raise TimeoutError(f"No packet_type={packet_type} within timeout_seconds={TIMEOUT_SECONDS}")
