import {fireEvent, screen} from '@testing-library/react-native';

import {createCataloguePage, createItemSummary} from '../../../test/factories/content';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {renderScreen} from '../../../test/render';
import {MediaScreen} from './MediaScreen';

const COMEDY = createItemSummary({
  kind: 'clip',
  genre: 'comedy',
  title: 'The wrong suitcase',
  thumbnailUrl: '/media/suitcase.jpg',
});
const DRAMA = createItemSummary({kind: 'clip', genre: 'drama', title: 'Red ink', isLocked: true});

function renderTab(items = [COMEDY, DRAMA]) {
  const api = new FakeApiClient();
  api.setResponse('get', '/content', createCataloguePage({items}));
  return renderScreen(MediaScreen, {api});
}

test('a genre hides the other clips', async () => {
  await renderTab();

  fireEvent.press(screen.getByRole('radio', {name: 'Drama'}));

  expect(await screen.findByText(DRAMA.title)).toBeOnTheScreen();
  expect(screen.queryByText(COMEDY.title)).toBeNull();
});

test.each([
  ['Clip', COMEDY],
  ['Plans', DRAMA],
])('a clip opens %s according to its lock', async (name, clip) => {
  const {getCurrentRoute} = await renderTab();

  fireEvent.press(await screen.findByText(clip.title));

  expect(getCurrentRoute()).toEqual({name, params: {itemId: clip.id}});
});

test('a search without matches can be cleared', async () => {
  await renderTab();
  fireEvent.press(screen.getByRole('button', {name: 'Search'}));
  fireEvent.changeText(screen.getByLabelText('Search clips'), 'volcano');

  fireEvent.press(await screen.findByRole('button', {name: 'Show all clips'}));

  expect(screen.getByText(COMEDY.title)).toBeOnTheScreen();
});

test('a catalogue without clips shows the empty state', async () => {
  await renderTab([createItemSummary()]);

  expect(await screen.findByText('No clips yet')).toBeOnTheScreen();
});

test('a single featured clip is not an empty list', async () => {
  await renderTab([COMEDY]);

  await screen.findByText(COMEDY.title);

  expect(screen.queryByText('No clips yet')).toBeNull();
});

test('a clip without a picture is not featured', async () => {
  const newerClip = createItemSummary({
    kind: 'clip',
    title: 'New',
    publishedAt: '2100-01-01T00:00:00Z',
  });
  await renderTab([newerClip, COMEDY]);

  const [firstClip] = await screen.findAllByText(/^(New|The wrong suitcase)$/);

  expect(firstClip).toHaveTextContent(COMEDY.title);
});
