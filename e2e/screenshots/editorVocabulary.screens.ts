import {readdirSync} from 'node:fs';
import path from 'node:path';

import {expect} from '../harness/fixtures';
import {
  chooseFile,
  createTextFile,
  getTextbox,
  openPreview,
  pressButtons,
  scrollToHeading,
  waitForText,
} from '../steps/editor';
import {test} from '../steps/editorFixtures';
import {getButton} from '../steps/tests';

const CLIP_DIRECTORY = path.resolve(__dirname, '../../content/media/clips');
const SUBTITLES = '1\n00:00:00,000 --> 00:00:09,000\nCould we <i>postpone</i> it until Friday?';
const DECK_TABLE = `word,definition,example,zh,hi,es,ar,ko
harbour,A sheltered place where ships stay.,The boats are back in the harbour.,港口,बंदरगाह,puerto,ميناء,항구
seagull,A white bird that lives by the sea.,A seagull took my chips.,海鸥,,gaviota,,갈매기`;

test('deck', async ({page, captureScreen}) => {
  await pressButtons(page, 'New item', 'Deck', /^Words/);
  await chooseFile(page, 'Import table', createTextFile('word,definition\nharbour,\n,The sea.'));
  await waitForText(page, 'Nothing was imported');
  await captureScreen('editor-import-error');
  await chooseFile(page, 'Import table', createTextFile(DECK_TABLE));
  await waitForText(page, 'Check the words');
  await captureScreen('editor-import');
  await pressButtons(page, 'Add 2 words', 'Add words');
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen('editor-lexicon');
  await pressButtons(page, 'Done');
  await captureScreen('editor-words');
  await pressButtons(page, 'Reorder');
  await captureScreen('editor-words-reorder');
  await getButton(page, 'Done').first().click();
  await pressButtons(page, /^harbour/);
  await captureScreen('editor-entry');
  await scrollToHeading(page, 'Translations');
  await captureScreen('editor-entry-translations');
});

test('clip', async ({page, captureScreen}) => {
  const videoName = readdirSync(CLIP_DIRECTORY).find(name => name.endsWith('.mp4'));
  const videoPath = path.join(CLIP_DIRECTORY, videoName);
  await pressButtons(page, 'New item', 'Clip', /^Video/);
  await chooseFile(page, /^Upload a video/, videoPath);
  await waitForText(page, 'Replace the video');
  await chooseFile(page, 'Subtitle file', createTextFile(SUBTITLES));
  await waitForText(page, '0:00–0:09');
  await captureScreen('editor-video');
  await pressButtons(page, 'Done');
  await getTextbox(page, 'Title').fill('A change of plan');
  await chooseFile(page, /^Cover picture/, videoPath.replace('.mp4', '.jpg'));
  await expect(getButton(page, /^Cover picture/).locator('img')).toBeAttached();
  await captureScreen('editor-clip');
  await openPreview(page);
  await captureScreen('editor-preview-clip');
});
