import { getRangeEndingOn, type DayRange } from '@quiltday/core/calendar/day';
import { useState } from 'react';
import { useVisibleRange } from './useVisibleRange';

interface GrowingRange {
  range: DayRange;
  /** Whether the range has reached the earliest day that the tier may show. */
  isAtLimit: boolean;
  extendRange: () => void;
}

/** The window of a history list: it ends today, and doubles in length on each extension. */
export function useGrowingRange(initialDayCount: number): GrowingRange {
  const visibleRange = useVisibleRange();
  const [dayCount, setDayCount] = useState(initialDayCount);
  const range = getRangeEndingOn(visibleRange.end, dayCount);
  const isAtLimit = range.start <= visibleRange.start;
  return { range: isAtLimit ? visibleRange : range, isAtLimit, extendRange: () => setDayCount(dayCount * 2) };
}
