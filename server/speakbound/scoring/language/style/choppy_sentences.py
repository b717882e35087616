"""Joining of consecutive short sentences."""

from collections.abc import Iterator
from itertools import groupby, pairwise

from speakbound.scoring.language.analysis.sentences import Sentence, analyze_text
from speakbound.scoring.language.analysis.tokenizer import split_sentences
from speakbound.scoring.language.edits import (
    Edit,
    get_medial_text,
)
from speakbound.scoring.language.results import ChangeKind, CharacterSpan

_MAX_CHOPPY_TOKEN_COUNT = 8
_MIN_CHOPPY_SENTENCE_COUNT = 3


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
                and subject.has_label("@clause_pronoun")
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
