import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useRef} from 'react';

import {invalidateAttempts} from '../../api/attempts';
import {contentKeys} from '../../api/content';

/** Returns a function that reloads Home's data, and calls it when the date of `now` changes. */
export function useHomeRefresh(now: Date): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const refreshHome = useCallback(
    () =>
      Promise.all([
        invalidateAttempts(queryClient),
        queryClient.invalidateQueries({queryKey: contentKeys.catalogue}),
      ]),
    [queryClient],
  );

  const date = now.toDateString();
  const loadedDate = useRef(date);
  useEffect(() => {
    if (loadedDate.current !== date) {
      loadedDate.current = date;
      void refreshHome();
    }
  }, [date, refreshHome]);

  return refreshHome;
}
