from http import HTTPStatus
from uuid import UUID

from flask import Response
from flask_jwt_extended import jwt_required
from flask_smorest import Blueprint

from speakbound.accounts.authentication import get_current_user
from speakbound.content import service
from speakbound.content.schemas import CataloguePage, CatalogueQuery, ItemDetail
from speakbound.json_response import create_json_response
from speakbound.serialization import get_schema

blueprint = Blueprint("content", __name__)


@blueprint.get("/content")
@jwt_required()
@blueprint.arguments(get_schema(CatalogueQuery), location="query")
@blueprint.response(HTTPStatus.OK, get_schema(CataloguePage))
def get_catalogue(query: CatalogueQuery) -> Response:
    """List the items published, changed or retired after `since`."""
    return create_json_response(service.get_catalogue_page(get_current_user(), query.since))


@blueprint.get("/items/<uuid:item_id>")
@jwt_required()
@blueprint.response(HTTPStatus.OK, get_schema(ItemDetail))
def get_item(item_id: UUID) -> Response:
    """Return an item without its answer keys, with fresh media links."""
    return create_json_response(service.render_item_detail(get_current_user(), item_id))
