import {fireEvent, screen} from '@testing-library/react-native';

import {createItem} from '../../../test/factories/content';
import {createGloss, createPassage} from '../../../test/factories/questions';
import {FakeApiClient} from '../../../test/FakeApiClient';
import {renderScreen} from '../../../test/render';
import {lightColors} from '../../theme/colors';
import {PassageScreen} from './PassageScreen';

function renderPassage(translationLang = 'es') {
  const item = createItem({
    kind: 'passage',
    format: null,
    passage: createPassage(),
    lexicon: [createGloss()],
  });
  const api = new FakeApiClient();
  api.setResponse('get', '/profile', {goal: 'ielts', translationLang});
  api.setResponse('get', '/items/{item_id}', item);
  return renderScreen(PassageScreen, {api, params: {itemId: item.id}});
}

test("an inflected form opens its headword in the profile's language", async () => {
  await renderPassage();

  fireEvent.press(await screen.findByRole('link', {name: 'advocated'}));

  expect(await screen.findByText('abogar por')).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'advocate'})).toBeOnTheScreen();
});

test('an Arabic translation runs from right to left', async () => {
  await renderPassage('ar');

  fireEvent.press(await screen.findByRole('link', {name: 'advocated'}));

  expect(await screen.findByText('يناصر')).toHaveStyle({
    textAlign: 'right',
    writingDirection: 'rtl',
  });
});

test('pressing a sentence toggles its highlight', async () => {
  await renderPassage();
  const sentence = await screen.findByText('Books were chained to desks.');
  const highlight = {backgroundColor: lightColors.accentSoft};

  fireEvent.press(sentence);
  expect(sentence).toHaveStyle(highlight);

  fireEvent.press(sentence);
  expect(sentence).not.toHaveStyle(highlight);
});
