import { expect, test } from 'vitest';

import { getAxisStep } from './chartAxis';

test.each([
  [0, 1],
  [4.2, 2],
  [45, 15],
  [165, 60],
  [2813, 1000],
  [54_750, 20_000],
])('a maximum of %d gives a step of %i', (maxValue, expectedStep) => {
  expect(getAxisStep(maxValue)).toBe(expectedStep);
});
