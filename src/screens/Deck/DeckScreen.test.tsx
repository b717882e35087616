import {screen} from '@testing-library/react-native';

import {
  createCardState,
  createDeck,
  createWordsOptions,
  FUTURE,
} from '../../../test/factories/words';
import {renderScreen} from '../../../test/render';
import {pressButton} from '../../../test/runner';
import {SAVED_WORDS_DECK_ID, saveWord} from '../../store/savedWordsSlice';
import {DeckScreen} from './DeckScreen';

const params = {itemId: 'deck'};

test.each([
  ['Learn new words', []],
  ['Review 1 card', [createCardState('humid')]],
  ['Review early', createDeck().cards.map(({id}) => createCardState(id, {dueAt: FUTURE}))],
])('the main action is "%s"', async (name, cards) => {
  await renderScreen(DeckScreen, {...createWordsOptions({cards}), params});

  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});

test('a deck outside the plan offers Plans', async () => {
  const options = createWordsOptions();
  options.api.setError('get', '/items/{item_id}', {status: 403, code: 'plan_required'});

  await renderScreen(DeckScreen, {...options, params});

  expect(await screen.findByRole('button', {name: 'See plans'})).toBeOnTheScreen();
});

test('removing the last saved word empties My words', async () => {
  await renderScreen(DeckScreen, {
    params: {itemId: SAVED_WORDS_DECK_ID},
    prepareStore: store => store.dispatch(saveWord({word: 'hygge', sentence: '', entry: null})),
  });

  await pressButton('hygge');
  await pressButton('Remove from My words');

  expect(screen.getByText('No saved words yet')).toBeOnTheScreen();
});
