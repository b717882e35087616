import pytest

from speakbound.enums import Plan
from tests.attempts.device import Device
from tests.factories.content import ContentItemFactory, QuestionFactory, SpeakingQuestionFactory


@pytest.fixture
def client(create_client):
    return create_client(plan=Plan.BASIC_1Y)


@pytest.fixture
def device(client):
    """Takes a reading test of two questions, whose correct options have index 1."""
    return Device(client, ContentItemFactory(questions=QuestionFactory.build_batch(2)))


@pytest.fixture
def speaking_item(app):
    return ContentItemFactory(questions=SpeakingQuestionFactory.build_batch(2))
