"""Splitting of comma splices and run-on sentences."""

from collections.abc import Iterator
from itertools import pairwise

from speakbound.scoring.language.analysis.clauses import Clause
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.tokens import list_tokens
from speakbound.scoring.language.edits import (
    Edit,
    capitalize_first,
    replace_tokens,
)
from speakbound.scoring.language.results import ChangeKind

_MIN_RUN_ON_JOIN_COUNT = 3
_MIN_SPLIT_SENTENCE_LENGTH = 45
# After one of these, the first clause may depend on the second or be a quotation.
_DEPENDENCY_MARKERS = (
    "SUB", "WH", "@clause_preposition", "once", "even", "time", "only", "more", "JJR", '"', "“",
)  # fmt: skip


def find_comma_splices(sentence: Sentence) -> Iterator[Edit]:
    for previous, clause in pairwise(sentence.clauses):
        comma = clause.first.previous
        if comma.word != "," or not clause.first.has_label("@clause_pronoun"):
            continue
        is_dependent = any(
            token.has_label(*_DEPENDENCY_MARKERS) for token in comma.iterate_preceding()
        )
        is_comment = previous.verb.has_label("@reporting", "@speech") or clause.verb.has_label(
            "@reporting"
        )
        is_series = any(
            token.word == "?" or (token.word == "," and not token.next.has_label("SUBJECT"))
            for token in clause.verb.iterate_following()
        )
        is_fragment = previous.verb.next is comma or previous.subject.has_label("VBG", "that")
        if not (is_fragment or is_dependent or is_comment or is_series):
            yield _split_before(clause, "A comma cannot join two complete sentences.")


def find_run_ons(sentence: Sentence) -> Iterator[Edit]:
    joined_clauses = [
        clause
        for clause in sentence.clauses[1:]
        if clause.first.skip_backward("then").has_label("and", "so", "but")
    ]
    if len(joined_clauses) < _MIN_RUN_ON_JOIN_COUNT:
        return
    sentence_start = 0
    for clause in joined_clauses:
        if clause.first.start - sentence_start >= _MIN_SPLIT_SENTENCE_LENGTH:
            sentence_start = clause.first.start
            yield _split_before(clause, "This sentence runs on. Start a new one for the next idea.")


def _split_before(clause: Clause, reason: str) -> Edit:
    first = clause.first.skip_backward("and", "so", "but", "then", ",").next
    words = [
        token.text for token in list_tokens(first, clause.first) if not token.has_label("and", ",")
    ]
    replacement = f". {capitalize_first(' '.join(words))}"
    return replace_tokens(first, clause.first, replacement, ChangeKind.SENTENCE_SPLIT, reason)
