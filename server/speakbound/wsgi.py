"""Production entry: `application` for gunicorn, `celery` for workers and `app` for `flask`."""

import os

from speakbound.https import require_https
from speakbound.production import create_production_app

app = create_production_app(os.environ)
celery = app.extensions["celery"]
application = require_https(app, int(os.environ.get("TRUSTED_PROXY_COUNT", "0")))
