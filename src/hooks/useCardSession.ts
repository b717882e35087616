import {useState} from 'react';

import {useCatalogue} from '../api/content';
import {type CardProgressState, selectCardProgress} from '../store/cardProgressSlice';
import {useAppSelector} from '../store/hooks';
import {createId} from '../utils/createId';
import type {WordCard} from '../utils/wordCards';
import {type DeckQuery, useDeckCards} from './useDeckCards';

export interface CardSession<Step> {
  query: DeckQuery;
  /** Null until the decks have loaded. */
  session: {id: string; steps: Step[]} | null;
  startNextSession: () => void;
}

/** Builds a session's steps once, so that neither its reviews nor a sync change them. */
export function useCardSession<Step>(
  deckIds: string[],
  buildSteps: (cards: WordCard[], progress: CardProgressState) => Step[],
): CardSession<Step> {
  // Callers derive `deckIds` from the catalogue.
  const isCataloguePending = useCatalogue().isPending;
  const query = useDeckCards(deckIds);
  const progress = useAppSelector(selectCardProgress);
  const [session, setSession] = useState<CardSession<Step>['session']>(null);
  if (session === null && query.data !== undefined && !isCataloguePending) {
    setSession({id: createId(), steps: buildSteps(query.data, progress)});
  }
  return {query, session, startNextSession: () => setSession(null)};
}
