import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';

/** Applies `distort` from `startMs` until `endMs`. */
export const distortBetween = (startMs, endMs, distort) => (landmarks, timeMs) =>
  timeMs >= startMs && timeMs < endMs ? distort(landmarks) : landmarks;

export const setScores = (score) => (landmarks) =>
  mapValues(landmarks, (point) => ({ ...point, score }));

export const hidePerson = setScores(0.05);

export const fillWithNaN = (landmarks) =>
  mapValues(landmarks, () => ({ x: NaN, y: NaN, score: NaN }));

export const swapSides = (landmarks) =>
  mapKeys(landmarks, (_point, name) =>
    name.replace(/^(left|right)/, (side) => (side === 'left' ? 'right' : 'left')),
  );

/** Rotates, scales and mirrors the landmarks about the near hip, as a moved camera would. */
export function transformView({ rollDeg = 0, scale = 1, isMirrored = false }) {
  const cosine = scale * Math.cos((rollDeg * Math.PI) / 180);
  const sine = scale * Math.sin((rollDeg * Math.PI) / 180);
  return (landmarks) => {
    const origin = landmarks.rightHip;
    return mapValues(landmarks, ({ x, y, score }) => {
      const offsetX = isMirrored ? origin.x - x : x - origin.x;
      const offsetY = y - origin.y;
      return {
        x: origin.x + cosine * offsetX - sine * offsetY,
        y: origin.y + sine * offsetX + cosine * offsetY,
        score,
      };
    });
  };
}
