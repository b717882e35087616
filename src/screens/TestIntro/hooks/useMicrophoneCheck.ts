import {useEffect, useLayoutEffect, useState} from 'react';

import type {Recorder} from '../../../audio/Recorder';
import {useFileUri} from '../../../hooks/useFileUri';
import {useIsAppActive} from '../../../hooks/useIsAppActive';
import {useRecording} from '../../../hooks/useRecording';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {useServices} from '../../../services/ServicesContext';

const SAMPLE_SECONDS = 5;

export type MicrophoneStatus =
  'unchecked' | 'blocked' | 'recording' | 'failed' | 'silent' | 'working';

export interface MicrophoneCheckState {
  status: MicrophoneStatus;
  recorder: Recorder;
  sampleUri: string | null;
  startCheck: () => void;
}

/** Records a short sample, which never leaves the phone, and reports whether it holds any sound. */
export function useMicrophoneCheck(): MicrophoneCheckState {
  const {crashReporter, fileStore} = useServices();
  const [samplePath, setSamplePath] = useState<string>();
  const sampleUri = useFileUri(samplePath);
  const [hasSound, setHasSound] = useState(false);
  const recorder = useRecording({
    minSeconds: 0,
    maxSeconds: SAMPLE_SECONDS,
    onRecorded: ({path}) => setSamplePath(path),
  });
  const isBlocked = useIsPermissionBlocked(recorder);
  const isRecording = useStoreValue(recorder, state => state.status !== 'idle');
  const hasFailed = useStoreValue(recorder, state => state.issue === 'failed');
  const isSoundDetected = useStoreValue(recorder, state => state.meter.lastSoundMs > 0);
  // The recorder resets its meter when it stops.
  if (isSoundDetected && !hasSound) {
    setHasSound(true);
  }

  // This runs before the clean-up of `useRecording`, which would keep the file.
  useLayoutEffect(() => recorder.cancelRecording, [recorder]);
  useEffect(() => {
    if (samplePath === undefined) {
      return undefined;
    }
    return () => void fileStore.deleteFile(samplePath).catch(crashReporter.recordError);
  }, [crashReporter, fileStore, samplePath]);

  function startCheck() {
    setSamplePath(undefined);
    setHasSound(false);
    recorder.startRecording();
  }

  function getStatus(): MicrophoneStatus {
    if (isRecording) {
      return 'recording';
    }
    if (isBlocked) {
      return 'blocked';
    }
    if (samplePath === undefined) {
      return hasFailed ? 'failed' : 'unchecked';
    }
    return hasSound ? 'working' : 'silent';
  }

  return {status: getStatus(), recorder, sampleUri, startCheck};
}

/** Checks again whenever the app returns to the foreground, as it does from the system settings. */
function useIsPermissionBlocked(recorder: Recorder): boolean {
  const {crashReporter, microphonePermission} = useServices();
  const isAppActive = useIsAppActive();
  const wasRefused = useStoreValue(recorder, state => state.issue === 'permissionDenied');
  const [isBlocked, setIsBlocked] = useState(false);
  useEffect(() => {
    microphonePermission
      .getStatus()
      // Android reports `denied` both before the first request and after a refusal.
      .then(status => setIsBlocked(status === 'blocked' || (status === 'denied' && wasRefused)))
      .catch(crashReporter.recordError);
  }, [crashReporter, isAppActive, microphonePermission, wasRefused]);
  return isBlocked;
}
