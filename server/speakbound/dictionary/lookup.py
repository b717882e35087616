"""Finds a word, or the word that it inflects, in the lexicon and the dictionary."""

from collections.abc import Collection, Sequence
from typing import NamedTuple

from sqlalchemy import select

from speakbound.content.documents.lexicon import Translations
from speakbound.content.lexicon import build_entry_view
from speakbound.content.models import LexiconEntry
from speakbound.content.schemas import LexiconEntryView
from speakbound.database import db
from speakbound.dictionary.models import DictionaryEntry
from speakbound.dictionary.schemas import DictionaryEntryView, DictionaryLookup, DictionarySense
from speakbound.dictionary.spelling import normalize_query
from speakbound.dictionary.suggestions import correct_spelling

# "Meeting" outranks "meet", but "saw" yields to the far commoner "see".
EXACT_MATCH_WEIGHT = 20


class SenseQuery(NamedTuple):
    word: str
    # That of one of the word's dictionary senses. Any other text selects the main entry.
    definition: str


def look_up_word(query: str) -> DictionaryLookup:
    word = normalize_query(query)
    entries = _rank_entries(word, _find_dictionary_entries([word]))
    main_entry = _choose_main_entry(word, _find_lexicon_entries([word]), entries)
    return DictionaryLookup(
        main_entry=main_entry,
        entries=[
            DictionaryEntryView(
                word=entry.headword,
                part_of_speech=entry.part_of_speech,
                ipa=entry.ipa,
                senses=[DictionarySense(**sense) for sense in entry.senses],
            )
            for entry in entries
        ],
        spelling_suggestions=[] if main_entry else correct_spelling(word),
    )


def define_words(queries: Collection[SenseQuery]) -> dict[SenseQuery, LexiconEntryView | None]:
    """Return each query's own sense, or else its main entry, or None for an unknown word."""
    if not queries:
        return {}
    words = [normalize_query(query.word) for query in queries]
    lexicon_entries = _find_lexicon_entries(words)
    dictionary_entries = _find_dictionary_entries(words)
    entries_by_query = {}
    for query, word in zip(queries, words, strict=True):
        ranked_entries = _rank_entries(word, dictionary_entries)
        sense = _find_sense(query.definition, ranked_entries)
        entries_by_query[query] = sense or _choose_main_entry(word, lexicon_entries, ranked_entries)
    return entries_by_query


def _find_lexicon_entries(words: list[str]) -> Sequence[LexiconEntry]:
    return db.session.scalars(select(LexiconEntry).where(LexiconEntry.forms.overlap(words))).all()


def _find_dictionary_entries(words: list[str]) -> Sequence[DictionaryEntry]:
    is_match = DictionaryEntry.word.in_(words) | DictionaryEntry.inflections.overlap(words)
    return db.session.scalars(select(DictionaryEntry).where(is_match)).all()


def _rank_entries(word: str, entries: Sequence[DictionaryEntry]) -> list[DictionaryEntry]:
    def get_rank(entry: DictionaryEntry) -> tuple[int, bool, int]:
        weight = EXACT_MATCH_WEIGHT if entry.word == word else 1
        return -weight * entry.usage_count, entry.word != word, entry.rank

    return sorted(
        (entry for entry in entries if word in (entry.word, *entry.inflections)), key=get_rank
    )


def _choose_main_entry(
    word: str, lexicon_entries: Sequence[LexiconEntry], ranked_entries: list[DictionaryEntry]
) -> LexiconEntryView | None:
    """Prefer the lexicon, which has learners' definitions and translations."""
    if matches := [entry for entry in lexicon_entries if word in entry.forms]:
        return build_entry_view(
            min(matches, key=lambda entry: (entry.word.lower() != word, entry.key))
        )
    if not ranked_entries:
        return None
    return _build_sense_view(ranked_entries[0], DictionarySense(**ranked_entries[0].senses[0]))


def _find_sense(definition: str, entries: list[DictionaryEntry]) -> LexiconEntryView | None:
    for entry in entries:
        for sense in entry.senses:
            if sense["definition"] == definition:
                return _build_sense_view(entry, DictionarySense(**sense))
    return None


def _build_sense_view(entry: DictionaryEntry, sense: DictionarySense) -> LexiconEntryView:
    return LexiconEntryView(
        key="",
        word=entry.headword,
        part_of_speech=entry.part_of_speech,
        ipa=entry.ipa,
        definition=sense.definition,
        examples=sense.examples,
        translations=Translations(),
        forms=[entry.word, *entry.inflections],
    )
