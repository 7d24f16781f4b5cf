import clamp from 'lodash/clamp';
import { Circle, Line, Svg } from 'react-native-svg';

import { colors } from '../../config/theme';
import { isCountedRep } from '../../domain/sessions/session';
import { Column, LogoMark } from '../ui';

const MAX_RAY_COUNT = 90;
const INNER_RADIUS = 52;
const OUTER_RADIUS = 96;
const MIN_RAY_LENGTH = 12;
const DEEPEST_ANGLE_DEG = 35;
const DEFAULT_ANGLE_DEG = 50;

function getRayRadius({ minAngleDeg }) {
  const radius = OUTER_RADIUS - ((minAngleDeg ?? DEFAULT_ANGLE_DEG) - DEEPEST_ANGLE_DEG);
  return clamp(radius, INNER_RADIUS + MIN_RAY_LENGTH, OUTER_RADIUS);
}

/** A ray for each counted rep, clockwise around the logo. A deeper rep draws a longer ray. */
export function RepBurst({ reps, size }) {
  const countedReps = reps.filter(isCountedRep);
  const stride = Math.ceil(countedReps.length / MAX_RAY_COUNT);
  const drawnReps = countedReps.filter((_rep, index) => index % stride === 0);
  const strokeWidth = clamp(160 / drawnReps.length, 2, 7);
  return (
    <Column alignItems="center" justifyContent="center">
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={OUTER_RADIUS} fill="none" stroke={colors.border} />
        <Circle r={INNER_RADIUS - 10} fill={colors.fill} />
        {drawnReps.map((rep, index) => (
          <Line
            key={index}
            y1={-INNER_RADIUS}
            y2={-getRayRadius(rep)}
            transform={`rotate(${(index / drawnReps.length) * 360})`}
            stroke={colors.flame}
            strokeOpacity={0.4 + (0.6 * (index + 1)) / drawnReps.length}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Column position="absolute">
        <LogoMark size={size * 0.28} />
      </Column>
    </Column>
  );
}
