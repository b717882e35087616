"""Reads the rows that release 1.0.0 wrote, after migrating them to the current revision."""

from datetime import UTC, datetime
from pathlib import Path

import flask_migrate
import pytest
from sqlalchemy import select, text

from speakbound.accounts.models import User
from speakbound.attempts.schemas import AttemptResult
from speakbound.content.schemas import CataloguePage, ItemDetail
from speakbound.database import db
from speakbound.evaluations.schemas import EvaluationView
from speakbound.serialization import dump_dataclass, load_dataclass
from speakbound.vocabulary.schemas import CardStatePage
from tests.factories.accounts import PASSWORD

RELEASE_SQL_PATH = Path(__file__).parent / "fixtures" / "releases" / "1.0.0.sql"
RELEASE_REVISION = "0002"
NOW = datetime(2027, 1, 9, 13, tzinfo=UTC)

SUBMITTED_ATTEMPT_ID = "00000000-0000-4000-8000-000000000001"
OPEN_ATTEMPT_ID = "00000000-0000-4000-8000-000000000002"
SPOKEN_RESPONSE_ID = "00000000-0000-4000-8000-000000000013"
ESSAY_RESPONSE_ID = "00000000-0000-4000-8000-000000000014"
INTERVIEW_RESPONSE_ID = "00000000-0000-4000-8000-000000000015"
READ_ALOUD_RESPONSE_ID = "00000000-0000-4000-8000-000000000016"
DRAFT_ITEM_ID = "00000000-0000-4000-8000-000000000021"


def recreate_schema(revision):
    db.session.rollback()
    db.session.execute(text("DROP SCHEMA public CASCADE; CREATE SCHEMA public"))
    db.session.commit()
    # Pooled connections hold prepared statements for the dropped tables.
    db.engine.dispose()
    flask_migrate.upgrade(revision=revision)


@pytest.fixture(scope="module")
def upgraded_app(migrated_app):
    with migrated_app.app_context():
        recreate_schema(RELEASE_REVISION)
        with db.engine.begin() as connection:
            connection.connection.cursor().execute(RELEASE_SQL_PATH.read_text(encoding="utf-8"))
        flask_migrate.upgrade()
    yield migrated_app
    with migrated_app.app_context():
        recreate_schema("head")


@pytest.fixture
def app(upgraded_app, enqueued_jobs, time_machine):
    """Overrides the fixture that empties the tables, because these tests share their rows."""
    time_machine.move_to(NOW)
    with upgraded_app.app_context():
        yield upgraded_app


@pytest.fixture
def learner(app):
    return sign_in_user(app, "learner@example.com")


def sign_in_user(app, email):
    client = app.test_client()
    client.sign_in(db.session.scalars(select(User).where(User.email == email)).one())
    return client


def get_json(client, url, view_class=None):
    """Pass `view_class` for a route that returns stored JSON without a schema.

    The round trip fails on a stored field that `view_class` lacks, and on the reverse.
    """
    response = client.get(url)
    assert response.status_code == 200
    if view_class is not None:
        assert dump_dataclass(load_dataclass(view_class, response.json)) == response.json
    return response.json


def test_password_signs_in(anonymous_client):
    credentials = {"email": "learner@example.com", "password": PASSWORD}

    assert anonymous_client.post("/auth/login", json=credentials).status_code == 200


def test_profile_keeps_its_goal(learner):
    profile = get_json(learner, "/profile")

    assert (profile["goal"], profile["targetScore"]) == ("ielts", 7)


def test_subscription_grants_access(learner):
    status = get_json(learner, "/subscriptions/status")

    assert (status["plan"], status["accessLevel"]) == ("FULL_1Y", "full")


def test_every_published_item_opens(learner):
    summaries = get_json(learner, "/content", CataloguePage)["items"]

    items = [get_json(learner, f"/items/{summary['id']}", ItemDetail) for summary in summaries]

    assert [item["title"] for item in items] == [
        "Campus words",
        "The meeting",
        "Opening hours",
        "Cooking",
        "Public transport",
        "Daily life",
    ]


def test_submitted_attempt_keeps_its_result(learner):
    result = get_json(learner, f"/attempts/{SUBMITTED_ATTEMPT_ID}", AttemptResult)

    assert result["score"]["value"] == 5.5
    assert [review["marks"] for review in result["reviews"]] == [[True], [False]]


def test_open_attempt_keeps_its_position_and_answer(learner):
    attempt = get_json(learner, f"/attempts/{OPEN_ATTEMPT_ID}", AttemptResult)

    assert attempt["position"] == {"sectionIndex": 0, "pageIndex": 1, "remainingSeconds": 420}
    assert [response["choice"] for response in attempt["responses"]] == [[2]]


def test_spoken_answer_keeps_its_feedback(learner):
    feedback = get_json(learner, f"/evals/{SPOKEN_RESPONSE_ID}", EvaluationView)["speaking"]

    assert (feedback["band"]["value"], feedback["pronunciation"]) == (6.5, 86)


def test_read_aloud_answer_keeps_its_drill(learner):
    feedback = get_json(learner, f"/evals/{READ_ALOUD_RESPONSE_ID}", EvaluationView)["speaking"]

    assert [drill["word"] for drill in feedback["drills"]] == ["rice"]


def test_essay_keeps_its_feedback(learner):
    feedback = get_json(learner, f"/evals/{ESSAY_RESPONSE_ID}", EvaluationView)["writing"]

    assert (feedback["bandOrScore"], feedback["wordCount"]) == (2.5, 59)


def test_interview_answer_keeps_its_coverage(learner):
    coverage = get_json(learner, f"/evals/{INTERVIEW_RESPONSE_ID}", EvaluationView)["coverage"]

    assert [(criterion["label"], criterion["isCovered"]) for criterion in coverage] == [
        ("Meals", True),
        ("Funding", False),
    ]


def test_speaking_trends_keep_the_flagged_phoneme(learner):
    [phoneme] = get_json(learner, "/progress/speaking?goal=ielts")["phonemes"]

    assert (phoneme["ipa"], phoneme["words"]) == ("r", ["rice"])


def test_card_keeps_its_schedule(learner):
    [card] = get_json(learner, "/cardprogress", CardStatePage)["cards"]

    assert (card["box"], card["dueAt"]) == (2, "2027-01-11T12:00:00+00:00")


def test_saved_word_keeps_its_definition(learner):
    [word] = get_json(learner, "/cardprogress", CardStatePage)["words"]

    assert (word["word"], word["entry"]["definition"]) == ("went", "Change place.")


def test_daily_plan_keeps_its_tasks(learner):
    tasks = get_json(learner, "/progress/dashboard?localDate=2027-01-09")["plan"]["tasks"]

    assert [(task["reason"], task["skill"], task["isDone"]) for task in tasks] == [
        ("unmeasured_skill", "listening", False),
        ("unmeasured_skill", "writing", True),
        ("repetition", None, True),
        ("open_mistakes", None, False),
    ]


def test_editor_draft_keeps_its_question(app):
    editor = sign_in_user(app, "editor@example.com")

    document = get_json(editor, f"/editor/items/{DRAFT_ITEM_ID}")["document"]

    assert document["sections"][0]["parts"][0]["questions"][0]["prompt"] == "Where is the lecture?"
