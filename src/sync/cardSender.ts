import type {Schemas} from '../api/types';
import type {RootState} from '../store/rootReducer';
import {MAX_UPLOAD_LIST_LENGTH, receiveCardStates, type SyncedRecord} from '../store/syncedRecord';
import {enqueueEntry} from '../store/syncQueueSlice';
import type {Sender} from './SyncContext';

function listUnsentRecords<Value extends SyncedRecord>(records: Record<string, Value>): Value[] {
  return Object.values(records)
    .filter(record => record.isUnsent)
    .slice(0, MAX_UPLOAD_LIST_LENGTH);
}

function pickChangeFields({cardId, changeId, changedAt, replacedChangeIds}: SyncedRecord) {
  return {cardId, changeId, changedAt, replacedChangeIds};
}

function createCardUpload({
  cardProgress,
  savedWords,
  vocabulary,
}: RootState): Schemas['CardUpload'] {
  const words = listUnsentRecords(savedWords);
  // The server ignores the review of a saved word that it has not received.
  const cards = words.length < MAX_UPLOAD_LIST_LENGTH ? listUnsentRecords(cardProgress) : [];
  return {
    sentAt: new Date().toISOString(),
    cards: cards.map(card => ({
      ...pickChangeFields(card),
      box: card.box,
      dueAt: card.dueAt,
      usesServerClock: card.usesServerClock,
    })),
    words: words.map(word => ({
      ...pickChangeFields(word),
      word: word.word,
      sentence: word.sentence,
      lexiconKey: word.entry?.key ?? '',
      // A sense from the dictionary has no key, so its definition identifies it.
      definition: word.entry?.key === '' ? word.entry.definition : '',
      isRemoved: word.isRemoved,
    })),
    reviewDates: vocabulary.unsentReviewDates.slice(0, MAX_UPLOAD_LIST_LENGTH),
  };
}

/** Sends one batch of reviews and saved words, and queues the entry again if any remain. */
export const sendCards: Sender = async (entry, {api, queryClient, store}, signal) => {
  const upload = createCardUpload(store.getState());
  const states = await api.put('/cardprogress', {body: upload, signal});
  if (signal.aborted) {
    return;
  }
  store.dispatch(receiveCardStates({...states, upload}));
  const {cards, words, reviewDates} = createCardUpload(store.getState());
  if (cards.length + words.length + reviewDates.length > 0) {
    store.dispatch(enqueueEntry(entry));
  } else if (upload.cards.length > 0) {
    void queryClient.invalidateQueries({queryKey: ['progress']});
  }
};
