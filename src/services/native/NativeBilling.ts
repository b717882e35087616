import {Platform} from 'react-native';
import {
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  type PurchaseState,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';

import type {
  Billing,
  BillingAccount,
  BillingStatus,
  Plan,
  PlanOffer,
  PurchaseOutcome,
  RestoreOutcome,
  Store,
} from '../Billing';
import {getNativeErrorCode} from './nativeErrorCode';
import {
  createGooglePlayRequest,
  fetchPlanOffers,
  findPlan,
  PRODUCT_IDS_BY_PLAN,
} from './storeProducts';

/** The stores report a cancellation and a deferred payment as errors. */
async function convertPurchaseError(error: unknown): Promise<PurchaseOutcome> {
  const code = getNativeErrorCode(error);
  if (code === ErrorCode.UserCancelled) {
    return 'cancelled';
  }
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) {
    return 'pending';
  }
  throw new Error(`Purchase failed with code=${String(code)}`);
}

/** Always false for an App Store purchase, which can be finished repeatedly. */
function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

export class NativeBilling implements Billing {
  readonly store: Store = Platform.OS === 'ios' ? 'app_store' : 'google_play';

  private account: BillingAccount | null = null;
  private settlePurchase: ((outcome: Promise<PurchaseOutcome>) => void) | null = null;

  connectAccount(account: BillingAccount): () => void {
    this.account = account;
    const reportOutcome = (outcome: Promise<PurchaseOutcome>) =>
      this.settlePurchase ? this.settlePurchase(outcome) : outcome.catch(account.onBackgroundError);

    const subscriptions = [
      // StoreKit answers a repeated purchase with the unfinished transaction, a duplicate.
      purchaseUpdatedListener(purchase => reportOutcome(this.completePurchase(purchase)), {
        dedupeTransactionIOS: false,
      }),
      purchaseErrorListener(error => reportOutcome(convertPurchaseError(error))),
    ];
    this.completeInterruptedPurchases().catch(account.onBackgroundError);

    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      this.account = null;
    };
  }

  async listPlans(): Promise<PlanOffer[]> {
    await initConnection();
    return fetchPlanOffers();
  }

  async purchasePlan(plan: Plan): Promise<PurchaseOutcome> {
    const {userId} = this.getAccount();
    await initConnection();
    const request =
      this.store === 'app_store'
        ? {apple: {sku: PRODUCT_IDS_BY_PLAN[plan], appAccountToken: userId}}
        : {google: await createGooglePlayRequest(plan, userId)};
    try {
      // The outcome arrives through the listeners, not as the result of `requestPurchase`.
      return await new Promise<PurchaseOutcome>((resolve, reject) => {
        this.settlePurchase = resolve;
        requestPurchase({type: 'subs', request}).catch(error =>
          convertPurchaseError(error).then(resolve, reject),
        );
      });
    } finally {
      this.settlePurchase = null;
    }
  }

  async restorePurchases(): Promise<RestoreOutcome> {
    await initConnection();
    try {
      await restorePurchases();
    } catch (error) {
      if (getNativeErrorCode(error) === ErrorCode.UserCancelled) {
        return 'cancelled';
      }
      throw error;
    }
    const purchases = await getAvailablePurchases();
    const outcomes = await Promise.all(purchases.map(purchase => this.completePurchase(purchase)));
    return outcomes.filter(outcome => outcome === 'purchased').length;
  }

  async getStatus(): Promise<BillingStatus> {
    await initConnection();
    const purchases = await getAvailablePurchases();
    const findPlanInState = (state: PurchaseState) =>
      findPlan(purchases.find(purchase => purchase.purchaseState === state)?.productId);
    return {ownedPlan: findPlanInState('purchased'), pendingPlan: findPlanInState('pending')};
  }

  private getAccount(): BillingAccount {
    if (this.account === null) {
      throw new Error('connectAccount has not been called');
    }
    return this.account;
  }

  /** On connection, the library emits no event for a purchase whose verification failed earlier. */
  private async completeInterruptedPurchases(): Promise<void> {
    await initConnection();
    const purchases = await (this.store === 'app_store'
      ? getPendingTransactionsIOS()
      : getAvailablePurchases());
    const unfinishedPurchases = purchases.filter(purchase => !isAcknowledged(purchase));
    await Promise.all(unfinishedPurchases.map(purchase => this.completePurchase(purchase)));
  }

  private async completePurchase(purchase: Purchase): Promise<PurchaseOutcome> {
    if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) {
      return 'pending';
    }
    const account = this.getAccount();
    await account.verifyReceipt({store: this.store, receipt: purchase.purchaseToken});
    if (!isAcknowledged(purchase)) {
      // The plan is already active, so a failure to finish does not fail the purchase.
      await finishTransaction({purchase, isConsumable: false}).catch(account.onBackgroundError);
    }
    return 'purchased';
  }
}
