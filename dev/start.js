import { parseArgs } from 'node:util';

import spawn from 'cross-spawn';

import { startEmulators } from './emulators/startEmulators';
import { seedCommunity } from './seed/seedCommunity';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins';

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
});

const shutdownController = new AbortController();
for (const eventName of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
  process.on(eventName, () => shutdownController.abort());
}

/** Resolves with whether the community is available. */
async function startCommunity() {
  console.log('Starting the Firebase emulators…');
  try {
    await startEmulators({ isLan: options.lan, signal: shutdownController.signal });
    await seedCommunity();
  } catch (error) {
    if (!shutdownController.signal.aborted) {
      console.warn(`${error.message}\nRunning the guest app, without the community.`);
    }
    return false;
  }
  const emails = TEST_LOGINS.map(({ email }) => email).join(' or ');
  console.log(`Sign in as ${emails}, with the password ${TEST_PASSWORD}`);
  return true;
}

function startExpo(hasCommunity) {
  const hostFlag = options.lan ? '--lan' : '--localhost';
  const expo = spawn('expo', ['start', '--web', hostFlag, '--port', options.port], {
    cwd: 'dev',
    stdio: 'inherit',
    env: {
      // Otherwise the CLI asks Expo's servers about versions, and fails without a network.
      EXPO_OFFLINE: '1',
      ...process.env,
      EXPO_PUBLIC_EMULATORS: hasCommunity ? 'on' : 'off',
    },
  });
  shutdownController.signal.addEventListener('abort', () => expo.kill());
  expo.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 0;
    shutdownController.abort();
  });
}

startCommunity().then((hasCommunity) => {
  if (!shutdownController.signal.aborted) startExpo(hasCommunity);
});
