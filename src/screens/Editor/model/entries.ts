import type {Schemas} from '../../../api/types';
import {i18n} from '../../../i18n';
import {joinDetails} from '../../../utils/joinDetails';
import {LANGUAGES} from '../../../utils/profileOptions';

type Entry = Schemas['LexiconEntryView'];

/** "adjective · Hard to find.", with "2 translations missing" on a second line if any are. */
export function describeEntry({partOfSpeech, definition, translations}: Entry): string {
  const count = LANGUAGES.filter(language => translations[language] === '').length;
  const meaning = joinDetails(partOfSpeech && i18n.t(`partOfSpeech.${partOfSpeech}`), definition);
  return count === 0
    ? meaning
    : `${meaning}\n${i18n.t('words.missingTranslations', {ns: 'editor', count})}`;
}

export function addKeys(keys: string[], entries: Entry[]): string[] {
  return [...new Set([...keys, ...entries.map(entry => entry.key)])];
}
