import {useEffect, useMemo, useRef, useState} from 'react';

import type {Schemas} from '../api/types';
import {getErrorMessage} from '../i18n/errorMessages';
import {selectDownload} from '../store/downloadsSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectDownloadProgress} from '../store/storageStatusSlice';
import {
  cancelDownload,
  deleteDownload,
  downloadItem,
  estimateDownloadBytes,
} from '../sync/downloads';
import {useErrorToast} from './useErrorToast';

export interface DownloadState {
  /** `outdated` means that an earlier revision of the item is on the phone. */
  status: 'absent' | 'outdated' | 'running' | 'ready';
  byteCount: number;
  fraction: number;
  errorMessage: string | null;
  startDownload: () => void;
  cancelDownload: () => void;
  deleteDownload: () => void;
}

/** A download outlives its screen, so a failure becomes a toast unless `isErrorVisible`. */
export function useDownload(item: Schemas['ItemDetail'], isErrorVisible: boolean): DownloadState {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const download = useAppSelector(state => selectDownload(state, item.id));
  const fraction = useAppSelector(state => selectDownloadProgress(state, item.id));
  const byteCount = useMemo(() => estimateDownloadBytes(item), [item]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isErrorVisibleRef = useRef(false);

  useEffect(() => {
    isErrorVisibleRef.current = isErrorVisible;
    return () => {
      isErrorVisibleRef.current = false;
    };
  }, [isErrorVisible]);

  function getStatus(): DownloadState['status'] {
    if (fraction !== undefined) {
      return 'running';
    }
    if (download === undefined) {
      return 'absent';
    }
    return download.revisionId === item.revisionId ? 'ready' : 'outdated';
  }

  function reportFailure(operation: Promise<void>) {
    setErrorMessage(null);
    operation.catch(error => {
      setErrorMessage(getErrorMessage(error));
      if (!isErrorVisibleRef.current) {
        showError(error);
      }
    });
  }

  return {
    status: getStatus(),
    byteCount,
    fraction: fraction ?? 0,
    errorMessage,
    startDownload: () => reportFailure(dispatch(downloadItem(item.id))),
    cancelDownload: () => cancelDownload(item.id),
    deleteDownload: () => reportFailure(dispatch(deleteDownload(item.id))),
  };
}
