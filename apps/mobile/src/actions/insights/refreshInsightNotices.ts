import type { Day } from '@quiltday/core/calendar/day';
import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import { getCalendarDayStart, toInstant, type Instant } from '@quiltday/core/calendar/wallClock';
import {
  createNoticeRequest,
  getNoticeId,
  isNoticeSentToday,
  NOTICE_KINDS,
  planNotice,
  type Notice,
  type NoticeKind,
} from '@quiltday/core/insights/notices';
import { exceedsStepLimit, PACING_STEPS_DEADLINE, shouldNotifyPacing } from '@quiltday/core/insights/pacing';
import { getRequestFingerprint } from '@quiltday/core/reminders/notificationRequest';
import { SIGNAL_VALUE_SCHEMAS } from '@quiltday/core/signals/bodySignal';
import { canUseFeature, getTier } from '@quiltday/core/subscription/gate';
import {
  deleteNotice,
  getEarlyStepCount,
  getLatestNotice,
  replaceEarlyStepCount,
  saveNotice,
} from '@quiltday/storage/queries/insightNotices';
import type { Database } from '@quiltday/storage/store';
import type { HealthStore } from '../../types/healthStore';
import type { Notifier } from '../../types/notifier';
import type { ActionContext } from '../actionContext';
import { loadForecast, loadPacingWarning, loadStepsBaseline } from './loadTodayInsights';

type NoticeContext = ActionContext & { notifier: Notifier; healthStore: Pick<HealthStore, 'readStepCount'> };

/** Stores today's early step count when it first exceeds the limit, so at most once a day. */
async function recordEarlySteps({ store, settings, clock, healthStore }: NoticeContext): Promise<void> {
  const now = clock.getTime();
  const date = getDiaryDate(now);
  const { healthSyncOn, subscription } = settings.get();
  if (!healthSyncOn || !canUseFeature(getTier(subscription, now), 'pacing')) return;
  if ((await store.read((db) => getEarlyStepCount(db, date))) !== null) return;

  const deadline = toInstant({ date, time: PACING_STEPS_DEADLINE });
  const steps = await healthStore.readStepCount(getCalendarDayStart(date), Math.min(now, deadline));
  // An out-of-range count is a recording error, and Restore would refuse a backup that holds it.
  if (steps === null || !SIGNAL_VALUE_SCHEMAS.steps.safeParse(steps).success) return;
  await store.write(async (db) => {
    if (exceedsStepLimit(steps, await loadStepsBaseline(db, date)))
      await replaceEarlyStepCount(db, date, steps);
  });
}

async function hasWarning(db: Database, kind: NoticeKind, today: Day): Promise<boolean> {
  if (kind === 'forecast') {
    const forecast = await loadForecast(db, today);
    return forecast.kind === 'ready' && forecast.isWarning;
  }
  const warning = await loadPacingWarning(db, today);
  return warning !== null && shouldNotifyPacing(warning);
}

async function scheduleNotice(notifier: Notifier, notice: Notice, now: Instant): Promise<void> {
  const request = createNoticeRequest(notice, now);
  const pending = (await notifier.listScheduled()).find(({ id }) => id === request.id);
  if (pending?.fingerprint !== getRequestFingerprint(request)) await notifier.schedule(request);
}

async function refreshNotice(
  { store, settings, clock, notifier }: NoticeContext,
  kind: NoticeKind,
): Promise<void> {
  const isPermitted = (await notifier.getPermission()) === 'granted';
  // The notifier is called inside the transaction. A failed call then leaves no record of a notice, and
  // a concurrent refresh by the background task cannot send a second one.
  await store.write(async (db) => {
    const now = clock.getTime();
    const latestNotice = await getLatestNotice(db, kind);
    if (isNoticeSentToday(latestNotice, now)) return;

    const notice = isPermitted ? planNotice(kind, settings.get(), now) : null;
    if (notice !== null && (await hasWarning(db, kind, notice.date))) {
      if (latestNotice?.deliverAt !== notice.deliverAt) await saveNotice(db, notice);
      await scheduleNotice(notifier, notice, now);
    } else {
      await deleteNotice(db, kind);
      await notifier.cancel(getNoticeId(kind));
    }
  });
}

/** The card that explains a notice shows only on the notice's own diary day. */
async function dismissPastNotices({ clock, notifier }: NoticeContext): Promise<void> {
  const today = getDiaryDate(clock.getTime());
  const noticeIds = NOTICE_KINDS.map(getNoticeId);
  for (const { requestId, deliveredAt } of await notifier.listDelivered()) {
    if (noticeIds.includes(requestId) && getDiaryDate(deliveredAt) < today) await notifier.dismiss(requestId);
  }
}

/** Schedules, sends or cancels today's forecast and pacing notices. Changes no row when they are up to date. */
export async function refreshInsightNotices(context: NoticeContext): Promise<void> {
  await dismissPastNotices(context);
  await recordEarlySteps(context);
  for (const kind of NOTICE_KINDS) await refreshNotice(context, kind);
}
