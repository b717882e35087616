import {mkdirSync} from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import {loadEnvironment, SERVER_DIRECTORY} from './environment';
import {runCommand} from './runCommand';

const SERVER_PROCESSES = [
  // A phone on the same network connects to this computer's address.
  {name: 'api', command: 'flask run --host 0.0.0.0 --port 8000 --reload'},
  {name: 'worker', command: 'celery --quiet worker --queues default,scoring --concurrency 2'},
  {name: 'beat', command: 'celery --quiet beat --schedule instance/beat-schedule'},
].map(serverProcess => ({...serverProcess, cwd: SERVER_DIRECTORY}));

const APP_PROCESSES = [
  {name: 'metro', command: 'react-native start --no-interactive'},
  {name: 'preview', command: 'vite --config dev/vite.config.mts'},
];

loadEnvironment();
mkdirSync(path.join(SERVER_DIRECTORY, 'instance'), {recursive: true});
runCommand('flask', ['dev', 'prepare', '--with-history']);

concurrently([...SERVER_PROCESSES, ...APP_PROCESSES], {prefixColors: ['auto']}).result.catch(() => {
  process.exitCode = 1;
});
