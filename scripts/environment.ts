import {existsSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** A variable keeps its first value, so the example file supplies only the defaults. */
const ENV_FILE_PATHS = ['.env', '.env.example'].map(name => path.join(ROOT_DIRECTORY, name));
const NODE_TOOL_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.bin');
const PYTHON_TOOL_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');

/** Loads `.env`, selects the server's development entry and puts the project's tools on PATH. */
export function loadEnvironment(): void {
  if (!existsSync(path.join(PYTHON_TOOL_DIRECTORY, 'flask'))) {
    console.error(
      "The server's packages are not installed. Run:\n" +
        'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
    );
    process.exit(1);
  }
  ENV_FILE_PATHS.filter(existsSync).forEach(filePath => process.loadEnvFile(filePath));
  Object.assign(process.env, {
    CELERY_APP: 'dev.app.celery',
    FLASK_APP: path.join(SERVER_DIRECTORY, 'dev/app.py'),
    PATH: [PYTHON_TOOL_DIRECTORY, NODE_TOOL_DIRECTORY, process.env.PATH].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
  });
}

/** The directory in which the user ran npm, against which path arguments are resolved. */
export function getInvocationDirectory(): string {
  return process.env.INIT_CWD ?? process.cwd();
}
