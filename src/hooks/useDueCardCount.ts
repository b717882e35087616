import {useStudiedCards} from './useStudiedCards';

export function useDueCardCount(): number {
  return useStudiedCards().filter(card => card.isDue).length;
}
