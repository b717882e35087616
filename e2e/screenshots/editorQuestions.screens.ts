import {expect} from '../harness/fixtures';
import {
  addQuestion,
  chooseFile,
  fillTextboxes,
  getTextbox,
  openPreview,
  pasteTranscript,
  pressButtons,
  RECORDING_PATH,
  scrollToHeading,
  TRANSCRIPT,
  waitForText,
} from '../steps/editor';
import {test} from '../steps/editorFixtures';
import {selectOptions} from '../steps/tests';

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
  await pressButtons(page, 'Done');
  await captureScreen('editor-upload-leave');
  await pressButtons(page, 'Keep uploading');
  continueUpload();
  await pressButtons(page, 'Paste text');
  await captureScreen('editor-transcript');
  await pressButtons(page, 'Close');
  await pasteTranscript(page, `Mina: ${TRANSCRIPT}`);
  await waitForText(page, /0:00–/);
  await expect(page.getByText('1 to fix').filter({visible: true})).toHaveCount(0);
  await captureScreen('editor-recording');
  await pressButtons(page, 'Edit as text');
  await captureScreen('editor-script-text');
  await pressButtons(page, 'Close');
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

test('alignment states', async ({page, captureScreen}) => {
  let endJob;
  const jobEnd = new Promise(resolve => (endJob = resolve));
  await page.route('**/editor/alignments', route =>
    jobEnd.then(() => route.fulfill({json: {status: 'mismatch', lines: []}})),
  );
  await pressButtons(page, 'New item', 'Library recording', /^Recording/);
  await pasteTranscript(page, 'Tutor: Good morning. Come in. Sit down.');
  await chooseFile(page, /^Upload a recording/, RECORDING_PATH);
  await waitForText(page, /^Finding when/);
  await scrollToHeading(page, 'Script');
  await captureScreen('editor-alignment');
  await pressButtons(page, 'Done', 'Publish');
  await waitForText(page, /^We’re still finding/);
  await captureScreen('editor-problems-aligning');
  await pressButtons(page, 'Close', /^Recording/);

  endJob();
  await waitForText(page, /doesn’t match/);
  await captureScreen('editor-alignment-mismatch');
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

test('ordering question', async ({page, captureScreen}) => {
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
});

test('interview tutorial', async ({page, captureScreen}) => {
  await pressButtons(page, 'New item');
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
