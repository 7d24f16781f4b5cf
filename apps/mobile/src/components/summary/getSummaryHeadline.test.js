import { expect, test } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { getSummaryHeadline } from './getSummaryHeadline';

test('a better result is a personal best', () => {
  const newBests = [{ kind: 'set' }, { kind: 'streak' }];
  expect(getSummaryHeadline(buildSession(), newBests)).toBe('New personal best!');
});

test('a longer streak alone does not make the workout a personal best', () => {
  const session = buildSession({ completed: false });
  expect(getSummaryHeadline(session, [{ kind: 'streak' }])).toBe('Every rep counts');
});
