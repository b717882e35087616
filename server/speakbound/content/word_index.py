"""Maintains the rows that link lexicon entries to items: glosses, flashcards and script lines."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import array, insert

from speakbound.content.documents.item import ItemDocument
from speakbound.content.documents.traversal import list_lexicon_keys
from speakbound.content.enums import ItemKind
from speakbound.content.models import ContentItem, Flashcard, GlossEntry, ScriptLine
from speakbound.content.schemas import LexiconEntryView
from speakbound.content.views import get_flashcard_id
from speakbound.content.word_forms import contains_form
from speakbound.database import db


def index_item_words(
    item_id: UUID, document: ItemDocument, lexicon: Mapping[str, LexiconEntryView]
) -> None:
    """Index a published item. `lexicon` has at least the entries that `document` names."""
    db.session.add_all(
        GlossEntry(item_id=item_id, lexicon_key=key) for key in list_lexicon_keys(document)
    )
    if track := document.video or document.audio:
        db.session.add_all(
            ScriptLine(
                item_id=item_id,
                index=index,
                start_ms=line.start_ms,
                end_ms=line.end_ms,
                text=line.text,
                lexicon_keys=[
                    key for key in document.words if contains_form(line.text, lexicon[key].forms)
                ],
            )
            for index, line in enumerate(track.lines)
        )
    if document.kind is ItemKind.DECK:
        _store_flashcards(item_id, document.words)
    if document.kind in (ItemKind.DECK, ItemKind.CLIP):
        _link_flashcards_to_clips(document.words)


def unindex_item_words(item_id: UUID) -> None:
    """Undo `index_item_words`. Flashcards stay, because learners' progress refers to them."""
    db.session.execute(delete(GlossEntry).where(GlossEntry.item_id == item_id))
    db.session.execute(delete(ScriptLine).where(ScriptLine.item_id == item_id))
    db.session.execute(update(Flashcard).where(Flashcard.deck_id == item_id).values(index=None))
    linked_keys = db.session.scalars(
        select(Flashcard.lexicon_key).where(Flashcard.clip_id == item_id)
    )
    _link_flashcards_to_clips(list(linked_keys))


def _store_flashcards(deck_id: UUID, lexicon_keys: list[str]) -> None:
    rows = [
        {
            "id": get_flashcard_id(deck_id, key),
            "deck_id": deck_id,
            "lexicon_key": key,
            "index": index,
        }
        for index, key in enumerate(lexicon_keys)
    ]
    statement = insert(Flashcard).values(rows)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Flashcard.id], set_={"index": statement.excluded["index"]}
        )
    )


def _link_flashcards_to_clips(lexicon_keys: list[str]) -> None:
    """Point each card of `lexicon_keys` at a clip in which its word is spoken, a free one first."""
    if not lexicon_keys:
        return
    clip_id = (
        select(ContentItem.id)
        .join(ScriptLine)
        .where(
            ScriptLine.lexicon_keys.contains(array([Flashcard.lexicon_key])),
            ContentItem.kind == ItemKind.CLIP,
        )
        .order_by(ContentItem.is_free_sample.desc(), ContentItem.published_at, ContentItem.id)
        .limit(1)
        .correlate(Flashcard)
        .scalar_subquery()
    )
    db.session.execute(
        update(Flashcard).where(Flashcard.lexicon_key.in_(lexicon_keys)).values(clip_id=clip_id)
    )
