// A backup holds a session's reps as one array a field, which is under a third the size of one object a rep.
import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { MAX_ATTEMPTS_PER_SESSION, repEventSchema, sessionSchema } from '../sessions/session';

// The local day of timestamp 0, west of UTC.
const MIN_DAY = '1969-12-31';

const repColumnsSchema = z
  .object(
    mapValues(repEventSchema.shape, (fieldSchema) =>
      z.array(fieldSchema).max(MAX_ATTEMPTS_PER_SESSION),
    ),
  )
  .refine(
    (columns) => Object.values(columns).every(({ length }) => length === columns.t.length),
    'Every rep column must have the length of t',
  );

export const backupSessionSchema = sessionSchema.omit({ imported: true, synced: true }).extend({
  day: sessionSchema.shape.day.refine((day) => day >= MIN_DAY, `day must not precede ${MIN_DAY}`),
  reps: repColumnsSchema,
});

export const toBackupSession = ({ imported, synced, reps, ...session }) => ({
  ...session,
  reps: mapValues(repEventSchema.shape, (_fieldSchema, field) => reps.map((rep) => rep[field])),
});

/** Marks the session `imported`, which keeps it off the leaderboards whatever the file says. */
export const toImportedSession = ({ reps, ...session }) => ({
  ...session,
  imported: true,
  synced: false,
  reps: reps.t.map((t, index) => ({
    t,
    durationMs: reps.durationMs[index],
    depthOk: reps.depthOk[index],
    minAngleDeg: reps.minAngleDeg[index],
    refusalReason: reps.refusalReason[index],
  })),
});
