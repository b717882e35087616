"""Advice that quotes the learner's own text."""

from collections import defaultdict
from itertools import accumulate

from speakbound.scoring.language.edits import MECHANICS_KINDS, STYLE_KINDS
from speakbound.scoring.language.excerpts import find_excerpt, mark_omissions, quote_sentence
from speakbound.scoring.language.results import (
    ChangeKind,
    CharacterSpan,
    LanguageAdvice,
    RevisionChange,
    TextRevision,
)
from speakbound.scoring.language.tables import load_table

MAX_ADVICE_COUNT = 3
# The weight of one change in the ranking of advice, relative to a grammar error.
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
        excerpt = find_excerpt(text, span)
        count_note = f" {len(others) + 1} changes of this kind are marked." if others else ""
        advice.append(
            LanguageAdvice(
                title=load_table("advice_titles")[kind],
                detail=change.reason + count_note,
                quote=mark_omissions(text[excerpt.start : excerpt.end], text, excerpt),
                suggestion=mark_omissions(_apply_changes(text, excerpt, changes), text, excerpt),
            )
        )
    return advice


def build_relevance_advice(text: str) -> LanguageAdvice:
    detail = (
        "Little of this answer is about the question. Answer it directly in your first sentence."
    )
    return LanguageAdvice(
        "Answer the question that was asked", detail, quote_sentence(text, 0), None
    )


def build_repetition_advice(phrase: str) -> LanguageAdvice:
    detail = "Repeated words earn nothing. Add a new reason or an example instead."
    return LanguageAdvice("Say each idea once", detail, phrase, None)


def _get_priority(kind: ChangeKind) -> float:
    if kind in STYLE_KINDS:
        return _STYLE_PRIORITY
    return _MECHANICS_PRIORITY if kind in MECHANICS_KINDS else 1.0


def _apply_changes(text: str, excerpt: CharacterSpan, changes: list[_LocatedChange]) -> str:
    parts, offset = [], excerpt.start
    for span, change in changes:
        if excerpt.start <= span.start and span.end <= excerpt.end:
            parts += [text[offset : span.start], change.replacement]
            offset = span.end
    return "".join([*parts, text[offset : excerpt.end]])
