from http import HTTPStatus

from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from speakbound.accounts.authentication import get_current_user
from speakbound.serialization import get_schema
from speakbound.subscriptions import service
from speakbound.subscriptions.schemas import SubscriptionView

blueprint = Blueprint("subscriptions", __name__)


@blueprint.get("/subscriptions/status")
@jwt_required()
@blueprint.response(HTTPStatus.OK, get_schema(SubscriptionView))
def get_status() -> SubscriptionView:
    """Return the caller's plan."""
    return service.get_status(get_current_user())
