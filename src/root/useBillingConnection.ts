import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useApiClient} from '../api/client';
import {verifyReceipt} from '../api/subscription';
import {useServices} from '../services/ServicesContext';
import {useAppSelector} from '../store/hooks';
import {selectUserId} from '../store/sessionSlice';

/** Sends the store's transactions to the server for as long as an account is signed in. */
export function useBillingConnection(): void {
  const {billing, crashReporter} = useServices();
  const api = useApiClient();
  const queryClient = useQueryClient();
  const userId = useAppSelector(selectUserId);

  useEffect(() => {
    if (userId === null) {
      return undefined;
    }
    return billing.connectAccount({
      userId,
      verifyReceipt: receipt => verifyReceipt(api, queryClient, receipt),
      onBackgroundError: crashReporter.recordError,
    });
  }, [api, billing, crashReporter, queryClient, userId]);
}
