"""Gives every error response one shape, with a stable code that the app maps to its own text."""

import logging
from collections.abc import Iterator
from dataclasses import dataclass, field
from http import HTTPStatus
from itertools import islice

import sqlalchemy.exc
from flask import Flask, Response, jsonify
from werkzeug.exceptions import HTTPException

from speakbound.serialization import dump_dataclass

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 100


@dataclass(frozen=True)
class FieldError:
    """`path` joins JSON keys and list indexes with dots: `sections.0.title`."""

    path: str
    message: str


@dataclass(frozen=True)
class ErrorBody:
    code: str
    message: str
    field_errors: list[FieldError] = field(default_factory=list)


class ApiError(Exception):
    """Base class of expected refusals. A subclass sets `status` and `code`."""

    status = HTTPStatus.BAD_REQUEST
    code = "bad_request"

    def __init__(self, message: str, field_errors: list[FieldError] | None = None) -> None:
        super().__init__(message)
        self.field_errors = field_errors or []


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(RecursionError, _handle_recursion_error)
    app.register_error_handler(sqlalchemy.exc.OperationalError, _handle_database_outage)
    app.register_error_handler(sqlalchemy.exc.TimeoutError, _handle_database_outage)


def create_error_response(status: int, body: ErrorBody) -> Response:
    response = jsonify(dump_dataclass(body))
    response.status_code = status
    return response


def flatten_validation_messages(messages: object, path: str = "") -> Iterator[FieldError]:
    """Turn Marshmallow's nested `messages` into one error per message."""
    if isinstance(messages, dict):
        for key, value in messages.items():
            yield from flatten_validation_messages(value, f"{path}.{key}" if path else str(key))
    elif isinstance(messages, list):
        for message in messages:
            yield from flatten_validation_messages(message, path)
    else:
        yield FieldError(path, str(messages))


def _handle_api_error(error: ApiError) -> Response:
    body = ErrorBody(error.code, str(error), error.field_errors)
    return create_error_response(error.status, body)


def _handle_recursion_error(error: RecursionError) -> Response:
    """The JSON parser has no depth limit other than the interpreter's."""
    logger.warning("Request refused: %s", error)
    return _handle_api_error(ApiError("The request body is nested too deeply."))


def _handle_database_outage(error: sqlalchemy.exc.SQLAlchemyError) -> Response:
    logger.error("Database unavailable", exc_info=error)
    return _handle_api_error(ServiceUnavailableError("The database is unavailable."))


def _handle_http_exception(error: HTTPException) -> Response:
    # webargs attaches its messages to the exception, keyed by request location.
    if messages_by_location := getattr(error, "data", {}).get("messages"):
        all_errors = flatten_validation_messages(list(messages_by_location.values()))
        field_errors = list(islice(all_errors, MAX_FIELD_ERROR_COUNT))
        return _handle_api_error(InvalidInputError("The request is invalid.", field_errors))

    body = ErrorBody(error.name.lower().replace(" ", "_"), error.description or error.name)
    response = create_error_response(error.code or HTTPStatus.INTERNAL_SERVER_ERROR, body)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response
