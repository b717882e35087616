import {expect, test} from '../harness/fixtures';
import {corruptUploads, openSection} from '../steps/feedback';
import {downloadOpenItem, getOfflineBanner} from '../steps/offline';
import {SHORT_MOCK_TITLE} from '../steps/shortMocks';
import {finishSectionEarly, getButton, openItem, recordAnswer} from '../steps/tests';

async function openSettingsPage(page, name: string) {
  await page.reload();
  await getButton(page, 'Settings').click();
  await page.getByRole('button', {name}).click();
}

test('start-up', async ({page, signInLearner, captureScreen}) => {
  const profileRoutes = [];
  await page.route('**/profile', route => void profileRoutes.push(route));
  await signInLearner();
  await expect.poll(() => profileRoutes.length).toBe(1);
  await captureScreen('startup-loading');

  await page.route('**/profile', route => route.abort());
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('startup-error');
});

test('downloads', async ({page, signInLearner, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await openSettingsPage(page, 'Storage');
  await expect(page.getByText('No downloads yet')).toBeVisible();
  await captureScreen('storage-empty');

  await getButton(page, 'Find a test').click();
  await openItem(page, SHORT_MOCK_TITLE);
  await getButton(page, 'Download for offline').click();
  await captureScreen('download');

  const mediaRoutes = [];
  await page.route('**/media/**', route =>
    mediaRoutes.push(route) === 3 ? undefined : route.continue(),
  );
  await getButton(page, 'Download').click();
  await expect.poll(() => mediaRoutes.length).toBe(3);
  await captureScreen('download-running');

  await mediaRoutes[2].abort();
  await expect(getButton(page, 'Download')).toBeVisible();
  await captureScreen('download-failed');

  await getButton(page, 'Download').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen('download-ready');

  await page.reload();
  await openItem(page, 'Full reading test');
  await downloadOpenItem(page);
  await openSettingsPage(page, 'Storage');
  await expect(page.getByText('free on this phone')).toBeVisible();
  await captureScreen('storage');

  await getButton(page, 'Remove all').click();
  await captureScreen('storage-remove');
});

test('unsent work', async ({page, signInLearner, setOffline, captureScreen}) => {
  await signInLearner({plan: 'FULL_1Y'});
  await openSection(page, 'speaking');
  await setOffline(true);
  await recordAnswer(page, 4);
  await expect(getOfflineBanner(page)).toBeVisible();
  await captureScreen('speaking-offline');
  await finishSectionEarly(page);
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await captureScreen('results-offline');
  await openSettingsPage(page, 'Unsent work');
  await expect(getOfflineBanner(page)).toBeVisible();
  await captureScreen('unsent-work-offline');

  await page.route('**/responses/*/audio', route => route.abort());
  await setOffline(false);
  await expect(page.getByText('Retrying')).toBeVisible();
  await captureScreen('unsent-work-retrying');

  await page.route('**/responses/*/audio', route =>
    route.fulfill({status: 403, json: {code: 'plan_required'}}),
  );
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScreen('unsent-work-plan-required');

  await corruptUploads(page);
  await getButton(page, 'Try again').click();
  await expect(page.getByText(/recording is damaged/)).toBeVisible();
  await captureScreen('unsent-work-refused');

  await getButton(page, 'Discard').click();
  await captureScreen('unsent-work-discard');

  await getButton(page, 'Discard work').click();
  await captureScreen('unsent-work-empty');
});
