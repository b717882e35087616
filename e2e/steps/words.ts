import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';

import {findItem} from './account';
import {getButton} from './tests';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const FREE_DECK_TITLE = 'Making plans';

/** Puts the first cards of the free deck in `boxes`, as another phone would. Boxes 1 and 2 are due. */
export async function createCardProgress(learner, boxes: number[]) {
  const deck = await findItem(learner, item => item.kind === 'deck' && item.isFreeSample);
  const {cards} = await learner.callApi('GET', `/items/${deck.id}`);
  await learner.callApi('PUT', '/cardprogress', {
    sentAt: new Date(),
    cards: boxes.map((box, index) => ({
      cardId: cards[index].id,
      changeId: randomUUID(),
      changedAt: new Date(Date.now() - 3 * DAY_MS),
      box,
      dueAt: new Date(Date.now() + (box <= 2 ? -DAY_MS : DAY_MS)),
    })),
  });
}

export async function openWordsTab(page: Page) {
  await page.getByRole('tab', {name: 'Words'}).click();
}

export async function openFreeTutorial(page: Page) {
  await page.getByRole('tab', {name: 'Word tutorials'}).click();
  await getButton(page, /^Using “borrow”/).click();
}

export async function lookUpWord(page: Page, word: string) {
  await page.getByRole('searchbox').fill(word);
  await page.getByRole('searchbox').press('Enter');
}

/** Drags the card horizontally and keeps the pointer down. */
export async function dragCard(page: Page, distance: number) {
  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195 + distance, 300, {steps: 10});
}
