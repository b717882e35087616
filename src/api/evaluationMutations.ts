import {useMutation, useQueryClient, type UseMutationResult} from '@tanstack/react-query';

import {invalidateAttempts} from './attempts';
import {useApiClient} from './client';
import {evaluationKeys} from './evaluations';
import type {Schemas} from './types';

type Evaluation = Schemas['EvaluationView'];

function useEvaluationMutation<Input>(
  mutationFn: (input: Input) => Promise<Evaluation>,
): UseMutationResult<Evaluation, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: evaluation => {
      queryClient.setQueryData(evaluationKeys.detail(evaluation.responseId), evaluation);
      void invalidateAttempts(queryClient);
    },
  });
}

export function useRetryEvaluation(responseId: string): UseMutationResult<Evaluation, Error, void> {
  const api = useApiClient();
  return useEvaluationMutation(() =>
    api.post('/evals/{response_id}/retry', {path: {response_id: responseId}}),
  );
}

export function useCorrectTranscript(
  responseId: string,
): UseMutationResult<Evaluation, Error, string> {
  const api = useApiClient();
  return useEvaluationMutation(transcript =>
    api.put('/evals/{response_id}/transcript', {
      path: {response_id: responseId},
      body: {transcript},
    }),
  );
}
