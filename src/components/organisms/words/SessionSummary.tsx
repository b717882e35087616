import {Fragment, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {formatPercentage} from '../../../utils/formatScore';
import type {WordCard} from '../../../utils/wordCards';
import {Button} from '../../atoms/Button';
import {HeroCard} from '../../atoms/HeroCard';
import {Column, Row} from '../../atoms/Layout';
import {ProgressRing} from '../../atoms/ProgressRing';
import {Text} from '../../atoms/Text';
import {ButtonRow} from '../../molecules/ButtonRow';
import {SectionHeading} from '../../molecules/SectionHeading';
import {StackScreen} from '../../templates/StackScreen';
import {CardRow} from './CardRow';

const RING_SIZE = 88;

interface SessionSummaryProps {
  title: string;
  cards: WordCard[];
  missedCards: WordCard[];
  actions?: ReactNode;
  /** Absent if nothing is left to study. */
  onContinue?: () => void;
}

export function SessionSummary({
  title,
  cards,
  missedCards,
  actions,
  onContinue,
}: SessionSummaryProps): ReactElement {
  const {t} = useTranslation(['words', 'common']);
  const navigation = useAppNavigation();
  const groups = {
    missed: cards.filter(card => missedCards.includes(card)),
    known: cards.filter(card => !missedCards.includes(card)),
  };
  const knownFraction = groups.known.length / cards.length;
  const footer = (
    <ButtonRow>
      <Button
        label={t('common:actions.done')}
        variant={onContinue ? 'secondary' : 'primary'}
        onPress={navigation.goBack}
      />
      {onContinue && <Button label={t('summary.next')} onPress={onContinue} />}
    </ButtonRow>
  );
  return (
    <StackScreen title={title} backIcon="close" actions={actions} footer={footer}>
      <HeroCard>
        <Row gap="lg">
          <ProgressRing fraction={knownFraction} size={RING_SIZE}>
            <Text variant="heading" maxFontSizeMultiplier={1.2}>
              {formatPercentage(knownFraction)}
            </Text>
          </ProgressRing>
          <Column flex={1} gap="xs">
            <Text role="heading" variant="heading">
              {t(missedCards.length === 0 ? 'summary.perfectTitle' : 'summary.title')}
            </Text>
            <Text color="textSecondary">
              {t('summary.score', {count: groups.known.length, total: cards.length})}
            </Text>
          </Column>
        </Row>
      </HeroCard>
      {(['missed', 'known'] as const).map(group => (
        <Fragment key={group}>
          {groups[group].length > 0 && <SectionHeading title={t(`summary.${group}`)} />}
          {groups[group].map(card => (
            <CardRow key={card.id} card={card} />
          ))}
        </Fragment>
      ))}
    </StackScreen>
  );
}
