import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Notice} from '../../../components/molecules/Notice';
import {SeePlansButton} from '../../../components/molecules/SeePlansButton';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import {getErrorCodeMessage, getErrorMessage} from '../../../i18n/errorMessages';
import {sumValues} from '../../../utils/sumValues';

interface ResultNoticeProps {
  attemptId: string;
  result?: Schemas['AttemptResult'];
  /** Why the result could not be read. */
  error?: Error | null;
  onRetry?: () => void;
}

/** Gives the most pressing reason why the result is incomplete, if there is one. */
export function ResultNotice({
  attemptId,
  result,
  error,
  onRetry,
}: ResultNoticeProps): ReactElement | null {
  const {t} = useTranslation(['tests', 'common']);
  const isOnline = useIsOnline();
  const {isAttemptUnsent, unsentRecordingCount, refusalCode, retry} = useSyncStatus(attemptId);
  const sections = result?.sectionScores ?? [];
  const pendingCount = sumValues(sections.map(section => section.pendingCount));
  const failedCount = sumValues(sections.map(section => section.failedCount));
  const retryLabel = t('common:actions.retry');

  if (refusalCode !== null) {
    return (
      <>
        <Notice
          tone="error"
          title={t('results.notice.refused')}
          message={getErrorCodeMessage(refusalCode)}
          action={{label: retryLabel, onPress: retry}}
        />
        {refusalCode === 'plan_required' && <SeePlansButton />}
      </>
    );
  }
  if (error && onRetry && isOnline && !isAttemptUnsent) {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={{label: retryLabel, onPress: onRetry}}
      />
    );
  }

  if (result && unsentRecordingCount > 0) {
    return (
      <Notice
        icon={CloudUpload}
        message={t('results.notice.unsentRecordings', {count: unsentRecordingCount})}
      />
    );
  }
  if (pendingCount > 0) {
    return <Notice icon={Hourglass} message={t('results.notice.pending', {count: pendingCount})} />;
  }
  return failedCount > 0 ? (
    <Notice tone="warning" message={t('results.notice.failed', {count: failedCount})} />
  ) : null;
}
