import pytest

from speakbound.content.enums import ItemStatus
from speakbound.subscriptions.enums import AccessLevel
from speakbound.vocabulary.due_cards import has_due_cards
from tests.factories.vocabulary import (
    DAY,
    NOW,
    build_review,
    build_saved_word,
    create_card_ids,
    upload_changes,
)


@pytest.mark.parametrize(("elapsed_days", "is_due"), [(1, False), (2, True)])
def test_card_is_due_from_its_due_date(client, card_id, elapsed_days, is_due):
    upload_changes(client, build_review(card_id, changed_at=NOW - elapsed_days * DAY))

    assert has_due_cards(client.user_id, AccessLevel.FREE) is is_due


@pytest.mark.parametrize(
    "deck_fields",
    [{"is_free_sample": False}, {"is_free_sample": True, "status": ItemStatus.RETIRED}],
)
def test_card_of_a_locked_or_retired_deck_is_not_due(client, deck_fields):
    [card_id] = create_card_ids(**deck_fields)
    upload_changes(client, build_review(card_id, changed_at=NOW - 3 * DAY))

    assert not has_due_cards(client.user_id, AccessLevel.FREE)


@pytest.mark.parametrize("is_removed", [False, True])
def test_saved_word_is_due_unless_removed(client, is_removed):
    word = build_saved_word(isRemoved=is_removed)
    upload_changes(client, build_review(word["cardId"], changed_at=NOW - 3 * DAY), words=[word])

    assert has_due_cards(client.user_id, AccessLevel.FREE) is not is_removed
