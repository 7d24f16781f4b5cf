import range from 'lodash/range';
import sortedUniq from 'lodash/sortedUniq';
import { expect, test } from 'vitest';

import { AGE_GROUPS, BAND_COUNT, rateMaxReps, SEXES } from './norms';

test.each([
  [50, 'male', '18-25', 'excellent'],
  [49, 'male', '18-25', 'good'],
  [24, 'male', '18-25', 'veryPoor'],
  [25, 'female', '26-35', 'average'],
  [24, 'female', '26-35', 'belowAverage'],
  [25, 'male', '46-55', 'aboveAverage'],
  [2, 'female', '66+', 'poor'],
  [0, 'female', '66+', 'veryPoor'],
])('%d reps by a %s aged %s rate as %s', (maxReps, sex, ageGroup, expectedBand) => {
  expect(rateMaxReps(maxReps, { sex, ageGroup }).band).toBe(expectedBand);
});

test.each([
  [25, 29],
  [40, null],
])('after %d reps the next band starts at %s', (maxReps, expectedReps) => {
  expect(rateMaxReps(maxReps, { sex: 'female', ageGroup: '26-35' }).nextBandMinReps).toBe(
    expectedReps,
  );
});

test.each(SEXES.flatMap((sex) => AGE_GROUPS.map((ageGroup) => ({ sex, ageGroup }))))(
  'rising scores pass through every band in order for $sex $ageGroup',
  (normGroup) => {
    const bandIndexes = range(60).map((maxReps) => rateMaxReps(maxReps, normGroup).bandIndex);

    expect(sortedUniq(bandIndexes)).toEqual(range(BAND_COUNT));
  },
);
