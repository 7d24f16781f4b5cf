import { memo } from 'react';
import { BarChart } from 'react-native-gifted-charts';

import { getAxisProps } from './chartAxis';

const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.64;
const BAR_RADIUS = 3;
// Without a pointerConfig the library wraps its bars in a Pressable, which takes keyboard focus.
const POINTER_CONFIG = {};

export const BarPlot = memo(function BarPlot({ points, width, color }) {
  const slotWidth = width / points.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const spacing = slotWidth - barWidth;
  // Replaces `initialSpacing`, which the library applies twice in a browser.
  const leadingGap = { value: 0, barWidth: spacing / 2, spacing: 0 };
  const bars = points.map((point) => ({
    value: point.value ?? 0,
    frontColor: point.color ?? color,
  }));
  return (
    <BarChart
      {...getAxisProps(points, width)}
      data={[leadingGap, ...bars]}
      barWidth={barWidth}
      spacing={spacing}
      initialSpacing={0}
      barBorderTopLeftRadius={BAR_RADIUS}
      barBorderTopRightRadius={BAR_RADIUS}
      pointerConfig={POINTER_CONFIG}
    />
  );
});
