from pathlib import Path
from uuid import uuid4

from speakbound.enums import Tier
from speakbound.serialization import dump_dataclass
from tests.access.table import ANY_PLAN, FULL_PLAN, OWNER_ONLY, SIGNED_IN, add_row
from tests.factories.attempts import AttemptFactory, ResponseFactory, build_upload
from tests.factories.content import ContentItemFactory, SpeakingQuestionFactory

RECORDING_PATH = Path(__file__).parents[2] / "fixtures/speech/library.m4a"


def create_spoken_response(owner, **fields):
    item = ContentItemFactory(questions=[SpeakingQuestionFactory()])
    attempt = AttemptFactory(user_id=owner.id, item=item)
    return ResponseFactory(attempt=attempt, has_recording=True, **fields)


@add_row("PUT /attempts/<uuid:attempt_id>", FULL_PLAN)
def start_full_tier_attempt(client, owner):
    upload = build_upload(ContentItemFactory(tier=Tier.FULL))
    return client.put(f"/attempts/{uuid4()}", json=dump_dataclass(upload))


@add_row("PUT /attempts/<uuid:attempt_id>", OWNER_ONLY)
def update_attempt(client, owner):
    attempt = AttemptFactory(user_id=owner.id)
    upload = build_upload(attempt.item, version=2)
    return client.put(f"/attempts/{attempt.id}", json=dump_dataclass(upload))


@add_row("GET /attempts", SIGNED_IN)
def list_attempts(client, owner):
    return client.get("/attempts")


@add_row("GET /attempts/<uuid:attempt_id>", OWNER_ONLY)
def get_attempt(client, owner):
    return client.get(f"/attempts/{AttemptFactory(user_id=owner.id).id}")


@add_row("GET /attempts/<uuid:attempt_id>/item", OWNER_ONLY | ANY_PLAN)
def get_item_of_unfinished_attempt(client, owner):
    return client.get(f"/attempts/{AttemptFactory(user_id=owner.id).id}/item")


@add_row("GET /best-scores", SIGNED_IN)
def list_best_scores(client, owner):
    return client.get("/best-scores")


@add_row("POST /responses/<uuid:response_id>/audio", OWNER_ONLY | ANY_PLAN)
def upload_recording(client, owner):
    response = create_spoken_response(owner)
    return client.post(f"/responses/{response.id}/audio", data={"audio": RECORDING_PATH.open("rb")})
