import type { SignalRow } from '@quiltday/core/signals/signalPanel';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { RadioChips } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { HealthNoticeView } from '../../components/settings/HealthConnection';
import { Caption } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useSignalPanel } from '../../hooks/signals';

function SignalRowView({ row }: { row: SignalRow }): ReactNode {
  const isFlagged = row.status === (row.field === 'hrvMs' ? 'low' : 'high');
  return (
    <Column gap="none" accessible>
      <ValueRow label={row.label} value={row.valueText ?? ''} />
      <Row spread wrap gap="xs">
        <Caption>{row.baselineText}</Caption>
        <Caption color={isFlagged ? 'caution' : 'muted'}>{row.statusText}</Caption>
      </Row>
    </Column>
  );
}

export function BodySignalsCard(): ReactNode {
  const query = useSignalPanel();
  const [selectedDate, setSelectedDate] = useState<string>();
  return (
    <QueryView query={query} isOptional>
      {({ days, notice }) => {
        const day = days.find(({ date }) => date === selectedDate) ?? days[0];
        return (
          <Card title={day?.title ?? 'Body signals'}>
            {day?.rows.map((row) => (
              <SignalRowView key={row.field} row={row} />
            ))}
            {days.length > 1 && (
              <RadioChips
                label="Day"
                choices={days.map(({ date, label }) => ({ value: date, label }))}
                value={day?.date}
                onChange={setSelectedDate}
              />
            )}
            {notice && <HealthNoticeView notice={notice} />}
          </Card>
        );
      }}
    </QueryView>
  );
}
