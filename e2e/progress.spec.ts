import {expect, test} from './harness/fixtures';
import {completeOnboarding, signUp} from './steps/auth';
import {getButton} from './steps/tests';

test('acceptance 1: a new IELTS learner sees "No attempts yet" and IELTS items only', async ({
  page,
  createLearner,
}) => {
  // The base items of every goal share one publication date, so on that day all of them are new.
  const {items} = await (await createLearner()).callApi('GET', '/content');
  await page.clock.setFixedTime(items.map(item => item.publishedAt).sort()[0]);

  await signUp(page);
  await completeOnboarding(page, 'IELTS');

  await expect(page.getByRole('heading', {name: 'No attempts yet'})).toBeVisible();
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
