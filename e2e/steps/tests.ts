import {expect, type Page} from '@playwright/test';

const START_LABELS = {mock: 'Start mock', practice: 'Practice mode'};

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export async function closeSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
}

/** Finds a test or library item through the search field of Practice, and opens it. */
export async function openItem(page: Page, title: string) {
  await page.getByRole('tab', {name: 'Practice'}).click();
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(title);
  await page.getByRole('button', {name: title}).first().click();
}

/** Goes from any tab to the first question of a test. */
export async function startTest(page: Page, title: string, mode: 'mock' | 'practice') {
  await openItem(page, title);
  await getButton(page, START_LABELS[mode]).click();
  await startSection(page);
}

export async function startSection(page: Page) {
  await getButton(page, 'Start section').click();
}

export async function showNextPage(page: Page) {
  await getButton(page, 'Next').click();
}

/** Switches from a passage to its question. */
export async function showQuestion(page: Page) {
  await page.getByRole('tab', {name: 'Question'}).click();
}

export async function selectOptions(page: Page, ...names: string[]) {
  for (const name of names) {
    const options = {name, exact: true};
    await page.getByRole('radio', options).or(page.getByRole('checkbox', options)).click();
  }
}

export async function fillBlanks(page: Page, ...texts: string[]) {
  for (const [index, text] of texts.entries()) {
    await page.getByRole('textbox').nth(index).fill(text);
  }
}

/** Ends the section from its last page. Ending the last section submits the test. */
export async function finishSection(page: Page) {
  await getButton(page, /^(Finish|Submit)$/).click();
  await confirmFinish(page);
}

/** Ends the section from any page, through the question grid. */
export async function finishSectionEarly(page: Page) {
  await getButton(page, 'All questions').click();
  await getButton(page, /^(Finish section|Submit test)$/).click();
  await confirmFinish(page);
}

/** Ends `sectionCount` sections early and opens the first question of the next one. */
export async function skipSections(page: Page, sectionCount: number) {
  for (let index = 0; index < sectionCount; index += 1) {
    await finishSectionEarly(page);
    await startSection(page);
  }
}

async function confirmFinish(page: Page) {
  await expect(getButton(page, 'Keep working')).toBeVisible();
  await getButton(page, /^(Finish section|Submit test)$/).click();
}

/** Waits until a recording plays, then moves it to its end. */
export async function skipToTrackEnd(page: Page) {
  await page.waitForFunction(() => {
    const video = [...document.querySelectorAll('video')].find(
      ({paused, duration}) => !paused && duration > 0,
    );
    return video && (video.currentTime = video.duration);
  });
}

async function getRemainingRecordingSeconds(page: Page) {
  const text = await page.getByRole('timer').filter({hasText: 'Recording'}).innerText();
  const [minutes, seconds] = text.match(/\d+/g).map(Number);
  return minutes * 60 + seconds;
}

/** Lets the running recording continue for `durationSeconds`, to within a second, and stops it. */
export async function finishRecordingAfter(page: Page, durationSeconds: number) {
  const initialSeconds = await getRemainingRecordingSeconds(page);
  await expect
    .poll(() => getRemainingRecordingSeconds(page), {
      intervals: [100],
      timeout: (durationSeconds + 30) * 1000,
    })
    .toBeLessThanOrEqual(initialSeconds - durationSeconds);
  await getButton(page, 'Finish answer').click();
}

/** Answers a practice speaking question that has no preparation time. */
export async function recordAnswer(page: Page, durationSeconds: number) {
  await getButton(page, 'Start recording').click();
  await finishRecordingAfter(page, durationSeconds);
}
