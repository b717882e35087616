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

test('topical test', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await openItem(page, TOPICAL_TEST_TITLE);
  await expect(getButton(page, 'Exam mode')).toBeVisible();
  await captureScreen('test-intro-topical');

  await getButton(page, 'Exam mode').click();
  await startSection(page);
  await showNextPage(page);
  await showNextPage(page);
  await fillBlanks(page, 'chamber', 'beam', 'paddle');
  await finishSectionEarly(page);
  await expect(getButton(page, 'Review answers')).toBeVisible();
  await captureScreen('results-topical');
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
