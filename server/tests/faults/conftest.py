"""The production entry in real processes, on the test database and a Redis server of its own."""

from contextlib import closing
from secrets import token_hex

import pytest

from dev.deployment.attempts import RemoteAttempt, create_answer_sheet
from dev.deployment.stack import PRODUCTION_ENTRY, ServerStack
from tests.factories.accounts import PASSWORD, UserFactory
from tests.factories.content import ContentItemFactory, QuestionFactory, SpeakingQuestionFactory


@pytest.fixture(scope="module")
def shared_stack(database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("stack")
    settings = {
        "DATABASE_URL": database_url,
        "MAIL_SENDER": "accounts@example.com",
        "MAIL_SERVER": "localhost",
        "MEDIA_DIRECTORY": str(directory / "media"),
        "SECRET_KEY": token_hex(32),
        "TRUSTED_PROXY_COUNT": "1",
    }
    with closing(ServerStack(PRODUCTION_ENTRY, settings, directory)) as stack:
        yield stack


@pytest.fixture
def stack(app, shared_stack):
    """Processes stay up between tests, and any that a test left stopped is started again."""
    stack = shared_stack
    stack.start_processes(stack.redis)
    stack.start_processes(stack.api, stack.default_worker, stack.scoring_worker, stack.beat)
    return stack


@pytest.fixture
def client(stack):
    credentials = {"email": UserFactory().email, "password": PASSWORD}
    tokens = stack.create_client().send_request("POST /auth/login", credentials)
    return stack.create_client(tokens["accessToken"])


@pytest.fixture
def attempt(client):
    """Has an unsent correct answer to its first question. The second is a speaking question."""
    questions = [QuestionFactory(), SpeakingQuestionFactory()]
    sheet = create_answer_sheet(
        ContentItemFactory(questions=questions, is_free_sample=True).revision
    )
    remote_attempt = RemoteAttempt(client, sheet)
    remote_attempt.add_answers(sheet.answers)
    return remote_attempt
