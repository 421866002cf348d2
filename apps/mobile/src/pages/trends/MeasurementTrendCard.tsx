import type { DayRange } from '@quiltday/core/calendar/day';
import { formatReading, type MeasurementType } from '@quiltday/core/measurements/measurement';
import { describeTrendCoverage, describeTrendMean } from '@quiltday/core/trends/describeTrend';
import { fitValueAxis, RATING_AXIS } from '@quiltday/core/trends/valueAxis';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { TimeChart } from '../../components/chart/TimeChart';
import { RadioChips } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Caption, Heading } from '../../components/Text';
import { useMeasurementTypes } from '../../hooks/measurements';
import { useMeasurementTrend, type MeasurementTrend } from '../../hooks/trends';

function MeasurementCharts({ type, series, secondSeries, painSeries }: MeasurementTrend): ReactNode {
  if (series.mean === null) return <Caption>{describeTrendMean(type.name, series)}.</Caption>;
  const headline = `${type.name} averaged ${formatReading({ value: series.mean, value2: secondSeries.mean }, type.unit, 1)}`;
  const painSummary = `${describeTrendMean('Pain', painSeries)}. ${describeTrendCoverage(painSeries)}`;
  return (
    <>
      <Column gap="none">
        <Heading level={3} preset="headline">
          {headline}
        </Heading>
        <Caption>{describeTrendCoverage(series)}</Caption>
      </Column>
      <TimeChart
        summary={`Chart. ${headline}.`}
        range={series.range}
        height={90}
        axis={fitValueAxis([...series.points, ...secondSeries.points].map(({ value }) => value))}
        series={[
          { points: series.points, color: 'good' },
          { points: secondSeries.points, color: 'muted' },
        ]}
      />
      <Caption>{painSummary}</Caption>
      <TimeChart
        summary={`Chart of pain on the same days. ${painSummary}`}
        range={series.range}
        height={60}
        axis={RATING_AXIS}
        series={[{ points: painSeries.points, color: 'accent' }]}
      />
    </>
  );
}

function SelectedMeasurement({ type, range }: { type: MeasurementType; range: DayRange }): ReactNode {
  const query = useMeasurementTrend(type, range);
  return <QueryView query={query}>{(trend) => <MeasurementCharts {...trend} />}</QueryView>;
}

export function MeasurementTrendCard({ range }: { range: DayRange }): ReactNode {
  const types = useMeasurementTypes().data ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const selectedType = types.find(({ id }) => id === selectedId) ?? types[0];
  if (!selectedType) return null;
  return (
    <Card title="Measurements beside pain">
      {types.length > 1 && (
        <RadioChips
          label="Measurement"
          choices={types.map(({ id, name }) => ({ value: id, label: name }))}
          value={selectedType.id}
          onChange={setSelectedId}
        />
      )}
      <SelectedMeasurement type={selectedType} range={range} />
    </Card>
  );
}
