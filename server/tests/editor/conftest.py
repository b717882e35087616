import pytest


@pytest.fixture
def editor(create_client):
    return create_client(is_editor=True)
