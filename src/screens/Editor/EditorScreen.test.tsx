import {fireEvent, screen} from '@testing-library/react-native';

import {
  createEditorApi,
  createEditorItem,
  pressElements,
  renderEditor,
  typeText,
} from '../../../test/editor';

test('the list shows a skeleton until it loads', async () => {
  const api = createEditorApi();
  const releaseResponse = api.delayResponse('get', '/editor/items');
  await renderEditor(api);
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();

  releaseResponse();

  expect(await screen.findByText('Coral reefs')).toBeOnTheScreen();
});

test('an account that is no longer an editor is told so', async () => {
  const api = createEditorApi();
  api.setError('get', '/editor/items', {status: 403, code: 'editor_required'});

  await renderEditor(api);

  expect(await screen.findByText(/^Only editors can open this/)).toBeOnTheScreen();
});

test('a status without items has its own empty state', async () => {
  const {api} = await renderEditor(createEditorApi());
  await screen.findByText('Coral reefs');
  api.setResponse('get', '/editor/items', {items: [], nextCursor: null});

  await pressElements('radio', 'Scheduled');

  expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
});

test('the server searches for the typed words', async () => {
  const api = createEditorApi();
  api.setResponse('get', '/editor/items', ({query}) => ({
    items: [createEditorItem({title: `About ${query.search}`})],
    nextCursor: null,
  }));
  await renderEditor(api);

  await pressElements('button', 'Search');
  await typeText('Search titles and topics', 'tides ');

  expect(await screen.findByText('About tides')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const api = createEditorApi();
  api.setResponse('get', '/editor/items', ({query}) =>
    query.afterId
      ? {items: [createEditorItem({title: 'Tides'}, {id: 'item-2'})], nextCursor: null}
      : {items: [createEditorItem()], nextCursor: {afterId: 'item-1'}},
  );
  await renderEditor(api);

  fireEvent(await screen.findByText('Coral reefs'), 'endReached');

  expect(await screen.findByText('Tides')).toBeOnTheScreen();
});

test.each([
  ['ielts', /Nothing for TOEFL, GRE, Visa, Job, PhD$/],
  [null, /Every goal is covered$/],
])('the calendar names the goals that a release for %s leaves out', async (goal, name) => {
  const api = createEditorApi();
  const release = createEditorItem({}, {goal, scheduledAt: new Date().toISOString()});
  api.setResponse('get', '/editor/calendar', {dayCount: 2, items: [release]});

  await renderEditor(api);

  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});

test('an item created for a gap in the calendar offers to be scheduled', async () => {
  await renderEditor(createEditorApi());

  await pressElements('button', /Nothing for/, 'Add an item for GRE', 'Quant test', 'Publish');

  expect(await screen.findByRole('button', {name: 'Schedule'})).toBeOnTheScreen();
});

test('a new item that was left unsaved stays in the list', async () => {
  await renderEditor(createEditorApi());
  await pressElements('button', 'New item', 'Deck');

  await typeText('Title', 'Campus words');
  await pressElements('button', 'Back');

  expect(await screen.findByRole('button', {name: 'Campus words'})).toHaveTextContent(/Unsaved/);
});

test('a new item that was never edited is not listed', async () => {
  await renderEditor(createEditorApi());

  await pressElements('button', 'New item', 'Deck', 'Back');

  await screen.findByText('Coral reefs');
  expect(screen.queryByText('Untitled')).toBeNull();
});
