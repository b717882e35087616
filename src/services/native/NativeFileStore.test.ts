import {downloadFile, exists, stopDownload, unlink} from '@dr.pogodin/react-native-fs';

import {NativeFileStore} from './NativeFileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));

const JOB_ID = 7;

/** `runJob` takes the library's options and returns the job's result. */
function startDownload(runJob, signal = new AbortController().signal) {
  downloadFile.mockImplementation(options => ({
    jobId: JOB_ID,
    promise: Promise.resolve(options).then(runJob),
  }));
  return new NativeFileStore().downloadFile({
    url: 'https://api.test/a',
    path: 'media/a.m4a',
    signal,
    onProgress: jest.fn(),
  });
}

test('a download resolves to its size', async () => {
  await expect(startDownload(() => ({statusCode: 200, bytesWritten: 42}))).resolves.toBe(42);
});

test('a download rejects an error status, which the library resolves', async () => {
  await expect(startDownload(() => ({statusCode: 403}))).rejects.toMatchObject({status: 403});
});

test('a download rejects when iOS reports it only as resumable', async () => {
  const download = startDownload(({resumable}) => new Promise(() => resumable()));

  await expect(download).rejects.toThrow('interrupted');
});

test('aborting a download stops its native job', async () => {
  const abortController = new AbortController();
  const download = startDownload(() => {
    abortController.abort();
    throw new Error('Download has been aborted');
  }, abortController.signal);

  await expect(download).rejects.toThrow('aborted');

  expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('deleting a missing file does not call unlink, which would throw', async () => {
  exists.mockResolvedValue(false);

  await new NativeFileStore().deleteFile('missing');

  expect(unlink).not.toHaveBeenCalled();
});
