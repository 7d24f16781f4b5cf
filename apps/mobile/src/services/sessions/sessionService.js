import { Mutex } from 'async-mutex';
import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { getMonthKey } from '../../domain/progress/calendarDay';
import { sessionSchema, sortNewestFirst, toSessionSummary } from '../../domain/sessions/session';
import { largeRecordStore } from '../storage/recordStore';
import { listMonthKeys, readMonthIndex, writeMonthIndex } from './monthIndex';
import { getSessionKey } from './sessionKeys';

// Compiled, because an export or an import validates every rep ever done.
const recordSchema = z.compile(sessionSchema);

const groupByMonth = (sessions) => Object.entries(groupBy(sessions, ({ day }) => getMonthKey(day)));

/** A session exists once its month index lists it: the index is written last and cleared first. */
class SessionService {
  #indexMutex = new Mutex();

  /** Returns every session without its `sets` and `reps`, newest first. */
  listSummaries() {
    return this.#indexMutex.runExclusive(async () => {
      const monthIndexes = await Promise.all((await listMonthKeys()).map(readMonthIndex));
      return sortNewestFirst(monthIndexes.flat());
    });
  }

  /** Adds `sets` and `reps` to a summary. They are empty if the record was moved to quarantine. */
  async readSession(summary) {
    const record = await largeRecordStore.read(getSessionKey(summary), recordSchema);
    return { ...summary, sets: record?.sets ?? [], reps: record?.reps ?? [] };
  }

  /** Stores the sessions whose ids are new to their month and returns them, so a retry is safe. */
  addSessions(sessions) {
    return this.#indexMutex.runExclusive(async () => {
      const addedByMonth = [];
      for (const [monthKey, monthSessions] of groupByMonth(uniqBy(sessions, 'id'))) {
        const summaries = await readMonthIndex(monthKey);
        const newSessions = differenceBy(monthSessions, summaries, 'id');
        if (newSessions.length === 0) continue;
        const entries = newSessions.map((session) => [getSessionKey(session), session]);
        await largeRecordStore.writeMany(recordSchema, entries);
        await writeMonthIndex(monthKey, [...summaries, ...newSessions.map(toSessionSummary)]);
        addedByMonth.push(newSessions);
      }
      return addedByMonth.flat();
    });
  }

  markSynced(sessions) {
    return this.#indexMutex.runExclusive(async () => {
      const syncedIds = new Set(sessions.map(({ id }) => id));
      const markSummary = (summary) =>
        syncedIds.has(summary.id) ? { ...summary, synced: true } : summary;
      for (const [monthKey] of groupByMonth(sessions)) {
        await writeMonthIndex(monthKey, (await readMonthIndex(monthKey)).map(markSummary));
      }
    });
  }

  deleteSession(session) {
    return this.#indexMutex.runExclusive(async () => {
      const monthKey = getMonthKey(session.day);
      const summaries = await readMonthIndex(monthKey);
      await writeMonthIndex(monthKey, differenceBy(summaries, [session], 'id'));
      await largeRecordStore.remove(getSessionKey(session));
    });
  }
}

export const sessionService = new SessionService();
