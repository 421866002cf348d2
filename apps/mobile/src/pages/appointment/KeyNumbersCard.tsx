import {
  describeCoverage,
  describeHeadline,
  describeMedicationUse,
  describeMetric,
  describeRange,
  describeScore,
  type KeyNumber,
} from '@quiltday/core/report/describeSummary';
import type { PeriodSummary } from '@quiltday/core/report/periodSummary';
import { memo, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column, Divider, Fill, Row } from '../../components/Layout';
import { Caption, Heading, Text } from '../../components/Text';
import { TextListCard } from './TextListCard';

const TREND_COLORS = { better: 'good', worse: 'caution' } as const;

function KeyNumberView({ label, value, unit, basis, comparison, trend }: KeyNumber): ReactNode {
  return (
    <Fill accessible minWidth={140}>
      <Text preset="strong">{label}</Text>
      <Text preset="display">
        {value}
        <Text color="muted"> {unit}</Text>
      </Text>
      <Caption>{basis}</Caption>
      {comparison !== null && <Caption color={trend ? TREND_COLORS[trend] : 'muted'}>{comparison}</Caption>}
    </Fill>
  );
}

export const KeyNumbersCard = memo(function KeyNumbersCard({
  summary,
}: {
  summary: PeriodSummary;
}): ReactNode {
  const { range, metrics, scores, medications, patterns } = summary;
  const keyNumbers = [
    ...metrics.map(describeMetric),
    ...scores.map((score) => describeScore(score, range.end)),
  ];
  return (
    <>
      <Card>
        <Heading preset="headline">{describeHeadline(summary)}</Heading>
        <Caption>
          {describeRange(range)}. {describeCoverage(summary)}
        </Caption>
        <Divider />
        <Row wrap gap="lg" style={{ alignItems: 'flex-start' }}>
          {keyNumbers.map((keyNumber) => (
            <KeyNumberView key={keyNumber.label} {...keyNumber} />
          ))}
        </Row>
      </Card>
      {medications.length > 0 && (
        <Card title="Medications">
          {medications.map((medication, index) => (
            <Column key={index} gap="none" accessible>
              <Text preset="headline">
                {medication.name}
                {medication.isStopped && ' (stopped)'}
              </Text>
              <Text>{medication.course}</Text>
              <Caption>{describeMedicationUse(medication)}</Caption>
            </Column>
          ))}
        </Card>
      )}
      <TextListCard title="Top patterns" items={patterns.map(({ title }) => title)} />
    </>
  );
});
