import {screen, waitFor} from '@testing-library/react-native';

import {
  createEditorApi,
  createEditorItem,
  pressElements,
  renderForm,
  typeText,
} from '../../../../test/editor';
import {createGloss} from '../../../../test/factories/questions';
import {createEntry} from '../../../../test/factories/words';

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

  test('can be reordered', async () => {
    const lexicon = [createEntry('humid'), createEntry('rigid')];
    const api = createEditorApi(
      createEditorItem({kind: 'deck', words: lexicon.map(entry => entry.key)}),
    );
    api.setResponse('post', '/editor/lexicon/lookup', {entries: lexicon});
    const {getDraft} = await renderForm(api, 'words');

    await pressElements('button', 'Reorder', 'Move rigid up');

    expect(getDraft().document.words).toEqual(['rigid-adjective', 'humid-adjective']);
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
