import { isSameEntryKey, SLOTS } from '@quiltday/core/calendar/diaryTime';
import { getSlotValue } from '@quiltday/core/diary/diaryDay';
import { isFilled } from '@quiltday/core/diary/entry';
import { RATING_FIELDS, type RatingField } from '@quiltday/core/diary/ratings';
import { capitalizeFirst } from '@quiltday/core/text/formatWords';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DiaryEditor } from '../../hooks/useDiaryEditor';
import { useHaptics } from '../../hooks/useHaptics';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { EntrySelection } from '../../hooks/useTodayEntryKey';
import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { SymptomBand } from '../SymptomBand';
import { CheckInFooter } from './CheckInFooter';

const SLOT_CHOICES = SLOTS.map((slot) => ({ value: slot, label: capitalizeFirst(slot) }));

export interface CheckInProps {
  editor: DiaryEditor;
  selection: EntrySelection;
}

export function CheckInCard({ editor, selection }: CheckInProps): ReactNode {
  const playHaptic = useHaptics();
  const { diaryDay } = editor;
  const { slot } = selection.entryKey;
  const entry = diaryDay[slot];
  const isFieldFilled = (field: RatingField): boolean => entry !== null && isFilled(entry, field);

  const saveRating = useStableCallback((field: RatingField, value: number) => {
    const target = selection.getTargetKey();
    const isRepeatedTap =
      isSameEntryKey(target, selection.entryKey) &&
      getSlotValue(diaryDay, slot, field) === value &&
      !isFieldFilled(field);
    if (isRepeatedTap) return;
    playHaptic();
    editor.saveEdits(target.date, [{ kind: field, value, slot: target.slot }]);
  });

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Time of day"
        choices={SLOT_CHOICES}
        value={slot}
        onChange={selection.selectSlot}
      />
      {RATING_FIELDS.map((field) => (
        <SymptomBand
          key={field}
          field={field}
          value={getSlotValue(diaryDay, slot, field)}
          isFilled={isFieldFilled(field)}
          onSelect={saveRating}
        />
      ))}
      <CheckInFooter editor={editor} selection={selection} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 12, paddingBottom: 0 } });
