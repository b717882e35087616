import {expect, test} from './harness/fixtures';
import {SHORT_MOCK_TITLE, takeShortMock} from './steps/shortMocks';
import {fillBlanks, getButton, startTest} from './steps/tests';

function getSectionScore(page, section: string) {
  return getButton(page, new RegExp(`^${section}`));
}

test('acceptance 5: listening practice plays at 1.5× and the script highlight follows', async ({
  page,
  signInLearner,
}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await startTest(page, SHORT_MOCK_TITLE, 'practice');

  await getButton(page, 'Script').click();
  await page.getByRole('radio', {name: '1.5×'}).click();
  await getButton(page, 'Play').click();

  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 1.5);
  await expect(page.getByRole('radio', {name: 'My name is Daniel Forest'})).toBeChecked();
  await expect(page.getByRole('radio', {name: 'the twenty-first of July'})).toBeChecked();
});

test('acceptance 10: a mock whose timer reaches zero is submitted and shows Results', async ({
  page,
  signInLearner,
}) => {
  await page.clock.install();
  const learner = await signInLearner({plan: 'FULL_1Y'});
  await startTest(page, SHORT_MOCK_TITLE, 'mock');
  await fillBlanks(page, 'Forest');

  await page.clock.fastForward('06:00');
  await expect(page.getByText('Time is up for Listening')).toBeVisible();
  await page.clock.fastForward('45:00');

  await expect(getSectionScore(page, 'Listening')).toContainText('1 of 8');
  const {attempts} = await learner.callApi('GET', '/attempts');
  expect(attempts).toMatchObject([{state: 'scored'}]);
});

test('a restarted app offers Resume with the answers intact', async ({page, signInLearner}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await startTest(page, SHORT_MOCK_TITLE, 'practice');
  await fillBlanks(page, 'Forest');
  await getButton(page, 'Close').click();
  await getButton(page, 'Save and exit').click();

  await page.reload();
  await page.getByRole('tab', {name: 'Practice'}).click();
  await getButton(page, 'Resume').click();

  await expect(page.getByRole('textbox', {name: 'Question 1'})).toHaveValue('Forest');
});

const SHORT_MOCK_RESULTS = [
  {exam: 'ielts', rawScores: {Listening: '7 of 8', Reading: '11 of 13'}, taskCount: 4},
  {exam: 'toefl', rawScores: {Reading: '11 of 12', Listening: '4 of 4'}, taskCount: 4},
  {exam: 'gre', rawScores: {Verbal: '4 of 5', Quant: '5 of 5'}, taskCount: 1},
] as const;

for (const {exam, rawScores, taskCount} of SHORT_MOCK_RESULTS) {
  test(`the ${exam} short mock is scored from its answers`, async ({page, signInLearner}) => {
    await signInLearner({goal: exam, plan: 'FULL_1Y'});

    await takeShortMock(page, exam);

    for (const [section, rawScore] of Object.entries(rawScores)) {
      await expect(getSectionScore(page, section)).toContainText(rawScore);
    }
    await expect(getButton(page, 'See feedback')).toHaveCount(taskCount);
  });
}
