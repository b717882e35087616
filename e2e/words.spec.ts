import {expect, test} from './harness/fixtures';
import {getButton} from './steps/tests';
import {createCardProgress, DAY_MS, dragCard, FREE_DECK_TITLE, openWordsTab} from './steps/words';

async function fetchCard(learner) {
  return (await learner.callApi('GET', '/cardprogress')).cards[0];
}

test('acceptance 9: a box-2 card marked Known moves to box 3 and is due in 4 days', async ({
  page,
  createLearner,
  signInAs,
}) => {
  const learner = await createLearner();
  await createCardProgress(learner, [2]);
  await signInAs(learner);
  await openWordsTab(page);
  await getButton(page, 'Review 1 card').click();
  await expect(page.getByText('Box 2 of 5')).toBeVisible();

  await getButton(page, 'Known Next in 4 days').click();

  await expect(getButton(page, /Box 3$/)).toBeVisible();
  await expect.poll(() => fetchCard(learner)).toMatchObject({box: 3});
  const {changedAt, dueAt} = await fetchCard(learner);
  expect(Math.round((Date.parse(dueAt) - Date.parse(changedAt)) / DAY_MS)).toBe(4);
});

async function swipeCardOffline(page, setOffline) {
  await openWordsTab(page);
  await getButton(page, new RegExp(`^${FREE_DECK_TITLE}`)).click();
  await getButton(page, 'Download for offline').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Download/})
    .click();
  await expect(getButton(page, 'Remove download')).toBeVisible();
  await setOffline(true);
  await page.reload();
  await openWordsTab(page);
  await getButton(page, /^Learn new words/).click();
  await expect(page.getByText('New word', {exact: true})).toBeVisible();

  await dragCard(page, 150);
  await page.mouse.up();
  await expect(getButton(page, 'Undo')).toBeVisible();
}

test('a card swiped offline is sent on reconnecting', async ({page, signInLearner, setOffline}) => {
  const learner = await signInLearner();
  await swipeCardOffline(page, setOffline);

  await setOffline(false);

  await expect.poll(() => fetchCard(learner)).toMatchObject({box: 2});
});

test('a review can be undone after it was sent', async ({page, signInLearner}) => {
  const learner = await signInLearner();
  await openWordsTab(page);
  await getButton(page, /^Learn new words/).click();
  await getButton(page, /^Known/).click();
  await expect.poll(() => fetchCard(learner)).toMatchObject({box: 2});

  await getButton(page, 'Undo').click();

  await expect.poll(() => fetchCard(learner)).toMatchObject({box: null});
});

test.describe('a word from the dictionary', () => {
  async function openEntry(page) {
    await openWordsTab(page);
    await getButton(page, /^Dictionary/).click();
    await page.getByRole('searchbox').fill('went');
    await getButton(page, /^go /).click();
  }

  test('can be reviewed in My words', async ({page, signInLearner}) => {
    await signInLearner();
    await openEntry(page);
    await getButton(page, 'Add to my words').click();
    await getButton(page, 'Back').click();

    await getButton(page, /^My words 1 word/).click();
    await getButton(page, 'Learn new words').click();
    await getButton(page, /Tap to see the meaning/).click();

    await expect(page.getByText(/^Change location/).filter({visible: true})).toBeVisible();
  });

  test('reaches the server with the chosen sense', async ({page, signInLearner}) => {
    const learner = await signInLearner();
    const definition = 'Follow a procedure or take a course.';
    await openEntry(page);

    await getButton(page, `Save this meaning: ${definition}`).click();

    await expect
      .poll(() => learner.callApi('GET', '/cardprogress'))
      .toMatchObject({words: [{entry: {word: 'go', definition}}]});
  });
});
