"""`flask dev prepare` makes an empty machine ready to serve the app."""

from urllib.parse import urlsplit

import click
import flask_migrate
from flask.cli import AppGroup
from redis import Redis, RedisError
from sqlalchemy import URL, NullPool, create_engine, make_url, text
from sqlalchemy.exc import DBAPIError

from dev.accounts import create_missing_accounts
from speakbound.config import get_config
from speakbound.content.commands import content_commands
from speakbound.dictionary.commands import dictionary_commands

CONNECT_TIMEOUT_SECONDS = 3

dev_commands = AppGroup("dev", help="Manage the development database.")


@dev_commands.command("prepare")
@click.pass_context
def prepare_database(context: click.Context) -> None:
    """Create and migrate the database, import the study material and add the test logins."""
    config = get_config()
    _create_missing_database(make_url(config.database_url))
    _check_redis(config.redis_url)
    flask_migrate.upgrade()
    for command_group in (content_commands, dictionary_commands):
        if "import" in command_group.commands:
            context.invoke(command_group.commands["import"])
    create_missing_accounts()


def _create_missing_database(url: URL) -> None:
    engine = create_engine(
        url.set(database="postgres"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    exists_query = text("SELECT true FROM pg_database WHERE datname = :name")
    try:
        with engine.connect() as connection:
            if not connection.scalar(exists_query, {"name": url.database}):
                quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
                connection.execute(text(f"CREATE DATABASE {quoted_name}"))
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise click.ClickException(
            f"Cannot use PostgreSQL at {url}. Start it or set DATABASE_URL. ({cause})"
        ) from error


def _check_redis(url: str) -> None:
    try:
        Redis.from_url(url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except RedisError as error:
        address = urlsplit(url).netloc.rpartition("@")[2]
        raise click.ClickException(
            f"Cannot use Redis at {address}. Start it or set REDIS_URL. ({error})"
        ) from error
