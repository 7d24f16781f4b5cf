import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import {
  buildPlan,
  buildPlanSession,
  completeNextSession,
} from '../../../../../tests/support/buildPlan';
import { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { readStoredSessions } from '../../../../../tests/support/readStoredSessions';
import { RunDriver } from '../../../../../tests/support/RunDriver';
import { failEachWrite } from '../../../../../tests/support/storageFaults';
import { createQueryClient } from '../../config/queryClient';
import { getNextWorkout } from '../../domain/plan/plan';
import { planService } from '../../services/plan/planService';
import { draftService } from '../../services/workouts/draftService';
import { useSaveWorkout } from './useSaveWorkout';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('../../../../../tests/support/fakeAsyncStorage'),
);
jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({ navigate: jest.fn() }) }));
jest.mock('../../contexts/ToastContext', () => ({ useToast: () => jest.fn() }));
jest.mock('../../utils/logger');

// The session record, its month index, the plan and the removal of the draft.
const SAVE_WRITE_COUNT = 4;

let queryClient;
let hook;

/** Mounts the hook with an empty query cache, as a start of the app does. */
function mountHook() {
  queryClient = createQueryClient();
  hook = renderHook(useSaveWorkout, {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
}

/** Rethrows the error that the hook catches, which `failEachWrite` needs. */
async function saveWorkout(session) {
  await act(async () => {
    hook.result.current.saveWorkout(session);
    await jest.advanceTimersByTimeAsync(1);
  });
  if (hook.result.current.errorMessage) {
    throw queryClient.getMutationCache().find({ status: 'error' }).state.error;
  }
}

jest.useFakeTimers();

describe.each([
  ['a planned workout', buildPlan({ day: 1 })],
  ["the week's test", buildPlan({ day: 7 })],
])('a save of %s that fails at any write', (_description, plan) => {
  const session = buildPlanSession(plan);
  const { run: draft } = new RunDriver(getNextWorkout(plan)).completeCountdown().addAttempts(1);

  function mountAndSave() {
    mountHook();
    return saveWorkout(session);
  }

  async function expectSavedOnce() {
    expect(await readStoredSessions()).toEqual([session]);
    expect(await planService.readPlan()).toEqual(completeNextSession(plan));
    expect(await draftService.readDraft()).toBeNull();
  }

  beforeEach(async () => {
    storedValues.clear();
    await planService.writePlan(plan);
    await draftService.writeDraft(draft);
  });

  test('keeps the draft', async () => {
    const writeCount = await failEachWrite(mountAndSave, async () => {
      expect(await draftService.readDraft()).toEqual(draft);
    });

    expect(writeCount).toBe(SAVE_WRITE_COUNT);
  });

  test('stores the session and advances the plan once on a retry', async () => {
    const writeCount = await failEachWrite(mountAndSave, async () => {
      await saveWorkout(session);
      await expectSavedOnce();
    });

    expect(writeCount).toBe(SAVE_WRITE_COUNT);
  });

  test('stores the session and advances the plan once on a retry after a restart', async () => {
    const writeCount = await failEachWrite(mountAndSave, async () => {
      await mountAndSave();
      await expectSavedOnce();
    });

    expect(writeCount).toBe(SAVE_WRITE_COUNT);
  });
});
