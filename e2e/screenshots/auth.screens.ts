import {addDays, formatISO} from 'date-fns';

import {expect, test} from '../harness/fixtures';
import {completeOnboarding, openSignIn, submitSignIn} from '../steps/auth';

test('welcome and sign-up', async ({page, captureScreen}) => {
  await page.goto('/');
  await expect(page.getByRole('button', {name: 'Get started'})).toBeVisible();
  await captureScreen('welcome');

  await page.getByRole('button', {name: 'Get started'}).click();
  await captureScreen('sign-up');

  await page.getByRole('button', {name: 'Create account'}).click();
  await expect(page.getByText('Enter your e-mail.')).toBeVisible();
  await captureScreen('sign-up-invalid');

  await page.getByRole('button', {name: 'Privacy policy'}).click();
  await captureScreen('privacy-policy');
});

test('sign-in and password reset', async ({page, createLearner, captureScreen}) => {
  const learner = await createLearner();
  await openSignIn(page);
  await submitSignIn(page, {email: learner.email, password: 'not the password'});
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await captureScreen('sign-in-wrong-password');

  await page.route('**/auth/login', route => route.abort());
  await submitSignIn(page, learner);
  await expect(page.getByText('We can’t reach Speakbound')).toBeVisible();
  await captureScreen('sign-in-unreachable');

  await page.getByRole('button', {name: 'Forgot password?'}).click();
  await captureScreen('password-reset');

  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByRole('heading', {name: 'Check your e-mail'})).toBeVisible();
  await captureScreen('password-reset-code');
});

test('sign-in offline', async ({page, setOffline, captureScreen}) => {
  await openSignIn(page);
  await setOffline(true);
  await expect(page.getByText('Connect to sign in.')).toBeVisible();
  await captureScreen('sign-in-offline');
});

test('onboarding', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({goal: null});
  await page.getByRole('radio', {name: 'IELTS'}).click();
  await captureScreen('onboarding-goal');

  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('radio', {name: 'Hindi'}).click();
  await captureScreen('onboarding-language');

  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Exam date'}).click();
  const examDate = formatISO(addDays(new Date(), 42), {representation: 'date'});
  await page.getByLabel('Date', {exact: true}).fill(examDate);
  await page.getByRole('button', {name: 'Confirm'}).click();
  await page.getByRole('radio', {name: '7.5'}).click();
  await captureScreen('onboarding-schedule');
});

test('onboarding with a failed save', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({goal: null});
  await page.getByRole('radio', {name: 'Visa'}).waitFor();
  await page.route('**/profile', route => route.abort());
  await completeOnboarding(page, 'Visa');
  await expect(page.getByText('We can’t reach Speakbound')).toBeVisible();
  await captureScreen('onboarding-save-failed');
});

test('web deletion page', async ({page, captureScreen}) => {
  await page.goto(`${process.env.E2E_API_URL}/account/deletion`);
  await captureScreen('web-deletion');
});
