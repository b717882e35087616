import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {Button, type ButtonProps} from '../../atoms/Button';
import type {Question} from './questionProps';

type FeedbackButtonProps = Pick<ButtonProps, 'size'> & {
  attemptId: string;
  responseId: string;
  question: Question;
};

/** Opens the feedback on a spoken or written answer. */
export function FeedbackButton({
  attemptId,
  responseId,
  question,
  size,
}: FeedbackButtonProps): ReactElement {
  const {t} = useTranslation('tests');
  const navigation = useAppNavigation();
  const routeName = question.type === 'speaking' ? 'SpeakingFeedback' : 'WritingFeedback';
  return (
    <Button
      variant="inverse"
      size={size}
      label={t('results.feedback')}
      onPress={() => navigation.navigate(routeName, {attemptId, responseId})}
    />
  );
}
