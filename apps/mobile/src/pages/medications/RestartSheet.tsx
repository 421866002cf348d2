import { toWallClock } from '@quiltday/core/calendar/wallClock';
import { suggestRestartDate } from '@quiltday/core/medications/courseChanges';
import { describeCourse } from '@quiltday/core/medications/describeMedication';
import type { MedicationOverview } from '@quiltday/core/medications/medicationOverview';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useRestartMedication } from '../../hooks/medications';

export function RestartSheet({
  medication,
  onClose,
}: {
  medication: MedicationOverview;
  onClose: () => void;
}): ReactNode {
  const currentDate = toWallClock(useRuntime().clock.getTime()).date;
  const [startDate, setStartDate] = useState(suggestRestartDate(medication.course, currentDate));
  const restart = useRestartMedication(onClose);
  return (
    <Sheet title={`Restart ${medication.name}?`} hasFailed={restart.hasFailed} onClose={onClose}>
      <Text>{describeCourse(medication.course)}. You can edit this afterwards.</Text>
      <DateTimeField
        mode="date"
        label="First day"
        value={startDate}
        minDate={currentDate}
        onChange={setStartDate}
      />
      <Button
        label="Restart"
        isBusy={restart.isPending}
        onPress={() => restart.run(medication.id, startDate)}
      />
    </Sheet>
  );
}
