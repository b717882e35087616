import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {formatLocalDate} from '../store/localAttempt';
import type {Goal} from '../utils/profileOptions';
import {useApiClient} from './client';
import type {Schemas} from './types';

// No key holds today's date, so that yesterday's response still shows offline.
export const progressKeys = {all: ['progress']};

function getLocalDate(): string {
  return formatLocalDate(new Date().toISOString());
}

/** `goal` is the profile's, which the server reads itself. */
export function useDashboard(goal: Goal): UseQueryResult<Schemas['Dashboard']> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...progressKeys.all, 'dashboard', goal],
    queryFn: () =>
      api.get('/progress/dashboard', {
        query: {localDate: getLocalDate(), utcOffsetMinutes: -new Date().getTimezoneOffset()},
      }),
  });
}

export function useScoreReport(goal: Goal): UseQueryResult<Schemas['ScoreReport']> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...progressKeys.all, 'scores', goal],
    queryFn: () => api.get('/progress/scores', {query: {goal}}),
  });
}

export function useSpeakingTrends(goal: Goal): UseQueryResult<Schemas['SpeakingTrends']> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...progressKeys.all, 'speaking', goal],
    queryFn: () => api.get('/progress/speaking', {query: {goal}}),
  });
}

export function useActivityCalendar(monthDate: Date): UseQueryResult<Schemas['ActivityCalendar']> {
  const api = useApiClient();
  const [year, month] = [monthDate.getFullYear(), monthDate.getMonth() + 1];
  return useQuery({
    queryKey: [...progressKeys.all, 'calendar', year, month],
    queryFn: () => api.get('/progress/calendar', {query: {localDate: getLocalDate(), year, month}}),
    placeholderData: keepPreviousData,
  });
}

export function useCreateMistakeReview(): UseMutationResult<Schemas['MistakeReview'], Error, Goal> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: goal => api.post('/progress/mistake-reviews', {body: {goal}}),
    // Another phone may have cleared the mistakes.
    onError: () => void queryClient.invalidateQueries({queryKey: progressKeys.all}),
  });
}
