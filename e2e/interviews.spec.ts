import {expect, test} from './harness/fixtures';
import {
  answerInterviewer,
  LEVEL_CHECK_QUESTION_COUNT,
  openLevelCheck,
  skipQuestions,
} from './steps/interviews';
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

test.describe('a downloaded interview that was started offline', () => {
  const SECOND_PROMPT = 'What attracted you to this program?';

  test.beforeEach(async ({page, setOffline}) => {
    await downloadOpenItem(page);
    await setOffline(true);
    await getButton(page, 'Start interview').click();
    await answerInterviewer(page);
    await expect(page.getByText(SECOND_PROMPT)).toBeVisible();
    await page.reload();
    await getButton(page, 'Resume').click();
  });

  test('resumes at the same question after a restart', async ({page}) => {
    await expect(page.getByRole('status', {name: 'Question 2 of 10'})).toBeVisible();
  });

  test('gets its report after reconnecting', async ({page, setOffline}) => {
    await skipQuestions(page, LEVEL_CHECK_QUESTION_COUNT - 1);
    await getButton(page, 'See your report').click();
    await expect(page.getByText('Your report will arrive later')).toBeVisible();

    await setOffline(false);

    await expect(page.getByText('1 of 20')).toBeVisible();
  });
});
