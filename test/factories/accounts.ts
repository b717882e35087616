import type {Schemas} from '../../src/api/types';

export function createProfile(overrides = {}): Schemas['ProfileView'] {
  return {
    userId: 'user-1',
    email: 'mina@example.com',
    hasPassword: true,
    goal: 'ielts',
    translationLang: 'es',
    examDate: null,
    targetScore: null,
    isEditor: false,
    createdAt: '2027-01-04T12:00:00Z',
    ...overrides,
  };
}

/** An active `plan`, or no subscription if `plan` is null. */
export function createSubscription(plan = null, overrides = {}): Schemas['SubscriptionView'] {
  if (plan === null) {
    return {
      status: 'none',
      accessLevel: 'free',
      plan,
      store: null,
      expiresAt: null,
      isAutoRenewing: false,
    };
  }
  return {
    status: 'active',
    accessLevel: plan === 'BASIC_1Y' ? 'basic' : 'full',
    plan,
    store: 'app_store',
    expiresAt: '2099-07-04T12:00:00Z',
    isAutoRenewing: true,
    ...overrides,
  };
}
