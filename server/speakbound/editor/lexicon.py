"""Searches and edits the lexicon. A word with its definition identifies a sense."""

import re
from collections.abc import Collection, Sequence
from dataclasses import asdict, replace
from uuid import uuid4

from sqlalchemy import select

from speakbound.content.documents.lexicon import LexiconEntryDocument
from speakbound.content.errors import EditConflictError, InvalidItemError
from speakbound.content.lexicon import build_entry_view, load_lexicon
from speakbound.content.models import LexiconEntry
from speakbound.content.publishing import save_lexicon_entries
from speakbound.content.revisions import lock_content
from speakbound.content.schemas import LexiconEntryView
from speakbound.content.validation.lexicon import validate_lexicon_entry
from speakbound.content.word_forms import complete_entry, list_word_forms
from speakbound.database import db
from speakbound.editor.schemas import ImportedCard, LexiconChange, LexiconPage, LexiconQuery

LEXICON_PAGE_SIZE = 30
KEY_STEM_LENGTH = 60


def search_lexicon(query: LexiconQuery) -> LexiconPage:
    statement = select(LexiconEntry).order_by(LexiconEntry.key).limit(LEXICON_PAGE_SIZE + 1)
    if term := query.search.strip().lower():
        statement = statement.where(
            LexiconEntry.word.icontains(term, autoescape=True) | LexiconEntry.forms.contains([term])
        )
    if query.cursor:
        statement = statement.where(LexiconEntry.key > query.cursor)
    entries = db.session.scalars(statement).all()
    page = entries[:LEXICON_PAGE_SIZE]
    return LexiconPage(
        entries=list(map(build_entry_view, page)),
        next_cursor=page[-1].key if len(entries) > LEXICON_PAGE_SIZE else None,
    )


def look_up_entries(keys: Sequence[str]) -> list[LexiconEntryView]:
    lexicon = load_lexicon(keys)
    return [lexicon[key] for key in keys if key in lexicon]


def save_entry(change: LexiconChange) -> LexiconEntryView:
    entry, previous = change.entry, change.previous
    entry = replace(
        entry,
        key=previous.key if previous else _create_key(entry.word),
        word=entry.word.strip(),
        examples=[example for example in entry.examples if example.strip()],
    )
    if errors := validate_lexicon_entry(entry):
        raise InvalidItemError(f"The entry has error_count={len(errors)}", errors)
    if previous is None:
        return _add_senses([entry])[0]

    if entry.word != previous.word and entry.ipa == previous.ipa:
        entry = replace(entry, ipa=None)
    lock_content()
    saved = complete_entry(entry)
    if load_lexicon([entry.key]).get(entry.key) not in (previous, saved):
        raise EditConflictError(f"key={entry.key} differs from the previous entry")
    save_lexicon_entries([entry])
    return saved


def add_cards(cards: Sequence[ImportedCard]) -> list[LexiconEntryView]:
    return _add_senses(list(map(build_card_entry, cards)))


def build_card_entry(card: ImportedCard) -> LexiconEntryDocument:
    return LexiconEntryDocument(key=_create_key(card.word), **vars(card))


def get_sense(entry: LexiconEntryDocument | ImportedCard) -> tuple[str, str]:
    return entry.word.casefold(), entry.definition.casefold()


def _add_senses(entries: Sequence[LexiconEntryDocument]) -> list[LexiconEntryView]:
    """Store `entries`. A sense that exists keeps its key, so a repeat adds no duplicate."""
    lock_content()
    stored = {get_sense(entry): entry for entry in _find_entries({entry.word for entry in entries})}
    merged = {
        get_sense(entry): _merge_entries(stored.get(get_sense(entry)), entry) for entry in entries
    }
    save_lexicon_entries(list(merged.values()))
    return look_up_entries([entry.key for entry in merged.values()])


def _find_entries(words: Collection[str]) -> list[LexiconEntryView]:
    forms = [form for word in words for form in list_word_forms(word, None)[:1]]
    entries = db.session.scalars(select(LexiconEntry).where(LexiconEntry.forms.overlap(forms)))
    return list(map(build_entry_view, entries))


def _merge_entries(
    stored: LexiconEntryDocument | None, added: LexiconEntryDocument
) -> LexiconEntryDocument:
    if stored is None:
        return added
    translations = {language: text for language, text in asdict(added.translations).items() if text}
    return replace(
        stored,
        part_of_speech=added.part_of_speech or stored.part_of_speech,
        ipa=added.ipa or stored.ipa,
        examples=list(dict.fromkeys(stored.examples + added.examples)),
        translations=replace(stored.translations, **translations),
    )


def _create_key(word: str) -> str:
    # The random suffix keeps it apart from every key that a content file may define later.
    stem = re.sub(r"\W+", "-", word.lower())[:KEY_STEM_LENGTH]
    return f"{stem}-{uuid4().hex[:8]}"
