from datetime import UTC, datetime, timedelta

import pytest

from speakbound.content.enums import ItemStatus
from speakbound.content.revisions import publish_document
from speakbound.editor.unused_uploads import delete_unused_uploads
from speakbound.media.storage import get_media_path
from tests.factories.content import ContentItemFactory, ItemDocumentFactory, create_track


@pytest.fixture
def run_cleanup(app, time_machine):
    def run_after(day_count):
        time_machine.move_to(datetime.now(UTC) + timedelta(days=day_count))
        delete_unused_uploads()

    return run_after


def test_unused_upload_is_deleted_after_30_days(run_cleanup):
    track = create_track()

    run_cleanup(day_count=31)

    assert not get_media_path(track.media_key).exists()


def test_recent_unused_upload_is_kept(run_cleanup):
    track = create_track()

    run_cleanup(day_count=29)

    assert get_media_path(track.media_key).exists()


@pytest.mark.parametrize("status", ItemStatus)
def test_recording_of_an_item_is_kept(run_cleanup, status):
    track = create_track()
    ContentItemFactory(status=status, audio=track)

    run_cleanup(day_count=31)

    assert get_media_path(track.media_key).exists()


def test_thumbnail_of_a_superseded_revision_is_kept(run_cleanup):
    key = create_track(extension="jpg").media_key
    item = ContentItemFactory(thumbnail_key=key)
    publish_document(item, ItemDocumentFactory(), datetime.now(UTC))

    run_cleanup(day_count=31)

    assert get_media_path(key).exists()
