import clamp from 'lodash/clamp';

const WINDOW_MS = 6000;
const PERCENTILE = 0.2;

// A lying torso looks raised when the phone leans, and more so when it looks along the body from
// above. The gap between the shoulders grows with that viewing angle.
const MAX_SIDE_ON_ELEVATION_DEG = 30;
const MAX_OBLIQUE_ELEVATION_DEG = 50;
const ELEVATION_DEG_PER_SHOULDER_SPREAD = 80;

function isWithinLyingRange({ torsoElevationDeg, shoulderSpread }) {
  const maxElevationDeg = clamp(
    shoulderSpread * ELEVATION_DEG_PER_SHOULDER_SPREAD,
    MAX_SIDE_ON_ELEVATION_DEG,
    MAX_OBLIQUE_ELEVATION_DEG,
  );
  return torsoElevationDeg >= -MAX_SIDE_ON_ELEVATION_DEG && torsoElevationDeg <= maxElevationDeg;
}

/** Learns the elevation at which the torso appears in the frame when the back is on the floor. */
export function createFloorLine() {
  let lyingBodies = [];
  let floorDeg = null;

  function update(body) {
    if (!isWithinLyingRange(body)) return;
    lyingBodies = lyingBodies.filter(
      ({ timestampMs }) => body.timestampMs - timestampMs < WINDOW_MS,
    );
    lyingBodies.push(body);
    const elevations = lyingBodies.map(({ torsoElevationDeg }) => torsoElevationDeg);
    floorDeg = elevations.sort((left, right) => left - right)[
      Math.floor(elevations.length * PERCENTILE)
    ];
  }

  /** Returns the torso's rise: 0 on the floor line and 90 upright. */
  function getRiseDeg({ torsoElevationDeg }) {
    return floorDeg === null ? 90 : (90 * (torsoElevationDeg - floorDeg)) / (90 - floorDeg);
  }

  return { update, getRiseDeg };
}
