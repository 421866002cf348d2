import type { RatingField } from '@quiltday/core/diary/ratings';
import { isTrendPeriodLocked, TREND_PERIODS, type TrendPeriod } from '@quiltday/core/trends/trendRange';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { toLockableChoice } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabScreen } from '../../components/TabScreen';
import { useToday } from '../../contexts/CurrentDayContext';
import { useTier } from '../../contexts/SubscriptionContext';
import { useSymptomTrend } from '../../hooks/trends';
import { BodySignalsCard } from './BodySignalsCard';
import { MeasurementTrendCard } from './MeasurementTrendCard';
import { ScoreTrendCards } from './ScoreTrendCards';
import { SymptomTrendCard } from './SymptomTrendCard';

const DEFAULT_PERIOD = '30d';

export function TrendsPage(): ReactNode {
  const navigation = useNavigation();
  const tier = useTier();
  const [field, setField] = useState<RatingField>('pain');
  const [chosenPeriod, setChosenPeriod] = useState<TrendPeriod>(DEFAULT_PERIOD);
  const period = isTrendPeriodLocked(tier, chosenPeriod) ? DEFAULT_PERIOD : chosenPeriod;
  const query = useSymptomTrend(field, period, useToday());

  const periodChoices = TREND_PERIODS.map((value) =>
    toLockableChoice(value, value, isTrendPeriodLocked(tier, value)),
  );
  const selectPeriod = (value: TrendPeriod): void =>
    isTrendPeriodLocked(tier, value) ? navigation.navigate('Paywall') : setChosenPeriod(value);

  return (
    <TabScreen title="Trends">
      <SegmentedControl label="Period" choices={periodChoices} value={period} onChange={selectPeriod} />
      <QueryView query={query}>
        {(trend) => (
          <>
            {trend.isDiaryEmpty ? (
              <Card>
                <EmptyState message="Your chart begins with your first check-in.">
                  <Button
                    label="Log today"
                    onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
                  />
                </EmptyState>
              </Card>
            ) : (
              <SymptomTrendCard trend={trend} selectedField={field} onSelectField={setField} />
            )}
            <BodySignalsCard />
            <ScoreTrendCards range={trend.series.range} />
            <MeasurementTrendCard range={trend.series.range} />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
