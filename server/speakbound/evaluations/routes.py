from http import HTTPStatus
from uuid import UUID

from flask import Response
from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from speakbound.accounts.authentication import get_current_user
from speakbound.accounts.rate_limits import get_user_key
from speakbound.evaluations import service
from speakbound.evaluations.schemas import EvaluationView, TranscriptCorrection
from speakbound.extensions import limiter
from speakbound.json_response import create_json_response
from speakbound.serialization import get_schema

blueprint = Blueprint("evaluations", __name__, url_prefix="/evals")

# Each of these requests costs seconds of worker time.
limit_rescoring = limiter.shared_limit("20/minute", scope="rescoring", key_func=get_user_key)


@blueprint.get("/<uuid:response_id>")
@jwt_required()
@blueprint.response(HTTPStatus.OK, get_schema(EvaluationView))
def get_evaluation(response_id: UUID) -> Response:
    """Get the feedback on a recording or an essay."""
    return create_json_response(service.get_evaluation(get_current_user(), response_id))


@blueprint.post("/<uuid:response_id>/retry")
@jwt_required()
@limit_rescoring
@blueprint.response(HTTPStatus.OK, get_schema(EvaluationView))
def retry_evaluation(response_id: UUID) -> Response:
    """Run a failed evaluation again."""
    return create_json_response(service.retry_evaluation(get_current_user(), response_id))


@blueprint.put("/<uuid:response_id>/transcript")
@jwt_required()
@limit_rescoring
@blueprint.arguments(get_schema(TranscriptCorrection))
@blueprint.response(HTTPStatus.OK, get_schema(EvaluationView))
def correct_transcript(body: TranscriptCorrection, response_id: UUID) -> Response:
    """Score a recording again on the transcript that the learner confirmed."""
    evaluation = service.correct_transcript(get_current_user(), response_id, body.transcript)
    return create_json_response(evaluation)
