"""Limits the WebSockets of one process, because each holds a request thread while it is open."""

from collections.abc import Iterable
from threading import BoundedSemaphore
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.exceptions import ServiceUnavailable

MAX_SOCKET_COUNT = 70
SOCKET_PATH = "/socket.io"


class SocketLimitMiddleware:
    """A refused client loses nothing, because the app also polls for its evaluations."""

    def __init__(self, application: WSGIApplication) -> None:
        self._application = application
        self._semaphore = BoundedSemaphore(MAX_SOCKET_COUNT)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return self._application(environ, start_response)
        if not self._semaphore.acquire(blocking=False):
            return ServiceUnavailable()(environ, start_response)
        try:
            # This call returns when the socket closes.
            return self._application(environ, start_response)
        finally:
            self._semaphore.release()
