// YMCA one-minute sit-up norms. docs/plan.md gives the source.

export const SEXES = ['female', 'male'];
export const AGE_GROUPS = ['18-25', '26-35', '36-45', '46-55', '56-65', '66+'];

export const EMPTY_NORM_GROUP = { ageGroup: null, sex: null };

// The lowest score of each band, in the order of AGE_GROUPS.
const BANDS = [
  { band: 'veryPoor', male: [0, 0, 0, 0, 0, 0], female: [0, 0, 0, 0, 0, 0] },
  { band: 'poor', male: [25, 22, 17, 13, 9, 7], female: [18, 13, 7, 5, 3, 2] },
  { band: 'belowAverage', male: [31, 29, 23, 18, 13, 11], female: [25, 21, 15, 10, 7, 5] },
  { band: 'average', male: [35, 31, 27, 22, 17, 15], female: [29, 25, 19, 14, 10, 11] },
  { band: 'aboveAverage', male: [39, 35, 30, 25, 21, 19], female: [33, 29, 23, 18, 13, 14] },
  { band: 'good', male: [44, 40, 35, 29, 25, 22], female: [37, 33, 27, 22, 18, 17] },
  { band: 'excellent', male: [50, 46, 42, 36, 32, 29], female: [44, 40, 34, 28, 25, 24] },
];

export const BAND_COUNT = BANDS.length;

/** `bandIndex` counts from the lowest band. `nextBandMinReps` is null in the highest. */
export function rateMaxReps(maxReps, { ageGroup, sex }) {
  const ageIndex = AGE_GROUPS.indexOf(ageGroup);
  const bands = BANDS.map((row) => ({ band: row.band, minReps: row[sex][ageIndex] }));
  const bandIndex = bands.findLastIndex(({ minReps }) => maxReps >= minReps);
  return {
    band: bands[bandIndex].band,
    bandIndex,
    nextBandMinReps: bands[bandIndex + 1]?.minReps ?? null,
  };
}

export const isNormGroupComplete = ({ ageGroup, sex }) => ageGroup !== null && sex !== null;

export const formatAgeGroup = (ageGroup) => ageGroup.replace('-', '–');
