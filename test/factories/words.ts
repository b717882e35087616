import {receiveCardStates} from '../../src/store/syncedRecord';
import {createId} from '../../src/utils/createId';
import {createEmptyEntry} from '../../src/utils/wordCards';
import {FakeApiClient} from '../FakeApiClient';
import {createCataloguePage, createItem} from './content';

export const PAST = '2020-01-01T00:00:00.000Z';
export const FUTURE = '2100-01-01T00:00:00.000Z';

const DEFINITIONS_BY_WORD = {
  scarce: 'Hard to find.',
  humid: 'Warm and wet.',
  candid: 'Telling the truth.',
  rigid: 'Unable to bend.',
};

export function createEntry(word, overrides = {}) {
  const entry = createEmptyEntry(word);
  return {
    ...entry,
    key: `${word}-adjective`,
    partOfSpeech: 'adjective',
    definition: DEFINITIONS_BY_WORD[word] ?? `${word}.`,
    examples: [`It was ${word} there.`],
    ...overrides,
    translations: {...entry.translations, es: `es-${word}`, ...overrides.translations},
  };
}

/** Each card's id is its word. */
export function createDeck({
  lexicon = Object.keys(DEFINITIONS_BY_WORD).map(word => createEntry(word)),
  ...overrides
} = {}) {
  const cards = lexicon.map(({word, key}) => ({id: word, lexiconKey: key, clipId: null}));
  return createItem({
    id: 'deck',
    kind: 'deck',
    section: 'vocabulary',
    exam: null,
    title: 'Describing things',
    wordCount: cards.length,
    sections: [],
    cards,
    lexicon,
    ...overrides,
  });
}

/** A due card in box 2, as the server reports it. */
export function createCardState(cardId, overrides = {}) {
  return {
    cardId,
    changeId: createId(),
    changedAt: PAST,
    sequence: 1,
    deckId: 'deck',
    box: 2,
    dueAt: PAST,
    ...overrides,
  };
}

/** Returns the render options of a learner who has `item` in the catalogue and has pulled `cards`. */
export function createWordsOptions({item = createDeck(), cards = []} = {}) {
  const api = new FakeApiClient();
  api.setResponse('get', '/profile', {goal: 'ielts', translationLang: 'es'});
  api.setResponse('get', '/content', createCataloguePage({items: [item]}));
  api.setResponse('get', '/items/{item_id}', item);
  return {api, prepareStore: store => store.dispatch(receiveCardStates({cards, words: []}))};
}

/** A lookup of "scarce", whose other dictionary sense is the adverb "Only just." */
export function createLookup() {
  const senses = [{definition: 'Only just.', examples: ['She had scarce arrived.'], synonyms: []}];
  return {
    mainEntry: createEntry('scarce'),
    entries: [{word: 'scarce', partOfSpeech: 'adverb', ipa: null, senses}],
    spellingSuggestions: [],
  };
}
