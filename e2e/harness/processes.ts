import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, openSync, readFileSync} from 'node:fs';
import {type AddressInfo, createServer} from 'node:net';
import {setTimeout as delay} from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const PROBE_INTERVAL_MS = 200;

interface ProcessOptions {
  cwd: string;
  env: NodeJS.ProcessEnv;
  logPath: string;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a command in its own process group, with its output appended to `logPath`. */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: ProcessOptions,
): ChildProcess {
  const {cwd, env, logPath} = options;
  const logFile = openSync(logPath, 'a');
  const child = spawn(command, commandArguments, {
    cwd,
    env,
    detached: true,
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  process.once('exit', () => stopProcess(child));
  return child;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Kills `child` with its descendants, such as a worker's pool. */
export function stopProcess(child: ChildProcess): void {
  if (child.pid !== undefined && isRunning(child)) {
    process.kill(-child.pid, 'SIGKILL');
  }
}

function createProcessError(child: ChildProcess, logPath: string): Error {
  return new Error(
    `${child.spawnargs.join(' ')} failed:\n${readFileSync(logPath, 'utf8').slice(-4000)}`,
  );
}

export async function runProcess(
  command: string,
  commandArguments: string[],
  options: ProcessOptions,
): Promise<void> {
  const child = startProcess(command, commandArguments, options);
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw createProcessError(child, options.logPath);
  }
}

export async function waitUntilServing(
  server: ChildProcess,
  url: string,
  logPath: string,
): Promise<void> {
  const timeout = AbortSignal.timeout(START_TIMEOUT_MS);
  const isServing = () =>
    fetch(url, {signal: timeout}).then(
      response => response.ok,
      () => false,
    );
  while (!(await isServing())) {
    if (timeout.aborted || !isRunning(server)) {
      throw createProcessError(server, logPath);
    }
    await delay(PROBE_INTERVAL_MS);
  }
}
