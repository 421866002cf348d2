import { getCreditMonth } from '@quiltday/core/report/brief/briefCredit';
import type { ReportPeriod } from '@quiltday/core/report/reportPeriod';
import { findBrief, getBriefCredit, listBriefs } from '@quiltday/storage/queries/briefs';
import { findVisit, getVisitDraft, listVisits, updateVisitChanges } from '@quiltday/storage/queries/visits';
import { exportReportPdf } from '../actions/appointment/exportReportPdf';
import { loadReport } from '../actions/appointment/loadReport';
import { deleteVisit, saveVisit, updateVisitDraft } from '../actions/appointment/visitWrites';
import { prepareBrief, requestBrief } from '../actions/brief/requestBrief';
import { deleteBrief, shareBrief } from '../actions/brief/savedBriefs';
import { createActionHook } from './createActionHook';
import { createQueryHook, createReadHook } from './createQueryHook';

export type { Report } from '../actions/appointment/loadReport';

export const useReport = createQueryHook(
  'report',
  ({ store, clock }, period: ReportPeriod) => store.read((db) => loadReport(db, period, clock.getTime())),
  {
    priority: 'deferred',
    keepsPreviousData: true,
  },
);
export const useVisitDraft = createReadHook('visitDraft', getVisitDraft);
export const useVisits = createReadHook('visits', listVisits, { keepsPreviousData: true });
export const useVisit = createReadHook('visit', findVisit);
export const useBriefs = createReadHook('briefs', listBriefs, { keepsPreviousData: true });
export const useBrief = createReadHook('brief', findBrief);
export const useBriefCredit = createQueryHook('briefCredit', ({ store, clock }) =>
  store.read((db) => getBriefCredit(db, getCreditMonth(clock.getTime()))),
);

export const useUpdateVisitDraft = createActionHook(updateVisitDraft, {
  allowsOverlap: true,
  autosaveKey: 'visitDraft',
});
export const useUpdateVisitChanges = createActionHook(
  ({ store }, id: string, changes: string) => store.write((db) => updateVisitChanges(db, id, changes)),
  { allowsOverlap: true, autosaveKey: 'visitChanges' },
);
export const useSaveVisit = createActionHook(saveVisit);
export const useDeleteVisit = createActionHook(deleteVisit);
export const useExportReportPdf = createActionHook(exportReportPdf, {
  failureMessage: 'The PDF could not be made.',
});
export const usePrepareBrief = createActionHook(prepareBrief);
export const useRequestBrief = createActionHook(requestBrief);
export const useShareBrief = createActionHook(shareBrief, {
  failureMessage: 'The brief could not be shared.',
});
export const useDeleteBrief = createActionHook(deleteBrief);
