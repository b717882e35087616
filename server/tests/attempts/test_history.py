from datetime import UTC, datetime

import pytest

from speakbound.attempts import best_scores, history
from speakbound.attempts.enums import AttemptState
from speakbound.attempts.schemas import AttemptPage, AttemptResult, BestScorePage
from speakbound.enums import Goal, Section
from speakbound.serialization import dump_dataclass, load_dataclass
from tests.attempts.device import Device
from tests.factories.attempts import AttemptFactory, submit_attempt
from tests.factories.content import (
    ClozeQuestionFactory,
    ContentItemFactory,
    QuestionFactory,
    SpeakingQuestionFactory,
    create_track,
)
from tests.queries import record_queries


def list_attempt_ids(page):
    return [attempt["id"] for attempt in page["attempts"]]


@pytest.mark.parametrize(
    ("path", "data_class"),
    [("/attempts", AttemptPage), ("/attempts/{}", AttemptResult), ("/best-scores", BestScorePage)],
)
def test_body_matches_its_schema(client, device, path, data_class):
    device.submit_attempt(device.build_response(choice=[1]))

    body = client.get(path.format(device.attempt_id)).json

    assert dump_dataclass(load_dataclass(data_class, body)) == body


def test_solutions_are_withheld_until_submission(device):
    device.save_attempt(device.build_response(choice=[0]))

    assert device.get_result()["reviews"] == []


def test_review_covers_unanswered_questions(device):
    device.submit_attempt(device.build_response(1, choice=[1]))

    assert [review["marks"] for review in device.get_result()["reviews"]] == [[False], [True]]


def test_review_of_an_unanswered_question_has_its_answer_key(device):
    device.submit_attempt(device.build_response(1, choice=[1]))

    assert device.get_result()["reviews"][0]["solutions"][0]["answerKey"] == [1]


def test_result_links_the_sample_audio(client):
    audio = create_track("The sample.")
    device = Device(
        client, ContentItemFactory(questions=[SpeakingQuestionFactory(sample_audio=audio)])
    )
    device.submit_attempt()

    assert [link["key"] for link in device.get_result()["media"]] == [audio.media_key]


def test_accuracy_is_reported_by_task_type(client):
    item = ContentItemFactory(questions=[*QuestionFactory.build_batch(2), ClozeQuestionFactory()])
    attempt = submit_attempt(client.user, item, choices=[1, 0])

    rows = client.get(f"/attempts/{attempt.id}").json["taskTypes"]

    assert [(row["taskType"], row["correctCount"], row["markCount"]) for row in rows] == [
        ("multiple_choice", 1, 2),
        ("sentence_completion", 0, 1),
    ]


def test_previous_score_comes_from_the_same_section(client, device):
    submit_attempt(client.user, ContentItemFactory(section=Section.READING), choices=[1])
    submit_attempt(client.user, ContentItemFactory(section=Section.LISTENING), choices=[0])

    device.submit_attempt()

    assert device.get_result()["previousScore"] == 9


def test_best_score_is_the_highest_of_an_item(client, device):
    for choices in ([1, 0], [1, 1], [0, 0]):
        submit_attempt(client.user, device.item, choices)

    assert [score["correctCount"] for score in client.get("/best-scores").json["scores"]] == [2]


def test_unfinished_attempt_has_no_best_score(client, device):
    device.save_attempt()

    assert client.get("/best-scores").json["scores"] == []


def test_best_scores_are_paged_by_item(client, monkeypatch):
    monkeypatch.setattr(best_scores, "PAGE_SIZE", 2)
    items = ContentItemFactory.create_batch(3)
    for item in items * 2:
        submit_attempt(client.user, item)

    first_page = client.get("/best-scores").json
    last_page = client.get("/best-scores", query_string={"cursor": first_page["nextCursor"]}).json

    listed_ids = [score["itemId"] for score in first_page["scores"] + last_page["scores"]]
    assert listed_ids == sorted(str(item.id) for item in items)
    assert last_page["nextCursor"] is None


def test_paging_loses_no_attempt_started_at_the_same_instant(client, monkeypatch):
    monkeypatch.setattr(history, "ATTEMPT_PAGE_SIZE", 2)
    attempts = AttemptFactory.create_batch(3, user_id=client.user.id, started_at=datetime.now(UTC))

    first_page = client.get("/attempts").json
    last_page = client.get("/attempts", query_string={"cursor": first_page["nextCursor"]}).json

    listed_ids = list_attempt_ids(first_page) + list_attempt_ids(last_page)
    assert sorted(listed_ids) == sorted(str(attempt.id) for attempt in attempts)
    assert last_page["nextCursor"] is None


def test_list_omits_the_attempts_of_other_learners(client):
    AttemptFactory()

    assert list_attempt_ids(client.get("/attempts").json) == []


def test_list_is_filtered_by_item(client):
    attempt, _ = AttemptFactory.create_batch(2, user_id=client.user.id)

    page = client.get(f"/attempts?itemId={attempt.item_id}").json

    assert list_attempt_ids(page) == [str(attempt.id)]


@pytest.mark.parametrize(
    ("name", "listed_values", "omitted_value"),
    [
        ("state", [AttemptState.IN_PROGRESS], AttemptState.SCORED),
        ("goal", [Goal.IELTS, None], Goal.TOEFL),
        ("section", [Section.READING, None], Section.LISTENING),
    ],
)
def test_list_is_filtered_by_column(client, name, listed_values, omitted_value):
    listed = [AttemptFactory(user_id=client.user.id, **{name: value}) for value in listed_values]
    AttemptFactory(user_id=client.user.id, **{name: omitted_value})

    page = client.get("/attempts", query_string={name: listed_values[0]}).json

    assert set(list_attempt_ids(page)) == {str(attempt.id) for attempt in listed}


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/attempts", 2), ("/attempts/{}", 6), ("/attempts/{}/item", 3), ("/best-scores", 2)],
)
def test_read_query_count(client, device, path, expected_count):
    submit_attempt(client.user, device.item, choices=[1, 1])
    device.submit_attempt(device.build_response(choice=[1]))

    with record_queries() as statements:
        client.get(path.format(device.attempt_id))

    assert len(statements) == expected_count


@pytest.mark.parametrize("question_count", [2, 20])
@pytest.mark.parametrize(("is_submitted", "expected_count"), [(False, 7), (True, 24)])
def test_save_query_count(client, question_count, is_submitted, expected_count):
    device = Device(
        client, ContentItemFactory(questions=QuestionFactory.build_batch(question_count))
    )
    device.save_attempt()
    responses = [device.build_response(index, choice=[1]) for index in range(0, question_count, 2)]
    body = device.build_json(*responses, version=2, is_submitted=is_submitted)

    with record_queries() as statements:
        client.put(device.url, json=body)

    assert len(statements) == expected_count


def test_upload_query_count(client, speaking_item):
    device = Device(client, speaking_item)
    recording = device.build_recording()
    device.save_attempt(recording)

    with record_queries() as statements:
        device.upload_audio(recording)

    assert len(statements) == 14
