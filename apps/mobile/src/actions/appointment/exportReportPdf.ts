import { buildReportHtml } from '@quiltday/core/report/pdf/reportHtml';
import type { ReportPeriod } from '@quiltday/core/report/reportPeriod';
import { canUseFeature, getTier } from '@quiltday/core/subscription/gate';
import type { FileService } from '../../types/fileService';
import type { PdfPrinter } from '../../types/pdfPrinter';
import type { ActionContext } from '../actionContext';
import { loadReport } from './loadReport';

type PdfContext = ActionContext & { pdfPrinter: PdfPrinter; files: Pick<FileService, 'shareFile'> };

/** Builds the PDF on the device and opens the share sheet. `questions` are the form's current values. */
export async function exportReportPdf(
  { store, settings, clock, pdfPrinter, files }: PdfContext,
  period: ReportPeriod,
  questions: readonly string[],
): Promise<{ kind: 'shared' | 'locked' }> {
  const now = clock.getTime();
  const { subscription, reportName } = settings.get();
  if (!canUseFeature(getTier(subscription, now), 'pdf')) return { kind: 'locked' };

  const { summary } = await store.read((db) => loadReport(db, period, now));
  const paperSize = pdfPrinter.getPaperSize();
  const uri = await pdfPrinter.printToFile(
    buildReportHtml({ summary, questions, reportName }, paperSize),
    paperSize,
  );
  await files.shareFile({ baseName: `Quiltday report ${summary.range.end}`, type: 'pdf', uri });
  return { kind: 'shared' };
}
