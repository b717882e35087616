import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Notice} from '../../../components/molecules/Notice';

type CorrectionNoticeProps = {
  status: Schemas['EvaluationView']['correctionStatus'];
  onCheckAgain?: () => void;
};

export function CorrectionNotice({
  status,
  onCheckAgain,
}: CorrectionNoticeProps): ReactElement | null {
  const {t} = useTranslation('feedback');
  if (status === 'pending') {
    return (
      <Notice
        icon={Hourglass}
        message={t('correction.pending')}
        action={onCheckAgain && {label: t('status.pending.action'), onPress: onCheckAgain}}
      />
    );
  }
  if (status === 'rejected' || status === 'failed') {
    return (
      <Notice
        tone="warning"
        title={t(`correction.${status}.title`)}
        message={t(`correction.${status}.message`)}
      />
    );
  }
  return null;
}
