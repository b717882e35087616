import type {Schemas} from '../../../api/types';
import {i18n} from '../../../i18n';

/** Each entry of a list with one of these names has a form of its own. */
const LIST_FORM_NAMES = [
  'sections',
  'parts',
  'questions',
  'lesson',
  'rubricCriteria',
  'shapes',
  'lines',
] as const;
const VALUE_FORM_NAMES = [
  'passage',
  'figure',
  'audio',
  'video',
  'sampleAudio',
  'followUpAudio',
  'words',
  'glosses',
] as const;

export type ListFormName = (typeof LIST_FORM_NAMES)[number];
export type ValueFormName = (typeof VALUE_FORM_NAMES)[number];

export interface FormLocation {
  name: ListFormName | ValueFormName;
  path: string;
  /** Set for an entry of a list. */
  index?: number;
}

/** Returns the forms that lead to the field at `path`, outermost first. */
export function listForms(path: string): FormLocation[] {
  // A question's body is edited in the question's form, although it has `lines`.
  const keys = path.replace(/\.body\..*/, '').split('.');
  return keys.flatMap((key, keyIndex): FormLocation[] => {
    const formPath = keys.slice(0, keyIndex + 1).join('.');
    const listName = LIST_FORM_NAMES.find(name => name === keys[keyIndex - 1]);
    if (listName) {
      return [{name: listName, path: formPath, index: Number(key)}];
    }
    return VALUE_FORM_NAMES.filter(name => name === key).map(name => ({name, path: formPath}));
  });
}

/** "Question 3" or "Recording". */
export function formatFormTitle({name, index = 0}: Omit<FormLocation, 'path'>): string {
  return i18n.t(`forms.${name}`, {ns: 'editor', number: index + 1});
}

export function formatSectionName({title, section}: Schemas['SectionDocument']): string {
  return title || i18n.t(`section.${section}`);
}
