import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';

interface FilePromptProps {
  message: string;
  /** Why the previously chosen file was refused. */
  refusalMessage: string | null;
  isBusy: boolean;
  onChoose: () => void;
}

export function FilePrompt({ message, refusalMessage, isBusy, onChoose }: FilePromptProps): ReactNode {
  return (
    <>
      <EmptyState message={message}>
        <Button label="Choose a file" isBusy={isBusy} onPress={onChoose} />
      </EmptyState>
      {refusalMessage !== null && (
        <Card>
          <Notice tone="danger" text={refusalMessage} />
        </Card>
      )}
    </>
  );
}
