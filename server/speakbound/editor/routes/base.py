from flask import request
from flask_smorest import Blueprint

from speakbound.accounts.authentication import require_editor

blueprint = Blueprint("editor", __name__)


@blueprint.before_request
def authorize_request() -> None:
    """Guard every editor route, before its body is read. A CORS preflight carries no token."""
    if request.method != "OPTIONS":
        require_editor()
