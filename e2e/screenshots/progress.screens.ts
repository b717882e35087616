import type {Page} from '@playwright/test';

import developmentAccounts from '../../dev/accounts.json';
import {authenticateAccount} from '../harness/accounts';
import {expect, test} from '../harness/fixtures';
import {listItems, submitChoices, submitRecording} from '../steps/progress';
import {getButton, startSection} from '../steps/tests';

const SCORING_TIMEOUT_MS = 120_000;

function getDateAfter(dayCount: number) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', {name}).evaluate(heading => heading.scrollIntoView());
}

async function waitUntilScored(learner) {
  const listUnscored = async () =>
    (await learner.callApi('GET', '/attempts?state=submitted')).attempts;
  await expect.poll(listUnscored, {timeout: SCORING_TIMEOUT_MS}).toEqual([]);
}

/** Holds the requests that match `pattern`, and fails them once the returned function is called. */
async function delayFailure(page: Page, pattern: string) {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route(pattern, route =>
    failure.then(() => route.fulfill({status: 500, json: {code: 'server_error'}})),
  );
  return failRequests;
}

test('home of a new learner', async ({page, signInLearner, setOffline, captureScreen}) => {
  await signInLearner({examDate: getDateAfter(42), targetScore: 7.5});
  await expect(getButton(page, 'Start first test')).toBeEnabled();
  await captureScreen('home-new');

  await getButton(page, 'Start first test').click();
  await getButton(page, 'Practice mode').click();
  await startSection(page);
  await setOffline(true);
  await page.reload();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen('home-resume-offline');
});

test('new items', async ({page, createLearner, signInAs, captureScreen}) => {
  const learner = await createLearner();
  const items = await listItems(learner);
  await page.clock.setFixedTime(items.map(item => item.publishedAt).sort()[0]);
  await signInAs(learner);
  await expect(getButton(page, 'Start first test')).toBeEnabled();
  await scrollToHeading(page, 'New today');
  await captureScreen('home-new-items');
});

test('no new items', async ({page, createLearner, signInAs, captureScreen}) => {
  const learner = await createLearner();
  await page.clock.setFixedTime(getDateAfter(400));
  await signInAs(learner);
  await page.getByText('Nothing new yet today').scrollIntoViewIfNeeded();
  await captureScreen('home-no-new-items');
});

test('weeks of history', async ({page, request, signInAs, captureScreen}) => {
  test.slow();
  await request.post(`${process.env.E2E_API_URL}/dev/history`, {failOnStatusCode: true});
  const {email, password} = developmentAccounts.find(account => account.hasHistory);
  await waitUntilScored(await authenticateAccount(request, '/auth/login', {email, password}));
  await signInAs(email);
  await expect(getButton(page, /^Next:/)).toBeVisible();
  await captureScreen('home');

  await scrollToHeading(page, 'Today’s plan');
  await captureScreen('home-plan');

  await getButton(page, 'See progress').click();
  await expect(getButton(page, 'Study calendar')).toBeVisible();
  await captureScreen('progress');

  await getButton(page, 'Study calendar').click();
  await getButton(page, 'Previous month').click();
  await captureScreen('progress-calendar');

  await getButton(page, 'Close').click();
  await scrollToHeading(page, 'Work on next');
  await captureScreen('progress-next-steps');

  await scrollToHeading(page, 'Speaking trends');
  await captureScreen('progress-attempts');

  await getButton(page, /The sound in/)
    .first()
    .click();
  await captureScreen('progress-phoneme');

  await getButton(page, 'Close').click();
  await getButton(page, /Review your mistakes/).click();
  await expect(getButton(page, 'Start review')).toBeVisible();
  await captureScreen('mistake-review');
});

test('first estimate of a free learner', async ({page, createLearner, signInAs, captureScreen}) => {
  const learner = await createLearner({goal: 'gre', targetScore: 320});
  await submitChoices(learner, 'GRE level check', [2, 0, 3, 3, 2]);
  for (const item of await listItems(learner)) {
    if (item.goal === 'gre' && item.kind === 'test' && item.isFreeSample) {
      await submitChoices(learner, item.title, []);
    }
  }
  await signInAs(learner);
  await expect(page.getByText('No exam date yet')).toBeVisible();
  await captureScreen('home-no-date');

  await scrollToHeading(page, 'Today’s plan');
  await captureScreen('home-samples-used');

  await getButton(page, 'See progress').click();
  await expect(getButton(page, 'Study calendar')).toBeVisible();
  await captureScreen('progress-early');

  await page.getByRole('radio', {name: 'Writing'}).click();
  await captureScreen('progress-empty');

  await getButton(page, 'Goal: GRE').click();
  await page.getByRole('radio', {name: 'TOEFL'}).click();
  await expect(page.getByText('No scores yet')).toBeVisible();
  await captureScreen('progress-no-scores');
});

test('interview goal', async ({page, request, createLearner, signInAs, captureScreen}) => {
  const learner = await createLearner({goal: 'visa', examDate: getDateAfter(0)});
  await submitRecording(request, learner, 'Your first visa interview');
  await waitUntilScored(learner);
  await signInAs(learner);
  await expect(getButton(page, /^Next:/)).toBeVisible();
  await captureScreen('home-interview-day');

  await getButton(page, 'See progress').click();
  await expect(getButton(page, 'Study calendar')).toBeVisible();
  await captureScreen('progress-interview');
});

test('home loading, error and past date', async ({page, signInLearner, captureScreen}) => {
  const failRequests = await delayFailure(page, '**/progress/dashboard*');
  await signInLearner({goal: 'toefl', examDate: getDateAfter(-3)});
  await expect(getButton(page, 'Settings')).toBeVisible();
  await captureScreen('home-loading');

  failRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('home-error');

  await page.unroute('**/progress/dashboard*');
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Exam date passed')).toBeVisible();
  await captureScreen('home-past-date');
});

test('progress loading and error', async ({page, createLearner, signInAs, captureScreen}) => {
  const learner = await createLearner();
  await submitChoices(learner, 'IELTS level check', [2]);
  const failRequests = await delayFailure(page, '**/progress/scores*');
  await signInAs(learner);
  await getButton(page, 'See progress').click();
  await captureScreen('progress-loading');

  failRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('progress-error');
});
