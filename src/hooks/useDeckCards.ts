import type {FetchStatus, UseQueryResult} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {useItems} from '../api/content';
import {isPlanRequiredError} from '../api/errors';
import type {Schemas} from '../api/types';
import {setDeckCards} from '../store/cardProgressSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {SAVED_WORDS_DECK_ID, selectSavedWords} from '../store/savedWordsSlice';
import {createSavedWordCard, listDeckCards, type WordCard} from '../utils/wordCards';

export interface DeckQuery<Data = WordCard[]> {
  data: Data | undefined;
  decks: Schemas['ItemDetail'][];
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

function combineDeckQueries(queries: UseQueryResult<Schemas['ItemDetail']>[]) {
  return {
    // A deck stays in the cache after the plan that included it has ended.
    decks: queries.flatMap(({data, error}) => (data && !isPlanRequiredError(error) ? [data] : [])),
    isPending: queries.some(query => query.isPending),
    error: queries.find(query => query.isError)?.error ?? null,
    fetchStatus: queries.find(query => query.isFetching)?.fetchStatus ?? 'idle',
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}

/** Loads the cards of `deckIds`. A deck that fails is left out, unless no card remains. */
export function useDeckCards(deckIds: string[]): DeckQuery {
  const dispatch = useAppDispatch();
  const itemIds = [...new Set(deckIds)].filter(id => id !== SAVED_WORDS_DECK_ID);
  const {decks, isPending, ...status} = useItems(itemIds, combineDeckQueries);
  const savedWords = useAppSelector(state =>
    deckIds.includes(SAVED_WORDS_DECK_ID) ? selectSavedWords(state) : undefined,
  );
  const cards = useMemo(
    () => [...(savedWords ?? []).map(createSavedWordCard), ...decks.flatMap(listDeckCards)],
    [decks, savedWords],
  );

  useEffect(() => {
    for (const deck of decks) {
      dispatch(setDeckCards({deckId: deck.id, cardIds: deck.cards.map(card => card.id)}));
    }
  }, [decks, dispatch]);

  const hasFailed = status.error !== null && cards.length === 0;
  return {...status, decks, data: isPending || hasFailed ? undefined : cards};
}
