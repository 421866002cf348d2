import type { Refusal } from '@quiltday/core/transfer/refusal';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { StackScreen } from '../../components/StackScreen';
import { Caption } from '../../components/Text';
import { clearToasts, showToast } from '../../components/toasts';
import {
  useCanUndoRestore,
  usePickTextFile,
  usePreviewRestore,
  usePreviewUndoRestore,
  useRestoreBackup,
  type RestorePreview,
  type RestoreResult,
} from '../../hooks/transfer';
import type { PageProps } from '../../types/routes';
import { FilePrompt } from './FilePrompt';
import { RestorePreviewCard } from './RestorePreviewCard';

export function RestorePage({ navigation }: PageProps<'Restore'>): ReactNode {
  const [selection, setSelection] = useState<{ outcome: RestorePreview | Refusal; isUndo: boolean } | null>(
    null,
  );
  const [progress, setProgress] = useState(0);
  const canUndo = useCanUndoRestore().data;
  const previewFile = usePreviewRestore((outcome) => setSelection({ outcome, isUndo: false }));
  const previewUndo = usePreviewUndoRestore((outcome) => setSelection({ outcome, isUndo: true }));
  const pickFile = usePickTextFile((picked) => {
    if (picked.kind === 'picked') previewFile.run(picked.text);
    if (picked.kind === 'refused') setSelection({ outcome: picked, isUndo: false });
  });

  function finishRestore({ kind }: RestoreResult): void {
    // A pending Retry would write an edit of the replaced diary.
    clearToasts();
    showToast(
      kind === 'restored'
        ? 'Your diary is restored.'
        : 'Your diary is restored, but its settings could not be applied.',
    );
    if (navigation.isFocused()) navigation.goBack();
  }
  const restore = useRestoreBackup(finishRestore);

  if (selection?.outcome.kind === 'preview') {
    const { backup, summary } = selection.outcome;
    const isDiaryEmpty = summary.counts.every(({ currentCount }) => currentCount === 0);
    const footer = (
      <>
        {restore.isPending && <ProgressBar label="Restoring" value={progress} max={1} />}
        <Button
          label={isDiaryEmpty ? 'Restore my diary' : 'Replace my diary with this'}
          isBusy={restore.isPending}
          onPress={() => restore.run(backup, setProgress)}
        />
      </>
    );
    return (
      <StackScreen title="Restore" footer={footer}>
        <RestorePreviewCard summary={summary} isDiaryEmpty={isDiaryEmpty} />
        {canUndo && !selection.isUndo && (
          <Notice
            tone="caution"
            text="Only the latest restore can be undone. To get back the diary you had before your last one, cancel and undo that first."
          />
        )}
        {!selection.isUndo && (
          <Caption>
            You can undo this afterwards, from this screen. Your subscription and app lock are not affected.
          </Caption>
        )}
        <Button
          variant="text"
          label="Cancel"
          disabled={restore.isPending}
          onPress={() => setSelection(null)}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title="Restore">
      <FilePrompt
        message="Choose a Quiltday backup file. You will see what it holds before anything changes."
        refusalMessage={selection?.outcome.kind === 'refused' ? selection.outcome.message : null}
        isBusy={pickFile.isPending || previewFile.isPending}
        onChoose={pickFile.run}
      />
      {canUndo && (
        <Button
          variant="soft"
          label="Undo the last restore"
          isBusy={previewUndo.isPending}
          onPress={previewUndo.run}
        />
      )}
    </StackScreen>
  );
}
