"""Answers of a chosen quality, derived from the answer keys and the model essays."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import count, islice
from uuid import uuid4

from speakbound.attempts.schemas import ResponseBody
from speakbound.content.documents.question import QuestionDocument
from speakbound.content.models import Question
from speakbound.enums import QuestionType
from speakbound.scoring.objective.typed_answers import expand_answer_key


def create_answers(questions: Sequence[Question], share: float) -> list[ResponseBody]:
    """Answer all but the speaking questions, earning about `share` of the marks."""
    outcomes = _generate_outcomes(share)
    answers = []
    for question in questions:
        document = question.document
        marks = list(islice(outcomes, len(document.solutions)))
        answer = ResponseBody(id=uuid4(), question_id=question.id, version=1)
        if question.type is QuestionType.ESSAY:
            answers.append(replace(answer, text=_shorten_essay(document, share)))
        elif question.type in (QuestionType.CLOZE, QuestionType.NUMERIC):
            answers.append(replace(answer, blank_texts=_fill_blanks(document, marks)))
        elif question.type is not QuestionType.SPEAKING:
            answers.append(replace(answer, choice=_choose_options(document, marks)))
    return answers


def _generate_outcomes(share: float) -> Iterator[bool]:
    """Yield whether each mark is earned, with the misses spread evenly."""
    return (round((index + 1) * share) > round(index * share) for index in count())


def _shorten_essay(question: QuestionDocument, share: float) -> str:
    sentences = (question.sample_answer or "").split(". ")
    return ". ".join(sentences[: round(len(sentences) * share)]).removesuffix(".") + "."


def _fill_blanks(question: QuestionDocument, marks: list[bool]) -> list[str]:
    keys = [expand_answer_key(solution.accepted_text or "")[0] for solution in question.solutions]
    return [key if is_correct else key[:-1] for key, is_correct in zip(keys, marks, strict=True)]


def _choose_options(question: QuestionDocument, marks: list[bool]) -> list[int | None]:
    return [
        index if is_correct else abs(index - 1)
        for solution, is_correct in zip(question.solutions, marks, strict=True)
        for index in solution.answer_key
    ]
