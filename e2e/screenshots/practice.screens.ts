import {expect, test} from '../harness/fixtures';
import {PHONE_VARIANTS, SMALL_VARIANT} from '../harness/screenshots';
import {getButton} from '../steps/tests';

test('practice list and filters', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await page.getByRole('tab', {name: 'Practice'}).click();
  await expect(getButton(page, /^Listening library/)).toBeVisible();
  await captureScreen('practice');

  await getButton(page, 'Topic: All topics').click();
  await captureScreen('practice-topics');

  await getButton(page, 'Close').click();
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('astrophysics');
  await captureScreen('practice-empty');
});

test('practice with a plan', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({goal: 'toefl', plan: 'FULL_1Y'});
  await page.getByRole('tab', {name: 'Practice'}).click();
  await page.getByRole('radio', {name: 'Listening'}).click();
  await captureScreen('practice-section');
});

test('practice loading and error', async ({page, signInLearner, captureScreen}) => {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route('**/content*', route =>
    failure.then(() => route.fulfill({status: 500, json: {code: 'server_error'}})),
  );
  await signInLearner();
  await page.getByRole('tab', {name: 'Interviews'}).click();
  await captureScreen('interviews-loading');
  await page.getByRole('tab', {name: 'Practice'}).click();
  await captureScreen('practice-loading');

  failRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('practice-error', PHONE_VARIANTS);

  // A resize moves Home's level check prompt, which requests the catalogue again when it mounts.
  await page.setViewportSize(SMALL_VARIANT.viewport);
  await expect(getButton(page, 'Try again')).toBeHidden();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('practice-error', [SMALL_VARIANT]);
});

test('catalogue without interviews', async ({page, signInLearner, captureScreen}) => {
  await page.route('**/content*', async route => {
    const response = await route.fetch();
    const cataloguePage = await response.json();
    const items = cataloguePage.items.filter(item => item.interviewType === null);
    await route.fulfill({response, json: {...cataloguePage, items}});
  });
  await signInLearner();
  await page.getByRole('tab', {name: 'Interviews'}).click();
  await expect(getButton(page, 'Check again')).toBeVisible();
  await captureScreen('interviews-empty');
});

test('listening library', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await page.getByRole('tab', {name: 'Practice'}).click();
  await getButton(page, /^Listening library/).click();
  await captureScreen('library-listening');

  await getButton(page, /Lecture ·/)
    .first()
    .click();
  await page.getByRole('radio').filter({hasNotText: '×'}).nth(1).click();
  await getButton(page, 'Pause').click();
  await captureScreen('listening');
});

test('reading passages', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await page.getByRole('tab', {name: 'Practice'}).click();
  await getButton(page, /^Reading library/).click();
  await captureScreen('library-passages');

  await getButton(page, /Passage ·/)
    .first()
    .click();
  await expect(page.getByRole('link').first()).toBeVisible();
  await captureScreen('passage');

  await page.getByRole('link').first().click();
  await captureScreen('passage-translation');
});
