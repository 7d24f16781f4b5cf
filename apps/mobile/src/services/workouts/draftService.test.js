import { afterEach, expect, test, vi } from 'vitest';

import fakeAsyncStorage, { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { RunDriver } from '../../../../../tests/support/RunDriver';
import { FREE_COUNT_WORKOUT } from '../../domain/workouts/workout';
import { draftService } from './draftService';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);

const buildRun = (repCount) =>
  new RunDriver(FREE_COUNT_WORKOUT).completeCountdown().addAttempts(repCount).run;

afterEach(() => {
  vi.restoreAllMocks();
  storedValues.clear();
});

test('of several waiting writes only the last is stored', async () => {
  const multiSet = vi.spyOn(fakeAsyncStorage, 'multiSet');
  await Promise.all([1, 2, 3].map((repCount) => draftService.writeDraft(buildRun(repCount))));
  expect(multiSet).toHaveBeenCalledOnce();
  expect(await draftService.readDraft()).toEqual(buildRun(3));
});

test('a write in progress does not restore a cleared draft', async () => {
  await Promise.all([draftService.writeDraft(buildRun(1)), draftService.clearDraft()]);
  expect(await draftService.readDraft()).toBeNull();
});

test('a failed write keeps the previous draft', async () => {
  await draftService.writeDraft(buildRun(1));
  vi.spyOn(fakeAsyncStorage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  await expect(draftService.writeDraft(buildRun(2))).rejects.toThrow('Disk full');
  expect(await draftService.readDraft()).toEqual(buildRun(1));
});
