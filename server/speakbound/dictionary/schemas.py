from dataclasses import dataclass, field

from marshmallow.validate import Length

from speakbound.content.enums import PartOfSpeech
from speakbound.content.schemas import LexiconEntryView

MAX_QUERY_LENGTH = 100


@dataclass(frozen=True, kw_only=True)
class DictionaryQuery:
    query: str = field(metadata={"validate": Length(1, MAX_QUERY_LENGTH)})


@dataclass(frozen=True, kw_only=True)
class DictionarySense:
    definition: str
    examples: list[str]
    synonyms: list[str]


@dataclass(frozen=True, kw_only=True)
class DictionaryEntryView:
    word: str
    part_of_speech: PartOfSpeech | None
    ipa: str | None
    senses: list[DictionarySense]


@dataclass(frozen=True, kw_only=True)
class WordSuggestion:
    word: str
    definition: str


@dataclass(frozen=True, kw_only=True)
class WordSuggestions:
    suggestions: list[WordSuggestion]


@dataclass(frozen=True, kw_only=True)
class DictionaryLookup:
    # The likeliest sense, as a flashcard. Its key is empty unless it comes from the lexicon.
    main_entry: LexiconEntryView | None
    entries: list[DictionaryEntryView]
    # Filled only if `main_entry` is null.
    spelling_suggestions: list[WordSuggestion]
