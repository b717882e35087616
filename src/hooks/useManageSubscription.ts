import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import type {ButtonAction} from '../components/atoms/Button';
import type {Store} from '../services/Billing';
import {useToast} from './useToast';

const MANAGEMENT_URLS: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

/** Returns the action that opens the subscriptions page of `store`. */
export function useManageSubscription(store: Store): ButtonAction {
  const {t} = useTranslation('account');
  const showToast = useToast();
  const storeName = t(`store.${store}`);
  return {
    label: t('subscription.manage', {store: storeName}),
    icon: ExternalLink,
    onPress: () =>
      Linking.openURL(MANAGEMENT_URLS[store]).catch(() =>
        showToast(t('subscription.openFailed', {store: storeName}), 'error'),
      ),
  };
}
