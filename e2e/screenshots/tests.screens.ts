import {createFigure} from '../../test/factories/questions';
import {expect, test} from '../harness/fixtures';
import {SMALL_VARIANT} from '../harness/screenshots';
import {openSection} from '../steps/feedback';
import {SHORT_MOCK_TITLE, takeShortMock} from '../steps/shortMocks';
import {
  closeSheet,
  fillBlanks,
  finishRecordingAfter,
  finishSectionEarly,
  getButton,
  openItem,
  showNextPage,
  skipSections,
  startSection,
  startTest,
} from '../steps/tests';

/** The grid buttons of the reviewed questions to capture, by screenshot name. */
const REVIEWED_QUESTIONS = {
  ielts: {
    form: /^Questions 1–3/,
    'true-false': /^Question 3, Incorrect/,
    diagram: /^Questions 9–10/,
    'cue-card': /^Question 2, Answered/,
  },
  toefl: {'complete-the-words': /^Questions 1–10/},
  gre: {'three-blanks': /^Question 2, Incorrect/},
};

for (const exam of ['ielts', 'toefl', 'gre'] as const) {
  test(`${exam} questions, results and review`, async ({page, signInLearner, captureScreen}) => {
    await signInLearner({goal: exam, plan: 'FULL_1Y'});
    await takeShortMock(page, exam, pageName => captureScreen(`question-${exam}-${pageName}`));

    await expect(page.getByText('Feedback pending')).toHaveCount(0, {timeout: 120_000});
    await captureScreen(`results-${exam}`);

    await getButton(page, 'Review answers').click();
    for (const [name, gridButton] of Object.entries(REVIEWED_QUESTIONS[exam])) {
      await getButton(page, 'All questions').click();
      await getButton(page, gridButton).click();
      await captureScreen(`review-${exam}-${name}`);
    }
  });
}

test('test intro and its checks', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await openItem(page, SHORT_MOCK_TITLE);
  await expect(getButton(page, 'Start mock')).toBeVisible();
  await captureScreen('test-intro');

  await getButton(page, 'Play sound').click();
  await getButton(page, 'Test microphone').click();
  await expect(page.getByText('Microphone works')).toBeVisible();
  await page.getByText('Pause the clock').scrollIntoViewIfNeeded();
  await captureScreen('test-intro-checks');
});

test('practice mode', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y', translationLang: 'ar'});
  await openItem(page, SHORT_MOCK_TITLE);
  await getButton(page, 'Practice mode').click();
  await expect(getButton(page, 'Start section')).toBeVisible();
  await captureScreen('runner-instructions');

  await startSection(page);
  await fillBlanks(page, 'Forest');
  await getButton(page, 'Flag for review').click();
  await getButton(page, 'Notes').click();
  await page.getByRole('textbox', {name: 'Your notes'}).fill('14 July is full\nbring gloves');
  await captureScreen('runner-notes');

  await closeSheet(page);
  await showNextPage(page);
  await getButton(page, /^Pause the clock/).click();
  await captureScreen('runner-paused');

  await getButton(page, 'All questions').click();
  await captureScreen('runner-grid');

  await getButton(page, /^Question 8/).click();
  await getButton(page, 'Script').click();
  await page.getByRole('radio', {name: 'Your poster said'}).click();
  await getButton(page, 'Pause').click();
  await captureScreen('runner-script');

  await getButton(page, 'Finish').click();
  await captureScreen('runner-unanswered');

  await getButton(page, 'Finish section').click();
  await startSection(page);
  await page.getByText('In 1806').click();
  await captureScreen('runner-passage');

  await page.getByRole('link', {name: 'ridicule'}).click();
  await captureScreen('runner-translation');

  await closeSheet(page);
  await getButton(page, 'Close').click();
  await captureScreen('runner-exit');

  await getButton(page, 'Save and exit').click();
  await getButton(page, 'Close search').click();
  await captureScreen('practice-resume');
});

test('speaking and unsent results', async ({page, signInLearner, setOffline, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await startTest(page, SHORT_MOCK_TITLE, 'practice');
  await fillBlanks(page, 'Forest', '14 July');
  await skipSections(page, 3);
  await getButton(page, 'Skip').click();
  await captureScreen('speaking-ready');

  await getButton(page, 'Start preparation').click();
  await captureScreen('speaking-preparation');

  await setOffline(true);
  await getButton(page, 'Start speaking now').click();
  await captureScreen('speaking-recording');

  await finishRecordingAfter(page, 4);
  await captureScreen('speaking-recorded');

  await showNextPage(page);
  await finishSectionEarly(page);
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await captureScreen('results-unsent');

  await setOffline(false);
  await getButton(page, 'Sample answer').nth(1).click();
  await captureScreen('results-sample-answer');

  await closeSheet(page);
  await page.getByText('Map labelling').scrollIntoViewIfNeeded();
  await captureScreen('results-accuracy');

  await getButton(page, 'Review answers').click();
  await getButton(page, 'Play this line').nth(1).scrollIntoViewIfNeeded();
  await captureScreen('review-evidence');

  await getButton(page, 'All questions').click();
  await captureScreen('review-grid');
});

test('recording that is too short', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await openSection(page, 'speaking');
  await getButton(page, 'Skip').click();
  await page.setViewportSize(SMALL_VARIANT.viewport);
  await getButton(page, 'Start preparation').click();
  await getButton(page, 'Start speaking now').click();
  await getButton(page, 'Finish answer').click();
  await expect(page.getByText('Too short')).toBeInViewport({ratio: 1});
  await expect(page.getByText('Hold the phone close')).toBeInViewport({ratio: 1});
  // A taller variant would reset the scroll offset.
  await captureScreen('speaking-too-short', [SMALL_VARIANT]);
});

test('listening before the questions', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({goal: 'toefl', plan: 'FULL_1Y'});
  await startTest(page, SHORT_MOCK_TITLE, 'mock');
  await skipSections(page, 1);
  await showNextPage(page);
  await captureScreen('runner-skip-warning');

  await getButton(page, 'Skip question').click();
  await captureScreen('runner-listening');
});

test('spoken question', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await startTest(page, SHORT_MOCK_TITLE, 'mock');
  // The request never completes, so the question does not end during the capture.
  await page.route('**/media/**', () => undefined);
  await skipSections(page, 3);
  await expect(page.getByText('Your turn comes when the voice stops.')).toBeVisible();
  await captureScreen('speaking-listening');
});

test('recording that fails to load', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await page.route('**/media/**', route => route.abort());
  await startTest(page, SHORT_MOCK_TITLE, 'mock');
  await expect(getButton(page, 'Continue without it')).toBeVisible();
  await captureScreen('runner-track-failed');
});

test('calculator', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({goal: 'gre', plan: 'FULL_1Y'});
  await startTest(page, SHORT_MOCK_TITLE, 'mock');
  await skipSections(page, 2);
  for (const key of ['Calculator', '2', 'Square root', 'Add to memory']) {
    await getButton(page, key).click();
  }
  await captureScreen('runner-calculator');
});

test('figures that the short mocks do not use', async ({page, signInLearner, captureScreen}) => {
  const series = [
    {name: '2015', values: [4200, 2800, 1000, 2000]},
    {name: '2025', values: [1800, 3300, 3000, 1900]},
  ];
  const figureTypes = ['bar', 'line', 'pie', 'table'];
  await page.route('**/items/*', async route => {
    const response = await route.fetch();
    const item = await response.json();
    const [part] = item.sections[0].parts;
    part.questions = figureTypes.map((type, index) => ({
      ...part.questions[0],
      id: type,
      firstNumber: index + 1,
      prompt: 'Describe the main features.',
      figure: createFigure({
        type,
        unit: 'students',
        categories: ['Car', 'Bus', 'Bicycle', 'On foot'],
        series,
      }),
    }));
    await route.fulfill({response, json: item});
  });
  await signInLearner({goal: 'gre', plan: 'FULL_1Y'});
  await startTest(page, SHORT_MOCK_TITLE, 'practice');

  for (const type of figureTypes) {
    await captureScreen(`figure-${type}`);
    await getButton(page, /^(Next|Finish)$/).click();
  }
});

test.describe('without the microphone permission', () => {
  test.use({permissions: []});

  test('microphone denied', async ({page, signInLearner, captureScreen}) => {
    await signInLearner({plan: 'FULL_1Y'});
    await openItem(page, SHORT_MOCK_TITLE);
    await getButton(page, 'Test microphone').click();
    await getButton(page, 'Open settings').scrollIntoViewIfNeeded();
    await captureScreen('test-intro-microphone-denied');

    await getButton(page, 'Start mock').click();
    await startSection(page);
    await skipSections(page, 3);
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await captureScreen('speaking-microphone-denied');
  });
});
