"""Short quotations from a text, cut between clauses where a sentence is too long."""

import re
from bisect import bisect_right

from speakbound.scoring.language.analysis.sentences import analyze_sentence
from speakbound.scoring.language.analysis.tokenizer import split_sentences
from speakbound.scoring.language.results import CharacterSpan

ELLIPSIS = "…"
MAX_EXCERPT_LENGTH = 140
_SEPARATORS = (",", ";", ":", "—")
_CLAUSE_OPENERS = ("CONJ", "SUB", "when", "where", "which", "who")
_TRAILING_SEPARATOR = re.compile(r"[\s,;:—]+\Z")
_WORD_START = re.compile(r"(?<=\s)\S")


def quote_sentence(text: str, offset: int) -> str:
    """Return the beginning of the sentence of `text` at `offset`."""
    start = _find_sentences(text, CharacterSpan(offset, offset)).start
    excerpt = find_excerpt(text, CharacterSpan(start, start + 1))
    return mark_omissions(text[excerpt.start : excerpt.end], text, excerpt)


def find_excerpt(text: str, span: CharacterSpan) -> CharacterSpan:
    """Return `span` with the context that fits: its sentence, or else whole clauses or words."""
    bounds = _find_sentences(text, span)
    clause_offsets = [bounds.start, *_list_clause_offsets(text, bounds), bounds.end]
    excerpt = _extend_span(span, clause_offsets)
    if excerpt.end - excerpt.start <= MAX_EXCERPT_LENGTH:
        return excerpt
    word_offsets = [match.start() for match in _WORD_START.finditer(text, bounds.start, bounds.end)]
    return _extend_span(span, [bounds.start, *word_offsets, bounds.end])


def mark_omissions(quote: str, text: str, excerpt: CharacterSpan) -> str:
    """Add an ellipsis to each end of `quote` at which `excerpt` cuts a sentence of `text`."""
    bounds = _find_sentences(text, excerpt)
    quote = " ".join(quote.split())
    if excerpt.end < bounds.end:
        quote = _TRAILING_SEPARATOR.sub("", quote) + ELLIPSIS
    return ELLIPSIS + quote if excerpt.start > bounds.start else quote


def _find_sentences(text: str, span: CharacterSpan) -> CharacterSpan:
    """Return `span` extended to the edges of the sentences that it touches."""
    sentences = split_sentences(text)
    starts = [sentence.start for sentence in sentences]
    first, last = (
        sentences[max(bisect_right(starts, offset) - 1, 0)]
        for offset in (span.start, max(span.start, span.end - 1))
    )
    return CharacterSpan(min(first.start, span.start), max(last.end, span.end))


def _list_clause_offsets(text: str, bounds: CharacterSpan) -> list[int]:
    sentence = analyze_sentence(text[bounds.start : bounds.end])
    return [
        bounds.start + token.start
        for token in sentence.tokens
        if token.previous.has_label(*_SEPARATORS)
        or (token.has_label(*_CLAUSE_OPENERS) and token.next.has_label("START", "FINITE"))
    ]


def _extend_span(span: CharacterSpan, offsets: list[int]) -> CharacterSpan:
    """Extend `span` to the enclosing `offsets`, then to the next nearest while it still fits."""
    start = max(offset for offset in offsets if offset <= span.start)
    end = min(offset for offset in offsets if offset >= span.end)
    for offset in sorted(offsets, key=lambda offset: abs(offset - span.start)):
        if max(end, offset) - min(start, offset) <= MAX_EXCERPT_LENGTH:
            start, end = min(start, offset), max(end, offset)
    return CharacterSpan(start, end)
