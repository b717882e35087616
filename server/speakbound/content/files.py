"""Reads the YAML files of the content library. Every problem names its file and field."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass, field, replace
from functools import cache
from pathlib import Path
from typing import TypeVar

import yaml
from marshmallow import ValidationError

from speakbound.config import get_config
from speakbound.content.built_audio import add_spoken_tracks, attach_built_audio
from speakbound.content.documents.item import ItemDocument, PartDocument
from speakbound.content.documents.lexicon import LexiconEntryDocument
from speakbound.content.documents.traversal import iterate_parts, map_parts, map_tracks
from speakbound.content.errors import FileProblem, InvalidContentError
from speakbound.content.validation.lexicon import validate_lexicon_entry
from speakbound.errors import FieldError, flatten_validation_messages
from speakbound.serialization import load_dataclass

T = TypeVar("T")


@dataclass(frozen=True)
class ItemFile:
    path: Path
    # With its sources copied in and its built audio attached.
    document: ItemDocument
    source_slugs: list[str]

    @property
    def slug(self) -> str:
        return self.path.stem


@dataclass(frozen=True)
class LoadedItems:
    files: list[ItemFile] = field(default_factory=list)
    problems: list[FileProblem] = field(default_factory=list)


@dataclass(frozen=True)
class LoadedLexicon:
    entries: dict[str, LexiconEntryDocument] = field(default_factory=dict)
    problems: list[FileProblem] = field(default_factory=list)


def list_item_paths() -> list[Path]:
    return sorted((get_config().content_directory / "items").rglob("*.yaml"))


def list_lexicon_paths() -> list[Path]:
    return sorted((get_config().content_directory / "lexicon").rglob("*.yaml"))


def read_yaml(path: Path) -> object:
    try:
        return yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)
    except (yaml.YAMLError, ValueError) as error:
        message = " ".join(str(error).replace('in "<byte string>",', "at").split())
        raise InvalidContentError([FileProblem(path, FieldError("", message))]) from error


def load_item_files(paths: Iterable[Path], library_paths: Iterable[Path]) -> LoadedItems:
    """Load `paths`. A `source` names one of them, or else one of `library_paths`."""
    paths = list(paths)
    paths_by_slug = {path.stem: path for path in [*library_paths, *paths]}
    # A source is parsed once, however many items copy from it.
    read_document = cache(_read_item_document)
    loaded = LoadedItems()
    for path in paths:
        try:
            loaded.files.append(_load_item_file(path, paths_by_slug, read_document))
        except InvalidContentError as error:
            loaded.problems.extend(error.problems)
    return loaded


def load_lexicon_files(paths: Iterable[Path]) -> LoadedLexicon:
    loaded = LoadedLexicon()
    paths_by_key: dict[str, Path] = {}
    for path in paths:
        for entry in _load_lexicon_file(path, loaded.problems):
            errors = validate_lexicon_entry(entry)
            if entry.key in paths_by_key:
                errors.append(FieldError("key", f"Also defined in {paths_by_key[entry.key]}."))
            loaded.problems.extend(
                FileProblem(path, replace(error, path=f"{entry.key}.{error.path}"))
                for error in errors
            )
            loaded.entries.setdefault(entry.key, entry)
            paths_by_key.setdefault(entry.key, path)
    return loaded


def find_duplicate_slugs(paths: list[Path]) -> list[FileProblem]:
    paths_by_slug = {path.stem: path for path in paths}
    return [
        FileProblem(path, FieldError("", f"{paths_by_slug[path.stem]} has the same file name."))
        for path in paths
        if paths_by_slug[path.stem] != path
    ]


def _read_item_document(path: Path) -> ItemDocument:
    return load_document(ItemDocument, read_yaml(path), path)


def _load_item_file(
    path: Path, paths_by_slug: Mapping[str, Path], read_document: Callable[[Path], ItemDocument]
) -> ItemFile:
    document = read_document(path)
    sources: dict[str, ItemDocument] = {}
    for located in iterate_parts(document):
        if (slug := located.part.source) is None:
            continue
        if slug not in paths_by_slug:
            error = FieldError(f"{located.path}.source", f"No item file is named {slug}.yaml.")
            raise InvalidContentError([FileProblem(path, error)])
        sources[slug] = read_document(paths_by_slug[slug])

    document = map_parts(document, lambda part: _copy_source(part, sources))
    document = map_tracks(add_spoken_tracks(document), attach_built_audio)
    return ItemFile(path, document, sorted(sources))


def _copy_source(part: PartDocument, sources: Mapping[str, ItemDocument]) -> PartDocument:
    if part.source is None:
        return part
    source = sources[part.source]
    return replace(part, passage=part.passage or source.passage, audio=part.audio or source.audio)


def _load_lexicon_file(path: Path, problems: list[FileProblem]) -> list[LexiconEntryDocument]:
    """Return the entries that load, and append the errors of the others to `problems`."""
    try:
        rows = read_yaml(path) or []
    except InvalidContentError as error:
        problems.extend(error.problems)
        return []
    if not isinstance(rows, list):
        problems.append(FileProblem(path, FieldError("", "A lexicon file is a list of entries.")))
        return []

    entries = []
    for index, row in enumerate(rows):
        try:
            entries.append(load_document(LexiconEntryDocument, row, path, str(index)))
        except InvalidContentError as error:
            problems.extend(error.problems)
    return entries


def load_document(data_class: type[T], data: object, path: Path, field_path: str = "") -> T:
    if not isinstance(data, dict):
        error = FieldError(field_path, "Expected a mapping of fields.")
        raise InvalidContentError([FileProblem(path, error)])
    try:
        return load_dataclass(data_class, data)
    except ValidationError as failure:
        errors = flatten_validation_messages(failure.messages, field_path)
        raise InvalidContentError([FileProblem(path, error) for error in errors]) from failure
