import {openAppAs} from './harness/accounts';
import {expect, test} from './harness/fixtures';
import {openSection} from './steps/feedback';
import {downloadOpenItem, getOfflineBanner} from './steps/offline';
import {SHORT_MOCK_TITLE} from './steps/shortMocks';
import {
  fillBlanks,
  finishRecordingAfter,
  finishSectionEarly,
  getButton,
  openItem,
  recordAnswer,
  startSection,
  startTest,
} from './steps/tests';

const ESSAY = 'The chart shows that more people cycled to work in the later year.';

async function fetchOnlyAttempt(learner) {
  const {attempts} = await learner.callApi('GET', '/attempts');
  expect(attempts).toHaveLength(1);
  return learner.callApi('GET', `/attempts/${attempts[0].id}`);
}

async function resumeAttempt(page) {
  await page.getByRole('tab', {name: 'Practice'}).click();
  await getButton(page, /^Resume/).click();
}

test('acceptance 8: a pending offline answer gets feedback on reconnection', async ({
  page,
  signInLearner,
  setOffline,
}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await openSection(page, 'speaking');
  await setOffline(true);
  await recordAnswer(page, 7);
  await finishSectionEarly(page);
  await expect(page.getByText('Waiting to send: 1 recording')).toBeVisible();
  await getButton(page, 'See feedback').click();
  await expect(page.getByRole('heading', {name: 'Feedback pending'})).toBeVisible();

  await setOffline(false);

  await expect(page.getByText(/I live in a small city/).first()).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a downloaded mock taken offline, with a restart in the middle, arrives whole', async ({
  page,
  signInLearner,
  setOffline,
}) => {
  await page.clock.install();
  const learner = await signInLearner({plan: 'FULL_1Y'});
  await openItem(page, SHORT_MOCK_TITLE);
  await downloadOpenItem(page);
  await setOffline(true);
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();

  await startTest(page, SHORT_MOCK_TITLE, 'mock');
  await page.waitForFunction(() => document.querySelector('video')?.duration > 0);
  await fillBlanks(page, 'before restart');
  await finishSectionEarly(page);
  await startSection(page);

  await page.reload();
  await resumeAttempt(page);
  await finishSectionEarly(page);
  await startSection(page);
  await page.getByRole('textbox').fill(ESSAY);
  await finishSectionEarly(page);
  await startSection(page);
  await finishRecordingAfter(page, 5);
  await expect(page.getByText('Answer recorded')).toBeVisible();
  await page.clock.fastForward('07:00');
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await setOffline(false);

  await expect(getButton(page, 'Review answers')).toBeVisible();
  await expect
    .poll(() => fetchOnlyAttempt(learner), {timeout: 60_000})
    .toMatchObject({state: 'scored'});
  const {responses} = await fetchOnlyAttempt(learner);
  const answers = responses.map(({blankTexts, text}) => blankTexts?.[0] ?? text ?? 'recording');
  expect(answers.sort()).toEqual([ESSAY, 'before restart', 'recording']);
});

test('an attempt continued on a second phone converges on the first', async ({
  page,
  browser,
  signInLearner,
}) => {
  const learner = await signInLearner({plan: 'FULL_1Y'});
  const expectServerAnswer = (text: string) =>
    expect(async () => {
      const {responses} = await fetchOnlyAttempt(learner);
      expect(responses.map(response => response.blankTexts[0])).toEqual([text]);
    }).toPass();
  await startTest(page, SHORT_MOCK_TITLE, 'practice');
  await fillBlanks(page, 'first');
  await expectServerAnswer('first');

  const secondPhone = await browser.newPage();
  await openAppAs(secondPhone, learner);
  await resumeAttempt(secondPhone);
  await expect(secondPhone.getByRole('textbox').first()).toHaveValue('first');
  await fillBlanks(secondPhone, 'second');
  await expectServerAnswer('second');
  await secondPhone.close();

  await page.reload();
  await resumeAttempt(page);
  await expect(page.getByRole('textbox').first()).toHaveValue('second');
});
