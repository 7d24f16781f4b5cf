import { readFileSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import spawn from 'cross-spawn';

import { PROJECT_ID } from './emulatorSettings';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];
const LAN_CONFIG_PATH = 'firebase.lan.json';
const READY_MESSAGE = 'All emulators ready';
const ERROR_LINE_COUNT = 3;

function requireCommand(description, command, versionFlag) {
  // macOS has a `java` stub that fails without a runtime, so being on the PATH proves nothing.
  if (spawn.sync(command, [versionFlag]).status !== 0) {
    throw new Error(`${description} is not installed.`);
  }
}

/** The CLI has no flag for the bind address, and resolves paths from its config's directory. */
function writeLanConfig() {
  const config = JSON.parse(readFileSync('firebase.json', 'utf8'));
  for (const name of EMULATOR_NAMES) config.emulators[name].host = '0.0.0.0';
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(config));
  return LAN_CONFIG_PATH;
}

function waitUntilReady(child) {
  return new Promise((resolve, reject) => {
    let lastLines = [];
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        lastLines = [...lastLines, line].slice(-ERROR_LINE_COUNT);
        if (line.includes(READY_MESSAGE)) resolve();
      });
    }
    child.on('error', reject);
    child.on('close', () => reject(new Error(`The emulators exited:\n${lastLines.join('\n')}`)));
  });
}

/** Resolves once the emulators are ready. They run until `signal` aborts. */
export async function startEmulators({ emulatorNames = EMULATOR_NAMES, isLan, signal }) {
  requireCommand('The Firebase CLI', 'firebase', '--version');
  requireCommand('Java', 'java', '-version');

  const configPath = isLan ? writeLanConfig() : 'firebase.json';
  const flags = ['--only', emulatorNames.join(), '--project', PROJECT_ID, '--config', configPath];
  // Detached from the terminal's Ctrl-C, because a second SIGINT makes the CLI skip its cleanup.
  const child = spawn('firebase', ['emulators:start', ...flags], {
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
    detached: process.platform !== 'win32',
  });
  signal.addEventListener('abort', () => child.kill('SIGINT'));
  await waitUntilReady(child);
}
