from http import HTTPStatus
from uuid import UUID

from speakbound.accounts.authentication import get_current_user
from speakbound.content import publishing
from speakbound.content.schemas import ItemDetail
from speakbound.content.service import preview_document
from speakbound.editor.items import (
    build_editor_item,
    get_editor_item,
    get_item_page,
    get_release_calendar,
)
from speakbound.editor.routes.base import blueprint
from speakbound.editor.schemas import (
    DocumentChange,
    DraftValidation,
    EditorItem,
    EditorItemPage,
    EditorItemQuery,
    ItemChange,
    ItemDraft,
    ReleaseCalendar,
    ReleaseQuery,
    ScheduleChange,
)
from speakbound.serialization import get_schema


@blueprint.get("/editor/items")
@blueprint.arguments(get_schema(EditorItemQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(EditorItemPage))
def list_items(query: EditorItemQuery) -> EditorItemPage:
    """List the items of one status whose title or topic contains each search term."""
    return get_item_page(query)


@blueprint.get("/editor/calendar")
@blueprint.arguments(get_schema(ReleaseQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(ReleaseCalendar))
def get_calendar(query: ReleaseQuery) -> ReleaseCalendar:
    """List the releases of today and the coming days."""
    return get_release_calendar(query.starts_at)


@blueprint.get("/editor/items/<uuid:item_id>")
@blueprint.response(HTTPStatus.OK, get_schema(EditorItem))
def get_item(item_id: UUID) -> EditorItem:
    """Return an item's latest saved document, with its answer keys."""
    return get_editor_item(item_id)


@blueprint.post("/items")
@blueprint.arguments(get_schema(ItemDraft))
@blueprint.response(HTTPStatus.CREATED, get_schema(EditorItem))
def create_item(draft: ItemDraft) -> EditorItem:
    """Create a draft, which may be incomplete. A repeat changes nothing."""
    return build_editor_item(publishing.create_draft(draft.document, draft.id))


@blueprint.put("/items/<uuid:item_id>")
@blueprint.arguments(get_schema(DocumentChange))
@blueprint.response(HTTPStatus.OK, get_schema(EditorItem))
def save_item(change: DocumentChange, item_id: UUID) -> EditorItem:
    """Save changes that learners do not see until they are published."""
    return build_editor_item(publishing.save_draft(item_id, change.document, change.version))


@blueprint.post("/items/<uuid:item_id>/publish")
@blueprint.arguments(get_schema(ItemChange))
@blueprint.response(HTTPStatus.OK, get_schema(EditorItem))
def publish_item(change: ItemChange, item_id: UUID) -> EditorItem:
    """Publish the saved document now."""
    return build_editor_item(publishing.publish_item(item_id, change.version))


@blueprint.post("/items/<uuid:item_id>/schedule")
@blueprint.arguments(get_schema(ScheduleChange))
@blueprint.response(HTTPStatus.OK, get_schema(EditorItem))
def schedule_item(change: ScheduleChange, item_id: UUID) -> EditorItem:
    """Set or cancel the instant at which the saved document is published."""
    return build_editor_item(publishing.schedule_item(item_id, change.scheduled_at, change.version))


@blueprint.post("/items/<uuid:item_id>/retire")
@blueprint.arguments(get_schema(ItemChange))
@blueprint.response(HTTPStatus.OK, get_schema(EditorItem))
def retire_item(change: ItemChange, item_id: UUID) -> EditorItem:
    """Remove an item from the catalogue. Its attempts stay viewable."""
    return build_editor_item(publishing.retire_item(item_id, change.version))


@blueprint.post("/editor/validation")
@blueprint.arguments(get_schema(ItemDraft))
@blueprint.response(HTTPStatus.OK, get_schema(DraftValidation))
def validate_draft(draft: ItemDraft) -> DraftValidation:
    """List what prevents publishing a document, without saving it."""
    return DraftValidation(errors=publishing.list_publish_errors(draft.id, draft.document))


@blueprint.post("/editor/preview")
@blueprint.arguments(get_schema(ItemDraft))
@blueprint.response(HTTPStatus.OK, get_schema(ItemDetail))
def preview_draft(draft: ItemDraft) -> ItemDetail:
    """Return what a learner would receive of a document, without saving it."""
    return preview_document(get_current_user(), draft.id, draft.document)
