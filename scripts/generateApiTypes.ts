// Writes server/openapi.json and src/api/schema.d.ts. With --check, fails if either is stale.
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {isDeepStrictEqual} from 'node:util';

import {loadEnvironment} from './environment';
import {runCommand} from './runCommand';

const DOCUMENT_PATH = 'server/openapi.json';
const GENERATOR_ARGUMENTS = [DOCUMENT_PATH, '--output', 'src/api/schema.d.ts'];

function isDocumentCurrent(): boolean {
  const currentJson = execFileSync('flask', ['openapi', 'print'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return isDeepStrictEqual(
    JSON.parse(currentJson),
    JSON.parse(readFileSync(DOCUMENT_PATH, 'utf8')),
  );
}

loadEnvironment();
if (!process.argv.includes('--check')) {
  runCommand('flask', ['openapi', 'write', DOCUMENT_PATH]);
  runCommand('openapi-typescript', GENERATOR_ARGUMENTS);
} else if (isDocumentCurrent()) {
  runCommand('openapi-typescript', [...GENERATOR_ARGUMENTS, '--check']);
} else {
  console.error(`${DOCUMENT_PATH} does not match the server's routes. Run: npm run generate`);
  process.exitCode = 1;
}
