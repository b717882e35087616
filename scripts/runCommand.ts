import {spawnSync} from 'node:child_process';

import {ROOT_DIRECTORY} from './environment';

/** Runs a command on this terminal. If it fails, this process exits with the same status. */
export function runCommand(
  command: string,
  commandArguments: string[],
  cwd = ROOT_DIRECTORY,
): void {
  const {error, status} = spawnSync(command, commandArguments, {cwd, stdio: 'inherit'});
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
