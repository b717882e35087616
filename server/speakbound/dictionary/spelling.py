"""Symmetric-delete keys: a word and its misspelling share one, so an index finds the word."""

import re

MAX_WORD_LENGTH = 24
# In a shorter query, two deletions match hundreds of unrelated words.
MIN_LENGTH_FOR_TWO_DELETIONS = 6
NON_INITIAL_VOWEL_PATTERN = re.compile(r"(?<!^)[aeiouy]")
REPEATED_LETTER_PATTERN = re.compile(r"(.)(?=\1)")


def normalize_query(query: str) -> str:
    return " ".join(query.lower().replace("’", "'").split())


def list_word_keys(word: str) -> set[str]:
    # This key survives any number of wrong vowels and doubled letters.
    consonants = NON_INITIAL_VOWEL_PATTERN.sub("", REPEATED_LETTER_PATTERN.sub("", word))
    return {word, consonants.upper(), *_list_deletions(word)}


def list_query_keys(query: str) -> set[str]:
    if len(query) > MAX_WORD_LENGTH:
        return set()
    keys = list_word_keys(query)
    if len(query) >= MIN_LENGTH_FOR_TWO_DELETIONS:
        keys.update(*map(_list_deletions, _list_deletions(query)))
    return keys


def _list_deletions(word: str) -> list[str]:
    return [word[:index] + word[index + 1 :] for index in range(len(word))]
