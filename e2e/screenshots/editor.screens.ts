import {readdirSync} from 'node:fs';
import path from 'node:path';

import {expect, test as baseTest} from '../harness/fixtures';
import {
  chooseFile,
  createDraft,
  getTextbox,
  openEditor,
  openEditorItem,
  pasteTranscript,
  pressButtons,
  RECORDING_PATH,
  TRANSCRIPT,
} from '../steps/editor';
import {getButton, selectOptions} from '../steps/tests';

const CLIP_DIRECTORY = path.resolve(__dirname, '../../content/media/clips');
const SUBTITLES = '1\n00:00:00,000 --> 00:00:09,000\nCould we <i>postpone</i> it until Friday?';
const DECK_TABLE = `word,definition,example,zh,hi,es,ar,ko
harbour,A sheltered place where ships stay.,The boats are back in the harbour.,港口,बंदरगाह,puerto,ميناء,항구
seagull,A white bird that lives by the sea.,A seagull took my chips.,海鸥,,gaviota,,갈매기`;

const test = baseTest.extend({
  editor: [
    async ({page, signInAs}, use) => {
      const editor = await signInAs('editor@example.com');
      await openEditor(page);
      await use(editor);
    },
    {auto: true},
  ],
});

function createTextFile(text: string) {
  return {name: 'import.txt', mimeType: 'text/plain', buffer: Buffer.from(text)};
}

async function waitForText(page, text: string | RegExp) {
  await expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
}

async function scrollToHeading(page, name: string, block = 'start') {
  await page
    .getByRole('heading', {name, exact: true})
    .evaluate((heading, options) => heading.scrollIntoView(options), {block});
}

async function addQuestion(page, task: string, prompt: string) {
  await pressButtons(page, 'Add a question');
  await selectOptions(page, task);
  await getTextbox(page, 'Question').fill(prompt);
}

async function fillTextboxes(page, textsByName: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByName)) {
    await getTextbox(page, name).last().fill(text);
  }
}

async function openPreview(page) {
  await pressButtons(page, 'Preview as a learner');
  await expect(page.getByRole('heading', {name: 'Preview'})).toBeVisible();
  await expect(getButton(page, /^(Next|Done)$/)).toBeVisible();
}

test('list and calendar', async ({page, captureScreen}) => {
  await selectOptions(page, 'Published');
  await waitForText(page, /· Today$/);
  await captureScreen('editor');
  await page
    .getByRole('button', {name: /day, \d+ /})
    .nth(2)
    .click();
  await captureScreen('editor-day');
  await pressButtons(page, 'Close', 'New item');
  await captureScreen('editor-new-item');
  await pressButtons(page, 'Close', 'Search');
  await page.getByRole('searchbox').fill('xylophone');
  await waitForText(page, 'Nothing matches');
  await captureScreen('editor-no-match');
});

test('calendar with an uncovered goal', async ({page, captureScreen}) => {
  // The shipped daily material covers every goal.
  await page.route('**/editor/calendar*', async route => {
    const response = await route.fetch();
    const calendar = await response.json();
    const items = calendar.items.filter(item => item.goal !== 'visa');
    await route.fulfill({response, json: {...calendar, items}});
  });
  await page.reload();
  await openEditor(page);
  await pressButtons(page, /Nothing for/);
  await captureScreen('editor-day-gap');
});

test('list states', async ({page, captureScreen}) => {
  await page.route('**/editor/items?status=retired*', route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await selectOptions(page, 'Retired');
  await waitForText(page, 'Nothing retired');
  await captureScreen('editor-empty');

  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route('**/editor/*', route =>
    failure.then(() => route.fulfill({status: 403, json: {code: 'editor_required'}})),
  );
  await page.reload();
  await openEditor(page);
  await captureScreen('editor-loading');
  failRequests();
  await waitForText(page, /^Only editors/);
  await captureScreen('editor-error');
});

test('listening test', async ({page, captureScreen}) => {
  await pressButtons(page, 'New item', 'Listening test', 'Publish');
  await waitForText(page, 'Enter a title.');
  await captureScreen('editor-problems');
  await pressButtons(page, 'Enter a title.');
  await captureScreen('editor-item-errors');
  await getTextbox(page, 'Title').fill('A town by the sea');
  await pressButtons(page, /^Part 1/, /^Recording/);
  await captureScreen('editor-recording-empty');

  let continueUpload;
  const permission = new Promise(resolve => (continueUpload = resolve));
  await page.route('**/editor/media?*', route => permission.then(() => route.continue()));
  await chooseFile(page, /^Upload a recording/, RECORDING_PATH);
  await captureScreen('editor-uploading');
  continueUpload();
  await pressButtons(page, 'Paste text');
  await captureScreen('editor-transcript');
  await pressButtons(page, 'Close');
  await pasteTranscript(page, `Mina: ${TRANSCRIPT}`);
  await waitForText(page, /0:00–/);
  await expect(page.getByText('1 to fix').filter({visible: true})).toHaveCount(0);
  await captureScreen('editor-recording');
  await pressButtons(page, /On weekends/);
  await captureScreen('editor-line');

  await pressButtons(page, 'Done', 'Done');
  await addQuestion(page, 'Multiple choice', 'Where does the family walk on weekends?');
  await fillTextboxes(page, {'Option A': 'To the beach', 'Option B': 'To the market'});
  await selectOptions(page, 'B is correct');
  await waitForText(page, /^Enter the option/);
  await captureScreen('editor-question-choice');
  await pressButtons(page, 'Remove Option C');
  await openPreview(page);
  await captureScreen('editor-preview-question');
  await pressButtons(page, 'Close', 'Done');
  await captureScreen('editor-part');
  await pressButtons(page, 'Done', /^Listening/);
  await captureScreen('editor-section');
  await pressButtons(page, 'Done');
  await scrollToHeading(page, 'Draft', 'end');
  await captureScreen('editor-item');
  await scrollToHeading(page, 'Details');
  await captureScreen('editor-item-details');
  await pressButtons(page, 'Publish');
  await page.getByRole('tab', {name: 'Later'}).click();
  await captureScreen('editor-schedule');
});

test('question types', async ({page, captureScreen}) => {
  await pressButtons(page, 'New item', 'Reading test', /^Part 1/);
  await addQuestion(page, 'Table completion', 'Complete the table.');
  await fillTextboxes(page, {'Column 1': 'Day', 'Column 2': 'Activity'});
  await pressButtons(page, 'Add a row');
  await fillTextboxes(page, {'Column 1': 'Saturday', 'Column 2': 'A walk to the '});
  await pressButtons(page, 'Insert a blank in Column 2');
  await fillTextboxes(page, {'Correct answer': '(fish) market'});
  await scrollToHeading(page, 'Text');
  await captureScreen('editor-question-table');
  await scrollToHeading(page, 'Answers');
  await captureScreen('editor-question-cloze');
  await pressButtons(page, 'Done');

  await addQuestion(page, 'Matching headings', 'Choose a heading for each paragraph.');
  await pressButtons(page, 'Add a row');
  await fillTextboxes(page, {
    'Option A': 'Early trade',
    'Option B': 'A new harbour',
    'Option C': 'Tourism',
    'What to match': 'Paragraph A',
  });
  await scrollToHeading(page, 'Options');
  await captureScreen('editor-question-matching');
  await pressButtons(page, 'Done');

  await addQuestion(page, 'Diagram labelling', 'Label the plan.');
  await pressButtons(page, /^Figure/, 'Add a shape');
  await fillTextboxes(page, {Label: 'Market'});
  await captureScreen('editor-shape');
  await pressButtons(page, 'Done', 'Type: Map or diagram');
  await selectOptions(page, 'Bar chart');
  await pressButtons(page, 'Add a category', 'Add a category', 'Add a series');
  await fillTextboxes(page, {
    Heading: 'Visitors',
    'Category 1': 'June',
    'Category 2': 'July',
    Name: 'Harbour',
    June: '120',
    July: '180',
  });
  await captureScreen('editor-figure-values');
  await page.getByRole('img', {name: 'Visitors'}).scrollIntoViewIfNeeded();
  await captureScreen('editor-figure');
  await pressButtons(page, 'Delete Figure');
  await captureScreen('editor-delete');
  await pressButtons(page, 'Delete', 'Done', 'Reorder');
  await captureScreen('editor-reorder');
});

test('ordering and interview questions', async ({page, captureScreen}) => {
  await pressButtons(page, 'New item');
  await selectOptions(page, 'TOEFL');
  await pressButtons(page, 'Writing test', /^Part 1/);
  await addQuestion(page, 'Build a Sentence', 'Make an appropriate sentence.');
  await fillTextboxes(page, {
    'Line 1': 'Are you coming tonight?',
    'Line 2': 'I ',
    'Option A': 'so',
    'Option B': 'hope',
    'Option C': 'it',
  });
  await pressButtons(page, 'Insert a blank in Line 2', 'Insert a blank in Line 2');
  await scrollToHeading(page, 'Text');
  await captureScreen('editor-question-ordering');

  await pressButtons(page, 'Done', 'Done', 'Back', 'New item');
  await selectOptions(page, 'Visa');
  await pressButtons(page, 'Interview tutorial', 'Add a block', 'Add a point');
  await fillTextboxes(page, {
    Heading: 'What the officer checks',
    'Point 1': 'Name your sponsor first.',
  });
  await captureScreen('editor-lesson');
  await pressButtons(page, 'Done', 'Add a question');
  await fillTextboxes(page, {Question: 'How will you pay for your studies?'});
  await captureScreen('editor-question-speaking');
  await pressButtons(page, 'Add a point');
  await captureScreen('editor-criterion');
});

test('deck', async ({page, captureScreen}) => {
  await pressButtons(page, 'New item', 'Deck', /^Words/);
  await chooseFile(page, 'Import table', createTextFile('word,definition\nharbour,\n,The sea.'));
  await waitForText(page, 'Nothing was imported');
  await captureScreen('editor-import-error');
  await chooseFile(page, 'Import table', createTextFile(DECK_TABLE));
  await waitForText(page, 'Check the words');
  await captureScreen('editor-import');
  await pressButtons(page, 'Add 2 words', 'Add words');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen('editor-lexicon');
  await pressButtons(page, 'Done');
  await captureScreen('editor-words');
  await pressButtons(page, /^harbour/);
  await captureScreen('editor-entry');
  await scrollToHeading(page, 'Translations');
  await captureScreen('editor-entry-translations');
});

test('clip', async ({page, captureScreen}) => {
  const videoName = readdirSync(CLIP_DIRECTORY).find(name => name.endsWith('.mp4'));
  const videoPath = path.join(CLIP_DIRECTORY, videoName);
  await pressButtons(page, 'New item', 'Clip', /^Video/);
  await chooseFile(page, /^Upload a video/, videoPath);
  await waitForText(page, 'Replace the video');
  await chooseFile(page, 'Subtitle file', createTextFile(SUBTITLES));
  await waitForText(page, '0:00–0:09');
  await captureScreen('editor-video');
  await pressButtons(page, 'Done');
  await getTextbox(page, 'Title').fill('A change of plan');
  await chooseFile(page, /^Cover picture/, videoPath.replace('.mp4', '.jpg'));
  await expect(getButton(page, /^Cover picture/).locator('img')).toBeAttached();
  await captureScreen('editor-clip');
  await openPreview(page);
  await captureScreen('editor-preview-clip');
});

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
