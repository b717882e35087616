"""What the routes that receive a file share."""

from collections.abc import Callable
from functools import wraps
from typing import BinaryIO, ParamSpec, TypeVar

import av
from flask import request

from speakbound.database import db
from speakbound.scoring.speech.audio import CONTAINER_FORMATS

P = ParamSpec("P")
R = TypeVar("R")

# The name of every other accepted demuxer is also its extension.
AUDIO_EXTENSIONS_BY_DEMUXER = {"mov": "m4a", "matroska": "webm"}


def limit_body_size(max_bytes: int) -> Callable[[Callable[P, R]], Callable[P, R]]:
    """Replace the app's body limit for one route. Apply it above `blueprint.arguments`."""

    def decorate_route(route: Callable[P, R]) -> Callable[P, R]:
        @wraps(route)
        def call_route(*args: P.args, **kwargs: P.kwargs) -> R:
            request.max_content_length = max_bytes
            # Returns authentication's connection to the pool, as the body can take minutes.
            db.session.commit()
            return route(*args, **kwargs)

        return call_route

    return decorate_route


def detect_audio_extension(audio_file: BinaryIO) -> str:
    """Return the extension that matches the content of a decodable `audio_file`, and rewind it."""
    audio_file.seek(0)
    options = {"format_whitelist": CONTAINER_FORMATS}
    with av.open(audio_file, mode="r", container_options=options) as container:
        demuxer_name = container.format.name.split(",")[0]
    audio_file.seek(0)
    return AUDIO_EXTENSIONS_BY_DEMUXER.get(demuxer_name, demuxer_name)
