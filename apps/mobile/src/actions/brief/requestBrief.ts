import { getRangeEndingOn } from '@quiltday/core/calendar/day';
import { getDiaryDate } from '@quiltday/core/calendar/diaryTime';
import type { Instant } from '@quiltday/core/calendar/wallClock';
import { BRIEF_DAY_COUNT, type Brief } from '@quiltday/core/report/brief/brief';
import { getCreditMonth } from '@quiltday/core/report/brief/briefCredit';
import { buildBriefRecords } from '@quiltday/core/report/brief/briefRecords';
import type { BriefFailure } from '@quiltday/core/report/brief/describeBrief';
import type { PeriodRecords } from '@quiltday/core/report/periodRecords';
import { canUseFeature, getTier } from '@quiltday/core/subscription/gate';
import { getBriefCredit, incrementBriefUsage, insertBrief } from '@quiltday/storage/queries/briefs';
import { getLastEraseTime } from '@quiltday/storage/queries/erase';
import type { Store } from '@quiltday/storage/store';
import type { Billing } from '../../types/billing';
import type { BriefService } from '../../types/briefService';
import type { ActionContext } from '../actionContext';
import { loadReportSources } from '../appointment/loadReport';

type BriefContext = ActionContext & { brief: BriefService; billing: Pick<Billing, 'getProof'> };

interface FailedResult {
  kind: 'failed';
  reason: BriefFailure;
}

type PrepareBriefResult = { kind: 'ready'; records: PeriodRecords } | FailedResult;
type RequestBriefResult = { kind: 'saved'; brief: Brief } | FailedResult;

const pendingRequests = new WeakMap<Store, Promise<RequestBriefResult>>();

async function findEntitlementFailure(
  { store, settings }: ActionContext,
  now: Instant,
): Promise<BriefFailure | null> {
  if (!canUseFeature(getTier(settings.get().subscription, now), 'brief')) return 'notSubscribed';
  const credit = await store.read((db) => getBriefCredit(db, getCreditMonth(now)));
  return credit.remainingCount === 0 ? 'noCredit' : null;
}

/** Collects the records for the consent sheet. Nothing is sent. */
export async function prepareBrief(context: ActionContext): Promise<PrepareBriefResult> {
  const now = context.clock.getTime();
  const reason = await findEntitlementFailure(context, now);
  if (reason) return { kind: 'failed', reason };

  const range = getRangeEndingOn(getDiaryDate(now), BRIEF_DAY_COUNT);
  const records = buildBriefRecords(await context.store.read((db) => loadReportSources(db, range, now)));
  return records.days.some((day) => day.isLogged)
    ? { kind: 'ready', records }
    : { kind: 'failed', reason: 'noEntries' };
}

async function generateAndSaveBrief(
  context: BriefContext,
  records: PeriodRecords,
): Promise<RequestBriefResult> {
  const requestedAt = context.clock.getTime();
  const reason = await findEntitlementFailure(context, requestedAt);
  if (reason) return { kind: 'failed', reason };
  const lastEraseTime = await context.store.read(getLastEraseTime);

  const proofResult = await context.billing.getProof();
  if (proofResult.kind !== 'found') {
    return { kind: 'failed', reason: proofResult.kind === 'none' ? 'notSubscribed' : 'unreachable' };
  }
  const result = await context.brief.generateBrief({ proof: proofResult.proof, records });
  if (result.kind === 'failed') return result;

  const brief: Brief = {
    id: context.createId(),
    startDate: records.range.start,
    endDate: records.range.end,
    ...result.content,
    createdAt: requestedAt,
  };
  return context.store.write<RequestBriefResult>(async (db) => {
    if ((await getLastEraseTime(db)) !== lastEraseTime) return { kind: 'failed', reason: 'diaryErased' };
    await insertBrief(db, brief);
    await incrementBriefUsage(db, getCreditMonth(requestedAt));
    return { kind: 'saved', brief };
  });
}

/**
 * Sends the `records` from `prepareBrief` that the user consented to, then saves the brief and uses the
 * credit in one transaction. A call made while a request is pending returns that request's promise.
 */
export function requestBrief(context: BriefContext, records: PeriodRecords): Promise<RequestBriefResult> {
  const { store } = context;
  const request =
    pendingRequests.get(store) ??
    generateAndSaveBrief(context, records).finally(() => pendingRequests.delete(store));
  pendingRequests.set(store, request);
  return request;
}
