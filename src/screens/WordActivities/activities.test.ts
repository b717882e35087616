import {createDeck, createEntry} from '../../../test/factories/words';
import {listDeckCards} from '../../utils/wordCards';
import {buildClozeQuestions, buildMatchBoards, formatClozeText} from './activities';

const SCARCE = createEntry('scarce', {translations: {es: 'escaso, raro', zh: '稀缺的'}});
const OTHER_WORDS = ['candid', 'humid'];

/** Returns the question on `entry`, which is the weakest card. */
function buildQuestion(entry, ...otherEntries) {
  const lexicon = [entry, ...otherEntries, ...OTHER_WORDS.map(word => createEntry(word))];
  return buildClozeQuestions(listDeckCards(createDeck({lexicon})), {[entry.word]: {box: 1}})[0];
}

test('questions go from the lowest box to the new cards', () => {
  const progress = {scarce: {box: 5}, candid: {box: 1}, rigid: {box: 3}};

  const questions = buildClozeQuestions(listDeckCards(createDeck()), progress);

  expect(questions.map(({card}) => card.id)).toEqual(['candid', 'rigid', 'scarce', 'humid']);
});

test.each([
  ['another part of speech', {partOfSpeech: 'noun'}],
  ['a shared translation', {translations: {es: 'raro'}}],
  ['a shared Chinese character', {translations: {zh: '稀少的'}}],
  ['a similar definition', {definition: 'Not easy to find.'}],
  ['the answer in its definition', {definition: 'Very scarce.'}],
])('a word with %s is no distractor', (_, overrides) => {
  const {options} = buildQuestion(SCARCE, createEntry('rare', overrides));

  expect(options.map(option => option.id).sort()).toEqual([...OTHER_WORDS, 'scarce']);
});

test.each([
  ['Rooms grew scarcer.', 'Rooms grew _.'],
  ['It is a scarce metal.', 'It is a(n) _ metal.'],
  ['Scarce means scarce.', '_ means _.'],
])('"%s" is shown as "%s"', (example, expectedText) => {
  const {runs} = buildQuestion({...SCARCE, forms: ['scarce', 'scarcer'], examples: [example]});

  expect(formatClozeText(runs, '_')).toBe(expectedText);
});

test('a card whose examples lack its word gets no question', () => {
  expect(buildQuestion({...SCARCE, examples: ['Few are left.']}).card.id).not.toBe('scarce');
});

test('a board has only one of two synonyms', () => {
  const lexicon = [
    SCARCE,
    createEntry('rare', {definition: 'Very scarce.'}),
    ...OTHER_WORDS.map(word => createEntry(word)),
  ];

  const [board] = buildMatchBoards(listDeckCards(createDeck({lexicon})), {rare: {box: 1}});

  expect(board.words.map(card => card.id).sort()).toEqual([...OTHER_WORDS, 'rare']);
});
