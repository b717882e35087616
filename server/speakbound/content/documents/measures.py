"""Figures derived from an item document."""

from collections.abc import Iterable

from speakbound.content.documents.item import ItemDocument, ItemMetadata, PartDocument, Passage
from speakbound.content.documents.question import QuestionDocument
from speakbound.content.documents.track import Track
from speakbound.content.enums import ItemKind
from speakbound.enums import Goal, Section

READING_WORDS_PER_SECOND = 2.5
SECONDS_PER_CARD = 15
SECONDS_PER_QUESTION = 60


def get_goal(item: ItemMetadata) -> Goal | None:
    name = item.exam or item.interview_type
    return Goal(name) if name else None


def get_sample_group(item: ItemMetadata) -> str:
    """Return the name of the group of items among which exactly one is a free sample."""
    if item.interview_type:
        return f"{item.interview_type} interview"
    if item.section is Section.VOCABULARY:
        return f"vocabulary {item.kind}"
    return f"{item.exam} {item.section or 'mock'}"


def count_words(texts: Iterable[str]) -> int:
    return sum(len(text.split()) for text in texts)


def count_questions(questions: Iterable[QuestionDocument]) -> int:
    """Count as an exam numbers them: one per mark, and one per speaking or writing task."""
    return sum(max(1, len(question.solutions)) for question in questions)


def estimate_duration_seconds(document: ItemDocument) -> int:
    """Return the sum of the section timers, with an estimate for whatever has none."""
    if document.kind is ItemKind.DECK:
        return len(document.words) * SECONDS_PER_CARD
    seconds = _estimate_material_seconds(document.passage, document.audio or document.video)
    for section in document.sections:
        seconds += section.duration_seconds or sum(map(_estimate_part_seconds, section.parts))
    return round(seconds)


def _estimate_part_seconds(part: PartDocument) -> float:
    return _estimate_material_seconds(part.passage, part.audio) + sum(
        question.prep_sec
        + (question.resp_sec or count_questions([question]) * SECONDS_PER_QUESTION)
        for question in part.questions
    )


def _estimate_material_seconds(passage: Passage | None, track: Track | None) -> float:
    word_count = count_words(passage.paragraphs) if passage else 0
    duration_ms = track.duration_ms if track and track.duration_ms else 0
    return word_count / READING_WORDS_PER_SECOND + duration_ms / 1000
