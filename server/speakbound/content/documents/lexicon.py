from dataclasses import dataclass, field

from speakbound.content.enums import PartOfSpeech


@dataclass(frozen=True, kw_only=True)
class Translations:
    zh: str = ""
    hi: str = ""
    es: str = ""
    ar: str = ""
    ko: str = ""


@dataclass(frozen=True, kw_only=True)
class LexiconEntryDocument:
    """One sense of a word. Decks, glosses, tutorials and clips refer to it by `key`."""

    key: str
    word: str
    part_of_speech: PartOfSpeech | None = None
    # Overrides the pronouncing dictionary, for a word with several readings.
    ipa: str | None = None
    definition: str
    # An example with a line break is a conversation, one turn a line.
    examples: list[str] = field(default_factory=list)
    translations: Translations
