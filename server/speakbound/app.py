"""The application factory."""

from flask import Flask, request
from flask_migrate import Migrate

from speakbound import health
from speakbound.accounts import deletion_page
from speakbound.accounts import routes as account_routes
from speakbound.accounts.authentication import register_token_callbacks
from speakbound.attempts import routes as attempt_routes
from speakbound.authoring.commands import media_commands
from speakbound.config import REDIS_TIMEOUTS, SERVER_DIRECTORY, Config
from speakbound.content import routes as content_routes
from speakbound.content.commands import content_commands
from speakbound.database import ENGINE_OPTIONS, db
from speakbound.dictionary import routes as dictionary_routes
from speakbound.dictionary.commands import dictionary_commands
from speakbound.editor import routes as editor_routes
from speakbound.editor.commands import editor_commands
from speakbound.errors import register_error_handlers
from speakbound.evaluations import routes as evaluation_routes
from speakbound.evaluations.commands import speaking_commands, writing_commands
from speakbound.evaluations.events import SOCKET_OPTIONS, register_socket_handlers
from speakbound.extensions import jwt, limiter, socketio
from speakbound.jobs import create_celery
from speakbound.media import routes as media_routes
from speakbound.openapi import create_api
from speakbound.progress import routes as progress_routes
from speakbound.services import Services
from speakbound.subscriptions import routes as subscription_routes
from speakbound.vocabulary import routes as vocabulary_routes

# An upload route raises this limit for its own request.
MAX_BODY_BYTES = 2 * 1024 * 1024

BLUEPRINTS = [
    health.blueprint,
    account_routes.blueprint,
    subscription_routes.blueprint,
    content_routes.blueprint,
    media_routes.blueprint,
    attempt_routes.blueprint,
    evaluation_routes.blueprint,
    vocabulary_routes.blueprint,
    dictionary_routes.blueprint,
    progress_routes.blueprint,
    editor_routes.blueprint,
]
COMMAND_GROUPS = [
    content_commands,
    dictionary_commands,
    editor_commands,
    media_commands,
    speaking_commands,
    writing_commands,
]


def create_app(config: Config, services: Services) -> Flask:
    app = Flask("speakbound", static_folder=None)
    app.extensions.update(config=config, services=services)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        RATELIMIT_HEADERS_ENABLED=True,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_KEY_PREFIX=config.redis_key_prefix,
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUTS,
        RATELIMIT_STORAGE_URI=config.redis_url,
        SECRET_KEY=config.secret_key,
        SQLALCHEMY_DATABASE_URI=config.database_url,
        SQLALCHEMY_ENGINE_OPTIONS=ENGINE_OPTIONS,
    )

    db.init_app(app)
    Migrate(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
    jwt.init_app(app)
    register_token_callbacks(jwt)
    limiter.init_app(app)
    socketio.init_app(
        app,
        channel=f"{config.redis_key_prefix}socketio",
        message_queue=config.redis_url,
        **SOCKET_OPTIONS,
    )
    register_socket_handlers(socketio)
    create_celery(app, config)

    api = create_api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    app.register_blueprint(deletion_page.blueprint)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    app.before_request(_receive_json_body)
    register_error_handlers(app)
    return app


def _receive_json_body() -> None:
    """Wait for a slow body, and refuse a malformed one, before taking a database connection."""
    if request.is_json and request.get_data():
        request.get_json()
