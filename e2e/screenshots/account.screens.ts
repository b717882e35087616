import {addDays} from 'date-fns';

import {NOTIFICATION_PERMISSION_KEY} from '../../dev/services/ConsoleReminderScheduler';
import {BILLING_SCENARIO_KEY} from '../../dev/services/FakeBilling';
import {setStoredValue} from '../harness/accounts';
import {expect, test} from '../harness/fixtures';
import {openFullTierMock, openSettings} from '../steps/account';
import {getButton} from '../steps/tests';

const NOTICES_BY_SCENARIO = {
  cancelled: 'Purchase cancelled',
  failed: 'The purchase didn’t go through',
  pending: 'Waiting for payment',
};

async function overrideSubscription(page, fields) {
  await page.route('**/subscriptions/status', async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: {...(await response.json()), ...fields}});
  });
}

test('plans', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await openSettings(page);
  await setStoredValue(page, BILLING_SCENARIO_KEY, 'unavailable');
  await getButton(page, 'See plans').click();
  await expect(page.getByText('The store isn’t responding')).toBeVisible();
  await captureScreen('plans-store-unavailable');

  await setStoredValue(page, BILLING_SCENARIO_KEY, '');
  await getButton(page, 'Try again').click();
  await expect(getButton(page, /^Subscribe/)).toBeVisible();
  await captureScreen('plans');

  await getButton(page, 'Restore purchases').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScreen('plans-nothing-to-restore');

  for (const [scenario, notice] of Object.entries(NOTICES_BY_SCENARIO)) {
    await setStoredValue(page, BILLING_SCENARIO_KEY, scenario);
    await getButton(page, /^Subscribe/).click();
    await expect(page.getByText(notice)).toBeVisible();
    await captureScreen(`plans-${scenario}`);
  }
});

test('plans after a purchase', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await openSettings(page);
  await getButton(page, 'See plans').click();
  await getButton(page, /^Subscribe/).click();
  await expect(getButton(page, 'Manage in the App Store')).toBeVisible();
  await captureScreen('plans-purchased');
});

test('plans for a locked mock', async ({page, signInLearner, captureScreen}) => {
  await openFullTierMock(page, await signInLearner({goal: 'gre'}));
  await page.getByRole('radio', {name: 'Basic Plan'}).click();
  await captureScreen('plans-basic-selected');
});

test('plans after expiry', async ({page, signInLearner, captureScreen}) => {
  await overrideSubscription(page, {expiresAt: addDays(new Date(), -3)});
  await signInLearner({plan: 'FULL_6M'});
  await openSettings(page);
  await getButton(page, 'See plans').click();
  await expect(getButton(page, /^Subscribe/)).toBeVisible();
  await captureScreen('plans-expired');
});

test('plans billed by the other store', async ({page, signInLearner, captureScreen}) => {
  await overrideSubscription(page, {store: 'google_play'});
  await signInLearner({plan: 'BASIC_1Y'});
  await openSettings(page);
  await getButton(page, 'Manage plan').click();
  await expect(page.getByText('You pay through Google Play')).toBeVisible();
  await captureScreen('plans-other-store');
});

test('plans in grace', async ({page, signInLearner, captureScreen}) => {
  await overrideSubscription(page, {status: 'grace', expiresAt: addDays(new Date(), 16)});
  await signInLearner({plan: 'BASIC_1Y'});
  await openSettings(page);
  await getButton(page, 'Manage plan').click();
  await expect(page.getByRole('radio', {name: 'Basic Plan'})).toBeChecked();
  await captureScreen('plans-grace');
});

test('settings', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y', examDate: '2030-05-01', targetScore: 7.5});
  await openSettings(page);
  await expect(getButton(page, 'Manage plan')).toBeVisible();
  await captureScreen('settings');

  await getButton(page, /^Target score/).click();
  await captureScreen('settings-target-score');
  await page.getByRole('radio', {name: '7.0'}).click();

  await page.getByRole('switch', {name: 'Daily reminder'}).click();
  await page.getByText(/^Speakbound \d/).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');

  await getButton(page, 'Sign out').click();
  await captureScreen('settings-sign-out');
});

test('settings with blocked notifications', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await openSettings(page);
  await setStoredValue(page, NOTIFICATION_PERMISSION_KEY, 'denied');
  await page.getByRole('switch', {name: 'Daily reminder'}).click();
  await getButton(page, 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen('settings-notifications-blocked');
});

test('a render error', async ({page, signInLearner, captureScreen}) => {
  // Formatting this date throws while the account card renders.
  await overrideSubscription(page, {expiresAt: 'invalid'});
  await signInLearner({plan: 'FULL_1Y'});
  await openSettings(page);
  await expect(page.getByText('Your answers and recordings are safe')).toBeVisible();
  await captureScreen('crash');
});

test('settings offline', async ({page, signInLearner, setOffline, captureScreen}) => {
  await signInLearner();
  await openSettings(page);
  await getButton(page, /^Goal/).click();
  await captureScreen('settings-goal');

  await setOffline(true);
  await page.getByRole('radio', {name: 'TOEFL'}).click();
  await expect(page.getByText('We can’t reach Speakbound')).toBeVisible();
  await captureScreen('settings-save-failed');
});

test('settings sub-screens', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await openSettings(page);

  await getButton(page, 'Licences').click();
  await captureScreen('licenses');
  await getButton(page, 'Back').click();

  await getButton(page, 'Change password').click();
  await captureScreen('change-password');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete account').click();
  await captureScreen('delete-account');

  await getButton(page, 'Delete my account').click();
  await captureScreen('delete-account-confirmation');
});
