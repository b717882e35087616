import {openEditor, pressButtons, waitForText} from '../steps/editor';
import {test} from '../steps/editorFixtures';
import {selectOptions} from '../steps/tests';

test('editor list', async ({page, captureScreen}) => {
  await selectOptions(page, 'Published');
  await waitForText(page, /· Today$/);
  await captureScreen('editor');
  await page
    .getByRole('button', {name: /day, \d+ /})
    .nth(2)
    .click();
  await captureScreen('editor-day');
  await pressButtons(page, 'Close', 'New item');
  await captureScreen('editor-new-item');
  await pressButtons(page, 'Close', 'Search');
  await page.getByRole('searchbox').fill('xylophone');
  await waitForText(page, 'Nothing matches');
  await captureScreen('editor-no-match');
});

test('calendar with an uncovered goal', async ({page, captureScreen}) => {
  // The shipped daily material covers every goal.
  await page.route('**/editor/calendar*', async route => {
    const response = await route.fetch();
    const calendar = await response.json();
    const items = calendar.items.filter(item => item.goal !== 'visa');
    await route.fulfill({response, json: {...calendar, items}});
  });
  await page.reload();
  await openEditor(page);
  await pressButtons(page, /Nothing for/);
  await captureScreen('editor-day-gap');
});

test('list states', async ({page, captureScreen}) => {
  await page.route('**/editor/items?status=retired*', route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await selectOptions(page, 'Retired');
  await waitForText(page, 'Nothing retired');
  await captureScreen('editor-empty');

  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route('**/editor/*', route =>
    failure.then(() => route.fulfill({status: 403, json: {code: 'editor_required'}})),
  );
  await page.reload();
  await openEditor(page);
  await captureScreen('editor-loading');
  failRequests();
  await waitForText(page, /^Only editors/);
  await captureScreen('editor-error');
});
