from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from speakbound.content.publishing import retire_item
from speakbound.database import db
from speakbound.enums import Goal, Plan, Tier
from speakbound.progress.models import DailyPlan
from tests.factories.attempts import submit_attempt
from tests.factories.subscriptions import SubscriptionFactory
from tests.factories.vocabulary import build_review, create_card_ids, upload_changes
from tests.progress.study import (
    CORRECT,
    WRONG,
    create_test,
    get_dashboard,
    get_skill_values,
    take_test,
)
from tests.queries import record_queries


def get_plan(client):
    return get_dashboard(client)["plan"]


def list_planned_titles(client):
    return [task["item"]["title"] for task in get_plan(client)["tasks"] if task["item"]]


@pytest.mark.parametrize("goal", Goal)
def test_new_learner_has_no_plan(create_client, goal):
    assert get_dashboard(create_client(goal=goal))["plan"] is None


@pytest.mark.parametrize("goal", Goal)
def test_new_learner_has_no_estimate(create_client, goal):
    assert get_dashboard(create_client(goal=goal))["overall"]["score"] is None


def test_dashboard_needs_a_goal(create_client):
    assert get_dashboard(create_client(goal=None))["code"] == "goal_required"


def test_wrong_phone_date_is_moved_to_the_nearest_possible_one(client):
    assert get_dashboard(client, "9999-12-31")["localDate"] == "2027-03-11"


def test_submitted_test_gives_an_estimate(client):
    take_test(client, [CORRECT, CORRECT, CORRECT, WRONG])

    assert get_skill_values(client) == {"reading": 7}


def test_repeat_of_a_test_with_known_answers_changes_no_estimate(client):
    item = take_test(client, [CORRECT, WRONG])

    submit_attempt(client.user, item, [CORRECT, CORRECT])

    assert get_skill_values(client) == {"reading": 5.5}


def test_section_without_an_answer_gives_no_estimate(client):
    submit_attempt(client.user, create_test())

    assert get_skill_values(client) == {}


def test_finishing_a_task_changes_only_its_done_flag(client):
    take_test(client, [CORRECT])
    item = create_test()
    tasks = get_plan(client)["tasks"]

    submit_attempt(client.user, item, [WRONG])

    assert get_plan(client)["tasks"] == [tasks[0] | {"isDone": True}, *tasks[1:]]


def test_suggestion_moves_to_the_next_open_task(client, clock):
    first_item = take_test(client, [CORRECT])
    clock.shift(timedelta(days=1))
    second_item = create_test()
    assert get_plan(client)["suggestion"]["item"]["title"] == second_item.title

    submit_attempt(client.user, second_item, [CORRECT])

    assert get_plan(client)["suggestion"]["item"]["title"] == first_item.title


def review_card(client, card_id, days_ago):
    now = datetime.now(UTC)
    changed_at = now - timedelta(days=days_ago)
    review = build_review(card_id, changed_at=changed_at)
    upload_changes(client, review, sent_at=now, reviewDates=[str(changed_at.date())])


def test_due_card_gets_a_task(client):
    review_card(client, create_card_ids()[0], days_ago=3)
    take_test(client, [CORRECT])

    task = get_plan(client)["tasks"][-1]

    assert (task["reason"], task["isDone"]) == ("due_cards", False)


def test_any_review_completes_the_card_task(client):
    due_card_id, other_card_id = create_card_ids(2)
    review_card(client, due_card_id, days_ago=3)
    take_test(client, [CORRECT])
    get_plan(client)

    review_card(client, other_card_id, days_ago=0)

    assert get_plan(client)["tasks"][-1]["isDone"]


def test_plans_older_than_yesterday_are_deleted(client, clock):
    take_test(client, [CORRECT])

    for _ in range(3):
        clock.shift(timedelta(days=1))
        get_plan(client)

    assert {plan.local_date.day for plan in db.session.scalars(select(DailyPlan))} == {12, 13}


def test_next_day_has_a_new_plan(client, clock):
    take_test(client, [CORRECT])
    get_plan(client)
    item = create_test()
    assert item.title not in list_planned_titles(client)

    clock.shift(timedelta(days=1))

    assert item.title in list_planned_titles(client)


@pytest.mark.parametrize(
    ("plan", "expected"),
    [
        (None, {"Free"}),
        (Plan.BASIC_1Y, {"Free", "Basic"}),
        (Plan.FULL_6M, {"Free", "Basic", "Full"}),
    ],
)
def test_plan_holds_only_what_the_learner_can_open(create_client, plan, expected):
    client = create_client(plan=plan)
    create_test(title="Basic", tier=Tier.BASIC)
    create_test(title="Full", tier=Tier.FULL)
    take_test(client, [CORRECT], title="Free", is_free_sample=True)

    assert set(list_planned_titles(client)) == expected


def test_free_learner_learns_that_the_samples_are_used(create_client):
    client = create_client()
    create_test()
    take_test(client, [CORRECT], is_free_sample=True)

    assert get_plan(client)["hasUsedFreeSamples"]


def test_purchase_renews_the_plan_at_once(create_client):
    client = create_client()
    item = create_test()
    take_test(client, [CORRECT], is_free_sample=True)
    get_plan(client)

    SubscriptionFactory(user_id=client.user.id, plan=Plan.FULL_1Y)

    assert item.title in list_planned_titles(client)


def test_retired_item_leaves_the_plan(client):
    take_test(client, [CORRECT])
    item = create_test()
    assert item.title in list_planned_titles(client)

    retire_item(item.id, item.version)

    assert item.title not in list_planned_titles(client)


def test_task_type_accuracy_adds_up_over_attempts(client):
    take_test(client, [CORRECT, WRONG])
    take_test(client, [CORRECT])

    [entry] = client.get("/progress/scores?goal=ielts").json["taskTypes"]

    assert (entry["correctCount"], entry["markCount"]) == (2, 3)


@pytest.mark.parametrize("attempt_count", [1, 6])
def test_query_counts_do_not_depend_on_history(client, clock, attempt_count):
    for _ in range(attempt_count):
        clock.shift(timedelta(days=1))
        take_test(client, [CORRECT, WRONG])
    today = get_dashboard(client)["localDate"]
    query_counts = []

    for path in [
        f"dashboard?localDate={today}",
        "scores?goal=ielts",
        "speaking?goal=ielts",
        f"calendar?localDate={today}&year=2027&month=3",
    ]:
        with record_queries() as statements:
            assert client.get(f"/progress/{path}").status_code == 200
        query_counts.append(len(statements))

    assert query_counts == [7, 4, 3, 4]
