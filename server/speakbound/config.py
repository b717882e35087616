"""The server's settings."""

from dataclasses import dataclass
from pathlib import Path
from typing import cast

from flask import current_app

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


@dataclass(frozen=True, kw_only=True)
class Config:
    database_url: str
    redis_url: str
    secret_key: str
    media_directory: Path
    redis_key_prefix: str = "speakbound:"
    content_directory: Path = SERVER_DIRECTORY.parent / "content"
    speech_model_directory: Path | None = None


def get_config() -> Config:
    return cast(Config, current_app.extensions["config"])
