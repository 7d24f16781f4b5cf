import { beforeEach, expect, test, vi } from 'vitest';

import { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { customWorkoutService } from './customWorkoutService';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);

const LADDER = {
  id: 'ladder',
  name: 'Ladder',
  blocks: [{ kind: 'reps', targetReps: 5 }],
  updatedAt: 20,
};
const SPRINT = { ...LADDER, id: 'sprint', name: 'Sprint', updatedAt: 10 };

const listNames = async () => (await customWorkoutService.listWorkouts()).map(({ name }) => name);

beforeEach(async () => {
  storedValues.clear();
  await customWorkoutService.mergeWorkouts([LADDER, SPRINT]);
});

test('saving an existing id replaces that workout and lists it first', async () => {
  await customWorkoutService.saveWorkout({ ...SPRINT, name: 'Renamed' });
  expect(await listNames()).toEqual(['Renamed', 'Ladder']);
});

test('deleting removes only the given workout', async () => {
  await customWorkoutService.deleteWorkout('ladder');
  expect(await listNames()).toEqual(['Sprint']);
});

test('merging keeps the later version of each workout', async () => {
  await customWorkoutService.mergeWorkouts([
    { ...LADDER, name: 'Older', updatedAt: 19 },
    { ...SPRINT, name: 'Newer', updatedAt: 11 },
  ]);
  expect(await listNames()).toEqual(['Ladder', 'Newer']);
});
