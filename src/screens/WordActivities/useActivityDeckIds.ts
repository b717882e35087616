import {useStudiedCards} from '../../hooks/useStudiedCards';
import {useSuggestedDeck} from '../../hooks/useSuggestedDeck';
import {SAVED_WORDS_DECK_ID} from '../../store/savedWordsSlice';
import {MAX_ACTIVITY_CARD_COUNT} from './activities';

/** Returns `itemId`, or else the decks of the weakest cards, with new cards if those are too few. */
export function useActivityDeckIds(itemId: string | undefined): string[] {
  const studiedCards = useStudiedCards();
  const suggestedDeck = useSuggestedDeck(studiedCards);
  if (itemId !== undefined) {
    return [itemId];
  }
  const deckIds = [...studiedCards]
    .sort((first, second) => first.box - second.box)
    .slice(0, MAX_ACTIVITY_CARD_COUNT)
    .map(card => card.deckId);
  return deckIds.length < MAX_ACTIVITY_CARD_COUNT && suggestedDeck
    ? [...deckIds, SAVED_WORDS_DECK_ID, suggestedDeck.id]
    : deckIds;
}
