import {expect, test} from '../harness/fixtures';
import {getButton, recordAnswer} from '../steps/tests';
import {
  createCardProgress,
  FREE_DECK_TITLE,
  lookUpWord,
  openFreeTutorial,
  openWordsTab,
} from '../steps/words';

const BOXES = [2, 1, 2, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4, 5, 5, 5];
const FREE_DECK_CARD_COUNT = 25;
const DECK_NAME = new RegExp(`^${FREE_DECK_TITLE}`);

test('deck review', async ({page, createLearner, signInAs, captureScreen}) => {
  const learner = await createLearner({plan: 'FULL_1Y'});
  await createCardProgress(learner, BOXES);
  await signInAs(learner);
  await openWordsTab(page);
  await expect(getButton(page, 'Review 3 cards')).toBeVisible();
  await captureScreen('words');

  await getButton(page, DECK_NAME).click();
  await expect(getButton(page, 'Download for offline')).toBeVisible();
  await captureScreen('deck');

  await getButton(page, 'Review 3 cards').click();
  await captureScreen('card-front');

  await getButton(page, /Tap to see the meaning/).click();
  await expect(page.getByText('In conversation')).toBeVisible();
  await captureScreen('card-back');

  for (const name of [/^Again/, /^Known/, /^Known/, /^Known/]) {
    await getButton(page, name).click();
  }
  await captureScreen('card-summary');
});

test('finished free deck', async ({page, createLearner, signInAs, captureScreen}) => {
  const learner = await createLearner();
  await createCardProgress(learner, Array(FREE_DECK_CARD_COUNT).fill(3));
  await signInAs(learner);
  await openWordsTab(page);
  await expect(page.getByRole('heading', {name: 'You’re all caught up'})).toBeVisible();
  await captureScreen('words-caught-up');

  await getButton(page, DECK_NAME).evaluate(row => row.scrollIntoView());
  await captureScreen('words-locked-decks');

  await getButton(page, DECK_NAME).click();
  await getButton(page, /^postpone/).click();
  await expect(getButton(page, 'Watch it in a clip')).toBeVisible();
  await captureScreen('card-clip-link');

  await getButton(page, 'Watch it in a clip').click();
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScreen('clip-locked');
});

test('word activities', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await openWordsTab(page);
  await expect(getButton(page, DECK_NAME)).toBeVisible();
  await captureScreen('words-new');

  await getButton(page, /^Match/).click();
  const [words, definitions] = [0, 1].map(index =>
    page.getByRole('radiogroup').nth(index).getByRole('radio', {disabled: false}),
  );
  await expect(words).toHaveCount(4);
  for (let index = 0; (await words.count()) === 4; index += 1) {
    await words.first().click();
    await definitions.nth(index).click();
  }
  await words.first().click();
  await captureScreen('match');

  await getButton(page, 'Close').click();
  await getButton(page, /^Fill the blank/).click();
  await captureScreen('cloze');

  await page.getByRole('radio').first().click();
  await captureScreen('cloze-answered');
});

test('word tutorial', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({translationLang: 'ar'});
  await openWordsTab(page);
  await page.getByRole('tab', {name: 'Word tutorials'}).click();
  await captureScreen('words-tutorials');

  await openFreeTutorial(page);
  await expect(getButton(page, 'Next')).toBeVisible();
  for (const step of ['meaning', 'dialogue', 'lesson']) {
    await captureScreen(`word-tutorial-${step}`);
    await getButton(page, 'Next').click();
  }
  await getButton(page, 'Record yourself').click();
  await recordAnswer(page, 4);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'See your feedback')).toBeVisible();
  await captureScreen('word-tutorial-speaking');
});

test('words states', async ({page, signInLearner, setOffline, captureScreen}) => {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route('**/items/*', route =>
    failure.then(() => route.fulfill({status: 500, json: {code: 'server_error'}})),
  );
  await signInLearner();
  await openWordsTab(page);
  await getButton(page, DECK_NAME).click();
  await captureScreen('deck-loading');

  failRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('deck-error');

  await getButton(page, 'Back').click();
  await getButton(page, /^My words/).click();
  await captureScreen('saved-words-empty');

  await setOffline(true);
  await getButton(page, 'Look up a word').first().click();
  await lookUpWord(page, 'visa');
  await expect(page.getByRole('heading', {name: 'No connection'})).toBeVisible();
  await captureScreen('dictionary-offline');
});
