import { useRef, useState } from 'react';

import { HINT_TEXTS } from '../../domain/workouts/coachingText';
import { createHintSchedule } from '../../domain/workouts/hintSchedule';

/** `reportHint` takes a key of HINT_TEXTS or null, on each pose. It renders only on a change. */
export function useHints(speakCue) {
  const [schedule] = useState(createHintSchedule);
  const [hint, setHint] = useState(null);
  const reportedHintRef = useRef(null);

  function reportHint(nextHint) {
    if (nextHint !== reportedHintRef.current) setHint(nextHint);
    reportedHintRef.current = nextHint;
    const timestampMs = performance.now();
    if (nextHint === null || !schedule.isHintDue(nextHint, timestampMs)) return;
    const isSpoken = speakCue({ kind: 'hint', text: HINT_TEXTS[nextHint] });
    if (isSpoken) schedule.recordHint(nextHint, timestampMs);
  }

  return { hint, reportHint, clearHintHistory: schedule.clearHistory };
}
