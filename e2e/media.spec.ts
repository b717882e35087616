import {expect, test} from './harness/fixtures';

test('a subtitle word opens its card over the paused clip', async ({page, signInLearner}) => {
  await signInLearner();
  await page.getByRole('tab', {name: 'Media'}).click();
  await page.getByRole('button', {name: 'The wrong suitcase'}).click();

  await page.getByRole('link', {name: 'identical'}).click();

  await expect(page.getByRole('dialog').getByText('idéntico')).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});
