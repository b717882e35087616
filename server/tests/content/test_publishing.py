from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from speakbound.content import publishing
from speakbound.content.documents.track import Track, TrackLine
from speakbound.content.enums import ItemStatus
from speakbound.content.errors import EditConflictError, InvalidItemError
from speakbound.enums import Tier
from speakbound.errors import InvalidInputError
from tests.factories.content import ContentItemFactory, ItemDocumentFactory, SpeakingQuestionFactory

pytestmark = pytest.mark.usefixtures("app")


def edit_item(item, **changes):
    document = replace(publishing.get_working_document(item), **changes)
    return publishing.save_draft(item.id, document, item.version)


def create_scheduled_item():
    item = publishing.create_draft(ItemDocumentFactory())
    return publishing.schedule_item(item.id, datetime.now(UTC) + timedelta(days=1), item.version)


def test_publishing_an_incomplete_draft_names_each_field():
    item = publishing.create_draft(ItemDocumentFactory(title="", questions=[]))

    with pytest.raises(InvalidItemError) as failure:
        publishing.publish_item(item.id, item.version)

    assert [error.path for error in failure.value.field_errors] == ["title", "sections"]


def test_repeated_creation_changes_nothing():
    document, item_id = ItemDocumentFactory(), uuid4()
    version = publishing.create_draft(document, item_id).version

    assert publishing.create_draft(document, item_id).version == version


def test_save_over_a_newer_version_is_a_conflict():
    item = publishing.create_draft(ItemDocumentFactory())
    stale_version = item.version
    edit_item(item, title="First editor")

    with pytest.raises(EditConflictError):
        publishing.save_draft(item.id, ItemDocumentFactory(title="Second editor"), stale_version)


def test_draft_does_not_change_the_published_item():
    item = ContentItemFactory(tier=Tier.BASIC)
    revision_id = item.revision_id

    edit_item(item, tier=Tier.FULL)

    assert (item.tier, item.revision_id) == (Tier.BASIC, revision_id)


def test_publishing_an_edit_leaves_the_old_revision_unchanged():
    item = ContentItemFactory(title="Old")
    old_revision = item.revision

    publishing.publish_item(item.id, edit_item(item, title="New").version)

    assert (old_revision.document.title, item.revision.document.title) == ("Old", "New")


def test_publishing_an_edit_keeps_the_publication_date():
    published_at = datetime(2026, 1, 7, tzinfo=UTC)
    item = ContentItemFactory(published_at=published_at)

    publishing.publish_item(item.id, edit_item(item, title="New").version)

    assert item.published_at == published_at


def test_second_free_sample_of_a_group_is_refused():
    ContentItemFactory(is_free_sample=True)

    errors = publishing.list_publish_errors(uuid4(), ItemDocumentFactory(is_free_sample=True))

    assert [error.path for error in errors] == ["isFreeSample"]


def test_changing_a_sample_answer_removes_its_synthesised_audio():
    audio = Track(lines=[TrackLine(text="The old answer.")], media_key="content/audio/old.m4a")
    question = SpeakingQuestionFactory(sample_answer="The new answer.", sample_audio=audio)
    item = ContentItemFactory()

    publishing.save_draft(item.id, ItemDocumentFactory(questions=[question]), item.version)

    [saved_question] = publishing.get_working_document(item).sections[0].parts[0].questions
    assert saved_question.sample_audio is None


@pytest.mark.parametrize(
    ("offset_seconds", "expected"), [(-1, ItemStatus.DRAFT), (0, ItemStatus.PUBLISHED)]
)
def test_scheduled_item_is_published_when_due(offset_seconds, expected):
    item = create_scheduled_item()

    with time_machine.travel(item.scheduled_at + timedelta(seconds=offset_seconds), tick=False):
        publishing.publish_due_items()

    assert item.status is expected


def test_schedule_in_the_past_is_refused():
    item = publishing.create_draft(ItemDocumentFactory())

    with pytest.raises(InvalidInputError):
        publishing.schedule_item(item.id, datetime.now(UTC) - timedelta(minutes=1), item.version)


def test_invalid_edit_cancels_the_schedule():
    assert edit_item(create_scheduled_item(), title="").scheduled_at is None


def test_retiring_cancels_the_schedule():
    item = create_scheduled_item()

    assert publishing.retire_item(item.id, item.version).scheduled_at is None
