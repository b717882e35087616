import {expect, type Page} from '@playwright/test';

import {SHORT_MOCK_TITLE} from './shortMocks';
import {finishSectionEarly, getButton, recordAnswer, skipSections, startTest} from './tests';

const IELTS_SECTIONS = ['listening', 'reading', 'writing', 'speaking'];

/** Opens the first question of a section of the IELTS short mock, in practice mode. */
export async function openSection(page: Page, section: 'writing' | 'speaking') {
  await startTest(page, SHORT_MOCK_TITLE, 'practice');
  await skipSections(page, IELTS_SECTIONS.indexOf(section));
}

/** Submits the test from its last section and opens the feedback of the only answer. */
export async function submitAndOpenFeedback(page: Page) {
  await finishSectionEarly(page);
  await expect(getButton(page, 'Review answers')).toBeVisible();
  await getButton(page, 'See feedback').click();
}

export async function recordAndOpenFeedback(page: Page, durationSeconds: number) {
  await openSection(page, 'speaking');
  await recordAnswer(page, durationSeconds);
  await submitAndOpenFeedback(page);
}

export async function submitTranscript(page: Page, transcript: string) {
  await page.getByRole('textbox', {name: 'What you said'}).fill(transcript);
  await getButton(page, 'Confirm and score again').click();
}

/** Replaces the audio of each upload with bytes that the server cannot decode. */
export async function corruptUploads(page: Page) {
  await page.route('**/responses/*/audio', async route => {
    const {authorization, origin} = await route.request().allHeaders();
    const audio = {name: 'answer.webm', mimeType: 'audio/webm', buffer: Buffer.from('not audio')};
    const response = await page.request.post(route.request().url(), {
      headers: {authorization, origin},
      multipart: {audio},
    });
    await route.fulfill({response});
  });
}
