"""Configures the OpenAPI document from which the app's types are generated."""

from typing import Any

from flask import Flask
from flask_smorest import Api
from marshmallow import fields

from speakbound.errors import ErrorBody
from speakbound.serialization import JsonObject, get_schema


def create_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Speakbound", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = Api(spec_kwargs={"security": [{"bearerToken": []}]})
    api.ERROR_SCHEMA = get_schema(ErrorBody)
    api.init_app(app)
    api.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
    api.ma_plugin.converter.add_attribute_function(_describe_factory_default)
    return api


def _describe_factory_default(
    _converter: object, field: fields.Field[Any], **_kwargs: object
) -> JsonObject:
    # apispec omits callable defaults, which would make every list optional in TypeScript.
    if field.load_default is list:
        return {"default": []}
    if field.load_default is dict:
        return {"default": {}}
    return {}
