"""Matching of one cue against one sentence."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from speakbound.scoring.language.analysis.lexicon import is_function_word
from speakbound.scoring.language.analysis.sentences import Sentence
from speakbound.scoring.language.analysis.stems import get_stem, load_groups_by_stem
from speakbound.scoring.language.analysis.tokenizer import tokenize_sentence
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.interview.entities import PREDICATE_BY_ENTITY
from speakbound.scoring.language.interview.negation import NEGATORS, find_negated_tokens

_MAX_CONTENT_WORD_GAP = 5
_MAX_FUNCTION_WORD_GAP = 2
# The stems of these are other common words: "will" and "even".
_UNSTEMMED_WORDS = ("willing", "evening")
_ENTITY = re.compile(f"({'|'.join(PREDICATE_BY_ENTITY)})")
_OPTIONAL_WORDS = (
    "@article",
    "@finite_be",
    "do",
    "does",
    "did",
    "to",
    "of",
    "'s",
    "any",
    *NEGATORS,
)


@dataclass(frozen=True)
class CueTerm:
    """Matches an answer word that shares one of `keys`."""

    keys: set[str]
    is_function_word: bool = False
    is_optional: bool = False


@dataclass(frozen=True)
class Cue:
    terms: list[CueTerm]
    is_negative: bool


@dataclass(frozen=True)
class AnswerWord:
    """`keys` holds the word's stem, its synonym groups and its entity types."""

    keys: set[str]
    is_negated: bool


def parse_cue(text: str) -> Cue:
    terms = [term for part in _ENTITY.split(text) for term in _parse_terms(part)]
    is_negative = any(token.has_label(*NEGATORS) for token in tokenize_sentence(text))
    required_terms = [term for term in terms if not term.is_optional]
    # Without its optional words, "I am a" would match every sentence that contains "I".
    if len(required_terms) == 1 and required_terms[0].is_function_word and not is_negative:
        return Cue(terms, is_negative)
    # A cue such as "never" has only optional words, which must then match.
    return Cue(required_terms or terms, is_negative)


def _parse_terms(part: str) -> Iterator[CueTerm]:
    if part in PREDICATE_BY_ENTITY:
        yield CueTerm({part})
        return
    for token in tokenize_sentence(part.replace("-", " ")):
        if phrase_groups := _get_phrase_groups(token):
            yield CueTerm(phrase_groups)
        elif token.word[0].isalnum() and not _get_phrase_groups(token.previous):
            yield CueTerm(
                _get_word_keys(token.word),
                is_function_word(token.word),
                token.has_label(*_OPTIONAL_WORDS),
            )


def list_answer_words(sentence: Sentence) -> list[AnswerWord]:
    negated_tokens = find_negated_tokens(sentence)
    words = []
    for token in sentence.tokens:
        if token.has_label("WORD"):
            keys = {entity for entity, is_entity in PREDICATE_BY_ENTITY.items() if is_entity(token)}
            keys |= _get_phrase_groups(token)
            is_negated = token in negated_tokens or token.has_label(*NEGATORS)
            parts = ["would"] if token.word == "'d" else token.word.split("-")
            words += [AnswerWord(keys | _get_word_keys(part), is_negated) for part in parts]
    return words


def matches_cue(cue: Cue, words: list[AnswerWord]) -> bool:
    """Return whether every term occurs near the others, with the polarity of `cue`."""
    if not cue.terms:
        return False
    for index, word in enumerate(words):
        if not word.keys.isdisjoint(cue.terms[0].keys) and (
            indices := _match_terms(cue, words, index)
        ):
            is_negated = any(words[matched].is_negated for matched in indices)
            if is_negated == cue.is_negative:
                return True
    return False


def _match_terms(cue: Cue, words: list[AnswerWord], first_index: int) -> list[int]:
    """Content words match in any order, but a function word keeps its position."""
    indices = [first_index]
    for previous_term, term in pairwise(cue.terms):
        if previous_term.is_function_word or term.is_function_word:
            start, last = indices[-1] + 1, indices[-1] + _MAX_FUNCTION_WORD_GAP + 1
        else:
            start = min(indices) - _MAX_CONTENT_WORD_GAP - 1
            last = max(indices) + _MAX_CONTENT_WORD_GAP + 1
        candidates = [
            index
            for index in range(max(start, 0), min(last + 1, len(words)))
            if index not in indices and not words[index].keys.isdisjoint(term.keys)
        ]
        if not candidates:
            return []
        indices.append(min(candidates, key=lambda index: abs(index - indices[-1] - 1)))
    return indices


def _get_word_keys(word: str) -> set[str]:
    stem = word if word in _UNSTEMMED_WORDS else get_stem(word)
    return {stem, *load_groups_by_stem("interview_synonyms").get(stem, ())}


def _get_phrase_groups(first: Token) -> set[str]:
    """Return the synonym groups of the two-word phrase that starts at `first`."""
    phrase = f"{get_stem(first.word)}_{get_stem(first.next.word)}"
    return load_groups_by_stem("interview_synonyms").get(phrase, set())
