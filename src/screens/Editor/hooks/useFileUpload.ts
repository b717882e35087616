import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';

import {ApiError} from '../../../api/errors';
import type {UploadOptions} from '../../../api/operations';
import {useLatestCallback} from '../../../hooks/useLatestCallback';
import type {FileKind} from '../../../services/FilePicker';
import {useServices} from '../../../services/ServicesContext';

/** The server's limits, repeated so that a file is refused before it is sent. */
export const MAX_BYTES_BY_KIND: Record<FileKind, number> = {
  audio: 100e6,
  video: 100e6,
  image: 2e6,
  document: 1e6,
};

/** Enough for 100 MB at 0.25 Mbit/s. The editor sees the progress and can cancel sooner. */
const UPLOAD_TIMEOUT_MS = 60 * 60 * 1000;

export interface FileUpload {
  kind: FileKind;
  /** Null unless a file is being sent. */
  progress: {fileName: string; fraction: number} | null;
  error: Error | null;
  pickFile: () => void;
  cancelUpload: () => void;
}

/** Picks a file and sends it. Leaving the screen cancels the upload. */
export function useFileUpload<Result>(
  kind: FileKind,
  sendFile: (options: UploadOptions) => Promise<Result>,
  onUploaded: (result: Result) => void,
): FileUpload {
  const {filePicker} = useServices();
  const [progress, setProgress] = useState<FileUpload['progress']>(null);
  const controllerRef = useRef<AbortController>(null);
  const handleResult = useLatestCallback(onUploaded);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      const file = await filePicker.pickFile(kind);
      if (!file) {
        return;
      }
      if ((file.sizeBytes ?? 0) > MAX_BYTES_BY_KIND[kind]) {
        throw new ApiError('request_entity_too_large', 413);
      }
      const onProgress = (fraction: number) => setProgress({fileName: file.name, fraction});
      onProgress(0);
      const parts = {file: file.uploadPart};
      handleResult(await sendFile({parts, onProgress, signal, timeoutMs: UPLOAD_TIMEOUT_MS}));
    },
  });

  function pickFile() {
    setProgress(null);
    controllerRef.current = new AbortController();
    mutation.mutate(controllerRef.current.signal);
  }

  function cancelUpload() {
    mutation.reset();
    controllerRef.current?.abort();
  }

  return {
    kind,
    progress: mutation.isPending ? progress : null,
    error: mutation.error,
    pickFile,
    cancelUpload,
  };
}
