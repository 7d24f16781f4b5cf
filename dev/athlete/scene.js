import { drawFigure } from './figure';
import { getPostureAt } from './motion';
import { SHADING_FILTER } from './shapes';

export const SCENE_WIDTH = 640;
export const SCENE_HEIGHT = 400;

/** Returns an SVG document of the room with `figures`, a string of SVG elements, on the mat. */
export function drawScene(figures = '') {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">
    ${SHADING_FILTER}
    <rect width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}" fill="#dcdad5"/>
    <rect y="270" width="${SCENE_WIDTH}" height="130" fill="#b99f80"/>
    <polygon points="110,296 540,296 565,335 85,335" fill="#3f8f9a"/>
    ${figures}
  </svg>`;
}

/** Returns the SVG document of the athlete at `timeMs` into a routine from ./motion. */
export function drawAthleteFrame(routine, timeMs) {
  return drawScene(drawFigure(getPostureAt(routine, timeMs)));
}
