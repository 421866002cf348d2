import type { Slot } from '@quiltday/core/calendar/diaryTime';
import { listDayEntries, listDeletionEdits } from '@quiltday/core/diary/diaryDay';
import { isEntryEmpty, type Entry } from '@quiltday/core/diary/entry';
import { formatDay, formatPastDay } from '@quiltday/core/text/formatDate';
import { useState, type ReactNode } from 'react';
import { CheckInCard } from '../../components/checkIn/CheckInCard';
import { ConfirmButton } from '../../components/ConfirmButton';
import { QueryView } from '../../components/QueryView';
import { ScheduledDosesCard } from '../../components/ScheduledDosesCard';
import { StackScreen } from '../../components/StackScreen';
import { showUndoToast } from '../../components/toasts';
import { useToday } from '../../contexts/CurrentDayContext';
import { useDayDoses } from '../../hooks/medications';
import { useDiaryEditor, type DiaryEditor } from '../../hooks/useDiaryEditor';
import type { PageProps } from '../../types/routes';
import { EntryDetailsCard } from './EntryDetailsCard';

function DayEntries({ editor }: { editor: DiaryEditor }): ReactNode {
  const { diaryDay } = editor;
  const entries = listDayEntries(diaryDay).filter((entry) => !isEntryEmpty(entry));
  const [slot, setSlot] = useState<Slot>(entries.at(-1)?.slot ?? 'evening');
  const entryKey = { date: diaryDay.date, slot };
  const selectedEntry = entries.find((entry) => entry.slot === slot);

  function deleteEntry(entry: Entry): void {
    editor.saveEdits(entry.date, listDeletionEdits(entry), (change) =>
      showUndoToast('Entry deleted.', () => editor.undoChange(change)),
    );
  }

  return (
    <>
      <CheckInCard
        editor={editor}
        selection={{ entryKey, getTargetKey: () => entryKey, selectSlot: setSlot }}
      />
      {selectedEntry && (
        <>
          <EntryDetailsCard diaryDay={diaryDay} entry={selectedEntry} />
          <ConfirmButton
            label={`Delete ${slot} entry`}
            question={`Delete this ${slot} entry?`}
            consequence="Its ratings, regions, tags and note will be removed."
            onConfirm={() => deleteEntry(selectedEntry)}
          />
        </>
      )}
    </>
  );
}

export function DayPage({ route }: PageProps<'Day'>): ReactNode {
  const { date } = route.params;
  const today = useToday();
  const editor = useDiaryEditor(date);
  const dosesQuery = useDayDoses(date);
  return (
    <StackScreen title={formatDay(date, 'weekday')} subtitle={formatPastDay(date, today)}>
      <QueryView query={editor.query}>{() => <DayEntries editor={editor} />}</QueryView>
      <QueryView query={dosesQuery} isOptional>
        {(rows) => (
          <ScheduledDosesCard title="Doses" rows={rows.filter(({ state }) => state !== 'untracked')} />
        )}
      </QueryView>
    </StackScreen>
  );
}
