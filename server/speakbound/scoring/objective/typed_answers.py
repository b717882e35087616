"""Typed blanks. In an answer key, brackets mark optional text and `|` separates alternatives."""

import re
from itertools import product

from speakbound.scoring.objective.normalization import (
    SURROUNDING_PUNCTUATION,
    is_number_token,
    normalize_answer,
    normalize_characters,
    tokenize_answer,
)

# Each optional group doubles the accepted answers.
MAX_OPTIONAL_GROUP_COUNT = 4
OPTIONAL_GROUP_PATTERN = re.compile(r"\(([^()]*)\)")


def expand_answer_key(accepted_text: str) -> list[str]:
    """Return every answer that `accepted_text` describes."""
    answers = []
    for alternative in accepted_text.split("|"):
        # The split leaves required text at even indexes and optional text at odd ones.
        segments = OPTIONAL_GROUP_PATTERN.split(alternative, maxsplit=MAX_OPTIONAL_GROUP_COUNT)
        variants = [
            (segment, "") if index % 2 else (segment,) for index, segment in enumerate(segments)
        ]
        answers += [" ".join("".join(parts).split()) for parts in product(*variants)]
    return answers


def is_within_word_limit(answer: str, word_limit: int | None, allows_number: bool) -> bool:
    """With `allows_number`, one number is free. Any other number counts as a word."""
    if word_limit is None:
        return True
    tokens = tokenize_answer(answer)
    has_free_number = allows_number and any(map(is_number_token, tokens))
    return len(tokens) - int(has_free_number) <= word_limit


def matches_typed_key(answer: str, accepted_text: str) -> bool:
    normalized_answer = normalize_answer(answer)
    accepted_answers = map(normalize_answer, expand_answer_key(accepted_text))
    return bool(normalized_answer) and normalized_answer in accepted_answers


def matches_missing_letters(answer: str, accepted_text: str) -> bool:
    """Compare letter by letter, because the end of a word has no number form or other spelling."""
    letters = normalize_characters(answer).strip(SURROUNDING_PUNCTUATION)
    return letters in map(normalize_characters, expand_answer_key(accepted_text))
