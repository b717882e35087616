from uuid import uuid4

import pytest

from speakbound.attempts.service import save_attempt
from tests.factories.attempts import build_response_body, build_upload
from tests.factories.content import ContentItemFactory, EssayQuestionFactory
from tests.factories.evaluations import EvaluationFactory
from tests.speech_fixtures import COOKING_TEXT, create_silence

ROUTES = [("GET", ""), ("POST", "/retry"), ("PUT", "/transcript")]
ESSAY_TEXT = (
    "Public transport should be free because many people cannot afford a car. My brother have to "
    "spend a tenth of his salary on bus tickets. Free buses would also reduce traffic and "
    "pollution in large cities, although taxes would have to rise to pay for them."
)


@pytest.fixture
def essay_evaluation(client, run_jobs):
    item = ContentItemFactory(questions=[EssayQuestionFactory()], is_free_sample=True)
    body = build_response_body(item, text=ESSAY_TEXT)
    save_attempt(client.user, uuid4(), build_upload(item, [body], is_submitted=True))
    run_jobs()
    return client.get(f"/evals/{body.id}").json


def test_evaluation_is_pending_until_its_job_runs(client, upload_answer):
    evaluation = client.get(f"/evals/{upload_answer()}").json

    assert (evaluation["status"], evaluation["speaking"]) == ("pending", None)


def test_recording_gets_a_transcript(evaluate_answer):
    assert evaluate_answer()["transcript"] == COOKING_TEXT


def test_recording_gets_a_rephrase(evaluate_answer):
    assert "is cheaper" in evaluate_answer()["rephrase"]


def test_grammar_error_lowers_accuracy_below_pronunciation(evaluate_answer):
    evaluation = evaluate_answer()

    assert 0 < evaluation["accuracy"] < evaluation["pronunciation"] <= 100


def test_finished_evaluation_scores_the_attempt(client, evaluate_answer):
    evaluation = evaluate_answer()

    attempt = client.get(f"/attempts/{evaluation['attemptId']}").json

    assert (attempt["state"], attempt["score"]["value"]) == ("scored", evaluation["bandOrScore"])


def test_silent_recording_finishes_with_a_reason(evaluate_answer):
    evaluation = evaluate_answer(create_silence(4))

    assert (evaluation["status"], evaluation["unscorableReason"]) == ("done", "silence")


def test_silent_recording_has_no_feedback(evaluate_answer):
    evaluation = evaluate_answer(create_silence(4))

    assert evaluation["pronunciation"] is evaluation["transcript"] is None


def test_new_recording_shows_the_previous_scores(client, upload_answer, run_jobs):
    first_id = upload_answer()
    second_id = upload_answer(version=2)
    run_jobs()

    previous_scores = client.get(f"/evals/{second_id}").json["previousScores"]

    assert previous_scores["responseId"] == str(first_id)


def test_drill_is_scored_against_its_text(evaluate_answer):
    assert evaluate_answer(reference_text=COOKING_TEXT)["accuracy"] == 100


def test_drill_gets_no_band(evaluate_answer):
    assert evaluate_answer(reference_text=COOKING_TEXT)["bandOrScore"] is None


def test_essay_gets_a_band(essay_evaluation):
    assert 0 < essay_evaluation["bandOrScore"] <= 9


def test_essay_gets_corrections(essay_evaluation):
    assert "brother has" in essay_evaluation["writing"]["revision"]["correctedText"]


@pytest.mark.parametrize("is_submitted", [False, True])
def test_sample_answer_is_shown_only_after_submission(client, upload_answer, is_submitted):
    response_id = upload_answer(attempt_fields={"is_submitted": is_submitted})

    sample_answer = client.get(f"/evals/{response_id}").json["sampleAnswer"]

    assert (sample_answer is not None) is is_submitted


def test_recording_link_serves_the_audio(client, anonymous_client, upload_answer):
    link = client.get(f"/evals/{upload_answer()}").json["recording"]

    assert len(anonymous_client.get(link["url"]).data) == link["byteCount"]


@pytest.mark.parametrize(("method", "suffix"), ROUTES)
def test_evaluation_of_another_user_is_not_found(client, method, suffix):
    path = f"/evals/{EvaluationFactory().response_id}{suffix}"

    assert client.open(path, method=method, json={"transcript": "Hello"}).status_code == 404


@pytest.mark.parametrize(("method", "suffix"), ROUTES)
def test_anonymous_request_is_unauthorized(anonymous_client, method, suffix):
    assert anonymous_client.open(f"/evals/{uuid4()}{suffix}", method=method).status_code == 401
