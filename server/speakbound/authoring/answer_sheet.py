"""Scores an independent solver's answers with the scorer that learners get."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

import yaml

from speakbound.authoring.question_sheet import OPTION_LABELS, number_objective_questions
from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.question import QuestionDocument, Solution
from speakbound.scoring.objective.responses import score_response

# Option letters or typed texts, by question number.
ItemAnswers = Mapping[str, str | list[str]]


@dataclass(frozen=True)
class AnswerCheck:
    mark_count: int
    disagreements: list[str]


def read_answer_sheet(path: Path) -> dict[str, ItemAnswers]:
    """Return the answers by item name. Raises ValueError if the file has another shape."""
    try:
        # The base loader keeps every value a string, where others would convert `no` and `9:30`.
        sheet = yaml.load(path.read_bytes(), Loader=yaml.BaseLoader)
    except yaml.YAMLError as error:
        raise ValueError(f"path={path} is not valid YAML: {error}") from error
    if not isinstance(sheet, dict) or not all(isinstance(value, dict) for value in sheet.values()):
        raise ValueError(f"path={path} must map each item name to its answers by question number")
    return sheet


def check_answers(document: ItemDocument, answers: ItemAnswers) -> AnswerCheck:
    mark_count = 0
    disagreements = []
    for number, located in number_objective_questions(document).items():
        answer = answers.get(str(number), [])
        values = [answer] if isinstance(answer, str) else list(map(str, answer))
        marks = _score_answer(located.question, values)
        mark_count += len(marks)
        disagreements += [
            f"{number} ({located.path}.solutions.{index}): answered {values}, "
            f"key {_format_key(solution)}. {solution.explanation}"
            for index, solution in enumerate(located.question.solutions)
            if not marks[index]
        ]
    return AnswerCheck(mark_count, disagreements)


def _score_answer(question: QuestionDocument, values: list[str]) -> list[bool]:
    indexes_by_label = {label: index for index, label in enumerate(OPTION_LABELS)}
    choice = [indexes_by_label.get(value.upper()) for value in values]
    return score_response(question, choice=choice, blank_texts=values)


def _format_key(solution: Solution) -> str:
    return solution.accepted_text or ", ".join(
        OPTION_LABELS[index] for index in solution.answer_key
    )
