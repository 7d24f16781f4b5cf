import { beforeEach, expect, test, vi } from 'vitest';

import { buildPlan, buildPlanSession } from '../../../../../tests/support/buildPlan';
import { buildSession } from '../../../../../tests/support/buildSession';
import { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { planService } from './planService';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));

beforeEach(() => storedValues.clear());

test('a session that is applied twice concurrently advances the plan by one day', async () => {
  const plan = buildPlan();
  const session = buildPlanSession(plan);
  await planService.writePlan(plan);

  await Promise.all([planService.applySession(session), planService.applySession(session)]);

  expect((await planService.readPlan()).day).toBe(2);
});

test('a planned session is ignored when there is no plan', async () => {
  await planService.applySession(buildPlanSession(buildPlan()));

  expect(await planService.readPlan()).toBeNull();
});

test('an unreadable plan does not fail a session outside the plan', async () => {
  storedValues.set('upcurl:plan', 'not JSON');

  await expect(planService.applySession(buildSession())).resolves.toBeUndefined();
});

test('a new baseline keeps the week of the stored plan', async () => {
  await planService.writePlan(buildPlan({ week: 3 }));

  await planService.setBaseline({ baselineMaxReps: 40, level: 'advanced' });

  expect(await planService.readPlan()).toMatchObject({ week: 3, baselineMaxReps: 40 });
});
