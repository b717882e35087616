import {expect, test} from '../harness/fixtures';
import {submitChoices} from '../steps/progress';
import {SHORT_MOCK_TITLE, takeShortMock} from '../steps/shortMocks';
import {
  fillBlanks,
  finishSectionEarly,
  getButton,
  openItem,
  showNextPage,
  startSection,
  startTest,
} from '../steps/tests';

const TOPICAL_TEST_TITLE = 'Canal locks';

async function answerDiagramAndSubmit(page) {
  await showNextPage(page);
  await showNextPage(page);
  await fillBlanks(page, 'chamber', 'beam', 'paddle');
  await finishSectionEarly(page);
}

/** Submits the topical test with the changes of `getOverrides` applied to its result. */
async function submitWithResult(page, getOverrides) {
  await page.route('**/attempts/*', async route => {
    const response = await route.fetch();
    const result = await response.json();
    const isSubmittedResult = route.request().method() === 'GET' && result.submittedAt !== null;
    const overrides = isSubmittedResult ? getOverrides(result) : {};
    await route.fulfill({response, json: {...result, ...overrides}});
  });
  await startTest(page, TOPICAL_TEST_TITLE, 'practice');
  await answerDiagramAndSubmit(page);
}

test.afterEach(({page}) => page.unrouteAll({behavior: 'ignoreErrors'}));

test('topical test', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await openItem(page, TOPICAL_TEST_TITLE);
  await expect(getButton(page, 'Exam mode')).toBeVisible();
  await captureScreen('test-intro-topical');

  await getButton(page, 'Exam mode').click();
  await startSection(page);
  await answerDiagramAndSubmit(page);
  await expect(getButton(page, 'Review answers')).toBeVisible();
  await captureScreen('results-topical');

  await getButton(page, /away from/).click();
  await expect(getButton(page, /^Remove filter/)).toBeVisible();
  await captureScreen('practice-task-type');
});

test('provisional results', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await submitWithResult(page, ({sectionScores: [listening]}) => ({
    format: 'mock',
    sectionScores: [
      listening,
      {...listening, section: 'speaking', score: null, markCount: 0, pendingCount: 2},
    ],
  }));
  await expect(page.getByText('Estimate so far')).toBeVisible();
  await captureScreen('results-pending');
});

test('results that await a plan', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await submitWithResult(page, () => ({
    isAwaitingPlan: true,
    score: null,
    correctCount: null,
    markCount: null,
    sectionScores: [],
    taskTypes: [],
    reviews: [],
  }));
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScreen('results-awaiting-plan');
});

test('unmarked review', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await submitWithResult(page, () => ({reviews: []}));
  await getButton(page, /^Listening/).click();
  await expect(page.getByRole('heading', {name: 'Not marked yet'})).toBeVisible();
  await captureScreen('review-unmarked');
});

test('abandoned attempt', async ({page, createLearner, signInAs, captureScreen}) => {
  const learner = await createLearner();
  await submitChoices(learner, 'IELTS level check', [2]);
  const [summary] = (await learner.callApi('GET', '/attempts')).attempts;
  const result = await learner.callApi('GET', `/attempts/${summary.id}`);
  // The server abandons an attempt only after 24 hours.
  const overrides = {state: 'abandoned', submittedAt: null};
  await page.route('**/attempts?*', route =>
    route.fulfill({json: {attempts: [{...summary, ...overrides}], nextCursor: null}}),
  );
  await page.route('**/attempts/*', route => route.fulfill({json: {...result, ...overrides}}));
  await signInAs(learner);
  await getButton(page, 'See progress').click();
  await getButton(page, /Not finished/).click();
  await expect(getButton(page, 'Open the test')).toBeVisible();
  await captureScreen('results-unfinished');
});

test('wrong sentence in a TOEFL mock', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({goal: 'toefl', plan: 'FULL_1Y'});
  // The microphone plays hometown.wav, which is not the sentence to repeat.
  await takeShortMock(page, 'toefl');
  await expect(getButton(page, /^Speaking.*Estimate/)).toBeVisible({timeout: 120_000});
  await expect(page.getByText('0.0', {exact: true})).toBeVisible();
  await expect(page.getByText(/couldn’t be scored/)).toBeHidden();
  await page
    .getByRole('heading', {name: 'Your spoken answers'})
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen('results-wrong-sentence');

  await getButton(page, 'See feedback').first().click();
  await expect(page.getByRole('heading', {name: 'We heard different words'})).toBeVisible();
  await captureScreen('speaking-feedback-wrong-sentence');
});

test('refused submission', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await startTest(page, TOPICAL_TEST_TITLE, 'practice');
  await page.route('**/attempts/*', route =>
    route.fulfill({status: 403, json: {code: 'plan_required'}}),
  );
  await finishSectionEarly(page);
  await expect(page.getByText('Part of this test wasn’t sent')).toBeVisible();
  await captureScreen('results-refused');
});

test('test intro loading', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await page.route('**/items/*', () => undefined);
  await openItem(page, TOPICAL_TEST_TITLE);
  await captureScreen('test-intro-loading');
});

test('test that is not downloaded', async ({page, signInLearner, setOffline, captureScreen}) => {
  await signInLearner();
  await expect(getButton(page, 'Start first test')).toBeEnabled();
  await setOffline(true);
  await openItem(page, TOPICAL_TEST_TITLE);
  await expect(page.getByRole('heading', {name: 'No connection'})).toBeVisible();
  await captureScreen('test-intro-offline');
});

test('timeout and restart', async ({page, signInLearner, captureScreen}) => {
  await page.clock.install();
  await signInLearner({plan: 'FULL_1Y'});
  await startTest(page, SHORT_MOCK_TITLE, 'mock');
  await page.clock.fastForward('06:00');
  await expect(page.getByText('Time is up for Listening')).toBeVisible();
  await captureScreen('runner-time-up');

  await getButton(page, 'Close').click();
  await getButton(page, 'Save and exit').click();
  await page.getByRole('button', {name: SHORT_MOCK_TITLE}).click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen('test-intro-resume');

  await getButton(page, 'Start mock').click();
  await captureScreen('test-intro-restart');
});
