import times from 'lodash/times';
import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { colors } from '../../config/theme';
import { MAX_TEST_SECONDS } from '../../domain/workouts/workout';
import { Column, Text } from '../ui';

const DIAL_STYLE = { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' };

const TICKS = times(MAX_TEST_SECONDS, (index) => {
  const second = index + 1;
  const progress = second / MAX_TEST_SECONDS;
  const isLast = second === MAX_TEST_SECONDS;
  return {
    y2: second % 5 === 0 ? 10 : 6,
    stroke: isLast ? colors.flame : colors.text,
    strokeWidth: isLast ? 3 : 1.4,
    strokeOpacity: 0.15 + 0.85 * progress,
    transform: `rotate(${360 * progress} 50 50)`,
  };
});

/** A stopwatch face around a figure. Its text has a fixed size, so that it stays inside the face. */
export function MinuteDial({ size, value = MAX_TEST_SECONDS, unit = 'sec' }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${value} ${unit}`}
      style={[DIAL_STYLE, { width: size, height: size }]}
    >
      <Column position="absolute" top={0} left={0}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {TICKS.map((tick) => (
            <Line key={tick.transform} x1={50} y1={2} x2={50} strokeLinecap="round" {...tick} />
          ))}
        </Svg>
      </Column>
      <Text
        variant="figure"
        fontSize={size * 0.3}
        lineHeight={size * 0.34}
        allowFontScaling={false}
      >
        {value}
      </Text>
      <Text variant="label" color="$textSecondary" allowFontScaling={false}>
        {unit}
      </Text>
    </View>
  );
}
