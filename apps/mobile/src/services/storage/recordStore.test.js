import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { UnreadableRecordError } from './recordFormat';
import { moveToQuarantine, recordStore } from './recordStore';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);

const incrementCount = () => recordStore.update('count', z.int(), (count) => (count ?? 0) + 1);

beforeEach(() => storedValues.clear());

test('a record is stored under its format version', async () => {
  await recordStore.write('count', z.int(), 7);
  expect(storedValues.get('upcurl:count')).toBe('{"version":1,"data":7}');
});

test('concurrent updates are all applied', async () => {
  await Promise.all([incrementCount(), incrementCount(), incrementCount()]);
  expect(await recordStore.read('count', z.int())).toBe(3);
});

test.each([
  ['invalid JSON', '{"version":1,'],
  ['data outside the schema', '{"version":1,"data":"seven"}'],
  ['an unknown format version', '{"version":2,"data":7}'],
])('an update does not overwrite a record with %s', async (_fault, text) => {
  storedValues.set('upcurl:count', text);
  await expect(incrementCount()).rejects.toThrow(UnreadableRecordError);
  expect(storedValues.get('upcurl:count')).toBe(text);
});

test('moveToQuarantine moves the text to a quarantine key', async () => {
  storedValues.set('upcurl:count', 'unreadable');
  await moveToQuarantine('count');
  expect([...storedValues]).toEqual([
    [expect.stringMatching(/^upcurl:quarantine:\d+:count$/), 'unreadable'],
  ]);
});
