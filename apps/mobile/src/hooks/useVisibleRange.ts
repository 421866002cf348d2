import { EARLIEST_DAY, type DayRange } from '@quiltday/core/calendar/day';
import { getVisibleRange } from '@quiltday/core/subscription/gate';
import { useToday } from '../contexts/CurrentDayContext';
import { useTier } from '../contexts/SubscriptionContext';

/** Every day up to today that the current tier's charts and lists may show. */
export function useVisibleRange(): DayRange {
  const today = useToday();
  return (
    getVisibleRange(useTier(), { start: EARLIEST_DAY, end: today }, today) ?? { start: today, end: today }
  );
}
