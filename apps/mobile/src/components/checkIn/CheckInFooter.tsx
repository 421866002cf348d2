import { isDayLogged, listSlotRatings } from '@quiltday/core/diary/diaryDay';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Fill, Row } from '../Layout';
import { Notice } from '../Notice';
import { Caption } from '../Text';
import type { CheckInProps } from './CheckInCard';
import { ClearSheet } from './ClearSheet';

export function CheckInFooter({ editor, selection }: CheckInProps): ReactNode {
  const navigation = useNavigation();
  const [isClearing, setIsClearing] = useState(false);
  const { diaryDay, lastChange, isSaving } = editor;
  const { entryKey, getTargetKey } = selection;
  const hasRatings = listSlotRatings(diaryDay, entryKey.slot).length > 0;

  // Stable handlers keep the buttons out of the render that follows a tap on a band.
  const toggleTooUnwell = useStableCallback(() =>
    editor.saveEdits(getTargetKey().date, [{ kind: 'tooUnwell', value: !diaryDay.tooUnwell }]),
  );
  const undoLastChange = useStableCallback(() => lastChange && editor.undoChange(lastChange));
  const openClearSheet = useStableCallback(() => setIsClearing(true));
  const openDetail = useStableCallback(() => navigation.navigate('EntryDetail', getTargetKey()));

  return (
    <>
      {diaryDay.tooUnwell && (
        <Notice tone="good" text="Marked as too unwell to log. It will not break a streak." />
      )}
      <Row wrap gap="none" style={styles.footer}>
        {hasRatings && (
          <Row gap="xs" style={styles.status}>
            <Icon icon={Check} color="good" size={16} />
            <Caption color="good">{isSaving ? 'Saving' : 'Saved'}</Caption>
          </Row>
        )}
        {!isDayLogged(diaryDay) && (
          <Button
            variant="text"
            label={diaryDay.tooUnwell ? 'Remove mark' : 'Too unwell to log'}
            onPress={toggleTooUnwell}
          />
        )}
        {lastChange && !diaryDay.tooUnwell && (
          <Button variant="text" label="Undo" accessibleName="Undo last change" onPress={undoLastChange} />
        )}
        {hasRatings && <Button variant="text" label="Clear" onPress={openClearSheet} />}
        <Fill />
        <Button variant="text" label="Add detail" trailingIcon={ChevronRight} onPress={openDetail} />
      </Row>
      {isClearing && <ClearSheet editor={editor} entryKey={entryKey} onClose={() => setIsClearing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -6, columnGap: 12 },
  status: { minWidth: 66 },
});
