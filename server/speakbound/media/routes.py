from http import HTTPStatus

from flask import Response, send_file
from flask_smorest import Blueprint

from speakbound.media.links import LINK_LIFETIME, resolve_media_link
from speakbound.media.schemas import MediaQuery
from speakbound.media.storage import MEDIA_TYPES_BY_EXTENSION
from speakbound.serialization import get_schema

blueprint = Blueprint("media", __name__)


@blueprint.get("/media/<path:key>")
@blueprint.arguments(get_schema(MediaQuery), location="query")
@blueprint.response(HTTPStatus.OK, {"type": "string", "format": "binary"}, content_type="*/*")
@blueprint.doc(security=[])
def get_media(query: MediaQuery, key: str) -> Response:
    """Serve the file of a signed link, whole or by byte range."""
    path = resolve_media_link(key, query.token)
    response = send_file(path.absolute(), mimetype=MEDIA_TYPES_BY_EXTENSION[path.suffix[1:]])
    response.headers["Cache-Control"] = f"private, max-age={LINK_LIFETIME.total_seconds():.0f}"
    return response
