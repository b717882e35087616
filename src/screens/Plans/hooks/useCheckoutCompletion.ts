import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import {getActivePlan, type Subscription, subscriptionKeys} from '../../../api/subscription';
import {useToast} from '../../../hooks/useToast';
import type {Plan} from '../../../services/Billing';
import type {CheckoutNoticeName} from '../components/CheckoutNotice';
import {useOpenUnlockedItem} from './useOpenUnlockedItem';

/** Each function returns the notice to show, or null if the learner now has a plan. */
interface CheckoutCompletion {
  completePurchase: (plan: Plan) => CheckoutNoticeName | null;
  completeRestore: (restoredCount: number) => CheckoutNoticeName | null;
}

/** Checks the store's result against the plan that the server verified, then opens `itemId`. */
export function useCheckoutCompletion(itemId: string | undefined): CheckoutCompletion {
  const {t} = useTranslation('account');
  const queryClient = useQueryClient();
  const showToast = useToast();
  const openUnlockedItem = useOpenUnlockedItem(itemId);

  /** Reads the cache, because the caller's render is from before the verification. */
  function getVerifiedPlan() {
    const subscription = queryClient.getQueryData<Subscription>(subscriptionKeys.status);
    return subscription ? getActivePlan(subscription) : null;
  }

  function completePurchase(plan: Plan) {
    const verifiedPlan = getVerifiedPlan();
    if (verifiedPlan === null) {
      return 'unconfirmed';
    }
    if (verifiedPlan !== plan) {
      showToast(t('plans.changeScheduled'));
    } else if (itemId !== undefined) {
      showToast(t('plans.purchased'));
    } else {
      // The screen stays open and shows the new plan, which a toast would cover.
      AccessibilityInfo.announceForAccessibility(t('plans.purchased'));
    }
    void openUnlockedItem();
    return null;
  }

  function completeRestore(restoredCount: number) {
    if (restoredCount === 0 || getVerifiedPlan() === null) {
      return 'nothingToRestore';
    }
    showToast(t('plans.restored'));
    void openUnlockedItem();
    return null;
  }

  return {completePurchase, completeRestore};
}
