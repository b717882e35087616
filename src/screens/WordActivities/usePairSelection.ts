import {useState} from 'react';

import type {AnswerStatus} from '../../components/organisms/question/answerStatus';
import type {WordCard} from '../../utils/wordCards';

export type PairSide = 'word' | 'definition';

type Selection = Partial<Record<PairSide, WordCard>>;

interface PairSelection {
  isWrong: boolean;
  getStatus: (side: PairSide, card: WordCard) => AnswerStatus;
  selectTile: (side: PairSide, card: WordCard) => void;
}

/** Either half of a pair can be pressed first. A wrong pair stays marked until the next press. */
export function usePairSelection(
  onMatch: (card: WordCard) => void,
  onMiss: (card: WordCard) => void,
): PairSelection {
  const [selection, setSelection] = useState<Selection>({});
  const isWrong = Boolean(selection.word && selection.definition);
  const selectedStatus = isWrong ? 'wrong' : 'selected';

  function selectTile(side: PairSide, card: WordCard) {
    const next: Selection = {...(isWrong ? {} : selection), [side]: card};
    setSelection(next.word === next.definition ? {} : next);
    if (next.word === next.definition) {
      onMatch(card);
    } else if (next.word && next.definition) {
      onMiss(next.word);
    }
  }

  return {
    isWrong,
    getStatus: (side, card) => (selection[side] === card ? selectedStatus : 'empty'),
    selectTile,
  };
}
