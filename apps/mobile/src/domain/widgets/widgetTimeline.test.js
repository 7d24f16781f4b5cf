import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { WIDGET_DATA, WIDGET_DAY } from '../../../../../tests/support/widgetData';
import { addDaysToDay } from '../progress/calendarDay';
import { sortNewestFirst } from '../sessions/session';
import { createWidgetSnapshot } from './widgetSnapshot';
import { createWidgetTimeline, selectSnapshot } from './widgetTimeline';

const todayArbitrary = fc.nat(450).map((offset) => addDaysToDay('2026-11-01', offset));
const sessionOffsetsArbitrary = fc.array(fc.integer({ min: -10, max: 1 }));
const elapsedDaysArbitrary = fc.oneof(fc.nat(8), fc.nat(40), fc.nat(800));

test('on any later day, the timeline gives the figures that the app would compute', () => {
  fc.assert(
    fc.property(
      todayArbitrary,
      sessionOffsetsArbitrary,
      elapsedDaysArbitrary,
      (today, sessionOffsets, elapsedDays) => {
        const sessions = sessionOffsets.map((offset) =>
          buildSession({ day: addDaysToDay(today, offset) }),
        );
        const widgetData = { summaries: sortNewestFirst(sessions), nextWorkout: null };
        const laterDay = addDaysToDay(today, elapsedDays);

        const snapshot = selectSnapshot(createWidgetTimeline(widgetData, today), laterDay);

        expect({ ...snapshot, day: laterDay }).toEqual(createWidgetSnapshot(widgetData, laterDay));
      },
    ),
    { numRuns: 500 },
  );
});

test('a day before the timeline selects its first snapshot', () => {
  const timeline = createWidgetTimeline(WIDGET_DATA, WIDGET_DAY);
  expect(selectSnapshot(timeline, addDaysToDay(WIDGET_DAY, -1)).day).toBe(WIDGET_DAY);
});
