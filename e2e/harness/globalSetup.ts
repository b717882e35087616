import {mkdirSync} from 'node:fs';

import type {FullConfig} from '@playwright/test';

import {startBackend} from './backend';
import {startPreview} from './preview';

/** Starts a backend, unless E2E_API_URL names one that `npm run e2e:backend` keeps running. */
export default async function startServers(config: FullConfig) {
  const runDirectory = config.projects[0].outputDir;
  mkdirSync(runDirectory, {recursive: true});
  const backend = process.env.E2E_API_URL ? null : await startBackend(runDirectory);
  process.env.E2E_API_URL ||= backend.apiUrl;
  try {
    const {previewUrl, stopPreview} = await startPreview(runDirectory, process.env.E2E_API_URL);
    process.env.E2E_PREVIEW_URL = previewUrl;
    return async () => {
      stopPreview();
      await backend?.stopBackend();
    };
  } catch (error) {
    await backend?.stopBackend();
    throw error;
  }
}
