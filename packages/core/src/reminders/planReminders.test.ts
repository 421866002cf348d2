import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clockChangeDateArbitrary, scheduleArbitrary, timeArbitrary } from '../../test/medicationArbitraries';
import { createCourse, createDailySchedule, createLog, createRecord } from '../../test/medications';
import { parseLocalTime, setTimeZone, timeZoneArbitrary } from '../../test/time';
import { addDays, countDaysBetween, getWeekday, listDays, MS_PER_DAY } from '../calendar/day';
import { toWallClock } from '../calendar/wallClock';
import type { Course, MedicationRecord } from '../medications/medication';
import { settingsSchema } from '../settings/settings';
import type { NotificationRequest } from './notificationRequest';
import { planReminders } from './planReminders';
import { RENEWAL_NOTICE_ID, resolveDoseKey } from './requestId';

const SETTINGS = settingsSchema.parse({});
const CHECK_IN_SETTINGS = { ...SETTINGS, checkInRemindersOn: true };
const MONDAY_MORNING = Date.parse('2027-01-04T07:00Z');

function listDatesBetween(start: number, end: number) {
  return listDays({ start: toWallClock(start).date, end: toWallClock(end).date });
}

/** The instants in (`start`, `end`] at which a phone fires `trigger`. */
function listFiringTimes({ trigger }: NotificationRequest, dates: string[], start: number, end: number) {
  if (trigger.kind === 'immediate') throw new Error('A planned trigger must not be immediate');
  const firingTimes =
    trigger.kind === 'date'
      ? [trigger.at]
      : dates
          .filter((date) => trigger.kind === 'daily' || getWeekday(date) === trigger.weekday)
          .map((date) => parseLocalTime(`${date}T${trigger.time}`));
  return firingTimes.filter((firingTime) => firingTime > start && firingTime <= end);
}

/** The dose that Taken would log for each firing of `plan` in (`start`, `end`]. */
function listRemindedDoses(plan: NotificationRequest[], start: number, end: number) {
  const dates = listDatesBetween(start, end);
  return plan
    .filter(({ category }) => category === 'dose')
    .flatMap((request) =>
      listFiringTimes(request, dates, start, end).map((deliveredAt) =>
        resolveDoseKey({ requestId: request.id, deliveredAt }),
      ),
    )
    .map((key) => `${key?.medicationId} ${key?.date}T${key?.time}`)
    .sort();
}

/** A reference model of the schedule rules that shares no code with the planner. */
function listExpectedTimes(courses: Course[], date: string) {
  const course = courses.findLast(({ startDate }) => startDate <= date);
  if (!course || (course.endDate !== null && date > course.endDate)) return [];
  const { schedule } = course;
  if (schedule.type === 'asNeeded') return [];
  if (schedule.type === 'weekdays' && !schedule.weekdays.includes(getWeekday(date))) return [];
  if (
    schedule.type === 'everyNDays' &&
    countDaysBetween(schedule.anchorDate, date) % schedule.intervalDays !== 0
  ) {
    return [];
  }
  return schedule.times;
}

function listExpectedDoses(records: MedicationRecord[], start: number, end: number) {
  const dates = listDatesBetween(start, end);
  return records
    .flatMap(({ id, courses, logs }) =>
      dates
        .flatMap((date) => listExpectedTimes(courses, date).map((time) => `${date}T${time}`))
        .filter((dateTime) => !logs.some((log) => `${log.date}T${log.scheduledTime}` === dateTime))
        .filter((dateTime) => parseLocalTime(dateTime) > start && parseLocalTime(dateTime) <= end)
        .map((dateTime) => `${id} ${dateTime}`),
    )
    .sort();
}

function findNoticeTime(plan: NotificationRequest[]) {
  const trigger = plan.find(({ id }) => id === RENEWAL_NOTICE_ID)?.trigger;
  return trigger?.kind === 'date' ? trigger.at : null;
}

/** Three medications at 08:00, 14:00 and 20:00. */
function createNineDoseRecords(overrides: Partial<Course> = {}) {
  const schedule = createDailySchedule('08:00', '14:00', '20:00');
  return ['med-1', 'med-2', 'med-3'].map((id) =>
    createRecord({ id, courses: [createCourse({ medicationId: id, schedule, ...overrides })] }),
  );
}

describe('nine daily doses and two check-ins', () => {
  const THIRTY_DAYS_LATER = MONDAY_MORNING + 30 * MS_PER_DAY;

  it.each([null, '2027-12-31'])('reminds all 270 doses of 30 days when endDate is %s', (endDate) => {
    const records = createNineDoseRecords({ endDate });
    const plan = planReminders(records, CHECK_IN_SETTINGS, MONDAY_MORNING);
    const remindedDoses = listRemindedDoses(plan, MONDAY_MORNING, THIRTY_DAYS_LATER);
    expect(remindedDoses).toHaveLength(270);
    expect(remindedDoses).toEqual(listExpectedDoses(records, MONDAY_MORNING, THIRTY_DAYS_LATER));
  });

  it('uses 11 daily requests and no notice when nothing changes', () => {
    const plan = planReminders(createNineDoseRecords(), CHECK_IN_SETTINGS, MONDAY_MORNING);
    expect(plan.map(({ trigger }) => trigger.kind)).toEqual(Array(11).fill('daily'));
  });

  it('still covers 30 days after the three morning doses are taken early', () => {
    const records = createNineDoseRecords().map((record) => ({
      ...record,
      logs: [createLog('2027-01-04T08:00', { medicationId: record.id })],
    }));
    const plan = planReminders(records, CHECK_IN_SETTINGS, MONDAY_MORNING);
    expect(listRemindedDoses(plan, MONDAY_MORNING, THIRTY_DAYS_LATER)).toHaveLength(267);
  });

  it('ends dated requests with the notice, one minute after the 58th dose', () => {
    const plan = planReminders(
      createNineDoseRecords({ endDate: '2027-01-31' }),
      CHECK_IN_SETTINGS,
      MONDAY_MORNING,
    );
    expect(plan).toHaveLength(61);
    expect(plan.at(-1)).toMatchObject({
      title: 'Open Quiltday to keep your reminders',
      trigger: { at: parseLocalTime('2027-01-10T14:01') },
    });
  });
});

describe('one medication', () => {
  function planCourse(overrides: Partial<Course>) {
    return planReminders([createRecord({ courses: [createCourse(overrides)] })], SETTINGS, MONDAY_MORNING);
  }

  it('uses one weekly request for each chosen weekday', () => {
    const plan = planCourse({ schedule: { type: 'weekdays', times: ['08:00'], weekdays: [0, 4] } });
    expect(plan.map(({ trigger }) => trigger)).toEqual([
      { kind: 'weekly', weekday: 4, time: '08:00' },
      { kind: 'weekly', weekday: 0, time: '08:00' },
    ]);
  });

  it('adds no notice when every remaining dose fits', () => {
    expect(planCourse({ endDate: '2027-01-06' }).map(({ category }) => category)).toEqual([
      'dose',
      'dose',
      'dose',
    ]);
  });

  it.each([
    [59, 'date'],
    [60, 'daily'],
  ])('for a course that ends in %i days, uses a %s trigger', (dayCount, expectedKind) => {
    expect(planCourse({ endDate: addDays('2027-01-04', dayCount) })[0]?.trigger.kind).toBe(expectedKind);
  });

  it('sends the notice before a repeating request outlives its course', () => {
    expect(findNoticeTime(planCourse({ endDate: '2027-12-31' }))).toBe(parseLocalTime('2027-12-31T08:01'));
  });

  it('plans nothing for an as-needed drug', () => {
    expect(planCourse({ schedule: { type: 'asNeeded', minGapHours: null, dailyLimit: null } })).toEqual([]);
  });

  it('plans nothing when its reminder is off', () => {
    expect(planReminders([createRecord({ remind: false })], SETTINGS, MONDAY_MORNING)).toEqual([]);
  });

  it.each(['hideMedicationNames', 'appLockOn'])('omits the name when %s is set', (setting) => {
    const plan = planReminders([createRecord()], { ...SETTINGS, [setting]: true }, MONDAY_MORNING);
    expect(plan).toHaveLength(1);
    expect(JSON.stringify(plan)).not.toContain('Pregabalin');
  });
});

it('plans check-ins at the log times', () => {
  const plan = planReminders([], { ...CHECK_IN_SETTINGS, morningTime: '09:15' }, MONDAY_MORNING);
  expect(plan.map(({ trigger }) => trigger)).toEqual([
    { kind: 'daily', time: '09:15' },
    { kind: 'daily', time: '20:00' },
  ]);
});

describe('any courses, in any time zone, near a clock change', () => {
  const HORIZON_MS = 100 * MS_PER_DAY;

  const courseArbitrary = fc.record({
    schedule: scheduleArbitrary,
    startOffset: fc.constantFrom(-10, -1, 0, 1, 3, 8, 70),
    dayCount: fc.constantFrom(null, null, null, 0, 5, 30, 80),
  });
  const medicationArbitrary = fc.record({
    courses: fc.uniqueArray(courseArbitrary, {
      minLength: 1,
      maxLength: 3,
      selector: (course) => course.startOffset,
    }),
    loggedIndices: fc.subarray([0, 1, 2, 3, 4]),
  });
  const scenarioArbitrary = fc
    .tuple(
      timeZoneArbitrary,
      clockChangeDateArbitrary,
      timeArbitrary,
      fc.array(medicationArbitrary, { minLength: 1, maxLength: 4 }),
    )
    .map(([timeZone, date, time, medications]) => {
      const records = medications.map((medication, index) => {
        const medicationId = `med-${index}`;
        const courses = medication.courses
          .toSorted((left, right) => left.startOffset - right.startOffset)
          .map(({ schedule, startOffset, dayCount }) => {
            const startDate = addDays(date, startOffset);
            const endDate = dayCount === null ? null : addDays(startDate, dayCount);
            return createCourse({ medicationId, schedule, startDate, endDate });
          });
        const logs = [date, addDays(date, 1)]
          .flatMap((logDate) => listExpectedTimes(courses, logDate).map((logTime) => `${logDate}T${logTime}`))
          .filter((_, doseIndex) => medication.loggedIndices.includes(doseIndex))
          .map((dateTime) => createLog(dateTime, { medicationId }));
        return createRecord({ id: medicationId, courses, logs });
      });
      return { timeZone, dateTime: `${date}T${time}`, records };
    });

  function assertForAnyPlan(
    check: (plan: NotificationRequest[], records: MedicationRecord[], now: number) => void,
  ) {
    fc.assert(
      fc.property(scenarioArbitrary, ({ timeZone, dateTime, records }) => {
        setTimeZone(timeZone);
        const now = parseLocalTime(dateTime);
        check(planReminders(records, CHECK_IN_SETTINGS, now), records, now);
      }),
    );
  }

  it('reminds every unlogged dose exactly once until the minute before the notice', () => {
    assertForAnyPlan((plan, records, now) => {
      // The budget can run out between simultaneous doses, one minute before the notice.
      const end = Math.min((findNoticeTime(plan) ?? Infinity) - 60_001, now + HORIZON_MS);
      expect(listRemindedDoses(plan, now, end)).toEqual(listExpectedDoses(records, now, end));
    });
  });

  it("leaves 3 of iOS's 64 requests free", () => {
    assertForAnyPlan((plan) => expect(plan.length).toBeLessThanOrEqual(61));
  });

  it('gives each request a unique id', () => {
    assertForAnyPlan((plan) => expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length));
  });

  it('orders dated requests soonest first, with the notice last', () => {
    assertForAnyPlan((plan) => {
      const firingTimes = plan.flatMap(({ trigger }) => (trigger.kind === 'date' ? [trigger.at] : []));
      expect(firingTimes).toEqual(firingTimes.toSorted((left, right) => left - right));
      expect(plan.slice(0, -1).map(({ id }) => id)).not.toContain(RENEWAL_NOTICE_ID);
    });
  });
});
