"""Prints objective questions without their keys, for an independent solver."""

from collections.abc import Iterator
from itertools import groupby
from string import ascii_uppercase

from speakbound.content.documents.figure import Figure, Shape
from speakbound.content.documents.item import ItemDocument, PartDocument
from speakbound.content.documents.question import QuestionDocument
from speakbound.content.documents.track import Track
from speakbound.content.documents.traversal import LocatedQuestion, iterate_questions
from speakbound.content.views import list_blank_lengths
from speakbound.enums import QuestionType

OPTION_LABELS = [*ascii_uppercase, *(letter * 2 for letter in ascii_uppercase)]


def number_objective_questions(document: ItemDocument) -> dict[int, LocatedQuestion]:
    """Return the objective questions by their page number in the item."""
    pages = enumerate(iterate_questions(document), start=1)
    return {number: located for number, located in pages if located.question.solutions}


def format_question_sheet(document: ItemDocument) -> Iterator[str]:
    part_path = None
    for number, located in number_objective_questions(document).items():
        if located.parent.path != part_path:
            part_path = located.parent.path
            yield from _format_part(located.parent.part)
        yield from _format_question(number, located.question)


def _format_part(part: PartDocument) -> Iterator[str]:
    yield f"## {part.title} {part.instructions}".strip()
    if part.passage:
        if part.passage.title:
            yield part.passage.title
        for index, paragraph in enumerate(part.passage.paragraphs):
            yield f"[{OPTION_LABELS[index]}] {paragraph}" if part.passage.is_lettered else paragraph
    yield from _format_script(part.audio)
    yield from _format_figure(part.figure)


def _format_question(number: int, question: QuestionDocument) -> Iterator[str]:
    yield f"{number}. {question.prompt} <{_describe_answer(question)}>"
    yield from _format_script(question.audio)
    yield from _format_figure(question.figure)
    if question.body:
        rows = [" | ".join(row) for row in question.body.rows]
        yield from (
            f"  {line}" for line in [question.body.title, *question.body.lines, *rows] if line
        )
    for index, blank in enumerate(question.blanks, start=1):
        if blank.label or blank.options:
            yield f"  ({index}) {blank.label}{_format_options(blank.options)}"
    if question.options:
        yield f" {_format_options(question.options)}"


def _describe_answer(question: QuestionDocument) -> str:
    match question.type:
        case QuestionType.MULTI:
            return f"{question.selection_count or 'one or more'} letters"
        case QuestionType.BLANK_CHOICE | QuestionType.ORDERING:
            return "a letter per blank"
        case QuestionType.CLOZE if lengths := list_blank_lengths(question):
            return f"missing letters, lengths {lengths}"
        case QuestionType.CLOZE:
            limit = "" if question.word_limit is None else f", at most {question.word_limit} words"
            return f"text per blank{limit}{' and/or a number' if question.allows_number else ''}"
        case QuestionType.NUMERIC:
            return "fraction" if question.is_fraction else "number"
        case _:
            return "letter"


def _format_options(options: list[str]) -> str:
    return "".join(f" {OPTION_LABELS[index]}) {option}" for index, option in enumerate(options))


def _format_script(track: Track | None) -> Iterator[str]:
    for speaker, lines in groupby(track.lines if track else [], lambda line: line.speaker):
        yield f"{speaker or 'Voice'}: {' '.join(line.text for line in lines)}"


def _format_figure(figure: Figure | None) -> Iterator[str]:
    if figure is None:
        return
    yield " ".join(
        filter(None, [f"[{figure.type}]", figure.title, figure.unit, figure.description])
    )
    for series in figure.series:
        pairs = zip(figure.categories, series.values, strict=False)
        yield f"  {series.name}: {', '.join(f'{name}={value:.10g}' for name, value in pairs)}"
    if figure.shapes:
        yield "  " + "; ".join(map(_format_shape, figure.shapes))


def _format_shape(shape: Shape) -> str:
    coordinates = ",".join(f"{value:g}" for value in shape.coordinates)
    return f"{shape.type}({coordinates}) {shape.label}".strip()
