import {expect, test} from '../harness/fixtures';
import {SHORT_MOCK_TITLE} from '../steps/shortMocks';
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
