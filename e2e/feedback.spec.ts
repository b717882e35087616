import {expect, test} from './harness/fixtures';
import {
  corruptUploads,
  openSection,
  recordAndOpenFeedback,
  submitTranscript,
} from './steps/feedback';
import {finishSectionEarly, getButton, recordAnswer} from './steps/tests';

test('acceptance 6: a 20 s answer gets a transcript, two scores and a rephrase', async ({
  page,
  signInLearner,
}) => {
  await signInLearner({plan: 'FULL_1Y'});

  await recordAndOpenFeedback(page, 20);

  await expect(page.getByText(/I live in a small city/).first()).toBeVisible();
  await expect(page.getByRole('img', {name: /^Pronunciation: \d+ out of 100$/})).toBeVisible();
  await expect(page.getByRole('img', {name: /^Accuracy: \d+ out of 100$/})).toBeVisible();
  await expect(page.getByRole('link', {name: 'Change “is” to “are”'})).toBeVisible();
});

test('acceptance 7: a 2 s recording shows "Too short" and nothing is sent', async ({
  page,
  signInLearner,
}) => {
  const learner = await signInLearner({plan: 'FULL_1Y'});
  await openSection(page, 'speaking');
  // A paused clock keeps the recording at 2 s, however slow the machine is.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await getButton(page, 'Start recording').click();
  await expect(getButton(page, 'Finish answer')).toBeVisible();
  await page.clock.runFor(2000);
  await getButton(page, 'Finish answer').click();

  await expect(page.getByText('Too short')).toBeVisible();
  await page.clock.resume();
  await finishSectionEarly(page);
  await expect(getButton(page, 'Review answers')).toBeVisible();
  const {attempts} = await learner.callApi('GET', '/attempts');
  const {responses} = await learner.callApi('GET', `/attempts/${attempts[0].id}`);
  expect(responses).toEqual([]);
});

test('Fix transcript accepts only a text that the recording supports', async ({
  page,
  signInLearner,
}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await recordAndOpenFeedback(page, 7);
  await getButton(page, 'Fix transcript').click();
  const spokenText = await page.getByRole('textbox', {name: 'What you said'}).inputValue();

  await submitTranscript(
    page,
    'Sustainable infrastructure fundamentally transforms contemporary metropolitan commuting patterns.',
  );
  await expect(page.getByText('That text doesn’t match your recording')).toBeVisible();
  await getButton(page, 'Fix transcript').click();
  await submitTranscript(page, spokenText);

  await expect(getButton(page, /^Transcript confirmed/)).toBeVisible();
});

test('a corrupt recording can be replaced by one that gets feedback', async ({
  page,
  signInLearner,
}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await corruptUploads(page);
  await recordAndOpenFeedback(page, 4);
  await expect(page.getByText(/This recording is damaged/).filter({visible: true})).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Re-record').click();
  await recordAnswer(page, 4);

  await expect(page.getByRole('heading', {name: 'You said'})).toBeVisible();
});
