import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {editorScreens} from '../src/navigation/routes/editor';
import {Stack} from '../src/navigation/Stack';
import {createPart, createSection, EMPTY_DOCUMENT} from '../src/screens/Editor/model/emptyValues';
import {selectDraft} from '../src/store/editorDraftsSlice';
import {FakeApiClient} from './FakeApiClient';
import {createFakeServices} from './fakeServices';
import {renderWithProviders} from './render';

const ITEM_ID = 'item-1';
export const PART_PATH = 'sections.0.parts.0';

export function createEditorItem(documentFields = {}, itemFields = {}) {
  const document = {...EMPTY_DOCUMENT, title: 'Coral reefs', exam: 'ielts', ...documentFields};
  const {kind, format, section, title, exam: goal} = document;
  return {
    id: ITEM_ID,
    kind,
    format,
    section,
    title,
    goal,
    document,
    status: 'draft',
    version: 1,
    scheduledAt: null,
    publishedAt: null,
    updatedAt: '2027-01-04T10:00:00Z',
    hasUnpublishedChanges: true,
    ...itemFields,
  };
}

export function createTestItem(partFields = {}, section = 'reading', exam = 'ielts') {
  const parts = [{...createPart(section), ...partFields}];
  return createEditorItem({exam, section, sections: [{...createSection(section), parts}]});
}

/** Serves `item`, and accepts every save and validation of it. */
export function createEditorApi(item = createTestItem()) {
  const api = new FakeApiClient();
  const saveItem = ({body}) => createEditorItem(body.document, {version: (body.version ?? 0) + 1});
  api.setResponse('get', '/profile', {goal: 'ielts', translationLang: 'es'});
  api.setResponse('get', '/editor/items', {items: [item], nextCursor: null});
  api.setResponse('get', '/editor/calendar', {dayCount: 2, items: []});
  api.setResponse('get', '/editor/items/{item_id}', item);
  api.setResponse('post', '/editor/validation', {errors: []});
  api.setResponse('post', '/items', saveItem);
  api.setResponse('put', '/items/{item_id}', saveItem);
  return api;
}

/** Renders the editor's stack at `route`. The file picker returns `file`. */
export async function renderEditor(api, route = {name: 'Editor'}, file = {}) {
  const services = createFakeServices();
  services.filePicker.pickFile.mockResolvedValue({
    name: 'file',
    sizeBytes: 10,
    uploadPart: {},
    ...file,
  });
  const view = await renderWithProviders(
    <NavigationContainer initialState={{routes: [{name: 'Settings'}, route]}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Settings">{() => null}</Stack.Screen>
        {editorScreens}
      </Stack.Navigator>
    </NavigationContainer>,
    {api, services},
  );
  return {...view, getDraft: () => selectDraft(view.store.getState(), ITEM_ID)};
}

export function renderItem(api = createEditorApi()) {
  return renderEditor(api, {name: 'EditorItem', params: {itemId: ITEM_ID}});
}

export function renderForm(api, path, file?) {
  return renderEditor(api, {name: 'EditorForm', params: {itemId: ITEM_ID, path}}, file);
}

export async function pressElements(role, ...names) {
  for (const name of names) {
    const elements = await screen.findAllByRole(role, {name, disabled: false});
    await act(async () => fireEvent.press(elements.at(-1)));
  }
}

export async function typeText(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}
