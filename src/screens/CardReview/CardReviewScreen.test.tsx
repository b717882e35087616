import {fireEvent, screen} from '@testing-library/react-native';

import {
  createCardState,
  createDeck,
  createEntry,
  createLookup,
  createWordsOptions,
  FUTURE,
} from '../../../test/factories/words';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {SAVED_WORDS_DECK_ID, saveWord} from '../../store/savedWordsSlice';
import {CardReviewScreen} from './CardReviewScreen';

function renderDueCard(item = createDeck()) {
  return renderScreen(
    CardReviewScreen,
    createWordsOptions({item, cards: [createCardState('humid')]}),
  );
}

test('the front hides the meaning', async () => {
  await renderDueCard();

  await screen.findByText('Box 2 of 5');

  expect(screen.queryByText('Warm and wet.')).not.toBeOnTheScreen();
});

test.each([
  ['meaning', 'Warm and wet.'],
  ['translation', 'es-humid'],
])('a flip shows the %s', async (_name, text) => {
  await renderDueCard();

  await pressButton(/Tap to see the meaning/);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a saved word shows the sense that is chosen during its review', async () => {
  const {api} = createWordsOptions();
  api.setResponse('get', '/dictionary/entries', createLookup());
  await renderScreen(CardReviewScreen, {
    api,
    params: {itemId: SAVED_WORDS_DECK_ID},
    prepareStore: store =>
      store.dispatch(saveWord({word: 'scarce', sentence: '', entry: createEntry('scarce')})),
  });
  await pressButton(/Tap to see the meaning/);
  await pressButton('Choose another meaning');

  fireEvent.press(await screen.findByRole('radio', {name: /Only just/}));

  expect(screen.getByText('Only just.')).toBeOnTheScreen();
});

test('the back links to the clip that speaks the word', async () => {
  const cards = [{id: 'humid', lexiconKey: 'humid-adjective', clipId: 'clip'}];
  const {getCurrentRoute} = await renderDueCard(createDeck({cards}));

  await pressButton(/Tap to see the meaning/);
  await pressButton('Watch it in a clip');

  expect(getCurrentRoute()).toEqual({
    name: 'Clip',
    params: {itemId: 'clip', lexiconKey: 'humid-adjective'},
  });
});

test('Again repeats the card from box 1', async () => {
  await renderDueCard();

  await pressButton(/^Again/);

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  expect(screen.getByText('Box 1 of 5')).toBeOnTheScreen();
});

test('the summary counts only first answers', async () => {
  await renderDueCard();

  await pressButton(/^Again/);
  await pressButton(/^Known/);

  expect(screen.getByText('0 of 1 right first time')).toBeOnTheScreen();
});

test('Undo returns from the summary to the card in its earlier box', async () => {
  await renderDueCard();
  await pressButton(/^Known/);

  await pressButton('Undo');

  expect(screen.getByText('Box 2 of 5')).toBeOnTheScreen();
});

test('a deck with no due card offers its new cards', async () => {
  const options = createWordsOptions({cards: [createCardState('scarce', {dueAt: FUTURE})]});

  await renderScreen(CardReviewScreen, {...options, params: {itemId: 'deck'}});

  expect(await screen.findByText('1 / 3')).toBeOnTheScreen();
});

test('says so when no card is due', async () => {
  await renderScreen(CardReviewScreen, createWordsOptions());

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('a retry starts a session whose deck failed to load', async () => {
  const options = createWordsOptions({cards: [createCardState('humid')]});
  options.api.setError('get', '/items/{item_id}', 500);
  await renderScreen(CardReviewScreen, options);
  await screen.findByText('That didn’t load');
  options.api.setResponse('get', '/items/{item_id}', createDeck());

  await pressButton('Try again');

  expect(await screen.findByText('humid')).toBeOnTheScreen();
});
