import {expect, test} from './harness/fixtures';

test('the app starts offline and stays signed in', async ({page, signInLearner, setOffline}) => {
  await signInLearner();
  await expect(page.getByRole('tab', {name: 'Practice'})).toBeVisible();

  await setOffline(true);
  await page.reload();

  await expect(page.getByText('Offline', {exact: true})).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Practice'})).toBeVisible();

  await setOffline(false);

  await expect(page.getByText('Offline', {exact: true})).toBeHidden();
});
