import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/atoms/Badge';
import {Illustration} from '../../../components/atoms/Illustration';
import {Column} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import type {LocalAttempt} from '../../../store/localAttempt';
import {joinDetails} from '../../../utils/joinDetails';

/** Takes the score's place until the server has scored the attempt. */
export function UnsentSummary({attempt}: {attempt: LocalAttempt}): ReactElement {
  const {t} = useTranslation('tests', {keyPrefix: 'results.unsent'});
  const {unsentRecordingCount, refusalCode} = useSyncStatus(attempt.id);
  const isOnline = useIsOnline();
  const unsentAnswerCount = Object.values(attempt.answers).filter(
    answer => !answer.isConfirmed,
  ).length;
  const details = joinDetails(
    unsentAnswerCount > 0 && t('answerCount', {count: unsentAnswerCount}),
    unsentRecordingCount > 0 && t('recordingCount', {count: unsentRecordingCount}),
  );
  return (
    <>
      <Illustration name={isOnline ? 'pending' : 'offline'} />
      <Column aria-live="polite" gap="xs">
        <Text variant="heading" align="center">
          {t(isOnline && refusalCode === null ? 'sending' : 'offline')}
        </Text>
        {refusalCode === null && (
          <Text color="textSecondary" align="center">
            {t(isOnline ? 'sendingMessage' : 'offlineMessage')}
          </Text>
        )}
      </Column>
      {details !== '' && <Badge icon={CloudUpload} label={t('waiting', {details})} />}
    </>
  );
}
