import {skipToken, useQuery} from '@tanstack/react-query';

import {useServices} from '../services/ServicesContext';

/** Resolves a `FileStore` path to a playable URI. Null while loading or if the file is missing. */
export function useFileUri(path: string | undefined): string | null {
  const {fileStore} = useServices();
  const {data} = useQuery({
    queryKey: ['fileUri', path],
    queryFn:
      path === undefined
        ? skipToken
        : async () => ((await fileStore.hasFile(path)) ? fileStore.getUri(path) : null),
    meta: {isPersisted: false},
    staleTime: 'static',
    gcTime: 0,
  });
  return data ?? null;
}
