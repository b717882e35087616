import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRetryEvaluation} from '../../../api/evaluationMutations';
import type {EvaluationState} from '../../../api/evaluations';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import {getErrorCodeMessage} from '../../../i18n/errorMessages';
import type {ButtonAction} from '../../atoms/Button';
import {EmptyState} from '../../molecules/EmptyState';
import {EvaluationProgress} from './EvaluationProgress';

/** Sending the same file again would only repeat these refusals. */
const RECORDING_FAULT_CODES = [
  'recording_missing',
  'recording_too_long',
  'recording_too_short',
  'recording_unreadable',
];

type EvaluationStatusViewProps = {
  state: EvaluationState;
  kind: 'speaking' | 'writing';
  attemptId: string;
  responseId: string;
  /** Omits the placeholder cards, for use inside other content. */
  isCompact?: boolean;
};

/** Renders each state of an evaluation that has no result to show. */
export function EvaluationStatusView({
  state,
  kind,
  attemptId,
  responseId,
  isCompact = false,
}: EvaluationStatusViewProps): ReactElement {
  const {t} = useTranslation('feedback');
  const errorCode = state.errorCode ?? 'unknown_error';
  switch (state.phase) {
    case 'loading':
      return <EvaluationProgress isCompact={isCompact} />;
    case 'unsent':
      return <UnsentAnswer attemptId={attemptId} isCompact={isCompact} />;
    case 'scoring':
      return (
        <EvaluationProgress
          title={t(`status.scoring.${kind}`)}
          message={t('status.scoring.message')}
          isCompact={isCompact}
        />
      );
    case 'pending':
      return <DelayedEvaluation onCheckAgain={state.refetch} />;
    case 'refused':
      return <RefusedAnswer attemptId={attemptId} errorCode={errorCode} />;
    case 'error':
      return <LoadFailure errorCode={errorCode} onRetry={state.refetch} />;
    case 'finished':
      return <FailedEvaluation responseId={responseId} />;
  }
}

function UnsentAnswer({attemptId, isCompact}: {attemptId: string; isCompact: boolean}) {
  const {t} = useTranslation('feedback');
  const isOnline = useIsOnline();
  const {isRetrying} = useSyncStatus(attemptId);
  return isOnline && !isRetrying ? (
    <EvaluationProgress
      title={t('status.sending.title')}
      message={t('status.sending.message')}
      isCompact={isCompact}
    />
  ) : (
    <EmptyState
      illustration="offline"
      title={t('status.queued.title')}
      message={t('status.queued.message')}
    />
  );
}

function DelayedEvaluation({onCheckAgain}: {onCheckAgain: () => void}) {
  const {t} = useTranslation('feedback', {keyPrefix: 'status.pending'});
  return (
    <EmptyState
      illustration="pending"
      title={t('title')}
      message={t('message')}
      secondaryAction={createRetryAction(t('action'), onCheckAgain)}
    />
  );
}

function RefusedAnswer({attemptId, errorCode}: {attemptId: string; errorCode: string}) {
  const {t} = useTranslation('feedback', {keyPrefix: 'status.refused'});
  const {retry} = useSyncStatus(attemptId);
  return (
    <EmptyState
      illustration="error"
      title={t('title')}
      message={getErrorCodeMessage(errorCode)}
      secondaryAction={
        RECORDING_FAULT_CODES.includes(errorCode)
          ? undefined
          : createRetryAction(t('action'), retry)
      }
    />
  );
}

function LoadFailure({errorCode, onRetry}: {errorCode: string; onRetry: () => void}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      illustration={isOnline ? 'error' : 'offline'}
      title={t('states.error.title')}
      message={getErrorCodeMessage(errorCode)}
      action={createRetryAction(t('actions.retry'), onRetry)}
    />
  );
}

function FailedEvaluation({responseId}: {responseId: string}) {
  const {t} = useTranslation('feedback');
  const showErrorToast = useErrorToast();
  const retry = useRetryEvaluation(responseId);
  const retryEvaluation = () => retry.mutate(undefined, {onError: showErrorToast});
  return (
    <EmptyState
      illustration="error"
      title={t('status.failed.title')}
      message={t('status.failed.message')}
      action={{
        ...createRetryAction(t('status.failed.action'), retryEvaluation),
        isLoading: retry.isPending,
      }}
    />
  );
}

function createRetryAction(label: string, onPress: () => void): ButtonAction {
  return {label, icon: RotateCw, onPress};
}
