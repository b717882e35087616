import {expect, test} from '../harness/fixtures';

test('offline', async ({page, signInLearner, setOffline, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await expect(page.getByRole('tab', {name: 'Practice'})).toBeVisible();
  await setOffline(true);
  await captureScreen('home-offline');
});
