import { MAX_STOP_REASON_LENGTH, type Medication } from '@quiltday/core/medications/medication';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useStopMedication } from '../../hooks/medications';

export function StopSheet({
  medication,
  hasPlannedChanges,
  onClose,
}: {
  medication: Medication;
  hasPlannedChanges: boolean;
  onClose: () => void;
}): ReactNode {
  const [reason, setReason] = useState('');
  const stop = useStopMedication(onClose);
  return (
    <Sheet
      title={`Stop ${medication.name}?`}
      hasInput={reason !== ''}
      hasFailed={stop.hasFailed}
      onClose={onClose}
    >
      <Text>Its reminders end now. Its history is kept, and you can restart it at any time.</Text>
      {hasPlannedChanges && <Notice tone="caution" text="Its planned dose changes will be removed." />}
      <Notice text="Some medicines need to be reduced slowly. Check with your prescriber before you stop one." />
      <TextField
        label="Reason (optional)"
        maxLength={MAX_STOP_REASON_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
      <Button label="Stop" isBusy={stop.isPending} onPress={() => stop.run(medication.id, reason)} />
    </Sheet>
  );
}
