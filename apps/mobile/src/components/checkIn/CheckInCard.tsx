import { isSameEntryKey, SLOTS, type Slot } from '@quiltday/core/calendar/diaryTime';
import { getSlotValue } from '@quiltday/core/diary/diaryDay';
import { isFilled } from '@quiltday/core/diary/entry';
import { RATING_FIELDS, type RatingField } from '@quiltday/core/diary/ratings';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DiaryEditor } from '../../hooks/useDiaryEditor';
import { useHaptics } from '../../hooks/useHaptics';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { EntrySelection } from '../../hooks/useTodayEntryKey';
import { Card } from '../Card';
import { toTextChoices } from '../Chip';
import { SegmentedControl } from '../SegmentedControl';
import { SymptomBand } from '../SymptomBand';
import { CheckInFooter } from './CheckInFooter';

const SlotPicker = memo(function SlotPicker(props: {
  value: Slot;
  onChange: (slot: Slot) => void;
}): ReactNode {
  return <SegmentedControl label="Time of day" choices={toTextChoices(SLOTS)} {...props} />;
});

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

  const selectSlot = useStableCallback((selectedSlot: Slot) => {
    editor.clearLastChange();
    selection.selectSlot(selectedSlot);
  });

  const saveRating = useStableCallback((field: RatingField, value: number, wasSelected: boolean) => {
    const target = selection.getTargetKey();
    const isRepeatedTap = isSameEntryKey(target, selection.entryKey) && wasSelected && !isFieldFilled(field);
    if (isRepeatedTap) return;
    playHaptic();
    editor.saveEdits(target.date, [{ kind: field, value, slot: target.slot }]);
  });

  return (
    <Card style={styles.card}>
      <SlotPicker value={slot} onChange={selectSlot} />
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
