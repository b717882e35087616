import {expect, test} from '../harness/fixtures';
import {
  answerInterviewer,
  LEVEL_CHECK_QUESTION_COUNT,
  openLevelCheck,
  skipQuestions,
} from '../steps/interviews';
import {getButton} from '../steps/tests';

test.use({microphoneFile: 'visa.wav'});
test.beforeEach(({signInLearner}) => signInLearner({goal: 'visa'}));

test('tutorial', async ({page, captureScreen}) => {
  await page.getByRole('tab', {name: 'Interviews'}).click();
  await expect(getButton(page, 'Take this interview')).toBeVisible();
  await captureScreen('interviews');
  await page.getByRole('button', {name: 'Why this course and school'}).click();
  await expect(getButton(page, 'Practise the questions')).toBeVisible();
  await captureScreen('interview-tutorial');
  await getButton(page, 'Practise the questions').click();
  await captureScreen('interview-question');
  await getButton(page, 'Practise this answer').click();
  await captureScreen('interview-practice-options');
});

test('conversation', async ({page, captureScreen}) => {
  await openLevelCheck(page);
  await expect(getButton(page, 'Start interview')).toBeVisible();
  await captureScreen('mock-interview-intro');
  await getButton(page, 'Start interview').click();
  await answerInterviewer(page);
  await expect(getButton(page, 'Skip the follow-up')).toBeVisible();
  await captureScreen('mock-interview-follow-up');
  await getButton(page, 'Sample').click();
  await captureScreen('mock-interview-sample');
  await getButton(page, 'Close').click();
  await getButton(page, 'Skip the follow-up').click();
  await skipQuestions(page, 1);
  await page.route('**/evals/*', () => undefined);
  await answerInterviewer(page);
  await captureScreen('mock-interview-scoring');
  await page.unrouteAll();
  await page.reload();
  await page.getByRole('tab', {name: 'Interviews'}).click();
  await captureScreen('interviews-resume');
  await getButton(page, 'Resume').click();
  await getButton(page, 'Skip the follow-up').click();
  await skipQuestions(page, LEVEL_CHECK_QUESTION_COUNT - 3);
  await getButton(page, 'See your report').click();
  await expect(page.getByRole('heading', {name: 'Delivery'})).toBeVisible();
  await captureScreen('interview-report');
  await getButton(page, 'Feedback').first().click();
  await page.getByRole('link', {name: 'science'}).click();
  await expect(getButton(page, 'Add to my words')).toBeVisible();
  await captureScreen('speaking-feedback-add-word');
});

test('offline', async ({page, captureScreen, setOffline}) => {
  await openLevelCheck(page);
  await getButton(page, 'Start interview').click();
  await setOffline(true);
  await answerInterviewer(page);
  await skipQuestions(page, LEVEL_CHECK_QUESTION_COUNT - 1);
  await captureScreen('mock-interview-offline');
  await getButton(page, 'See your report').click();
  await captureScreen('interview-report-offline');
  await getButton(page, 'Done').click();
  await captureScreen('interviews-reports');
});

test('recording', async ({page, captureScreen}) => {
  await openLevelCheck(page);
  await getButton(page, 'Start interview').click();
  await getButton(page, 'Record your answer').click();
  await expect(getButton(page, 'Finish answer')).toBeVisible();
  await captureScreen('mock-interview-recording');

  await getButton(page, 'Save and leave').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Start again').click();
  await captureScreen('mock-interview-restart');
});

test.describe('without permissions', () => {
  test.use({permissions: []});

  test('microphone denied', async ({page, captureScreen}) => {
    await openLevelCheck(page);
    await getButton(page, 'Start interview').click();
    await getButton(page, 'Record your answer').click();
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await captureScreen('mock-interview-microphone-denied');
  });
});
