from datetime import UTC, datetime, timedelta
from uuid import uuid4

from speakbound.content.enums import ItemKind
from speakbound.content.views import get_flashcard_id
from tests.factories.content import ContentItemFactory, LexiconEntryFactory

NOW = datetime(2027, 3, 10, 12, tzinfo=UTC)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def create_card_ids(card_count=1, **deck_fields):
    keys = [LexiconEntryFactory().key for _ in range(card_count)]
    deck = ContentItemFactory(kind=ItemKind.DECK, words=keys, **deck_fields)
    return [str(get_flashcard_id(deck.id, key)) for key in keys]


def build_change(card_id, changed_at, replaced_change):
    return {
        "cardId": card_id,
        "changeId": str(uuid4()),
        "changedAt": changed_at.isoformat(),
        "replacedChangeIds": [replaced_change["changeId"]] if replaced_change else [],
    }


def build_review(card_id, box=2, changed_at=NOW, replaced_change=None, **fields):
    """The card is due two days after `changed_at`."""
    due_at = (changed_at + 2 * DAY).isoformat() if box else None
    return (
        build_change(card_id, changed_at, replaced_change) | {"box": box, "dueAt": due_at} | fields
    )


def build_saved_word(word="went", replaced_change=None, **fields):
    card_id = replaced_change["cardId"] if replaced_change else str(uuid4())
    return build_change(card_id, NOW, replaced_change) | {"word": word} | fields


def upload_changes(client, *cards, sent_at=NOW, **fields):
    return client.put(
        "/cardprogress", json={"sentAt": sent_at.isoformat(), "cards": cards} | fields
    )
