import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';

/** A position in the plot area: `x` in points from its left edge, `level` from 0 (bottom) to 1 (top). */
export interface PlotPoint {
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

/** The library draws its plot area this far below the top of its container. */
const LIBRARY_TOP_OFFSET = 10;

/** Only existing points are passed to the library, because it interpolates values for missing ones. */
export function ChartLine({ points, width, height, color, showsAllDots }: ChartLineProps): ReactNode {
  const [firstPoint] = points;
  if (!firstPoint) return null;

  const data = points.map((point, index): lineDataItem => {
    const nextPoint = points[index + 1];
    const isIsolated = (index === 0 || point.followsGap) && (nextPoint?.followsGap ?? true);
    return {
      value: point.level * height,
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
        height={height}
        maxValue={height}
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
    top: -LIBRARY_TOP_OFFSET,
    left: 0,
    right: 0,
    bottom: -LIBRARY_TOP_OFFSET,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
