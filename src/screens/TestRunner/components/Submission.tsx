import {StackActions} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/molecules/EmptyState';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAudioDevice} from '../../../hooks/useAudioDevice';
import {useLatestCallback} from '../../../hooks/useLatestCallback';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {useToast} from '../../../hooks/useToast';
import {submitAttempt} from '../../../store/attemptsSlice';
import {useAppDispatch} from '../../../store/hooks';

interface SubmissionProps {
  attemptId: string;
  hasTimedOut: boolean;
}

/** Submits the attempt and replaces the runner with Results. */
export function Submission({attemptId, hasTimedOut}: SubmissionProps): ReactElement {
  const {t} = useTranslation('tests');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isRecording = useStoreValue(useAudioDevice(), state => state.isRecording);

  const submitAndShowResults = useLatestCallback(() => {
    dispatch(submitAttempt({attemptId}));
    navigation.dispatch(StackActions.replace('Results', {attemptId}));
    if (hasTimedOut) {
      showToast(t('runner.submittedOnTimeout'), 'info');
    }
  });

  // A recording that the deadline cut short must be part of the submission. It is saved a few
  // microtasks after the device reports that it has stopped, hence the timeout.
  useEffect(() => {
    const timeout = isRecording ? undefined : setTimeout(submitAndShowResults, 0);
    return () => clearTimeout(timeout);
  }, [isRecording, submitAndShowResults]);

  return (
    <StackScreen backIcon="none">
      <EmptyState illustration="pending" title={t('runner.submitting')} />
    </StackScreen>
  );
}
