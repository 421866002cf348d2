import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Circle } from 'react-native-svg';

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
}

/** Room above and below the plot area, so that a line or dot on either edge is not clipped. */
const VERTICAL_PADDING = 10;
const DOT_RADIUS = 3.5;

/** With more points than this, only a point that no line touches gets a dot. */
const MAX_DOT_COUNT = 14;

export function ChartLine({ points, width, height, color }: ChartLineProps): ReactNode {
  const [firstPoint] = points;
  if (!firstPoint) return null;

  // Only existing points are passed to the library, because it interpolates values for missing ones.
  const data = points.map((point, index) => ({
    value: point.level * height + VERTICAL_PADDING,
    spacing: (points[index + 1] ?? point).x - point.x,
  }));
  const gapSegments = points.flatMap((point, index) =>
    index > 0 && point.followsGap ? [{ startIndex: index - 1, endIndex: index, color: 'transparent' }] : [],
  );
  const isLinkedToPrevious = (index: number): boolean => index > 0 && points[index]?.followsGap === false;
  const dots = points.filter(
    (_, index) =>
      points.length <= MAX_DOT_COUNT || !(isLinkedToPrevious(index) || isLinkedToPrevious(index + 1)),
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
        thickness={2.5}
        strokeLinecap="round"
        yAxisLabelWidth={0}
        xAxisLabelsHeight={0}
        hideAxesAndRules
        hideDataPoints
        hideYAxisText
        disableScroll
      />
      {/* The library's own dots are touch responders, which a static chart does not need. */}
      <Svg width={width} height={height + 2 * VERTICAL_PADDING} style={StyleSheet.absoluteFill}>
        {dots.map(({ x, level }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={VERTICAL_PADDING + (1 - level) * height}
            r={DOT_RADIUS}
            fill={color}
          />
        ))}
      </Svg>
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
