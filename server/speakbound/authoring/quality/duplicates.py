"""Finds titles, passages, scripts and test questions that occur twice."""

import re
from collections.abc import Iterable, Iterator

from speakbound.content.documents.item import ItemContent, ItemDocument, PartContent
from speakbound.content.documents.measures import get_goal
from speakbound.content.documents.traversal import LocatedQuestion, iterate_parts, iterate_questions
from speakbound.content.enums import ItemKind
from speakbound.content.errors import FileProblem
from speakbound.content.files import ItemFile
from speakbound.content.validation.question import list_source_texts
from speakbound.errors import FieldError


def find_duplicates(item_files: Iterable[ItemFile]) -> Iterator[FileProblem]:
    locations_by_fingerprint: dict[str, str] = {}
    for item_file in item_files:
        for path, texts in _iterate_unique_texts(item_file.document):
            fingerprint = re.sub(r"[\s,;:!?'’\"“”]|\.(?!\d)", "", "|".join(texts).casefold())
            if location := locations_by_fingerprint.get(fingerprint):
                yield FileProblem(item_file.path, FieldError(path, f"Duplicates {location}."))
            else:
                locations_by_fingerprint[fingerprint] = f"{path} of {item_file.slug}"


def _iterate_unique_texts(document: ItemDocument) -> Iterator[tuple[str, list[str]]]:
    yield "title", [document.kind, get_goal(document) or "", document.section or "", document.title]
    yield from _iterate_material("", document)
    for located_part in iterate_parts(document):
        if located_part.part.source is None:
            yield from _iterate_material(f"{located_part.path}.", located_part.part)
    # A mock interview asks the questions that its tutorials teach.
    if document.kind is ItemKind.TEST:
        for located in iterate_questions(document):
            yield located.path, _list_question_texts(located)


def _iterate_material(
    path_prefix: str, content: ItemContent | PartContent
) -> Iterator[tuple[str, list[str]]]:
    if content.passage:
        yield f"{path_prefix}passage", content.passage.paragraphs
    if content.audio and content.audio.lines:
        yield f"{path_prefix}audio", [line.text for line in content.audio.lines]


def _list_question_texts(located: LocatedQuestion) -> list[str]:
    question, part = located.question, located.parent.part
    return [
        question.prompt,
        *sorted(question.options),
        *list_source_texts(question, part),
        repr([question.body, question.blanks, question.reference_text]),
        repr([question.figure, part.figure]),
    ]
