from datetime import UTC, datetime

from sqlalchemy import select

from speakbound.accounts.models import User
from speakbound.content.models import ContentItem, Flashcard
from speakbound.database import db
from speakbound.subscriptions.access import can_open_item, get_access_level
from speakbound.vocabulary.models import CardProgress, SavedWord


def has_due_cards(user: User) -> bool:
    """Return whether a saved word, or a card of a deck that `user` can open, is due."""
    is_saved_word = (
        select(SavedWord)
        .where(
            SavedWord.user_id == user.id,
            SavedWord.card_id == CardProgress.card_id,
            ~SavedWord.is_removed,
        )
        .exists()
    )
    # A saved word has no deck, so it yields a row of nulls.
    decks = db.session.execute(
        select(ContentItem.tier, ContentItem.format, ContentItem.is_free_sample)
        .select_from(CardProgress)
        .outerjoin(Flashcard, Flashcard.id == CardProgress.card_id)
        .outerjoin(Flashcard.deck)
        .where(
            CardProgress.user_id == user.id,
            CardProgress.due_at <= datetime.now(UTC),
            Flashcard.index.is_not(None) | is_saved_word,
        )
        .distinct()
    ).all()
    if not decks:
        return False
    access_level = get_access_level(user)
    return any(deck.tier is None or can_open_item(access_level, deck) for deck in decks)
