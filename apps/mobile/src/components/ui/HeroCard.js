import { useId } from 'react';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { colors } from '../../config/theme';
import { Card, Column } from './Layout';

function Glow({ color }) {
  const gradientId = useId();
  return (
    <Column
      aria-hidden
      pointerEvents="none"
      position="absolute"
      zIndex={-1}
      top={0}
      right={0}
      bottom={0}
      left={0}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={100} cy={0} r={110} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={color} stopOpacity={0.34} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </Column>
  );
}

/** A large card, lit from its top right corner in `glowColor`. Null leaves it unlit. */
export function HeroCard({ glowColor = colors.flame, children, ...cardProps }) {
  return (
    <Card variant="hero" overflow="hidden" zIndex={0} {...cardProps}>
      {glowColor ? <Glow color={glowColor} /> : null}
      {children}
    </Card>
  );
}
