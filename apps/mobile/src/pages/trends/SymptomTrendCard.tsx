import { RATING_LABELS, type RatingField } from '@quiltday/core/diary/ratings';
import { describeFlareTotal } from '@quiltday/core/insights/flares/describeFlare';
import { getFlareRange } from '@quiltday/core/insights/flares/flare';
import { describeTrendCoverage, describeTrendMean } from '@quiltday/core/trends/describeTrend';
import { RATING_AXIS } from '@quiltday/core/trends/valueAxis';
import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { LegendItem } from '../../components/chart/LegendItem';
import { TimeChart } from '../../components/chart/TimeChart';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { RatingFieldChips } from '../../components/RatingFieldChips';
import { Caption, Heading } from '../../components/Text';
import { useSettings } from '../../contexts/SettingsContext';
import { useCanUse } from '../../contexts/SubscriptionContext';
import { useFlaresInRange, usePeriodRuns, type SymptomTrend } from '../../hooks/trends';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

interface SymptomTrendCardProps {
  trend: SymptomTrend;
  selectedField: RatingField;
  onSelectField: (field: RatingField) => void;
}

export function SymptomTrendCard({
  trend: { field, series },
  selectedField,
  onSelectField,
}: SymptomTrendCardProps): ReactNode {
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const canUseOverlay = useCanUse('cycleOverlay');
  const isOverlayOn = useSettings().cycleOverlayOn && canUseOverlay;
  const { range, points, bucketDayCount } = series;
  const today = range.end;
  const flares = useFlaresInRange(range, today).data;
  const periodRuns = usePeriodRuns(range, isOverlayOn).data;
  const headline = describeTrendMean(RATING_LABELS[field], series);
  const coverage = describeTrendCoverage(series);

  return (
    <Card>
      <RatingFieldChips value={selectedField} onChange={onSelectField} />
      <Column gap="none">
        <Heading preset="headline">{headline}</Heading>
        <Caption>
          {coverage} {flares && describeFlareTotal(flares, today)}
        </Caption>
      </Column>
      <TimeChart
        summary={`Chart. ${headline}. ${coverage}`}
        range={range}
        axis={RATING_AXIS}
        series={[{ points, color: 'accent' }]}
        shadedRanges={flares?.map((flare) => getFlareRange(flare, today))}
        markedRanges={periodRuns}
      />
      {bucketDayCount > 1 && <Caption>Each point is the average of {bucketDayCount} days.</Caption>}
      {field === 'sleepQuality' && <Caption>For sleep, higher is better.</Caption>}
      <Row spread wrap>
        <Row wrap gap="md">
          {flares && flares.length > 0 && <LegendItem shape="band" color="soft" label="Flare" />}
          {isOverlayOn && <LegendItem shape="line" color="danger" label="Period" />}
        </Row>
        {canUseOverlay ? (
          <Chip
            role="checkbox"
            label="Cycle overlay"
            icon={Droplet}
            isSelected={isOverlayOn}
            onPress={() => updateSettings.run({ cycleOverlayOn: !isOverlayOn })}
          />
        ) : (
          <Chip
            label="Cycle overlay"
            accessibleName="Cycle overlay, locked"
            icon={Lock}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </Row>
      {isOverlayOn && periodRuns?.length === 0 && (
        <Caption>None of these days has the Period tag. You can add it under Add detail.</Caption>
      )}
    </Card>
  );
}
