"""The changes to an item that the import and the editor share. The caller commits."""

import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, fields
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select

from speakbound.content.documents.item import ItemDocument, ItemMetadata
from speakbound.content.documents.measures import get_goal
from speakbound.content.documents.traversal import (
    iterate_questions,
    list_lexicon_keys,
    list_media_keys,
    list_questions,
)
from speakbound.content.enums import ItemStatus
from speakbound.content.lexicon import load_lexicon
from speakbound.content.models import ContentItem, ContentRevision, GlossEntry, Question
from speakbound.content.schemas import ItemSummary, LexiconEntryView
from speakbound.content.views import build_item_detail, get_question_id, hide_sample_answers
from speakbound.content.word_index import index_item_words, unindex_item_words
from speakbound.database import db
from speakbound.locks import acquire_transaction_lock
from speakbound.media.storage import get_media_size
from speakbound.serialization import convert_to_camel_case, dump_dataclass

# A JavaScript Date keeps milliseconds, so the cursor survives a conversion to one.
CURSOR_STEP = timedelta(milliseconds=1)
# The fields of ItemDetail that can change while the revision stays the same.
REQUEST_FIELDS = {"publishedAt", "isLocked", "thumbnailUrl", "cards", "media"}
SUMMARY_FIELDS = {convert_to_camel_case(field.name) for field in fields(ItemSummary)}


@dataclass(frozen=True)
class Publication:
    # May be a new object, with its id set.
    item: ContentItem
    document: ItemDocument
    # Applies only the first time, so that an edit does not make an item look new.
    published_at: datetime
    # The origin of each question, if they are copies.
    origin_ids: Sequence[UUID] = ()


def lock_content() -> None:
    """Serialise changes to shared content until the transaction ends."""
    acquire_transaction_lock("content")


def increment_version(item: ContentItem) -> None:
    item.version = (item.version or 0) + 1
    item.updated_at = datetime.now(UTC)


def publish_document(item: ContentItem, document: ItemDocument, published_at: datetime) -> None:
    publish_revisions([Publication(item, document, published_at)])


def publish_revisions(publications: Sequence[Publication]) -> None:
    """Publish each document as a new revision of its item, with batched inserts."""
    for publication in publications:
        item = publication.item
        _copy_metadata(item, publication.document)
        increment_version(item)
        item.status = ItemStatus.PUBLISHED
        item.published_at = item.published_at or publication.published_at
        item.scheduled_at = item.retired_at = item.draft_json = None
    _store_revisions(publications)


def store_draft(item: ContentItem, document: ItemDocument) -> None:
    """Set the draft of `item`, which may be a new object."""
    item.draft_json = dump_dataclass(document)
    if item.revision_id is None:
        _copy_metadata(item, document)
    increment_version(item)
    db.session.add(item)


def refresh_items_using(lexicon_keys: list[str]) -> None:
    """Give each published item that shows one of the entries a new revision."""
    item_ids = select(GlossEntry.item_id).where(GlossEntry.lexicon_key.in_(lexicon_keys))
    rows = db.session.execute(
        select(ContentItem, ContentRevision)
        .join(ContentItem.revision)
        .where(ContentItem.id.in_(item_ids))
    )
    now = datetime.now(UTC)
    _store_revisions([Publication(item, revision.document, now) for item, revision in rows.all()])


def withdraw_item(item: ContentItem) -> None:
    increment_version(item)
    item.status = ItemStatus.RETIRED
    item.retired_at = datetime.now(UTC)
    item.scheduled_at = None
    if item.revision_id:
        _advance_catalogue_cursors([item])
        unindex_item_words(item.id)


def _copy_metadata(item: ContentItem, metadata: ItemMetadata) -> None:
    item.kind = metadata.kind
    item.format = metadata.format
    item.title = metadata.title
    item.exam = metadata.exam
    item.interview_type = metadata.interview_type
    item.goal = get_goal(metadata)
    item.section = metadata.section
    item.topic = metadata.topic
    item.tier = metadata.tier
    item.is_free_sample = metadata.is_free_sample


def _store_revisions(publications: Sequence[Publication]) -> None:
    """Give each item a new live revision, and leave its draft and version as they are."""
    lexicon = load_lexicon(
        {key for entry in publications for key in list_lexicon_keys(entry.document)}
    )
    shared = [entry for entry in publications if entry.item.owner_id is None]
    for publication in shared:
        if publication.item.revision_id:
            unindex_item_words(publication.item.id)
    _advance_catalogue_cursors([publication.item for publication in shared])
    for publication in publications:
        revision = _build_revision(publication.item.id, publication.document, lexicon)
        revision.questions = _build_questions(
            revision, publication.document, publication.origin_ids
        )
        publication.item.revision_id = revision.id
        db.session.add_all([publication.item, revision])
    db.session.flush()
    for publication in publications:
        db.session.expire(publication.item, ["revision"])
    for publication in shared:
        index_item_words(publication.item.id, publication.document, lexicon)


def _advance_catalogue_cursors(items: Sequence[ContentItem]) -> None:
    """Under the lock, cursors increase in commit order, so paging can never pass over an item."""
    if not items:
        return
    lock_content()
    now = datetime.now(UTC)
    now -= timedelta(microseconds=now.microsecond) % CURSOR_STEP
    latest = db.session.scalar(select(func.max(ContentItem.catalogued_at)))
    for step_count, item in enumerate(items, start=1):
        item.catalogued_at = max(now, latest or now) + step_count * CURSOR_STEP


def _build_revision(
    item_id: UUID, document: ItemDocument, lexicon: Mapping[str, LexiconEntryView]
) -> ContentRevision:
    revision_id = uuid4()
    entries = [lexicon[key] for key in list_lexicon_keys(document)]
    detail = build_item_detail(item_id, revision_id, document, entries)
    detail_json = {
        name: value for name, value in dump_dataclass(detail).items() if name not in REQUEST_FIELDS
    }
    summary_json = {name: detail_json.pop(name) for name in SUMMARY_FIELDS - REQUEST_FIELDS}
    media_keys = list_media_keys(hide_sample_answers(document))
    return ContentRevision(
        id=revision_id,
        item_id=item_id,
        created_at=datetime.now(UTC),
        duration_seconds=detail.duration_seconds,
        mark_count=sum(len(question.solutions) for question in list_questions(document)),
        task_types=summary_json["taskTypes"],
        thumbnail_key=document.thumbnail_key,
        summary_json=summary_json,
        detail_text=json.dumps(detail_json, ensure_ascii=False, separators=(",", ":")),
        document_json=dump_dataclass(document),
        media_sizes={key: get_media_size(key) for key in media_keys},
    )


def _build_questions(
    revision: ContentRevision, document: ItemDocument, origin_ids: Sequence[UUID]
) -> list[Question]:
    serialized_questions = [
        question
        for section in revision.document_json["sections"]
        for part in section["parts"]
        for question in part["questions"]
    ]
    return [
        Question(
            id=get_question_id(revision.id, index),
            origin_id=origin_ids[index] if origin_ids else get_question_id(revision.id, index),
            index=index,
            section_index=located.parent.section_index,
            part_index=located.parent.part_index,
            exam=document.exam,
            interview_type=document.interview_type,
            section=located.parent.section.section,
            type=located.question.type,
            task_type=located.question.task_type,
            document_json=serialized_questions[index],
        )
        for index, located in enumerate(iterate_questions(document))
    ]
