import {screen} from '@testing-library/react-native';

import {
  createCardState,
  createDeck,
  createWordsOptions,
  FUTURE,
} from '../../../test/factories/words';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {WordsScreen} from './WordsScreen';

describe('with one of two studied cards due', () => {
  const cards = [createCardState('scarce'), createCardState('humid', {dueAt: FUTURE})];

  test('the deck shows its due count', async () => {
    await renderScreen(WordsScreen, createWordsOptions({cards}));

    expect(await screen.findByText('1 due')).toBeOnTheScreen();
  });

  test('the box chart counts both', async () => {
    await renderScreen(WordsScreen, createWordsOptions({cards}));

    expect(await screen.findByLabelText('Box 2: 2 cards')).toBeOnTheScreen();
  });
});

test('a new learner is offered an open deck', async () => {
  const {getCurrentRoute} = await renderScreen(WordsScreen, createWordsOptions());

  await pressButton(/^Learn new words/);

  expect(getCurrentRoute()).toEqual({name: 'CardReview', params: {itemId: 'deck'}});
});

test('a locked deck opens Plans', async () => {
  const {getCurrentRoute} = await renderScreen(
    WordsScreen,
    createWordsOptions({item: createDeck({isLocked: true})}),
  );

  await pressButton(/Describing things/);

  expect(getCurrentRoute().name).toBe('Plans');
});

test('My words stays reachable when the catalogue fails', async () => {
  const options = createWordsOptions();
  options.api.setError('get', '/content', 500);

  await renderScreen(WordsScreen, options);

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /My words/})).toBeOnTheScreen();
});
