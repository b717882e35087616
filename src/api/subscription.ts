import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  BillingStatus,
  Plan,
  PlanOffer,
  PurchaseOutcome,
  RestoreOutcome,
  StoreReceipt,
} from '../services/Billing';
import {useServices} from '../services/ServicesContext';
import {type ApiClient, useApiClient} from './client';
import type {Schemas} from './types';

export type Subscription = Schemas['SubscriptionView'];

export const subscriptionKeys = {
  status: ['subscription'],
  offers: ['billing', 'offers'],
  billingStatus: ['billing', 'status'],
};

export function getActivePlan({status, plan}: Subscription): Plan | null {
  return status === 'active' || status === 'grace' ? plan : null;
}

/** Ends a cached plan at `expiresAt`, because offline the server cannot report the expiry. */
function applyExpiry(subscription: Subscription, now: number): Subscription {
  const hasExpired = subscription.expiresAt !== null && Date.parse(subscription.expiresAt) <= now;
  return hasExpired && getActivePlan(subscription) !== null
    ? {...subscription, status: 'expired', accessLevel: 'free'}
    : subscription;
}

export function useSubscription(): UseQueryResult<Subscription> {
  const api = useApiClient();
  return useQuery({
    queryKey: subscriptionKeys.status,
    queryFn: () => api.get('/subscriptions/status'),
    select: subscription => applyExpiry(subscription, Date.now()),
  });
}

export async function verifyReceipt(
  api: ApiClient,
  queryClient: QueryClient,
  receipt: StoreReceipt,
): Promise<void> {
  const subscription = await api.post('/subscriptions/verify', {body: receipt});
  queryClient.setQueryData(subscriptionKeys.status, subscription);
  // Any query can hold a lock flag or a refusal from before the purchase.
  void queryClient.invalidateQueries({
    predicate: query => query.queryKey[0] !== subscriptionKeys.status[0],
  });
}

export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const {billing} = useServices();
  return useQuery({
    queryKey: subscriptionKeys.offers,
    queryFn: () => billing.listPlans(),
    meta: {isPersisted: false},
  });
}

export function useBillingStatus(): UseQueryResult<BillingStatus> {
  const {billing} = useServices();
  return useQuery({
    queryKey: subscriptionKeys.billingStatus,
    queryFn: () => billing.getStatus(),
    staleTime: 0,
    meta: {isPersisted: false},
  });
}

export function usePurchasePlan(): UseMutationResult<PurchaseOutcome, Error, Plan> {
  const {billing} = useServices();
  return useMutation({mutationFn: plan => billing.purchasePlan(plan)});
}

export function useRestorePurchases(): UseMutationResult<RestoreOutcome, Error, void> {
  const {billing} = useServices();
  return useMutation({mutationFn: () => billing.restorePurchases()});
}
