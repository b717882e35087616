"""A learner's reads. They return JSON that was serialised when the revision was published."""

import json
from dataclasses import replace
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import undefer

from speakbound.accounts.models import User
from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.traversal import list_lexicon_keys, list_media_keys
from speakbound.content.enums import ItemKind, ItemStatus
from speakbound.content.lexicon import load_lexicon
from speakbound.content.models import ContentItem, ContentRevision, Flashcard
from speakbound.content.schemas import ItemDetail
from speakbound.content.views import build_item_detail
from speakbound.database import db
from speakbound.errors import NotFoundError
from speakbound.media.links import create_media_link, create_media_url, serialize_media_links
from speakbound.media.storage import is_publishable_media
from speakbound.serialization import JsonObject
from speakbound.subscriptions.access import can_open_item, get_access_level, require_item_access

CATALOGUE_PAGE_SIZE = 100


def get_catalogue_page(user: User, since: datetime | None) -> JsonObject:
    """Return the CataloguePage JSON of the items published, changed or retired after `since`."""
    access_level = get_access_level(user)
    cursor = ContentItem.catalogued_at
    # Plain rows, because mapping a page of objects would cost more than the query.
    rows = db.session.execute(
        select(
            ContentItem.id,
            ContentItem.status,
            ContentItem.published_at,
            ContentItem.tier,
            ContentItem.format,
            ContentItem.is_free_sample,
            cursor,
            ContentRevision.summary_json,
            ContentRevision.thumbnail_key,
        )
        .join(ContentItem.revision)
        .where(cursor > since if since else cursor.is_not(None))
        .order_by(cursor)
        .limit(CATALOGUE_PAGE_SIZE + 1)
    ).all()
    page = rows[:CATALOGUE_PAGE_SIZE]
    next_since = page[-1].catalogued_at if page else since
    return {
        "items": [
            row.summary_json
            | _serialize_request_fields(
                row.published_at, row.thumbnail_key, not can_open_item(access_level, row)
            )
            for row in page
            if row.status is ItemStatus.PUBLISHED
        ],
        "removedItemIds": [str(row.id) for row in page if row.status is not ItemStatus.PUBLISHED],
        "nextSince": next_since.isoformat() if next_since else None,
        "hasMore": len(rows) > CATALOGUE_PAGE_SIZE,
        "accessLevel": access_level,
    }


def render_item_detail(user: User, item_id: UUID) -> str:
    """Return the ItemDetail of the live revision as JSON text, if `user` can open the item."""
    item = db.session.get(ContentItem, item_id)
    is_visible = item and item.status is ItemStatus.PUBLISHED and item.owner_id in (None, user.id)
    if item is None or item.revision_id is None or not is_visible:
        raise NotFoundError(f"item_id={item_id} is not a published item")
    if item.owner_id is None:
        require_item_access(user, item)
    return render_revision_detail(item.revision_id)


def render_revision_detail(revision_id: UUID) -> str:
    """Return an ItemDetail as JSON text. The caller has checked access."""
    revision, published_at = db.session.execute(
        select(ContentRevision, ContentItem.published_at)
        .join(ContentRevision.item)
        .where(ContentRevision.id == revision_id)
        .options(undefer(ContentRevision.detail_text), undefer(ContentRevision.media_sizes))
    ).one()
    fields = revision.summary_json | _serialize_request_fields(
        published_at, revision.thumbnail_key, is_locked=False
    )
    fields["cards"] = _serialize_cards(revision.item_id) if fields["kind"] == ItemKind.DECK else []
    fields["media"] = serialize_media_links(revision.media_sizes)
    return _merge_json_objects(json.dumps(fields), revision.detail_text)


def preview_document(user: User, item_id: UUID, document: ItemDocument) -> ItemDetail:
    """Return what a learner would see of a draft, leaving out unknown words and missing files."""
    lexicon = load_lexicon(list_lexicon_keys(document))
    detail = build_item_detail(item_id, uuid4(), document, list(lexicon.values()))
    media_keys = filter(is_publishable_media, list_media_keys(document))
    links = {key: create_media_link(key, user) for key in media_keys}
    thumbnail = links.get(document.thumbnail_key or "")
    return replace(
        detail, media=list(links.values()), thumbnail_url=thumbnail.url if thumbnail else None
    )


def _serialize_request_fields(
    published_at: datetime | None, thumbnail_key: str | None, is_locked: bool
) -> JsonObject:
    return {
        "publishedAt": published_at.isoformat() if published_at else None,
        "thumbnailUrl": create_media_url(thumbnail_key) if thumbnail_key else None,
        "isLocked": is_locked,
    }


def _serialize_cards(deck_id: UUID) -> list[JsonObject]:
    rows = db.session.execute(
        select(Flashcard.id, Flashcard.lexicon_key, Flashcard.clip_id)
        .where(Flashcard.deck_id == deck_id, Flashcard.index.is_not(None))
        .order_by(Flashcard.index)
    )
    return [
        {"id": str(card_id), "lexiconKey": lexicon_key, "clipId": str(clip_id) if clip_id else None}
        for card_id, lexicon_key, clip_id in rows
    ]


def _merge_json_objects(first_text: str, second_text: str) -> str:
    """Join two non-empty JSON objects that have no key in common, without parsing them."""
    return f"{first_text.removesuffix('}')},{second_text.removeprefix('{')}"
