import {expect, test} from './harness/fixtures';

test('an exam date chosen in Seoul is the same date in Los Angeles', async ({
  page,
  signInLearner,
}) => {
  const devTools = await page.context().newCDPSession(page);
  const setTimeZone = timezoneId => devTools.send('Emulation.setTimezoneOverride', {timezoneId});
  const examDateRow = page.getByRole('button', {name: /^Exam date/});
  await setTimeZone('Asia/Seoul');
  await signInLearner();
  await page.getByRole('button', {name: 'Settings'}).click();
  await examDateRow.click();
  await page.getByLabel('Date', {exact: true}).fill('2099-05-01');
  const profileSaved = page.waitForResponse(response => response.request().method() === 'PUT');
  await page.getByRole('button', {name: 'Confirm'}).click();
  await profileSaved;

  await setTimeZone('America/Los_Angeles');
  await page.reload();
  await page.getByRole('button', {name: 'Settings'}).click();

  await expect(examDateRow).toContainText('1 May 2099');
});
