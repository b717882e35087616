import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {IdentityProvider} from '../services/PlatformSignIn';
import {useServices} from '../services/ServicesContext';
import {useAppDispatch} from '../store/hooks';
import {startSession} from '../store/sessionThunks';
import {useApiClient} from './client';
import type {Schemas} from './types';

type Mutation<Variables> = UseMutationResult<void, Error, Variables>;

/** Starts a session with the result of `requestTokens`, unless it is null. */
function useSessionMutation<Variables>(
  requestTokens: (variables: Variables) => Promise<Schemas['SessionTokens'] | null>,
): Mutation<Variables> {
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: async variables => {
      const tokens = await requestTokens(variables);
      if (tokens !== null) {
        await dispatch(startSession(tokens));
      }
    },
  });
}

export function useSignUp(): Mutation<Schemas['SignUpRequest']> {
  const api = useApiClient();
  return useSessionMutation(body => api.post('/auth/signup', {body}));
}

export function useSignIn(): Mutation<Schemas['LoginRequest']> {
  const api = useApiClient();
  return useSessionMutation(body => api.post('/auth/login', {body}));
}

export function usePlatformSignIn(): Mutation<IdentityProvider> {
  const api = useApiClient();
  const {platformSignIn} = useServices();
  return useSessionMutation(async provider => {
    const credential = await platformSignIn.requestCredential(provider);
    return credential && api.post('/auth/platform', {body: credential});
  });
}

export function useRequestResetCode(): Mutation<Schemas['CodeRequest']> {
  const api = useApiClient();
  return useMutation({mutationFn: body => api.post('/auth/password-reset', {body})});
}

export function useResetPassword(): Mutation<Schemas['PasswordReset']> {
  const api = useApiClient();
  return useSessionMutation(body => api.post('/auth/password-reset/confirm', {body}));
}

export function useChangePassword(): Mutation<Schemas['PasswordChange']> {
  const api = useApiClient();
  return useMutation({mutationFn: body => api.put('/account/password', {body})});
}
