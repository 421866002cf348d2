import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';

/** A position in the plot area: `x` in points from its left edge, `level` from 0 (bottom) to 1 (top). */
interface PlotPoint {
  x: number;
  level: number;
  followsGap: boolean;
}

interface ChartLineProps {
  points: readonly PlotPoint[];
  width: number;
  height: number;
  color: string;
  showsAllDots: boolean;
}

/** Room above and below the plot area, so that a dot on either edge is not clipped. */
const VERTICAL_PADDING = 10;

/** Only existing points are passed to the library, because it interpolates values for missing ones. */
export function ChartLine({ points, width, height, color, showsAllDots }: ChartLineProps): ReactNode {
  const [firstPoint] = points;
  if (!firstPoint) return null;

  const data = points.map((point, index): lineDataItem => {
    const nextPoint = points[index + 1];
    const isIsolated = (index === 0 || point.followsGap) && (nextPoint?.followsGap ?? true);
    return {
      value: point.level * height + VERTICAL_PADDING,
      spacing: nextPoint ? nextPoint.x - point.x : 0,
      hideDataPoint: !showsAllDots && !isIsolated,
    };
  });
  const gapSegments = points.flatMap((point, index) =>
    index > 0 && point.followsGap ? [{ startIndex: index - 1, endIndex: index, color: 'transparent' }] : [],
  );

  return (
    <View style={styles.line}>
      <LineChart
        data={data}
        lineSegments={gapSegments.length > 0 ? gapSegments : undefined}
        width={width}
        height={height + VERTICAL_PADDING}
        maxValue={height + VERTICAL_PADDING}
        // The library's plot area starts one point above the end of its extra height.
        yAxisExtraHeight={VERTICAL_PADDING + 1}
        yAxisThickness={0}
        initialSpacing={firstPoint.x}
        endSpacing={width - (points.at(-1)?.x ?? 0)}
        color={color}
        dataPointsColor={color}
        dataPointsRadius={3.5}
        thickness={2.5}
        strokeLinecap="round"
        yAxisLabelWidth={0}
        xAxisLabelsHeight={0}
        hideAxesAndRules
        hideYAxisText
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: -VERTICAL_PADDING,
    left: 0,
    right: 0,
    bottom: -VERTICAL_PADDING,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
