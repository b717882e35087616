import {once} from 'node:events';
import {rmSync} from 'node:fs';
import {createServer} from 'node:http';
import path from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';

import sirv from 'sirv';

import {ROOT_DIRECTORY} from '../../scripts/environment';
import {runProcess} from './processes';

const BUILD_LOCK_MESSAGE = 'Found another Vite build process';
const BUILD_LOCK_TIMEOUT_MS = 120_000;
const BUILD_RETRY_DELAY_MS = 2000;

/** Vite allows one build of a project at a time, so this waits for that of a concurrent run. */
async function buildPreview(buildDirectory: string, apiUrl: string): Promise<void> {
  const logPath = `${buildDirectory}.log`;
  const options = {cwd: ROOT_DIRECTORY, env: {...process.env, API_BASE_URL: apiUrl}, logPath};
  const viteArguments = ['build', '--config=dev/vite.config.mts', `--outDir=${buildDirectory}`];
  const timeout = AbortSignal.timeout(BUILD_LOCK_TIMEOUT_MS);
  while (true) {
    try {
      return await runProcess('vite', viteArguments, options);
    } catch (error) {
      if (timeout.aborted || !String(error).includes(BUILD_LOCK_MESSAGE)) {
        throw error;
      }
      rmSync(logPath);
      await delay(BUILD_RETRY_DELAY_MS);
    }
  }
}

/** Serves a static build, which neither reloads nor changes when a source file is edited. */
export async function startPreview(runDirectory: string, apiUrl: string) {
  const buildDirectory = path.join(runDirectory, 'preview');
  await buildPreview(buildDirectory, apiUrl);
  const server = createServer(sirv(buildDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function stopPreview() {
    server.close();
    rmSync(buildDirectory, {recursive: true, force: true});
  }
  return {previewUrl: `http://127.0.0.1:${server.address().port}`, stopPreview};
}
