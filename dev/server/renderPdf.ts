import { chromium } from '@playwright/test';
import type { PaperSize } from '@quiltday/core/report/pdf/paperSize';
import { getChromiumLaunchOptions } from '../scripts/chromium';

/** Prints `html` in a new Chromium process, with JavaScript disabled and every request aborted. */
export async function renderPdf(html: string, paperSize: PaperSize): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const context = await browser.newContext({ javaScriptEnabled: false, offline: true });
    await context.route('**/*', (route) => route.abort());
    const page = await context.newPage();
    await page.setContent(html);
    return await page.pdf({ format: paperSize });
  } finally {
    await browser.close();
  }
}
