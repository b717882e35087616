import {acceptAttemptUploads} from '../../test/factories/attempts';
import {createItem} from '../../test/factories/content';
import {createSessionTokens, createTestRuntime, restartRuntime, USER_ID} from '../../test/runtime';
import release from '../../test/storedRows/release-1.0.0.json';
import {listConflictLabels} from '../screens/Editor/model/conflicts';
import {getMediaPath, readDownloadedItem} from '../sync/downloadFiles';
import {BATCH_DELAY_MS, SyncProcessor} from '../sync/SyncProcessor';
import {selectAttemptItem} from './attemptItemsSlice';
import {selectAnswer, selectOpenAttempts} from './attemptsSlice';
import {selectCardProgress, setDeckCards} from './cardProgressSlice';
import {selectDownloads, selectDownloadWithMedia, sumDownloadBytes} from './downloadsSlice';
import {selectDrafts} from './editorDraftsSlice';
import {createLocalResponse} from './localAttempt';
import {selectAppearance, selectReminderTime} from './preferencesSlice';
import {createSession, getPosition} from './runnerSession';
import {selectRunnerSession} from './runnerSlice';
import {selectSavedWords} from './savedWordsSlice';
import {selectUserId} from './sessionSlice';
import {selectSyncEntries} from './syncQueueSlice';
import {selectRecentLookups} from './vocabularySlice';

const ATTEMPT_ROUTE = '/attempts/{attempt_id}';
const DECK_ID = '46e9af56-b950-402e-9b48-6bbe704aa036';
const POSITION = {sectionIndex: 0, pageIndex: 1, remainingSeconds: 420};

let runtime;
let state;

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-01-10T12:00:00Z')});
  const {api, services} = await createTestRuntime({isSignedIn: false});
  await api.tokens.saveTokens(createSessionTokens());
  for (const [key, value] of Object.entries(release.rows)) {
    await services.keyValueStore.setItem(key, JSON.stringify(value));
  }
  services.fileStore.files = new Map(Object.entries(release.files));
  runtime = await restartRuntime({api, services});
  state = runtime.store.getState();
});

function getOpenAttempt() {
  const [{id: attemptId}] = selectOpenAttempts(state);
  const item = selectAttemptItem(state, attemptId);
  return {attemptId, item, questions: item.sections[0].parts[0].questions};
}

describe('restoring the data of release 1.0.0', () => {
  test('keeps the learner signed in', () => {
    expect(selectUserId(state)).toBe(USER_ID);
  });

  test('keeps the preferences', () => {
    expect(selectAppearance(state)).toBe('dark');
    expect(selectReminderTime(state)).toEqual({hour: 19, minute: 30});
  });

  test('keeps the item of an open attempt, with every current field', () => {
    const {item} = getOpenAttempt();

    expect(item.title).toBe('The meeting');
    expect(Object.keys(item).sort()).toEqual(Object.keys(createItem()).sort());
  });

  test('keeps the answers of an open attempt, with every current field', () => {
    const {attemptId, questions} = getOpenAttempt();

    const answers = questions.map(({id}) => selectAnswer(state, attemptId, id));

    const emptyAnswer = {
      ...createLocalResponse(expect.any(String), expect.any(String)),
      version: 1,
    };
    expect(answers).toEqual([
      {...emptyAnswer, choice: [1]},
      {...emptyAnswer, blankTexts: ['library']},
    ]);
  });

  test('keeps the position and remaining time of an open attempt', () => {
    const session = selectRunnerSession(state, getOpenAttempt().attemptId);

    expect(getPosition(session)).toEqual(POSITION);
  });

  test('keeps the flags and notes of an open attempt, with every current field', () => {
    const {attemptId, item, questions} = getOpenAttempt();

    expect(selectRunnerSession(state, attemptId)).toEqual({
      ...createSession('practice', item.sections, Date.parse('2027-01-09T12:03:00Z')),
      phase: 'questions',
      pageIndex: 1,
      deadline: Date.parse('2027-01-09T12:10:00Z'),
      flaggedQuestionIds: [questions[0].id],
      notes: 'Check the place',
    });
  });

  test('keeps card progress', () => {
    expect(Object.values(selectCardProgress(state))).toMatchObject([
      {box: 2, dueAt: '2027-01-11T12:03:00.000Z'},
    ]);
  });

  test('withdraws a card that its deck no longer has', () => {
    runtime.store.dispatch(setDeckCards({deckId: DECK_ID, cardIds: []}));

    const cards = Object.values(selectCardProgress(runtime.store.getState()));

    expect(cards).toMatchObject([{isWithdrawn: true}]);
  });

  test('keeps a saved word with its definition', () => {
    expect(selectSavedWords(state)).toMatchObject([
      {word: 'library', entry: {definition: 'A building that lends books.'}},
    ]);
  });

  test('keeps recent lookups', () => {
    expect(selectRecentLookups(state)).toEqual(['library']);
  });

  test('keeps a downloaded item', async () => {
    const [download] = selectDownloads(state);

    const item = await readDownloadedItem(runtime.services.fileStore, download.directory);

    expect(item).toMatchObject({id: download.itemId, title: 'Opening hours'});
  });

  test('keeps the size of a download', () => {
    expect(sumDownloadBytes(selectDownloads(state))).toBe(2415);
  });

  test('keeps the audio of a downloaded item', async () => {
    const [mediaKey] = selectDownloads(state)[0].mediaKeys;

    const path = getMediaPath(selectDownloadWithMedia(state, mediaKey).directory, mediaKey);

    expect(await runtime.services.fileStore.hasFile(path)).toBe(true);
  });

  test("keeps an editor's draft", () => {
    expect(Object.values(selectDrafts(state))).toMatchObject([
      {document: {title: 'Edited offline'}},
    ]);
  });

  test('finds no conflict between a draft and the version that it is based on', () => {
    const [draft] = Object.values(selectDrafts(state));
    const savedItem = {version: 1, document: {...draft.document, title: 'Unfinished test'}};

    expect(listConflictLabels(draft, savedItem)).toEqual([]);
  });
});

describe('sending the queue of release 1.0.0', () => {
  let processor;

  const getBodies = route => runtime.api.getRequests('put', route).map(request => request.body);

  beforeEach(async () => {
    acceptAttemptUploads(runtime.api);
    runtime.api.setResponse('put', '/cardprogress', ({body}) => ({
      cards: body.cards.map(card => ({...card, sequence: 1})),
      words: body.words.map(word => ({...word, sequence: 2})),
    }));
    processor = new SyncProcessor(runtime, USER_ID);
    processor.startProcessing();
    await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);
  });

  afterEach(() => processor.stopProcessing());

  test('uploads an open attempt', () => {
    expect(getBodies(ATTEMPT_ROUTE).filter(body => !body.submittedAt)).toMatchObject([
      {
        revisionId: getOpenAttempt().item.revisionId,
        mode: 'practice',
        startedAt: '2027-01-09T12:00:00.000Z',
        position: POSITION,
        responses: [{choice: [1]}, {blankTexts: ['library']}],
      },
    ]);
  });

  test('uploads a submission', () => {
    expect(getBodies(ATTEMPT_ROUTE).filter(body => body.submittedAt)).toMatchObject([
      {submittedAt: '2027-01-09T12:03:00.000Z', responses: [{hasRecording: true}]},
    ]);
  });

  test('uploads a recording', () => {
    const path = Object.keys(release.files).find(filePath => filePath.includes('/recordings/'));

    expect(runtime.api.getRequests('post', '/responses/{response_id}/audio')).toMatchObject([
      {parts: {audio: {uri: `file:///${path}`}}},
    ]);
  });

  test('uploads a card review and a saved word', () => {
    expect(getBodies('/cardprogress')).toMatchObject([
      {
        cards: [{box: 2, dueAt: '2027-01-11T12:03:00.000Z', usesServerClock: false}],
        words: [{lexiconKey: 'library-noun', sentence: 'The meeting has moved to the library.'}],
        reviewDates: ['2027-01-09'],
      },
    ]);
  });

  test('empties the queue', () => {
    expect(selectSyncEntries(runtime.store.getState())).toEqual([]);
  });
});
