"""Paragraphs, order of signposts, and text that is copied or duplicated."""

import re
from itertools import pairwise

from speakbound.scoring.language.analysis.tokenizer import split_sentences, split_words
from speakbound.scoring.language.lexical_measures import list_ngrams

_MIN_DEVELOPED_PARAGRAPH_FRACTION = 0.1
_COPIED_PHRASE_LENGTH = 8
_MIN_DUPLICATE_WORD_COUNT = 4
_MIN_REDUNDANT_FRACTION = 0.9
_CONCLUSION_RANK = 4
_MIN_CONCLUSION_POSITION = 0.5
_RANK_BY_SIGNPOST = {
    re.compile(r"first(ly\b|,| of all)", re.IGNORECASE): 1,
    re.compile(r"second(ly\b|,)", re.IGNORECASE): 2,
    re.compile(r"third(ly\b|,)", re.IGNORECASE): 3,
    re.compile(r"in conclusion|to conclude|to sum up", re.IGNORECASE): _CONCLUSION_RANK,
}
_BACKWARD_LINK = re.compile(
    r"\s*(however|therefore|moreover|furthermore|consequently|for example|for instance|in addition"
    r"|as a result|on the other hand|nevertheless|by contrast|in contrast|similarly|finally),",
    re.IGNORECASE,
)


def count_paragraphs(text: str) -> int:
    return sum(1 for line in text.splitlines() if line.strip())


def count_developed_paragraphs(text: str) -> int:
    """Return the number of paragraphs that are more than a title, a greeting or a stray line."""
    lengths = [len(split_words(line)) for line in text.splitlines()]
    return sum(length >= _MIN_DEVELOPED_PARAGRAPH_FRACTION * sum(lengths) for length in lengths)


def count_copied_words(text: str, prompt: str) -> int:
    prompt_phrases = set(list_ngrams(split_words(prompt), _COPIED_PHRASE_LENGTH))
    return _count_covered_words(split_words(text), prompt_phrases)


def remove_redundant_sentences(text: str, prompt: str) -> str:
    """Return `text` without the sentences that copy `prompt` or duplicate earlier text."""
    seen_phrases = set(list_ngrams(split_words(prompt), _COPIED_PHRASE_LENGTH))
    seen_sentences = set()
    parts, offset = [], 0
    for span in split_sentences(text):
        words = split_words(text[span.start : span.end])
        covered_count = _count_covered_words(words, seen_phrases)
        is_covered = covered_count >= _MIN_REDUNDANT_FRACTION * len(words)
        is_redundant = is_covered or tuple(words) in seen_sentences
        if is_redundant and len(words) >= _MIN_DUPLICATE_WORD_COUNT:
            parts.append(text[offset : span.start])
            offset = span.end
        seen_phrases.update(list_ngrams(words, _COPIED_PHRASE_LENGTH))
        seen_sentences.add(tuple(words))
    return "".join([*parts, text[offset:]])


def has_misordered_signposts(text: str) -> bool:
    """Return whether a signpost such as "In conclusion" contradicts its position in `text`."""
    signposts = [
        (rank, span.start / len(text))
        for span in split_sentences(text)
        for pattern, rank in _RANK_BY_SIGNPOST.items()
        if pattern.match(text, span.start)
    ]
    first_ranks = list(dict.fromkeys(rank for rank, _ in signposts if rank != _CONCLUSION_RANK))
    conclusion_positions = [position for rank, position in signposts if rank == _CONCLUSION_RANK]
    return (
        _BACKWARD_LINK.match(text) is not None
        or any(earlier > later for earlier, later in pairwise(first_ranks))
        or max(conclusion_positions, default=1.0) < _MIN_CONCLUSION_POSITION
    )


def _count_covered_words(words: list[str], phrases: set[tuple[str, ...]]) -> int:
    covered_indices: set[int] = set()
    for index, phrase in enumerate(list_ngrams(words, _COPIED_PHRASE_LENGTH)):
        if phrase in phrases:
            covered_indices.update(range(index, index + _COPIED_PHRASE_LENGTH))
    return len(covered_indices)
