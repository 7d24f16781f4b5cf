import times from 'lodash/times';
import { randomUUID } from 'node:crypto';

const REP_DURATION_MS = 2000;

/** Builds a valid camera-counted session of one set, started at local noon on `day`. */
export function buildSession({ day = '2027-01-08', totalReps = 20, ...overrides } = {}) {
  const durationSec = (totalReps * REP_DURATION_MS) / 1000;
  return {
    id: randomUUID(),
    type: 'free',
    name: null,
    workoutRefId: null,
    startedAt: Date.parse(`${day}T12:00:00`),
    day,
    durationSec,
    totalReps,
    maxSetReps: totalReps,
    avgPaceRpm: 30,
    bestPaceRpm: 30,
    romScore: 100,
    verified: true,
    wasPaused: false,
    completed: true,
    imported: false,
    synced: false,
    sets: [{ reps: totalReps, targetReps: null, durationSec }],
    reps: times(totalReps, (index) => ({
      t: (index + 1) * REP_DURATION_MS,
      durationMs: REP_DURATION_MS,
      depthOk: true,
      minAngleDeg: 45 + (index % 15),
      refusalReason: null,
    })),
    ...overrides,
  };
}

/** Builds one session for each entry of `repsByDay`, which maps a day to its `totalReps`. */
export const buildSessionsByDay = (repsByDay) =>
  Object.entries(repsByDay).map(([day, totalReps]) => buildSession({ day, totalReps }));
