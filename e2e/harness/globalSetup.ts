import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';

import type {FullConfig} from '@playwright/test';

import {ROOT_DIRECTORY} from '../../scripts/environment';
import {startBackend} from './backend';
import {findFreePort, runProcess, startProcess, stopProcess, waitUntilServing} from './processes';

/** Serves a static build, which neither reloads nor changes when a source file is edited. */
async function startPreview(runDirectory: string, apiUrl: string) {
  const buildDirectory = path.join(runDirectory, 'preview');
  const logPath = path.join(runDirectory, 'preview.log');
  const options = {cwd: ROOT_DIRECTORY, env: {...process.env, API_BASE_URL: apiUrl}, logPath};
  const viteArguments = ['--config=dev/vite.config.mts', `--outDir=${buildDirectory}`];
  await runProcess('vite', ['build', ...viteArguments], options);

  const port = await findFreePort();
  const previewUrl = `http://127.0.0.1:${port}`;
  const server = startProcess(
    'vite',
    ['preview', ...viteArguments, '--host=127.0.0.1', `--port=${port}`],
    options,
  );
  await waitUntilServing(server, previewUrl, logPath);

  function stopPreview() {
    stopProcess(server);
    rmSync(buildDirectory, {recursive: true, force: true});
  }
  return {previewUrl, stopPreview};
}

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
