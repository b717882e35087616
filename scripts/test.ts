// Usage: npm test [-- CHECK...]
import {availableParallelism} from 'node:os';

import concurrently, {type CloseEvent} from 'concurrently';

import {loadEnvironment, SERVER_DIRECTORY} from './environment';

/** Longest first, so that the last checks to start are short. */
const CHECKS = [
  {name: 'playwright', command: 'playwright test --project=flows'},
  {name: 'jest', command: 'jest --maxWorkers=50%'},
  {name: 'pytest', command: 'pytest --quiet', cwd: SERVER_DIRECTORY},
  {name: 'bundles', command: 'tsx scripts/checkBundles.ts'},
  {name: 'mypy', command: 'mypy', cwd: SERVER_DIRECTORY},
  {name: 'tsc', command: 'tsc && tsc --project dev && tsc --project scripts'},
  {name: 'eslint', command: 'eslint --max-warnings 0'},
  {name: 'prettier', command: 'prettier --check "**/*.{ts,tsx,mts,js,mjs}"'},
  {name: 'generated', command: 'tsx scripts/generateApiTypes.ts --check'},
  {name: 'ruff', command: 'ruff check && ruff format --check', cwd: SERVER_DIRECTORY},
];

const checkNames = CHECKS.map(check => check.name);
const selectedNames = process.argv.length > 2 ? process.argv.slice(2) : checkNames;
const unknownName = selectedNames.find(name => !checkNames.includes(name));
if (unknownName !== undefined) {
  console.error(`Unknown check=${unknownName}. The checks are: ${checkNames.join(', ')}`);
  process.exit(2);
}

loadEnvironment();
const selectedChecks = CHECKS.filter(check => selectedNames.includes(check.name));
concurrently(selectedChecks, {maxProcesses: availableParallelism(), timings: true}).result.then(
  () => console.log('All checks passed.'),
  (events: CloseEvent[]) => {
    const failedNames = events
      .filter(event => event.exitCode !== 0)
      .map(event => event.command.name);
    console.error(`Failed checks: ${failedNames.join(', ')}`);
    process.exitCode = 1;
  },
);
