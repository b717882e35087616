import {
  createSpeakingFeedback,
  createSpokenWords,
  MISPRONOUNCED_THREE,
} from '../../test/factories/evaluations';
import {expect, test} from '../harness/fixtures';
import {
  corruptUploads,
  openSection,
  recordAndOpenFeedback,
  submitAndOpenFeedback,
  submitTranscript,
} from '../steps/feedback';
import {
  closeSheet,
  finishSectionEarly,
  getButton,
  recordAnswer,
  startSection,
} from '../steps/tests';

const ESSAY = `The chart compare the ways that students travelled to a university in two different years. Overall, cars became much less popular, while more students chose to cycle or take the bus.

In 2005, the car was the most common choice, and only a small group of students came by bicycle. There was many students who walked, probably because they lived near the campus. The bus was the second most popular way to travel.

Twenty years later, the picture was very different. The share of drivers fell sharply, and cycling became more popular than before. Bus use also grew, but walking stayed at almost the same level. These informations show that students now prefer cheaper and greener transport, and that the bicycle had the biggest increase of all the ways of travelling.`;

/** Applies `overrides` to every evaluation that the app reads from now on. */
async function routeEvaluations(page, overrides) {
  await page.route('**/evals/*', async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: {...(await response.json()), ...overrides}});
  });
}

/** Reopens the feedback screen with `overrides` applied to every evaluation. */
async function overrideEvaluations(page, overrides) {
  await routeEvaluations(page, overrides);
  await getButton(page, 'Back').click();
  await getButton(page, 'See feedback').click();
}

function getHeading(page, name) {
  return page.getByRole('heading', {name});
}

async function scrollToHeading(page, name) {
  await getHeading(page, name).evaluate(heading => {
    heading.style.scrollMarginTop = '32px';
    heading.scrollIntoView();
  });
}

test.beforeEach(({signInLearner}) => signInLearner({plan: 'FULL_1Y'}));
test.afterEach(({page}) => page.unrouteAll({behavior: 'ignoreErrors'}));

test('speaking feedback', async ({page, captureScreen}) => {
  await recordAndOpenFeedback(page, 22);
  await expect(getHeading(page, 'You said')).toBeVisible();
  await captureScreen('speaking-feedback');
  await scrollToHeading(page, 'What would raise your score most');
  await captureScreen('speaking-feedback-advice');
  await scrollToHeading(page, 'A better way to say it');
  await captureScreen('speaking-feedback-rephrase');
  await scrollToHeading(page, 'Pace and pauses');
  await captureScreen('speaking-feedback-pace');

  await getButton(page, /^How is this scored/).click();
  await captureScreen('speaking-feedback-method');
  await closeSheet(page);
  await getButton(page, /^Review .*change/).click();
  await captureScreen('speaking-feedback-change');
  await closeSheet(page);

  await getButton(page, 'Fix transcript').click();
  await captureScreen('speaking-feedback-fix-transcript');
  await submitTranscript(page, 'Sustainable infrastructure transforms metropolitan commuting.');
  await page.getByText('That text doesn’t match your recording').scrollIntoViewIfNeeded();
  await captureScreen('speaking-feedback-transcript-rejected');

  await getButton(page, 'Read it aloud').click();
  await expect(getButton(page, 'Start recording')).toBeVisible();
  await captureScreen('record-read-aloud');

  await getButton(page, 'Start recording').click();
  await expect(getButton(page, 'Finish answer')).toBeVisible();
  await getButton(page, 'Close').click();
  await captureScreen('record-discard');
});

test('re-recording', async ({page, captureScreen, setOffline}) => {
  await recordAndOpenFeedback(page, 4);
  await getButton(page, 'Re-record').click();
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Finish answer').click();
  await expect(page.getByText('Too short')).toBeVisible();
  await captureScreen('record-too-short');

  await getButton(page, 'Start recording').click();
  await expect(getButton(page, 'Finish answer')).toBeVisible();
  await captureScreen('record-recording');
  // The recording stops at the question's 30 s limit, and scoring follows.
  await expect(page.getByText(/^Last time/)).toBeVisible({timeout: 60_000});
  await captureScreen('speaking-feedback-rerecorded');

  await corruptUploads(page);
  await getButton(page, 'Re-record').click();
  await recordAnswer(page, 4);
  await expect(getHeading(page, 'We couldn’t use this answer')).toBeVisible();
  await captureScreen('speaking-feedback-corrupt');

  await setOffline(true);
  await getButton(page, 'Re-record').click();
  await recordAnswer(page, 4);
  await expect(getHeading(page, 'Feedback pending')).toBeVisible();
  await captureScreen('speaking-feedback-offline');
});

test('evaluation states', async ({page, captureScreen}) => {
  await recordAndOpenFeedback(page, 4);
  await expect(getHeading(page, 'You said')).toBeVisible();

  await overrideEvaluations(page, {
    speaking: createSpeakingFeedback({relevance: {score: 8, level: 'off_topic'}, drills: []}),
  });
  await expect(page.getByText('Off topic')).toBeVisible();
  await captureScreen('speaking-feedback-off-topic');
  await scrollToHeading(page, 'Words we weren’t sure of');
  await captureScreen('speaking-feedback-unclear-words');

  await overrideEvaluations(page, {speaking: null, status: 'failed'});
  await expect(getHeading(page, 'Feedback unavailable, retry')).toBeVisible();
  await captureScreen('speaking-feedback-failed');

  await overrideEvaluations(page, {speaking: null, unscorableReason: 'silence'});
  await expect(getHeading(page, 'We couldn’t score this')).toBeVisible();
  await captureScreen('speaking-feedback-unscorable');

  await page.clock.install();
  await overrideEvaluations(page, {speaking: null, status: 'pending'});
  await expect(page.getByText('Listening to your answer')).toBeVisible();
  await captureScreen('speaking-feedback-scoring');
  await page.clock.fastForward('00:31');
  await expect(getHeading(page, 'Feedback pending')).toBeVisible();
  await captureScreen('speaking-feedback-pending');
});

test('word drill', async ({page, captureScreen}) => {
  await recordAndOpenFeedback(page, 4);
  await expect(getHeading(page, 'You said')).toBeVisible();
  // The synthetic voice has no reliable pronunciation error, so the flagged word is a fixture.
  const words = createSpokenWords(createSpeakingFeedback().transcript, {
    three: MISPRONOUNCED_THREE,
  });
  await overrideEvaluations(page, {
    speaking: createSpeakingFeedback({transcriptSource: 'confirmed', words}),
  });
  await expect(getButton(page, 'Drill 1 word')).toBeVisible();
  await captureScreen('speaking-feedback-confirmed');

  await page.getByRole('link', {name: 'three, Needs practice'}).click();
  await captureScreen('speaking-feedback-word');
  await closeSheet(page);

  await getButton(page, 'Drill 1 word').click();
  await expect(getButton(page, 'Start recording')).toBeVisible();
  await captureScreen('word-drill');
  await getButton(page, 'Start recording').click();
  await expect(getHeading(page, 'Not quite yet')).toBeVisible();
  await captureScreen('word-drill-result');

  const clearWords = createSpokenWords(createSpeakingFeedback().transcript, {three: {score: 90}});
  await routeEvaluations(page, {speaking: createSpeakingFeedback({words: clearWords})});
  await getButton(page, 'Try again').click();
  await expect(getHeading(page, 'Clear this time')).toBeVisible();
  await captureScreen('word-drill-clear');

  await getButton(page, 'Finish').click();
  await routeEvaluations(page, {speaking: createSpeakingFeedback({drills: []})});
  await getButton(page, 'Drill 1 word').click();
  await expect(getHeading(page, 'Nothing to drill')).toBeVisible();
  await captureScreen('word-drill-empty');
});

test('writing feedback', async ({page, captureScreen}) => {
  await openSection(page, 'writing');
  await page.getByRole('textbox').fill(ESSAY);
  await finishSectionEarly(page);
  await startSection(page);
  await submitAndOpenFeedback(page);
  await expect(getHeading(page, 'By the exam’s criteria')).toBeVisible();
  await captureScreen('writing-feedback');
  await scrollToHeading(page, 'Your answer, corrected');
  await captureScreen('writing-feedback-corrections');
  await scrollToHeading(page, 'Checks');
  await captureScreen('writing-feedback-checks');

  await overrideEvaluations(page, {writing: {status: 'too_short', bandOrScore: null}});
  await expect(getHeading(page, 'We couldn’t score this')).toBeVisible();
  await captureScreen('writing-feedback-unscorable');

  await overrideEvaluations(page, {writing: null, status: 'pending'});
  await expect(page.getByText('Reading your answer')).toBeVisible();
  await captureScreen('writing-feedback-scoring');
});
