import { Mutex } from 'async-mutex';

import { workoutRunSchema } from '../../domain/workouts/workoutRun';
import { recordStore } from '../storage/recordStore';

const DRAFT_KEY = 'draft';

/** Keeps the one workout that is not yet saved. A draft never expires. */
class DraftService {
  #mutex = new Mutex();
  #latestRun = null;

  readDraft() {
    return this.#mutex.runExclusive(() => recordStore.read(DRAFT_KEY, workoutRunSchema));
  }

  /** A run that is superseded while it waits is skipped, so slow storage builds no backlog. */
  writeDraft(run) {
    this.#latestRun = run;
    return this.#mutex.runExclusive(async () => {
      if (run === this.#latestRun) await recordStore.write(DRAFT_KEY, workoutRunSchema, run);
    });
  }

  clearDraft() {
    return this.#mutex.runExclusive(() => recordStore.remove(DRAFT_KEY));
  }
}

export const draftService = new DraftService();
