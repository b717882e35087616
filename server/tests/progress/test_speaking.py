import pytest

from speakbound.content.documents.question import RubricCriterion
from speakbound.content.enums import ItemKind
from speakbound.enums import Goal, InterviewType, TaskType
from tests.factories.content import ContentItemFactory, SpeakingQuestionFactory
from tests.progress.study import get_dashboard, get_skill_values, record_answer

RICE_SENTENCE = "In my family we eat rice with vegetables almost every day."


def create_speaking_test():
    return ContentItemFactory(questions=[SpeakingQuestionFactory()])


def get_trends(client):
    return client.get("/progress/speaking?goal=ielts").json


def test_free_answer_starts_the_trends(client, run_jobs):
    record_answer(client, create_speaking_test(), "cooking")
    run_jobs()

    skills = [trend["estimate"]["skill"] for trend in get_trends(client)["measures"]]

    assert skills == ["pronunciation", "fluency", "accuracy"]


def test_phoneme_flagged_twice_leads_to_a_drill_of_its_word(client, run_jobs):
    for _ in range(2):
        record_answer(client, create_speaking_test(), "lice", reference_text=RICE_SENTENCE)
    run_jobs()

    [phoneme] = get_trends(client)["phonemes"]

    assert (phoneme["ipa"], phoneme["answerCount"]) == ("r", 2)
    assert "rice" in phoneme["drillText"]


def test_reading_aloud_stays_out_of_the_trends(client, run_jobs):
    record_answer(client, create_speaking_test(), "lice", reference_text=RICE_SENTENCE)
    run_jobs()

    assert get_trends(client)["measures"] == []


@pytest.fixture
def interviewee(create_client, run_jobs):
    """A learner whose one interview answer covers one of its two criteria."""
    client = create_client(goal=Goal.JOB)
    criteria = [
        RubricCriterion(label="Say what you do", cues=["cook dinner"], follow_up="What else?"),
        RubricCriterion(label="Name a sport", cues=["football"], follow_up="Any sport?"),
    ]
    question = SpeakingQuestionFactory(
        task_type=TaskType.INTERVIEW_QUESTION, rubric_criteria=criteria
    )
    item = ContentItemFactory(
        kind=ItemKind.TUTORIAL,
        interview_type=InterviewType.JOB,
        questions=[question],
        is_free_sample=True,
    )

    record_answer(client, item, "cooking")
    run_jobs()
    return client


def test_interview_goal_is_estimated_by_delivery(interviewee):
    overall = get_dashboard(interviewee)["overall"]

    assert (overall["skill"], overall["score"]["band"]) == ("delivery", None)


def test_coverage_is_the_share_of_covered_criteria(interviewee):
    assert get_skill_values(interviewee)["coverage"] == 50
