from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from speakbound.content import publishing
from speakbound.content.enums import ItemKind, ItemStatus
from speakbound.content.practice_items import create_practice_item
from speakbound.editor import items
from speakbound.enums import Plan
from speakbound.serialization import dump_dataclass
from tests.factories.attempts import AttemptFactory
from tests.factories.content import ContentItemFactory, ItemDocumentFactory


def create_scheduled_item(delay=timedelta(days=1), status=ItemStatus.DRAFT, **fields):
    item = ContentItemFactory(status=status, **fields)
    return publishing.schedule_item(item.id, datetime.now(UTC) + delay, item.version)


def build_draft(**fields):
    return {"id": uuid4(), "document": dump_dataclass(ItemDocumentFactory(**fields))}


def save_title(client, item, title, version=1):
    document = dump_dataclass(item.revision.document) | {"title": title}
    return client.put(f"/items/{item.id}", json={"version": version, "document": document})


def list_titles(client, path="/editor/items", **query):
    return [item["title"] for item in client.get(path, query_string=query).json["items"]]


def list_calendar_titles(client):
    starts_at = datetime.now(UTC) - timedelta(hours=1)
    return list_titles(client, "/editor/calendar", startsAt=starts_at.isoformat())


@pytest.mark.parametrize("status", ["draft", "scheduled", "published", "retired"])
def test_list_has_only_the_items_of_its_status(editor, status):
    create_scheduled_item(title="scheduled")
    for item_status in ItemStatus:
        ContentItemFactory(title=item_status.value, status=item_status)

    assert list_titles(editor, status=status) == [status]


@pytest.mark.parametrize(
    ("search", "expected"),
    [("REEF", ["Coral reefs"]), ("biology coral", ["Coral reefs"]), ("%", ["100% cotton"])],
)
def test_search_matches_each_term_in_the_title_or_topic(editor, search, expected):
    ContentItemFactory(title="Coral reefs", topic="Biology")
    ContentItemFactory(title="100% cotton", topic="Biology")

    assert list_titles(editor, status="published", search=search) == expected


@pytest.mark.parametrize(("status", "expected"), [("scheduled", "123"), ("published", "321")])
def test_cursor_continues_the_list_in_order(editor, monkeypatch, status, expected):
    monkeypatch.setattr(items, "ITEM_PAGE_SIZE", 2)
    for day in (1, 2, 3):
        create_scheduled_item(timedelta(days=day), ItemStatus.PUBLISHED, title=str(day))

    cursor = editor.get(f"/editor/items?status={status}").json["nextCursor"]

    titles = list_titles(editor, status=status) + list_titles(editor, status=status, **cursor)
    assert titles == list(expected)


@pytest.fixture
def practice_item(editor):
    questions = ContentItemFactory(title="Shared").revision.questions
    return create_practice_item(editor.user.id, "Mistakes", questions)


def test_private_practice_item_is_not_listed(editor, practice_item):
    assert list_titles(editor, status="published") == ["Shared"]


def test_private_practice_item_cannot_be_opened(editor, practice_item):
    assert editor.get(f"/editor/items/{practice_item.id}").status_code == 404


def test_calendar_lists_releases_from_its_start_to_its_last_day(editor):
    ContentItemFactory(title="Yesterday", published_at=datetime.now(UTC) - timedelta(days=1))
    ContentItemFactory(title="Today")
    create_scheduled_item(title="Tomorrow")
    create_scheduled_item(timedelta(days=60), title="Later")

    assert list_calendar_titles(editor) == ["Today", "Tomorrow"]


def test_calendar_omits_a_scheduled_edit(editor):
    last_week = datetime.now(UTC) - timedelta(weeks=1)
    create_scheduled_item(status=ItemStatus.PUBLISHED, published_at=last_week)

    assert list_calendar_titles(editor) == []


def test_published_item_enters_the_catalogue(editor, create_client):
    item = editor.post("/items", json=build_draft(title="Coral reefs")).json

    editor.post(f"/items/{item['id']}/publish", json={"version": item["version"]})

    assert list_titles(create_client(), "/content") == ["Coral reefs"]


def test_periodic_task_dates_an_item_at_its_scheduled_instant(app, editor, create_client):
    item = ContentItemFactory(status=ItemStatus.DRAFT)
    scheduled_at = datetime.now(UTC) + timedelta(days=2)
    body = {"version": item.version, "scheduledAt": scheduled_at.isoformat()}
    editor.post(f"/items/{item.id}/schedule", json=body)

    with time_machine.travel(scheduled_at + timedelta(seconds=40)):
        app.extensions["celery"].tasks["content.publish_due_items"]()
        [summary] = create_client().get("/content").json["items"]

    assert summary["publishedAt"] == scheduled_at.isoformat()


def test_conflicting_save_is_refused(editor, create_client):
    item = ContentItemFactory()
    save_title(create_client(is_editor=True), item, "First")

    response = save_title(editor, item, "Second")

    assert (response.status_code, response.json["code"]) == (409, "edit_conflict")


def test_conflicting_save_keeps_the_first(editor, create_client):
    item = ContentItemFactory()
    save_title(create_client(is_editor=True), item, "First")

    save_title(editor, item, "Second")

    assert editor.get(f"/editor/items/{item.id}").json["document"]["title"] == "First"


@pytest.mark.parametrize("action", ["publish", "retire"])
def test_running_attempt_keeps_its_revision(editor, create_client, action):
    learner = create_client(plan=Plan.FULL_1Y)
    item = ContentItemFactory(title="Original")
    attempt = AttemptFactory(user_id=learner.user.id, item=item)
    version = save_title(editor, item, "Edited").json["version"]

    response = editor.post(f"/items/{item.id}/{action}", json={"version": version})

    assert response.status_code == 200
    assert learner.get(f"/attempts/{attempt.id}/item").json["title"] == "Original"


def test_validation_names_the_field_of_an_unsaved_document(editor):
    response = editor.post("/editor/validation", json=build_draft(title=""))

    assert response.json["errors"] == [{"path": "title", "message": "Enter a title."}]


def test_word_tutorial_needs_its_word(editor):
    response = editor.post("/editor/validation", json=build_draft(kind=ItemKind.TUTORIAL))

    assert [error["path"] for error in response.json["errors"]] == ["words"]


def test_preview_has_no_answer_key(editor):
    preview = editor.post("/editor/preview", json=build_draft()).json

    [question] = preview["sections"][0]["parts"][0]["questions"]
    assert "solutions" not in question
