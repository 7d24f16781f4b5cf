import { memo } from 'react';
import { CurveType, LineChart } from 'react-native-gifted-charts';

import { getAxisProps } from './chartAxis';

/** Joins the points that have a value, and passes over those whose value is null. */
export const LinePlot = memo(function LinePlot({ points, width, color }) {
  const slotWidth = width / points.length;
  const slotIndexes = [...points.keys()].filter((index) => points[index].value !== null);
  const data = slotIndexes.map((slotIndex, index) => ({
    value: points[slotIndex].value,
    dataPointColor: points[slotIndex].color ?? color,
    spacing: ((slotIndexes[index + 1] ?? points.length) - slotIndex) * slotWidth,
  }));
  return (
    <LineChart
      {...getAxisProps(points, width)}
      data={data}
      initialSpacing={((slotIndexes[0] ?? 0) + 0.5) * slotWidth}
      color={color}
      thickness={2}
      dataPointsRadius={3}
      curved
      // Unlike the default cubic curve, this one never overshoots a point.
      curveType={CurveType.QUADRATIC}
    />
  );
});
