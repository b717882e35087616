import {expect, type Page} from '@playwright/test';

import {getButton} from './tests';

export function getOfflineBanner(page: Page) {
  return page.getByRole('alert').filter({hasText: 'Offline'});
}

async function startDownload(page: Page) {
  await getButton(page, 'Download for offline').click();
  await getButton(page, 'Download').click();
}

/** Downloads the item whose screen is open. */
export async function downloadOpenItem(page: Page) {
  await startDownload(page);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Done')).toBeHidden();
}
