import {useCatalogue} from '../api/content';
import {useProfile} from '../api/profile';
import type {Schemas} from '../api/types';
import {filterItems} from '../utils/itemFilters';
import {sortItems} from '../utils/sortItems';
import type {StudiedCard} from './useStudiedCards';

/** Returns an open deck with new cards: one that is started, or else one for the learner's goal. */
export function useSuggestedDeck(studiedCards: StudiedCard[]): Schemas['ItemSummary'] | undefined {
  const items = useCatalogue().data ?? [];
  const goal = useProfile().data?.goal;
  // IELTS tests the same academic vocabulary as TOEFL.
  const exam = goal === 'ielts' ? 'toefl' : goal;
  const countStudiedCards = (id: string) => studiedCards.filter(card => card.deckId === id).length;
  const decks = sortItems(filterItems(items, {kinds: ['deck']})).filter(
    deck => !deck.isLocked && countStudiedCards(deck.id) < deck.wordCount,
  );
  return (
    decks.find(deck => countStudiedCards(deck.id) > 0) ??
    decks.find(deck => deck.exam === exam) ??
    decks.find(deck => deck.exam === null) ??
    decks[0]
  );
}
