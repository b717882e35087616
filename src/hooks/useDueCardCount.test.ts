import {waitFor} from '@testing-library/react-native';

import {createCardState, createDeck, createWordsOptions, FUTURE} from '../../test/factories/words';
import {renderHookWithProviders} from '../../test/render';
import {useCardPull} from '../api/cardProgress';
import {useCatalogue} from '../api/content';
import {useDeckCards} from './useDeckCards';
import {useDueCardCount} from './useDueCardCount';

/** Resolves to the count once the catalogue and the query of `useOtherQuery` have loaded. */
async function getDueCount(options, useOtherQuery = useCatalogue) {
  const {result} = await renderHookWithProviders(
    () => ({count: useDueCardCount(), queries: [useCatalogue(), useOtherQuery()]}),
    options,
  );
  await waitFor(() => expect(result.current.queries.every(query => query.data)).toBe(true));
  return result.current.count;
}

test('counts only cards whose due date has passed', async () => {
  const cards = [createCardState('scarce'), createCardState('humid', {dueAt: FUTURE})];

  expect(await getDueCount(createWordsOptions({cards}))).toBe(1);
});

test('omits the cards of a locked deck', async () => {
  const options = createWordsOptions({
    item: createDeck({isLocked: true}),
    cards: [createCardState('scarce')],
  });

  expect(await getDueCount(options)).toBe(0);
});

test('omits a card that has left its deck', async () => {
  const options = createWordsOptions({cards: [createCardState('withdrawn')]});
  const useDeck = () => useDeckCards(['deck']);

  expect(await getDueCount(options, useDeck)).toBe(0);
});

test('includes every page of a pull', async () => {
  const options = createWordsOptions();
  options.api.setResponse('get', '/cardprogress', ({query: {since}}) => ({
    cards: [createCardState(`card${since}`)],
    words: [],
    nextSince: since + 1,
    hasMore: since === 0,
  }));

  expect(await getDueCount(options, useCardPull)).toBe(2);
});
