"""Advice that quotes the learner's own text."""

from bisect import bisect_right
from collections import defaultdict
from itertools import accumulate

from speakbound.scoring.language.analysis.tokenizer import split_sentences
from speakbound.scoring.language.edits import MECHANICS_KINDS, STYLE_KINDS
from speakbound.scoring.language.results import (
    ChangeKind,
    CharacterSpan,
    LanguageAdvice,
    RevisionChange,
    TextRevision,
)
from speakbound.scoring.language.tables import load_table

MAX_ADVICE_COUNT = 3
_QUOTE_CONTEXT_LENGTH = 45
_MECHANICS_PRIORITY = 0.5
_STYLE_PRIORITY = 0.3

_LocatedChange = tuple[CharacterSpan, RevisionChange]


def build_revision_advice(revision: TextRevision) -> list[LanguageAdvice]:
    """Return one item for each kind of change, with the kind that costs most first."""
    text = "".join(segment.original for segment in revision.segments)
    offsets = [0, *accumulate(len(segment.original) for segment in revision.segments)]
    changes = [
        (CharacterSpan(offsets[index], offsets[index + 1]), segment.change)
        for index, segment in enumerate(revision.segments)
        if segment.change
    ]
    changes_by_kind: dict[ChangeKind, list[_LocatedChange]] = defaultdict(list)
    for span, change in changes:
        changes_by_kind[change.kind].append((span, change))
    kinds = sorted(
        changes_by_kind, key=lambda kind: -_get_priority(kind) * len(changes_by_kind[kind])
    )
    advice = []
    for kind in kinds[:MAX_ADVICE_COUNT]:
        (span, change), *others = changes_by_kind[kind]
        excerpt = _find_excerpt(text, span)
        count_note = f" {len(others) + 1} changes of this kind are marked." if others else ""
        advice.append(
            LanguageAdvice(
                title=load_table("advice_titles")[kind],
                detail=change.reason + count_note,
                quote=text[excerpt.start : excerpt.end],
                suggestion=_apply_changes(text, excerpt, changes),
            )
        )
    return advice


def quote_text(text: str, offset: int) -> str:
    """Return a short excerpt of the sentence of `text` at `offset`."""
    excerpt = _find_excerpt(text, CharacterSpan(offset, offset), 2 * _QUOTE_CONTEXT_LENGTH)
    return text[excerpt.start : excerpt.end].strip()


def build_relevance_advice(text: str) -> LanguageAdvice:
    detail = (
        "Little of this answer is about the question. Answer it directly in your first sentence."
    )
    return LanguageAdvice("Answer the question that was asked", detail, quote_text(text, 0), None)


def build_repetition_advice(phrase: str) -> LanguageAdvice:
    detail = "Repeated words earn nothing. Add a new reason or an example instead."
    return LanguageAdvice("Say each idea once", detail, phrase, None)


def _get_priority(kind: ChangeKind) -> float:
    if kind in STYLE_KINDS:
        return _STYLE_PRIORITY
    return _MECHANICS_PRIORITY if kind in MECHANICS_KINDS else 1.0


def _find_excerpt(
    text: str, span: CharacterSpan, context_length: int = _QUOTE_CONTEXT_LENGTH
) -> CharacterSpan:
    """Return `span` extended by whole words, within the sentences that it touches."""
    sentences = split_sentences(text)
    starts = [sentence.start for sentence in sentences]
    start = min(sentences[max(bisect_right(starts, span.start) - 1, 0)].start, span.start)
    end = max(sentences[max(bisect_right(starts, span.end) - 1, 0)].end, span.end)
    start = max(start, text.rfind(" ", start, max(span.start - context_length, 0)) + 1)
    next_space = text.find(" ", span.end + context_length, end)
    return CharacterSpan(start, end if next_space < 0 else next_space)


def _apply_changes(text: str, excerpt: CharacterSpan, changes: list[_LocatedChange]) -> str:
    parts, offset = [], excerpt.start
    for span, change in changes:
        if excerpt.start <= span.start and span.end <= excerpt.end:
            parts += [text[offset : span.start], change.replacement]
            offset = span.end
    return "".join([*parts, text[offset : excerpt.end]])
