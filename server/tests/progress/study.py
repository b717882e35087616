"""A learner's actions and reads, through the real services."""

from datetime import UTC, datetime
from pathlib import Path
from uuid import uuid4

from speakbound.attempts.recordings import store_recording
from speakbound.attempts.service import save_attempt
from tests.factories.attempts import build_response_body, build_upload, submit_attempt
from tests.factories.content import ContentItemFactory, QuestionFactory

SPEECH_DIRECTORY = Path(__file__).parents[1] / "fixtures/speech"
CORRECT, WRONG = 1, 0


def create_test(question_count=1, **fields):
    return ContentItemFactory(questions=QuestionFactory.build_batch(question_count), **fields)


def take_test(client, choices, **item_fields):
    item = create_test(len(choices), **item_fields)
    submit_attempt(client.user, item, choices)
    return item


def record_answer(client, item, recording_name, attempt=None, **response_fields):
    """Add a recording to `attempt`, or to a new attempt that stays unsubmitted."""
    body = build_response_body(item, has_recording=True, **response_fields)
    times = (
        {"started_at": attempt.started_at, "submitted_at": attempt.submitted_at} if attempt else {}
    )
    save_attempt(
        client.user, attempt.id if attempt else uuid4(), build_upload(item, [body], **times)
    )
    with (SPEECH_DIRECTORY / f"{recording_name}.m4a").open("rb") as audio_file:
        store_recording(client.user, body.id, audio_file)


def get_dashboard(client, local_date=None):
    query = {"localDate": local_date or datetime.now(UTC).date()}
    return client.get("/progress/dashboard", query_string=query).json


def get_skill_values(client):
    skills = get_dashboard(client)["skills"]
    return {entry["skill"]: entry["score"]["value"] for entry in skills if entry["score"]}
