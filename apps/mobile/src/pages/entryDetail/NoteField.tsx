import { MAX_NOTE_LENGTH } from '@quiltday/core/diary/entry';
import { formatNumber } from '@quiltday/core/text/formatNumber';
import type { ReactNode } from 'react';
import { TextField } from '../../components/TextField';
import { useAutosave } from '../../hooks/useAutosave';

export function NoteField({
  initialNote,
  onSave,
}: {
  initialNote: string;
  onSave: (note: string) => void;
}): ReactNode {
  const [note, setNote] = useAutosave(initialNote, onSave);
  const hint =
    note.length >= MAX_NOTE_LENGTH
      ? `This note has reached its limit of ${formatNumber(MAX_NOTE_LENGTH)} characters.`
      : undefined;
  return (
    <TextField
      multiline
      label="Note"
      hint={hint}
      maxLength={MAX_NOTE_LENGTH}
      value={note}
      onChangeText={setNote}
    />
  );
}
