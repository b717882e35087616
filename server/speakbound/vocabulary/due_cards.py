from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from speakbound.content.enums import ItemKind, ItemStatus
from speakbound.content.models import ContentItem, Flashcard
from speakbound.database import db
from speakbound.subscriptions.access import can_open_item
from speakbound.subscriptions.enums import AccessLevel
from speakbound.vocabulary.models import CardProgress, SavedWord

DECKS_QUERY = select(
    ContentItem.id, ContentItem.tier, ContentItem.format, ContentItem.is_free_sample
).where(ContentItem.status == ItemStatus.PUBLISHED, ContentItem.kind == ItemKind.DECK)
DUE_CARDS = select(CardProgress.card_id).where(
    CardProgress.user_id == bindparam("user_id"), CardProgress.due_at <= bindparam("now")
)
DUE_WORDS = DUE_CARDS.join(SavedWord, SavedWord.card_id == CardProgress.card_id).where(
    SavedWord.user_id == bindparam("user_id"), ~SavedWord.is_removed
)
DUE_FLASHCARDS = DUE_CARDS.join(Flashcard, Flashcard.id == CardProgress.card_id).where(
    Flashcard.deck_id.in_(bindparam("deck_ids")), Flashcard.index.is_not(None)
)
HAS_DUE_CARDS_QUERY = select(DUE_WORDS.exists() | DUE_FLASHCARDS.exists())


def has_due_cards(user_id: UUID, access_level: AccessLevel) -> bool:
    """Return whether a saved word, or a card of a deck that `access_level` opens, is due."""
    decks = db.session.execute(DECKS_QUERY)
    parameters = {
        "user_id": user_id,
        "now": datetime.now(UTC),
        "deck_ids": [deck.id for deck in decks if can_open_item(access_level, deck)],
    }
    return db.session.scalars(HAS_DUE_CARDS_QUERY, parameters).one()
