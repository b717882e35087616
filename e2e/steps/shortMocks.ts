import {expect, type Page} from '@playwright/test';

import {
  fillBlanks,
  finishRecordingAfter,
  finishSection,
  getButton,
  selectOptions,
  showNextPage,
  showQuestion,
  skipToTrackEnd,
  startSection,
  startTest,
} from './tests';

export const SHORT_MOCK_TITLE = 'Short mock, every task';

const RECORDING_SECONDS = 4;

/** Each key names a page, in order, and its function answers that page. */
type SectionAnswers = Record<string, (page: Page) => Promise<unknown>>;

async function selectFromSheet(page: Page, questionNumber: number, option: string) {
  await getButton(page, new RegExp(`^Question ${questionNumber}\\b`)).click();
  await selectOptions(page, option);
}

async function listenAndSelect(page: Page, option: string) {
  await skipToTrackEnd(page);
  await selectOptions(page, option);
}

async function readAndSelect(page: Page, ...options: string[]) {
  await showQuestion(page);
  await selectOptions(page, ...options);
}

async function listenAndSpeak(page: Page) {
  await skipToTrackEnd(page);
  await finishRecordingAfter(page, RECORDING_SECONDS);
}

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

/** Earns 7 of 8 in Listening and 11 of 13 in Reading. */
const IELTS_ANSWERS: SectionAnswers[] = [
  {
    form: page => fillBlanks(page, 'Forest', 'July 21st', '20'),
    'choose-two': page => selectOptions(page, 'Food', 'Gloves'),
    async map(page) {
      await page.getByRole('radiogroup', {name: 'Office'}).getByRole('radio', {name: 'D'}).click();
      await page
        .getByRole('radiogroup', {name: 'Classroom'})
        .getByRole('radio', {name: 'A'})
        .click();
    },
    'multiple-choice': page => selectOptions(page, 'To prepare for a long journey'),
  },
  {
    async matching(page) {
      await showQuestion(page);
      await selectFromSheet(page, 1, 'An unpromising start');
      await selectFromSheet(page, 2, 'Why an industry declined');
    },
    'true-false': page => selectOptions(page, 'True'),
    'yes-no': page => selectOptions(page, 'Not Given'),
    table: page => fillBlanks(page, 'sawdust', 'warm air'),
    'flow-chart': page => fillBlanks(page, 'snow', 'grid'),
    diagram: page => fillBlanks(page, 'ramp'),
    notes: page => fillBlanks(page, 'mild winters'),
    async summary(page) {
      await selectFromSheet(page, 12, 'purity');
      await selectFromSheet(page, 13, 'availability');
    },
  },
  {
    'chart-essay': page =>
      fillBlanks(
        page,
        'The chart compares how students travelled to campus in 2005 and 2025. Travel by car fell from 42 to 18 per cent, while the share who came by bicycle tripled.',
      ),
  },
  {
    speaking: listenAndSpeak,
    async 'cue-card'(page) {
      await getButton(page, 'Start speaking now').click();
      await finishRecordingAfter(page, RECORDING_SECONDS);
    },
    discussion: listenAndSpeak,
  },
];

/** Earns 11 of 12 in Reading and 4 of 4 in Listening. */
const TOEFL_ANSWERS: SectionAnswers[] = [
  {
    'complete-the-words': page =>
      fillBlanks(page, 'ar', 'ds', 'ew', 'f', 'st', 'he', 'en', 's', 'at'),
    'daily-life': page => readAndSelect(page, 'Pick up a different card'),
    'academic-passage': page => readAndSelect(page, 'When fires come too often'),
  },
  {
    'choose-a-response': page => listenAndSelect(page, 'I renewed them instead.'),
    conversation: page => listenAndSelect(page, 'Contact her roommate'),
    announcement: page => listenAndSelect(page, 'Its location'),
    'academic-talk': page => listenAndSelect(page, 'To illustrate an error in reasoning'),
  },
  {
    'build-a-sentence': page => pressButtons(page, 'know', 'where', 'it', 'will be', 'held'),
    email: page =>
      fillBlanks(
        page,
        'Dear Ms. Okafor, the battery of the camera that I borrowed does not charge, and my video project is due on Friday. Could I pick up another camera today?',
      ),
    'academic-discussion': page =>
      fillBlanks(
        page,
        'I agree with Lucia that universities should record every lecture, because students with jobs can catch up and everyone can review difficult parts before an exam.',
      ),
  },
  {
    async 'listen-and-repeat'(page) {
      await skipToTrackEnd(page);
      await expect(page.getByText('Answer recorded')).toBeVisible();
    },
    interview: listenAndSpeak,
  },
];

/** Earns 4 of 5 in Verbal and 5 of 5 in Quant. */
const GRE_ANSWERS: SectionAnswers[] = [
  {
    'issue-essay': page =>
      fillBlanks(
        page,
        'Research journals should report failed experiments, because other scientists would otherwise repeat them. Equal space is too much, however, as many failures teach nothing.',
      ),
  },
  {
    'one-blank': page => selectOptions(page, 'laconic'),
    'three-blanks': page => selectOptions(page, 'fanciful', 'corroborated', 'rigor'),
    'sentence-equivalence': page => selectOptions(page, 'aggravated', 'exacerbated'),
    'select-all': page =>
      readAndSelect(
        page,
        'Some widely sold works were considered to be of little value as property.',
        'The books listed in wills tended to be more serious than ballads.',
      ),
    'select-a-sentence': page =>
      selectOptions(page, 'Such lists, however, were drawn up to record objects of value.'),
  },
  {
    comparison: page => selectOptions(page, 'Quantity A is greater'),
    geometry: page => selectOptions(page, '60'),
    'several-answers': page => selectOptions(page, '9', '36'),
    fraction: page => fillBlanks(page, '4', '30'),
    'numeric-entry': page =>
      pressButtons(page, 'Calculator', '7', '5', 'Divide', '2', 'Equals', 'Transfer display'),
  },
];

const ANSWERS_BY_EXAM = {ielts: IELTS_ANSWERS, toefl: TOEFL_ANSWERS, gre: GRE_ANSWERS};

/** Takes the exam's short mock through to Results, calling `onAnswered` with each page's name. */
export async function takeShortMock(
  page: Page,
  exam: keyof typeof ANSWERS_BY_EXAM,
  onAnswered?: (pageName: string) => Promise<void>,
) {
  await startTest(page, SHORT_MOCK_TITLE, 'mock');
  for (const [sectionIndex, section] of ANSWERS_BY_EXAM[exam].entries()) {
    if (sectionIndex > 0) {
      await startSection(page);
    }
    for (const [pageIndex, [pageName, answerPage]] of Object.entries(section).entries()) {
      if (pageIndex > 0) {
        await showNextPage(page);
      }
      await answerPage(page);
      await onAnswered?.(pageName);
    }
    await finishSection(page);
  }
  await expect(getButton(page, 'Review answers')).toBeVisible();
}
