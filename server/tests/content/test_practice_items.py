import pytest
from sqlalchemy import delete

from speakbound.accounts.models import User
from speakbound.content.documents.item import Passage
from speakbound.content.models import ContentItem
from speakbound.content.practice_items import create_practice_item
from speakbound.database import db
from speakbound.enums import Plan, Section
from tests.factories.attempts import submit_attempt
from tests.factories.content import ContentItemFactory, QuestionFactory, build_section

PASSAGE = Passage(paragraphs=["The meeting moved to the library."])


@pytest.fixture
def owner(create_client):
    return create_client()


@pytest.fixture
def question(app):
    section = build_section(Section.READING, QuestionFactory.build_batch(3), passage=PASSAGE)
    return ContentItemFactory(sections=[section]).revision.questions[1]


@pytest.fixture
def item(owner, question):
    return create_practice_item(owner.user.id, "Mistakes", [question])


def test_copy_comes_with_its_passage(owner, item, question):
    [part] = owner.get(f"/items/{item.id}").json["sections"][0]["parts"]

    assert part["passage"]["paragraphs"] == PASSAGE.paragraphs
    assert [copy["prompt"] for copy in part["questions"]] == [question.document.prompt]


def test_copy_of_a_copy_keeps_the_first_origin(owner, item, question):
    second_item = create_practice_item(owner.user.id, "Mistakes", item.revision.questions)

    assert second_item.revision.questions[0].origin_id == question.id


def test_owner_without_a_plan_is_scored(owner, item):
    assert submit_attempt(owner.user, item, choices=[1]).correct_count == 1


def test_item_is_not_in_the_catalogue(owner, item):
    assert str(item.id) not in owner.get("/content").text


def test_another_learner_cannot_open_the_item(create_client, item):
    assert create_client(plan=Plan.FULL_1Y).get(f"/items/{item.id}").status_code == 404


def test_item_is_deleted_with_its_owner(owner, item):
    submit_attempt(owner.user, item, choices=[1])

    db.session.execute(delete(User))

    assert db.session.get(ContentItem, item.id, populate_existing=True) is None
