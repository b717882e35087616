"""Deletes the editors' uploads that no item names."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import Text, cast, func, select, union

from speakbound.content.models import ContentItem, ContentRevision
from speakbound.content.revisions import lock_content
from speakbound.database import db
from speakbound.media.storage import UPLOADS_KEY_PREFIX, get_media_path, list_upload_keys

# Until then, a draft that exists only on an editor's phone may name the file.
UNUSED_UPLOAD_RETENTION = timedelta(days=30)
UPLOAD_KEY_PATTERN = f'"({UPLOADS_KEY_PREFIX}[^"]+)"'


def delete_unused_uploads() -> None:
    old_keys = list_upload_keys(stored_before=datetime.now(UTC) - UNUSED_UPLOAD_RETENTION)
    # Prevents a save from naming a file between the query and the deletion.
    lock_content()
    for key in set(old_keys) - _find_used_keys():
        get_media_path(key).unlink(missing_ok=True)
    db.session.commit()


def _find_used_keys() -> set[str]:
    """Superseded and retired revisions count, because past attempts play their media."""
    queries = [
        select(func.unnest(func.regexp_matches(cast(document, Text), UPLOAD_KEY_PATTERN, "g")))
        for document in (ContentItem.draft_json, ContentRevision.document_json)
    ]
    return set(db.session.scalars(union(*queries)))
