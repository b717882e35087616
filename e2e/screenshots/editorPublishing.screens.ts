import {expect} from '../harness/fixtures';
import {
  createDraft,
  getTextbox,
  openEditorItem,
  openPreview,
  pressButtons,
  waitForText,
} from '../steps/editor';
import {test} from '../steps/editorFixtures';

test('conflict', async ({page, editor, captureScreen}) => {
  const {id, version, document} = await createDraft(editor, 'Percentages at the till');
  await openEditorItem(page, document.title);
  await getTextbox(page, 'Topic').fill('Arithmetic');
  await editor.callApi('PUT', `/items/${id}`, {
    version,
    document: {...document, title: 'Discounts'},
  });
  await pressButtons(page, 'Save draft');
  await waitForText(page, 'Another editor changed this item');
  await captureScreen('editor-conflict');
  await pressButtons(page, 'Choose what to keep');
  await captureScreen('editor-conflict-options');
  await pressButtons(page, /^Keep mine/, 'More actions');
  await captureScreen('editor-menu');
  await pressButtons(page, 'Retire');
  await captureScreen('editor-retire');
});

/** The toast repeats the status and covers its card. */
async function waitForToastToClose(page, status: string) {
  await expect(page.getByText(status, {exact: true}).filter({visible: true})).toHaveCount(1);
}

test('scheduled item', async ({page, editor, captureScreen}) => {
  const {document} = await createDraft(editor, 'Discounts in a sale');
  await openEditorItem(page, document.title);
  await pressButtons(page, 'Publish');
  await page.getByRole('tab', {name: 'Later'}).click();
  await pressButtons(page, 'Schedule');
  await waitForText(page, /^Goes live/);
  await waitForToastToClose(page, 'Scheduled');
  await captureScreen('editor-scheduled');

  await pressButtons(page, 'More actions', 'Retire', 'Retire');
  await waitForText(page, /^Hidden from learners/);
  await waitForToastToClose(page, 'Retired');
  await captureScreen('editor-retired');
});

/** Returns the first match among the published items. */
async function findPublishedItem(editor, fields: object, cursor = {}) {
  const query = new URLSearchParams({status: 'published', ...cursor});
  const {items, nextCursor} = await editor.callApi('GET', `/editor/items?${query}`);
  const item = items.find(entry =>
    Object.entries(fields).every(([name, value]) => entry[name] === value),
  );
  return item ?? (nextCursor && findPublishedItem(editor, fields, nextCursor));
}

for (const [name, fields] of Object.entries({
  passage: {kind: 'passage'},
  deck: {kind: 'deck'},
  'word tutorial': {kind: 'tutorial', section: 'vocabulary'},
  'interview tutorial': {kind: 'tutorial', section: 'interview', format: null},
})) {
  test(`published ${name}`, async ({page, editor, captureScreen}) => {
    const slug = name.replace(' ', '-');
    const {title} = await findPublishedItem(editor, fields);
    await openEditorItem(page, title, {status: 'Published', kindLabel: name});
    await captureScreen(`editor-${slug}`);
    await openPreview(page);
    await captureScreen(`editor-preview-${slug}`);
    if (name === 'passage') {
      await pressButtons(page, 'Close', /^Passage/);
      await captureScreen('editor-passage-form');
    }
  });
}
