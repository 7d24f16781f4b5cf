import { Circle, G, Path, Svg, Text } from 'react-native-svg';

import { colors, fontFamilies } from '../../config/theme';
import { Column, HeroCard } from '../ui';

const HIP = { cx: 158, cy: 186 };
const LEG_JOINTS = [HIP, { cx: 212, cy: 128 }, { cx: 254, cy: 189 }];
const ARM_JOINTS = [
  { cx: 158, cy: 112 },
  { cx: 190, cy: 132 },
];

// Degrees from upright, from lying to the top of the rep.
const INTERMEDIATE_POSES = [
  { angleDeg: -88, opacity: 0.07 },
  { angleDeg: -64, opacity: 0.13 },
  { angleDeg: -40, opacity: 0.24 },
];
const TOP_ANGLE_DEG = -14;

const VIEWFINDER_PATH =
  'M14 48V30q0-12 12-12h18M276 18h18q12 0 12 12v18M306 196v18q0 12-12 12h-18M44 226H26q-12 0-12-12v-18';

const rotateAboutHip = (angleDeg) => `rotate(${angleDeg} ${HIP.cx} ${HIP.cy})`;

function UpperBody({ angleDeg, opacity }) {
  return (
    <G transform={rotateAboutHip(angleDeg)} opacity={opacity} stroke={colors.text}>
      <Path d="M158 186Q149 148 158 112" strokeWidth={26} />
      <Path d="M158 112L190 132L186 100" strokeWidth={13} />
      <Circle cx={164} cy={76} r={17} fill={colors.text} stroke="none" />
    </G>
  );
}

const renderJoint = (joint) => <Circle key={joint.cx} r={4.5} fill={colors.flame} {...joint} />;

/** A sit-up as the camera sees it. It fills the free height of its parent. */
export function SitUpIllustration() {
  return (
    <HeroCard aria-hidden flexGrow={1} minHeight={140} maxHeight={340}>
      <Column position="absolute" top="$sm" right="$sm" bottom="$sm" left="$sm">
        <Svg width="100%" height="100%" viewBox="0 0 320 244">
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={VIEWFINDER_PATH} stroke={colors.borderSelected} strokeWidth={2} />
            <Path d="M30 204H290" stroke={colors.borderStrong} strokeWidth={5} />
            {INTERMEDIATE_POSES.map((pose) => (
              <UpperBody key={pose.angleDeg} {...pose} />
            ))}
            <UpperBody angleDeg={TOP_ANGLE_DEG} opacity={1} />
            <Path d="M158 186L212 128" stroke={colors.text} strokeWidth={24} />
            <Path d="M213 127L254 190H272" stroke={colors.text} strokeWidth={18} />
            <Path d="M158 186L212 128L254 189" stroke={colors.flame} strokeWidth={2.5} />
            {LEG_JOINTS.map(renderJoint)}
            <G transform={rotateAboutHip(TOP_ANGLE_DEG)}>
              <Path d="M158 186V112L190 132" stroke={colors.flame} strokeWidth={2.5} />
              {ARM_JOINTS.map(renderJoint)}
            </G>
          </G>
          <Text
            x={282}
            y={82}
            textAnchor="end"
            fill={colors.text}
            fontFamily={fontFamilies.bold}
            fontSize={56}
          >
            12
          </Text>
        </Svg>
      </Column>
    </HeroCard>
  );
}
