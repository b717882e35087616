import json

from flask import Response

from speakbound.serialization import JsonObject


def create_json_response(body: JsonObject | str) -> Response:
    """Respond with data that is already serialised, bypassing the route's schema."""
    return Response(
        body if isinstance(body, str) else json.dumps(body), mimetype="application/json"
    )
