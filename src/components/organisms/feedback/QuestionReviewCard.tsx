import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../atoms/Card';
import {Column} from '../../atoms/Layout';
import {Text} from '../../atoms/Text';
import {TextButton} from '../../atoms/TextButton';
import {FeedbackCard} from './FeedbackCard';

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 420;

type QuestionReviewCardProps = {
  prompt: string;
  sampleAnswer: string | null;
  actions?: ReactNode;
  children?: ReactNode;
};

/** The question with its sample answer, which a test reveals only after submission. */
export function QuestionReviewCard({
  prompt,
  sampleAnswer,
  actions,
  children,
}: QuestionReviewCardProps): ReactElement {
  const {t} = useTranslation('feedback');
  const [isExpanded, setIsExpanded] = useState(false);
  if (sampleAnswer === null) {
    return (
      <FeedbackCard title={t('question.title')}>
        <Text>{prompt}</Text>
      </FeedbackCard>
    );
  }
  const isCollapsible = sampleAnswer.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <FeedbackCard title={t('question.sample')} actions={actions}>
      <Card variant="muted" padding="md" gap="xxs">
        <Text variant="caption" color="textSecondary">
          {t('question.title')}
        </Text>
        <Text weight="semibold">{prompt}</Text>
      </Card>
      <Column>
        <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
          {sampleAnswer}
        </Text>
        {isCollapsible && (
          <TextButton
            label={t(isExpanded ? 'question.showLess' : 'question.showAll')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Column>
      {children}
    </FeedbackCard>
  );
}
