import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ActionRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { showUndoToast } from '../../components/toasts';
import { useLogAsNeededDose, useUndoDoseChange, type AsNeededRow } from '../../hooks/medications';
import { useHaptics } from '../../hooks/useHaptics';
import { SPACING } from '../../theme/metrics';

/** The button is disabled for this long after a tap, so that a tremor does not record two doses. */
const COOLDOWN_MS = 1500;

export function AsNeededDoseRow({ row }: { row: AsNeededRow }): ReactNode {
  const playHaptic = useHaptics();
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const undo = useUndoDoseChange();
  const logDose = useLogAsNeededDose((change) =>
    showUndoToast(`${row.medicationName} logged.`, () => undo.run(change)),
  );

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  function saveDose(): void {
    playHaptic();
    setIsCoolingDown(true);
    logDose.run(row.medicationId);
  }

  return (
    <Column gap="none" style={row.warnings.length > 0 && { paddingBottom: SPACING.md }}>
      <ActionRow
        title={`${row.medicationName} ${row.dose}`.trim()}
        detail={`${row.lastTakenText}\n${row.countText}`}
      >
        <Button
          variant="soft"
          label="Log dose"
          accessibleName={`Log dose: ${row.medicationName}`}
          disabled={isCoolingDown}
          onPress={saveDose}
        />
      </ActionRow>
      {row.warnings.map((warning) => (
        <Notice key={warning} tone="caution" text={warning} />
      ))}
    </Column>
  );
}
