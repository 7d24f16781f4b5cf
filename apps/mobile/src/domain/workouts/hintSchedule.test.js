import range from 'lodash/range';
import { expect, test } from 'vitest';

import { createHintSchedule } from './hintSchedule';

test('the delay before a hint repeats doubles each time', () => {
  const schedule = createHintSchedule();
  const spokenSeconds = range(120).filter((second) => {
    const isDue = schedule.isHintDue('noPerson', second * 1000);
    if (isDue) schedule.recordHint('noPerson', second * 1000);
    return isDue;
  });
  expect(spokenSeconds).toEqual([0, 15, 45, 105]);
});

test('a different hint is due immediately', () => {
  const schedule = createHintSchedule();
  schedule.recordHint('noPerson', 0);
  expect(schedule.isHintDue('tooClose', 1)).toBe(true);
});

test('a hint is due immediately after clearHistory', () => {
  const schedule = createHintSchedule();
  schedule.recordHint('noPerson', 0);
  schedule.clearHistory();
  expect(schedule.isHintDue('noPerson', 1)).toBe(true);
});
