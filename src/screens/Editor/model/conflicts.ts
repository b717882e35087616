import {replaceEqualDeep} from '@tanstack/react-query';

import type {Schemas} from '../../../api/types';
import {i18n} from '../../../i18n';
import type {EditorDraft} from '../../../store/editorDraftsSlice';

const LABEL_KEYS_BY_FIELD = [
  ['title', 'item.title'],
  ['description', 'item.description'],
  ['topic', 'item.topic'],
  ['exam', 'item.exam'],
  ['interviewType', 'item.interviewType'],
  ['format', 'item.format'],
  ['genre', 'item.genre'],
  ['tier', 'item.access'],
  ['isFreeSample', 'item.freeSample'],
  ['thumbnailKey', 'item.thumbnail'],
  ['passage', 'forms.passage'],
  ['audio', 'forms.audio'],
  ['video', 'forms.video'],
  ['words', 'forms.words'],
  ['lesson', 'lists.lesson'],
  ['sections', 'lists.sections'],
] as const;

/** Names the fields in which `draft` differs from a version that was saved after it began. */
export function listConflictLabels(draft?: EditorDraft, item?: Schemas['EditorItem']): string[] {
  if (!draft || !item || item.version <= (draft.baseVersion ?? 0)) {
    return [];
  }
  return LABEL_KEYS_BY_FIELD.filter(([name]) => {
    const savedValue = item.document[name];
    return replaceEqualDeep(savedValue, draft.document[name]) !== savedValue;
  }).map(([, labelKey]) => i18n.t(labelKey, {ns: 'editor'}));
}
