import Lock from 'lucide-react-native/icons/lock';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCatalogue} from '../../api/content';
import {
  getActivePlan,
  type Subscription,
  usePlanOffers,
  useSubscription,
} from '../../api/subscription';
import {HeroHeadline} from '../../components/atoms/HeroHeadline';
import {Column} from '../../components/atoms/Layout';
import {Text} from '../../components/atoms/Text';
import {TextButton} from '../../components/atoms/TextButton';
import {LegalLinks} from '../../components/molecules/LegalLinks';
import {Notice} from '../../components/molecules/Notice';
import {QueryFallback} from '../../components/organisms/QueryView';
import {StackScreen} from '../../components/templates/StackScreen';
import {useWindowClass} from '../../hooks/useWindowClass';
import type {RootScreenProps} from '../../navigation/types';
import type {Plan} from '../../services/Billing';
import {describeSubscription} from '../../utils/describeSubscription';
import {CheckoutFooter} from './components/CheckoutFooter';
import {CheckoutNotice, type CheckoutNoticeName} from './components/CheckoutNotice';
import {CurrentPlanCard} from './components/CurrentPlanCard';
import {PlanBenefits} from './components/PlanBenefits';
import {PlanList} from './components/PlanList';
import {PlanSkeletons} from './components/PlanSkeletons';
import {useCheckout} from './hooks/useCheckout';
import {findSelectedOffer, isFullPlan} from './planOffers';

export function PlansScreen({route}: RootScreenProps<'Plans'>): ReactElement {
  const subscriptionQuery = useSubscription();
  // Nothing is sold until the current plan is known, because the learner could pay twice.
  if (subscriptionQuery.data === undefined) {
    return (
      <StackScreen surface="hero" backIcon="close">
        <QueryFallback query={subscriptionQuery} skeleton={<PlanSkeletons />} />
      </StackScreen>
    );
  }
  return <PlansContent subscription={subscriptionQuery.data} itemId={route.params?.itemId} />;
}

function PlansContent({subscription, itemId}: {subscription: Subscription; itemId?: string}) {
  const {t} = useTranslation('account');
  const {isShort} = useWindowClass();
  const [selectedPlan, setSelectedPlan] = useState<Plan | null>(null);
  const activePlan = getActivePlan(subscription);
  const checkout = useCheckout(activePlan, itemId);
  const offer = findSelectedOffer(usePlanOffers().data ?? [], selectedPlan, subscription);
  const headlineKey = subscription.status === 'grace' ? 'grace' : subscription.accessLevel;
  const notice = useFooterNotice(checkout.notice, offer?.plan, itemId);
  const isOfferNew = offer !== undefined && offer.plan !== activePlan;
  const benefits = <PlanBenefits plan={offer?.plan ?? 'FULL_1Y'} />;

  function selectPlan(plan: Plan) {
    setSelectedPlan(plan);
    checkout.clearNotice();
  }

  return (
    <StackScreen
      surface="hero"
      backIcon="close"
      actions={
        <TextButton
          label={t(checkout.isRestoring ? 'plans.restoring' : 'plans.restore')}
          onPress={checkout.restorePurchases}
        />
      }
      footer={
        (notice !== null || isOfferNew) && (
          <>
            {notice}
            {isOfferNew && (
              <CheckoutFooter checkout={checkout} offer={offer} subscription={subscription} />
            )}
          </>
        )
      }
    >
      <HeroHeadline {...t(`plans.headline.${headlineKey}`, {returnObjects: true})} />
      {activePlan !== null && <CurrentPlanCard subscription={subscription} />}
      {!isShort && benefits}
      <PlanList activePlan={activePlan} selectedPlan={offer?.plan} onSelect={selectPlan} />
      {/* On a short phone the benefits would otherwise push the prices out of view. */}
      {isShort && benefits}
      {activePlan === null && notice === null && (
        <Text variant="caption" color="textSecondary" align="center">
          {describeSubscription(subscription).detail}
        </Text>
      )}
      <Column flex={1} />
      <LegalLinks />
    </StackScreen>
  );
}

/** Returns the checkout's notice, or else a warning if `plan` would not unlock `itemId`. */
function useFooterNotice(
  name: CheckoutNoticeName | null,
  plan: Plan | undefined,
  itemId: string | undefined,
): ReactElement | null {
  const {t} = useTranslation('account');
  const item = useCatalogue().data?.find(({id}) => id === itemId);
  if (name !== null) {
    return <CheckoutNotice name={name} />;
  }
  if (item?.tier === 'full' && plan !== undefined && !isFullPlan(plan)) {
    return (
      <Notice tone="warning" icon={Lock} message={t('plans.needsFullPlan', {title: item.title})} />
    );
  }
  return null;
}
