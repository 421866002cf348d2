import { fromMinuteOfDay, toMinuteOfDay, type TimeOfDay } from '@quiltday/core/calendar/wallClock';
import { MAX_TIMES_PER_DAY } from '@quiltday/core/medications/schedule';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { IconButton } from '../../components/IconButton';
import { Fill, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';

interface DoseTimesFieldProps {
  times: readonly TimeOfDay[];
  error: string | undefined;
  onChange: (times: TimeOfDay[]) => void;
}

const SUGGESTED_GAP_MINUTES = 360;

export function DoseTimesField({ times, error, onChange }: DoseTimesFieldProps): ReactNode {
  const suggestedTime = fromMinuteOfDay(toMinuteOfDay(times.at(-1) ?? '02:00') + SUGGESTED_GAP_MINUTES);
  return (
    <>
      {times.map((time, index) => (
        <Row key={index} style={{ alignItems: 'flex-end' }}>
          <Fill>
            <DateTimeField
              mode="time"
              label={`Time ${index + 1}`}
              value={time}
              onChange={(value) =>
                onChange(times.map((other, otherIndex) => (otherIndex === index ? value : other)))
              }
            />
          </Fill>
          {times.length > 1 && (
            <IconButton
              label={`Remove time ${index + 1}`}
              icon={Trash}
              onPress={() => onChange(times.filter((_, otherIndex) => otherIndex !== index))}
            />
          )}
        </Row>
      ))}
      {error !== undefined && <Notice tone="danger" text={error} />}
      {times.length < MAX_TIMES_PER_DAY && (
        <Button
          variant="text"
          alignStart
          label="Add a time"
          icon={Plus}
          onPress={() => onChange([...times, suggestedTime])}
        />
      )}
    </>
  );
}
