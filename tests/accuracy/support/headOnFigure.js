import { drawLimb, shadeShapes } from '../../../dev/athlete/shapes';

const SKIN = '#dba07a';
const SHIRT = '#c8372d';
const DARK = '#30343f';

function drawHalf(direction) {
  const getPoint = (offsetX, y) => ({ x: 320 + direction * offsetX, y });
  const shoulder = getPoint(52, 165);
  const elbow = getPoint(88, 215);
  const knee = getPoint(48, 262);
  return shadeShapes(
    drawLimb(shoulder, elbow, 16, 12, SHIRT),
    drawLimb(elbow, getPoint(108, 268), 11, 8, SKIN),
    drawLimb(getPoint(26, 262), knee, 26, 22, DARK),
    drawLimb(knee, getPoint(44, 350), 21, 13, SKIN),
    drawLimb(getPoint(44, 356), getPoint(52, 372), 16, 18, '#eeeeee'),
    `<circle cx="${getPoint(9, 0).x}" cy="112" r="3" fill="${DARK}"/>`,
  );
}

/** SVG elements of a person on the mat with bent knees, seen from the feet. */
export const HEAD_ON_FIGURE = [
  shadeShapes(
    drawLimb({ x: 320, y: 195 }, { x: 320, y: 240 }, 50, 42, SHIRT),
    drawLimb({ x: 320, y: 102 }, { x: 320, y: 106 }, 25, 25, '#33221a'),
    drawLimb({ x: 320, y: 114 }, { x: 320, y: 130 }, 22, 18, SKIN),
    '<path d="M312,134 H328" stroke="#883333" stroke-width="2"/>',
  ),
  drawHalf(-1),
  drawHalf(1),
].join('');
