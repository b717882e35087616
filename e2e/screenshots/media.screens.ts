import {expect, test} from '../harness/fixtures';
import {getButton} from '../steps/tests';

function getClipCard(page) {
  return page.getByRole('button', {name: 'The wrong suitcase'});
}

test.beforeEach(async ({page, signInLearner}) => {
  await signInLearner({translationLang: 'ar'});
  await page.getByRole('tab', {name: 'Media'}).click();
  await expect(getClipCard(page)).toBeVisible();
});

test('media tab', async ({page, captureScreen}) => {
  await captureScreen('media');
  await page.getByRole('radio', {name: 'Cartoon'}).click();
  await captureScreen('media-genre');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('volcano');
  await captureScreen('media-no-match');
});

test('clip player', async ({page, captureScreen}) => {
  await getClipCard(page).click();
  await getButton(page, 'Play the line with “embarrassed”').click();
  await expect(getButton(page, 'Play')).toBeVisible();
  await page.mouse.wheel(0, -1000);
  await captureScreen('clip');
  await page.getByRole('link', {name: 'embarrassed'}).click();
  await captureScreen('clip-word');
});

test('clip failure', async ({page, captureScreen}) => {
  await page.route('**/*.mp4?*', route => route.abort());
  await getClipCard(page).click();
  await expect(page.getByText('The clip didn’t load')).toBeVisible();
  await captureScreen('clip-error');
});

test('clip loading', async ({page, captureScreen}) => {
  await page.route('**/items/*', () => undefined);
  await getClipCard(page).click();
  await captureScreen('clip-loading');
});
