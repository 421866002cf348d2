import { getRegionPaperSize } from '@quiltday/core/report/pdf/paperSize';
import type { PdfPrinter } from '@quiltday/mobile/src/types/pdfPrinter';

const PDF_ROUTE_URL = `${process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? ''}/dev/pdf`;

/** Prints in the dev server's Chromium, because expo-print only opens the print dialog in a browser. */
export const devPdfPrinter: PdfPrinter = {
  getPaperSize: () => getRegionPaperSize(new Intl.Locale(navigator.language).region ?? null),
  printToFile: async (html, paperSize) => {
    const response = await fetch(`${PDF_ROUTE_URL}?paperSize=${paperSize}`, {
      method: 'POST',
      headers: { 'Content-Type': 'text/html; charset=utf-8' },
      body: html,
    });
    if (!response.ok) throw new Error(`POST /dev/pdf failed with status ${response.status}`);
    return URL.createObjectURL(await response.blob());
  },
};
