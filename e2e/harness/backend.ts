import type {ChildProcess} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {rmSync} from 'node:fs';
import path from 'node:path';

import {SERVER_DIRECTORY} from '../../scripts/environment';
import {findFreePort, runProcess, startProcess, stopProcess, waitUntilServing} from './processes';

/** The flows look up only common words, and the rest of the dictionary would slow every run. */
const DICTIONARY_WORD_COUNT = 3000;

interface Backend {
  apiUrl: string;
  stopBackend: () => Promise<void>;
}

function createIsolatedEnvironment(mediaDirectory: string): NodeJS.ProcessEnv {
  const runName = `speakbound_e2e_${randomBytes(4).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? '');
  databaseUrl.pathname = `/${runName}`;
  return {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    MEDIA_DIRECTORY: mediaDirectory,
    REDIS_KEY_PREFIX: `${runName}:`,
  };
}

/** Starts the API and a worker on a new database, a free port and their own Redis keys. */
export async function startBackend(runDirectory: string): Promise<Backend> {
  const mediaDirectory = path.join(runDirectory, 'media');
  const logPath = path.join(runDirectory, 'server.log');
  const options = {cwd: SERVER_DIRECTORY, env: createIsolatedEnvironment(mediaDirectory), logPath};
  const processes: ChildProcess[] = [];

  async function stopBackend() {
    processes.forEach(stopProcess);
    await runProcess('python', ['-m', 'dev.cleanup'], options);
    rmSync(mediaDirectory, {recursive: true, force: true});
  }

  try {
    await runProcess(
      'flask',
      ['dev', 'prepare', `--dictionary-word-count=${DICTIONARY_WORD_COUNT}`],
      options,
    );
    const port = await findFreePort();
    const apiUrl = `http://127.0.0.1:${port}`;
    const api = startProcess('flask', ['run', `--port=${port}`], options);
    const workerArguments = [
      'worker',
      '--queues=default,scoring',
      '--concurrency=1',
      '--loglevel=info',
    ];
    processes.push(api, startProcess('celery', workerArguments, options));
    await waitUntilServing(api, `${apiUrl}/health`, logPath);
    return {apiUrl, stopBackend};
  } catch (error) {
    // With PostgreSQL down the clean-up fails too, and `error` is the one that names the cause.
    await Promise.allSettled([stopBackend()]);
    throw error;
  }
}
