"""Schemathesis sends seeded valid and invalid requests for each operation of openapi.json.

Set FUZZ_EXAMPLE_COUNT=100 for a thorough run.
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from speakbound.config import SERVER_DIRECTORY
from speakbound.content.enums import ItemKind
from speakbound.content.views import get_flashcard_id
from speakbound.enums import Plan
from speakbound.extensions import limiter
from tests.attempts.device import Device
from tests.factories.content import (
    ClozeQuestionFactory,
    ContentItemFactory,
    LexiconEntryFactory,
    SpeakingQuestionFactory,
)

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "4"))
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
# The access table covers missing and invalid tokens.
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def insert_ids(value, ids_by_name):
    """Replace generated ids with those of real rows, so that requests get past the 404."""
    if isinstance(value, list):
        return [insert_ids(element, ids_by_name) for element in value]
    if isinstance(value, dict):
        return {
            name: ids_by_name.get(name, member)
            if isinstance(member, str)
            else insert_ids(member, ids_by_name)
            for name, member in value.items()
        }
    return value


@pytest.fixture
def callers(create_client, monkeypatch):
    """A learner and an editor, each with the ids of their own data by parameter name."""
    monkeypatch.setattr(limiter, "enabled", False)
    item = ContentItemFactory(questions=[SpeakingQuestionFactory(), ClozeQuestionFactory()])
    entry = LexiconEntryFactory()
    deck = ContentItemFactory(kind=ItemKind.DECK, words=[entry.key])

    def create_caller(client):
        device = Device(client, item)
        recording = device.build_recording()
        device.save_attempt(recording)
        device.upload_audio(recording)
        ids = {
            "attempt_id": device.attempt_id,
            "cardId": get_flashcard_id(deck.id, entry.key),
            "email": client.user.email,
            "item_id": item.id,
            "itemId": item.id,
            "questionId": item.revision.questions[1].id,
            "response_id": recording.id,
            "revisionId": item.revision_id,
        }
        return client, {name: str(value) for name, value in ids.items()}

    return [
        create_caller(create_client(Plan.FULL_1Y)),
        create_caller(create_client(is_editor=True)),
    ]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_no_request_causes_a_server_error(app, callers, operation):
    @settings(
        deadline=None,
        derandomize=True,
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy() | operation.as_strategy(generation_mode=GenerationMode.NEGATIVE))
    def send_case(case):
        for client, ids_by_name in callers:
            case.path_parameters = insert_ids(case.path_parameters, ids_by_name)
            case.body = insert_ids(case.body, ids_by_name)
            headers = {"Authorization": f"Bearer {client.tokens.access_token}"}
            with app.app_context():
                case.call_and_validate(app=app, headers=headers, checks=[not_a_server_error])

    send_case()
