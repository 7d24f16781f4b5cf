import { serverTimestamp } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { MAX_DAILY_REPS, MAX_TEST_REPS, METRICS } from '../../src/shared/leaderboard.js';
import { getPeriodEnd, getPeriodKey, PERIODS } from '../../src/shared/periods.js';
import { buildEntry, getEntryPath, mapEntriesByPath } from '../support/documents.js';
import { firestore as adminFirestore } from '../support/isolatedProject.js';
import { getAllowedRoles, isAllowed, setUpRulesEnvironment } from '../support/rulesEnvironment.js';

const MAX_ENTRY = buildEntry('owner', { value: 30 });
const TOTAL_ENTRY = buildEntry('owner', { metric: 'totalReps', value: 100 });
const MAX_PATH = getEntryPath(MAX_ENTRY);

setUpRulesEnvironment(mapEntriesByPath([MAX_ENTRY, TOTAL_ENTRY]));

function writeEntry(overrides, path) {
  const entry = buildEntry('owner', { value: 150, updatedAt: serverTimestamp(), ...overrides });
  return (firestore) => firestore.doc(path ?? getEntryPath(entry)).set(entry);
}

const canOwnerWrite = (overrides, path) => isAllowed('owner', writeEntry(overrides, path));

describe('leaderboard access', () => {
  test.each([
    ['get', ['owner', 'mate', 'stranger'], (firestore) => firestore.doc(MAX_PATH).get()],
    [
      'list',
      ['owner', 'mate', 'stranger'],
      (firestore) => firestore.collection('leaderboard').get(),
    ],
    ['create', ['owner'], writeEntry({ period: 'week' })],
    ['update', ['owner'], writeEntry({ value: 31 })],
    ['delete', [], (firestore) => firestore.doc(MAX_PATH).delete()],
  ])('allows %s to %j', async (_operationName, expectedRoles, operation) => {
    expect(await getAllowedRoles(operation)).toEqual(expectedRoles);
  });

  test("refuses taking over another user's entry", async () => {
    const ownEntry = { ...buildEntry('mate', { value: 31 }), updatedAt: serverTimestamp() };
    expect(await isAllowed('mate', writeEntry(ownEntry, MAX_PATH))).toBe(false);
  });

  test('refuses a second entry under another id', async () => {
    expect(await canOwnerWrite({}, `${MAX_PATH}_2`)).toBe(false);
  });

  test('refuses an entry from an account without a profile', async () => {
    await adminFirestore.doc('profiles/owner').delete();
    expect(await canOwnerWrite({ period: 'week' })).toBe(false);
  });
});

describe('entry fields', () => {
  test.each(METRICS.flatMap((metric) => PERIODS.map((period) => [metric, period])))(
    'accepts %s for the current %s',
    async (metric, period) => {
      expect(await canOwnerWrite({ metric, period })).toBe(true);
    },
  );

  test.each([
    ['the highest plausible max', { value: MAX_TEST_REPS }],
    ['a past week', { period: 'week', periodKey: '2025-W10' }],
    ['week 53 of a long year', { period: 'week', periodKey: '2020-W53' }],
    ['a past month', { period: 'month', periodKey: '2025-09' }],
  ])('accepts %s', async (_description, overrides) => {
    expect(await canOwnerWrite(overrides)).toBe(true);
  });

  test.each([
    ['a lower value', { value: 29 }],
    ['an equal value', { value: 30 }],
    ['over 200 reps in 60 s', { value: MAX_TEST_REPS + 1 }],
    ['zero', { period: 'week', value: 0 }],
    ['a fraction', { value: 30.5 }],
    ['a value as text', { value: '40' }],
    ['an unknown metric', { metric: 'pushUps' }],
    ['an unknown period', { period: 'year', periodKey: '2025' }],
    ["another period's key", { period: 'week', periodKey: '2025-03' }],
    ['week 0', { period: 'week', periodKey: '2025-W00' }],
    ['week 53 of a short year', { period: 'week', periodKey: '2021-W53' }],
    ['month 13', { period: 'month', periodKey: '2021-13' }],
    ["a name that is not the profile's", { displayName: 'Someone else' }],
    ["a country that is not the profile's", { country: 'NO' }],
    ["a level that is not the profile's", { level: 'advanced' }],
    ['a client timestamp', { updatedAt: new Date(0) }],
    ['a session id with a slash', { lastSessionId: 'a/b' }],
    ['subtotals on a max', { subtotals: {} }],
    ['an unknown field', { note: 'hello' }],
    ['a premium field', { premium: true }],
    ['a role field', { role: 'admin' }],
  ])('refuses %s', async (_description, overrides) => {
    expect(await canOwnerWrite(overrides)).toBe(false);
  });

  test.each(['week', 'month'])('refuses the next %s', async (period) => {
    const periodKey = getPeriodKey(period, getPeriodEnd(period, Date.now()));
    expect(await canOwnerWrite({ period, periodKey })).toBe(false);
  });
});

describe('totals', () => {
  const canOwnerWriteTotal = (overrides) => canOwnerWrite({ metric: 'totalReps', ...overrides });

  test("accepts a second install's subtotal", async () => {
    const subtotals = { phone: 100, tablet: 20 };
    expect(await canOwnerWriteTotal({ value: 120, subtotals, lastInstallId: 'tablet' })).toBe(true);
  });

  test.each([
    ['a total that is not the sum', { value: 130, subtotals: { phone: 120 } }],
    ['a lower subtotal', { value: 90, subtotals: { phone: 90 } }],
    ['two changed subtotals', { value: 120, subtotals: { phone: 120, tablet: 5 } }],
    ['a dropped subtotal', { value: 120, subtotals: { tablet: 20 }, lastInstallId: 'tablet' }],
    ['an impossible all-time total', { value: 2_000_000_000 }],
  ])('refuses %s', async (_description, overrides) => {
    expect(await canOwnerWriteTotal(overrides)).toBe(false);
  });

  test.each([
    ['week', new Date().getUTCDay() || 7],
    ['month', new Date().getUTCDate()],
  ])('caps the current %s by its begun days', async (period, begunDayCount) => {
    const limit = begunDayCount * MAX_DAILY_REPS;
    expect(await canOwnerWriteTotal({ period, value: limit + 1 })).toBe(false);
    expect(await canOwnerWriteTotal({ period, value: limit })).toBe(true);
  });
});
