from http import HTTPStatus

from flask import Blueprint

from dev.history.seeding import create_missing_history

blueprint = Blueprint("dev_history", __name__)


@blueprint.post("/dev/history")
def create_history() -> tuple[str, HTTPStatus]:
    """Lets one Playwright scenario have the history without every backend paying for it."""
    create_missing_history()
    return "", HTTPStatus.NO_CONTENT
