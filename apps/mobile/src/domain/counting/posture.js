import { getElevationDeg } from './geometry';

const MAX_LYING_TORSO_ELEVATION_DEG = 35;
const MAX_STANDING_THIGH_ELEVATION_DEG = -50;

/**
 * Classifies a body coarsely. Kneeling upright is 'standing' too.
 *
 * @returns {'lying' | 'sitting' | 'standing'}
 */
export function getPosture(shoulder, hip, knee) {
  'worklet';
  if (getElevationDeg(hip, knee) < MAX_STANDING_THIGH_ELEVATION_DEG) return 'standing';
  return getElevationDeg(hip, shoulder) <= MAX_LYING_TORSO_ELEVATION_DEG ? 'lying' : 'sitting';
}
