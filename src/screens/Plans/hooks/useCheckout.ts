import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ApiError, getErrorCode} from '../../../api/errors';
import {
  getActivePlan,
  type Subscription,
  subscriptionKeys,
  useBillingStatus,
  usePurchasePlan,
  useRestorePurchases,
} from '../../../api/subscription';
import {useToast} from '../../../hooks/useToast';
import type {BillingStatus, Plan, PurchaseOutcome} from '../../../services/Billing';
import type {CheckoutNoticeName} from '../components/CheckoutNotice';
import {useOpenUnlockedItem} from './useOpenUnlockedItem';

export interface Checkout {
  notice: CheckoutNoticeName | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  purchasePlan: (plan: Plan) => void;
  restorePurchases: () => void;
  /** Removes the outcome of the last request, except that a payment is pending or unconfirmed. */
  clearNotice: () => void;
}

export function useCheckout(activePlan: Plan | null, itemId: string | undefined): Checkout {
  const {t} = useTranslation('account');
  const queryClient = useQueryClient();
  const showToast = useToast();
  const openUnlockedItem = useOpenUnlockedItem(itemId);
  const {data: billingStatus} = useBillingStatus();
  const purchase = usePurchasePlan();
  const restore = useRestorePurchases();
  const [notice, setNotice] = useState<CheckoutNoticeName | null>(null);
  const isBusy = purchase.isPending || restore.isPending;

  /** `activePlan` is from the render before the server verified the receipt. */
  function getVerifiedPlan() {
    const subscription = queryClient.getQueryData<Subscription>(subscriptionKeys.status);
    return subscription ? getActivePlan(subscription) : null;
  }

  function finishCheckout(message: string) {
    showToast(message, 'success');
    void openUnlockedItem();
  }

  function handlePurchaseOutcome(outcome: PurchaseOutcome, plan: Plan) {
    if (outcome !== 'purchased') {
      setNotice(outcome);
    } else if (getVerifiedPlan() === null) {
      setNotice('unconfirmed');
    } else {
      finishCheckout(t(getVerifiedPlan() === plan ? 'plans.purchased' : 'plans.changeScheduled'));
    }
  }

  function purchasePlan(plan: Plan) {
    setNotice(null);
    purchase.mutate(plan, {
      onSuccess: handlePurchaseOutcome,
      // An ApiError means that the store has charged and only the verification failed.
      onError: error =>
        setNotice(getErrorNotice(error, error instanceof ApiError ? 'unconfirmed' : 'failed')),
    });
  }

  function restorePurchases() {
    if (isBusy) {
      return;
    }
    setNotice(null);
    restore.mutate(undefined, {
      onSuccess: count =>
        count > 0 && getVerifiedPlan() !== null
          ? finishCheckout(t('plans.restored'))
          : setNotice('nothingToRestore'),
      onError: error => setNotice(getErrorNotice(error, 'restoreFailed')),
    });
  }

  function clearNotice() {
    if (notice !== 'pending' && notice !== 'unconfirmed') {
      setNotice(null);
    }
  }

  const isPaymentApproved = notice === 'pending' && activePlan === purchase.variables;
  return {
    notice:
      isBusy || isPaymentApproved ? null : (notice ?? getStoreNotice(billingStatus, activePlan)),
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    purchasePlan,
    restorePurchases,
    clearNotice,
  };
}

function getErrorNotice(error: Error, defaultNotice: CheckoutNoticeName): CheckoutNoticeName {
  return getErrorCode(error) === 'purchase_owner_mismatch' ? 'otherAccount' : defaultNotice;
}

function getStoreNotice(status: BillingStatus | undefined, activePlan: Plan | null) {
  if (status?.pendingPlan) {
    return 'pending';
  }
  return status?.ownedPlan && activePlan === null ? 'restorable' : null;
}
