"""Checks that an item has everything that a learner studies from after answering."""

from collections.abc import Iterator

from speakbound.content.documents.item import ItemDocument, PartDocument
from speakbound.content.documents.measures import count_words
from speakbound.content.documents.question import QuestionDocument
from speakbound.content.documents.traversal import (
    iterate_passages,
    iterate_questions,
    list_lexicon_keys,
)
from speakbound.content.enums import ItemKind
from speakbound.content.validation.item import Lexicon
from speakbound.content.validation.paths import prefix_paths
from speakbound.content.validation.question import list_source_texts
from speakbound.content.word_forms import contains_form, list_word_forms
from speakbound.enums import Exam, Language, Section
from speakbound.errors import FieldError
from speakbound.scoring.language.coverage import check_coverage
from speakbound.scoring.language.results import CoverageCriterion

FLASHCARD_EXAMPLE_COUNT = 2
# A notice or message shorter than this may have no difficult word.
MIN_GLOSSED_PASSAGE_WORD_COUNT = 160


def check_completeness(document: ItemDocument, lexicon: Lexicon) -> Iterator[FieldError]:
    if not document.description.strip():
        yield FieldError("description", "Add a description.")
    if document.kind is ItemKind.TEST and document.format is None:
        yield FieldError("format", "Give the test a format.")
    for located in iterate_questions(document):
        if located.question.solutions:
            needs_evidence = located.parent.section.section is not Section.QUANT
            errors = _check_solutions(located.question, located.parent.part, needs_evidence)
        else:
            errors = _check_sample_answer(located.question)
        yield from prefix_paths(located.path, errors)
    for path, passage in iterate_passages(document):
        is_long = count_words(passage.paragraphs) >= MIN_GLOSSED_PASSAGE_WORD_COUNT
        if document.exam in (Exam.TOEFL, Exam.IELTS) and is_long and not passage.glosses:
            yield FieldError(f"{path}.glosses", "Gloss the passage's difficult words.")
    yield from _check_translations(document, lexicon)
    yield from _check_target_words(document, lexicon)


def _check_solutions(
    question: QuestionDocument, part: PartDocument, needs_evidence: bool
) -> Iterator[FieldError]:
    for index, solution in enumerate(question.solutions):
        if not solution.explanation.strip():
            yield FieldError(f"solutions.{index}.explanation", "Explain the answer.")
        if needs_evidence and not solution.evidence and list_source_texts(question, part):
            yield FieldError(f"solutions.{index}.evidence", "Quote the passage or script.")


def _check_sample_answer(question: QuestionDocument) -> Iterator[FieldError]:
    word_count = count_words([question.sample_answer or question.reference_text or ""])
    if word_count == 0:
        yield FieldError("sampleAnswer", "Add a sample answer.")
    elif word_count < (question.min_word_count or 0):
        message = f"Write at least {question.min_word_count} words, not {word_count}."
        yield FieldError("sampleAnswer", message)

    if question.sample_answer and question.rubric_criteria:
        criteria = [
            CoverageCriterion(criterion.label, criterion.cues)
            for criterion in question.rubric_criteria
        ]
        for coverage in check_coverage(question.sample_answer, criteria):
            if not coverage.is_covered:
                message = f"No cue of the criterion “{coverage.criterion_id}” matches it."
                yield FieldError("sampleAnswer", message)


def _check_translations(document: ItemDocument, lexicon: Lexicon) -> Iterator[FieldError]:
    for key in filter(lexicon.__contains__, list_lexicon_keys(document)):
        translations = lexicon[key].translations
        if missing := [language for language in Language if not getattr(translations, language)]:
            yield FieldError("", f"The entry {key} has no translation in {', '.join(missing)}.")


def _check_target_words(document: ItemDocument, lexicon: Lexicon) -> Iterator[FieldError]:
    track = document.video or document.audio
    script = "\n".join(line.text for line in track.lines) if track else None
    for index, key in enumerate(document.words):
        if (entry := lexicon.get(key)) is None:
            continue
        if document.kind is ItemKind.DECK and len(entry.examples) < FLASHCARD_EXAMPLE_COUNT:
            message = f"The entry {key} needs {FLASHCARD_EXAMPLE_COUNT} examples to be a card."
            yield FieldError(f"words.{index}", message)
        if script and not contains_form(script, list_word_forms(entry.word, entry.part_of_speech)):
            yield FieldError(f"words.{index}", f"“{entry.word}” is not in the script.")
