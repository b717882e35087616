import CreditCard from 'lucide-react-native/icons/credit-card';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSubscription} from '../../../api/subscription';
import {Notice} from '../../../components/molecules/Notice';
import {useManageSubscription} from '../../../hooks/useManageSubscription';
import {useServices} from '../../../services/ServicesContext';

/** Shown without a known plan too, because the store can be billing for one. */
export function CancellationCard(): ReactElement {
  const {t} = useTranslation('account');
  const {billing} = useServices();
  const {data: subscription} = useSubscription();
  const store = subscription?.store ?? billing.store;
  const manageAction = useManageSubscription(store);
  const isRenewing = subscription?.isAutoRenewing ?? false;
  return (
    <Notice
      tone={isRenewing ? 'warning' : 'neutral'}
      icon={CreditCard}
      title={t(isRenewing ? 'deletion.cancelTitle' : 'deletion.cancelTitleWithoutPlan')}
      message={t('deletion.cancelMessage', {steps: t(`deletion.cancelSteps.${store}`)})}
      action={manageAction}
    />
  );
}
