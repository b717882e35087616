import {fireEvent, screen} from '@testing-library/react-native';

import {createEntry, createWordsOptions} from '../../../test/factories/words';
import {createFakeServices} from '../../../test/fakeServices';
import {renderScreen} from '../../../test/render';
import {pressButton} from '../../../test/runner';
import {DictionaryScreen} from './DictionaryScreen';

const SUGGESTIONS = [{word: 'scarce', definition: 'In short supply.'}];

function renderDictionary(word?: string) {
  const options = createWordsOptions();
  options.api.setResponse('get', '/dictionary/suggestions', {suggestions: SUGGESTIONS});
  options.api.setResponse('get', '/dictionary/entries', ({query: {query}}) => ({
    mainEntry: query.startsWith('scarce') ? createEntry('scarce') : null,
    entries: [],
    spellingSuggestions: SUGGESTIONS,
  }));
  return renderScreen(DictionaryScreen, {...options, params: {word}});
}

test('a suggestion opens its entry with the translation', async () => {
  await renderDictionary();

  fireEvent.changeText(screen.getByRole('searchbox'), 'sca');
  await pressButton(/^scarce/);

  expect(await screen.findByText('es-scarce')).toBeOnTheScreen();
});

test('an inflected form names its base', async () => {
  await renderDictionary('scarcer');

  expect(await screen.findByText('“scarcer” is a form of “scarce”.')).toBeOnTheScreen();
});

test('a spelling suggestion opens its entry', async () => {
  await renderDictionary('scarse');

  await pressButton(/^scarce/);

  expect(await screen.findByText('Hard to find.')).toBeOnTheScreen();
});

test('a found word becomes a recent lookup', async () => {
  await renderDictionary('scarce');
  await screen.findByText('Hard to find.');

  await pressButton('Clear search');

  expect(screen.getByRole('button', {name: 'scarce'})).toBeOnTheScreen();
});

test('a new word cannot be looked up offline', async () => {
  const {api} = createWordsOptions();
  const services = createFakeServices();
  services.networkMonitor.setOnline(false);
  api.setError('get', '/dictionary/entries', 'network_error');

  await renderScreen(DictionaryScreen, {api, services, params: {word: 'scarce'}});

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
