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

test('the IELTS short mock is scored from its answers', async ({page, signInLearner}) => {
  await signInLearner({goal: 'ielts', plan: 'FULL_1Y'});

  await takeShortMock(page, 'ielts');

  await expect(getSectionScore(page, 'Listening')).toContainText('7 of 8');
  await expect(getSectionScore(page, 'Reading')).toContainText('11 of 13');
  await expect(getButton(page, 'See feedback')).toHaveCount(4);
});

test('the TOEFL short mock is scored from its answers', async ({page, signInLearner}) => {
  await signInLearner({goal: 'toefl', plan: 'FULL_1Y'});

  await takeShortMock(page, 'toefl');

  await expect(getSectionScore(page, 'Reading')).toContainText('11 of 12');
  await expect(getSectionScore(page, 'Listening')).toContainText('4 of 4');
  await expect(getButton(page, 'See feedback')).toHaveCount(4);
});

test('the GRE short mock is scored from its answers', async ({page, signInLearner}) => {
  await signInLearner({goal: 'gre', plan: 'FULL_1Y'});

  await takeShortMock(page, 'gre');

  await expect(getSectionScore(page, 'Verbal')).toContainText('4 of 5');
  await expect(getSectionScore(page, 'Quant')).toContainText('5 of 5');
  await expect(getButton(page, 'See feedback')).toHaveCount(1);
});
