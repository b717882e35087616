"""Signed, expiring media URLs. A route issues one only after it has checked the caller's access."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from functools import cache
from hashlib import sha256
from pathlib import Path

from itsdangerous import BadData, URLSafeTimedSerializer

from speakbound.accounts.models import User
from speakbound.config import get_config
from speakbound.errors import NotFoundError
from speakbound.media.errors import InvalidMediaLinkError
from speakbound.media.schemas import MediaLink
from speakbound.media.storage import (
    RECORDINGS_KEY_PREFIX,
    get_media_path,
    get_media_size,
    get_recordings_prefix,
)
from speakbound.serialization import JsonObject

# Every range request is verified, so a link has to outlast the longest mock.
LINK_LIFETIME = timedelta(hours=12)


def create_media_url(key: str) -> str:
    # iOS needs the path to end in the extension, so the token goes in the query string.
    return f"/media/{key}?token={_get_serializer(get_config().secret_key).dumps(key)}"


def create_media_link(key: str, user: User) -> MediaLink:
    if key.startswith(RECORDINGS_KEY_PREFIX) and not key.startswith(get_recordings_prefix(user.id)):
        raise NotFoundError(f"key={key} is not a recording of user_id={user.id}")
    return MediaLink(
        key=key,
        url=create_media_url(key),
        expires_at=datetime.now(UTC) + LINK_LIFETIME,
        byte_count=get_media_size(key),
    )


def serialize_media_links(byte_counts_by_key: Mapping[str, int]) -> list[JsonObject]:
    """Return the MediaLink JSON of an item's files, without the cost of a schema dump."""
    expires_at = (datetime.now(UTC) + LINK_LIFETIME).isoformat()
    return [
        {"key": key, "url": create_media_url(key), "expiresAt": expires_at, "byteCount": byte_count}
        for key, byte_count in byte_counts_by_key.items()
    ]


def resolve_media_link(key: str, token: str) -> Path:
    """Return the file of `key`, provided that `token` is its unexpired signature."""
    serializer = _get_serializer(get_config().secret_key)
    try:
        signed_key = serializer.loads(token, max_age=int(LINK_LIFETIME.total_seconds()))
    except BadData as error:
        raise InvalidMediaLinkError("token is invalid or has expired") from error
    if signed_key != key:
        raise InvalidMediaLinkError("token was issued for another key")
    path = get_media_path(key)
    if not path.is_file():
        raise NotFoundError(f"key={key} has no file")
    return path


@cache
def _get_serializer(secret_key: str) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(secret_key, salt="media", signer_kwargs={"digest_method": sha256})
