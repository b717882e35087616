"""Reads a JSON Lines manifest, and prints one JSON line for each of its entries."""

import json
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar, cast

import click
from marshmallow import EXCLUDE, ValidationError

from speakbound.errors import flatten_validation_messages
from speakbound.serialization import JsonObject, get_schema

T = TypeVar("T")

manifest_argument = click.argument(
    "manifest_path", type=click.Path(exists=True, dir_okay=False, path_type=Path)
)


def process_manifest(
    manifest_path: Path, entry_class: type[T], process_entry: Callable[[T], JsonObject]
) -> None:
    """An invalid line prints its error in place, so that output and input lines correspond."""
    errors = []
    for line_number, line in enumerate(manifest_path.read_bytes().splitlines(), start=1):
        if not line.strip():
            continue
        try:
            entry = get_schema(cast(type, entry_class)).load(_parse_line(line), unknown=EXCLUDE)
        except ValidationError as error:
            cause = next(flatten_validation_messages(error.messages))
            errors.append(
                ": ".join(filter(None, [f"line {line_number}", cause.path, cause.message]))
            )
            output: JsonObject = {"status": "invalid_input", "error": errors[-1]}
        else:
            output = process_entry(entry)
        click.echo(json.dumps(output))
    if errors:
        raise click.ClickException("\n".join(errors))


def _parse_line(line: bytes) -> JsonObject:
    try:
        values = json.loads(line)
    except ValueError as error:
        raise ValidationError(f"Not valid JSON: {error}") from error
    if not isinstance(values, dict):
        raise ValidationError("Not a JSON object.")
    if isinstance(values.get("exam"), str):
        values["exam"] = values["exam"].lower()
    # Speech corpora commonly name this field "audio".
    values.setdefault("audioPath", values.get("audio"))
    return {name: value for name, value in values.items() if value is not None}
