import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {SessionSummary} from '../../../components/organisms/words/SessionSummary';
import {StepScreen} from '../../../components/organisms/words/StepScreen';
import type {WordCard} from '../../../utils/wordCards';
import type {MatchBoard} from '../activities';
import {MatchBoardView} from './MatchBoardView';

type MatchSessionProps = {boards: MatchBoard[]; onContinue: () => void};

export function MatchSession({boards, onContinue}: MatchSessionProps): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  const [boardIndex, setBoardIndex] = useState(0);
  const [matchedCards, setMatchedCards] = useState<WordCard[]>([]);
  const [missedCards, setMissedCards] = useState<WordCard[]>([]);
  const board = boards[boardIndex];
  if (board === undefined) {
    return (
      <SessionSummary
        title={t('match.title')}
        cards={boards.flatMap(({words}) => words)}
        missedCards={missedCards}
        onContinue={onContinue}
      />
    );
  }
  const isComplete = board.words.every(card => matchedCards.includes(card));
  return (
    <StepScreen
      key={boardIndex}
      title={t('match.title')}
      stepIndex={boardIndex}
      stepCount={boards.length}
      footer={
        isComplete && (
          <Button
            label={t('common:actions.continue')}
            onPress={() => setBoardIndex(boardIndex + 1)}
          />
        )
      }
    >
      <MatchBoardView
        board={board}
        instruction={t(isComplete ? 'match.complete' : 'match.instruction')}
        matchedCards={matchedCards}
        onMatch={card => setMatchedCards([...matchedCards, card])}
        onMiss={card => setMissedCards([...missedCards, card])}
      />
    </StepScreen>
  );
}
