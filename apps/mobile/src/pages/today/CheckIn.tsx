import { DIARY_DAY_START, isSameEntryKey } from '@quiltday/core/calendar/diaryTime';
import { toWallClock } from '@quiltday/core/calendar/wallClock';
import { isBadDayComplete } from '@quiltday/core/diary/entry';
import { formatDay, formatTime } from '@quiltday/core/text/formatDate';
import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { memo, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CheckInCard } from '../../components/checkIn/CheckInCard';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { showUndoToast } from '../../components/toasts';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useDiaryEditor } from '../../hooks/useDiaryEditor';
import { useHaptics } from '../../hooks/useHaptics';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useTodayEntryKey } from '../../hooks/useTodayEntryKey';

const QuickActions = memo(function QuickActions({ onBadDay }: { onBadDay: () => void }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row wrap>
      <View style={styles.action}>
        <Button label="Bad day" icon={CloudRain} onPress={onBadDay} />
      </View>
      <View style={styles.action}>
        <Button
          variant="soft"
          label="Check criteria"
          icon={ClipboardCheck}
          onPress={() => navigation.navigate('QuestionnaireForm', { type: 'WPI_SSS' })}
        />
      </View>
    </Row>
  );
});

export function CheckIn(): ReactNode {
  const selection = useTodayEntryKey();
  const editor = useDiaryEditor(selection.entryKey.date);
  const playHaptic = useHaptics();
  const { clock } = useRuntime();
  const isAfterMidnight = useSyncExternalStore(
    clock.subscribe,
    () => toWallClock(clock.getTime()).time < DIARY_DAY_START,
  );

  const saveBadDay = useStableCallback(() => {
    playHaptic();
    const target = selection.getTargetKey();
    // A repeated tap must not replace the first tap's Undo with one that changes nothing.
    if (isSameEntryKey(target, selection.entryKey) && isBadDayComplete(editor.diaryDay[target.slot])) return;
    editor.saveEdits(target.date, [{ kind: 'badDay', value: true, slot: target.slot }], (change) =>
      showUndoToast('Bad day saved. Rest well.', () => editor.undoChange(change)),
    );
  });

  return (
    <>
      <QuickActions onBadDay={saveBadDay} />
      {isAfterMidnight && (
        <Notice
          text={`It still counts as ${formatDay(selection.entryKey.date, 'weekday')} until ${formatTime(DIARY_DAY_START)}. Rate tonight’s sleep in the morning.`}
        />
      )}
      <QueryView query={editor.query}>
        {() => <CheckInCard editor={editor} selection={selection} />}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
