"""Media files by key.

A key that starts with `content/` names a committed file in `content/media`. Every other key names
an upload in the configured media directory.
"""

import os
import re
import shutil
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID, uuid4

from speakbound.config import get_config

CONTENT_KEY_PREFIX = "content/"
RECORDINGS_KEY_PREFIX = "recordings/"
UPLOADS_KEY_PREFIX = "uploads/"
# Explicit, because Python's own table depends on the host and iOS refuses an unknown type.
MEDIA_TYPES_BY_EXTENSION = {
    "aac": "audio/aac",
    "caf": "audio/x-caf",
    "flac": "audio/flac",
    "jpg": "image/jpeg",
    "m4a": "audio/mp4",
    "mp3": "audio/mpeg",
    "mp4": "video/mp4",
    "ogg": "audio/ogg",
    "png": "image/png",
    "wav": "audio/wav",
    "webm": "audio/webm",
    "webp": "image/webp",
}
MEDIA_KEY_PATTERN = re.compile(
    rf"([\w-]{{1,100}}/){{1,4}}[\w-]{{1,100}}\.({'|'.join(MEDIA_TYPES_BY_EXTENSION)})", re.ASCII
)


def get_content_media_directory() -> Path:
    return get_config().content_directory / "media"


def get_recordings_prefix(user_id: UUID) -> str:
    return f"{RECORDINGS_KEY_PREFIX}{user_id}/"


def get_media_path(key: str) -> Path:
    if not MEDIA_KEY_PATTERN.fullmatch(key):
        raise ValueError(f"key={key!r} is not a media key")
    if key.startswith(CONTENT_KEY_PREFIX):
        return get_content_media_directory() / key.removeprefix(CONTENT_KEY_PREFIX)
    return get_config().media_directory / key


def is_publishable_media(key: str) -> bool:
    """Return whether `key` names an existing file other than a learner's recording."""
    return (
        MEDIA_KEY_PATTERN.fullmatch(key) is not None
        and not key.startswith(RECORDINGS_KEY_PREFIX)
        and get_media_path(key).is_file()
    )


def get_media_size(key: str) -> int:
    """Return 0 for a missing file, since an old revision can name audio that has been pruned."""
    path = get_media_path(key)
    return path.stat().st_size if path.is_file() else 0


def list_upload_keys(stored_before: datetime) -> list[str]:
    paths = (get_config().media_directory / UPLOADS_KEY_PREFIX).glob("*")
    # The pattern excludes the temporary file of an upload in progress.
    keys = filter(MEDIA_KEY_PATTERN.fullmatch, (UPLOADS_KEY_PREFIX + path.name for path in paths))
    return [key for key in keys if get_media_path(key).stat().st_mtime < stored_before.timestamp()]


def save_media(key: str, source: IO[bytes]) -> None:
    write_file_atomically(get_media_path(key), source)


def write_file_atomically(path: Path, source: IO[bytes]) -> None:
    """Copy `source` to `path` so that no concurrent reader or writer sees a partial file.

    The file is on disk on return, because a phone deletes its recording once the upload succeeds.
    """
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    try:
        with temporary_path.open("wb") as target:
            shutil.copyfileobj(source, target)
            target.flush()
            os.fsync(target.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    _sync_directory(path.parent)


def verify_media_directory() -> None:
    """Raise OSError unless an upload can be stored."""
    directory = get_config().media_directory
    directory.mkdir(parents=True, exist_ok=True)
    with TemporaryFile(dir=directory, buffering=0) as probe_file:
        probe_file.write(b"0")


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
