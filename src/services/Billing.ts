import type {Schemas} from '../api/types';

export type Plan = NonNullable<Schemas['SubscriptionView']['plan']>;
export type Store = NonNullable<Schemas['SubscriptionView']['store']>;

export interface PlanOffer {
  plan: Plan;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
  price: number;
  /** ISO 4217 code. */
  currency: string;
}

export interface StoreReceipt {
  store: Store;
  receipt: string;
}

export interface BillingAccount {
  userId: string;
  /** Sends `receipt` to the server. A transaction is finished only after this resolves. */
  verifyReceipt: (receipt: StoreReceipt) => Promise<void>;
  /** Receives the failures that no pending call can reject with. */
  onBackgroundError: (error: unknown) => void;
}

/** `pending` awaits a parent's approval or a slow payment method. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The number of restored purchases, unless the learner closed the store's password prompt. */
export type RestoreOutcome = number | 'cancelled';

/** What the store reports on this device. The server alone decides access. */
export interface BillingStatus {
  ownedPlan: Plan | null;
  pendingPlan: Plan | null;
}

export interface Billing {
  readonly store: Store;
  /**
   * Verifies transactions for `account`, including those that complete outside `purchasePlan`,
   * until the returned function is called. Purchases and restores need a connected account.
   */
  connectAccount(account: BillingAccount): () => void;
  listPlans(): Promise<PlanOffer[]>;
  purchasePlan(plan: Plan): Promise<PurchaseOutcome>;
  /** Verifies the store account's current purchases. */
  restorePurchases(): Promise<RestoreOutcome>;
  getStatus(): Promise<BillingStatus>;
}
