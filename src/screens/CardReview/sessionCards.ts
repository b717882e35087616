import type {CardProgressState} from '../../store/cardProgressSlice';
import {isCardDue, type WordCard} from '../../utils/wordCards';

const MAX_SESSION_CARD_COUNT = 20;

/** Returns one session of due cards, the longest overdue first. */
export function selectDueCards(cards: WordCard[], progress: CardProgressState): WordCard[] {
  const now = new Date();
  return selectEarliestCards(
    cards.filter(({id}) => isCardDue(progress[id], now)),
    progress,
  );
}

/** Returns the due cards or, if there are none, the new ones. */
export function selectPendingCards(cards: WordCard[], progress: CardProgressState): WordCard[] {
  const dueCards = selectDueCards(cards, progress);
  return dueCards.length > 0
    ? dueCards
    : cards.filter(({id}) => !progress[id]?.box).slice(0, MAX_SESSION_CARD_COUNT);
}

/** A deck with no due or new card can still be reviewed early. */
export function selectDeckCards(cards: WordCard[], progress: CardProgressState): WordCard[] {
  const pendingCards = selectPendingCards(cards, progress);
  return pendingCards.length > 0 ? pendingCards : selectEarliestCards(cards, progress);
}

function selectEarliestCards(cards: WordCard[], progress: CardProgressState): WordCard[] {
  const getDueTime = ({id}: WordCard) => Date.parse(progress[id]?.dueAt ?? '');
  return [...cards]
    .sort((first, second) => getDueTime(first) - getDueTime(second))
    .slice(0, MAX_SESSION_CARD_COUNT);
}
