const FIRST_REPEAT_DELAY_MS = 15_000;

/** Decides when a spoken hint may repeat. The delay doubles with each repeat of the same hint. */
export function createHintSchedule() {
  const historyByHint = new Map();
  return {
    isHintDue: (hint, timestampMs) => timestampMs >= (historyByHint.get(hint)?.dueMs ?? -Infinity),

    recordHint(hint, timestampMs) {
      const previous = historyByHint.get(hint);
      const delayMs = previous ? previous.delayMs * 2 : FIRST_REPEAT_DELAY_MS;
      historyByHint.set(hint, { delayMs, dueMs: timestampMs + delayMs });
    },

    /** Call it once the view has proved countable, so that the next problem is announced at once. */
    clearHistory: () => historyByHint.clear(),
  };
}
