from datetime import UTC, datetime

import factory

from speakbound.evaluations.enums import EvaluationStatus
from speakbound.evaluations.models import Evaluation
from tests.factories.attempts import ResponseFactory
from tests.factories.base import ModelFactory


class EvaluationFactory(ModelFactory):
    """A finished evaluation without scores."""

    class Meta:
        model = Evaluation

    response = factory.SubFactory(ResponseFactory)
    status = EvaluationStatus.DONE
    requested_at = factory.LazyFunction(lambda: datetime.now(UTC))
