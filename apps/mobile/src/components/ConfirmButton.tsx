import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmButtonProps {
  label: string;
  accessibleName?: string;
  /** The title of the confirmation sheet. */
  question: string;
  consequence: string;
  confirmLabel?: string;
  onConfirm: () => void;
}

/** A button for a destructive action, which asks in a sheet first. */
export function ConfirmButton({
  label,
  accessibleName,
  question,
  consequence,
  confirmLabel = 'Delete',
  onConfirm,
}: ConfirmButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Button
        variant="dangerText"
        label={label}
        accessibleName={accessibleName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={question} onClose={closeSheet}>
          <Text>{consequence}</Text>
          <Button
            variant="danger"
            label={confirmLabel}
            onPress={() => {
              closeSheet();
              onConfirm();
            }}
          />
          <Button variant="soft" label="Keep it" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
