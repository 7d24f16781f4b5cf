import { drawFigure } from './figure';
import { getPostureAt } from './motion';
import { SHADING_FILTER } from './shapes';

export const SCENE_WIDTH = 640;
export const SCENE_HEIGHT = 400;

const DEFAULT_VIEW = { left: 0, top: 0, width: SCENE_WIDTH, height: SCENE_HEIGHT };

/**
 * Returns an SVG document of the room with `figures`, a string of SVG elements, on the mat.
 * The second parameter is the part of the room that the camera sees, and the camera's roll.
 */
export function drawScene(figures = '', { left, top, width, height, rollDeg = 0 } = DEFAULT_VIEW) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${left} ${top} ${width} ${height}">
    ${SHADING_FILTER}
    <g transform="rotate(${rollDeg} ${left + width / 2} ${top + height / 2})">
      <rect x="-1000" y="-1000" width="3000" height="3000" fill="#dcdad5"/>
      <rect x="-1000" y="270" width="3000" height="1000" fill="#b99f80"/>
      <polygon points="110,296 540,296 565,335 85,335" fill="#3f8f9a"/>
      ${figures}
    </g>
  </svg>`;
}

/** Returns the SVG document of the athlete at `timeMs` into a routine from ./motion. */
export function drawAthleteFrame(routine, timeMs, view) {
  return drawScene(drawFigure(getPostureAt(routine, timeMs)), view);
}
