import pytest

from speakbound.content.enums import ItemKind
from speakbound.enums import InterviewType, TaskType
from tests.factories.content import ContentItemFactory, SpeakingQuestionFactory

LONG_SAMPLE_ANSWER = "I led the project. " * 30


@pytest.fixture
def evaluate_short_answer(client, upload_answer, run_jobs):
    def evaluate_answer(interview_type, sample_answer=LONG_SAMPLE_ANSWER):
        question = SpeakingQuestionFactory(
            task_type=TaskType.INTERVIEW_QUESTION, resp_sec=120, sample_answer=sample_answer
        )
        item = ContentItemFactory(
            kind=ItemKind.TUTORIAL,
            exam=None,
            interview_type=interview_type,
            questions=[question],
            is_free_sample=True,
        )
        response_id = upload_answer(item=item)
        run_jobs()
        return client.get(f"/evals/{response_id}").json["speaking"]

    return evaluate_answer


def test_short_visa_answer_is_not_judged_on_length(evaluate_short_answer):
    feedback = evaluate_short_answer(InterviewType.VISA)

    assert "content" not in [advice["category"] for advice in feedback["advice"]]
    assert (feedback["vocabulary"], feedback["band"]) == (None, None)


def test_short_job_answer_is_asked_for_more(evaluate_short_answer):
    feedback = evaluate_short_answer(InterviewType.JOB)

    assert feedback["advice"][0]["title"] == "Say more"


def test_job_answer_as_long_as_its_sample_is_long_enough(evaluate_short_answer):
    feedback = evaluate_short_answer(InterviewType.JOB, sample_answer="I led the project.")

    assert "Say more" not in [advice["title"] for advice in feedback["advice"]]
