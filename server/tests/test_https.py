import pytest
from flask import Flask, request
from werkzeug.test import Client

from speakbound.https import require_https

PROXY_HEADERS = {"X-Forwarded-Proto": "https", "X-Forwarded-For": "192.0.2.1, 192.0.2.2"}


def create_wsgi_client(trusted_proxy_count=0):
    app = Flask(__name__)
    app.add_url_rule("/<path:path>", "get_address", lambda path: str(request.remote_addr))
    return Client(require_https(app, trusted_proxy_count))


def test_plain_http_is_refused():
    response = create_wsgi_client().get("/profile")

    assert (response.status_code, response.json["code"]) == (403, "https_required")


@pytest.mark.parametrize("path", ["/health", "/health/ready"])
def test_health_probe_needs_no_tls(path):
    assert create_wsgi_client().get(path).status_code == 200


def test_https_response_has_hsts():
    response = create_wsgi_client().get("/profile", base_url="https://localhost")

    assert response.headers["Strict-Transport-Security"].startswith("max-age=63072000")


def test_proxy_headers_are_ignored_by_default():
    assert create_wsgi_client().get("/profile", headers=PROXY_HEADERS).status_code == 403


def test_client_address_is_the_one_that_the_trusted_proxy_added():
    response = create_wsgi_client(trusted_proxy_count=1).get("/profile", headers=PROXY_HEADERS)

    assert response.text == "192.0.2.2"
