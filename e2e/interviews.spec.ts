import {expect, test} from './harness/fixtures';
import {answerInterviewer, openLevelCheck, skipQuestions} from './steps/interviews';
import {downloadOpenItem} from './steps/offline';
import {getButton} from './steps/tests';

test.use({microphoneFile: 'visa.wav'});

test.beforeEach(async ({page, signInLearner}) => {
  await signInLearner({goal: 'visa'});
  await openLevelCheck(page);
});

test('an answer that misses a point gets the follow-up for it', async ({page}) => {
  await getButton(page, 'Start interview').click();

  await answerInterviewer(page);

  await expect(page.getByText('Follow-up', {exact: true})).toBeVisible();
  await expect(page.getByText('Where will you study?')).toBeVisible();
});

test('a downloaded interview survives an offline restart and its report arrives later', async ({
  page,
  setOffline,
}) => {
  await downloadOpenItem(page);
  await setOffline(true);
  await getButton(page, 'Start interview').click();
  await answerInterviewer(page);
  await expect(page.getByText('What attracted you to this program?')).toBeVisible();

  await page.reload();
  await getButton(page, 'Resume').click();
  await skipQuestions(page, 3);
  await getButton(page, 'See your report').click();
  await expect(page.getByText('Your report will arrive later')).toBeVisible();
  await setOffline(false);

  await expect(page.getByText('1 of 8')).toBeVisible();
});
