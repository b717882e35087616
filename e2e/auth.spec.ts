import {expect, test} from './harness/fixtures';
import {completeOnboarding, openSignIn, signUp, submitSignIn} from './steps/auth';

async function readMailedCode(request, email) {
  const mailUrl = `${process.env.E2E_API_URL}/dev/mail/${email}`;
  await expect.poll(async () => (await request.get(mailUrl)).ok()).toBe(true);
  const {body} = await (await request.get(mailUrl)).json();
  return body.match(/\d{6}/)[0];
}

test('onboarding leads a new learner to the tabs', async ({page}) => {
  await signUp(page);
  await completeOnboarding(page, 'TOEFL');

  await expect(page.getByRole('tab', {name: 'Practice'})).toBeVisible();
});

test('a refused password can be corrected', async ({page, createLearner}) => {
  const learner = await createLearner();
  await openSignIn(page);

  await submitSignIn(page, {email: learner.email, password: 'not the password'});
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();

  await submitSignIn(page, learner);
  await expect(page.getByRole('tab', {name: 'Practice'})).toBeVisible();
});

test('an unreachable API keeps the typed credentials', async ({page, createLearner}) => {
  const learner = await createLearner();
  await openSignIn(page);
  await page.route('**/auth/login', route => route.abort(), {times: 1});

  await submitSignIn(page, learner);
  await expect(page.getByText('We can’t reach Speakbound')).toBeVisible();

  await page.getByRole('button', {name: 'Sign in'}).click();
  await expect(page.getByRole('tab', {name: 'Practice'})).toBeVisible();
});

test('a mailed code resets the password', async ({page, request, createLearner}) => {
  const {email} = await createLearner();
  await openSignIn(page);
  await page.getByRole('button', {name: 'Forgot password?'}).click();
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByRole('button', {name: 'Send code'}).click();

  await page
    .getByRole('textbox', {name: '6-digit code'})
    .fill(await readMailedCode(request, email));
  await page.getByRole('textbox', {name: 'New password'}).fill('a new password');
  await page.getByRole('button', {name: 'Save and sign in'}).click();

  await expect(page.getByRole('tab', {name: 'Practice'})).toBeVisible();
});

test('a first platform sign-in leads to onboarding', async ({page}) => {
  await openSignIn(page);

  await page.getByRole('button', {name: 'Continue with Apple'}).click();

  await expect(page.getByRole('heading', {name: 'What are you preparing for?'})).toBeVisible();
});
