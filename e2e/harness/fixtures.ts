import path from 'node:path';

import {test as baseTest, expect} from '@playwright/test';

import developmentAccounts from '../../dev/accounts.json';
import {authenticateAccount, createAccount, openAppAs} from './accounts';
import {createScreenCapture} from './screenshots';

export {expect};

export const test = baseTest.extend({
  /** The WAV file in e2e/audio that the microphone plays from its start in each recording. */
  microphoneFile: ['hometown.wav', {option: true, scope: 'worker'}],

  launchOptions: [
    ({launchOptions, microphoneFile}, use) =>
      use({
        ...launchOptions,
        args: [
          '--autoplay-policy=no-user-gesture-required',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${path.resolve(__dirname, '../audio', microphoneFile)}%noloop`,
        ],
      }),
    {scope: 'worker'},
  ],

  baseURL: ({}, use) => use(process.env.E2E_PREVIEW_URL),

  page: async ({page}, use) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message));
    await use(page);
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  /** Takes `plan` and profile fields. Creates the account without opening the app. */
  createLearner: ({request}, use) => use(options => createAccount(request, options)),

  /** Like `createLearner`, and opens the app signed in. */
  signInLearner: ({page, createLearner}, use) =>
    use(async options => {
      const account = await createLearner(options);
      await openAppAs(page, account);
      return account;
    }),

  /** Opens the app as a learner from `createLearner`, or as an address in dev/accounts.json. */
  signInAs: ({page, request}, use) =>
    use(async learnerOrEmail => {
      const {email, password} =
        developmentAccounts.find(account => account.email === learnerOrEmail) ?? learnerOrEmail;
      const account = await authenticateAccount(request, '/auth/login', {email, password});
      await openAppAs(page, account);
      return account;
    }),

  setOffline: async ({context, baseURL}, use) => {
    // A phone starts without a network, so the preview's own files must still load.
    await context.route(`${baseURL}/**`, async route =>
      route.fulfill({response: await route.fetch()}),
    );
    // Chromium does not count an intercepted page as local, and would block its API requests.
    await context.grantPermissions(['local-network-access']);
    await use(isOffline => context.setOffline(isOffline));
    await context.unrouteAll({behavior: 'ignoreErrors'});
  },

  captureScreen: async ({page}, use, testInfo) =>
    use(await createScreenCapture(page, process.env.SCREENSHOT_DIRECTORY ?? testInfo.outputDir)),
});
