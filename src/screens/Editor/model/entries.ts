import type {Schemas} from '../../../api/types';
import {i18n} from '../../../i18n';
import {joinDetails} from '../../../utils/joinDetails';
import {LANGUAGES} from '../../../utils/profileOptions';

type Entry = Schemas['LexiconEntryView'];

/** "adjective · Hard to find. · 2 translations missing" */
export function describeEntry({partOfSpeech, definition, translations}: Entry): string {
  const count = LANGUAGES.filter(language => translations[language] === '').length;
  return joinDetails(
    partOfSpeech && i18n.t(`partOfSpeech.${partOfSpeech}`),
    definition,
    count > 0 && i18n.t('words.missingTranslations', {ns: 'editor', count}),
  );
}

export function addKeys(keys: string[], entries: Entry[]): string[] {
  return [...new Set([...keys, ...entries.map(entry => entry.key)])];
}
