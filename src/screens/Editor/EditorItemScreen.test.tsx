import {screen, waitFor} from '@testing-library/react-native';

import {
  createEditorApi,
  createEditorItem,
  createTestItem,
  PART_PATH,
  pressElements,
  renderItem,
  typeText,
} from '../../../test/editor';
import {createItem} from '../../../test/factories/content';
import {createQuestion} from './model/questionTemplates';

test('an item that fails to load can be retried', async () => {
  const api = createEditorApi();
  api.setError('get', '/editor/items/{item_id}', {status: 404, code: 'not_found'});

  await renderItem(api);

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

describe('saving', () => {
  async function saveTitle(api) {
    const view = await renderItem(api);
    await typeText('Title', 'Tides');
    await pressElements('button', 'Save draft');
    return view;
  }

  test('a saved draft leaves the phone', async () => {
    const {getDraft} = await saveTitle(createEditorApi());

    await screen.findByText('Draft saved');
    expect(getDraft()).toBeUndefined();
  });

  test('a failed save keeps the changes', async () => {
    const api = createEditorApi();
    api.setError('put', '/items/{item_id}', 'network_error');

    const {getDraft} = await saveTitle(api);

    await screen.findByText(/^We can’t reach Speakbound/);
    expect(getDraft().document.title).toBe('Tides');
  });

  test('text typed during a save becomes a draft of the new version', async () => {
    const api = createEditorApi();
    const releaseResponse = api.delayResponse('put', '/items/{item_id}');
    const {getDraft} = await saveTitle(api);

    await typeText('Topic', 'Oceans');
    releaseResponse();

    await screen.findByText('Draft saved');
    expect(getDraft()).toMatchObject({baseVersion: 2, document: {topic: 'Oceans'}});
  });

  describe('after another editor', () => {
    async function renderConflict() {
      const api = createEditorApi();
      api.setError('put', '/items/{item_id}', {status: 409, code: 'edit_conflict'});
      const view = await renderItem(api);
      await typeText('Title', 'Tides');
      api.setResponse(
        'get',
        '/editor/items/{item_id}',
        createEditorItem({title: 'Theirs'}, {version: 5}),
      );
      await pressElements('button', 'Save draft', 'Choose what to keep');
      return view;
    }

    test('"Keep both" moves the changes to a copy', async () => {
      const {getDraft} = await renderConflict();

      await pressElements('button', 'Keep both');

      expect(await screen.findByDisplayValue('Tides (copy)')).toBeOnTheScreen();
      expect(getDraft()).toBeUndefined();
    });

    test('"Keep mine" bases the changes on the newer version', async () => {
      const {getDraft} = await renderConflict();

      await pressElements('button', 'Keep mine');

      expect(getDraft()).toMatchObject({baseVersion: 5, document: {title: 'Tides'}});
    });

    test('"Keep theirs" shows the newer version', async () => {
      await renderConflict();

      await pressElements('button', 'Keep theirs', 'Discard changes');

      expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
    });
  });
});

describe('publishing', () => {
  test('unsaved changes are saved first', async () => {
    const {api} = await renderItem();
    api.setResponse(
      'post',
      '/items/{item_id}/publish',
      createEditorItem({}, {status: 'published'}),
    );
    await typeText('Title', 'Tides');

    await pressElements('button', 'Publish', 'Publish now');

    await screen.findByRole('heading', {name: 'Published'});
    expect(api.getRequests('post', '/items/{item_id}/publish')[0].body).toEqual({version: 2});
  });

  test('"Later" schedules the item for the next morning', async () => {
    const {api} = await renderItem();
    api.setResponse('post', '/items/{item_id}/schedule', ({body}) => createEditorItem({}, body));

    await pressElements('button', 'Publish');
    await pressElements('tab', 'Later');
    await pressElements('button', 'Schedule');

    expect(await screen.findByText(/^Goes live .* at 6:00 AM/)).toBeOnTheScreen();
  });

  test('a scheduled item says that unsaved changes would miss its release', async () => {
    await renderItem(createEditorApi(createEditorItem({}, {scheduledAt: '2100-01-01T06:00:00Z'})));

    await typeText('Title', 'Tides');

    expect(screen.getByText(/^The saved version goes live/)).toBeOnTheScreen();
  });

  test('an item is retired after confirmation', async () => {
    const {api} = await renderItem();
    api.setResponse('post', '/items/{item_id}/retire', createEditorItem({}, {status: 'retired'}));

    await pressElements('button', 'More actions', 'Retire', 'Retire');

    expect(await screen.findByRole('heading', {name: 'Retired'})).toBeOnTheScreen();
  });
});

describe('a problem', () => {
  async function openProblem() {
    const api = createEditorApi(createTestItem({questions: [createQuestion('multiple_choice')]}));
    const error = {path: `${PART_PATH}.questions.0.prompt`, message: 'Enter the question.'};
    api.setResponse('post', '/editor/validation', {errors: [error]});
    await renderItem(api);
    await pressElements('button', 'Publish', 'Reading · Part 1 · Question 1');
    return api;
  }

  test('leads to its field', async () => {
    await openProblem();

    expect(await screen.findByRole('alert', {name: 'Enter the question.'})).toBeOnTheScreen();
  });

  test('disappears once it is fixed', async () => {
    const api = await openProblem();
    api.setResponse('post', '/editor/validation', {errors: []});

    await typeText('Question', 'Why do reefs bleach?');

    await waitFor(() => expect(screen.queryAllByText('Enter the question.').length).toBe(0));
  });
});

test('the preview shows unsaved changes', async () => {
  const {api} = await renderItem();
  api.setResponse('post', '/editor/preview', ({body}) => createItem({title: body.document.title}));
  await typeText('Title', 'Tides');

  await pressElements('button', 'Preview as a learner');

  expect(await screen.findByRole('heading', {name: 'Tides'})).toBeOnTheScreen();
});
