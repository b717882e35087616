import type {Schemas} from '../../api/types';
import {EditorEntryScreen} from '../../screens/Editor/EditorEntryScreen';
import {EditorFormScreen} from '../../screens/Editor/EditorFormScreen';
import {EditorItemScreen} from '../../screens/Editor/EditorItemScreen';
import {EditorLexiconScreen} from '../../screens/Editor/EditorLexiconScreen';
import {EditorPreviewScreen} from '../../screens/Editor/EditorPreviewScreen';
import {EditorScreen} from '../../screens/Editor/EditorScreen';
import {Stack} from '../Stack';

/** A `path` names a field of the item's document: `sections.0.parts.1`. */
export type EditorParamList = {
  Editor: undefined;
  EditorItem: {itemId: string; releaseDate?: string};
  EditorForm: {itemId: string; path: string; revealTarget?: {path: string}};
  EditorLexicon: {itemId: string; path: string};
  EditorEntry: {itemId: string; path: string; entry?: Schemas['LexiconEntryView']; word?: string};
  EditorPreview: {itemId: string; path?: string};
};

export const editorScreens = (
  <>
    <Stack.Screen name="Editor" component={EditorScreen} />
    <Stack.Screen name="EditorItem" component={EditorItemScreen} />
    <Stack.Screen name="EditorForm" component={EditorFormScreen} />
    <Stack.Screen name="EditorLexicon" component={EditorLexiconScreen} />
    <Stack.Screen name="EditorEntry" component={EditorEntryScreen} />
    <Stack.Screen name="EditorPreview" component={EditorPreviewScreen} />
  </>
);
