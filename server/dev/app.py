"""Development entry: local defaults and stand-ins for the outside services."""

import os
from pathlib import Path

from flask_cors import CORS

from dev.commands import dev_commands
from speakbound.app import create_app
from speakbound.config import SERVER_DIRECTORY, Config
from speakbound.services import Services

config = Config(
    database_url=os.environ.get("DATABASE_URL", "postgresql://localhost/speakbound"),
    redis_url=os.environ.get("REDIS_URL", "redis://localhost:6379/0"),
    redis_key_prefix=os.environ.get("REDIS_KEY_PREFIX", "speakbound:"),
    secret_key="development-only-secret-key-of-speakbound",
    media_directory=Path(os.environ.get("MEDIA_DIRECTORY", SERVER_DIRECTORY / "instance/media")),
)
app = create_app(config, Services())
app.cli.add_command(dev_commands)
# The browser preview has its own origin. A phone needs no CORS, so production sends none.
CORS(app, max_age=600)
celery = app.extensions["celery"]
