import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createItem, createMediaLink, createTrack} from '../../../test/factories/content';
import {createGloss} from '../../../test/factories/questions';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {renderScreen} from '../../../test/render';
import {ClipScreen} from './ClipScreen';

const ENTRY = createGloss();
const CLIP = createItem({
  kind: 'clip',
  lexicon: [ENTRY],
  media: [createMediaLink({key: 'clips/debate.mp4'})],
  video: createTrack({
    mediaKey: 'clips/debate.mp4',
    lines: [
      {text: 'Good morning.', startMs: 1000, endMs: 3000},
      {text: 'She advocated a change.', startMs: 10_000, endMs: 16_000},
    ],
  }),
});

async function renderClip(params = {}) {
  const api = new FakeApiClient();
  api.setResponse('get', '/items/{item_id}', CLIP);
  await renderScreen(ClipScreen, {api, params: {itemId: CLIP.id, ...params}});
  await screen.findByRole('button', {name: 'Pause'});
  const video = screen.getByTestId('video');
  fireEvent(video, 'load', 60_000);
  return video;
}

test('the subtitle follows playback', async () => {
  const video = await renderClip();

  fireEvent(video, 'progress', 1500);

  expect(screen.getByText('Good morning.')).toBeOnTheScreen();
});

describe('pressing an inflected target word', () => {
  async function pressWord() {
    const video = await renderClip();
    fireEvent(video, 'progress', 11_000);
    fireEvent.press(screen.getByRole('link', {name: 'advocated'}));
    return video;
  }

  test('opens its card', async () => {
    await pressWord();

    expect(await screen.findByRole('heading', {name: 'advocate'})).toBeOnTheScreen();
  });

  test('pauses the clip', async () => {
    const video = await pressWord();

    await waitFor(() => expect(video.props.isPaused).toBe(true));
  });
});

test('Replay line returns to the start of the current line', async () => {
  const video = await renderClip();
  fireEvent(video, 'progress', 15_000);

  fireEvent.press(screen.getByRole('button', {name: 'Replay line'}));

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({now: 10});
});

test('the chosen speed reaches the player', async () => {
  const video = await renderClip();
  fireEvent.press(screen.getByRole('button', {name: 'Playback speed: 1×'}));

  fireEvent.press(screen.getByText('0.75×'));

  expect(video.props.rate).toBe(0.75);
});

test('a link from a card starts at the line with its word', async () => {
  await renderClip({lexiconKey: ENTRY.key});

  expect(screen.getByRole('link', {name: 'advocated'})).toBeOnTheScreen();
});

test('a playback error says how to retry', async () => {
  const video = await renderClip();

  fireEvent(video, 'error');

  expect(screen.getByText(/The clip didn’t load/)).toBeOnTheScreen();
});
