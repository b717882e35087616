import pytest

from tests.factories.vocabulary import NOW, create_card_ids


@pytest.fixture(autouse=True)
def frozen_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def card_id(app):
    return create_card_ids(is_free_sample=True)[0]
