import {fireEvent, screen} from '@testing-library/react-native';

import {createEntry, createLookup, createWordsOptions} from '../../../../test/factories/words';
import {pressButton} from '../../../../test/formActions';
import {renderScreen} from '../../../../test/render';
import {WordSheet} from '../../../screens/SpeakingFeedback/components/WordSheet';
import {saveWord, selectSavedWords} from '../../../store/savedWordsSlice';
import {RevisionSheet} from '../feedback/RevisionSheet';
import {TranslationPanel} from '../TranslationPanel';
import {WordLookupSheet} from './WordLookupSheet';

const entry = createEntry('scarce');
const sentence = 'Rooms are scarce here.';
const TEXT = `Book early. ${sentence}`;

/** Returns a function that reads the saved words. */
async function renderSource(element, {isDictionaryReachable = true, savedEntry = null} = {}) {
  const {api} = createWordsOptions();
  api.setResponse('get', '/dictionary/entries', createLookup());
  if (!isDictionaryReachable) {
    api.setError('get', '/dictionary/entries', 'network_error');
  }
  const {store} = await renderScreen(() => element, {
    api,
    prepareStore: ({dispatch}) =>
      savedEntry && dispatch(saveWord({word: savedEntry.word, sentence: '', entry: savedEntry})),
  });
  return () => selectSavedWords(store.getState());
}

test('the translation panel saves its word with the sentence', async () => {
  const getSavedWords = await renderSource(<TranslationPanel selection={{entry, sentence}} />);

  await pressButton('Add to my words');

  expect(getSavedWords()).toMatchObject([{entry, sentence}]);
});

test('a second press removes the word', async () => {
  const getSavedWords = await renderSource(<TranslationPanel selection={{entry, sentence}} />);

  await pressButton('Add to my words');
  await pressButton(/^Saved to My words/);

  expect(getSavedWords()).toEqual([]);
});

test('a script word is saved as a card with its own sentence', async () => {
  const getSavedWords = await renderSource(<WordLookupSheet text={TEXT} />);
  fireEvent.press(screen.getByRole('link', {name: 'scarce'}));
  await screen.findByText(entry.definition);

  await pressButton('Add to my words');

  expect(getSavedWords()).toMatchObject([{entry, sentence}]);
});

test('a script word is saved with the sense that the learner chose', async () => {
  const getSavedWords = await renderSource(<WordLookupSheet text={TEXT} />);
  fireEvent.press(screen.getByRole('link', {name: 'scarce'}));
  await pressButton('Choose another meaning');

  fireEvent.press(await screen.findByRole('radio', {name: /Only just/}));
  await pressButton('Add to my words');

  expect(getSavedWords()).toMatchObject([{entry: {definition: 'Only just.'}, sentence}]);
});

test('a gloss replaces the other sense of a saved word', async () => {
  const otherSense = createEntry('scarce', {key: '', definition: 'Only just.'});
  const getSavedWords = await renderSource(<TranslationPanel selection={{entry, sentence}} />, {
    savedEntry: otherSense,
  });

  await pressButton(/^Save this meaning/);

  expect(getSavedWords()).toMatchObject([{entry, sentence}]);
});

test('a script word can be saved while the dictionary is unreachable', async () => {
  const getSavedWords = await renderSource(<WordLookupSheet text={TEXT} />, {
    isDictionaryReachable: false,
  });
  fireEvent.press(screen.getByRole('link', {name: 'scarce'}));
  await screen.findByText(/can’t reach the dictionary/);

  await pressButton('Add to my words');

  expect(getSavedWords()).toMatchObject([{word: 'scarce', entry: null, sentence}]);
});

test('a spoken word is saved with its sentence from the transcript', async () => {
  const transcript = TEXT.split(' ').map(text => ({
    text,
    word: text,
    status: 'clear',
    startMs: null,
    ipa: null,
    phonemes: [],
  }));
  const getSavedWords = await renderSource(
    <WordSheet word={transcript[4]} transcript={transcript} recording={{uri: null}} />,
  );

  await pressButton('Add to my words');

  expect(getSavedWords()).toMatchObject([{word: 'scarce', sentence}]);
});

test('a suggested word is saved with the rephrased sentence', async () => {
  const segments = [
    {original: 'Book early. Rooms are ', change: null},
    {original: 'very few', change: {kind: 'vocabulary', replacement: 'scarce', reason: ''}},
    {original: ' here.', change: null},
  ];
  const getSavedWords = await renderSource(
    <RevisionSheet segments={segments} initialSegmentIndex={0} />,
  );

  await pressButton('Add to my words');

  expect(getSavedWords()).toMatchObject([{word: 'scarce', sentence}]);
});
