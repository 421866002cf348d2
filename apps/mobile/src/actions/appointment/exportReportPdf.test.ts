import { describe, expect, it, vi } from 'vitest';
import { createTestReportContext, SUBSCRIPTION_END } from '../../../test/testReportContext';
import type { PdfPrinter } from '../../types/pdfPrinter';
import { exportReportPdf } from './exportReportPdf';

const PDF_URI = 'file:///cache/Print/1.pdf';

async function createPdfContext() {
  const printToFile = vi.fn<PdfPrinter['printToFile']>(async () => PDF_URI);
  return {
    ...(await createTestReportContext()),
    pdfPrinter: { getPaperSize: () => 'Letter' as const, printToFile },
  };
}

describe('exporting the PDF', () => {
  it("prints the summary, the name and the questions on the region's paper", async () => {
    const context = await createPdfContext();
    await context.settings.update({ reportName: 'Maya Okafor' });
    await exportReportPdf(context, 'last30Days', ['Could I try hydrotherapy?']);
    expect(context.pdfPrinter.printToFile).toHaveBeenCalledExactlyOnceWith(
      expect.stringMatching(
        /Maya Okafor.*Pain averaged 5\.0.*1 of 30 days logged.*Could I try hydrotherapy\?/s,
      ),
      'Letter',
    );
  });

  it('shares the printed file under a dated name', async () => {
    const context = await createPdfContext();
    await exportReportPdf(context, 'last30Days', []);
    expect(context.files.sharedFiles).toEqual([
      { baseName: 'Quiltday report 2027-01-07', type: 'pdf', uri: PDF_URI },
    ]);
  });

  it('rejects and shares nothing when printing fails', async () => {
    const context = await createPdfContext();
    context.pdfPrinter.printToFile.mockRejectedValue(new Error('disk is full'));
    await expect(exportReportPdf(context, 'last30Days', [])).rejects.toThrow('disk is full');
    expect(context.files.sharedFiles).toEqual([]);
  });

  it('is locked after the subscription ends', async () => {
    const context = await createPdfContext();
    context.setTime(SUBSCRIPTION_END);
    expect(await exportReportPdf(context, 'last30Days', [])).toEqual({ kind: 'locked' });
    expect(context.pdfPrinter.printToFile).not.toHaveBeenCalled();
  });
});
