import type { PaperSize } from '@quiltday/core/report/pdf/paperSize';

export interface PdfPrinter {
  /** The usual paper of the device's region. */
  getPaperSize: () => PaperSize;
  /** Renders `html` to a temporary PDF, with no page margins, and returns its URI. */
  printToFile: (html: string, paperSize: PaperSize) => Promise<string>;
}
