import { expect, test, type Page } from '@playwright/test';
import { PAPER_SIZES } from '@quiltday/core/report/pdf/paperSize';
import { buildReportHtml } from '@quiltday/core/report/pdf/reportHtml';
import {
  createCrowdedReport,
  createMaximumLengthReport,
  createReportContent,
  createTypicalReport,
} from '@quiltday/core/test/reportContents';

/** Enlarges Chromium's output (96 pixels per inch) to the size at which WebKit prints (90). */
const WEBKIT_PRINT_SCALE = 96 / 90;

const REPORTS = {
  'an empty diary': createReportContent(),
  'a typical diary': createTypicalReport(),
  'a crowded diary': createCrowdedReport(),
  'a crowded diary over 90 days': createCrowdedReport({ start: '2026-10-10', end: '2027-01-07' }),
  'unbroken wide letters': createMaximumLengthReport('W'),
  'Japanese text': createMaximumLengthReport('線維筋痛症'),
  'Arabic text': createMaximumLengthReport('مستشفى '),
  emoji: createMaximumLengthReport('💊'),
};

function countPdfPages(pdf: Buffer) {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

/** The text nodes that extend outside an ancestor block or overlap another text node. */
function findMisplacedText(page: Page) {
  return page.evaluate(() => {
    const fragments: { node: Node; rect: DOMRect }[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.textContent?.trim()) continue;
      const range = document.createRange();
      range.selectNodeContents(node);
      // A font's content area is taller than its glyphs, so only the middle 60% of the height is compared.
      for (const { x, y, width, height } of range.getClientRects()) {
        fragments.push({ node, rect: new DOMRect(x + 0.5, y + 0.2 * height, width - 1, 0.6 * height) });
      }
    }

    const isOutsideAncestor = (rect: DOMRect, element: Element | null): boolean => {
      if (!element) return false;
      const box = element.getBoundingClientRect();
      const isInside =
        rect.left >= box.left && rect.right <= box.right && rect.top >= box.top && rect.bottom <= box.bottom;
      return !isInside || isOutsideAncestor(rect, element.parentElement);
    };
    const areOverlapping = (first: DOMRect, second: DOMRect) =>
      first.left < second.right &&
      second.left < first.right &&
      first.top < second.bottom &&
      second.top < first.bottom;

    return fragments
      .filter(
        ({ node, rect }) =>
          isOutsideAncestor(rect, node.parentElement) ||
          fragments.some((other) => other.node !== node && areOverlapping(rect, other.rect)),
      )
      .map(({ node }) => node.textContent?.trim());
  });
}

test.use({ viewport: { width: 816, height: 1123 }, isMobile: false });

for (const paperSize of PAPER_SIZES) {
  test.describe(`the PDF on ${paperSize}`, () => {
    for (const [reportName, report] of Object.entries(REPORTS)) {
      test(`is one page for ${reportName}, at Android's and iOS's print scale`, async ({ page }) => {
        await page.setContent(buildReportHtml(report, paperSize));
        expect(countPdfPages(await page.pdf({ format: paperSize }))).toBe(1);
        expect(countPdfPages(await page.pdf({ format: paperSize, scale: WEBKIT_PRINT_SCALE }))).toBe(1);
      });

      test(`neither clips nor overlaps text for ${reportName}`, async ({ page }) => {
        await page.setContent(buildReportHtml(report, paperSize));
        expect(await findMisplacedText(page)).toEqual([]);
      });
    }

    test('counts the medications and questions that do not fit', async ({ page }) => {
      await page.setContent(buildReportHtml(createCrowdedReport(), paperSize));
      await expect(page.locator('.medications li')).toHaveCount(6);
      await expect(page.locator('.medications')).toContainText('and 9 more');
      await expect(page.locator('.questions li')).toHaveCount(11);
      await expect(page.locator('.questions')).toContainText('and 9 more');
    });
  });
}

test('the PDF stays one page even when its text overflows', async ({ page }) => {
  await page.setContent(buildReportHtml(createCrowdedReport(), 'Letter'));
  await page.addStyleTag({ content: 'body { letter-spacing: 0.5em; }' });
  expect(await findMisplacedText(page)).toContain('and 9 more');
  expect(countPdfPages(await page.pdf({ format: 'Letter', scale: WEBKIT_PRINT_SCALE }))).toBe(1);
});

test('the PDF prints a medication name that contains markup as typed', async ({ page }) => {
  await page.setContent(buildReportHtml(createTypicalReport(), 'A4'));
  await expect(page.getByText('<b>A&B</b>', { exact: true })).toBeVisible();
});
