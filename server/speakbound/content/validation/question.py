from collections.abc import Iterator

from speakbound.content.documents.item import PartDocument
from speakbound.content.documents.question import (
    BodyStyle,
    QuestionBody,
    QuestionDocument,
    RubricCriterion,
)
from speakbound.content.validation.answer_keys import validate_answer_key
from speakbound.content.validation.figure import validate_figure
from speakbound.content.validation.paths import prefix_paths
from speakbound.enums import QuestionType
from speakbound.errors import FieldError

MAX_TABLE_COLUMN_COUNT = 3
ROW_STYLES = {BodyStyle.FORM, BodyStyle.TABLE, BodyStyle.POSTS}


def validate_question(question: QuestionDocument, part: PartDocument) -> Iterator[FieldError]:
    if not question.prompt.strip():
        yield FieldError("prompt", "Enter the question.")
    if question.prep_sec < 0:
        yield FieldError("prepSec", "The time cannot be negative.")
    is_timed = question.type is not QuestionType.SPEAKING and question.resp_sec is not None
    if is_timed and (question.resp_sec or 0) <= 0:
        yield FieldError("respSec", "The time must be more than 0 seconds.")
    if question.body:
        yield from prefix_paths("body", _validate_body(question.body))
    if question.figure:
        yield from prefix_paths("figure", validate_figure(question.figure))
    yield from validate_answer_key(question)

    source_texts = list_source_texts(question, part)
    for index, solution in enumerate(question.solutions):
        if solution.evidence and not any(solution.evidence in text for text in source_texts):
            message = f"“{solution.evidence}” is not in any one paragraph or script line."
            yield FieldError(f"solutions.{index}.evidence", message)
    for index, criterion in enumerate(question.rubric_criteria):
        yield from prefix_paths(f"rubricCriteria.{index}", _validate_criterion(criterion))


def list_source_texts(question: QuestionDocument, part: PartDocument) -> list[str]:
    """Return the paragraphs and script lines from which a solution can quote its evidence."""
    paragraphs = part.passage.paragraphs if part.passage else []
    tracks = filter(None, [part.audio, question.audio])
    return paragraphs + [line.text for track in tracks for line in track.lines]


def _validate_body(body: QuestionBody) -> Iterator[FieldError]:
    if body.style not in ROW_STYLES:
        if not body.lines and not body.rows:
            yield FieldError("lines", "Add at least one line.")
        elif body.rows:
            yield FieldError("lines", f"The {body.style} style takes lines and no rows.")
        elif body.style is BodyStyle.COMPARISON and len(body.lines) != 2:
            yield FieldError("lines", "Give exactly two quantities.")
        return
    if body.lines:
        yield FieldError("rows", f"The {body.style} style takes rows and no lines.")
        return
    if not body.rows:
        yield FieldError("rows", "Add at least one row.")
        return
    column_count = len(body.rows[0]) if body.style is BodyStyle.TABLE else 2
    if column_count > MAX_TABLE_COLUMN_COUNT:
        yield FieldError("rows", f"A phone fits at most {MAX_TABLE_COLUMN_COUNT} columns.")
    for index, row in enumerate(body.rows):
        if len(row) != column_count:
            yield FieldError(f"rows.{index}", f"Give {column_count} cells, not {len(row)}.")


def _validate_criterion(criterion: RubricCriterion) -> Iterator[FieldError]:
    if not criterion.label.strip():
        yield FieldError("label", "Name the point to cover.")
    if not criterion.cues or not all(cue.strip() for cue in criterion.cues):
        yield FieldError("cues", "Add at least one cue, and no empty one.")
    if not criterion.follow_up.strip():
        yield FieldError("followUp", "Enter the follow-up question.")
