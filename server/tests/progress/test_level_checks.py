"""The committed level checks, answered with their keys and one sample recording."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest

from dev.history.answers import create_answers
from speakbound.attempts.recordings import store_recording
from speakbound.attempts.service import save_attempt
from speakbound.content.documents.traversal import list_lexicon_keys
from speakbound.content.files import list_item_paths, load_item_files
from speakbound.content.models import ContentItem
from speakbound.content.revisions import publish_document
from speakbound.database import db
from speakbound.enums import Section
from speakbound.media.storage import get_media_path
from tests.factories.attempts import build_response_body, build_upload
from tests.factories.content import LexiconEntryFactory
from tests.progress.study import create_test, get_dashboard


def publish_committed_item(slug):
    paths = [path for path in list_item_paths() if path.stem == slug]
    [item_file] = load_item_files(paths, paths).files
    for key in list_lexicon_keys(item_file.document):
        LexiconEntryFactory(key=key)
    item = ContentItem(id=uuid4())
    publish_document(item, item_file.document, datetime.now(UTC))
    db.session.commit()
    return item


def submit_answers(user, item):
    questions = item.revision.questions
    spoken = next((question for question in questions if question.document.sample_audio), None)
    responses = create_answers(questions, share=0.6)
    if spoken:
        responses.append(build_response_body(item, spoken.index, has_recording=True))
    save_attempt(user, uuid4(), build_upload(item, responses, is_submitted=True))
    if spoken:
        with get_media_path(spoken.document.sample_audio.media_key).open("rb") as audio_file:
            store_recording(user, responses[-1].id, audio_file)


@pytest.mark.parametrize(
    ("slug", "expected_skill_count"),
    [
        ("ielts-level-check", 3),
        ("toefl-level-check", 3),
        ("gre-level-check", 2),
        ("visa-first-interview", 4),
        ("job-first-interview", 4),
        ("phd-first-interview", 4),
    ],
)
def test_level_check_gives_a_free_learner_a_first_estimate(
    create_client, run_jobs, slug, expected_skill_count
):
    item = publish_committed_item(slug)
    client = create_client(goal=item.goal)

    submit_answers(client.user, item)
    run_jobs()

    dashboard = get_dashboard(client)
    assert dashboard["overall"]["score"] is not None
    assert sum(skill["score"] is not None for skill in dashboard["skills"]) == expected_skill_count


def test_plan_uses_a_speaking_score_that_arrives_after_the_first_request(client, run_jobs):
    create_test(section=Section.SPEAKING, is_free_sample=True)
    submit_answers(client.user, publish_committed_item("ielts-level-check"))
    get_dashboard(client)

    run_jobs()

    tasks = get_dashboard(client)["plan"]["tasks"]
    [reason] = [task["reason"] for task in tasks if task["item"] and not task["isDone"]]
    assert reason != "unmeasured_skill"
