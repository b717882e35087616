import {expect, test} from '../harness/fixtures';
import {getButton} from '../steps/tests';
import {dragCard, lookUpWord, openWordsTab} from '../steps/words';

test('dictionary', async ({page, signInLearner, captureScreen}) => {
  await signInLearner();
  await openWordsTab(page);
  await getButton(page, /^Dictionary/).click();
  await captureScreen('dictionary-empty');

  await page.getByRole('searchbox').fill('res');
  await expect(getButton(page, /^research /)).toBeVisible();
  await captureScreen('dictionary-suggestions');

  await lookUpWord(page, 'went');
  await getButton(page, 'Add to my words').click();
  await captureScreen('dictionary-entry');

  await lookUpWord(page, 'recieve');
  await expect(getButton(page, /^receive /)).toBeVisible();
  await captureScreen('dictionary-spelling');

  await getButton(page, /^receive /).click();
  await expect(getButton(page, 'Add to my words')).toBeVisible();
  await getButton(page, 'Clear search').click();
  await captureScreen('dictionary-recent');
});

test('saved words', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y', translationLang: 'ar'});
  await page.getByRole('tab', {name: 'Practice'}).click();
  await getButton(page, /^Listening library/).click();
  await getButton(page, /Lecture ·/)
    .first()
    .click();
  await page.getByRole('radio').filter({hasNotText: '×'}).nth(1).click();
  await getButton(page, 'Look up a word').click();
  await page
    .getByRole('link', {name: /^[a-z]{5}$/})
    .first()
    .click();
  await captureScreen('script-lookup');
  await getButton(page, 'Choose another meaning').click();
  await captureScreen('script-senses');
  await page.getByRole('dialog').getByRole('radio').first().click();

  await getButton(page, 'Add to my words').click();
  await getButton(page, 'Close').click();
  await captureScreen('script-active-line');

  await page.reload();
  await openWordsTab(page);
  await getButton(page, /^My words/).click();
  await getButton(page, 'Look up a word').click();
  await lookUpWord(page, 'incontrovertible');
  await getButton(page, 'Add to my words').click();
  await getButton(page, 'Back').click();
  await captureScreen('saved-words');

  await getButton(page, /^incontrovertible/).click();
  await captureScreen('saved-word');

  await getButton(page, 'Close').click();
  await getButton(page, 'Learn new words').click();
  await getButton(page, /Tap to see the meaning/).click();
  await expect(page.getByText('In conversation')).toBeVisible();
  await captureScreen('card-back-arabic');

  await getButton(page, /^Known/).click();
  await dragCard(page, -80);
  await captureScreen('card-swipe');

  await page.mouse.up();
  await getButton(page, 'Close').click();
  await getButton(page, /^Match/).click();
  await captureScreen('match-empty');
});
