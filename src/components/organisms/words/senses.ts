import type {Schemas} from '../../../api/types';
import {createEmptyEntry, isDialogue, type LexiconEntry} from '../../../utils/wordCards';

/** Returns one dictionary sense as a card's entry. `form` is the word as it was looked up. */
export function createSenseEntry(
  {word, partOfSpeech, ipa}: Schemas['DictionaryEntryView'],
  {definition, examples}: Schemas['DictionarySense'],
  form: string,
): LexiconEntry {
  const forms = [...new Set([word.toLowerCase(), form.toLowerCase()])];
  return {...createEmptyEntry(word), partOfSpeech, ipa, definition, examples, forms};
}

/** Returns every sense that a lookup of `form` found, the likeliest first. */
export function listSenses(
  {mainEntry, entries}: Schemas['DictionaryLookup'],
  form: string,
): LexiconEntry[] {
  if (mainEntry === null) {
    return [];
  }
  const senses = entries.flatMap(entry =>
    entry.senses.map(sense => createSenseEntry(entry, sense, form)),
  );
  return [mainEntry, ...senses.filter(sense => !isSameSense(sense, mainEntry))];
}

/** A lexicon entry remains one sense when an editor rewrites its definition. */
export function isSameSense(first: LexiconEntry, second: LexiconEntry): boolean {
  return (first.key !== '' && first.key === second.key) || first.definition === second.definition;
}

/** Returns an example that is one sentence, or an empty string. */
export function findExampleSentence(examples: string[]): string {
  return examples.find(example => !isDialogue(example)) ?? '';
}
