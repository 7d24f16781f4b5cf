import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export function runExpoCli(projectDirectory, args) {
  // Vitest sets NODE_ENV to "test", under which Babel would compile for Jest.
  const environment = { ...process.env, NODE_ENV: 'production' };
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...environment, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
