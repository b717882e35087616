import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRetryEvaluation} from '../../../api/evaluationMutations';
import type {EvaluationState} from '../../../api/evaluations';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import {useToast} from '../../../hooks/useToast';
import {getErrorCodeMessage, getErrorMessage} from '../../../i18n/errorMessages';
import {EmptyState} from '../../molecules/EmptyState';
import {EvaluationProgress} from './EvaluationProgress';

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
  const {t} = useTranslation(['feedback', 'common']);
  const isOnline = useIsOnline();
  const syncStatus = useSyncStatus(attemptId);
  const errorMessage = getErrorCodeMessage(state.errorCode ?? 'unknown_error');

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
      return (
        <EmptyState
          illustration="pending"
          title={t('status.pending.title')}
          message={t('status.pending.message')}
          secondaryAction={{
            label: t('status.pending.action'),
            icon: RotateCw,
            onPress: state.refetch,
          }}
        />
      );
    case 'refused':
      return (
        <EmptyState
          illustration="error"
          title={t('status.refused.title')}
          message={errorMessage}
          secondaryAction={{
            label: t('status.refused.action'),
            icon: RotateCw,
            onPress: syncStatus.retry,
          }}
        />
      );
    case 'error':
      return (
        <EmptyState
          illustration={isOnline ? 'error' : 'offline'}
          title={t('common:states.error.title')}
          message={errorMessage}
          action={{label: t('common:actions.retry'), icon: RotateCw, onPress: state.refetch}}
        />
      );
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

function FailedEvaluation({responseId}: {responseId: string}) {
  const {t} = useTranslation('feedback');
  const showToast = useToast();
  const retry = useRetryEvaluation(responseId);

  function retryEvaluation() {
    retry.mutate(undefined, {onError: error => showToast(getErrorMessage(error), 'error')});
  }

  return (
    <EmptyState
      illustration="error"
      title={t('status.failed.title')}
      message={t('status.failed.message')}
      action={{
        label: t('status.failed.action'),
        icon: RotateCw,
        isLoading: retry.isPending,
        onPress: retryEvaluation,
      }}
    />
  );
}
