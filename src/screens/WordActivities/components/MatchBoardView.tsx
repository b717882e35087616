import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card, type CardProps} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {
  type AnswerStatus,
  useStatusStyles,
} from '../../../components/organisms/question/answerStatus';
import {AnswerStatusIcon} from '../../../components/organisms/question/AnswerStatusIcon';
import {opacities, radii, sizes} from '../../../theme/metrics';
import type {WordCard} from '../../../utils/wordCards';
import type {MatchBoard} from '../activities';
import {type PairSide, usePairSelection} from '../usePairSelection';

interface MatchBoardViewProps {
  board: MatchBoard;
  instruction: string;
  matchedCards: WordCard[];
  onMatch: (card: WordCard) => void;
  onMiss: (card: WordCard) => void;
}

export function MatchBoardView({
  board,
  instruction,
  matchedCards,
  onMatch,
  onMiss,
}: MatchBoardViewProps): ReactElement {
  const {t} = useTranslation('words', {keyPrefix: 'match'});
  const {isWrong, getStatus, selectTile} = usePairSelection(onMatch, onMiss);

  function getTileProps(side: PairSide, card: WordCard): MatchTileProps {
    return {
      status: matchedCards.includes(card) ? 'correct' : getStatus(side, card),
      onPress: () => selectTile(side, card),
    };
  }

  return (
    <>
      <Text aria-live="polite" variant="label" color={isWrong ? 'error' : 'text'}>
        {isWrong ? t('wrong') : instruction}
      </Text>
      <Row role="radiogroup" gap="sm" align="stretch" wrap>
        {board.words.map(card => (
          <MatchTile
            key={card.id}
            {...getTileProps('word', card)}
            style={[styles.word, matchedCards.includes(card) && styles.matchedWord]}
          >
            <Text variant="label" align="center">
              {card.entry.word}
            </Text>
          </MatchTile>
        ))}
      </Row>
      <Column role="radiogroup" gap="sm">
        <Text variant="caption" color="textSecondary">
          {t('definitions')}
        </Text>
        {board.definitions.map(card => (
          <MatchTile key={card.id} {...getTileProps('definition', card)} hasStatusIcon>
            {matchedCards.includes(card) && <Text variant="label">{card.entry.word}</Text>}
            <Text>{card.entry.definition}</Text>
          </MatchTile>
        ))}
      </Column>
    </>
  );
}

type MatchTileProps = CardProps & {status: AnswerStatus; hasStatusIcon?: boolean};

function MatchTile({status, hasStatusIcon, style, onPress, children}: MatchTileProps) {
  const statusStyles = useStatusStyles();
  const isMatched = status === 'correct';
  return (
    <Card
      accessible
      role="radio"
      aria-checked={status !== 'empty'}
      aria-disabled={isMatched}
      padding="md"
      gap="sm"
      style={[styles.tile, statusStyles[status], style]}
      onPress={isMatched ? undefined : onPress}
    >
      <Column style={styles.content}>{children}</Column>
      {hasStatusIcon && <AnswerStatusIcon status={status} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexDirection: 'row', alignItems: 'center', minHeight: sizes.button},
  content: {flexGrow: 1, flexShrink: 1},
  matchedWord: {opacity: opacities.disabled},
  word: {flexGrow: 1, minWidth: '48%', maxWidth: '100%', borderRadius: radii.capsule},
});
