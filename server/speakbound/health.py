"""Liveness and readiness checks."""

from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus

from flask_smorest import Blueprint
from redis import Redis, RedisError
from sqlalchemy import func, select

from speakbound.config import REDIS_TIMEOUTS, get_config
from speakbound.database import db
from speakbound.errors import ServiceUnavailableError
from speakbound.evaluations.models import Evaluation
from speakbound.media.storage import verify_media_directory
from speakbound.serialization import get_schema

blueprint = Blueprint("health", __name__)


@dataclass(frozen=True, kw_only=True)
class Readiness:
    # The API stores answers and recordings without Redis, so an outage does not fail the check.
    is_redis_reachable: bool
    # The age of the oldest unfinished evaluation; 0 if there is none.
    scoring_delay_seconds: int


@blueprint.get("/health")
@blueprint.response(HTTPStatus.NO_CONTENT)
@blueprint.doc(security=[])
def check_liveness() -> None:
    """Answer as long as the process serves requests. The app uses this to detect a connection."""


@blueprint.get("/health/ready")
@blueprint.response(HTTPStatus.OK, get_schema(Readiness))
@blueprint.doc(security=[])
def check_readiness() -> Readiness:
    """Answer 503 unless the process can reach the database and write to the media directory."""
    try:
        verify_media_directory()
    except OSError as error:
        raise ServiceUnavailableError(f"MEDIA_DIRECTORY is unusable: {error.strerror}") from error
    return Readiness(
        is_redis_reachable=_is_redis_reachable(), scoring_delay_seconds=_measure_scoring_delay()
    )


def _is_redis_reachable() -> bool:
    try:
        with Redis.from_url(get_config().redis_url, **REDIS_TIMEOUTS) as redis:
            return bool(redis.ping())
    except RedisError:
        return False


def _measure_scoring_delay() -> int:
    oldest_request = db.session.scalar(
        select(func.min(Evaluation.requested_at)).where(Evaluation.job_deadline.is_not(None))
    )
    return round((datetime.now(UTC) - oldest_request).total_seconds()) if oldest_request else 0
