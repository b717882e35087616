"""Synonyms for a word that a text overuses."""

import re
from collections import defaultdict
from collections.abc import Iterator
from functools import cache

from speakbound.scoring.language.corrections.articles import choose_indefinite_article
from speakbound.scoring.language.edits import Edit, capitalize_first, replace_match
from speakbound.scoring.language.results import ChangeKind
from speakbound.scoring.language.tables import load_table

_MIN_OCCURRENCE_COUNT = 3
_MAX_CHARACTERS_PER_OCCURRENCE = 300


def find_repeated_words(text: str) -> Iterator[Edit]:
    matches_by_phrase = defaultdict(list)
    for match in _compile_replaceable_phrases().finditer(text):
        matches_by_phrase[match["phrase"].lower()].append(match)
    min_count = max(_MIN_OCCURRENCE_COUNT, len(text) / _MAX_CHARACTERS_PER_OCCURRENCE)
    for phrase, matches in matches_by_phrase.items():
        if len(matches) < min_count:
            continue
        reason = f"You use “{matches[1]['phrase']}” {len(matches)} times. A synonym adds variety."
        synonyms = load_table("safe_synonyms")[phrase].split(", ")
        for match, synonym in zip(matches[1::2], synonyms, strict=False):
            article = f"{choose_indefinite_article(synonym)} " if match["article"] else ""
            replacement = article + synonym
            if match[0][0].isupper():
                replacement = capitalize_first(replacement)
            yield replace_match(match, replacement, ChangeKind.VOCABULARY, reason)


@cache
def _compile_replaceable_phrases() -> re.Pattern[str]:
    phrases = "|".join(load_table("safe_synonyms"))
    fixed_expressions = "|".join(load_table("word_classes/modifiers")["fixes_adjective"].split())
    # Without the ASCII flag, "İ" would match "i" and its lowercase form is not in the table.
    return re.compile(
        rf"(?<![\w-])(?P<target>(?P<article>an? )?(?P<phrase>(?a:{phrases})))"
        rf"(?![\w-]| (?:{fixed_expressions})\b)",
        re.IGNORECASE,
    )
