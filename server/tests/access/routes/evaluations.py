from datetime import UTC, datetime

from speakbound.database import db
from speakbound.evaluations.models import Evaluation
from tests.access.routes.attempts import create_spoken_response
from tests.access.table import OWNER_ONLY, add_row


def create_evaluation_url(owner):
    response = create_spoken_response(owner)
    db.session.add(Evaluation(response=response, requested_at=datetime.now(UTC), transcript="Hi"))
    return f"/evals/{response.id}"


@add_row("GET /evals/<uuid:response_id>", OWNER_ONLY)
def get_evaluation(client, owner):
    return client.get(create_evaluation_url(owner))


@add_row("POST /evals/<uuid:response_id>/retry", OWNER_ONLY)
def retry_evaluation(client, owner):
    return client.post(f"{create_evaluation_url(owner)}/retry")


@add_row("PUT /evals/<uuid:response_id>/transcript", OWNER_ONLY)
def correct_transcript(client, owner):
    return client.put(f"{create_evaluation_url(owner)}/transcript", json={"transcript": "Hello"})
