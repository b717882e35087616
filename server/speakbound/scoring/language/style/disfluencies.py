"""Fillers and restarts."""

import re
from collections.abc import Iterator

from speakbound.scoring.language.analysis.tokenizer import HESITATION_PATTERN
from speakbound.scoring.language.edits import Edit, capitalize_first, replace_match
from speakbound.scoring.language.results import ChangeKind

_FILLER_REASON = "A short silent pause sounds more confident than a filler."
_RESTART_REASON = "Say it once and keep going."
# These phrases are fillers only where commas set them off.
_DISCOURSE_FILLER = r"(?i:you know|i mean|like|how to say|how can i say)"
_INITIAL_FILLER = re.compile(
    rf"(?:\A|(?<=[.!?] ))(?P<target>(?:{HESITATION_PATTERN}[,.]{{0,3}} "
    rf"|{_DISCOURSE_FILLER}, ){{1,8}}(?P<next_word>\w+))"
)
_MEDIAL_FILLER = re.compile(
    rf"(?P<target>(?:,? {HESITATION_PATTERN}|, {_DISCOURSE_FILLER}(?=[,.])){{1,8}},?"
    r"|(?:(?<=\bis)|(?<=\bwas)|(?<=\bthe)|(?<=\ba)|(?<=\bvery)) you know\b(?! (?:that|what|how)))"
)
_RESTART = re.compile(
    r"(?<![\w'’-])(?P<target>(?P<phrase>[a-z'’]{1,20}(?: [a-z'’]{1,20}){0,3}?)"
    rf"(?:,?(?: {HESITATION_PATTERN},?)? (?P=phrase)(?![\w'’-])){{1,8}})",
    re.IGNORECASE,
)
_WORD_FRAGMENT = re.compile(r"(?P<target> (?P<fragment>[a-z]{1,8})[-–—])(?= (?P=fragment))")
_REPEATABLE_WORDS = frozenset(
    ["had", "that", "very", "really", "so", "no", "bye", "many", "much", "long", "far", "ha", "do"]
)


def find_fillers(text: str) -> Iterator[Edit]:
    for match in _INITIAL_FILLER.finditer(text):
        next_word = match["next_word"]
        replacement = capitalize_first(next_word) if match[0][0].isupper() else next_word
        yield replace_match(match, replacement, ChangeKind.FILLER, _FILLER_REASON)
    for match in _MEDIAL_FILLER.finditer(text):
        yield replace_match(match, "", ChangeKind.FILLER, _FILLER_REASON)


def find_restarts(text: str) -> Iterator[Edit]:
    for match in _RESTART.finditer(text):
        if not _is_intended_repetition(match):
            yield replace_match(match, match["phrase"], ChangeKind.RESTART, _RESTART_REASON)
    for match in _WORD_FRAGMENT.finditer(text):
        yield replace_match(match, "", ChangeKind.RESTART, _RESTART_REASON)


def _is_intended_repetition(match: re.Match[str]) -> bool:
    phrase = match["phrase"].lower()
    # One clause can end with the words that start the next: "if you like it, it is yours".
    may_span_clauses = "," in match[0] and phrase.split()[0] not in (
        "i",
        "we",
        "he",
        "she",
        "they",
        "the",
        "a",
        "my",
        "and",
        "to",
        "i'm",
        "because",
    )
    may_span_clauses |= "," in match[0] and phrase.startswith(("the ", "my ", "a "))
    is_name = match[0].istitle() and phrase != "i"
    return phrase in _REPEATABLE_WORDS or phrase.endswith(" and") or may_span_clauses or is_name
