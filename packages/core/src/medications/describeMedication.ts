import { addDays, countDaysBetween, type Day } from '../calendar/day';
import { DAYS_PER_WEEK } from '../calendar/month';
import type { WallClock } from '../calendar/wallClock';
import { formatDay, formatPastDay, formatTime } from '../text/formatDate';
import { formatCount, formatNumber } from '../text/formatNumber';
import { capitalizeFirst, formatList } from '../text/formatWords';
import type { CoursePeriod } from './courses';
import type { Course } from './medication';
import type { Adherence, AsNeededUse, MedicationChange } from './medicationSummary';
import type { Schedule, ScheduleType } from './schedule';

export const SCHEDULE_TYPE_LABELS: Record<ScheduleType, string> = {
  timesDaily: 'Every day',
  weekdays: 'Certain weekdays',
  everyNDays: 'Every few days',
  asNeeded: 'As needed',
};

/** Weekday numbers in display order, Monday first. */
export const WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 0];

const REFERENCE_SUNDAY: Day = '2023-01-01';

export function formatWeekday(weekday: number, format: 'weekday' | 'shortWeekday' = 'weekday'): string {
  return formatDay(addDays(REFERENCE_SUNDAY, weekday), format);
}

function formatSchedule(schedule: Schedule): string {
  if (schedule.type === 'asNeeded') {
    const { minGapHours, dailyLimit } = schedule;
    const parts = ['as needed'];
    if (minGapHours !== null) parts.push(`at least ${formatDuration(Math.round(minGapHours * 60))} apart`);
    if (dailyLimit !== null) parts.push(`up to ${formatCount(dailyLimit, 'dose')} in 24 hours`);
    return parts.join(', ');
  }
  const times = formatList(schedule.times.map(formatTime));
  if (schedule.type === 'weekdays' && schedule.weekdays.length < DAYS_PER_WEEK) {
    const weekdays = WEEKDAYS.filter((weekday) => schedule.weekdays.includes(weekday));
    return `every ${formatList(weekdays.map((weekday) => formatWeekday(weekday)))} at ${times}`;
  }
  if (schedule.type === 'everyNDays' && schedule.intervalDays > 1) {
    return `every ${formatCount(schedule.intervalDays, 'day')} at ${times}`;
  }
  return `every day at ${times}`;
}

/** "45 minutes", "4 hours", "1 hour 30 minutes". */
export function formatDuration(totalMinutes: number): string {
  const hours = formatCount(Math.floor(totalMinutes / 60), 'hour');
  const minutes = formatCount(totalMinutes % 60, 'minute');
  if (totalMinutes < 60) return minutes;
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}

/** "today at 08:00", "yesterday at 22:00", "14 January at 08:00". Both dates are calendar dates. */
export function formatRelativeTime({ date, time }: WallClock, currentDate: Day): string {
  const relativeDay = ['yesterday', 'today', 'tomorrow'][countDaysBetween(currentDate, date) + 1];
  return `${relativeDay ?? formatPastDay(date, currentDate)} at ${formatTime(time)}`;
}

/** "Every Monday and Thursday at 08:00". */
export function describeSchedule(schedule: Schedule): string {
  return capitalizeFirst(formatSchedule(schedule));
}

/** "50 mg, every day at 08:00 and 20:00". */
export function describeCourse({ dose, schedule }: Course): string {
  return dose === '' ? describeSchedule(schedule) : `${dose}, ${formatSchedule(schedule)}`;
}

/** "Since 7 January", "From 14 January", "7 January to 13 January". */
export function describeCourseDates({ startDate, lastDate }: CoursePeriod, currentDate: Day): string {
  const start = formatPastDay(startDate, currentDate);
  if (lastDate === null) return `${startDate > currentDate ? 'From' : 'Since'} ${start}`;
  return lastDate === startDate ? start : `${start} to ${formatPastDay(lastDate, currentDate)}`;
}

/** "Changed from 25 mg to 50 mg", "Stopped: dizziness". Includes neither the name nor the date. */
export function describeMedicationChange(change: MedicationChange): string {
  const { course } = change;
  switch (change.kind) {
    case 'started':
      return `Started: ${describeCourse(course)}`;
    case 'restarted':
      return `Restarted: ${describeCourse(course)}`;
    case 'stopped':
      return course.stopReason === null ? 'Stopped' : `Stopped: ${course.stopReason}`;
    case 'changed': {
      const { dose, schedule } = change.previousCourse;
      const isSameSchedule = formatSchedule(schedule) === formatSchedule(course.schedule);
      const hasTwoDoseTexts = dose !== '' && course.dose !== '' && dose !== course.dose;
      if (!hasTwoDoseTexts) return `Changed to: ${describeCourse(course)}`;
      return `Changed from ${dose} to ${isSameSchedule ? course.dose : describeCourse(course)}`;
    }
  }
}

/** "Taken 26 of 30 doses (86%), 1 skipped, 3 not recorded". 100% means every dose. */
export function describeAdherence(adherence: Adherence): string {
  const { dueCount, takenCount, skippedCount, notRecordedCount } = adherence;
  const percentage = takenCount === dueCount ? 100 : Math.min(99, Math.round((takenCount * 100) / dueCount));
  const parts = [`Taken ${formatNumber(takenCount)} of ${formatCount(dueCount, 'dose')} (${percentage}%)`];
  if (skippedCount > 0) parts.push(`${formatNumber(skippedCount)} skipped`);
  if (notRecordedCount > 0) parts.push(`${formatNumber(notRecordedCount)} not recorded`);
  return parts.join(', ');
}

/** "9 doses on 6 days". */
export function describeAsNeededUse({ doseCount, dayCount }: AsNeededUse): string {
  if (doseCount === 0) return 'No doses recorded';
  return `${formatCount(doseCount, 'dose')} on ${formatCount(dayCount, 'day')}`;
}
