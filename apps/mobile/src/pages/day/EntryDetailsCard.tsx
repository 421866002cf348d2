import { getSlotValue, type DiaryDay } from '@quiltday/core/diary/diaryDay';
import type { Entry, EntrySource } from '@quiltday/core/diary/entry';
import { describeRegions } from '@quiltday/core/diary/regions';
import { formatCount } from '@quiltday/core/text/formatNumber';
import { capitalizeFirst } from '@quiltday/core/text/formatWords';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Caption, Text } from '../../components/Text';

const SOURCE_DESCRIPTIONS: Record<EntrySource, string> = {
  app: 'In the app',
  widget: 'From a widget',
  watch: 'From your watch',
  shortcut: 'From a shortcut',
  catchup: 'Later, in Catch up',
  import: 'Imported from a file',
};

export function EntryDetailsCard({ diaryDay, entry }: { diaryDay: DiaryDay; entry: Entry }): ReactNode {
  const sleepHours = getSlotValue(diaryDay, entry.slot, 'sleepHours');
  const details = [
    { label: 'Where it hurt', text: entry.regions.length > 0 && describeRegions(entry.regions) },
    { label: 'Sleep the night before', text: sleepHours !== null && formatCount(sleepHours, 'hour') },
    { label: 'Tags', text: capitalizeFirst(entry.tags.join(', ')) },
    { label: 'Note', text: entry.note },
    { label: entry.badDay ? 'Logged as a bad day' : 'Logged', text: SOURCE_DESCRIPTIONS[entry.source] },
  ];
  return (
    <Card>
      {details
        .filter(({ text }) => Boolean(text))
        .map(({ label, text }) => (
          <Column key={label} gap="none">
            <Caption>{label}</Caption>
            <Text>{text}</Text>
          </Column>
        ))}
    </Card>
  );
}
