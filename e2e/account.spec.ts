import {addMonths, differenceInDays} from 'date-fns';

import {authenticateAccount} from './harness/accounts';
import {expect, test} from './harness/fixtures';
import {openFullTierMock, openSettings} from './steps/account';
import {submitSignIn} from './steps/auth';
import {submitChoices} from './steps/progress';
import {getButton} from './steps/tests';

async function requestDeletion(page) {
  await openSettings(page);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete permanently').click();
}

test('acceptance 2: without a plan, a full-tier mock opens Plans', async ({
  page,
  signInLearner,
}) => {
  await openFullTierMock(page, await signInLearner({goal: 'gre'}));

  await expect(page.getByRole('radiogroup', {name: 'Plans'}).getByRole('radio')).toHaveCount(3);
});

test.describe('acceptance 3: buying FULL_6M', () => {
  async function buyFromLockedMock(page, learner) {
    await openFullTierMock(page, learner);
    await page.getByRole('radio', {name: 'Full Plan · 6 months'}).click();
    await getButton(page, 'Subscribe for $39.99').click();
  }

  test('unlocks the mock', async ({page, signInLearner}) => {
    await buyFromLockedMock(page, await signInLearner({goal: 'gre'}));

    await expect(getButton(page, 'Start mock')).toBeVisible();
  });

  test('sets the expiry six months ahead', async ({page, signInLearner}) => {
    const learner = await signInLearner({goal: 'gre'});

    await buyFromLockedMock(page, learner);

    await getButton(page, 'Start mock').waitFor();
    const {expiresAt} = await learner.callApi('GET', '/subscriptions/status');
    expect(Math.abs(differenceInDays(expiresAt, addMonths(new Date(), 6)))).toBeLessThan(4);
  });
});

test('acceptance 4: with BASIC_1Y, a full-tier mock opens Plans', async ({page, signInLearner}) => {
  await openFullTierMock(page, await signInLearner({goal: 'gre', plan: 'BASIC_1Y'}));

  await expect(page.getByRole('radio', {name: 'Basic Plan'})).toContainText('Your plan');
  await expect(getButton(page, 'Start mock')).toBeHidden();
});

test.describe('acceptance 12: a deleted account', () => {
  test('cannot sign in', async ({page, signInLearner}) => {
    const learner = await signInLearner();

    await requestDeletion(page);

    await getButton(page, 'I already have an account').click();
    await submitSignIn(page, learner);
    await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  });

  test('leaves no attempts', async ({page, request, signInLearner}) => {
    const learner = await signInLearner({plan: 'FULL_1Y'});
    const credentials = {email: learner.email, password: learner.password};
    await submitChoices(learner, 'IELTS level check', []);

    await requestDeletion(page);

    await getButton(page, 'I already have an account').waitFor();
    const newAccount = await authenticateAccount(request, '/auth/signup', credentials);
    expect((await newAccount.callApi('GET', '/attempts')).attempts).toEqual([]);
  });
});

test('a deletion whose response is lost erases the local copy at the next start', async ({
  context,
  page,
  signInLearner,
}) => {
  const learner = await signInLearner();
  const readStorage = async () => JSON.stringify(await context.storageState({indexedDB: true}));
  await page.route('**/account', async route => {
    await route.fetch();
    await route.abort();
  });
  await requestDeletion(page);
  await expect(page.getByText('We can’t reach Speakbound')).toBeVisible();
  expect(await readStorage()).toContain(learner.userId);

  await page.reload();

  await expect.poll(readStorage).not.toContain(learner.userId);
});
