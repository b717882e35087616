// Keeps one test backend running, so that repeated Playwright runs skip its start-up.
import {mkdirSync} from 'node:fs';
import path from 'node:path';

import {startBackend} from '../e2e/harness/backend';
import {loadEnvironment, ROOT_DIRECTORY} from './environment';

async function runBackend(): Promise<void> {
  const stopSignal = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const runDirectory = path.join(ROOT_DIRECTORY, 'test-results', `backend-${process.pid}`);
  mkdirSync(runDirectory, {recursive: true});

  const {apiUrl, stopBackend} = await startBackend(runDirectory);
  console.log(`# Log: ${runDirectory}/server.log. Stop with Ctrl-C or: kill ${process.pid}`);
  console.log(`export E2E_API_URL=${apiUrl}`);
  await stopSignal;
  await stopBackend();
}

loadEnvironment();
void runBackend();
