from datetime import UTC, datetime

from tests.access.table import SIGNED_IN, add_row
from tests.factories.attempts import submit_attempt
from tests.factories.content import ContentItemFactory

# Another learner's mistakes do not exist for the caller.
OWN_MISTAKES_ONLY = SIGNED_IN | {"other_learner": 409, "other_editor": 409}


@add_row("GET /progress/dashboard", SIGNED_IN)
def get_dashboard(client, owner):
    return client.get(f"/progress/dashboard?localDate={datetime.now(UTC).date()}")


@add_row("GET /progress/scores", SIGNED_IN)
def get_score_report(client, owner):
    return client.get("/progress/scores?goal=ielts")


@add_row("GET /progress/speaking", SIGNED_IN)
def get_speaking_trends(client, owner):
    return client.get("/progress/speaking?goal=ielts")


@add_row("GET /progress/calendar", SIGNED_IN)
def get_calendar(client, owner):
    return client.get("/progress/calendar?localDate=2027-03-10&year=2027&month=3")


@add_row("POST /progress/mistake-reviews", OWN_MISTAKES_ONLY)
def open_mistake_review(client, owner):
    submit_attempt(owner, ContentItemFactory(is_free_sample=True), choices=[0])
    return client.post("/progress/mistake-reviews", json={"goal": "ielts"})
