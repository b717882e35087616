"""Development entry: local defaults and stand-ins for the outside services."""

import os

from flask_cors import CORS

from dev.commands import dev_commands
from dev.fakes import create_fake_services
from dev.history import routes as history_routes
from dev.mailer import ConsoleMailer
from dev.settings import DEFAULT_ENVIRONMENT
from speakbound.app import create_app
from speakbound.config import load_config
from speakbound.evaluations.socket_limit import SocketLimitMiddleware

config = load_config(DEFAULT_ENVIRONMENT | os.environ)
mailer = ConsoleMailer(config)

app = create_app(config, create_fake_services(mailer))
app.add_url_rule("/dev/mail/<recipient>", view_func=mailer.get_last_mail)
app.register_blueprint(history_routes.blueprint)
app.cli.add_command(dev_commands)
# The browser preview has its own origin. A phone needs no CORS, so production sends none.
CORS(app, max_age=600)

celery = app.extensions["celery"]
application = SocketLimitMiddleware(app)
