import type { Day } from '../calendar/day';
import { getDiaryDate } from '../calendar/diaryTime';
import { toInstant, type Instant, type TimeOfDay } from '../calendar/wallClock';
import type { NotificationRequest } from '../reminders/notificationRequest';
import type { Settings } from '../settings/settings';
import { canUseFeature, getTier } from '../subscription/gate';

export const NOTICE_KINDS = ['forecast', 'pacing'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export interface Notice {
  kind: NoticeKind;
  /** The diary date whose one notice of this kind it is. */
  date: Day;
  deliverAt: Instant;
}

interface NoticeRule {
  setting: 'forecastNoticeOn' | 'pacingNoticeOn';
  earliestTime: TimeOfDay;
  title: string;
  body: string;
}

const QUIET_TIME_START: TimeOfDay = '22:00';

// The text holds no ratings or counts, because it can appear on a locked screen.
const NOTICE_RULES: Record<NoticeKind, NoticeRule> = {
  forecast: {
    setting: 'forecastNoticeOn',
    earliestTime: '20:00',
    title: 'Keep tomorrow light',
    body: 'Tomorrow may be a harder day. Open Quiltday to see why.',
  },
  pacing: {
    setting: 'pacingNoticeOn',
    earliestTime: '08:00',
    title: 'Time to pace yourself',
    body: 'This may be a good moment for a break. Open Quiltday to see why.',
  },
};

export function getNoticeId(kind: NoticeKind): string {
  return `insight:${kind}`;
}

export function isNoticeSentToday(notice: Notice | null, now: Instant): boolean {
  return notice !== null && notice.date >= getDiaryDate(now) && notice.deliverAt <= now;
}

/** Today's notice, should its warning hold. Null when it is off, too late or past the subscription's end. */
export function planNotice(kind: NoticeKind, settings: Settings, now: Instant): Notice | null {
  const { setting, earliestTime } = NOTICE_RULES[kind];
  const date = getDiaryDate(now);
  const deliverAt = Math.max(now, toInstant({ date, time: earliestTime }));
  const isAllowed =
    settings[setting] &&
    deliverAt < toInstant({ date, time: QUIET_TIME_START }) &&
    canUseFeature(getTier(settings.subscription, deliverAt), kind);
  return isAllowed ? { kind, date, deliverAt } : null;
}

export function createNoticeRequest({ kind, deliverAt }: Notice, now: Instant): NotificationRequest {
  const { title, body } = NOTICE_RULES[kind];
  return {
    id: getNoticeId(kind),
    title,
    body,
    trigger: deliverAt > now ? { kind: 'date', at: deliverAt } : { kind: 'immediate' },
  };
}
