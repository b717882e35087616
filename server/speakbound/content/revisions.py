"""The changes to an item that the import and the editor share. The caller commits."""

import json
from collections.abc import Sequence
from dataclasses import fields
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
from speakbound.media.storage import get_media_size
from speakbound.serialization import convert_to_camel_case, dump_dataclass

CONTENT_LOCK_ID = 1
# A JavaScript Date keeps milliseconds, so the cursor survives a conversion to one.
CURSOR_STEP = timedelta(milliseconds=1)
# The fields of ItemDetail that can change while the revision stays the same.
REQUEST_FIELDS = {"publishedAt", "isLocked", "thumbnailUrl", "cards", "media"}
SUMMARY_FIELDS = {convert_to_camel_case(field.name) for field in fields(ItemSummary)}


def lock_content() -> None:
    """Serialise changes to shared content until the transaction ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(CONTENT_LOCK_ID)))


def increment_version(item: ContentItem) -> None:
    item.version = (item.version or 0) + 1
    item.updated_at = datetime.now(UTC)


def publish_document(
    item: ContentItem,
    document: ItemDocument,
    published_at: datetime,
    origin_ids: Sequence[UUID] = (),
) -> None:
    """Publish `document` as a new revision of `item`, which may be a new object.

    `published_at` applies only the first time, so that an edit does not make an item look new.
    `origin_ids` gives the origin of each question, if they are copies.
    """
    _copy_metadata(item, document)
    increment_version(item)
    item.status = ItemStatus.PUBLISHED
    item.published_at = item.published_at or published_at
    item.scheduled_at = item.retired_at = item.draft_json = None
    db.session.add(item)
    db.session.flush()
    _replace_revision(item, document, origin_ids)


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
    for item, revision in rows.all():
        _replace_revision(item, revision.document)


def withdraw_item(item: ContentItem) -> None:
    increment_version(item)
    item.status = ItemStatus.RETIRED
    item.retired_at = datetime.now(UTC)
    item.scheduled_at = None
    if item.revision_id:
        _advance_catalogue_cursor(item)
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


def _replace_revision(
    item: ContentItem, document: ItemDocument, origin_ids: Sequence[UUID] = ()
) -> None:
    """Give a published item a new revision, and leave its draft and version as they are."""
    lexicon_keys = list_lexicon_keys(document)
    lexicon = load_lexicon(lexicon_keys)
    if item.revision_id:
        unindex_item_words(item.id)
    if item.owner_id is None:
        _advance_catalogue_cursor(item)
        index_item_words(item.id, document, lexicon)
    revision = _build_revision(item.id, document, [lexicon[key] for key in lexicon_keys])
    revision.questions = _build_questions(revision, document, origin_ids)
    db.session.add(revision)
    item.revision_id = revision.id
    db.session.flush()
    db.session.expire(item, ["revision"])


def _advance_catalogue_cursor(item: ContentItem) -> None:
    """Under the lock, cursors increase in commit order, so paging can never pass over an item."""
    lock_content()
    now = datetime.now(UTC)
    now -= timedelta(microseconds=now.microsecond) % CURSOR_STEP
    latest = db.session.scalar(select(func.max(ContentItem.catalogued_at)))
    item.catalogued_at = max(now, latest or now) + CURSOR_STEP


def _build_revision(
    item_id: UUID, document: ItemDocument, lexicon: list[LexiconEntryView]
) -> ContentRevision:
    revision_id = uuid4()
    detail = build_item_detail(item_id, revision_id, document, lexicon)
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
