import {fireEvent, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';

import {createItem, createMediaLink, createTrack} from '../../../test/factories/content';
import {createGloss} from '../../../test/factories/questions';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {createFakeServices} from '../../../test/fakeServices';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {ListeningScreen} from './ListeningScreen';

const LINES = [
  {speaker: '', text: 'Good morning.', startMs: 0, endMs: 1500},
  {speaker: '', text: 'Few advocated it.', startMs: 2000, endMs: 4000},
];

async function renderListening() {
  const seekTo = jest.fn();
  function VideoView({ref, ...props}) {
    useImperativeHandle(ref, () => ({seekTo}));
    return <View testID="video" {...props} />;
  }
  const item = createItem({
    kind: 'audio',
    audio: createTrack({lines: LINES}),
    media: [createMediaLink()],
    lexicon: [createGloss()],
  });
  const api = new FakeApiClient();
  api.setResponse('get', '/profile', {goal: 'ielts', translationLang: 'ko'});
  api.setResponse('get', '/items/{item_id}', item);
  await renderScreen(ListeningScreen, {
    api,
    services: {...createFakeServices(), VideoView},
    params: {itemId: item.id},
  });
  fireEvent(await screen.findByTestId('video'), 'load', 4000);
  return seekTo;
}

test('pressing a script line plays from the pause before its first word', async () => {
  const seekTo = await renderListening();

  fireEvent.press(screen.getByRole('radio', {name: LINES[1].text}));

  const [positionMs] = seekTo.mock.lastCall;
  expect(positionMs).toBeGreaterThan(LINES[0].endMs);
  expect(positionMs).toBeLessThan(LINES[1].startMs);
});

test('a key word opens its translation', async () => {
  await renderListening();

  await pressButton('advocate');

  expect(await screen.findByText('옹호하다')).toBeOnTheScreen();
});

test('a retry loads a recording that failed', async () => {
  await renderListening();
  fireEvent(screen.getByTestId('video'), 'error');

  await pressButton('Try again');

  expect(await screen.findByTestId('video')).toBeOnTheScreen();
});
