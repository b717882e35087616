"""Transport security of the production server."""

from collections.abc import Iterable
from http import HTTPStatus
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

from speakbound.errors import ErrorBody, create_error_response

HSTS_POLICY = "max-age=63072000; includeSubDomains"
# A load balancer probes these paths without TLS. They carry no user data.
HEALTH_PATHS = {"/health", "/health/ready"}


def require_https(app: Flask, trusted_proxy_count: int) -> WSGIApplication:
    """Wrap `app` in WSGI middleware, which unlike a Flask hook also covers Socket.IO requests."""
    app.after_request(_add_security_headers)
    with app.app_context():
        # A redirect would hide from the client that it has sent its credentials in cleartext.
        refusal = create_error_response(
            HTTPStatus.FORBIDDEN, ErrorBody("https_required", "The URL scheme must be https.")
        )

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        is_allowed = environ["wsgi.url_scheme"] == "https" or environ["PATH_INFO"] in HEALTH_PATHS
        return app(environ, start_response) if is_allowed else refusal(environ, start_response)

    return ProxyFix(handle_request, x_for=trusted_proxy_count, x_proto=min(trusted_proxy_count, 1))


def _add_security_headers(response: Response) -> Response:
    response.headers["Strict-Transport-Security"] = HSTS_POLICY
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
