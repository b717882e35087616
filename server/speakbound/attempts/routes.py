from http import HTTPStatus
from uuid import UUID

from flask import Response
from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage

from speakbound.attempts import models
from speakbound.attempts.schemas import (
    AttemptPage,
    AttemptQuery,
    AttemptResult,
    AttemptSummary,
    AttemptUpload,
    BestScoreList,
    RecordingUploadSchema,
)
from speakbound.content.schemas import ItemDetail
from speakbound.serialization import get_schema

blueprint = Blueprint("attempts", __name__)


@blueprint.put("/attempts/<uuid:attempt_id>")
@jwt_required()
@blueprint.arguments(get_schema(AttemptUpload))
@blueprint.response(HTTPStatus.OK, get_schema(AttemptSummary))
def put_attempt(upload: AttemptUpload, attempt_id: UUID) -> Response:
    """Create, update or submit an attempt. Requests may be repeated and reordered."""
    raise NotImplementedError(models)


@blueprint.get("/attempts")
@jwt_required()
@blueprint.arguments(get_schema(AttemptQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(AttemptPage))
def list_attempts(query: AttemptQuery) -> Response:
    """List the learner's attempts, newest first."""
    raise NotImplementedError


@blueprint.get("/attempts/<uuid:attempt_id>")
@jwt_required()
@blueprint.response(HTTPStatus.OK, get_schema(AttemptResult))
def get_attempt(attempt_id: UUID) -> Response:
    """Return an attempt's responses and, after submission, its scores and solutions."""
    raise NotImplementedError


@blueprint.get("/attempts/<uuid:attempt_id>/item")
@jwt_required()
@blueprint.response(HTTPStatus.OK, get_schema(ItemDetail))
def get_attempt_item(attempt_id: UUID) -> Response:
    """Return the revision on which the attempt was taken, even if the item is retired."""
    raise NotImplementedError


@blueprint.get("/best-scores")
@jwt_required()
@blueprint.response(HTTPStatus.OK, get_schema(BestScoreList))
def list_best_scores() -> Response:
    """List the learner's best result on each item."""
    raise NotImplementedError


@blueprint.post("/responses/<uuid:response_id>/audio")
@jwt_required()
@blueprint.arguments(RecordingUploadSchema, location="files")
@blueprint.response(HTTPStatus.NO_CONTENT)
def upload_recording(files: dict[str, FileStorage], response_id: UUID) -> None:
    """Store the recording of a response and start its evaluation. A repeat changes nothing."""
    raise NotImplementedError
