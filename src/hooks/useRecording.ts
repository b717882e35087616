import {useLayoutEffect, useMemo, useState} from 'react';

import {
  MIN_RECORDING_SECONDS,
  Recorder,
  type RecorderLimits,
  type RecordingHandler,
} from '../audio/Recorder';
import {useServices} from '../services/ServicesContext';
import {useAppStore} from '../store/hooks';
import {selectUserId} from '../store/sessionSlice';
import {getRecordingsDirectory} from '../store/storageRows';
import {useAudioDevice} from './useAudioDevice';
import {useLatestCallback} from './useLatestCallback';
import {useScreenBlur} from './useScreenBlur';

type UseRecordingOptions = Partial<RecorderLimits> & {
  maxSeconds: number;
  /** Receives each recording that is long enough, including one that unmounting interrupts. */
  onRecorded: RecordingHandler;
};

/**
 * Returns a `Recorder` without subscribing to it, so input levels never re-render the caller. Read
 * its state with `useStoreValue`.
 */
export function useRecording({
  maxSeconds,
  minSeconds = MIN_RECORDING_SECONDS,
  prepSeconds = 0,
  isWholeWindow = false,
  onRecorded,
}: UseRecordingOptions): Recorder {
  const services = useServices();
  const device = useAudioDevice();
  const directory = useRecordingsDirectory();
  const handleRecorded = useLatestCallback(onRecorded);
  const limits = useMemo(
    () => ({maxSeconds, minSeconds, prepSeconds, isWholeWindow}),
    [maxSeconds, minSeconds, prepSeconds, isWholeWindow],
  );
  const [recorder] = useState(
    () => new Recorder({device, directory, services, onRecorded: handleRecorded}, limits),
  );

  useLayoutEffect(() => recorder.setLimits(limits), [recorder, limits]);
  useScreenBlur(recorder.interruptRecording);

  return recorder;
}

/** Reads the account once, because a change of account remounts every screen. */
function useRecordingsDirectory(): string {
  const store = useAppStore();
  const [userId] = useState(() => selectUserId(store.getState()));
  if (userId === null) {
    throw new Error('useRecording was called with userId=null');
  }
  return getRecordingsDirectory(userId);
}
