from itertools import permutations
from uuid import uuid4

import pytest

from tests.factories.vocabulary import (
    DAY,
    HOUR,
    NOW,
    build_review,
    build_saved_word,
    create_card_ids,
    upload_changes,
)
from tests.queries import record_queries


def pull_card(client):
    [card] = client.get("/cardprogress").json["cards"]
    return card


def test_latest_review_wins_in_any_order_of_arrival(create_client, card_id):
    reviews = [build_review(card_id, box, NOW - box * HOUR) for box in (1, 2, 3)]

    for ordered_reviews in permutations(reviews):
        client = create_client()
        for review in ordered_reviews:
            upload_changes(client, review)

        assert pull_card(client)["box"] == 1


def test_phone_with_the_earlier_review_receives_the_later_one(client, card_id):
    upload_changes(client, build_review(card_id, box=3))

    response = upload_changes(client, build_review(card_id, box=1, changed_at=NOW - HOUR))

    assert response.json["cards"][0]["box"] == 3


@pytest.mark.parametrize("clock_error", [400 * DAY, -400 * DAY])
def test_wrong_clock_is_corrected(client, card_id, clock_error):
    device_time = NOW + clock_error

    upload_changes(
        client, build_review(card_id, changed_at=device_time - HOUR), sent_at=device_time
    )

    assert pull_card(client)["dueAt"] == (NOW - HOUR + 2 * DAY).isoformat()


def test_review_dated_in_the_future_does_not_block_later_ones(client, card_id, time_machine):
    upload_changes(client, build_review(card_id, box=5, changed_at=NOW + 400 * DAY))
    time_machine.shift(HOUR)

    upload_changes(client, build_review(card_id, 1, NOW + HOUR), sent_at=NOW + HOUR)

    assert pull_card(client)["box"] == 1


def test_review_replaces_its_predecessor_after_the_clock_was_set_back(client, card_id):
    first_review = build_review(card_id, box=2)
    upload_changes(client, first_review)

    upload_changes(client, build_review(card_id, 3, NOW - 400 * DAY, first_review))

    assert pull_card(client)["box"] == 3


def test_undo_survives_a_delayed_duplicate_of_its_review(client, card_id):
    review = build_review(card_id)
    upload_changes(client, review)
    upload_changes(client, build_review(card_id, None, NOW - DAY, review))

    upload_changes(client, review)

    assert pull_card(client)["box"] is None


def test_undo_on_a_wrong_clock_restores_the_due_date(client, card_id):
    undo = build_review(card_id, changed_at=NOW - DAY, usesServerClock=True)

    upload_changes(client, undo, sent_at=NOW + 400 * DAY)

    assert pull_card(client)["dueAt"] == undo["dueAt"]


def test_unknown_card_does_not_block_the_others(client, card_id):
    upload_changes(client, build_review(str(uuid4())), build_review(card_id))

    assert pull_card(client)["cardId"] == card_id


@pytest.mark.parametrize("fields", [{"box": 6}, {"dueAt": None}])
def test_invalid_schedule_is_refused(client, card_id, fields):
    assert upload_changes(client, build_review(card_id, **fields)).status_code == 422


def test_pull_omits_other_learners_changes(client, create_client, card_id):
    upload_changes(client, build_review(card_id), words=[build_saved_word()])

    page = create_client().get("/cardprogress").json

    assert page == {"cards": [], "words": [], "nextSince": 0, "hasMore": False}


def test_pages_cover_each_change_once(client, card_id, monkeypatch):
    monkeypatch.setattr("speakbound.vocabulary.views.PAGE_SIZE", 2)
    upload_changes(client, build_review(card_id), words=[build_saved_word("first")])
    upload_changes(client, words=[build_saved_word("second")])

    first_page = client.get("/cardprogress").json
    last_page = client.get(f"/cardprogress?since={first_page['nextSince']}").json

    assert [
        (len(page["cards"]), [word["word"] for word in page["words"]], page["hasMore"])
        for page in (first_page, last_page)
    ] == [(1, ["first"], True), (0, ["second"], False)]


def test_review_dates_count_for_the_streak(client):
    upload_changes(client, reviewDates=["2027-03-09", "2027-03-10"])

    calendar = client.get("/progress/calendar?localDate=2027-03-10&year=2027&month=3").json

    assert calendar["streakLength"] == 2


@pytest.mark.parametrize("card_count", [1, 10])
def test_query_counts_do_not_grow_with_the_batch(client, card_count):
    reviews = [build_review(card_id) for card_id in create_card_ids(card_count)]
    words = [build_saved_word(f"word{index}") for index in range(card_count)]

    with record_queries() as upload_statements:
        upload_changes(client, *reviews, words=words)
    with record_queries() as pull_statements:
        client.get("/cardprogress")

    assert (len(upload_statements), len(pull_statements)) == (11, 4)
