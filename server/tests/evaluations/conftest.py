from uuid import uuid4

import pytest

from speakbound.attempts.service import save_attempt
from speakbound.evaluations import execution
from tests.factories.attempts import build_response_body, build_upload
from tests.factories.content import ContentItemFactory, SpeakingQuestionFactory
from tests.speech_fixtures import encode_audio, load_speech


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def speaking_item(app):
    question = SpeakingQuestionFactory(prompt="Do you like to cook dinner at home?", resp_sec=15)
    return ContentItemFactory(questions=[question], is_free_sample=True)


@pytest.fixture
def upload_answer(client, speaking_item):
    """Return a function that adds a recording to one attempt and returns its response id."""
    attempt_id = uuid4()

    def upload_recording(samples=None, item=speaking_item, attempt_fields=None, **response_fields):
        body = build_response_body(item, has_recording=True, **response_fields)
        fields = {"is_submitted": True} | (attempt_fields or {})
        save_attempt(client.user, attempt_id, build_upload(item, [body], **fields))
        audio_file = encode_audio(load_speech("cooking") if samples is None else samples)
        upload = client.post(f"/responses/{body.id}/audio", data={"audio": (audio_file, "a.wav")})
        assert upload.status_code == 204
        return body.id

    return upload_recording


@pytest.fixture
def evaluate_answer(client, upload_answer, run_jobs):
    """Return a function that takes the arguments of `upload_answer` and returns the evaluation."""

    def score_upload(*arguments, **fields):
        response_id = upload_answer(*arguments, **fields)
        run_jobs()
        return client.get(f"/evals/{response_id}").json

    return score_upload


@pytest.fixture
def replace_scorer(monkeypatch):
    """Return a function that makes scoring raise `error`, or work again if it is None."""
    real_scorer = execution.score_response

    def set_error(error):
        def raise_error(*_arguments):
            raise error

        monkeypatch.setattr(execution, "score_response", raise_error if error else real_scorer)

    return set_error
