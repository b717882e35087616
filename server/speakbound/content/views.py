"""Builds what a learner sees of an item document: no solution, and in a test no sample answer."""

from collections.abc import Iterator
from dataclasses import fields, replace
from itertools import count
from typing import Any
from uuid import UUID, uuid5

from speakbound.content.documents.item import (
    ItemContent,
    ItemDocument,
    ItemMetadata,
    PartContent,
    SectionContent,
    SectionDocument,
)
from speakbound.content.documents.measures import (
    count_questions,
    count_words,
    estimate_duration_seconds,
    get_goal,
)
from speakbound.content.documents.question import QuestionContent, QuestionDocument
from speakbound.content.documents.traversal import list_questions, map_questions
from speakbound.content.enums import ItemKind
from speakbound.content.schemas import (
    FlashcardView,
    ItemDetail,
    LexiconEntryView,
    PartView,
    QuestionView,
    SectionView,
)
from speakbound.enums import Exam, Section, TaskType
from speakbound.scoring.objective.typed_answers import expand_answer_key


def get_question_id(revision_id: UUID, question_index: int) -> UUID:
    return uuid5(revision_id, str(question_index))


def get_flashcard_id(deck_id: UUID, lexicon_key: str) -> UUID:
    return uuid5(deck_id, lexicon_key)


def list_blank_lengths(question: QuestionDocument) -> list[int]:
    if question.task_type is not TaskType.COMPLETE_THE_WORDS:
        return []
    return [
        len(expand_answer_key(solution.accepted_text or "")[0]) for solution in question.solutions
    ]


def hide_sample_answers(document: ItemDocument) -> ItemDocument:
    """Remove a test's sample answers. A tutorial teaches with them, so it keeps them."""
    return (
        map_questions(document, _hide_sample_answer) if document.kind is ItemKind.TEST else document
    )


def build_item_detail(
    item_id: UUID, revision_id: UUID, document: ItemDocument, lexicon: list[LexiconEntryView]
) -> ItemDetail:
    """Build the view of `document`, with empty values in the fields that depend on the request."""
    document = hide_sample_answers(document)
    questions = list_questions(document)
    question_ids = (get_question_id(revision_id, index) for index in count())
    card_keys = document.words if document.kind is ItemKind.DECK else []
    return ItemDetail(
        **_copy_fields(document, ItemMetadata),
        **_copy_fields(document, ItemContent),
        id=item_id,
        revision_id=revision_id,
        goal=get_goal(document),
        duration_seconds=estimate_duration_seconds(document),
        question_count=count_questions(questions),
        word_count=count_words(document.passage.paragraphs)
        if document.passage
        else len(document.words),
        task_types=list(dict.fromkeys(question.task_type for question in questions)),
        sections=[
            _build_section_view(section, document.exam, question_ids)
            for section in document.sections
        ],
        cards=[
            FlashcardView(id=get_flashcard_id(item_id, key), lexicon_key=key, clip_id=None)
            for key in card_keys
        ],
        lexicon=lexicon,
        published_at=None,
        thumbnail_url=None,
        is_locked=False,
        media=[],
    )


def _hide_sample_answer(question: QuestionDocument) -> QuestionDocument:
    is_heard_only = question.task_type is TaskType.LISTEN_AND_REPEAT and question.audio is not None
    reference_text = None if is_heard_only else question.reference_text
    return replace(question, sample_answer=None, sample_audio=None, reference_text=reference_text)


def _build_section_view(
    section: SectionDocument, exam: Exam | None, question_ids: Iterator[UUID]
) -> SectionView:
    parts = []
    next_number = 1
    for part in section.parts:
        questions = []
        for question in part.questions:
            questions.append(_build_question_view(question, next(question_ids), next_number))
            next_number += count_questions([question])
        parts.append(PartView(**_copy_fields(part, PartContent), questions=questions))
    return SectionView(
        **_copy_fields(section, SectionContent),
        allows_back_navigation=_allows_back_navigation(exam, section.section),
        parts=parts,
    )


def _build_question_view(
    question: QuestionDocument, question_id: UUID, first_number: int
) -> QuestionView:
    return QuestionView(
        **_copy_fields(question, QuestionContent),
        id=question_id,
        first_number=first_number,
        mark_count=len(question.solutions),
        blank_lengths=list_blank_lengths(question),
        sample_answer=question.sample_answer,
        sample_audio=question.sample_audio,
    )


def _allows_back_navigation(exam: Exam | None, section: Section) -> bool:
    if section is Section.LISTENING:
        return exam is not Exam.TOEFL
    return section not in (Section.SPEAKING, Section.INTERVIEW)


def _copy_fields(source: object, base_class: type) -> dict[str, Any]:
    return {field.name: getattr(source, field.name) for field in fields(base_class)}
