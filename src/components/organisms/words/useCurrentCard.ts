import {useAppSelector} from '../../../store/hooks';
import {selectSavedWord} from '../../../store/savedWordsSlice';
import {createSavedWordCard, type WordCard} from '../../../utils/wordCards';

/** A session keeps the cards that it started with, but a saved word's sense can change meanwhile. */
export function useCurrentCard(card: WordCard): WordCard {
  const savedWord = useAppSelector(state => selectSavedWord(state, card.id));
  return savedWord ? createSavedWordCard(savedWord) : card;
}
