import Mic from 'lucide-react-native/icons/mic';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {EvaluationState} from '../../../api/evaluations';
import {Button} from '../../../components/atoms/Button';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {selectAttempt} from '../../../store/attemptsSlice';
import {useAppSelector} from '../../../store/hooks';

type FeedbackActionsProps = {
  attemptId: string;
  responseId: string;
  state: EvaluationState;
};

export function FeedbackActions({
  attemptId,
  responseId,
  state: {evaluation, phase},
}: FeedbackActionsProps): ReactElement {
  const {t} = useTranslation(['feedback', 'common']);
  const navigation = useAppNavigation();
  // A refused upload has no evaluation, so only the phone knows its question.
  const localResponse = useAppSelector(state =>
    selectAttempt(state, attemptId)?.recordings.find(({id}) => id === responseId),
  );
  const response = evaluation ?? localResponse;
  const feedback = evaluation?.speaking;
  const isSettled = Boolean(feedback) || phase === 'finished' || phase === 'refused';
  const drillCount = feedback?.drills.length ?? 0;
  const hasOtherPrimaryAction = Boolean(feedback) || evaluation?.status === 'failed';
  if (!isSettled) {
    return <Button variant="secondary" label={t('status.leave')} onPress={navigation.goBack} />;
  }
  return (
    <ButtonRow>
      {response && (
        <Button
          variant={hasOtherPrimaryAction ? 'secondary' : 'primary'}
          icon={Mic}
          label={t('rerecord')}
          onPress={() =>
            navigation.navigate('RecordAnswer', {
              attemptId,
              questionId: response.questionId,
              referenceText: response.referenceText ?? undefined,
              followUpIndex: response.followUpIndex ?? undefined,
              isRerecording: true,
            })
          }
        />
      )}
      {drillCount > 0 && (
        <Button
          label={t('drill.start', {count: drillCount})}
          onPress={() => navigation.navigate('WordDrill', {attemptId, responseId})}
        />
      )}
      {feedback && drillCount === 0 && (
        <Button label={t('common:actions.done')} onPress={navigation.goBack} />
      )}
    </ButtonRow>
  );
}
