import type {
  Billing,
  BillingAccount,
  BillingStatus,
  Plan,
  PlanOffer,
  PurchaseOutcome,
  RestoreOutcome,
} from '../../src/services/Billing';
import type {KeyValueStore} from '../../src/services/KeyValueStore';

/** Set this key to `pending`, `cancelled`, `failed` or `unavailable` to simulate that outcome. */
export const BILLING_SCENARIO_KEY = 'sandbox/billingScenario';

const OFFERS: PlanOffer[] = [
  {plan: 'FULL_1Y', displayPrice: '$59.99', price: 59.99, currency: 'USD'},
  {plan: 'FULL_6M', displayPrice: '$39.99', price: 39.99, currency: 'USD'},
  {plan: 'BASIC_1Y', displayPrice: '$29.99', price: 29.99, currency: 'USD'},
];

interface SandboxPurchase {
  plan: Plan;
  receipt: string;
}

/** A store that charges nothing. Only the server's development entry accepts its receipts. */
export class FakeBilling implements Billing {
  readonly store = 'app_store';

  private readonly keyValueStore: KeyValueStore;
  private account: BillingAccount | null = null;
  private pendingPlan: Plan | null = null;

  constructor(keyValueStore: KeyValueStore) {
    this.keyValueStore = keyValueStore;
  }

  connectAccount(account: BillingAccount): () => void {
    this.account = account;
    return () => {
      this.account = null;
    };
  }

  async listPlans(): Promise<PlanOffer[]> {
    if ((await this.keyValueStore.getItem(BILLING_SCENARIO_KEY)) === 'unavailable') {
      throw new Error('Simulated store outage');
    }
    return OFFERS;
  }

  async purchasePlan(plan: Plan): Promise<PurchaseOutcome> {
    const scenario = await this.keyValueStore.getItem(BILLING_SCENARIO_KEY);
    this.pendingPlan = scenario === 'pending' ? plan : null;
    if (scenario === 'failed') {
      throw new Error('Simulated payment failure');
    }
    if (scenario === 'pending' || scenario === 'cancelled') {
      return scenario;
    }
    const {userId, verifyReceipt} = this.getAccount();
    const receipt = `sandbox:${plan}:${userId}:${Date.now()}`;
    await this.keyValueStore.setItem(this.getPurchaseKey(), JSON.stringify({plan, receipt}));
    await verifyReceipt({store: this.store, receipt});
    return 'purchased';
  }

  async restorePurchases(): Promise<RestoreOutcome> {
    if ((await this.keyValueStore.getItem(BILLING_SCENARIO_KEY)) === 'cancelled') {
      return 'cancelled';
    }
    const purchase = await this.readPurchase();
    if (purchase === null) {
      return 0;
    }
    await this.getAccount().verifyReceipt({store: this.store, receipt: purchase.receipt});
    return 1;
  }

  async getStatus(): Promise<BillingStatus> {
    const purchase = await this.readPurchase();
    return {ownedPlan: purchase?.plan ?? null, pendingPlan: this.pendingPlan};
  }

  private getAccount(): BillingAccount {
    if (this.account === null) {
      throw new Error('connectAccount has not been called');
    }
    return this.account;
  }

  private getPurchaseKey(): string {
    return `sandbox/purchases/${this.getAccount().userId}`;
  }

  private async readPurchase(): Promise<SandboxPurchase | null> {
    const json = await this.keyValueStore.getItem(this.getPurchaseKey());
    return json === null ? null : (JSON.parse(json) as SandboxPurchase);
  }
}
