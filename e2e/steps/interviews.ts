import type {Page} from '@playwright/test';

import {finishRecordingAfter, getButton} from './tests';

/** The length of `visa.wav`, which names a course and a sponsor but no university or amount. */
const ANSWER_SECONDS = 7;

export const LEVEL_CHECK_QUESTION_COUNT = 10;

export async function openLevelCheck(page: Page) {
  await page.getByRole('tab', {name: 'Interviews'}).click();
  await getButton(page, 'Take this interview').click();
}

export async function answerInterviewer(page: Page) {
  await getButton(page, 'Record your answer').click();
  await finishRecordingAfter(page, ANSWER_SECONDS);
}

export async function skipQuestions(page: Page, count: number) {
  for (let index = 0; index < count; index += 1) {
    await getButton(page, 'Skip this question').click();
  }
}
