import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  createEditorApi,
  createTestItem,
  PART_PATH,
  pressElements,
  renderForm,
  renderItem,
} from '../../../../test/editor';
import {ApiError} from '../../../api/errors';
import {EMPTY_LINE, EMPTY_TRACK} from '../model/emptyValues';

const LINE = {...EMPTY_LINE, text: 'Good morning.'};
const TIMED_LINE = {...LINE, startMs: 1000, endMs: 3000};
const MEDIA = {mediaKey: 'uploads/a.mp3', durationMs: 4000, waveform: []};

function createTrackApi(trackFields = {}) {
  const api = createEditorApi(
    createTestItem({audio: {...EMPTY_TRACK, lines: [LINE], ...trackFields}}),
  );
  api.setResponse('post', '/editor/media', MEDIA);
  api.setResponse('post', '/editor/alignments', {status: 'done', lines: [TIMED_LINE]});
  return api;
}

describe('an upload', () => {
  async function startUpload(file = {}) {
    const api = createTrackApi();
    api.delayResponse('post', '/editor/media');
    const view = await renderForm(api, `${PART_PATH}.audio`, file);
    await pressElements('button', 'Upload a recording');
    return {...view, getUploads: () => api.getRequests('post', '/editor/media')};
  }

  test('shows its progress', async () => {
    const {getUploads} = await startUpload();
    await screen.findByText(/^0% sent/);

    act(() => getUploads()[0].onProgress(0.4));

    expect(screen.getByText(/^40% sent/)).toBeOnTheScreen();
  });

  test('stops when cancelled', async () => {
    const {getUploads} = await startUpload();

    await pressElements('button', 'Cancel the upload');

    await screen.findByText('Upload a recording');
    expect(getUploads()[0].signal.aborted).toBe(true);
  });

  test('over the size limit is refused before it is sent', async () => {
    const {getUploads} = await startUpload({sizeBytes: 101e6});

    await screen.findByText('The file is larger than 100 MB.');
    expect(getUploads()).toEqual([]);
  });

  test('keeps the screen awake', async () => {
    const {services} = await startUpload();

    await screen.findByText(/^0% sent/);
    expect(services.screenWakeLock.acquireLock).toHaveBeenCalled();
  });

  test('asks before its screen is closed', async () => {
    await startUpload();
    await screen.findByText(/^0% sent/);

    await pressElements('button', 'Done');

    expect(await screen.findByText('Stop the upload?')).toBeOnTheScreen();
  });

  test('does not keep the form of a deleted recording open', async () => {
    await startUpload();
    await screen.findByText(/^0% sent/);

    await pressElements('button', 'Delete Recording', 'Delete');

    await waitFor(() => expect(screen.queryByRole('button', {name: 'Back'})).toBeNull());
  });
});

describe('an alignment', () => {
  test('times the script after an upload', async () => {
    await renderForm(createTrackApi(), `${PART_PATH}.audio`);

    await pressElements('button', 'Upload a recording');

    expect(await screen.findByText('0:01–0:03')).toBeOnTheScreen();
  });

  test('says when the recording does not match its script', async () => {
    const api = createTrackApi();
    api.setResponse('post', '/editor/alignments', {status: 'mismatch', lines: [LINE]});
    await renderForm(api, `${PART_PATH}.audio`);

    await pressElements('button', 'Upload a recording');

    expect(await screen.findByText(/^The recording doesn’t match/)).toBeOnTheScreen();
  });

  test('is still shown as running when its form is opened again', async () => {
    const api = createTrackApi(MEDIA);
    api.delayResponse('post', '/editor/alignments');
    await renderForm(api, PART_PATH);
    await pressElements('button', /^Recording/, 'Find line times', 'Done');

    await pressElements('button', /^Recording/);

    expect(await screen.findByText(/^Finding when each line/)).toBeOnTheScreen();
  });

  test('continues after a failed poll', async () => {
    const api = createTrackApi(MEDIA);
    const pollJob = jest
      .fn()
      .mockRejectedValueOnce(new ApiError('network_error'))
      .mockResolvedValue({status: 'done', lines: [TIMED_LINE]});
    api.setResponse('post', '/editor/alignments', {id: 'job-1', status: 'pending'});
    api.setResponse('get', '/editor/alignments/{job_id}', pollJob);
    await renderForm(api, `${PART_PATH}.audio`);

    await pressElements('button', 'Find line times');

    expect(await screen.findByText('0:01–0:03')).toBeOnTheScreen();
  });

  test('that ends after the changes were discarded leaves no draft', async () => {
    const api = createTrackApi();
    const releaseResponse = api.delayResponse('post', '/editor/alignments');
    const {getDraft, queryClient} = await renderItem(api);
    await pressElements('button', /^Part 1/, /^Recording/, 'Upload a recording');
    await screen.findByText(/^Finding when each line/);
    await pressElements(
      'button',
      'Done',
      'Done',
      'More actions',
      'Discard changes',
      'Discard changes',
    );

    releaseResponse();

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(getDraft()).toBeUndefined();
  });
});

test('a script opens as text for editing', async () => {
  const {getDraft} = await renderForm(createTrackApi(), `${PART_PATH}.audio`);
  await pressElements('button', 'Edit as text');

  fireEvent.changeText(await screen.findByDisplayValue(LINE.text), `Hello.\n${LINE.text}`);
  await pressElements('button', 'Use this transcript');

  expect(getDraft().document.sections[0].parts[0].audio.lines).toMatchObject([
    {text: 'Hello.'},
    LINE,
  ]);
});
