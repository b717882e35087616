from uuid import uuid4

import pytest

from speakbound.attempts.service import save_attempt
from speakbound.content.documents.question import RubricCriterion
from speakbound.content.enums import ItemKind
from speakbound.enums import InterviewType, TaskType
from tests.factories.attempts import build_response_body, build_upload
from tests.factories.content import (
    ContentItemFactory,
    EssayQuestionFactory,
    SpeakingQuestionFactory,
)
from tests.factories.evaluations import EvaluationFactory
from tests.speech_fixtures import COOKING_TEXT, create_silence

ROUTES = [("GET", ""), ("POST", "/retry"), ("PUT", "/transcript")]
ESSAY_TEXT = (
    "Public transport should be free because many people cannot afford a car. My brother have to "
    "spend a tenth of his salary on bus tickets. Free buses would also reduce traffic and "
    "pollution in large cities, although taxes would have to rise to pay for them."
)


def test_evaluation_is_pending_until_its_job_runs(client, upload_answer):
    evaluation = client.get(f"/evals/{upload_answer()}").json

    assert (evaluation["status"], evaluation["speaking"]) == ("pending", None)


def test_recording_gets_a_transcript_scores_and_a_rephrase(client, upload_answer, run_jobs):
    response_id = upload_answer()
    run_jobs()

    evaluation = client.get(f"/evals/{response_id}").json

    assert evaluation["transcript"] == COOKING_TEXT
    assert "is cheaper" in evaluation["rephrase"]
    assert 0 < evaluation["accuracy"] < evaluation["pronunciation"] <= 100


def test_finished_evaluation_scores_the_attempt(client, upload_answer, run_jobs):
    response_id = upload_answer()
    run_jobs()

    evaluation = client.get(f"/evals/{response_id}").json
    attempt = client.get(f"/attempts/{evaluation['attemptId']}").json

    assert (attempt["state"], attempt["score"]["value"]) == ("scored", evaluation["bandOrScore"])


def test_silent_recording_has_a_reason_and_no_score(client, upload_answer, run_jobs):
    response_id = upload_answer(create_silence(4))
    run_jobs()

    evaluation = client.get(f"/evals/{response_id}").json

    assert (evaluation["status"], evaluation["unscorableReason"]) == ("done", "silence")
    assert evaluation["pronunciation"] is evaluation["transcript"] is None


def test_new_recording_shows_the_previous_scores(client, upload_answer, run_jobs):
    first_id = upload_answer()
    second_id = upload_answer(version=2)
    run_jobs()

    previous_scores = client.get(f"/evals/{second_id}").json["previousScores"]

    assert previous_scores["responseId"] == str(first_id)


def test_drill_is_scored_against_its_text_without_a_band(client, upload_answer, run_jobs):
    response_id = upload_answer(reference_text=COOKING_TEXT)
    run_jobs()

    evaluation = client.get(f"/evals/{response_id}").json

    assert (evaluation["accuracy"], evaluation["bandOrScore"]) == (100, None)


def test_interview_answer_reports_criterion_coverage(client, upload_answer, run_jobs):
    criteria = [
        RubricCriterion(label="Say who cooks", cues=["cook dinner"], follow_up="Who cooks?"),
        RubricCriterion(label="Give a budget", cues=["<amount>"], follow_up="What does it cost?"),
    ]
    question = SpeakingQuestionFactory(
        task_type=TaskType.INTERVIEW_QUESTION, rubric_criteria=criteria
    )
    item = ContentItemFactory(
        kind=ItemKind.TUTORIAL,
        interview_type=InterviewType.VISA,
        questions=[question],
        is_free_sample=True,
    )
    response_id = upload_answer(item=item)
    run_jobs()

    coverage = client.get(f"/evals/{response_id}").json["coverage"]

    assert [criterion["isCovered"] for criterion in coverage] == [True, False]


def test_essay_gets_a_band_and_corrections(client, run_jobs):
    item = ContentItemFactory(questions=[EssayQuestionFactory()], is_free_sample=True)
    body = build_response_body(item, text=ESSAY_TEXT)
    save_attempt(client.user, uuid4(), build_upload(item, [body], is_submitted=True))
    run_jobs()

    evaluation = client.get(f"/evals/{body.id}").json

    assert 0 < evaluation["bandOrScore"] <= 9
    assert "brother has" in evaluation["writing"]["revision"]["correctedText"]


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
