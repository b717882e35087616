import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useAppSelector} from '../store/hooks';
import {selectIsSignedIn} from '../store/sessionSlice';
import {useApiClient} from './client';
import type {Schemas} from './types';

export type Profile = Schemas['ProfileView'];
export type ProfileUpdate = Schemas['ProfileUpdate'];

const PROFILE_QUERY_KEY = ['profile'];

export function useProfile(): UseQueryResult<Profile> {
  const api = useApiClient();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => api.get('/profile'),
    enabled: isSignedIn,
  });
}

export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileUpdate> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.put('/profile', {body}),
    // Sends consecutive changes in order.
    scope: {id: 'profile'},
    onSuccess: profile => {
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
      // The study plan and the dashboard depend on the goal and the exam date.
      void queryClient.invalidateQueries({
        predicate: query => query.queryKey[0] !== PROFILE_QUERY_KEY[0],
      });
    },
  });
}
