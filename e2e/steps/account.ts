import type {Page} from '@playwright/test';

import {getButton, openItem} from './tests';

export async function openSettings(page: Page) {
  await page.getByRole('tab', {name: 'Home'}).click();
  await getButton(page, 'Settings').click();
}

export async function findItem(learner, isMatch, since = null) {
  const query = since === null ? '' : `?since=${encodeURIComponent(since)}`;
  const {items, hasMore, nextSince} = await learner.callApi('GET', `/content${query}`);
  const item = items.find(isMatch);
  if (item === undefined && !hasMore) {
    throw new Error(`No catalogue item matches ${isMatch}`);
  }
  return item ?? findItem(learner, isMatch, nextSince);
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
