"""Splitting of run-on sentences and joining of choppy ones."""

from collections.abc import Iterator
from itertools import groupby, pairwise

from speakbound.scoring.language.analysis.clauses import Clause
from speakbound.scoring.language.analysis.sentences import Sentence, analyze_text
from speakbound.scoring.language.analysis.tokenizer import split_sentences
from speakbound.scoring.language.analysis.tokens import list_tokens
from speakbound.scoring.language.edits import (
    Edit,
    capitalize_first,
    get_medial_text,
    replace_tokens,
)
from speakbound.scoring.language.results import ChangeKind, CharacterSpan

_MIN_RUN_ON_JOIN_COUNT = 3
_MIN_SPLIT_SENTENCE_LENGTH = 45
_MAX_CHOPPY_TOKEN_COUNT = 8
_MIN_CHOPPY_SENTENCE_COUNT = 3
_PRONOUN_SUBJECTS = ("@subject_pronoun", "it", "you", "this")
_SUBORDINATORS = (
    "SUB",
    "WH",
    "@clause_preposition",
    "once",
    "even",
    "time",
    '"',
    "“",
    "only",
    "more",
    "JJR",
)


def find_comma_splices(sentence: Sentence) -> Iterator[Edit]:
    for previous, clause in pairwise(sentence.clauses):
        comma = clause.first.previous
        if comma.word != "," or not clause.first.has_label(*_PRONOUN_SUBJECTS):
            continue
        is_dependent = any(token.has_label(*_SUBORDINATORS) for token in comma.iterate_preceding())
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


def find_choppy_sentences(text: str) -> Iterator[Edit]:
    reason = "Joining short sentences makes your ideas flow."
    located_sentences = zip(split_sentences(text), analyze_text(text), strict=True)
    for is_choppy, group in groupby(located_sentences, lambda located: _is_choppy(located[1])):
        run = list(group)
        if not is_choppy or len(run) < _MIN_CHOPPY_SENTENCE_COUNT:
            continue
        joined_end = 0
        for (left_span, _), (right_span, right) in pairwise(run):
            subject = right.tokens[0]
            is_same_paragraph = text[left_span.end : right_span.start] == " "
            if (
                is_same_paragraph
                and left_span.start >= joined_end
                and subject.has_label(*_PRONOUN_SUBJECTS)
            ):
                joined_end = right_span.end
                span = CharacterSpan(left_span.end - 1, right_span.start + subject.end)
                replacement = f", and {get_medial_text(subject)}"
                yield Edit(span, replacement, ChangeKind.SENTENCE_JOIN, reason, span)


def _is_choppy(sentence: Sentence) -> bool:
    is_simple = len(sentence.clauses) == 1 and sentence.labels.isdisjoint({"CONJ", "SUB", ","})
    return (
        is_simple and len(sentence.tokens) <= _MAX_CHOPPY_TOKEN_COUNT and sentence.text[-1] == "."
    )
