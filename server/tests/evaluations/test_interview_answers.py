import pytest

from speakbound.content.documents.question import RubricCriterion
from speakbound.content.enums import ItemKind
from speakbound.enums import InterviewType, TaskType
from tests.factories.content import ContentItemFactory, SpeakingQuestionFactory

LONG_SAMPLE_ANSWER = "I led the project. " * 30


@pytest.fixture
def evaluate_interview_answer(evaluate_answer):
    def evaluate_for_question(interview_type, sample_answer=LONG_SAMPLE_ANSWER, **fields):
        question = SpeakingQuestionFactory(
            task_type=TaskType.INTERVIEW_QUESTION,
            resp_sec=120,
            sample_answer=sample_answer,
            **fields,
        )
        item = ContentItemFactory(
            kind=ItemKind.TUTORIAL,
            exam=None,
            interview_type=interview_type,
            questions=[question],
            is_free_sample=True,
        )
        return evaluate_answer(item=item)

    return evaluate_for_question


def test_answer_reports_criterion_coverage(evaluate_interview_answer):
    criteria = [
        RubricCriterion(label="Say who cooks", cues=["cook dinner"], follow_up="Who cooks?"),
        RubricCriterion(label="Give a budget", cues=["<amount>"], follow_up="What does it cost?"),
    ]

    coverage = evaluate_interview_answer(InterviewType.VISA, rubric_criteria=criteria)["coverage"]

    assert [criterion["isCovered"] for criterion in coverage] == [True, False]


def test_short_visa_answer_gets_no_advice_on_length(evaluate_interview_answer):
    feedback = evaluate_interview_answer(InterviewType.VISA)["speaking"]

    assert "content" not in [advice["category"] for advice in feedback["advice"]]


def test_short_visa_answer_gets_no_score_that_depends_on_length(evaluate_interview_answer):
    feedback = evaluate_interview_answer(InterviewType.VISA)["speaking"]

    assert (feedback["vocabulary"], feedback["band"]) == (None, None)


def test_short_job_answer_is_asked_for_more(evaluate_interview_answer):
    feedback = evaluate_interview_answer(InterviewType.JOB)["speaking"]

    assert feedback["advice"][0]["title"] == "Say more"


def test_job_answer_as_long_as_its_sample_is_long_enough(evaluate_interview_answer):
    feedback = evaluate_interview_answer(InterviewType.JOB, "I led the project.")["speaking"]

    assert "Say more" not in [advice["title"] for advice in feedback["advice"]]
