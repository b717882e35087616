import {expect} from './harness/fixtures';
import {
  chooseFile,
  createDraft,
  getTextbox,
  openEditorItem,
  pasteTranscript,
  pressButtons,
  publishItem,
  RECORDING_PATH,
  TRANSCRIPT,
} from './steps/editor';
import {test} from './steps/editorFixtures';
import {finishSection, selectOptions, startTest} from './steps/tests';

test('acceptance 11: a published item appears in the learner’s "New today" list', async ({
  page,
  editor,
  itemTitle,
  signInLearner,
}) => {
  await createDraft(editor, itemTitle);
  await openEditorItem(page, itemTitle);

  await publishItem(page);

  await signInLearner({goal: 'gre', plan: 'BASIC_1Y'});
  await expect(page.getByRole('heading', {name: 'New today'})).toBeVisible();
  await expect(page.getByRole('button', {name: itemTitle}).filter({hasText: 'New'})).toBeVisible();
});

test('a learner takes a listening test built from an audio file and a transcript', async ({
  page,
  itemTitle,
  signInLearner,
}) => {
  await pressButtons(page, 'New item', 'Listening test');
  await getTextbox(page, 'Title').fill(itemTitle);
  await pressButtons(page, /^Part 1/, /^Recording/);
  await chooseFile(page, /^Upload a recording/, RECORDING_PATH);
  await pasteTranscript(page, TRANSCRIPT);
  // Other specs' recordings can be ahead of this job on the scoring queue.
  await expect(page.getByRole('button', {name: /On weekends.*0:\d\d–0:\d\d/})).toBeVisible({
    timeout: 90_000,
  });
  await pressButtons(page, 'Done', 'Add a question');
  await selectOptions(page, 'Multiple choice');
  await getTextbox(page, 'Question').fill('Where does the family walk on weekends?');
  await getTextbox(page, 'Option A').fill('To the beach');
  await getTextbox(page, 'Option B').fill('To the market');
  await getTextbox(page, 'Option C').fill('To a hotel');
  await selectOptions(page, 'B is correct');
  await pressButtons(page, 'Done', 'Done');
  await publishItem(page);

  await signInLearner({plan: 'BASIC_1Y'});
  await startTest(page, itemTitle, 'practice');
  await pressButtons(page, 'Script');
  await page.getByRole('radio', {name: /^On weekends/}).click();
  await expect(page.getByRole('radio', {name: /^I think/})).toBeChecked();
  await selectOptions(page, 'To the market');
  await finishSection(page);

  await expect(page.getByText('1 of 1').first()).toBeVisible();
});
