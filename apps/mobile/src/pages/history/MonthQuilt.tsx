import { addDays, type Month } from '@quiltday/core/calendar/day';
import { DAYS_PER_WEEK, listMonthWeeks } from '@quiltday/core/calendar/month';
import type { DaySummary } from '@quiltday/core/diary/daySummary';
import type { RatingField } from '@quiltday/core/diary/ratings';
import { formatDay } from '@quiltday/core/text/formatDate';
import { useCalendars } from 'expo-localization';
import Bed from 'lucide-react-native/icons/bed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconText } from '../../components/IconText';
import { Column, Fill, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { DayPatch } from './DayPatch';

interface MonthQuiltProps {
  month: Month;
  field: RatingField;
  summaries: readonly DaySummary[];
}

const REFERENCE_SUNDAY = '2023-01-01';
const MONDAY = 1;

function Legend(): ReactNode {
  const { severityRamp } = useTheme();
  return (
    <Row aria-hidden spread wrap style={styles.legend}>
      <Row gap="xs">
        <Text preset="small" color="muted">
          Easier
        </Text>
        <Row gap="none">
          {severityRamp.map((color) => (
            <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
          ))}
        </Row>
        <Text preset="small" color="muted">
          Harder
        </Text>
      </Row>
      <IconText icon={Bed} iconColor="muted" color="muted" preset="small" text="Too unwell" />
    </Row>
  );
}

export function MonthQuilt({ month, field, summaries }: MonthQuiltProps): ReactNode {
  // expo-localization numbers weekdays from 1 (Sunday), and core from 0.
  const localeFirstWeekday = useCalendars()[0].firstWeekday;
  const firstWeekday = localeFirstWeekday === null ? MONDAY : localeFirstWeekday - 1;
  return (
    <Column gap="xs">
      <Row aria-hidden gap="xs">
        {Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) => (
          <Fill key={columnIndex}>
            <Text preset="small" color="muted" align="center">
              {formatDay(addDays(REFERENCE_SUNDAY, firstWeekday + columnIndex), 'narrowWeekday')}
            </Text>
          </Fill>
        ))}
      </Row>
      {listMonthWeeks(month, firstWeekday).map((week, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {week.map((date, columnIndex) => (
            <Fill key={columnIndex}>
              {date && (
                <DayPatch
                  date={date}
                  field={field}
                  summary={summaries.find((summary) => summary.date === date)}
                />
              )}
            </Fill>
          ))}
        </Row>
      ))}
      <Legend />
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: 8 },
  swatch: { width: 9, height: 12 },
});
