import {skipToken, useQuery} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import {useApiClient} from '../api/client';
import {type MediaSource, renewMediaLink} from '../api/media';
import type {Schemas} from '../api/types';
import {useServices} from '../services/ServicesContext';
import {selectDownloadWithMedia} from '../store/downloadsSlice';
import {useAppStore} from '../store/hooks';
import {getMediaPath} from '../sync/downloadFiles';

/** A player requests byte ranges while it plays, so a link must outlast the longest track. */
const MIN_LINK_LIFETIME_MS = 15 * 60 * 1000;

export interface MediaUri {
  /** Null while loading and after an error. */
  uri: string | null;
  error: Error | null;
  /** Gets a new signed URL. Call it when playback fails. */
  retry: () => void;
}

/**
 * Resolves `link` to its downloaded file or else to a valid signed URL. The URI stays the same
 * when a refetch signs `link` again, because a new URI would restart playback.
 */
export function useMediaUri(link: Schemas['MediaLink'] | undefined, source: MediaSource): MediaUri {
  const api = useApiClient();
  const store = useAppStore();
  const {apiBaseUrl, fileStore} = useServices();
  const [retryCount, setRetryCount] = useState(0);

  async function resolveUri({key, url, expiresAt}: Schemas['MediaLink']): Promise<string> {
    const download = selectDownloadWithMedia(store.getState(), key);
    const path = download && getMediaPath(download.directory, key);
    if (path !== undefined && (await fileStore.hasFile(path))) {
      return fileStore.getUri(path);
    }
    // A retry always renews, because a wrong device clock can make an expired link look valid.
    const isValid = retryCount === 0 && Date.parse(expiresAt) - Date.now() > MIN_LINK_LIFETIME_MS;
    return apiBaseUrl + (isValid ? url : (await renewMediaLink(api, key, source)).url);
  }

  const {data, error} = useQuery({
    queryKey: ['mediaUri', link?.key, retryCount],
    queryFn: link === undefined ? skipToken : () => resolveUri(link),
    meta: {isPersisted: false},
    staleTime: 'static',
    gcTime: 0,
  });
  const retry = useCallback(() => setRetryCount(count => count + 1), []);
  return {uri: data ?? null, error, retry};
}
