import {getActivePlan, type Subscription} from '../../api/subscription';
import type {Plan, PlanOffer} from '../../services/Billing';

export const MONTH_COUNTS_BY_PLAN: Record<Plan, number> = {FULL_1Y: 12, FULL_6M: 6, BASIC_1Y: 12};

export function isFullPlan(plan: Plan): boolean {
  return plan !== 'BASIC_1Y';
}

function getMonthlyPrice({plan, price}: PlanOffer): number {
  return price / MONTH_COUNTS_BY_PLAN[plan];
}

export function formatMonthlyPrice(offer: PlanOffer): string {
  const format = new Intl.NumberFormat(undefined, {style: 'currency', currency: offer.currency});
  return format.format(getMonthlyPrice(offer));
}

/** Returns the Full plan with the lowest monthly price, if there is more than one to compare. */
export function findBestValuePlan(offers: PlanOffer[]): Plan | null {
  const [cheapest, next] = offers
    .filter(offer => isFullPlan(offer.plan))
    .sort((first, second) => getMonthlyPrice(first) - getMonthlyPrice(second));
  return cheapest && next ? cheapest.plan : null;
}

/** Without a `selectedPlan`, offers an upgrade to Basic subscribers whose payment is not overdue. */
export function findSelectedOffer(
  offers: PlanOffer[],
  selectedPlan: Plan | null,
  subscription: Subscription,
): PlanOffer | undefined {
  const canUpgrade = subscription.accessLevel === 'basic' && subscription.status === 'active';
  const plan = selectedPlan ?? (canUpgrade ? null : getActivePlan(subscription));
  return offers.find(offer => offer.plan === plan) ?? offers[0];
}
