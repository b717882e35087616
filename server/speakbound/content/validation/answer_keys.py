"""The fields and solutions that each type of question needs."""

import re
from collections.abc import Callable, Iterator

from speakbound.content.documents.question import MAX_BLANK_COUNT, QuestionDocument
from speakbound.enums import QuestionType, TaskType
from speakbound.errors import FieldError
from speakbound.scoring.objective.numeric import parse_numeric_key
from speakbound.scoring.objective.typed_answers import (
    MAX_OPTIONAL_GROUP_COUNT,
    expand_answer_key,
    is_within_word_limit,
)

BLANK_MARKER_PATTERN = re.compile(r"\{\{(\d{1,3})\}\}")
# In a draft's answer key, a blank whose correct option is not chosen yet.
NO_CHOICE = -1
MIN_RESPONSE_SECONDS = 5
MAX_RESPONSE_SECONDS = 180
KNOWN_TEXT_TASK_TYPES = {TaskType.LISTEN_AND_REPEAT, TaskType.READ_ALOUD}


def validate_answer_key(question: QuestionDocument) -> Iterator[FieldError]:
    numbers = list_blank_numbers(question)
    if numbers != list(range(1, len(numbers) + 1)):
        yield FieldError("body", f"Number the blanks 1, 2, 3 in order, not {numbers}.")
    if max(len(numbers), len(question.blanks), len(question.options)) > MAX_BLANK_COUNT:
        yield FieldError("prompt", f"A question has at most {MAX_BLANK_COUNT} blanks or options.")
    yield from VALIDATORS_BY_TYPE[question.type](question)


def list_blank_numbers(question: QuestionDocument) -> list[int]:
    if question.body is None:
        return []
    texts = question.body.lines + [cell for row in question.body.rows for cell in row]
    return [int(number) for text in texts for number in BLANK_MARKER_PATTERN.findall(text)]


def _validate_mcq(question: QuestionDocument) -> Iterator[FieldError]:
    yield from _validate_options("options", question.options)
    yield from _validate_solution_count(question, 1)
    yield from _validate_indexes(question, [[len(question.options)]])


def _validate_multi(question: QuestionDocument) -> Iterator[FieldError]:
    yield from _validate_options("options", question.options)
    indexes = [index for solution in question.solutions for index in solution.answer_key]
    if not indexes:
        yield FieldError("solutions", "Choose the correct options.")
        return
    option_count = len(question.options)
    if len(question.solutions) == 1:
        yield from _validate_indexes(question, [[option_count] * len(indexes)])
    else:
        yield from _validate_indexes(question, [[option_count]] * len(question.solutions))
    if len(set(indexes)) != len(indexes):
        yield FieldError("solutions", "An option is in the answer key twice.")
    needs_count = len(question.solutions) > 1 or question.selection_count is not None
    if needs_count and question.selection_count != len(indexes):
        yield FieldError("selectionCount", f"The answer key has {len(indexes)} options.")


def _validate_blank_choice(question: QuestionDocument) -> Iterator[FieldError]:
    if not question.blanks:
        yield FieldError("blanks", "Add at least one blank.")
        return
    marker_count = len(list_blank_numbers(question))
    if marker_count not in (0, len(question.blanks)):
        yield FieldError("blanks", f"Give one blank for each of the {marker_count} in the text.")
    if not all(blank.options for blank in question.blanks):
        yield from _validate_options("options", question.options)
    for index, blank in enumerate(question.blanks):
        if blank.options:
            yield from _validate_options(f"blanks.{index}.options", blank.options)
        if not marker_count and not blank.label.strip():
            yield FieldError(f"blanks.{index}.label", "Enter what this row asks about.")

    option_counts = [len(blank.options or question.options) for blank in question.blanks]
    if len(question.solutions) == 1:
        yield from _validate_indexes(question, [option_counts])
    else:
        yield from _validate_solution_count(question, len(question.blanks))
        yield from _validate_indexes(question, [[count] for count in option_counts])


def _validate_cloze(question: QuestionDocument) -> Iterator[FieldError]:
    blank_count = len(list_blank_numbers(question))
    if not blank_count:
        yield FieldError("body", "Add at least one blank to the text.")
        return
    yield from _validate_solution_count(question, blank_count)
    for index, solution in enumerate(question.solutions):
        if message := _check_accepted_text(question, solution.accepted_text or ""):
            yield FieldError(f"solutions.{index}.acceptedText", message)


def _check_accepted_text(question: QuestionDocument, accepted_text: str) -> str | None:
    if any(text.count("(") > MAX_OPTIONAL_GROUP_COUNT for text in accepted_text.split("|")):
        return f"Use at most {MAX_OPTIONAL_GROUP_COUNT} brackets in an answer."
    answers = expand_answer_key(accepted_text)
    if not all(answers):
        return "Enter the accepted answer."
    if question.task_type is TaskType.COMPLETE_THE_WORDS:
        if len(set(map(len, answers))) > 1 or not all(map(str.isalpha, answers)):
            return "Enter only the missing letters. Alternatives must be equally long."
        return None
    for answer in answers:
        if not is_within_word_limit(answer, question.word_limit, question.allows_number):
            return f"“{answer}” is over the limit of {question.word_limit} word(s)."
    return None


def _validate_ordering(question: QuestionDocument) -> Iterator[FieldError]:
    slot_count = len(list_blank_numbers(question))
    if slot_count < 2:
        yield FieldError("body", "Mark a blank for each tile of the answer.")
        return
    yield from _validate_solution_count(question, 1)
    yield from _validate_indexes(question, [[len(question.options)] * slot_count])
    for index, solution in enumerate(question.solutions):
        tiles = [tile for tile in solution.answer_key if tile != NO_CHOICE]
        if len(set(tiles)) != len(tiles):
            yield FieldError(f"solutions.{index}.answerKey", "A tile is used twice.")


def _validate_numeric(question: QuestionDocument) -> Iterator[FieldError]:
    yield from _validate_solution_count(question, 1)
    for index, solution in enumerate(question.solutions):
        if None in parse_numeric_key(solution.accepted_text or ""):
            message = "Enter a number such as 2.5 or a fraction such as 1/2."
            yield FieldError(f"solutions.{index}.acceptedText", message)


def _validate_speaking(question: QuestionDocument) -> Iterator[FieldError]:
    yield from _validate_solution_count(question, 0)
    if not MIN_RESPONSE_SECONDS <= (question.resp_sec or 0) <= MAX_RESPONSE_SECONDS:
        message = f"Allow {MIN_RESPONSE_SECONDS} to {MAX_RESPONSE_SECONDS} seconds to answer."
        yield FieldError("respSec", message)
    if question.task_type in KNOWN_TEXT_TASK_TYPES and not question.reference_text:
        yield FieldError("referenceText", "Enter the words that the learner must say.")


def _validate_essay(question: QuestionDocument) -> Iterator[FieldError]:
    yield from _validate_solution_count(question, 0)


def _validate_options(path: str, options: list[str]) -> Iterator[FieldError]:
    if len(options) < 2:
        yield FieldError(path, "Add at least two options.")
    for index, option in enumerate(options[:MAX_BLANK_COUNT]):
        if not option.strip():
            yield FieldError(f"{path}.{index}", "Enter the option's text.")
        elif option in options[:index]:
            yield FieldError(f"{path}.{index}", "This option repeats an earlier one.")


def _validate_solution_count(
    question: QuestionDocument, expected_count: int
) -> Iterator[FieldError]:
    if len(question.solutions) != expected_count:
        message = f"Give {expected_count} solution(s), not {len(question.solutions)}."
        yield FieldError("solutions", message)


def _validate_indexes(
    question: QuestionDocument, option_counts_by_solution: list[list[int]]
) -> Iterator[FieldError]:
    """Each solution's answer key needs one index below each of its option counts."""
    pairs = zip(question.solutions, option_counts_by_solution, strict=False)
    for solution_index, (solution, option_counts) in enumerate(pairs):
        path = f"solutions.{solution_index}.answerKey"
        expected_count = len(option_counts)
        if len(solution.answer_key) != expected_count or NO_CHOICE in solution.answer_key:
            answers = (
                "the correct answer"
                if expected_count == 1
                else f"all {expected_count} correct answers"
            )
            yield FieldError(path, f"Choose {answers}.")
            continue
        for index, option_count in zip(solution.answer_key, option_counts, strict=True):
            if not 0 <= index < option_count:
                yield FieldError(path, f"There is no option with index {index}.")


VALIDATORS_BY_TYPE: dict[QuestionType, Callable[[QuestionDocument], Iterator[FieldError]]] = {
    QuestionType.MCQ: _validate_mcq,
    QuestionType.MULTI: _validate_multi,
    QuestionType.BLANK_CHOICE: _validate_blank_choice,
    QuestionType.CLOZE: _validate_cloze,
    QuestionType.ORDERING: _validate_ordering,
    QuestionType.NUMERIC: _validate_numeric,
    QuestionType.SPEAKING: _validate_speaking,
    QuestionType.ESSAY: _validate_essay,
}
