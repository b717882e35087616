from http import HTTPStatus

from flask import Response
from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from speakbound.accounts.authentication import get_current_user
from speakbound.accounts.rate_limits import limit_card_uploads
from speakbound.json_response import create_json_response
from speakbound.serialization import get_schema
from speakbound.vocabulary.schemas import CardStatePage, CardStateQuery, CardStates, CardUpload
from speakbound.vocabulary.uploads import store_upload
from speakbound.vocabulary.views import get_state_page

blueprint = Blueprint("vocabulary", __name__)


@blueprint.get("/cardprogress")
@jwt_required()
@blueprint.arguments(get_schema(CardStateQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(CardStatePage))
def get_card_states(query: CardStateQuery) -> Response:
    """List the card progress and saved words that changed after `since`."""
    return create_json_response(get_state_page(get_current_user().id, query.since))


@blueprint.put("/cardprogress")
@jwt_required()
@limit_card_uploads
@blueprint.arguments(get_schema(CardUpload))
@blueprint.response(HTTPStatus.OK, get_schema(CardStates))
def put_card_states(upload: CardUpload) -> Response:
    """Store reviews and saved words, and return the winning state of each known card."""
    return create_json_response(store_upload(get_current_user().id, upload))
