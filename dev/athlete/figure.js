import { drawLimb, movePoint, shadeShapes } from './shapes';

const SKIN_COLOR = '#dba07a';
const FAR_SKIN_COLOR = '#c08a68';
const SHORTS_COLOR = '#30343f';
const FAR_SHORTS_COLOR = '#22252e';
const SHOE_COLOR = '#eeeeee';
const HAIR_COLOR = '#33221a';
const DEFAULT_SHIRT_COLOR = '#c8372d';

const SEGMENT_LENGTHS = { torso: 125, head: 46, upperArm: 62, forearm: 56, thigh: 108, shin: 118 };
const FAR_LEG_OFFSET = { x: 6, y: -7 };

/**
 * A side-on figure that faces right when upright. Directions are in degrees, counterclockwise from
 * the positive x axis.
 *
 * @typedef {object} Posture
 * @property {{ x: number, y: number }} hip
 * @property {number} torsoDeg
 * @property {number} thighDeg
 * @property {number} shinDeg
 * @property {number} neckFlexionDeg How far the head bends towards the chest.
 */

/** @param {Posture} posture */
export function getJoints({ hip, torsoDeg, thighDeg, shinDeg, neckFlexionDeg }) {
  const shoulder = movePoint(hip, torsoDeg, SEGMENT_LENGTHS.torso);
  const elbow = movePoint(shoulder, torsoDeg - 130, SEGMENT_LENGTHS.upperArm);
  const knee = movePoint(hip, thighDeg, SEGMENT_LENGTHS.thigh);
  return {
    head: movePoint(shoulder, torsoDeg - neckFlexionDeg, SEGMENT_LENGTHS.head),
    shoulder,
    elbow,
    wrist: movePoint(elbow, torsoDeg + 15, SEGMENT_LENGTHS.forearm),
    hip,
    knee,
    ankle: movePoint(knee, shinDeg, SEGMENT_LENGTHS.shin),
  };
}

function drawLeg(posture, skinColor, shortsColor) {
  const { hip, knee, ankle } = getJoints(posture);
  const heel = movePoint(ankle, -90, 4);
  return shadeShapes(
    drawLimb(hip, knee, 23, 15, skinColor),
    drawLimb(knee, ankle, 15, 8, skinColor),
    drawLimb(hip, movePoint(hip, posture.thighDeg, 68), 27, 21, shortsColor),
    drawLimb(heel, movePoint(heel, -8, 36), 11, 6, SHOE_COLOR),
  );
}

function drawHead({ x, y }, directionDeg) {
  return shadeShapes(`<g transform="translate(${x},${y}) rotate(${90 - directionDeg})">
    <ellipse rx="20" ry="25" fill="${SKIN_COLOR}"/>
    <path d="M18,-4 L26,6 L18,9Z" fill="${SKIN_COLOR}"/>
    <path d="M17,-14 Q0,-36 -20,-16 Q-26,4 -14,16 L-6,-2 Q4,-14 17,-14" fill="${HAIR_COLOR}"/>
    <ellipse cx="-3" cy="2" rx="4" ry="6" fill="${FAR_SKIN_COLOR}"/>
    <circle cx="13" cy="-4" r="2.2" fill="${HAIR_COLOR}"/>
    <path d="M11,15 L17,14" stroke="#883333" stroke-width="2"/>
  </g>`);
}

function drawArm({ shoulder, elbow, wrist }, shirtColor) {
  const sleeveEnd = { x: 0.6 * shoulder.x + 0.4 * elbow.x, y: 0.6 * shoulder.y + 0.4 * elbow.y };
  const fingertips = { x: 1.2 * wrist.x - 0.2 * elbow.x, y: 1.2 * wrist.y - 0.2 * elbow.y };
  return shadeShapes(
    drawLimb(shoulder, elbow, 13, 10, SKIN_COLOR),
    drawLimb(shoulder, sleeveEnd, 16, 14, shirtColor),
    drawLimb(elbow, wrist, 10, 7, SKIN_COLOR),
    drawLimb(wrist, fingertips, 8, 6, SKIN_COLOR),
  );
}

/** Returns the SVG elements of a figure, back to front. */
export function drawFigure(posture, shirtColor = DEFAULT_SHIRT_COLOR) {
  const joints = getJoints(posture);
  const { hip, shoulder, head } = joints;
  const headDeg = posture.torsoDeg - posture.neckFlexionDeg;
  const farHip = { x: hip.x + FAR_LEG_OFFSET.x, y: hip.y + FAR_LEG_OFFSET.y };
  return [
    drawLeg(
      { ...posture, hip: farHip, thighDeg: posture.thighDeg + 5 },
      FAR_SKIN_COLOR,
      FAR_SHORTS_COLOR,
    ),
    shadeShapes(
      drawLimb(shoulder, movePoint(shoulder, headDeg, 22), 11, 10, SKIN_COLOR),
      drawLimb(hip, shoulder, 25, 27, shirtColor),
    ),
    drawHead(head, headDeg),
    drawLeg(posture, SKIN_COLOR, SHORTS_COLOR),
    drawArm(joints, shirtColor),
  ].join('');
}
