import type { ColorRole } from '@quiltday/core/appearance/palette';
import { addDays, countDays, countDaysBetween, type Day, type DayRange } from '@quiltday/core/calendar/day';
import { formatDay } from '@quiltday/core/text/formatDate';
import { formatNumber } from '@quiltday/core/text/formatNumber';
import type { TrendPoint } from '@quiltday/core/trends/trendSeries';
import type { ValueAxis } from '@quiltday/core/trends/valueAxis';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { Row } from '../Layout';
import { Text } from '../Text';
import { ChartLine } from './ChartLine';

interface ChartSeries {
  points: readonly TrendPoint[];
  color: ColorRole;
}

interface TimeChartProps {
  /** Read by screen readers in place of the drawing. */
  summary: string;
  range: DayRange;
  axis: ValueAxis;
  series: readonly ChartSeries[];
  height?: number;
  /** Drawn as bands behind the lines. */
  shadedRanges?: readonly DayRange[];
  /** Drawn as bars along the bottom edge. */
  markedRanges?: readonly DayRange[];
}

const MAX_DAYS_WITH_DAY_LABELS = 180;
const HORIZONTAL_INSET = 4;
const MARK_HEIGHT = 6;
const AXIS_WIDTH = 34;
const LABEL_MAX_SCALE = 1.15;

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text preset="small" color="muted" maxScale={text.length > 4 ? 1 : LABEL_MAX_SCALE}>
      {text}
    </Text>
  );
}

export function TimeChart({
  summary,
  range,
  axis,
  series,
  height = 150,
  shadedRanges = [],
  markedRanges = [],
}: TimeChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const dayCount = countDays(range);
  const dayWidth = (width - 2 * HORIZONTAL_INSET) / dayCount;
  const labelledDays = new Set([range.start, addDays(range.start, Math.floor(dayCount / 2)), range.end]);

  const getLeftEdge = (date: Day): number =>
    HORIZONTAL_INSET + Math.min(dayCount, Math.max(0, countDaysBetween(range.start, date))) * dayWidth;
  const buildBandsPath = (ranges: readonly DayRange[], top: number): string =>
    ranges
      .map(
        ({ start, end }) => `M${getLeftEdge(start)} ${top}V${height}H${getLeftEdge(addDays(end, 1))}V${top}Z`,
      )
      .join('');

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Row gap="none">
        <View style={[styles.valueLabels, { height: height + 16 }]}>
          {[axis.max, (axis.min + axis.max) / 2, axis.min].map((value) => (
            <AxisLabel key={value} text={formatNumber(value)} />
          ))}
        </View>
        <View
          style={[styles.plot, { height }]}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <>
              <Svg width={width} height={height}>
                <Path d={buildBandsPath(shadedRanges, 0)} fill={colors.soft} />
                <Path d={buildBandsPath(markedRanges, height - MARK_HEIGHT)} fill={colors.danger} />
                <Path
                  d={[0.5, height / 2, height - 0.5].map((y) => `M0 ${y}H${width}`).join('')}
                  stroke={colors.line}
                />
              </Svg>
              {series.map(({ points, color }) => (
                <ChartLine
                  key={color}
                  points={points.map(({ date, value, followsGap }) => ({
                    x: getLeftEdge(date) + dayWidth / 2,
                    level: (value - axis.min) / (axis.max - axis.min),
                    followsGap,
                  }))}
                  width={width}
                  height={height}
                  color={colors[color]}
                />
              ))}
            </>
          )}
        </View>
      </Row>
      <Row spread gap="none" style={styles.dayLabels}>
        {[...labelledDays].map((date) => (
          <AxisLabel
            key={date}
            text={formatDay(date, dayCount > MAX_DAYS_WITH_DAY_LABELS ? 'shortMonthYear' : 'short')}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: 4 },
  valueLabels: {
    minWidth: AXIS_WIDTH,
    paddingRight: 6,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1 },
  dayLabels: { marginLeft: AXIS_WIDTH },
});
