"""Completes a partly typed word and corrects a misspelt one."""

from rapidfuzz.distance import OSA
from sqlalchemy import select

from speakbound.database import db
from speakbound.dictionary.models import DictionaryEntry
from speakbound.dictionary.schemas import WordSuggestion, WordSuggestions
from speakbound.dictionary.spelling import list_query_keys, normalize_query

COMPLETION_COUNT = 8
CORRECTION_COUNT = 5
MIN_PREFIX_LENGTH = 2
MAX_CANDIDATE_COUNT = 60
MAX_EDIT_DISTANCE = 3
LAST_CHARACTER = "\U0010ffff"

FIRST_DEFINITION = DictionaryEntry.senses[0]["definition"].as_string().label("definition")


def complete_word(query: str) -> WordSuggestions:
    """Return the word itself, the words it inflects, then the commonest words that it starts."""
    prefix = normalize_query(query)
    if len(prefix) < MIN_PREFIX_LENGTH:
        return WordSuggestions(suggestions=[])
    completions = (
        select(DictionaryEntry.word)
        .where(
            DictionaryEntry.is_suggestible,
            DictionaryEntry.word >= prefix,
            DictionaryEntry.word < prefix + LAST_CHARACTER,
        )
        .order_by(DictionaryEntry.word != prefix, DictionaryEntry.frequency.desc())
        .limit(COMPLETION_COUNT)
    )
    entries = select(
        DictionaryEntry.word,
        DictionaryEntry.headword,
        DictionaryEntry.frequency,
        DictionaryEntry.inflections,
        FIRST_DEFINITION,
    )
    rows = db.session.execute(
        entries.where(
            DictionaryEntry.is_suggestible, DictionaryEntry.word.in_(completions)
        ).union_all(entries.where(DictionaryEntry.inflections.contains([prefix])))
    )
    ranked_rows = sorted(
        {row.word: row for row in rows}.values(),
        key=lambda row: (
            row.word != prefix,
            prefix not in row.inflections,
            -row.frequency,
            row.word,
        ),
    )
    return WordSuggestions(
        suggestions=[
            WordSuggestion(word=row.headword, definition=row.definition)
            for row in ranked_rows[:COMPLETION_COUNT]
        ]
    )


def correct_spelling(word: str) -> list[WordSuggestion]:
    """Return the words that are the fewest edits from `word`, the commonest first."""
    rows = db.session.execute(
        select(
            DictionaryEntry.word,
            DictionaryEntry.headword,
            DictionaryEntry.inflections,
            FIRST_DEFINITION,
        )
        .where(DictionaryEntry.spelling_keys.overlap(list(list_query_keys(word))))
        .order_by(DictionaryEntry.frequency.desc())
        .limit(MAX_CANDIDATE_COUNT)
    ).all()
    distances = {
        row.word: min(OSA.distance(word, form) for form in (row.word, *row.inflections))
        for row in rows
    }
    return [
        WordSuggestion(word=row.headword, definition=row.definition)
        for row in sorted(rows, key=lambda row: distances[row.word])[:CORRECTION_COUNT]
        if distances[row.word] <= MAX_EDIT_DISTANCE
    ]
