"""Capitalization, apostrophes and spacing in written text."""

import re
from collections.abc import Iterator

from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokenizer import ends_with_abbreviation
from speakbound.scoring.language.edits import Edit, capitalize_first, replace_match, replace_token
from speakbound.scoring.language.results import ChangeKind

_LOWERCASE_SENTENCE_START = re.compile(
    r"(?:\A\s*+|(?<=[a-z][.!?])\s++)(?P<target>[a-z]++)(?![\w.])"
)
_MISSING_SPACE = re.compile(r"(?<=[a-z]{2})(?P<target>[,;](?=[A-Za-z])|[.!?](?=[A-Z][a-z ]))")
# Many keyboard layouts have an accent where the English one has the apostrophe.
_WRONG_APOSTROPHE = re.compile(
    r"(?<=[A-Za-z])(?P<target>[`´‘\"](?=(?:t|s|m|re|ve|ll|d)\b)|(?<=n)[,;](?=t\b))"
)


def find_wrong_apostrophes(text: str) -> Iterator[Edit]:
    for match in _WRONG_APOSTROPHE.finditer(text):
        yield replace_match(match, "'", ChangeKind.PUNCTUATION, "Use an apostrophe here.")


def find_missing_spaces(text: str) -> Iterator[Edit]:
    for match in _MISSING_SPACE.finditer(text):
        reason = "Leave a space after a punctuation mark."
        yield replace_match(match, f"{match['target']} ", ChangeKind.PUNCTUATION, reason)


def find_lowercase_sentence_starts(text: str) -> Iterator[Edit]:
    for match in _LOWERCASE_SENTENCE_START.finditer(text):
        if not ends_with_abbreviation(text, match.start()):
            reason = "Start a sentence with a capital letter."
            replacement = capitalize_first(match["target"])
            yield replace_match(match, replacement, ChangeKind.CAPITALIZATION, reason)


def find_lowercase_names(sentence: Sentence) -> Iterator[Edit]:
    for token in sentence.tokens:
        is_pronoun = token.word == "i" and not token.next.has_label(")", ".")
        if token.text.islower() and (is_pronoun or token.has_label("@proper_word", "@place_name")):
            replacement = capitalize_first(token.text)
            reason = f"“{replacement}” always has a capital letter."
            yield replace_token(token, replacement, ChangeKind.CAPITALIZATION, reason)
