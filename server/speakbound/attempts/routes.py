from http import HTTPStatus
from typing import BinaryIO, cast
from uuid import UUID

from flask import Response
from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage

from speakbound.accounts.authentication import get_current_user
from speakbound.accounts.rate_limits import limit_attempt_saves, limit_uploads
from speakbound.attempts import history
from speakbound.attempts.best_scores import get_best_score_page
from speakbound.attempts.recordings import MAX_RECORDING_BYTES, store_recording
from speakbound.attempts.schemas import (
    AttemptPage,
    AttemptQuery,
    AttemptResult,
    AttemptSummary,
    AttemptUpload,
    BestScorePage,
    BestScoreQuery,
    RecordingUploadSchema,
)
from speakbound.attempts.service import save_attempt
from speakbound.attempts.views import serialize_attempt_summary
from speakbound.content.schemas import ItemDetail
from speakbound.json_response import create_json_response
from speakbound.media.uploads import limit_body_size
from speakbound.serialization import get_schema

blueprint = Blueprint("attempts", __name__)


@blueprint.put("/attempts/<uuid:attempt_id>")
@jwt_required()
@limit_attempt_saves
@blueprint.arguments(get_schema(AttemptUpload))
@blueprint.response(HTTPStatus.OK, get_schema(AttemptSummary))
def put_attempt(upload: AttemptUpload, attempt_id: UUID) -> Response:
    """Create, update or submit an attempt. Requests may be repeated and reordered."""
    attempt = save_attempt(get_current_user(), attempt_id, upload)
    return create_json_response(serialize_attempt_summary(attempt))


@blueprint.get("/attempts")
@jwt_required()
@blueprint.arguments(get_schema(AttemptQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(AttemptPage))
def list_attempts(query: AttemptQuery) -> Response:
    """List the learner's attempts, newest first."""
    return create_json_response(history.get_attempt_page(get_current_user(), query))


@blueprint.get("/attempts/<uuid:attempt_id>")
@jwt_required()
@blueprint.response(HTTPStatus.OK, get_schema(AttemptResult))
def get_attempt(attempt_id: UUID) -> Response:
    """Return an attempt's responses and, after submission, its scores and solutions."""
    return create_json_response(history.get_attempt_result(get_current_user(), attempt_id))


@blueprint.get("/attempts/<uuid:attempt_id>/item")
@jwt_required()
@blueprint.response(HTTPStatus.OK, get_schema(ItemDetail))
def get_attempt_item(attempt_id: UUID) -> Response:
    """Return the revision on which the attempt was taken, even if the item is retired."""
    return create_json_response(history.render_attempt_item(get_current_user(), attempt_id))


@blueprint.get("/best-scores")
@jwt_required()
@blueprint.arguments(get_schema(BestScoreQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(BestScorePage))
def list_best_scores(query: BestScoreQuery) -> Response:
    """List the learner's best result on each item."""
    return create_json_response(get_best_score_page(get_current_user(), query))


@blueprint.post("/responses/<uuid:response_id>/audio")
@jwt_required()
@limit_uploads
@limit_body_size(MAX_RECORDING_BYTES)
@blueprint.arguments(RecordingUploadSchema, location="files")
@blueprint.response(HTTPStatus.NO_CONTENT)
def upload_recording(files: dict[str, FileStorage], response_id: UUID) -> None:
    """Store the recording of a response and start its evaluation. A repeat changes nothing."""
    store_recording(get_current_user(), response_id, cast(BinaryIO, files["audio"].stream))
