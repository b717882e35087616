from datetime import date, datetime, timedelta
from itertools import permutations
from zoneinfo import ZoneInfo

import pytest

from speakbound.progress.activity import record_activity
from speakbound.progress.enums import ActivityKind
from tests.factories.attempts import submit_attempt
from tests.factories.content import ContentItemFactory, SpeakingQuestionFactory
from tests.progress.study import CORRECT, create_test, get_dashboard, record_answer

SEOUL = ZoneInfo("Asia/Seoul")
LONDON = ZoneInfo("Europe/London")
LOS_ANGELES = ZoneInfo("America/Los_Angeles")


def get_calendar(client, day=10, month=3):
    query = {"localDate": date(2027, 3, day), "year": 2027, "month": month}
    return client.get("/progress/calendar", query_string=query).json


def review_cards(client, *days):
    for day in days:
        record_activity(client.user.id, date(2027, 3, day), ActivityKind.CARD_REVIEW)


@pytest.fixture
def study_at(client, clock):
    """Return a function that submits a test at a local time in March."""
    item = create_test()

    def submit_test(day, hour, zone):
        local_time = datetime(2027, 3, day, hour, tzinfo=zone)
        clock.move_to(local_time.timestamp())
        submit_attempt(client.user, item, [CORRECT], local_date=local_time.date())

    return submit_test


@pytest.fixture
def get_streak_at(client, clock):
    """Return a function that requests the dashboard at a local time in March."""

    def get_streak(day, hour, zone):
        local_time = datetime(2027, 3, day, hour, tzinfo=zone)
        clock.move_to(local_time.timestamp())
        offset_minutes = local_time.utcoffset() // timedelta(minutes=1)
        query = {"localDate": local_time.date(), "utcOffsetMinutes": offset_minutes}
        return client.get("/progress/dashboard", query_string=query).json["streakLength"]

    return get_streak


def test_two_seoul_dates_within_one_utc_date_are_two_days(client, study_at):
    study_at(11, 23, SEOUL)
    study_at(12, 7, SEOUL)

    assert get_calendar(client, day=12)["streakLength"] == 2


def test_one_los_angeles_date_across_two_utc_dates_is_one_day(client, study_at):
    study_at(11, 9, LOS_ANGELES)
    study_at(11, 22, LOS_ANGELES)

    assert get_calendar(client, day=11)["activeDates"] == ["2027-03-11"]


def test_flight_from_seoul_into_the_previous_date_keeps_the_streak(client, clock, study_at):
    study_at(11, 20, SEOUL)
    study_at(12, 1, SEOUL)

    clock.move_to(datetime(2027, 3, 11, 22, tzinfo=LOS_ANGELES).timestamp())

    assert get_dashboard(client, "2027-03-11")["streakLength"] == 2


def test_streak_continues_in_los_angeles_without_counting_a_date_twice(client, study_at):
    study_at(11, 20, SEOUL)
    study_at(12, 9, SEOUL)
    study_at(12, 18, LOS_ANGELES)
    study_at(13, 21, LOS_ANGELES)

    assert get_calendar(client, day=13)["streakLength"] == 3


def test_date_skipped_at_the_date_line_counts(study_at, get_streak_at):
    study_at(11, 20, LOS_ANGELES)
    get_streak_at(11, 21, LOS_ANGELES)

    assert get_streak_at(13, 6, SEOUL) == 2


def test_skipped_date_counts_when_the_phone_connects_a_day_later(study_at, get_streak_at):
    study_at(11, 20, LOS_ANGELES)
    get_streak_at(11, 21, LOS_ANGELES)
    study_at(13, 20, SEOUL)

    assert get_streak_at(14, 9, SEOUL) == 3


def test_date_line_does_not_restore_a_streak_that_had_ended(study_at, get_streak_at):
    study_at(11, 20, LOS_ANGELES)
    get_streak_at(11, 21, LOS_ANGELES)

    assert get_streak_at(15, 6, SEOUL) == 0


def test_flight_that_skips_no_date_excuses_no_missed_day(study_at, get_streak_at):
    study_at(11, 20, LOS_ANGELES)
    get_streak_at(11, 21, LOS_ANGELES)

    assert get_streak_at(13, 6, LONDON) == 0


def test_streak_lasts_until_today_ends(client):
    review_cards(client, 8, 9)

    assert get_calendar(client)["streakLength"] == 2


def test_missed_day_ends_the_streak(client):
    review_cards(client, 6, 7, 8)

    assert get_calendar(client)["streakLength"] == 0


def test_missed_day_keeps_the_best_streak(client):
    review_cards(client, 6, 7, 8)

    assert get_calendar(client)["bestStreakLength"] == 3


@pytest.mark.parametrize("days", list(permutations([5, 6, 7])))
def test_days_can_arrive_in_any_order(client, days):
    review_cards(client, 9, 10, *days)

    calendar = get_calendar(client)

    assert (calendar["streakLength"], calendar["bestStreakLength"]) == (2, 3)


def test_empty_submission_is_no_study_day(client):
    submit_attempt(client.user, create_test())

    assert get_calendar(client)["activeDates"] == []


def test_drill_on_an_old_attempt_counts_on_its_own_date(client, clock):
    item = ContentItemFactory(questions=[SpeakingQuestionFactory()])
    attempt = submit_attempt(client.user, item)
    clock.shift(timedelta(days=5))

    record_answer(client, item, "library", attempt, reference_text="The library opens.")

    assert get_calendar(client, day=15)["activeDates"] == ["2027-03-15"]


def test_calendar_lists_only_the_requested_month(client):
    review_cards(client, 9)

    assert get_calendar(client, month=2)["activeDates"] == []
