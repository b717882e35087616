import type {Schemas} from '../../../api/types';
import type {EditorDraft} from '../../../store/editorDraftsSlice';

type Summary = Schemas['EditorItemSummary'];

/** An item that exists only on the phone has no dates. */
export type ListedItem = Partial<Summary> &
  Pick<Summary, 'id' | 'title' | 'kind' | 'format' | 'section' | 'goal'>;

export function listUnsavedItems(
  drafts: Record<string, EditorDraft>,
  search: string,
): ListedItem[] {
  return Object.entries(drafts)
    .filter(([, draft]) => !draft.isPristine)
    .map(([id, {document}]) => ({...document, id, goal: document.exam ?? document.interviewType}))
    .filter(({title, topic}) => `${title} ${topic}`.toLowerCase().includes(search.toLowerCase()));
}
