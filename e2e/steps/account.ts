import type {Page} from '@playwright/test';

import {listItems} from './progress';
import {getButton, openItem} from './tests';

export async function openSettings(page: Page) {
  await page.getByRole('tab', {name: 'Home'}).click();
  await getButton(page, 'Settings').click();
}

export async function findItem(learner, isMatch) {
  const item = (await listItems(learner)).find(isMatch);
  if (item === undefined) {
    throw new Error(`No catalogue item matches isMatch=${isMatch}`);
  }
  return item;
}

/** `learner` must have the goal GRE. */
export async function openFullTierMock(page: Page, learner) {
  const mock = await findItem(
    learner,
    ({goal, format, tier, isFreeSample}) =>
      goal === 'gre' && format === 'mock' && tier === 'full' && !isFreeSample,
  );
  await openItem(page, mock.title);
}
