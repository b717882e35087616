from sqlalchemy import JSON, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from speakbound.content.enums import PartOfSpeech
from speakbound.database import Base
from speakbound.serialization import JsonObject


class DictionaryEntry(Base):
    """One part of speech of a word."""

    __tablename__ = "dictionary_entries"
    __table_args__ = (
        # Covers the ranking of a prefix's completions, which then reads no table row.
        Index(None, "word", "frequency", postgresql_where="is_suggestible"),
        Index(None, "inflections", postgresql_using="gin"),
        Index(None, "spelling_keys", postgresql_using="gin"),
    )

    # In lower case. Byte order makes the words of a prefix one range of an index.
    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # Orders the word's parts of speech, the most used first.
    rank: Mapped[int] = mapped_column(primary_key=True)
    headword: Mapped[str]
    # Null for a function word.
    part_of_speech: Mapped[PartOfSpeech | None]
    ipa: Mapped[str | None]
    # The word's Zipf frequency, or zero for a rare word or a phrase.
    frequency: Mapped[float]
    # The occurrences of this part of speech in WordNet's sense-tagged corpus.
    usage_count: Mapped[int]
    inflections: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # True for the first entry of a word that is not offensive.
    is_suggestible: Mapped[bool]
    # Set only on a suggestible entry that has a frequency.
    spelling_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
    # The fields of each DictionarySense, the most used first.
    senses: Mapped[list[JsonObject]] = mapped_column(JSON)


class DictionaryImport(Base):
    """The one row that identifies the imported files."""

    __tablename__ = "dictionary_imports"

    source_hash: Mapped[str] = mapped_column(primary_key=True)
