import {expect, test} from './harness/fixtures';
import {completeOnboarding, signUp} from './steps/auth';
import {listItems, submitChoices} from './steps/progress';
import {finishSection, getButton, selectOptions, showQuestion, startSection} from './steps/tests';

test('acceptance 1: a new IELTS learner sees "No attempts yet"', async ({page}) => {
  await signUp(page);
  await completeOnboarding(page, 'IELTS');

  await expect(page.getByRole('heading', {name: 'No attempts yet'})).toBeVisible();
});

test('acceptance 1: a new IELTS learner sees IELTS items only', async ({page, createLearner}) => {
  // The base items of every goal share one publication date, so on that day all of them are new.
  const items = await listItems(await createLearner());
  await page.clock.setFixedTime(items.map(item => item.publishedAt).sort()[0]);

  await signUp(page);
  await completeOnboarding(page, 'IELTS');

  await expect(getButton(page, 'Show more')).toBeVisible();
  while (await getButton(page, 'Show more').isVisible()) {
    await getButton(page, 'Show more').click();
  }
  const rows = await page.getByRole('button').allInnerTexts();
  const titles = rows.map(row => row.split('\n')[0]);
  const ieltsTitles = items.filter(item => item.goal === 'ielts').map(item => item.title);
  const otherItems = items.filter(item => item.goal !== null && !ieltsTitles.includes(item.title));
  expect(titles.filter(title => ieltsTitles.includes(title))).not.toEqual([]);
  expect(otherItems.filter(item => titles.includes(item.title))).toEqual([]);
});

test('a missed question returns in mistake review until it is answered correctly', async ({
  page,
  createLearner,
  signInAs,
}) => {
  const learner = await createLearner({goal: 'toefl'});
  // Of the reading questions, only the third is wrong.
  await submitChoices(learner, 'TOEFL level check', [1, 3, 1, 2, 1]);
  await signInAs(learner);

  await getButton(page, /Review your mistakes.*1 question to get right/).click();
  await getButton(page, 'Start review').click();
  await startSection(page);
  await showQuestion(page);
  await selectOptions(page, 'balance');
  await finishSection(page);
  await expect(getButton(page, 'Review answers')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(page.getByText('All fixed')).toBeVisible();
  await expect(page.getByText(/^1 of \d done$/)).toBeVisible();
});
