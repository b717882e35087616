"""The size of the content library."""

from collections.abc import Sequence
from dataclasses import dataclass

from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.measures import count_questions
from speakbound.content.documents.traversal import iterate_tracks, list_questions
from speakbound.content.enums import ItemFormat, ItemKind
from speakbound.enums import Exam


@dataclass(frozen=True, kw_only=True)
class LibraryCounts:
    item_counts: dict[str, int]
    # Test questions as an exam numbers them: one per mark, and one per speaking or writing task.
    question_count: int
    full_mock_counts: dict[str, int]
    # Distinct lexicon entries in decks.
    flashcard_count: int
    interview_question_count: int
    clip_count: int
    daily_item_count: int
    # Each audio file counts once, however many items use it.
    audio_minutes: float


def count_library(documents: Sequence[ItemDocument]) -> LibraryCounts:
    documents_by_kind = {
        kind: [document for document in documents if document.kind is kind] for kind in ItemKind
    }
    tests = documents_by_kind[ItemKind.TEST]
    full_mocks = [test for test in tests if test.format is ItemFormat.MOCK and not test.section]
    durations_ms_by_key = {
        track.media_key: track.duration_ms or 0
        for document in documents
        for _, track in iterate_tracks(document)
        if track is not document.video
    }
    return LibraryCounts(
        item_counts={kind: len(items) for kind, items in documents_by_kind.items()},
        question_count=sum(count_questions(list_questions(test)) for test in tests),
        full_mock_counts={exam: sum(mock.exam is exam for mock in full_mocks) for exam in Exam},
        flashcard_count=len(
            {key for deck in documents_by_kind[ItemKind.DECK] for key in deck.words}
        ),
        interview_question_count=sum(
            len(list_questions(document)) for document in documents if document.interview_type
        ),
        clip_count=len(documents_by_kind[ItemKind.CLIP]),
        daily_item_count=sum(document.release_day is not None for document in documents),
        audio_minutes=round(sum(durations_ms_by_key.values()) / 60_000, 1),
    )
