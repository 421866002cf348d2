import type { EntryKey } from '@quiltday/core/calendar/diaryTime';
import { listClearingEdits, listSlotRatings, type DiaryEdit } from '@quiltday/core/diary/diaryDay';
import { RATING_LABELS } from '@quiltday/core/diary/ratings';
import type { ReactNode } from 'react';
import type { DiaryEditor } from '../../hooks/useDiaryEditor';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface ClearSheetProps {
  editor: DiaryEditor;
  entryKey: EntryKey;
  onClose: () => void;
}

export function ClearSheet({ editor, entryKey: { date, slot }, onClose }: ClearSheetProps): ReactNode {
  const { diaryDay } = editor;
  const ratings = listSlotRatings(diaryDay, slot);
  const ratedFields = ratings.map(({ field }) => field);

  function saveAndClose(edits: DiaryEdit[]): void {
    editor.saveEdits(date, edits);
    onClose();
  }

  return (
    <Sheet title="What should be cleared?" onClose={onClose}>
      {ratings.map(({ field, value }) => (
        <Button
          key={field}
          variant="soft"
          label={`${RATING_LABELS[field]} (${value})`}
          onPress={() => saveAndClose(listClearingEdits(diaryDay, slot, [field]))}
        />
      ))}
      {diaryDay[slot]?.badDay && (
        <Button
          variant="soft"
          label="Bad day and what it filled in"
          onPress={() => saveAndClose([{ kind: 'badDay', value: false, slot }])}
        />
      )}
      {ratings.length > 1 && (
        <Button
          variant="dangerText"
          label="All of these"
          onPress={() => saveAndClose(listClearingEdits(diaryDay, slot, ratedFields))}
        />
      )}
    </Sheet>
  );
}
