const RADIANS_PER_DEGREE = Math.PI / 180;

/** Moves `distance` from a point along `directionDeg`, counterclockwise from the positive x axis. */
export function movePoint({ x, y }, directionDeg, distance) {
  const radians = directionDeg * RADIANS_PER_DEGREE;
  return { x: x + Math.cos(radians) * distance, y: y - Math.sin(radians) * distance };
}

const formatPoint = ({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`;

/** Draws a tapered limb with round ends. */
export function drawLimb(start, end, startRadius, endRadius, color) {
  const directionDeg = Math.atan2(start.y - end.y, end.x - start.x) / RADIANS_PER_DEGREE;
  const getCorner = (point, turnDeg, radius) =>
    formatPoint(movePoint(point, directionDeg + turnDeg, radius));
  const outline = [
    `M${getCorner(start, 90, startRadius)}`,
    `L${getCorner(end, 90, endRadius)}`,
    `A${endRadius},${endRadius} 0 0 1 ${getCorner(end, -90, endRadius)}`,
    `L${getCorner(start, -90, startRadius)}`,
    `A${startRadius},${startRadius} 0 0 1 ${getCorner(start, 90, startRadius)}`,
  ];
  return `<path d="${outline.join(' ')}" fill="${color}"/>`;
}

// Shading gives the flat shapes the volume that the pose model needs for confident keypoints.
export const SHADING_FILTER = `<filter id="shading">
  <feGaussianBlur in="SourceAlpha" stdDeviation="6"/>
  <feDiffuseLighting surfaceScale="12" diffuseConstant="1.1">
    <feDistantLight azimuth="250" elevation="55"/>
  </feDiffuseLighting>
  <feComposite in2="SourceGraphic" operator="arithmetic" k1="1"/>
</filter>`;

export const shadeShapes = (...shapes) => `<g filter="url(#shading)">${shapes.join('')}</g>`;
