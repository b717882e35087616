"""Stems, which equate derived words such as "educate" and "education"."""

from functools import cache, lru_cache

import snowballstemmer
from breame.spelling import get_american_spelling

from speakbound.scoring.language.analysis.lexicon import get_lemmas
from speakbound.scoring.language.tables import load_inverted_table


@lru_cache(maxsize=8192)
def get_stem(word: str) -> str:
    """Return the stem of the lowercase `word`, which may be an irregular form."""
    lemma_by_tag = get_lemmas(word)
    lemma = lemma_by_tag.get("VERB") or lemma_by_tag.get("NOUN") or word
    # A stemmer keeps state between calls, so threads cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(get_american_spelling(lemma)))


@cache
def load_groups_by_stem(table_name: str) -> dict[str, set[str]]:
    """Return the groups of each stem in a table, in which an underscore joins a phrase."""
    groups_by_stem: dict[str, set[str]] = {}
    for phrase, groups in load_inverted_table(table_name).items():
        stem = "_".join(map(get_stem, phrase.split("_")))
        groups_by_stem.setdefault(stem, set()).update(f"@{group}" for group in groups)
    return groups_by_stem
