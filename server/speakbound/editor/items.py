"""An editor's reads of items. `content.publishing` has the writes."""

from dataclasses import fields
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import undefer

from speakbound.content.enums import ItemStatus
from speakbound.content.models import ContentItem
from speakbound.content.publishing import get_working_document
from speakbound.database import db
from speakbound.editor.enums import ListStatus
from speakbound.editor.schemas import (
    EditorItem,
    EditorItemCursor,
    EditorItemPage,
    EditorItemQuery,
    EditorItemSummary,
    ReleaseCalendar,
)
from speakbound.errors import NotFoundError

ITEM_PAGE_SIZE = 30
CALENDAR_DAY_COUNT = 28
MAX_CALENDAR_ITEM_COUNT = 2000

CONDITIONS_BY_STATUS = {
    ListStatus.DRAFT: (ContentItem.status == ItemStatus.DRAFT) & ContentItem.scheduled_at.is_(None),
    ListStatus.SCHEDULED: ContentItem.scheduled_at.is_not(None),
    ListStatus.PUBLISHED: ContentItem.status == ItemStatus.PUBLISHED,
    ListStatus.RETIRED: ContentItem.status == ItemStatus.RETIRED,
}
SHARED_ITEMS = select(ContentItem).where(ContentItem.owner_id.is_(None))


def get_item_page(query: EditorItemQuery) -> EditorItemPage:
    """List scheduled items by release, soonest first, and other items by their last change."""
    is_ascending = query.status is ListStatus.SCHEDULED
    instant = ContentItem.scheduled_at if is_ascending else ContentItem.updated_at
    statement = SHARED_ITEMS.where(CONDITIONS_BY_STATUS[query.status])
    for term in query.search.split():
        statement = statement.where(
            ContentItem.title.icontains(term, autoescape=True)
            | ContentItem.topic.icontains(term, autoescape=True)
        )
    if query.after_instant and query.after_id:
        sort_key, cursor = tuple_(instant, ContentItem.id), (query.after_instant, query.after_id)
        statement = statement.where(sort_key > cursor if is_ascending else sort_key < cursor)
    if is_ascending:
        statement = statement.order_by(instant, ContentItem.id)
    else:
        statement = statement.order_by(instant.desc(), ContentItem.id.desc())

    items = db.session.scalars(statement.limit(ITEM_PAGE_SIZE + 1)).all()
    page = items[:ITEM_PAGE_SIZE]
    next_cursor = None
    if len(items) > ITEM_PAGE_SIZE:
        last = page[-1]
        next_cursor = EditorItemCursor(after_instant=getattr(last, instant.key), after_id=last.id)
    return EditorItemPage(items=list(map(_build_summary, page)), next_cursor=next_cursor)


def get_release_calendar(starts_at: datetime) -> ReleaseCalendar:
    """List the items that are new to learners on the coming days. A scheduled edit is not new."""
    # One more day covers a change of daylight saving time.
    ends_at = starts_at + timedelta(days=CALENDAR_DAY_COUNT + 1)
    is_upcoming = ContentItem.published_at.is_(None) & (ContentItem.scheduled_at < ends_at)
    is_released = CONDITIONS_BY_STATUS[ListStatus.PUBLISHED] & (
        ContentItem.published_at >= starts_at
    )
    items = db.session.scalars(
        SHARED_ITEMS.where(is_upcoming | is_released)
        .order_by(ContentItem.published_at, ContentItem.scheduled_at)
        .limit(MAX_CALENDAR_ITEM_COUNT)
    )
    return ReleaseCalendar(day_count=CALENDAR_DAY_COUNT, items=list(map(_build_summary, items)))


def get_editor_item(item_id: UUID) -> EditorItem:
    item = db.session.scalar(
        SHARED_ITEMS.where(ContentItem.id == item_id).options(undefer(ContentItem.draft_json))
    )
    if item is None:
        raise NotFoundError(f"item_id={item_id} does not exist")
    return build_editor_item(item)


def build_editor_item(item: ContentItem) -> EditorItem:
    return EditorItem(
        **_get_summary_fields(item),
        version=item.version,
        has_unpublished_changes=item.draft_json is not None,
        document=get_working_document(item),
    )


def _build_summary(item: ContentItem) -> EditorItemSummary:
    return EditorItemSummary(**_get_summary_fields(item))


def _get_summary_fields(item: ContentItem) -> dict[str, Any]:
    return {field.name: getattr(item, field.name) for field in fields(EditorItemSummary)}
