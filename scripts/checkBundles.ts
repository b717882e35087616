// Builds both release bundles as the native projects do, without needing either SDK.
import assert from 'node:assert/strict';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {apiBaseUrl} from '../app.json';
import {requireHttpsUrl} from '../src/config/requireHttpsUrl';
import {ROOT_DIRECTORY} from './environment';
import {runCommand} from './runCommand';

const MAX_BYTECODE_BYTES = 5_500_000;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e|node_modules\/(react-native-web|react-dom))\//;
const HERMES_PLATFORM = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_PLATFORM}/hermesc`;

function buildBundle(platform: string, bundlePath: string): void {
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function checkSources(bundlePath: string): void {
  const sourceMap: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sourceMap.sources.map(source => path.relative(ROOT_DIRECTORY, source));
  assert(sourcePaths.includes('src/App.tsx'), `${bundlePath}.map does not list src/App.tsx`);
  const developmentPaths = sourcePaths.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(developmentPaths.length === 0, `${bundlePath} contains ${developmentPaths.join(', ')}`);
}

function checkBytecode(bundlePath: string): void {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMES_COMPILER_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${path.basename(bytecodePath)}: ${(byteCount / 1e6).toFixed(2)} MB`);
  assert(byteCount <= MAX_BYTECODE_BYTES, `byteCount=${byteCount} exceeds ${MAX_BYTECODE_BYTES}`);
}

requireHttpsUrl(apiBaseUrl);
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  buildBundle(platform, bundlePath);
  checkSources(bundlePath);
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `Bytecode not checked: hermes-compiler has no Linux build for arch=${process.arch}`,
    );
  } else {
    checkBytecode(bundlePath);
  }
}
