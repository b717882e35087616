import {type QueryClient, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../services/ServicesContext';
import {selectDownload} from '../store/downloadsSlice';
import {useAppStore} from '../store/hooks';
import {readDownloadedItem} from '../sync/downloadFiles';
import {type Catalogue, fetchCatalogue} from './catalogue';
import {useApiClient} from './client';
import {isRetryableError} from './errors';
import type {Schemas} from './types';

export const contentKeys = {
  all: ['content'],
  catalogue: ['content', 'catalogue'],
  item: (itemId: string): string[] => ['content', 'item', itemId],
};

function selectItems(catalogue: Catalogue): Schemas['ItemSummary'][] {
  return catalogue.items;
}

/** Every published item, newest first. */
export function useCatalogue(): UseQueryResult<Schemas['ItemSummary'][]> {
  const api = useApiClient();
  return useQuery({
    queryKey: contentKeys.catalogue,
    queryFn: ({client, queryKey}) => fetchCatalogue(api, client.getQueryData<Catalogue>(queryKey)),
    select: selectItems,
  });
}

/** Reads an item from the API, or from its download if the API is unreachable. */
export function useItem(itemId: string): UseQueryResult<Schemas['ItemDetail']> {
  const api = useApiClient();
  const store = useAppStore();
  const {fileStore} = useServices();
  return useQuery({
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
  });
}

/** Call after a change of plan, translation language or published items. */
export function invalidateContent(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({queryKey: contentKeys.all});
}
