import {useEffect} from 'react';

import {useAttemptItem, useAttemptResult} from '../api/attempts';
import type {Schemas} from '../api/types';
import {selectAttemptItem} from '../store/attemptItemsSlice';
import {importAttempt, selectAttempt} from '../store/attemptsSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import type {LocalAttempt} from '../store/localAttempt';

interface LocalAttemptState {
  attempt: LocalAttempt | undefined;
  item: Schemas['ItemDetail'] | undefined;
  /** Set only if the phone has no copy and the server's could not be read. */
  error: Error | null;
  refetch: () => void;
}

/** Returns the phone's copy of an attempt, which it creates or updates from the server's copy. */
export function useLocalAttempt(attemptId: string): LocalAttemptState {
  const dispatch = useAppDispatch();
  const attempt = useAppSelector(state => selectAttempt(state, attemptId));
  const item = useAppSelector(state => selectAttemptItem(state, attemptId));
  const resultQuery = useAttemptResult(attemptId);
  const itemQuery = useAttemptItem(attemptId);

  useEffect(() => {
    if (resultQuery.data !== undefined && itemQuery.data !== undefined) {
      dispatch(importAttempt({result: resultQuery.data, item: itemQuery.data}));
    }
  }, [dispatch, resultQuery.data, itemQuery.data]);

  return {
    attempt,
    item,
    error: attempt === undefined ? (resultQuery.error ?? itemQuery.error) : null,
    refetch: () => {
      void resultQuery.refetch();
      void itemQuery.refetch();
    },
  };
}
