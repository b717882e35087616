import {
  type QueryClient,
  queryOptions,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {useServices} from '../services/ServicesContext';
import {selectDownload} from '../store/downloadsSlice';
import {useAppStore} from '../store/hooks';
import {readDownloadedItem} from '../sync/downloadFiles';
import {type Catalogue, fetchCatalogue} from './catalogue';
import {useApiClient} from './client';
import {ApiError, isRetryableError} from './errors';
import {useSubscription} from './subscription';
import type {Schemas} from './types';

export const contentKeys = {
  all: ['content'],
  catalogue: ['content', 'catalogue'],
  item: (itemId: string): string[] => ['content', 'item', itemId],
};

function selectItems(catalogue: Catalogue): Schemas['ItemSummary'][] {
  return catalogue.items;
}

function selectLockedItems(catalogue: Catalogue): Schemas['ItemSummary'][] {
  return catalogue.items.map(item => ({...item, isLocked: !item.isFreeSample}));
}

function requireFreeSample(item: Schemas['ItemDetail']): Schemas['ItemDetail'] {
  if (!item.isFreeSample) {
    throw new ApiError('plan_required', 403);
  }
  return item;
}

/** The cached `expiresAt` decides access only while the server cannot. */
function useIsPlanExpiredOffline(): boolean {
  const subscriptionQuery = useSubscription();
  return subscriptionQuery.data?.status === 'expired' && subscriptionQuery.isError;
}

/** Every published item, newest first. */
export function useCatalogue(): UseQueryResult<Schemas['ItemSummary'][]> {
  const api = useApiClient();
  const isPlanExpired = useIsPlanExpiredOffline();
  return useQuery({
    queryKey: contentKeys.catalogue,
    queryFn: ({client, queryKey}) => fetchCatalogue(api, client.getQueryData<Catalogue>(queryKey)),
    select: isPlanExpired ? selectLockedItems : selectItems,
  });
}

function useItemOptions() {
  const api = useApiClient();
  const store = useAppStore();
  const {fileStore} = useServices();
  const isPlanExpired = useIsPlanExpiredOffline();
  return (itemId: string) =>
    queryOptions({
      queryKey: contentKeys.item(itemId),
      queryFn: async () => {
        try {
          return await api.get('/items/{item_id}', {path: {item_id: itemId}});
        } catch (error) {
          const download = selectDownload(store.getState(), itemId);
          if (download === undefined || !isRetryableError(error)) {
            throw error;
          }
          return readDownloadedItem(fileStore, download.directory);
        }
      },
      select: isPlanExpired ? requireFreeSample : undefined,
    });
}

/** Reads an item from the API, or from its download if the API is unreachable. */
export function useItem(itemId: string): UseQueryResult<Schemas['ItemDetail']> {
  const getItemOptions = useItemOptions();
  return useQuery(getItemOptions(itemId));
}

/** Reads several items as `useItem` does, and returns what `combine` makes of their queries. */
export function useItems<Result>(
  itemIds: string[],
  combine: (queries: UseQueryResult<Schemas['ItemDetail']>[]) => Result,
): Result {
  const getItemOptions = useItemOptions();
  return useQueries({queries: itemIds.map(getItemOptions), combine});
}

/** Call after a change of plan, translation language or published items. */
export function invalidateContent(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({queryKey: contentKeys.all});
}
