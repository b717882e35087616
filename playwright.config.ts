import {existsSync} from 'node:fs';
import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {loadEnvironment} from './scripts/environment';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined if there is none, and Playwright then uses its own download. */
function findBrowserPath(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return BROWSER_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(existsSync);
}

loadEnvironment();
// Worker processes load this file again and inherit the value.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/harness/globalSetup.ts',
  outputDir: `test-results/run-${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Tests mostly wait for recordings and playback, so two workers fit beside the other checks.
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    permissions: ['microphone'],
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: process.env.CHROMIUM_PATH ?? findBrowserPath()},
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testMatch: '*.screens.ts',
      timeout: 600_000,
      use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
});
