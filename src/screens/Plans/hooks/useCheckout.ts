import {useState} from 'react';

import {ApiError, getErrorCode} from '../../../api/errors';
import {useBillingStatus, usePurchasePlan, useRestorePurchases} from '../../../api/subscription';
import type {BillingStatus, Plan} from '../../../services/Billing';
import type {CheckoutNoticeName} from '../components/CheckoutNotice';
import {useCheckoutCompletion} from './useCheckoutCompletion';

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
  const {completePurchase, completeRestore} = useCheckoutCompletion(itemId);
  const {data: billingStatus} = useBillingStatus();
  const purchase = usePurchasePlan();
  const restore = useRestorePurchases();
  const [notice, setNotice] = useState<CheckoutNoticeName | null>(null);
  const isBusy = purchase.isPending || restore.isPending;

  function purchasePlan(plan: Plan) {
    setNotice(null);
    purchase.mutate(plan, {
      onSuccess: outcome => setNotice(outcome === 'purchased' ? completePurchase(plan) : outcome),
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
      onSuccess: outcome => setNotice(outcome === 'cancelled' ? null : completeRestore(outcome)),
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
