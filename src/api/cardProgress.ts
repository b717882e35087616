import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useAppStore} from '../store/hooks';
import {selectUserId} from '../store/sessionSlice';
import {receiveCardStates} from '../store/syncedRecord';
import {useApiClient} from './client';

/** Pulls other phones' reviews and saved words into the store. The data is the pull cursor. */
export function useCardPull(): UseQueryResult<number> {
  const api = useApiClient();
  const store = useAppStore();
  return useQuery({
    queryKey: ['cardProgress'],
    queryFn: async () => {
      const userId = selectUserId(store.getState());
      const getCursor = () => store.getState().vocabulary.pullCursor;
      let page;
      do {
        page = await api.get('/cardprogress', {query: {since: getCursor()}});
        if (selectUserId(store.getState()) !== userId) {
          break;
        }
        store.dispatch(receiveCardStates(page));
      } while (page.hasMore);
      return getCursor();
    },
    meta: {isPersisted: false},
  });
}
