import {fireEvent, screen} from '@testing-library/react-native';

import {
  createCardState,
  createDeck,
  createLookup,
  createWordsOptions,
  FUTURE,
} from '../../../test/factories/words';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {
  getSavedWordId,
  SAVED_WORDS_DECK_ID,
  saveWord,
  selectSavedWords,
} from '../../store/savedWordsSlice';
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

test('another sense of a saved word stays on the same card', async () => {
  const {api} = createWordsOptions();
  api.setResponse('get', '/dictionary/entries', createLookup());
  const {store} = await renderScreen(DeckScreen, {
    api,
    params: {itemId: SAVED_WORDS_DECK_ID},
    prepareStore: ({dispatch}) => dispatch(saveWord({word: 'scarcer', sentence: '', entry: null})),
  });
  await pressButton('scarcer');
  await pressButton('Choose another meaning');

  fireEvent.press(await screen.findByRole('radio', {name: /Only just/}));

  expect(selectSavedWords(store.getState())).toMatchObject([
    {cardId: getSavedWordId('scarcer'), entry: {definition: 'Only just.'}},
  ]);
});
