import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/molecules/Notice';

const TONES_BY_NOTICE = {
  pending: 'info',
  cancelled: 'neutral',
  failed: 'error',
  unconfirmed: 'warning',
  otherAccount: 'error',
  restorable: 'info',
  nothingToRestore: 'neutral',
  restoreFailed: 'error',
} as const;

export type CheckoutNoticeName = keyof typeof TONES_BY_NOTICE;

export function CheckoutNotice({name}: {name: CheckoutNoticeName}): ReactElement {
  const {t} = useTranslation('account');
  return (
    <Notice
      tone={TONES_BY_NOTICE[name]}
      title={t(`plans.notices.${name}.title`)}
      message={t(`plans.notices.${name}.message`)}
    />
  );
}
