from datetime import UTC, datetime
from uuid import uuid4

import factory

from speakbound.attempts.enums import AttemptMode, AttemptState
from speakbound.attempts.models import Attempt, Response
from speakbound.attempts.schemas import AttemptUpload, ResponseBody
from speakbound.attempts.service import save_attempt
from tests.factories.accounts import UserFactory
from tests.factories.base import ModelFactory
from tests.factories.content import ContentItemFactory


class AttemptFactory(ModelFactory):
    """A bare row in progress. `submit_attempt` gives a scored attempt."""

    class Meta:
        model = Attempt

    id = factory.LazyFunction(uuid4)
    user_id = factory.LazyFunction(lambda: UserFactory().id)
    item = factory.SubFactory(ContentItemFactory)
    revision = factory.SelfAttribute("item.revision")
    title = factory.SelfAttribute("item.title")
    kind = factory.SelfAttribute("item.kind")
    format = factory.SelfAttribute("item.format")
    goal = factory.SelfAttribute("item.goal")
    section = factory.SelfAttribute("item.section")
    mark_count = factory.SelfAttribute("revision.mark_count")
    mode = AttemptMode.PRACTICE
    state = AttemptState.IN_PROGRESS
    version = 1
    started_at = factory.LazyFunction(lambda: datetime.now(UTC))
    updated_at = factory.SelfAttribute("started_at")
    local_date = factory.LazyAttribute(lambda attempt: attempt.started_at.date())


class ResponseFactory(ModelFactory):
    """A response to the first question of its attempt."""

    class Meta:
        model = Response

    id = factory.LazyFunction(uuid4)
    attempt = factory.SubFactory(AttemptFactory)
    question = factory.LazyAttribute(lambda response: response.attempt.revision.questions[0])
    version = 1
    created_at = factory.LazyFunction(lambda: datetime.now(UTC))
    local_date = factory.SelfAttribute("attempt.local_date")


def build_response_body(item, question_index=0, **fields):
    defaults = {
        "id": uuid4(),
        "question_id": item.revision.questions[question_index].id,
        "version": 1,
    }
    return ResponseBody(**defaults | fields)


def build_upload(item, responses=(), is_submitted=False, **fields):
    now = datetime.now(UTC)
    defaults = {
        "item_id": item.id,
        "revision_id": item.revision_id,
        "mode": AttemptMode.PRACTICE,
        "version": 1,
        "started_at": now,
        "submitted_at": now if is_submitted else None,
        "sent_at": now,
        "local_date": now.date(),
    }
    return AttemptUpload(**defaults | fields, responses=list(responses))


def submit_attempt(user, item, choices=(), **fields):
    """Submit through the real service, with one option index of `choices` for each question."""
    responses = [
        build_response_body(item, index, choice=[choice]) for index, choice in enumerate(choices)
    ]
    return save_attempt(user, uuid4(), build_upload(item, responses, is_submitted=True, **fields))
