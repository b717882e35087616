import path from 'node:path';

import {getInvocationDirectory, loadEnvironment} from './environment';
import {runCommand} from './runCommand';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENTS]');
  process.exit(2);
}

loadEnvironment();
process.env.SCREENSHOT_DIRECTORY = path.resolve(getInvocationDirectory(), outputDirectory);
runCommand('playwright', ['test', ...playwrightArguments, '--project=screenshots']);
