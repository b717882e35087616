"""Measures whether the position or the length of an option gives the answer away."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.traversal import list_questions
from speakbound.enums import QuestionType, TaskType

OPTION_COUNT = 4
# Below this count, chance alone breaks the limits too often.
MIN_QUESTION_COUNT = 100
MIN_POSITION_SHARE = 0.18
MAX_POSITION_SHARE = 0.32
MAX_LONGEST_SHARE = 0.35


@dataclass(frozen=True)
class OptionBias:
    """Counts over the four-option questions whose options the writer chose and ordered."""

    question_count: int
    correct_counts_by_position: list[int]
    longest_correct_count: int


def measure_option_bias(documents: Iterable[ItemDocument]) -> OptionBias:
    """`documents` must be valid."""
    counts_by_position = [0] * OPTION_COUNT
    longest_correct_count = 0
    for question in (question for document in documents for question in list_questions(document)):
        is_four_option = question.type is QuestionType.MCQ and len(question.options) == OPTION_COUNT
        if not is_four_option or question.task_type is TaskType.QUANTITATIVE_COMPARISON:
            continue
        correct_index = question.solutions[0].answer_key[0]
        lengths = [len(option) for option in question.options]
        correct_length = lengths.pop(correct_index)
        counts_by_position[correct_index] += 1
        longest_correct_count += correct_length > max(lengths)
    return OptionBias(sum(counts_by_position), counts_by_position, longest_correct_count)


def check_option_bias(bias: OptionBias) -> Iterator[str]:
    if bias.question_count < MIN_QUESTION_COUNT:
        return
    for index, correct_count in enumerate(bias.correct_counts_by_position):
        share = correct_count / bias.question_count
        if not MIN_POSITION_SHARE <= share <= MAX_POSITION_SHARE:
            yield (
                f"Option index {index} is correct in {share:.0%} of four-option questions; "
                f"expected {MIN_POSITION_SHARE:.0%} to {MAX_POSITION_SHARE:.0%}."
            )
    longest_share = bias.longest_correct_count / bias.question_count
    if longest_share > MAX_LONGEST_SHARE:
        yield (
            f"The longest option is correct in {longest_share:.0%} of four-option questions; "
            f"expected at most {MAX_LONGEST_SHARE:.0%}."
        )
