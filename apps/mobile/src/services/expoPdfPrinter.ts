import { getRegionPaperSize, PAPER_DIMENSIONS } from '@quiltday/core/report/pdf/paperSize';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../types/pdfPrinter';

export const expoPdfPrinter: PdfPrinter = {
  getPaperSize: () => getRegionPaperSize(getLocales()[0].regionCode),
  printToFile: async (html, paperSize) => {
    // Without `textZoom`, Android's WebView applies the system font scale and the text overflows the page.
    const { uri } = await printToFileAsync({ html, ...PAPER_DIMENSIONS[paperSize], textZoom: 100 });
    return uri;
  },
};
