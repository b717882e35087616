"""What an editor does to an item. Each function commits.

`expected_version` is the item's `version` as the editor last saw it.
"""

import logging
from collections.abc import Iterator, Sequence
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from speakbound.content.built_audio import remove_outdated_tracks
from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.lexicon import LexiconEntryDocument
from speakbound.content.documents.measures import get_sample_group
from speakbound.content.documents.traversal import list_lexicon_keys
from speakbound.content.enums import ItemStatus
from speakbound.content.errors import EditConflictError, InvalidItemError
from speakbound.content.lexicon import load_lexicon, store_lexicon_entries
from speakbound.content.models import ContentItem, ContentRevision
from speakbound.content.revisions import (
    increment_version,
    lock_content,
    publish_document,
    refresh_items_using,
    store_draft,
    withdraw_item,
)
from speakbound.content.validation.item import validate_item
from speakbound.content.validation.lexicon import validate_lexicon_entry
from speakbound.content.validation.paths import prefix_paths
from speakbound.database import db
from speakbound.errors import FieldError, InvalidInputError, NotFoundError
from speakbound.serialization import load_dataclass

logger = logging.getLogger(__name__)


def get_working_document(item: ContentItem) -> ItemDocument:
    """Return the item's unpublished draft, or else its live document."""
    if item.draft_json is not None:
        return load_dataclass(ItemDocument, item.draft_json)
    return db.session.get_one(ContentRevision, item.revision_id).document


def list_publish_errors(item_id: UUID, document: ItemDocument) -> list[FieldError]:
    errors = validate_item(document, load_lexicon(list_lexicon_keys(document)))
    return [*errors, *_check_free_sample(item_id, document)]


def create_draft(document: ItemDocument, item_id: UUID | None = None) -> ContentItem:
    """Create an item. A draft may be incomplete; only publishing validates it."""
    lock_content()
    item_id = item_id or uuid4()
    if db.session.get(ContentItem, item_id):
        return save_draft(item_id, document, expected_version=0)
    item = ContentItem(id=item_id, status=ItemStatus.DRAFT, is_edited=True)
    store_draft(item, document)
    db.session.commit()
    return item


def save_draft(item_id: UUID, document: ItemDocument, expected_version: int) -> ContentItem:
    """Save changes that learners do not see until `publish_item`. A repeat changes nothing.

    A scheduled item loses its schedule if `document` could not be published.
    """
    item = _lock_item(item_id)
    document = remove_outdated_tracks(document)
    if document != get_working_document(item):
        _begin_edit(item, expected_version)
        store_draft(item, document)
        if item.scheduled_at and list_publish_errors(item.id, document):
            item.scheduled_at = None
    db.session.commit()
    return item


def publish_item(item_id: UUID, expected_version: int) -> ContentItem:
    item = _lock_item(item_id)
    _begin_edit(item, expected_version)
    publish_document(item, _get_publishable_document(item), datetime.now(UTC))
    db.session.commit()
    return item


def schedule_item(
    item_id: UUID, scheduled_at: datetime | None, expected_version: int
) -> ContentItem:
    """Set the instant at which the working document is published, or clear it with None."""
    if scheduled_at and scheduled_at <= datetime.now(UTC):
        error = FieldError("scheduledAt", "Choose a time in the future.")
        raise InvalidInputError(f"scheduled_at={scheduled_at} is in the past", [error])
    item = _lock_item(item_id)
    _begin_edit(item, expected_version)
    if scheduled_at:
        _get_publishable_document(item)
    item.scheduled_at = scheduled_at
    increment_version(item)
    db.session.commit()
    return item


def retire_item(item_id: UUID, expected_version: int) -> ContentItem:
    item = _lock_item(item_id)
    _begin_edit(item, expected_version)
    withdraw_item(item)
    db.session.commit()
    return item


def save_lexicon_entries(entries: Sequence[LexiconEntryDocument]) -> None:
    """Add or change entries, and show the changes in every published item that uses them."""
    errors = [
        error
        for index, entry in enumerate(entries)
        for error in prefix_paths(f"lexicon.{index}", validate_lexicon_entry(entry))
    ]
    if errors:
        raise InvalidItemError(f"The entries have error_count={len(errors)}", errors)
    lock_content()
    refresh_items_using(store_lexicon_entries(entries, is_edit=True))
    db.session.commit()


def publish_due_items() -> None:
    lock_content()
    due_items = db.session.scalars(
        select(ContentItem)
        .where(ContentItem.scheduled_at <= datetime.now(UTC))
        .order_by(ContentItem.scheduled_at)
        .execution_options(populate_existing=True)
    ).all()
    for item in due_items:
        document = get_working_document(item)
        if errors := list_publish_errors(item.id, document):
            logger.error("Unscheduled item_id=%s, which has errors=%s", item.id, errors)
            item.scheduled_at = None
            increment_version(item)
        else:
            publish_document(item, document, item.scheduled_at or datetime.now(UTC))
    db.session.commit()


def _lock_item(item_id: UUID) -> ContentItem:
    lock_content()
    item = db.session.get(ContentItem, item_id, populate_existing=True)
    if item is None or item.owner_id is not None:
        raise NotFoundError(f"item_id={item_id} does not exist")
    return item


def _begin_edit(item: ContentItem, expected_version: int) -> None:
    if item.version != expected_version:
        raise EditConflictError(
            f"item_id={item.id} has version={item.version}, not expected_version={expected_version}"
        )
    item.is_edited = True


def _get_publishable_document(item: ContentItem) -> ItemDocument:
    document = get_working_document(item)
    if errors := list_publish_errors(item.id, document):
        raise InvalidItemError(f"item_id={item.id} has error_count={len(errors)}", errors)
    return document


def _check_free_sample(item_id: UUID, document: ItemDocument) -> Iterator[FieldError]:
    if not document.is_free_sample:
        return
    other_samples = db.session.scalars(
        select(ContentRevision)
        .select_from(ContentItem)
        .join(ContentItem.revision)
        .where(
            ContentItem.status == ItemStatus.PUBLISHED,
            ContentItem.is_free_sample,
            ContentItem.id != item_id,
        )
    )
    for metadata in (revision.item_metadata for revision in other_samples):
        if get_sample_group(metadata) == get_sample_group(document):
            message = f"“{metadata.title}” is already the free sample of this group."
            yield FieldError("isFreeSample", message)
