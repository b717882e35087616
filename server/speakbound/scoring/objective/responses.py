"""Scores one response against its question's solutions."""

from collections.abc import Sequence

from speakbound.content.documents.question import QuestionDocument
from speakbound.enums import QuestionType, TaskType
from speakbound.scoring.objective.numeric import matches_numeric_key
from speakbound.scoring.objective.typed_answers import (
    is_within_word_limit,
    matches_missing_letters,
    matches_typed_key,
)

Choice = Sequence[int | None]


def score_response(
    question: QuestionDocument,
    choice: Choice | None = None,
    blank_texts: Sequence[str] | None = None,
) -> list[bool]:
    """Return whether each solution's mark is earned. A malformed answer is a wrong one."""
    match question.type:
        case QuestionType.MCQ | QuestionType.MULTI:
            return _score_selection(question, choice or [])
        case QuestionType.BLANK_CHOICE:
            return _score_blank_choices(question, list(choice or []))
        case QuestionType.ORDERING:
            return _score_ordering(question, choice or [])
        case QuestionType.CLOZE:
            return _score_cloze(question, blank_texts or [])
        case QuestionType.NUMERIC:
            return [
                matches_numeric_key(blank_texts or [], solution.accepted_text or "")
                for solution in question.solutions
            ]
        case QuestionType.SPEAKING | QuestionType.ESSAY:
            return []


def _score_selection(question: QuestionDocument, choice: Choice) -> list[bool]:
    selection = set(choice) - {None}
    if len(question.solutions) == 1:
        return [selection == set(question.solutions[0].answer_key)]
    is_within_count = len(selection) <= len(question.solutions)
    return [
        is_within_count and selection >= set(solution.answer_key) for solution in question.solutions
    ]


def _score_blank_choices(question: QuestionDocument, choice: list[int | None]) -> list[bool]:
    if len(question.solutions) == 1:
        return [choice == question.solutions[0].answer_key]
    return [
        choice[index : index + 1] == solution.answer_key
        for index, solution in enumerate(question.solutions)
    ]


def _score_ordering(question: QuestionDocument, choice: Choice) -> list[bool]:
    # Compared by text, because two tiles can carry the same word.
    tiles: dict[int | None, str] = dict(enumerate(question.options))
    sentence = [tiles.get(index) for index in choice]
    return [
        sentence == [tiles[index] for index in solution.answer_key]
        for solution in question.solutions
    ]


def _score_cloze(question: QuestionDocument, blank_texts: Sequence[str]) -> list[bool]:
    return [
        index < len(blank_texts)
        and _is_blank_correct(question, blank_texts[index], solution.accepted_text or "")
        for index, solution in enumerate(question.solutions)
    ]


def _is_blank_correct(question: QuestionDocument, answer: str, accepted_text: str) -> bool:
    if question.task_type is TaskType.COMPLETE_THE_WORDS:
        return matches_missing_letters(answer, accepted_text)
    if not is_within_word_limit(answer, question.word_limit, question.allows_number):
        return False
    return matches_typed_key(answer, accepted_text)
