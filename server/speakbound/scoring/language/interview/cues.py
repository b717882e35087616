"""Matching of one cue against one sentence."""

import re
from dataclasses import dataclass

from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.stems import get_stem, load_groups_by_stem
from speakbound.scoring.language.analysis.tokenizer import tokenize_sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.interview.entities import PREDICATE_BY_ENTITY
from speakbound.scoring.language.interview.negation import NEGATORS, find_negated_tokens

_MAX_GAP_LENGTH = 5
_ENTITY = re.compile(f"({'|'.join(PREDICATE_BY_ENTITY)})")
_OPTIONAL_WORDS = (
    "@article",
    "@possessive",
    "@finite_be",
    "do",
    "does",
    "did",
    "to",
    "of",
    "'s",
    "any",
)


@dataclass(frozen=True)
class Cue:
    """Each term is the set of keys, any of which matches it."""

    terms: list[set[str]]
    is_negative: bool


@dataclass(frozen=True)
class AnswerWord:
    """`keys` holds the word's stem, its synonym groups and its entity types."""

    keys: set[str]
    is_negated: bool


def parse_cue(text: str) -> Cue:
    terms: list[set[str]] = []
    optional_terms: list[set[str]] = []
    is_negative = False
    for part in _ENTITY.split(text):
        if part in PREDICATE_BY_ENTITY:
            terms.append({part})
            continue
        for token in tokenize_sentence(part.replace("-", " ")):
            is_negative |= token.has_label(*NEGATORS)
            if token.has_label(*NEGATORS, *_OPTIONAL_WORDS):
                optional_terms.append({get_stem(token.word)})
            elif token.word[0].isalnum() and not _get_phrase_groups(token.previous):
                terms.append(_get_phrase_groups(token) or _get_word_keys(token.word))
    # A cue such as "no" or "never" consists of optional words, which must then match literally.
    return Cue(terms, is_negative) if terms else Cue(optional_terms, is_negative)


def list_answer_words(sentence: Sentence) -> list[AnswerWord]:
    negated_tokens = find_negated_tokens(sentence)
    words = []
    for token in sentence.tokens:
        if token.has_label("WORD"):
            keys = {entity for entity, is_entity in PREDICATE_BY_ENTITY.items() if is_entity(token)}
            keys |= _get_phrase_groups(token)
            is_negated = token in negated_tokens or token.has_label(*NEGATORS)
            parts = token.word.split("-")
            words += [AnswerWord(keys | _get_word_keys(part), is_negated) for part in parts]
    return words


def matches_cue(cue: Cue, words: list[AnswerWord]) -> bool:
    """Return whether every term occurs near the others, in any order, with the cue's polarity."""
    if not cue.terms:
        return False
    for index, word in enumerate(words):
        if not word.keys.isdisjoint(cue.terms[0]) and (indices := _match_terms(cue, words, index)):
            is_negated = any(words[matched].is_negated for matched in indices)
            if is_negated == cue.is_negative:
                return True
    return False


def _match_terms(cue: Cue, words: list[AnswerWord], first_index: int) -> list[int]:
    indices = [first_index]
    for term in cue.terms[1:]:
        start = max(min(indices) - _MAX_GAP_LENGTH - 1, 0)
        stop = min(max(indices) + _MAX_GAP_LENGTH + 2, len(words))
        candidates = [
            index
            for index in range(start, stop)
            if index not in indices and not words[index].keys.isdisjoint(term)
        ]
        if not candidates:
            return []
        indices.append(min(candidates, key=lambda index: abs(index - indices[-1] - 1)))
    return indices


def _get_word_keys(word: str) -> set[str]:
    stem = get_stem(word)
    return {stem, *load_groups_by_stem("interview_synonyms").get(stem, ())}


def _get_phrase_groups(first: Token) -> set[str]:
    """Return the synonym groups of the two-word phrase that starts at `first`."""
    return load_groups_by_stem("interview_synonyms").get(
        f"{get_stem(first.word)}_{get_stem(first.next.word)}", set()
    )
