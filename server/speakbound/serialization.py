"""Derives Marshmallow schemas from dataclasses, so that each shape is declared once."""

import re
import typing
from collections.abc import Mapping
from datetime import UTC, datetime
from enum import StrEnum
from functools import cache, partial
from typing import Any, TypeVar, cast

from marshmallow import Schema, ValidationError, fields
from marshmallow.validate import Length
from marshmallow_dataclass import class_schema

T = TypeVar("T")
JsonObject = dict[str, Any]

MAX_INTEGER = 2**31 - 1
MIN_YEAR = 1900
MAX_YEAR = 2999
# PostgreSQL stores neither NUL nor an unpaired surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class StorableString(fields.String):
    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object
    ) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if match := UNSTORABLE_CHARACTER_PATTERN.search(text):
            raise ValidationError(f"Invalid character at index {match.start()}.")
        return text


class StorableInteger(fields.Integer):
    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object
    ) -> int:
        number = super()._deserialize(value, attr, data, **kwargs)
        if abs(number) > MAX_INTEGER:
            raise ValidationError(f"Magnitude must not exceed {MAX_INTEGER}.")
        return number


class UtcDateTime(fields.AwareDateTime):
    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object
    ) -> datetime:
        instant = super()._deserialize(value, attr, data, **kwargs)
        if not MIN_YEAR <= instant.year <= MAX_YEAR:
            raise ValidationError(f"Year must be between {MIN_YEAR} and {MAX_YEAR}.")
        return instant.astimezone(UTC)


class BoundedList(fields.List[Any]):
    """Checks the length before the elements, so that an oversized list is refused at once."""

    def _deserialize(
        self, value: object, attr: str | None, data: Mapping[str, Any] | None, **kwargs: object
    ) -> list[Any]:
        for validator in self.validators:
            if isinstance(validator, Length) and isinstance(value, list):
                validator(value)
        return super()._deserialize(value, attr, data, **kwargs)


FIELDS_BY_TYPE: dict[type, Any] = {
    str: StorableString,
    int: StorableInteger,
    datetime: UtcDateTime,
    # marshmallow-dataclass looks up the list field under this alias only.
    typing.List: BoundedList,  # noqa: UP006
}


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class CamelCaseSchema(Schema):
    TYPE_MAPPING = FIELDS_BY_TYPE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = convert_to_camel_case(field_name)


@cache
def get_schema(data_class: type) -> Schema:
    """Return the schema of `data_class`, with camelCase keys and enumerations by value."""
    for enum_class in StrEnum.__subclasses__():
        FIELDS_BY_TYPE[enum_class] = partial(fields.Enum, enum_class, by_value=True)
    return class_schema(data_class, base_schema=CamelCaseSchema)()


def load_dataclass(data_class: type[T], data: Mapping[str, Any]) -> T:
    """Validate `data` and build a `data_class`. Raises marshmallow.ValidationError."""
    return cast(T, get_schema(cast(type, data_class)).load(data))


def dump_dataclass(instance: object) -> JsonObject:
    return cast(JsonObject, get_schema(cast(type, type(instance))).dump(instance))
