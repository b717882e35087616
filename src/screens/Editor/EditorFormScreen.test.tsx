import {act, screen, waitFor} from '@testing-library/react-native';

import {
  createEditorApi,
  createEditorItem,
  createTestItem,
  PART_PATH,
  pressElements,
  renderForm,
  typeText,
} from '../../../test/editor';
import {createGloss} from '../../../test/factories/questions';
import {EMPTY_LINE, EMPTY_PASSAGE, EMPTY_TRACK} from './model/emptyValues';
import {createQuestion} from './model/questionTemplates';

describe('a question', () => {
  async function renderQuestion(taskType, type?) {
    const passage = {...EMPTY_PASSAGE, paragraphs: ['Reefs bleach. Some recover.']};
    const api = createEditorApi(
      createTestItem({passage, questions: [createQuestion(taskType, type)]}),
    );
    const {getDraft} = await renderForm(api, `${PART_PATH}.questions.0`);
    return () => getDraft().document.sections[0].parts[0].questions[0];
  }

  test('takes its evidence from the passage', async () => {
    const getQuestion = await renderQuestion('multiple_choice');

    await pressElements('button', 'Choose from the text');
    await pressElements('radio', 'Some recover.');

    expect(getQuestion().solutions[0].evidence).toBe('Some recover.');
  });

  test('gets an answer field for an inserted blank', async () => {
    const getQuestion = await renderQuestion('sentence_completion');
    await typeText('Line 1', 'Reefs ');

    await pressElements('button', 'Insert a blank in Line 1');
    await typeText('Correct answer', 'bleach');

    expect(getQuestion()).toMatchObject({
      body: {lines: ['Reefs {{1}}']},
      solutions: [{acceptedText: 'bleach'}],
    });
  });

  test('with options for each blank has one key for all of them', async () => {
    const getQuestion = await renderQuestion('text_completion', 'blank_choice');

    for (const option of ['C is correct', 'A is correct']) {
      await pressElements('button', 'Insert a blank in Line 1');
      await pressElements('radio', option);
    }

    expect(getQuestion().solutions).toMatchObject([{answerKey: [2, 0]}]);
  });

  test.each([
    ['numeric_entry', 'Correct answer', '1/2', {solutions: [{acceptedText: '1/2'}]}],
    ['essay', 'Minimum words', '', {minWordCount: null}],
    ['cue_card', 'Seconds to speak', '90', {respSec: 90}],
  ])('of type %s stores "%s"', async (taskType, label, text, expected) => {
    const getQuestion = await renderQuestion(taskType);

    await typeText(label, text);

    expect(getQuestion()).toMatchObject(expected);
  });

  test('is deleted after confirmation', async () => {
    const getQuestion = await renderQuestion('multiple_choice');

    await pressElements('button', 'Delete Question 1', 'Delete');

    expect(getQuestion()).toBeUndefined();
  });
});

describe('a recording', () => {
  const LINE = {...EMPTY_LINE, text: 'Good morning.'};

  async function uploadRecording({status = 'done', file = {}, isDelayed = false}) {
    const api = createEditorApi(createTestItem({audio: {...EMPTY_TRACK, lines: [LINE]}}));
    api.setResponse('post', '/editor/media', {
      mediaKey: 'uploads/a.mp3',
      durationMs: 4000,
      waveform: [],
    });
    api.setResponse('post', '/editor/alignments', {
      status,
      lines: [{...LINE, startMs: 1000, endMs: 3000}],
    });
    if (isDelayed) {
      api.delayResponse('post', '/editor/media');
    }
    await renderForm(api, `${PART_PATH}.audio`, file);
    await pressElements('button', 'Upload a recording');
    return api;
  }

  test('gets line times after its upload', async () => {
    await uploadRecording({});

    expect(await screen.findByText('0:01–0:03')).toBeOnTheScreen();
  });

  test('that does not match its script says so', async () => {
    await uploadRecording({status: 'mismatch'});

    expect(await screen.findByText(/^The recording doesn’t match/)).toBeOnTheScreen();
  });

  test('shows the progress of its upload', async () => {
    const api = await uploadRecording({isDelayed: true});
    await screen.findByText(/^0% sent/);

    act(() => api.getRequests('post', '/editor/media')[0].onProgress(0.4));

    expect(screen.getByText(/^40% sent/)).toBeOnTheScreen();
  });

  test('stops uploading when cancelled', async () => {
    const api = await uploadRecording({isDelayed: true});

    await pressElements('button', 'Cancel the upload');

    await screen.findByText('Upload a recording');
    expect(api.getRequests('post', '/editor/media')[0].signal.aborted).toBe(true);
  });

  test('over the size limit is refused before it is sent', async () => {
    const api = await uploadRecording({file: {sizeBytes: 101e6}});

    await screen.findByText('The file is larger than 100 MB.');
    expect(api.getRequests('post', '/editor/media')).toEqual([]);
  });
});

describe('a deck', () => {
  const ENTRY = createGloss();

  async function renderDeck() {
    const api = createEditorApi(createEditorItem({kind: 'deck'}));
    api.setResponse('get', '/editor/lexicon', {entries: [ENTRY], nextCursor: null});
    api.setResponse('post', '/editor/lexicon/lookup', {entries: [ENTRY]});
    const {getDraft} = await renderForm(api, 'words');
    return {api, getWords: () => getDraft()?.document.words};
  }

  test('takes a word from the lexicon', async () => {
    const {getWords} = await renderDeck();

    await pressElements('button', 'Add words');
    await pressElements('checkbox', ENTRY.word);

    await waitFor(() => expect(getWords()).toEqual([ENTRY.key]));
  });

  test('takes a word that the editor adds to the lexicon', async () => {
    const {api, getWords} = await renderDeck();
    api.setResponse('put', '/editor/lexicon', ({body}) => ({...ENTRY, key: body.entry.word}));
    await pressElements('button', 'Add words', 'New word');

    await typeText('Word', 'tide');
    await pressElements('button', 'Save');

    await screen.findByRole('searchbox');
    expect(getWords()).toEqual(['tide']);
  });

  test('shows a new word’s error at its field', async () => {
    const {api} = await renderDeck();
    const fieldErrors = [{path: 'word', message: 'Enter the word.'}];
    api.setError('put', '/editor/lexicon', {status: 422, code: 'invalid_item', fieldErrors});

    await pressElements('button', 'Add words', 'New word', 'Save');

    expect(await screen.findByRole('alert', {name: 'Enter the word.'})).toBeOnTheScreen();
  });

  test('asks before an unsaved word is discarded', async () => {
    await renderDeck();
    await pressElements('button', 'Add words', 'New word');
    await typeText('Word', 'tide');

    await pressElements('button', 'Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('takes the cards of a table after the editor has checked them', async () => {
    const {api, getWords} = await renderDeck();
    api.setResponse('post', '/editor/imports/deck', {cards: [ENTRY]});
    api.setResponse('post', '/editor/lexicon/cards', {entries: [ENTRY]});

    await pressElements('button', 'Import table', 'Add 1 word');

    await waitFor(() => expect(getWords()).toEqual([ENTRY.key]));
  });

  test('names the row that prevents an import', async () => {
    const {api} = await renderDeck();
    const fieldErrors = [{path: 'file', message: 'Row 3: Enter a definition.'}];
    api.setError('post', '/editor/imports/deck', {status: 422, code: 'invalid_file', fieldErrors});

    await pressElements('button', 'Import table');

    expect(await screen.findByText('Row 3: Enter a definition.')).toBeOnTheScreen();
  });
});
