import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Button, type ButtonAction} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {AnswerStatusIcon} from '../../../components/organisms/question/AnswerStatusIcon';
import {RichText} from '../../../components/organisms/question/RichText';
import {createStyles} from '../../../theme/createStyles';
import type {AnswerComparison} from '../solutionText';

interface SolutionCardProps {
  number: number;
  solution: Schemas['Solution'];
  comparison: AnswerComparison | undefined;
  isCorrect: boolean;
  evidenceAction: ButtonAction | undefined;
}

/** One mark: the learner's answer, the correct one, the reason and the words that prove it. */
export function SolutionCard({
  number,
  solution,
  comparison,
  isCorrect,
  evidenceAction,
}: SolutionCardProps): ReactElement {
  const {t} = useTranslation('tests');
  const styles = useStyles();
  return (
    <Card gap="md">
      <Row gap="sm">
        <AnswerStatusIcon status={isCorrect ? 'correct' : 'wrong'} />
        <Text variant="label">{t('question.number', {number})}</Text>
      </Row>
      <Row wrap gap="sm" align="flex-start">
        <AnswerText
          label={t('review.yourAnswer')}
          text={comparison?.actual || t('status.unanswered')}
          isCorrect={isCorrect}
        />
        {!isCorrect && comparison && (
          <AnswerText label={t('review.correctAnswer')} text={comparison.expected} isCorrect />
        )}
      </Row>
      {solution.explanation !== '' && <RichText text={solution.explanation} />}
      {solution.evidence !== null && (
        <Column gap="xs" align="flex-start" style={styles.evidence}>
          <Text color="textSecondary">{`“${solution.evidence}”`}</Text>
          {evidenceAction && <Button size="small" variant="secondary" {...evidenceAction} />}
        </Column>
      )}
    </Card>
  );
}

function AnswerText({label, text, isCorrect}: {label: string; text: string; isCorrect: boolean}) {
  const styles = useStyles();
  return (
    <Column style={styles.answer}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <RichText text={text} weight="semibold" color={isCorrect ? 'success' : 'error'} />
    </Column>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  answer: {flexShrink: 1, minWidth: '45%'},
  evidence: {paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.accent},
}));
