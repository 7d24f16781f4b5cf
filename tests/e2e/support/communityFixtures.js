import {
  MAX_TEST_SECONDS,
  MAX_TEST_WORKOUT,
} from '../../../apps/mobile/src/domain/workouts/workout';
import { toDay } from '../../../apps/mobile/src/domain/progress/calendarDay';
import { seedAccount, seedEntries, seedGroup } from '../../../dev/seed/emulatorData';
import { buildSession } from '../../support/buildSession';
import { RunDriver } from '../../support/RunDriver';
import { CommunityPage } from '../pages/CommunityPage';
import { test as baseTest, expect, prepareContext } from './fixtures';

// Chromium logs each refused or disconnected request.
const FAILED_REQUEST_PATTERN = /Failed to load resource/;

/** Options for a wait on a Cloud Function, whose first call starts a process in the emulator. */
export const COLD_START_TIMEOUT = { timeout: 60_000 };

export const test = baseTest.extend({
  expectedErrors: FAILED_REQUEST_PATTERN,

  app: ({ app }, provideFixture) => provideFixture(new CommunityPage(app.page)),

  /** A second phone: a browser context with its own storage. */
  secondApp: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    const errorMessages = await prepareContext(context);
    await provideFixture(new CommunityPage(await context.newPage()));
    await context.close();
    expect(errorMessages.filter((message) => !FAILED_REQUEST_PATTERN.test(message))).toEqual([]);
  },
});

/** Seeds two new accounts and a group of both, owned by Ana. Her results predate the group. */
export async function seedGroupOfTwo(anaResults = []) {
  const ana = await seedAccount({ displayName: 'Ana' });
  const ben = await seedAccount({
    displayName: 'Ben',
    socialLinks: [{ platform: 'strava', handle: '12345' }],
  });
  await seedEntries(anaResults.map((result) => ({ member: ana, ...result })));
  const group = await seedGroup({ members: [ana, ben] });
  return { ana, ben, group, getGroupPath: (tab) => `/groups/${group.id}?tab=${tab}` };
}

const getCurrentStart = () => ({ startedAt: Date.now(), day: toDay(Date.now()) });

export const buildMaxTestSession = (totalReps, overrides) =>
  buildSession({ type: 'maxtest', totalReps, ...getCurrentStart(), ...overrides });

/** The stored records of a camera-counted max test that is finished but not yet saved. */
export function buildUnsavedMaxTest(repCount) {
  const driver = new RunDriver(MAX_TEST_WORKOUT).completeCountdown().addAttempts(repCount);
  return { draft: { ...driver.advanceSeconds(MAX_TEST_SECONDS).run, ...getCurrentStart() } };
}

export { expect };
