import {fireEvent, screen} from '@testing-library/react-native';

import {createCataloguePage, createItemSummary} from '../../../test/factories/content';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {LibraryScreen} from './LibraryScreen';

const ITEMS = [
  createItemSummary({title: 'Peat bogs', kind: 'audio', format: 'lecture'}),
  createItemSummary({title: 'A lost violin', kind: 'audio', format: 'conversation'}),
  createItemSummary({title: 'Blue pigments', kind: 'passage', format: null}),
];

function renderLibrary(kind: string) {
  const api = new FakeApiClient();
  api.setResponse('get', '/content', createCataloguePage({items: ITEMS}));
  api.setResponse('get', '/best-scores', {scores: [], nextCursor: null});
  return renderScreen(LibraryScreen, {api, params: {kind}});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('filters recordings by format', async () => {
  await renderLibrary('audio');

  fireEvent.press(await screen.findByRole('radio', {name: 'Lectures'}));

  expect(screen.getByText('1 recording')).toBeOnTheScreen();
  expect(screen.queryByText('A lost violin')).toBeNull();
});

test.each([
  ['audio', /^Peat bogs/, 'Listening'],
  ['passage', /^Blue pigments/, 'Passage'],
])('an item of kind %s opens without a test', async (kind, title, expected) => {
  const {getCurrentRoute} = await renderLibrary(kind);

  await pressButton(title);

  expect(getCurrentRoute().name).toBe(expected);
});
