import range from 'lodash/range';
import { expect, test } from 'vitest';

import { createPoseRateMonitor } from './poseRate';

test.each([
  ['reports 2 poses a second within 3 s', range(0, 3000, 500), true],
  ['accepts 5 poses a second', range(0, 10_000, 200), false],
  ['ignores a single stall', [0, 100, 5000], false],
  ['clears once the rate recovers', [...range(0, 5000, 500), 4600], false],
])('the pose rate monitor %s', (_description, timestampsMs, expected) => {
  const monitor = createPoseRateMonitor();
  const results = timestampsMs.map((timestampMs) => monitor.update(timestampMs));
  expect(results.at(-1)).toBe(expected);
});
