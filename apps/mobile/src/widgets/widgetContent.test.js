import { expect, test } from 'vitest';

import { WIDGET_DATA, WIDGET_DAY } from '../../../../tests/support/widgetData';
import { createWidgetSnapshot } from '../domain/widgets/widgetSnapshot';
import { formatWidgetContent } from './widgetContent';

const SNAPSHOT = createWidgetSnapshot(WIDGET_DATA, WIDGET_DAY);

test.each([
  [99_999, '99,999'],
  [547_999, '547k'],
  [1_250_000, '1,250k'],
])('a total of %i reads %s', (total, expectedText) => {
  const content = formatWidgetContent({ ...SNAPSHOT, totals: { ...SNAPSHOT.totals, all: total } });
  expect(content.totals).toContainEqual({ label: 'All time', value: expectedText });
});

test.each(['lastWorkout', 'nextWorkout'])('the content holds no null when %s is null', (field) => {
  expect(JSON.stringify(formatWidgetContent({ ...SNAPSHOT, [field]: null }))).not.toContain('null');
});

test('the empty state names the next workout when there is a plan', () => {
  expect(formatWidgetContent({ ...SNAPSHOT, lastWorkout: null })).toMatchObject({
    title: 'No workouts yet',
    message: 'Next: 60-second test',
  });
});
