import {getActivePlan, type Subscription} from '../api/subscription';
import {i18n} from '../i18n';
import {formatDate} from './formatDate';

const t = i18n.getFixedT(null, 'account');

/** Returns the name of the learner's access, and a line about when it renews or ends. */
export function describeSubscription(subscription: Subscription): {title: string; detail: string} {
  const {status, accessLevel, expiresAt, isAutoRenewing} = subscription;
  const plan = getActivePlan(subscription);
  const date = expiresAt === null ? '' : formatDate(expiresAt);

  if (plan !== null) {
    const renewalKey = isAutoRenewing ? 'renews' : 'ends';
    const detailKey = status === 'grace' ? 'grace' : renewalKey;
    return {title: t(`planName.${plan}`), detail: t(`subscription.${detailKey}`, {date})};
  }
  if (accessLevel === 'full') {
    return {title: t('subscription.editor'), detail: t('subscription.editorDetail')};
  }
  return {
    title: t('subscription.free'),
    detail: status === 'expired' ? t('subscription.expired', {date}) : t('subscription.none'),
  };
}
