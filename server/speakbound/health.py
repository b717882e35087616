"""Liveness check, also used by the app to detect a connection."""

from http import HTTPStatus

from flask_smorest import Blueprint

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@blueprint.response(HTTPStatus.NO_CONTENT)
@blueprint.doc(security=[])
def check_liveness() -> None:
    """Answer as long as the process serves requests."""
