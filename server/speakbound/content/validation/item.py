"""The one rule for publishing an item, whether it comes from a file or from the editor."""

from collections.abc import Iterator, Mapping

from speakbound.content.documents.item import ItemDocument, Passage
from speakbound.content.documents.lexicon import LexiconEntryDocument
from speakbound.content.documents.measures import estimate_duration_seconds
from speakbound.content.documents.traversal import (
    iterate_parts,
    iterate_passages,
    iterate_questions,
    iterate_tracks,
    list_questions,
)
from speakbound.content.enums import ItemKind
from speakbound.content.validation.figure import validate_figure
from speakbound.content.validation.paths import prefix_paths
from speakbound.content.validation.question import validate_question
from speakbound.content.validation.track import validate_script, validate_track_media
from speakbound.content.word_forms import contains_form, list_word_forms
from speakbound.enums import Exam, QuestionType, Section
from speakbound.errors import FieldError
from speakbound.media.storage import is_publishable_media

Lexicon = Mapping[str, LexiconEntryDocument]

MAX_LENGTHS_BY_FIELD = {"title": 120, "description": 500, "topic": 60}
MAX_QUESTION_COUNT = 300
MAX_WORD_COUNT = 1000
MAX_DURATION_HOURS = 6
LANGUAGE_SECTIONS = [Section.LISTENING, Section.READING, Section.WRITING, Section.SPEAKING]
SECTIONS_BY_EXAM = {
    Exam.TOEFL: LANGUAGE_SECTIONS,
    Exam.IELTS: LANGUAGE_SECTIONS,
    Exam.GRE: [Section.WRITING, Section.VERBAL, Section.QUANT],
}
SECTIONS_BY_QUESTION_TYPE = {
    QuestionType.SPEAKING: Section.SPEAKING,
    QuestionType.ESSAY: Section.WRITING,
}
# The field that holds the substance of each kind of item, and the message when it is empty.
REQUIRED_FIELDS_BY_KIND = {
    ItemKind.TEST: ("sections", "Add at least one question."),
    ItemKind.TUTORIAL: ("sections", "Add at least one question."),
    ItemKind.PASSAGE: ("passage", "Add the passage."),
    ItemKind.AUDIO: ("audio", "Add the recording."),
    ItemKind.CLIP: ("video", "Add the video."),
    ItemKind.DECK: ("words", "Add at least one card."),
}


def validate_item(
    document: ItemDocument, lexicon: Lexicon, *, should_check_media: bool = True
) -> list[FieldError]:
    """Return what prevents publishing `document`. `lexicon` has at least the entries it names."""
    errors = [*_validate_metadata(document), *_validate_sections(document)]
    errors += prefix_paths("words", _validate_lexicon_keys(document.words, lexicon))
    for path, passage in iterate_passages(document):
        errors += prefix_paths(path, _validate_passage(passage, lexicon))
    for located in iterate_questions(document):
        errors += prefix_paths(
            located.path, validate_question(located.question, located.parent.part)
        )
    for path, track in iterate_tracks(document):
        errors += prefix_paths(path, validate_script(track))
    if document.kind is ItemKind.TEST:
        errors += _validate_test(document)
    if should_check_media:
        errors += _validate_media(document)
    return errors


def _validate_metadata(document: ItemDocument) -> Iterator[FieldError]:
    if not document.title.strip():
        yield FieldError("title", "Enter a title.")
    for field_name, max_length in MAX_LENGTHS_BY_FIELD.items():
        if len(getattr(document, field_name)) > max_length:
            yield FieldError(field_name, f"Use at most {max_length} characters.")
    if document.exam and document.interview_type:
        yield FieldError("interviewType", "Choose an exam or an interview type, not both.")
    if document.kind is ItemKind.CLIP and not document.genre:
        yield FieldError("genre", "Choose a genre.")
    is_word_tutorial = document.kind is ItemKind.TUTORIAL and document.section is Section.VOCABULARY
    if is_word_tutorial and len(document.words) != 1:
        yield FieldError("words", "Choose the one word that this tutorial teaches.")
    if len(document.words) > MAX_WORD_COUNT:
        yield FieldError("words", f"Use at most {MAX_WORD_COUNT} words.")
    field_name, message = REQUIRED_FIELDS_BY_KIND[document.kind]
    if not getattr(document, field_name):
        yield FieldError(field_name, message)


def _validate_sections(document: ItemDocument) -> Iterator[FieldError]:
    if len(list_questions(document)) > MAX_QUESTION_COUNT:
        yield FieldError("sections", f"Use at most {MAX_QUESTION_COUNT} questions.")
    if not 0 <= estimate_duration_seconds(document) <= MAX_DURATION_HOURS * 3600:
        yield FieldError("sections", f"An item takes 0 to {MAX_DURATION_HOURS} hours.")
    for index, section in enumerate(document.sections):
        if not section.parts:
            yield FieldError(f"sections.{index}.parts", "Add at least one question.")
        if section.duration_seconds is not None and section.duration_seconds <= 0:
            message = "The time must be more than 0 seconds."
            yield FieldError(f"sections.{index}.durationSeconds", message)
    for located in iterate_parts(document):
        if not located.part.questions:
            yield FieldError(f"{located.path}.questions", "Add at least one question.")
        if located.part.figure:
            yield from prefix_paths(f"{located.path}.figure", validate_figure(located.part.figure))


def _validate_test(document: ItemDocument) -> Iterator[FieldError]:
    """Check what scoring relies on: each question is in a section that has a scale for it."""
    # Only a learner's mistake review has no format.
    if document.format is None:
        yield FieldError("format", "Choose a format.")
    if document.exam is None:
        yield FieldError("exam", "Choose the exam.")
        return
    for index, section in enumerate(document.sections):
        if section.section not in SECTIONS_BY_EXAM[document.exam]:
            message = f"{document.exam.upper()} has no {section.section} section."
            yield FieldError(f"sections.{index}.section", message)
        elif document.section not in (None, section.section):
            message = f"The item is a {document.section} test."
            yield FieldError(f"sections.{index}.section", message)
    for located in iterate_questions(document):
        expected_section = SECTIONS_BY_QUESTION_TYPE.get(located.question.type)
        if expected_section not in (None, located.parent.section.section):
            message = f"This type of question belongs in a {expected_section} section."
            yield FieldError(f"{located.path}.type", message)


def _validate_passage(passage: Passage, lexicon: Lexicon) -> Iterator[FieldError]:
    if not passage.paragraphs or not all(text.strip() for text in passage.paragraphs):
        yield FieldError("paragraphs", "Enter the passage, with no empty paragraph.")
    yield from prefix_paths("glosses", _validate_lexicon_keys(passage.glosses, lexicon))
    text = "\n".join(passage.paragraphs)
    for index, key in enumerate(passage.glosses):
        entry = lexicon.get(key)
        if entry and not contains_form(text, list_word_forms(entry.word, entry.part_of_speech)):
            yield FieldError(f"glosses.{index}", f"“{entry.word}” is not in the passage.")


def _validate_lexicon_keys(keys: list[str], lexicon: Lexicon) -> Iterator[FieldError]:
    seen_keys = set()
    for index, key in enumerate(keys):
        if key not in lexicon:
            yield FieldError(str(index), f"The lexicon has no entry {key}.")
        elif key in seen_keys:
            yield FieldError(str(index), f"“{lexicon[key].word}” is listed twice.")
        seen_keys.add(key)


def _validate_media(document: ItemDocument) -> Iterator[FieldError]:
    for path, track in iterate_tracks(document):
        yield from prefix_paths(path, validate_track_media(track))
    if document.thumbnail_key and not is_publishable_media(document.thumbnail_key):
        yield FieldError("thumbnailKey", f"The file {document.thumbnail_key} does not exist.")
