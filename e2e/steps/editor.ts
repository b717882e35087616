import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {expect, type Page} from '@playwright/test';

import {getButton, selectOptions} from './tests';

export const RECORDING_PATH = path.resolve(__dirname, '../audio/hometown.wav');
export const TRANSCRIPT = readFileSync(RECORDING_PATH.replace('.wav', '.txt'), 'utf8');

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await getButton(page, name).last().click();
  }
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

export async function openEditor(page: Page) {
  await pressButtons(page, 'Settings', /^Editor/);
  await expect(getButton(page, 'New item')).toBeVisible();
}

/** Finds an item through the editor's search, and opens it. */
export async function openEditorItem(
  page: Page,
  title: string,
  {status = 'Drafts', kindLabel = ''} = {},
) {
  if (await getButton(page, 'Search').isVisible()) {
    await pressButtons(page, 'Search');
  }
  await page.getByRole('radio', {name: status}).click();
  await page.getByRole('searchbox').fill(title);
  await page.getByRole('button', {name: title}).filter({hasText: kindLabel}).first().click();
  await expect(getTextbox(page, 'Title')).toBeVisible();
}

export async function chooseFile(page: Page, buttonName: string | RegExp, file) {
  const chooser = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  await (await chooser).setFiles(file);
}

export async function pasteTranscript(page: Page, transcript: string) {
  await pressButtons(page, 'Paste text');
  await getTextbox(page, 'Transcript').fill(transcript);
  await pressButtons(page, 'Use this transcript');
}

export async function publishItem(page: Page) {
  await pressButtons(page, 'Publish', 'Publish now');
  await expect(page.getByRole('heading', {name: 'Published'})).toBeVisible();
}

/** Saves a GRE test of one question through the API. */
export function createDraft(editor, title: string) {
  const question = {
    type: 'numeric',
    taskType: 'numeric_entry',
    prompt: 'What is 15% of 80?',
    solutions: [{acceptedText: '12', explanation: '80 × 0.15 = 12.'}],
  };
  const sections = [{section: 'quant', parts: [{questions: [question]}]}];
  const document = {
    kind: 'test',
    exam: 'gre',
    format: 'topical',
    section: 'quant',
    title,
    sections,
  };
  return editor.callApi('POST', '/items', {id: randomUUID(), document});
}

/** Specs share one backend, so an item that a spec publishes must not stay in the catalogue. */
export async function retireItems(editor, title: string) {
  const query = new URLSearchParams({status: 'published', search: title});
  for (const {id} of (await editor.callApi('GET', `/editor/items?${query}`)).items) {
    const {version} = await editor.callApi('GET', `/editor/items/${id}`);
    await editor.callApi('POST', `/items/${id}/retire`, {version});
  }
}

export function createTextFile(text: string) {
  return {name: 'import.txt', mimeType: 'text/plain', buffer: Buffer.from(text)};
}

export async function waitForText(page, text: string | RegExp) {
  await expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
}

export async function scrollToHeading(page, name: string, block = 'start') {
  await page
    .getByRole('heading', {name, exact: true})
    .evaluate((heading, options) => heading.scrollIntoView(options), {block});
}

export async function addQuestion(page, task: string, prompt: string) {
  await pressButtons(page, 'Add a question');
  await selectOptions(page, task);
  await getTextbox(page, 'Question').fill(prompt);
}

export async function fillTextboxes(page, textsByName: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByName)) {
    await getTextbox(page, name).last().fill(text);
  }
}

export async function openPreview(page) {
  await pressButtons(page, 'Preview as a learner');
  await expect(page.getByRole('heading', {name: 'Preview'})).toBeVisible();
  await expect(getButton(page, /^(Next|Done)$/)).toBeVisible();
}
