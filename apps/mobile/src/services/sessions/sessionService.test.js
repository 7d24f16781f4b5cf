import { beforeEach, describe, expect, test, vi } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { logger } from '../../utils/logger';
import { sessionService } from './sessionService';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);
vi.mock('../../utils/logger');

const december = buildSession({ id: 'december', day: '2026-12-31' });
const january = buildSession({ id: 'january', day: '2027-01-07' });
const latest = buildSession({ id: 'latest', day: '2027-01-08' });

const listIds = async () => (await sessionService.listSummaries()).map(({ id }) => id);

beforeEach(() => {
  storedValues.clear();
  vi.clearAllMocks();
});

test('a stored session reads back unchanged', async () => {
  await sessionService.addSessions([january]);
  const [summary] = await sessionService.listSummaries();
  expect(await sessionService.readSession(summary)).toEqual(january);
});

test('summaries are listed newest first across months', async () => {
  await sessionService.addSessions([january, december, latest]);
  expect(await listIds()).toEqual(['latest', 'january', 'december']);
});

test('adding a session twice stores it once', async () => {
  await sessionService.addSessions([january]);
  await sessionService.addSessions([january]);
  expect(await listIds()).toEqual(['january']);
});

test('concurrent saves to one month keep both sessions', async () => {
  await Promise.all([sessionService.addSessions([january]), sessionService.addSessions([latest])]);
  expect(await listIds()).toEqual(['latest', 'january']);
});

test('an invalid session is rejected before any write', async () => {
  await expect(sessionService.addSessions([{ ...january, totalReps: NaN }])).rejects.toThrow(
    'totalReps',
  );
  expect(storedValues.size).toBe(0);
});

test('markSynced changes only the given sessions', async () => {
  await sessionService.addSessions([january, latest]);
  await sessionService.markSynced([january]);
  expect(await sessionService.listSummaries()).toMatchObject([{ synced: false }, { synced: true }]);
});

test('deleteSession removes the summary and the record', async () => {
  await sessionService.addSessions([january, latest]);
  await sessionService.deleteSession(january);
  expect(await listIds()).toEqual(['latest']);
  expect(storedValues.has('upcurl:session:2027-01:january')).toBe(false);
});

describe('an unreadable month index', () => {
  const truncatedText = '{"version":1,"data":[{"id":';

  beforeEach(async () => {
    await sessionService.addSessions([january]);
    storedValues.set('upcurl:sessionIndex:2027-01', truncatedText);
    await sessionService.addSessions([latest]);
  });

  test('is rebuilt from the session records', async () => {
    expect(await listIds()).toEqual(['latest', 'january']);
  });

  test('is kept in quarantine', () => {
    expect([...storedValues.values()]).toContain(truncatedText);
  });

  test('is logged', () => {
    expect(logger.error).toHaveBeenCalledOnce();
  });
});
