import Sound from 'react-native-nitro-sound';

import {createFakeServices} from '../../../test/fakeServices';
import {interceptHttp} from '../../../test/interceptHttp';
import {createApiClient} from '../../api/createApiClient';
import {NativeAudioRecorder, STALL_TIMEOUT_MS} from './NativeAudioRecorder';
import {NativeFileStore} from './NativeFileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => {
  const sound = {
    listener: null,
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: listener => (sound.listener = listener),
    removeRecordBackListener: () => (sound.listener = null),
    startRecorder: jest.fn(),
    pauseRecorder: jest.fn(),
    resumeRecorder: jest.fn(),
    stopRecorder: jest.fn(),
  };
  return sound;
});

let recorder;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  recorder = new NativeAudioRecorder();
});

async function recordFile() {
  await recorder.startRecording('recordings', jest.fn());
  return (await recorder.stopRecording()).path;
}

test('returns a path relative to the file store', async () => {
  expect(await recordFile()).toMatch(/^recordings\/[\w-]+\.m4a$/);
});

test('gives the library an absolute path', async () => {
  const path = await recordFile();

  expect(Sound.startRecorder).toHaveBeenLastCalledWith(
    `/documents/${path}`,
    {AudioQuality: 'low'},
    true,
  );
});

test('reports progress in whole milliseconds', async () => {
  const onProgress = jest.fn();
  await recorder.startRecording('recordings', onProgress);

  Sound.listener({currentPosition: 3100.4, currentMetering: -20});

  expect(onProgress).toHaveBeenCalledWith({elapsedMs: 3100, levelDb: -20});
});

test('the duration is the last reported position', async () => {
  await recorder.startRecording('recordings', jest.fn());

  Sound.listener({currentPosition: 3100.4});

  expect(await recorder.stopRecording()).toMatchObject({durationMs: 3100});
});

/** Reports one second of audio, and then no progress for `STALL_TIMEOUT_MS`. */
async function startStalledRecording(onProgress = jest.fn()) {
  await recorder.startRecording('recordings', onProgress);
  Sound.listener({currentPosition: 1000, currentMetering: -20});
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
}

test('progress continues while scrolling suspends the native events', async () => {
  const onProgress = jest.fn();

  await startStalledRecording(onProgress);

  expect(onProgress).toHaveBeenLastCalledWith({elapsedMs: 1000 + STALL_TIMEOUT_MS, levelDb: -20});
});

test('progress ends when the system has stopped the recorder', async () => {
  const onProgress = jest.fn();
  Sound.pauseRecorder.mockRejectedValueOnce(new Error('Recorder is not recording'));

  await startStalledRecording(onProgress);

  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('a stop waits until a running probe has resumed the recorder', async () => {
  let resolvePause;
  Sound.pauseRecorder.mockReturnValueOnce(new Promise(resolve => (resolvePause = resolve)));
  await startStalledRecording();

  const recording = recorder.stopRecording();
  resolvePause();
  await recording;

  const [resumeOrder] = Sound.resumeRecorder.mock.invocationCallOrder;
  expect(Sound.stopRecorder.mock.invocationCallOrder[0]).toBeGreaterThan(resumeOrder);
});

test('a finished recording is not probed', async () => {
  await recorder.startRecording('recordings', jest.fn());
  Sound.listener({currentPosition: 1000});
  await recorder.stopRecording();

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(Sound.pauseRecorder).not.toHaveBeenCalled();
});

test('each recording has its own file', async () => {
  expect(await recordFile()).not.toBe(await recordFile());
});

test('a finished recording leaves no listener', async () => {
  await recordFile();

  expect(Sound.listener).toBeNull();
});

test('can record after a failed start', async () => {
  Sound.startRecorder.mockRejectedValueOnce(new Error('Audio session is busy'));
  await expect(recorder.startRecording('recordings', jest.fn())).rejects.toThrow('busy');

  await expect(recorder.startRecording('recordings', jest.fn())).resolves.toBeUndefined();
});

test('a second stop does not return the previous file', async () => {
  await recordFile();

  await expect(recorder.stopRecording()).rejects.toThrow('without a recording');
});

test('a recording is uploaded as a multipart file that React Native streams from disk', async () => {
  const requests = interceptHttp(() => ({status: 204}));
  const path = await recordFile();

  await createApiClient(createFakeServices(), jest.fn()).upload('/responses/{response_id}/audio', {
    path: {response_id: 'response-1'},
    parts: {audio: await new NativeFileStore().createUploadPart(path)},
  });

  // The native side adds the header, with the boundary that it chooses.
  expect(requests[0].headers).not.toHaveProperty('Content-Type');
  expect(requests[0].body.getParts()).toMatchObject([
    {
      uri: `file:///documents/${path}`,
      headers: {
        'content-disposition': 'form-data; name="audio"; filename="recording.m4a"',
        'content-type': 'audio/mp4',
      },
    },
  ]);
});
