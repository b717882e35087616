from datetime import UTC, datetime, timedelta
from uuid import UUID

from speakbound.content.documents.question import BodyStyle, QuestionBody, Solution
from speakbound.content.enums import ItemKind
from speakbound.content.models import ContentItem
from speakbound.database import db
from speakbound.enums import Exam
from speakbound.progress.mistakes import REVIEW_QUESTION_COUNT
from tests.attempts.device import Device
from tests.factories.attempts import submit_attempt
from tests.factories.content import ClozeQuestionFactory, ContentItemFactory
from tests.progress.study import (
    CORRECT,
    WRONG,
    create_test,
    get_dashboard,
    get_skill_values,
    take_test,
)


def request_review(client):
    return client.post("/progress/mistake-reviews", json={"goal": "ielts"})


def open_review(client):
    return db.session.get_one(ContentItem, UUID(request_review(client).json["itemId"]))


def list_prompts(item):
    return [question.document.prompt for question in item.revision.questions]


def test_review_holds_the_missed_questions(client):
    item = take_test(client, [CORRECT, WRONG, WRONG])

    assert list_prompts(open_review(client)) == list_prompts(item)[1:]


def test_question_returns_until_it_is_answered_correctly(client):
    item = take_test(client, [WRONG, WRONG])

    submit_attempt(client.user, open_review(client), [CORRECT, WRONG])

    assert list_prompts(open_review(client)) == list_prompts(item)[1:]


def test_review_is_refused_once_every_mistake_is_fixed(client):
    take_test(client, [WRONG])
    submit_attempt(client.user, open_review(client), [CORRECT])

    assert request_review(client).json["code"] == "no_mistakes"


def test_repeated_request_returns_the_same_item(client):
    take_test(client, [WRONG])

    assert request_review(client).json == request_review(client).json


def test_question_missed_again_moves_behind_the_queued_ones(client):
    take_test(client, [WRONG] * REVIEW_QUESTION_COUNT)
    [waiting_prompt] = list_prompts(take_test(client, [WRONG]))
    review = open_review(client)
    assert waiting_prompt not in list_prompts(review)

    submit_attempt(client.user, review, [WRONG] * REVIEW_QUESTION_COUNT)

    assert waiting_prompt in list_prompts(open_review(client))


def test_older_attempt_that_arrives_late_reopens_no_mistake(client, clock):
    item = create_test()
    offline_time = datetime.now(UTC)
    clock.shift(timedelta(hours=1))
    submit_attempt(client.user, item, [CORRECT])

    submit_attempt(client.user, item, [WRONG], started_at=offline_time, submitted_at=offline_time)

    assert get_dashboard(client)["mistakeCount"] == 0


def test_review_changes_no_estimate(client):
    take_test(client, [CORRECT, WRONG])

    submit_attempt(client.user, open_review(client), [CORRECT])

    assert get_skill_values(client) == {"reading": 5.5}


def test_review_completes_its_task_even_if_mistakes_remain(client):
    take_test(client, [WRONG])
    assert not get_dashboard(client)["plan"]["tasks"][-1]["isDone"]

    submit_attempt(client.user, open_review(client), [WRONG])

    assert get_dashboard(client)["plan"]["tasks"][-1]["isDone"]


def test_missed_question_of_a_tutorial_is_no_mistake(client):
    take_test(client, [WRONG], kind=ItemKind.TUTORIAL, exam=Exam.IELTS)

    assert request_review(client).json["code"] == "no_mistakes"


def test_each_missed_blank_counts_as_a_mistake(client):
    question = ClozeQuestionFactory(
        body=QuestionBody(style=BodyStyle.TEXT, lines=["{{1}} {{2}} {{3}}"]),
        solutions=[Solution(accepted_text="canal")] * 3,
    )
    device = Device(client, ContentItemFactory(questions=[question]))

    device.submit_attempt(device.build_response(blank_texts=["canal", "river", ""]))

    assert get_dashboard(client)["mistakeCount"] == 2
