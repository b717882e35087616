"""Stores and reads lexicon entries."""

from collections.abc import Collection, Iterable
from dataclasses import asdict

from sqlalchemy import select

from speakbound.content.documents.lexicon import LexiconEntryDocument, Translations
from speakbound.content.models import LexiconEntry
from speakbound.content.schemas import LexiconEntryView
from speakbound.content.word_forms import complete_entry
from speakbound.database import db


def build_entry_view(entry: LexiconEntry) -> LexiconEntryView:
    return LexiconEntryView(
        key=entry.key,
        word=entry.word,
        part_of_speech=entry.part_of_speech,
        ipa=entry.ipa,
        definition=entry.definition,
        examples=entry.examples,
        translations=Translations(**entry.translations),
        forms=entry.forms,
    )


def load_lexicon(keys: Collection[str]) -> dict[str, LexiconEntryView]:
    """Return the stored entries among `keys`, by key."""
    return {key: build_entry_view(entry) for key, entry in _find_entries(keys).items()}


def store_lexicon_entries(documents: Iterable[LexiconEntryDocument], *, is_edit: bool) -> list[str]:
    """Add or update entries without committing, and return the keys of the updated ones.

    Only an editor's change (`is_edit`) overwrites an entry that an editor has changed before.
    """
    documents_by_key = {document.key: document for document in documents}
    entries_by_key = _find_entries(documents_by_key)
    updated_keys = []
    for key, document in documents_by_key.items():
        view = complete_entry(document)
        entry = entries_by_key.get(key)
        if entry is None:
            db.session.add(LexiconEntry(**asdict(view), is_edited=is_edit))
        elif (is_edit or not entry.is_edited) and build_entry_view(entry) != view:
            db.session.merge(LexiconEntry(**asdict(view), is_edited=is_edit))
            updated_keys.append(key)
    db.session.flush()
    return updated_keys


def _find_entries(keys: Collection[str]) -> dict[str, LexiconEntry]:
    if not keys:
        return {}
    entries = db.session.scalars(select(LexiconEntry).where(LexiconEntry.key.in_(list(keys))))
    return {entry.key: entry for entry in entries}
