import {fireEvent, screen} from '@testing-library/react-native';

import {createEntry, createLookup, createWordsOptions} from '../../../test/factories/words';
import {createFakeServices} from '../../../test/fakeServices';
import {pressButton} from '../../../test/formActions';
import {renderScreen} from '../../../test/render';
import {selectSavedWords} from '../../store/savedWordsSlice';
import {DictionaryScreen} from './DictionaryScreen';

const SUGGESTIONS = [{word: 'scarce', definition: 'In short supply.'}];

function lookUpWord(word: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), word);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

function renderDictionary() {
  const options = createWordsOptions();
  options.api.setResponse('get', '/dictionary/suggestions', {suggestions: SUGGESTIONS});
  options.api.setResponse('get', '/dictionary/entries', ({query: {query}}) => ({
    mainEntry: query.startsWith('scarce') ? createEntry('scarce') : null,
    entries: [],
    spellingSuggestions: SUGGESTIONS,
  }));
  return renderScreen(DictionaryScreen, options);
}

test('a suggestion opens its entry with the translation', async () => {
  await renderDictionary();

  fireEvent.changeText(screen.getByRole('searchbox'), 'sca');
  await pressButton(/^scarce/);

  expect(await screen.findByText('es-scarce')).toBeOnTheScreen();
});

test('an inflected form names its base', async () => {
  await renderDictionary();

  lookUpWord('scarcer');

  expect(await screen.findByText('“scarcer” is a form of “scarce”.')).toBeOnTheScreen();
});

test('a spelling suggestion opens its entry', async () => {
  await renderDictionary();

  lookUpWord('scarse');

  await pressButton(/^scarce/);

  expect(await screen.findByText('Hard to find.')).toBeOnTheScreen();
});

test('a found word becomes a recent lookup', async () => {
  await renderDictionary();

  lookUpWord('scarce');
  await screen.findByText('Hard to find.');

  await pressButton('Clear search');

  expect(screen.getByRole('button', {name: 'scarce'})).toBeOnTheScreen();
});

test('a bookmark saves its own sense', async () => {
  const {api} = createWordsOptions();
  api.setResponse('get', '/dictionary/entries', createLookup());
  const {store} = await renderScreen(DictionaryScreen, {api});
  lookUpWord('scarce');

  await pressButton('Save this meaning: Only just.');

  expect(selectSavedWords(store.getState())).toMatchObject([
    {
      entry: {partOfSpeech: 'adverb', definition: 'Only just.'},
      sentence: 'She had scarce arrived.',
    },
  ]);
});

test('a new word cannot be looked up offline', async () => {
  const {api} = createWordsOptions();
  const services = createFakeServices();
  services.networkMonitor.setOnline(false);
  api.setError('get', '/dictionary/entries', 'network_error');

  await renderScreen(DictionaryScreen, {api, services});
  lookUpWord('scarce');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
