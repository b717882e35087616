"""The server's settings."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import cast

from flask import current_app

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
# The iOS bundle id and the Android package name.
APPLICATION_ID = "com.speakbound.app"
# In seconds. A request continues without Redis when these elapse.
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}

Environment = Mapping[str, str]


class ConfigError(Exception):
    pass


@dataclass(frozen=True, kw_only=True)
class Config:
    database_url: str
    redis_url: str
    secret_key: str
    media_directory: Path
    redis_key_prefix: str = "speakbound:"
    content_directory: Path = SERVER_DIRECTORY.parent / "content"
    speech_model_directory: Path | None = None


def load_config(environment: Environment) -> Config:
    speech_model_directory = environment.get("SPEECH_MODEL_DIRECTORY")
    return Config(
        secret_key=require_variable(environment, "SECRET_KEY"),
        database_url=require_variable(environment, "DATABASE_URL"),
        redis_url=require_variable(environment, "REDIS_URL"),
        media_directory=Path(require_variable(environment, "MEDIA_DIRECTORY")).resolve(),
        redis_key_prefix=environment.get("REDIS_KEY_PREFIX") or Config.redis_key_prefix,
        content_directory=Path(
            environment.get("CONTENT_DIRECTORY") or Config.content_directory
        ).resolve(),
        speech_model_directory=Path(speech_model_directory) if speech_model_directory else None,
    )


def require_variable(environment: Environment, name: str) -> str:
    value = environment.get(name)
    if not value:
        raise ConfigError(f"The environment variable {name} is not set.")
    return value


def get_config() -> Config:
    return cast(Config, current_app.extensions["config"])
