import { addMonths, getMonthRange, toMonth } from '@quiltday/core/calendar/month';
import { CATCH_UP_DAY_COUNT } from '@quiltday/core/diary/catchUp';
import type { RatingField } from '@quiltday/core/diary/ratings';
import { isDayLocked } from '@quiltday/core/subscription/gate';
import { formatDay } from '@quiltday/core/text/formatDate';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Card, ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { LinkRow } from '../../components/ListRow';
import { HistoryLock } from '../../components/PlusLock';
import { QueryView } from '../../components/QueryView';
import { RatingFieldChips } from '../../components/RatingFieldChips';
import { StackScreen } from '../../components/StackScreen';
import { Caption, Heading } from '../../components/Text';
import { useToday } from '../../contexts/CurrentDayContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTier } from '../../contexts/SubscriptionContext';
import { useDaySummaries } from '../../hooks/diary';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PageProps } from '../../types/routes';
import { MonthQuilt } from './MonthQuilt';
import { MonthSwipeArea } from './MonthSwipeArea';

export function HistoryPage({ navigation }: PageProps<'History'>): ReactNode {
  const { DateTimePicker } = useRuntime();
  const today = useToday();
  const tier = useTier();
  const currentMonth = toMonth(today);
  const [month, setMonth] = useState(currentMonth);
  const [field, setField] = useState<RatingField>('pain');
  const [isPickingDate, setIsPickingDate] = useState(false);
  const range = getMonthRange(month);
  const query = useDaySummaries(range);
  const monthTitle = formatDay(range.start, 'monthYear');
  useAnnouncement(monthTitle);

  function moveMonth(monthCount: number): void {
    const targetMonth = addMonths(month, monthCount);
    if (targetMonth <= currentMonth) setMonth(targetMonth);
  }

  return (
    <StackScreen
      title="History"
      action={
        <IconButton label="Go to a date" icon={CalendarSearch} onPress={() => setIsPickingDate(true)} />
      }
    >
      <Card>
        <Row spread gap="none">
          <IconButton
            variant="plain"
            label="Previous month"
            icon={ChevronLeft}
            onPress={() => moveMonth(-1)}
          />
          <Heading preset="headline" align="center" maxScale={1.3}>
            {monthTitle}
          </Heading>
          <IconButton
            variant="plain"
            label="Next month"
            icon={ChevronRight}
            disabled={month >= currentMonth}
            onPress={() => moveMonth(1)}
          />
        </Row>
        <RatingFieldChips value={field} onChange={setField} />
        <MonthSwipeArea onSwipe={moveMonth}>
          <MonthQuilt month={month} field={field} summaries={query.data ?? []} />
        </MonthSwipeArea>
        <Caption>Each day you log adds a patch. Tap one to see or change it.</Caption>
      </Card>
      <QueryView query={query} isOptional>
        {(summaries) =>
          summaries.some(({ date }) => isDayLocked(tier, date, today)) && <HistoryLock itemsName="days" />
        }
      </QueryView>
      <ListCard>
        <LinkRow
          icon={CalendarPlus}
          title="Catch up"
          detail={`Fill in any of the last ${CATCH_UP_DAY_COUNT} days`}
          onPress={() => navigation.navigate('CatchUp')}
        />
      </ListCard>
      {isPickingDate && (
        <DateTimePicker
          title="Go to a date"
          mode="date"
          value={range.start}
          maxDate={today}
          onCancel={() => setIsPickingDate(false)}
          onConfirm={(date) => {
            setIsPickingDate(false);
            setMonth(toMonth(date));
          }}
        />
      )}
    </StackScreen>
  );
}
