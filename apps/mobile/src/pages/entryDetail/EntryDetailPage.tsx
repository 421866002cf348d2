import { getSlotValue } from '@quiltday/core/diary/diaryDay';
import type { EntryEdit } from '@quiltday/core/diary/entryCommand';
import { formatDay, formatPastDay } from '@quiltday/core/text/formatDate';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { useToday } from '../../contexts/CurrentDayContext';
import { useDiaryEditor } from '../../hooks/useDiaryEditor';
import { useHaptics } from '../../hooks/useHaptics';
import type { PageProps } from '../../types/routes';
import { DayMeasurements } from './DayMeasurements';
import { NoteField } from './NoteField';
import { RegionsCard } from './RegionsCard';
import { SleepHoursCard } from './SleepHoursCard';
import { TagsCard } from './TagsCard';

export function EntryDetailPage({ route }: PageProps<'EntryDetail'>): ReactNode {
  const { date, slot } = route.params;
  const today = useToday();
  const { query, diaryDay, saveEdits } = useDiaryEditor(date);
  const playHaptic = useHaptics();
  const entry = diaryDay[slot];

  function saveTap(edit: EntryEdit): void {
    playHaptic();
    saveEdits(date, [{ ...edit, slot }]);
  }

  return (
    <StackScreen
      title={`${formatDay(date, 'weekday')} ${slot}`}
      subtitle={`${formatPastDay(date, today)} · saves as you go`}
    >
      <QueryView query={query}>
        {() => (
          <>
            <RegionsCard
              entryKey={route.params}
              regions={entry?.regions ?? []}
              onChange={(value) => saveTap({ kind: 'regions', value })}
            />
            <SleepHoursCard
              hours={getSlotValue(diaryDay, slot, 'sleepHours')}
              onChange={(value) => saveTap({ kind: 'sleepHours', value })}
            />
            <TagsCard tags={entry?.tags ?? []} onChange={(value) => saveTap({ kind: 'tags', value })} />
            <ListCard>
              <Disclosure title="Measurements and note" isInitiallyOpen={Boolean(entry?.note)}>
                <DayMeasurements date={date} />
                <NoteField
                  initialNote={entry?.note ?? ''}
                  onSave={(value) => saveEdits(date, [{ kind: 'note', value, slot }])}
                />
              </Disclosure>
            </ListCard>
          </>
        )}
      </QueryView>
    </StackScreen>
  );
}
