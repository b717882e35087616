import {createCardState, createEntry, PAST} from '../../test/factories/words';
import {createTestRuntime, restartRuntime} from '../../test/runtime';
import {reviewCard, undoReview} from '../store/cardProgressSlice';
import {flushState} from '../store/createStore';
import {saveWord, selectSavedWords} from '../store/savedWordsSlice';
import {receiveCardStates} from '../store/syncedRecord';
import {completeEntry, selectSyncEntries} from '../store/syncQueueSlice';
import {sendCards} from './cardSender';

const ROUTE = '/cardprogress';

async function createDevice() {
  const runtime = await createTestRuntime();
  const {api, store} = runtime;
  api.setResponse('put', ROUTE, ({body}) => ({
    cards: body.cards.map(card => ({...card, deckId: 'deck', sequence: 5})),
    words: body.words.map(word => ({...word, entry: createEntry('scarce'), sequence: 5})),
  }));
  return {
    ...runtime,
    getCard: () => store.getState().cardProgress.card,
    getUploads: () => api.getRequests('put', ROUTE).map(request => request.body),
    markKnown: () => store.dispatch(reviewCard({cardId: 'card', deckId: 'deck', rating: 'known'})),
    pullCard: state =>
      store.dispatch(receiveCardStates({cards: [createCardState('card', state)], words: []})),
    async sendQueue() {
      const [entry] = selectSyncEntries(store.getState());
      await sendCards(entry, runtime, new AbortController().signal);
      store.dispatch(completeEntry(entry));
    },
  };
}

test('an unsent review is still queued after a restart', async () => {
  const device = await createDevice();
  device.markKnown();
  await device.store.dispatch(flushState());

  const state = (await restartRuntime(device)).store.getState();

  expect(state.cardProgress.card).toMatchObject({box: 2, isUnsent: true});
  expect(selectSyncEntries(state)).toMatchObject([{kind: 'cards'}]);
});

test('a confirmed review leaves the queue', async () => {
  const {markKnown, sendQueue, store} = await createDevice();
  markKnown();

  await sendQueue();

  expect(selectSyncEntries(store.getState())).toEqual([]);
});

test('a review made during the request is not overwritten by its response', async () => {
  const {markKnown, sendQueue, getCard} = await createDevice();
  markKnown();

  const request = sendQueue();
  markKnown();
  await request;

  expect(getCard()).toMatchObject({box: 3, isUnsent: true});
});

test('a pull does not overwrite an unsent review', async () => {
  const {markKnown, pullCard, getCard} = await createDevice();
  markKnown();

  pullCard({box: 5});

  expect(getCard().box).toBe(2);
});

test('the later review of another phone replaces a sent one', async () => {
  const {api, markKnown, sendQueue, getCard} = await createDevice();
  api.setResponse('put', ROUTE, {cards: [createCardState('card', {box: 5})], words: []});
  markKnown();

  await sendQueue();

  expect(getCard()).toMatchObject({box: 5, isUnsent: false});
});

test('a response older than a pull keeps the card queued', async () => {
  const {markKnown, pullCard, sendQueue, store} = await createDevice();
  markKnown();

  const request = sendQueue();
  pullCard({box: 5, sequence: 6});
  await request;

  expect(selectSyncEntries(store.getState())).toHaveLength(1);
});

test('an undo after a sync sends the earlier state in place of the review', async () => {
  const {pullCard, markKnown, sendQueue, getCard, getUploads, store} = await createDevice();
  pullCard({box: 2});
  const previous = getCard();
  const {changeId} = markKnown().payload;
  await sendQueue();

  store.dispatch(undoReview({cardId: 'card', previous}));
  await sendQueue();

  expect(getUploads()[1].cards).toMatchObject([
    {box: 2, dueAt: PAST, changedAt: PAST, replacedChangeIds: [changeId]},
  ]);
});

test('a card that the server does not know is not sent again', async () => {
  const {api, markKnown, sendQueue, store} = await createDevice();
  api.setResponse('put', ROUTE, {cards: [], words: []});
  markKnown();

  await sendQueue();

  expect(selectSyncEntries(store.getState())).toEqual([]);
});

test('a backlog is sent in batches, words before reviews', async () => {
  const {markKnown, sendQueue, getUploads, store} = await createDevice();
  for (let index = 0; index < 101; index += 1) {
    store.dispatch(saveWord({word: `word${index}`, sentence: '', entry: null}));
  }
  markKnown();

  await sendQueue();
  await sendQueue();

  expect(getUploads().map(({words, cards}) => `${words.length}+${cards.length}`)).toEqual([
    '100+0',
    '1+1',
  ]);
});

test('a word saved offline gets its definition when it is sent', async () => {
  const {sendQueue, store} = await createDevice();
  store.dispatch(saveWord({word: 'scarce', sentence: 'Rooms are scarce.', entry: null}));

  await sendQueue();

  expect(selectSavedWords(store.getState())[0].entry.definition).toBe('Hard to find.');
});

test('a sense from the dictionary is sent with its definition', async () => {
  const {getUploads, sendQueue, store} = await createDevice();
  const entry = createEntry('scarce', {key: '', definition: 'Only just.'});
  store.dispatch(saveWord({word: 'scarce', sentence: '', entry}));

  await sendQueue();

  expect(getUploads()[0].words).toMatchObject([{lexiconKey: '', definition: 'Only just.'}]);
});
