import type { DoseRow } from '@quiltday/core/medications/doseRows';
import type { DoseStatus } from '@quiltday/core/medications/medication';
import { formatTime } from '@quiltday/core/text/formatDate';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { CorrectDoseSheet } from '../../components/DoseLogSheet';
import { ActionRow, LinkRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { showToast } from '../../components/Toast';
import { useLogDose, useTodayDoses, useUndoDoseChange } from '../../hooks/medications';
import { useHaptics } from '../../hooks/useHaptics';
import { AsNeededDoseRow } from './AsNeededDoseRow';

const ScheduledDoseRow = memo(function ScheduledDoseRow({ row }: { row: DoseRow }): ReactNode {
  const playHaptic = useHaptics();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const undo = useUndoDoseChange();
  const logDose = useLogDose((change) =>
    showToast(`${row.medicationName} marked as ${change.after?.status}.`, {
      label: 'Undo',
      onPress: () => undo.run(change),
    }),
  );
  const title = `${row.medicationName} ${row.dose}`.trim();
  const time = formatTime(row.time);

  function saveStatus(status: DoseStatus): void {
    playHaptic();
    logDose.run(row, status);
  }

  if (row.log) {
    return (
      <>
        <LinkRow
          icon={row.state === 'taken' ? CircleCheck : CircleMinus}
          trailingIcon={Pencil}
          title={title}
          detail={row.kind === 'scheduled' ? `${time} dose · ${row.stateText}` : row.stateText}
          onPress={() => setIsCorrecting(true)}
        />
        {isCorrecting && <CorrectDoseSheet row={row} onClose={() => setIsCorrecting(false)} />}
      </>
    );
  }
  return (
    <ActionRow title={title} detail={`${row.stateText} at ${time}`}>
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

export function DosesCard(): ReactNode {
  const query = useTodayDoses();
  return (
    <QueryView query={query} isOptional>
      {({ doses, asNeeded }) => (
        <>
          {doses.length > 0 && (
            <ListCard title="Today’s doses">
              {doses.map((row) => (
                <ScheduledDoseRow key={row.key} row={row} />
              ))}
            </ListCard>
          )}
          {asNeeded.length > 0 && (
            <ListCard title="As needed">
              {asNeeded.map((row) => (
                <AsNeededDoseRow key={row.medicationId} row={row} />
              ))}
            </ListCard>
          )}
        </>
      )}
    </QueryView>
  );
}
