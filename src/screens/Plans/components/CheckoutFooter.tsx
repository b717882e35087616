import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getActivePlan, type Subscription} from '../../../api/subscription';
import {Button} from '../../../components/atoms/Button';
import {Text} from '../../../components/atoms/Text';
import {Notice} from '../../../components/molecules/Notice';
import type {PlanOffer} from '../../../services/Billing';
import {useServices} from '../../../services/ServicesContext';
import type {Checkout} from '../hooks/useCheckout';
import {MONTH_COUNTS_BY_PLAN} from '../planOffers';

type CheckoutFooterProps = {checkout: Checkout; offer: PlanOffer; subscription: Subscription};

export function CheckoutFooter({checkout, offer, subscription}: CheckoutFooterProps): ReactElement {
  const {t} = useTranslation('account');
  const {store} = useServices().billing;
  const activePlan = getActivePlan(subscription);
  const activeStore = activePlan === null ? null : subscription.store;
  const price = offer.displayPrice;
  // One store cannot replace the other's subscription, so the learner would pay twice.
  if (activeStore !== null && activeStore !== store) {
    return <Notice message={t('plans.otherStore', {store: t(`store.${activeStore}`)})} />;
  }
  return (
    <>
      <Button
        label={t(activePlan === null ? 'plans.purchase' : 'plans.switch', {price})}
        isLoading={checkout.isPurchasing}
        isDisabled={checkout.isRestoring || checkout.notice === 'pending'}
        onPress={() => checkout.purchasePlan(offer.plan)}
      />
      <Text variant="badge" weight="regular" color="textSecondary" align="center">
        {t('plans.renewal', {count: MONTH_COUNTS_BY_PLAN[offer.plan], store: t(`store.${store}`)})}
      </Text>
    </>
  );
}
