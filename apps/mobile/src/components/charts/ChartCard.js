import { useState } from 'react';
import { View } from 'react-native';

import { colors } from '../../config/theme';
import { Card, Column, Heading, Text } from '../ui';
import { BarPlot } from './BarPlot';
import { PLOT_HEIGHT, Y_AXIS_WIDTH } from './chartAxis';
import { LinePlot } from './LinePlot';
import { PointSelector } from './PointSelector';
import { XAxisLabels } from './XAxisLabels';

const PLOTS = { bar: BarPlot, line: LinePlot };
// Includes the plot's margins and the x axis. It is fixed, so nothing shifts once the width is known.
const FRAME_STYLE = { height: PLOT_HEIGHT + 36 };

/**
 * A chart under a `headline` figure and a text `summary`. A tap replaces both with a point's `valueText`
 * and `label`. `type` is 'bar' or 'line'. `points` are 1 to about 60 memoized
 * `{ value, valueText, label, axisLabel, color? }`, where a null `value` is not drawn.
 */
export function ChartCard({
  type = 'bar',
  title,
  headline,
  summary,
  points,
  color = colors.fillStrong,
  children,
}) {
  const [width, setWidth] = useState(0);
  // A point rather than an index, so that new `points` clear the selection.
  const [lastSelectedPoint, setLastSelectedPoint] = useState();

  const selectedIndex = points.indexOf(lastSelectedPoint);
  const { valueText, label } = points[selectedIndex] ?? { valueText: headline, label: summary };
  const slotWidth = width / points.length;
  const Plot = PLOTS[type];

  function handleLayout({ nativeEvent: { layout } }) {
    // A browser reports a width of 0 while another screen covers this one.
    if (layout.width > 0) setWidth(layout.width - Y_AXIS_WIDTH);
  }

  return (
    <Card role="group" aria-label={title}>
      <Column gap="$xxs">
        <Heading variant="label">{title}</Heading>
        <Text variant="title">{valueText}</Text>
        <Text variant="caption">{label}</Text>
      </Column>
      <View testID="chart-frame" style={FRAME_STYLE} onLayout={handleLayout}>
        {selectedIndex >= 0 && (
          <Column
            position="absolute"
            left={Y_AXIS_WIDTH + selectedIndex * slotWidth}
            width={slotWidth}
            height={PLOT_HEIGHT + 10}
            borderRadius="$sm"
            backgroundColor="$fillSelected"
          />
        )}
        {width > 0 && (
          <>
            <Column aria-hidden flex={1} justifyContent="space-between" pointerEvents="none">
              <Plot points={points} width={width} color={color} />
              <XAxisLabels points={points} width={width} />
            </Column>
            <PointSelector
              label={`${title} chart`}
              valueText={`${valueText}. ${label}`}
              pointCount={points.length}
              width={width}
              selectedIndex={selectedIndex}
              onSelect={(index) => setLastSelectedPoint(points[index])}
            />
          </>
        )}
      </View>
      {children}
    </Card>
  );
}
