import {
  fetchProducts,
  getAvailablePurchases,
  type ProductSubscription,
  type RequestSubscriptionAndroidProps,
} from 'react-native-iap';

import type {Plan, PlanOffer} from '../Billing';

/** The same in both stores. */
export const PRODUCT_IDS_BY_PLAN: Record<Plan, string> = {
  FULL_1Y: 'speakbound.full_1y',
  FULL_6M: 'speakbound.full_6m',
  BASIC_1Y: 'speakbound.basic_1y',
};

const PLANS = Object.keys(PRODUCT_IDS_BY_PLAN) as Plan[];

export function findPlan(productId: string | undefined): Plan | null {
  return PLANS.find(plan => PRODUCT_IDS_BY_PLAN[plan] === productId) ?? null;
}

async function fetchSubscriptions(skus: string[]): Promise<ProductSubscription[]> {
  const products = (await fetchProducts({skus, type: 'subs'})) ?? [];
  return products.filter(product => product.type === 'subs');
}

/** Omits a plan that the store does not sell in the buyer's country. */
export async function fetchPlanOffers(): Promise<PlanOffer[]> {
  const products = await fetchSubscriptions(Object.values(PRODUCT_IDS_BY_PLAN));
  return PLANS.flatMap(plan => {
    const product = products.find(({id}) => id === PRODUCT_IDS_BY_PLAN[plan]);
    return product?.price
      ? {plan, displayPrice: product.displayPrice, price: product.price, currency: product.currency}
      : [];
  });
}

export async function createGooglePlayRequest(
  plan: Plan,
  userId: string,
): Promise<RequestSubscriptionAndroidProps> {
  const sku = PRODUCT_IDS_BY_PLAN[plan];
  const [product] = await fetchSubscriptions([sku]);
  const offerToken = product?.subscriptionOffers?.[0]?.offerTokenAndroid;
  if (!offerToken) {
    throw new Error(`Google Play has no offer for sku=${sku}`);
  }
  const purchases = await getAvailablePurchases();
  const currentPurchase = purchases.find(
    ({purchaseState, productId}) => purchaseState === 'purchased' && productId !== sku,
  );
  return {
    skus: [sku],
    obfuscatedAccountId: userId,
    subscriptionOffers: [{sku, offerToken}],
    // Without these, Google Play bills for both subscriptions.
    ...(currentPurchase && {
      purchaseToken: currentPurchase.purchaseToken,
      subscriptionProductReplacementParams: {
        oldProductId: currentPurchase.productId,
        replacementMode: plan === 'BASIC_1Y' ? 'deferred' : 'charge-full-price',
      },
    }),
  };
}
