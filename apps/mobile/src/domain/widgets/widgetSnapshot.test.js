import { expect, test } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { WIDGET_DATA, WIDGET_DAY } from '../../../../../tests/support/widgetData';
import { createWidgetSnapshot } from './widgetSnapshot';

test('a snapshot holds the streak, the totals, and the last and next workout', () => {
  expect(createWidgetSnapshot(WIDGET_DATA, WIDGET_DAY)).toEqual({
    day: WIDGET_DAY,
    streak: 2,
    totals: { today: 45, week: 75, month: 175, year: 375, all: 1275 },
    weekActivity: [false, true, true, false, false, false, false],
    lastWorkout: { name: 'Tabata', day: WIDGET_DAY, totalReps: 45 },
    nextWorkout: { name: '60-second test', lengthText: '1 min' },
  });
});

test('an assessment is shown as the last workout, outside the streak and totals', () => {
  const summaries = [buildSession({ day: WIDGET_DAY, type: 'assessment' })];

  expect(createWidgetSnapshot({ summaries, nextWorkout: null }, WIDGET_DAY)).toMatchObject({
    streak: 0,
    totals: { today: 0, all: 0 },
    lastWorkout: { name: 'Assessment' },
  });
});
