from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select

from speakbound.accounts.models import User
from speakbound.content.enums import ItemKind, ItemStatus
from speakbound.content.models import ContentItem, Flashcard
from speakbound.database import db
from speakbound.subscriptions.access import can_open_item, get_access_level
from speakbound.vocabulary.models import CardProgress, SavedWord


def has_due_cards(user: User) -> bool:
    """Return whether a saved word, or a card of a deck that `user` can open, is due."""
    due_cards = select(CardProgress.card_id).where(
        CardProgress.user_id == user.id, CardProgress.due_at <= datetime.now(UTC)
    )
    due_words = due_cards.join(SavedWord, SavedWord.card_id == CardProgress.card_id).where(
        SavedWord.user_id == user.id, ~SavedWord.is_removed
    )
    due_flashcards = due_cards.join(Flashcard, Flashcard.id == CardProgress.card_id).where(
        Flashcard.deck_id.in_(_list_open_deck_ids(user)), Flashcard.index.is_not(None)
    )
    return db.session.scalars(select(due_words.exists() | due_flashcards.exists())).one()


def _list_open_deck_ids(user: User) -> list[UUID]:
    access_level = get_access_level(user)
    decks = db.session.execute(
        select(
            ContentItem.id, ContentItem.tier, ContentItem.format, ContentItem.is_free_sample
        ).where(ContentItem.status == ItemStatus.PUBLISHED, ContentItem.kind == ItemKind.DECK)
    )
    return [deck.id for deck in decks if can_open_item(access_level, deck)]
