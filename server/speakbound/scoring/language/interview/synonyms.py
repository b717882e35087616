"""Groups of words that cover the same point of an interview answer."""

from functools import cache

from speakbound.scoring.language.analysis.stems import get_stem, load_groups_by_stem
from speakbound.scoring.language.analysis.tokens import Token
from speakbound.scoring.language.tables import DATA_DIRECTORY

# benchmarks/language/build_synonyms.py writes this file.
WORDNET_SYNONYMS_PATH = DATA_DIRECTORY / "wordnet_synonyms.txt"


def get_word_keys(word: str) -> set[str]:
    """Return the stem of `word` and its groups. Two words match if they share a key."""
    stem = get_stem(word)
    listed_groups = load_groups_by_stem("interview_synonyms").get(stem, ())
    return {stem, *listed_groups, *_load_senses_by_stem().get(stem, ())}


def get_phrase_groups(first: Token) -> set[str]:
    """Return the groups of the two-word phrase that starts at `first`."""
    phrase = f"{get_stem(first.word)}_{get_stem(first.next.word)}"
    return load_groups_by_stem("interview_synonyms").get(phrase, set())


@cache
def _load_senses_by_stem() -> dict[str, list[str]]:
    senses_by_stem: dict[str, list[str]] = {}
    for sense in WORDNET_SYNONYMS_PATH.read_text(encoding="utf-8").splitlines():
        for stem in sense.split():
            senses_by_stem.setdefault(stem, []).append(sense)
    return senses_by_stem
