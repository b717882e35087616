import {useMemo} from 'react';

import {useCatalogue} from '../api/content';
import {selectCardProgress} from '../store/cardProgressSlice';
import {useAppSelector} from '../store/hooks';
import {selectSavedWords} from '../store/savedWordsSlice';
import {isCardDue} from '../utils/wordCards';
import {useNow} from './useNow';

export interface StudiedCard {
  cardId: string;
  deckId: string;
  box: number;
  isDue: boolean;
}

/** Returns the reviewed cards among the saved words and the decks that the learner can open. */
export function useStudiedCards(): StudiedCard[] {
  const items = useCatalogue().data;
  const progress = useAppSelector(selectCardProgress);
  const savedWords = useAppSelector(selectSavedWords);
  const now = useNow();
  return useMemo(() => {
    const openItemIds = new Set(items?.filter(item => !item.isLocked).map(item => item.id));
    const savedCardIds = new Set(savedWords.map(word => word.cardId));
    return Object.values(progress).flatMap(card => {
      const {cardId, deckId, box} = card;
      const isAvailable =
        savedCardIds.has(cardId) || (openItemIds.has(deckId) && !card.isWithdrawn);
      return isAvailable && box !== null
        ? [{cardId, deckId, box, isDue: isCardDue(card, now)}]
        : [];
    });
  }, [items, now, progress, savedWords]);
}
