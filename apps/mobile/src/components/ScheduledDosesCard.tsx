import { getDoseLogFormValues } from '@quiltday/core/medications/doseLogForm';
import type { DoseRow } from '@quiltday/core/medications/doseRows';
import type { DoseStatus } from '@quiltday/core/medications/medication';
import { formatTime } from '@quiltday/core/text/formatDate';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useRuntime } from '../contexts/RuntimeContext';
import { useCorrectDose, useLogDose } from '../hooks/medications';
import { useHaptics } from '../hooks/useHaptics';
import { Button } from './Button';
import { ListCard } from './Card';
import { CorrectDoseSheet } from './DoseLogSheet';
import { ActionRow, LinkRow } from './ListRow';

const ScheduledDoseRow = memo(function ScheduledDoseRow({ row }: { row: DoseRow }): ReactNode {
  const { clock } = useRuntime();
  const correctDose = useCorrectDose();
  const playHaptic = useHaptics();
  const [isCorrecting, setIsCorrecting] = useState(false);
  // A toast would cover the buttons of the next dose, so the row itself confirms and corrects the tap.
  const logDose = useLogDose((change) =>
    AccessibilityInfo.announceForAccessibility(`${row.medicationName} marked as ${change.after?.status}.`),
  );
  const title = `${row.medicationName} ${row.dose}`.trim();
  const time = formatTime(row.time);

  function saveStatus(status: DoseStatus): void {
    playHaptic();
    // A dose of an earlier day is recorded at its scheduled time rather than now.
    if (row.state === 'notRecorded')
      correctDose.run(row, { ...getDoseLogFormValues(row, clock.getTime()), status });
    else logDose.run(row, status);
  }

  if (row.log) {
    return (
      <View style={styles.loggedRow}>
        <LinkRow
          icon={row.state === 'taken' ? CircleCheck : CircleMinus}
          trailingIcon={Pencil}
          title={title}
          detail={row.kind === 'scheduled' ? `${time} dose · ${row.stateText}` : row.stateText}
          onPress={() => setIsCorrecting(true)}
        />
        {isCorrecting && <CorrectDoseSheet row={row} onClose={() => setIsCorrecting(false)} />}
      </View>
    );
  }
  return (
    <ActionRow title={title} detail={row.state === 'due' ? `Due at ${time}` : `${time} · ${row.stateText}`}>
      <Button
        variant="text"
        label="Skip"
        accessibleName={`Skip: ${row.medicationName} at ${time}`}
        onPress={() => saveStatus('skipped')}
      />
      <Button
        variant="soft"
        label="Taken"
        accessibleName={`Taken: ${row.medicationName} at ${time}`}
        onPress={() => saveStatus('taken')}
      />
    </ActionRow>
  );
});

export function ScheduledDosesCard({ title, rows }: { title: string; rows: readonly DoseRow[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <ListCard title={title}>
      {rows.map((row) => (
        <ScheduledDoseRow key={row.key} row={row} />
      ))}
    </ListCard>
  );
}

// A logged row keeps the height of one with buttons, so the doses below it do not move.
const styles = StyleSheet.create({ loggedRow: { minHeight: 72, justifyContent: 'center' } });
