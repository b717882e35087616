import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useCardPull} from '../api/cardProgress';
import {useProfile} from '../api/profile';
import {OfflineBanner} from '../components/organisms/OfflineBanner';
import {useIsOnline} from '../hooks/useIsOnline';
import {useToast} from '../hooks/useToast';
import {RootNavigator} from '../navigation/RootNavigator';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {rescheduleReminder} from '../store/reminderThunks';
import {selectIsSignedIn} from '../store/sessionSlice';
import {selectHasWriteFailed} from '../store/storageStatusSlice';
import {StartupView} from './StartupView';
import {useBillingConnection} from './useBillingConnection';
import {useSync} from './useSync';

export function AppContent(): ReactElement {
  const isOnline = useIsOnline();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  useWriteFailureToast();
  return (
    <OfflineBanner isOffline={!isOnline}>
      {isSignedIn ? <SignedInContent /> : <RootNavigator flow="signedOut" />}
    </OfflineBanner>
  );
}

function SignedInContent() {
  const dispatch = useAppDispatch();
  const {data: profile, error, refetch} = useProfile();
  useSync();
  useCardPull();
  useBillingConnection();
  useEffect(() => dispatch(rescheduleReminder()), [dispatch]);
  if (profile === undefined) {
    return <StartupView error={error} onRetry={refetch} />;
  }
  return <RootNavigator flow={profile.goal === null ? 'onboarding' : 'app'} />;
}

function useWriteFailureToast(): void {
  const {t} = useTranslation('offline');
  const showToast = useToast();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  useEffect(() => {
    if (hasWriteFailed) {
      showToast(t('writeFailed'), 'error');
    }
  }, [hasWriteFailed, showToast, t]);
}
