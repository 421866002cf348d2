import {
  describeOutlookAge,
  describeOutlookDay,
  describeRoughestDay,
  type ReadyOutlook,
} from '@quiltday/core/pressure/outlook';
import { describeLocation } from '@quiltday/core/pressure/savedLocation';
import { formatDay } from '@quiltday/core/text/formatDate';
import { formatNumber } from '@quiltday/core/text/formatNumber';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { Column, Fill, Row } from '../../components/Layout';
import { ActionRow } from '../../components/ListRow';
import { Caption, Heading, Text } from '../../components/Text';
import { WeatherCredit } from '../../components/WeatherCredit';
import { useTheme } from '../../contexts/ThemeContext';
import { usePressureOutlook, usePressureRefresh } from '../../hooks/pressure';

const CELL_MAX_SCALE = 1.3;

function OutlookCard({ outlook }: { outlook: ReadyOutlook }): ReactNode {
  const { colors } = useTheme();
  const { isStale, days, roughestDay, location } = outlook;
  const textColor = isStale ? 'muted' : 'ink';
  const highlight = isStale
    ? { borderColor: colors.muted }
    : { borderColor: colors.accent, backgroundColor: colors.soft };
  return (
    <Card role="group" aria-label="Pressure outlook" style={styles.card}>
      <Column gap="none">
        <Heading color={textColor}>{describeRoughestDay(outlook)}</Heading>
        <Caption>
          Air pressure · {describeLocation(location)} · {describeOutlookAge(outlook)}
          {isStale && ', so it may be out of date'}
        </Caption>
      </Column>
      <Row gap="none" style={styles.days}>
        {days.map((day) => (
          <Fill
            key={day.date}
            accessible
            role="img"
            aria-label={describeOutlookDay(outlook, day)}
            style={[styles.day, day.date === roughestDay.date && highlight]}
          >
            <Text preset="caption" color={textColor} maxScale={CELL_MAX_SCALE}>
              {formatDay(day.date, 'shortWeekday')}
            </Text>
            <Text preset="strong" color={textColor} maxScale={CELL_MAX_SCALE}>
              {formatNumber(day.swingHpa)}
            </Text>
            <Text preset="small" color="muted">
              hPa
            </Text>
          </Fill>
        ))}
      </Row>
      <WeatherCredit />
    </Card>
  );
}

export function PressureStrip(): ReactNode {
  const outlook = usePressureOutlook().data;
  const refresh = usePressureRefresh(outlook?.kind);
  if (!outlook || outlook.kind === 'noLocation') return null;
  if (outlook.kind === 'ready') return <OutlookCard outlook={outlook} />;
  return (
    <ListCard>
      <ActionRow
        title="Pressure outlook"
        detail={refresh.isFetching ? 'Getting the forecast…' : 'We could not get the forecast just now.'}
      >
        <Button
          variant="soft"
          label="Retry"
          isBusy={refresh.isFetching}
          onPress={() => void refresh.refetch()}
        />
      </ActionRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  days: { marginTop: 10 },
  day: {
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: 14,
    borderColor: 'transparent',
  },
});
