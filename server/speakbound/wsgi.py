"""Production entry: `application` for gunicorn, `celery` for workers and `app` for `flask`."""

import os

from speakbound.evaluations.socket_limit import SocketLimitMiddleware
from speakbound.https import require_https
from speakbound.production import create_production_app

app = create_production_app(os.environ)
celery = app.extensions["celery"]
trusted_proxy_count = int(os.environ.get("TRUSTED_PROXY_COUNT", "0"))
application = SocketLimitMiddleware(require_https(app, trusted_proxy_count))
