from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from speakbound.errors import NotFoundError
from speakbound.media.links import LINK_LIFETIME, create_media_link, create_media_url
from speakbound.media.storage import get_media_path, get_recordings_prefix
from tests.factories.accounts import UserFactory
from tests.factories.content import create_track


@pytest.fixture
def media_key(app):
    return create_track("Hello.").media_key


def test_link_serves_the_file_with_its_media_type(anonymous_client, media_key):
    response = anonymous_client.get(create_media_url(media_key))

    assert (response.data, response.mimetype) == (b"0123456789", "audio/mp4")


def test_link_serves_a_byte_range(anonymous_client, media_key):
    response = anonymous_client.get(create_media_url(media_key), headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.data) == (206, b"01")


def test_range_past_the_end_is_refused(anonymous_client, media_key):
    response = anonymous_client.get(create_media_url(media_key), headers={"Range": "bytes=50-"})

    assert response.status_code == 416


def test_expired_link_is_refused(anonymous_client, media_key):
    url = create_media_url(media_key)

    with time_machine.travel(datetime.now(UTC) + LINK_LIFETIME + timedelta(minutes=1)):
        response = anonymous_client.get(url)

    assert (response.status_code, response.json["code"]) == (403, "invalid_media_link")


def test_token_opens_no_other_file(anonymous_client, media_key):
    other_key = create_track("Goodbye.").media_key

    response = anonymous_client.get(create_media_url(media_key).replace(media_key, other_key))

    assert response.status_code == 403


def test_link_to_a_deleted_file_is_not_found(anonymous_client, media_key):
    get_media_path(media_key).unlink()

    assert anonymous_client.get(create_media_url(media_key)).status_code == 404


def test_recording_is_linked_only_for_its_owner(app):
    key = f"{get_recordings_prefix(UserFactory().id)}answer.m4a"

    with pytest.raises(NotFoundError):
        create_media_link(key, UserFactory())


@pytest.mark.parametrize("key", ["uploads/../secret.m4a", "/uploads/a.m4a", "content/audio/a.json"])
def test_malformed_key_has_no_path(app, key):
    with pytest.raises(ValueError, match="not a media key"):
        get_media_path(key)
