"""Fillers and restarts."""

import re
from collections.abc import Iterator

from speakbound.scoring.language.analysis.stems import get_stem
from speakbound.scoring.language.analysis.tokenizer import HESITATION_PATTERN
from speakbound.scoring.language.edits import Edit, capitalize_first, replace_match
from speakbound.scoring.language.results import ChangeKind
from speakbound.scoring.language.tables import load_inverted_table

_FILLER_REASON = "This filler adds nothing. Leave it out, or pause silently."
_RESTART_REASON = "These words are repeated. Once is enough."

# These phrases are fillers only where commas set them off.
_DISCOURSE_FILLER = r"(?i:you know|i mean|like|how to say|how can i say)"
_INITIAL_FILLER = re.compile(
    rf"(?:\A|(?<=[.!?] ))(?P<target>(?:{HESITATION_PATTERN}[,.]{{0,3}} "
    rf"|{_DISCOURSE_FILLER}, ){{1,8}}(?P<next_word>\w+))"
)
_FINAL_FILLER = re.compile(rf"(?<=[.!?])(?P<target>(?: {HESITATION_PATTERN}[,.]{{0,3}}){{1,8}})\Z")
_MEDIAL_FILLER = re.compile(
    rf"(?P<target>(?:,? {HESITATION_PATTERN}|, {_DISCOURSE_FILLER}(?=[,.])){{1,8}},?"
    r"|(?:(?<=\bis)|(?<=\bwas)|(?<=\bthe)|(?<=\ba)|(?<=\bvery)) you know\b(?! (?:that|what|how)))"
)
_REPEATED_PHRASE = re.compile(
    r"(?<![\w'’-])(?P<target>(?P<phrase>[a-z'’]{1,20}(?: [a-z'’]{1,20}){0,3}?)"
    r"(?:[,–—-]? (?P=phrase)(?![\w'’-])){1,8})",
    re.IGNORECASE,
)
_SELF_REPAIR = re.compile(
    r"\b(?P<target>(?P<subject>i|he|she|we|they) (?P<abandoned>[a-z]{2,20})[,–—-]? (?P=subject))"
    r"(?= (?P<repaired>[a-z]{2,20}))",
    re.IGNORECASE,
)
_WORD_FRAGMENT = re.compile(r"(?P<target> (?P<fragment>[a-z]{1,8})[-–—])(?= (?P=fragment))")


def find_fillers(text: str) -> Iterator[Edit]:
    for match in _FINAL_FILLER.finditer(text):
        yield replace_match(match, "", ChangeKind.FILLER, _FILLER_REASON)
    for match in _INITIAL_FILLER.finditer(text):
        next_word = match["next_word"]
        replacement = capitalize_first(next_word) if match[0][0].isupper() else next_word
        yield replace_match(match, replacement, ChangeKind.FILLER, _FILLER_REASON)
    for match in _MEDIAL_FILLER.finditer(text):
        yield replace_match(match, "", ChangeKind.FILLER, _FILLER_REASON)


def find_restarts(text: str) -> Iterator[Edit]:
    for match in _REPEATED_PHRASE.finditer(text):
        if not _is_intended_repetition(match):
            yield replace_match(match, match["phrase"], ChangeKind.RESTART, _RESTART_REASON)
    for match in _SELF_REPAIR.finditer(text):
        if get_stem(match["abandoned"].lower()) == get_stem(match["repaired"].lower()):
            reason = "You corrected yourself here, so only the second try is kept."
            yield replace_match(match, match["subject"], ChangeKind.RESTART, reason)
    for match in _WORD_FRAGMENT.finditer(text):
        yield replace_match(match, "", ChangeKind.RESTART, _RESTART_REASON)


def _is_intended_repetition(match: re.Match[str]) -> bool:
    phrase = match["phrase"].lower()
    word_classes = load_inverted_table("word_classes/function_words")
    # One clause can end with the words that start the next: "if you like it, it is yours".
    cannot_end_clause = "nonfinal" in word_classes.get(phrase.split()[-1], []) or (
        "subject_pronoun" in word_classes.get(phrase.split()[0], [])
    )
    may_span_clauses = "," in match[0] and not cannot_end_clause
    is_name = match[0].istitle() and phrase != "i"
    is_coordination = " " in phrase and "and" in phrase.split()
    return (
        "repeatable" in word_classes.get(phrase, [])
        or is_coordination
        or may_span_clauses
        or is_name
    )
