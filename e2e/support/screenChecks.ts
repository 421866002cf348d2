import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs in the page. Lists text that extends outside an ancestor, or that has a word broken across lines. */
function findClippedText() {
  const problems: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? '';
    const range = document.createRange();
    if (
      !node.parentElement?.checkVisibility() ||
      node.parentElement.closest('textarea, [aria-hidden="true"]:has(main)')
    )
      continue;

    for (const { 0: word, index } of text.matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) problems.push(`"${word}" is broken across lines`);
      const box = range.getBoundingClientRect();
      let isInScrollView = false;
      for (
        let ancestor: HTMLElement | null = node.parentElement;
        ancestor;
        ancestor = ancestor.parentElement
      ) {
        const style = getComputedStyle(ancestor);
        const limit = ancestor.getBoundingClientRect();
        isInScrollView ||= style.overflowY === 'auto';
        const overflowX = Math.max(limit.left - box.left, box.right - limit.right);
        const overflowY = isInScrollView ? 0 : Math.max(limit.top - box.top, box.bottom - limit.bottom);
        if (style.display !== 'contents' && (overflowX > 1 || overflowY > 2))
          problems.push(`"${text}" overflows`);
        if (style.position === 'fixed') break;
      }
    }
  }
  return [...new Set(problems)];
}

/** Waits until the DOM has stopped changing and every finite animation has ended. */
function waitForIdle(page: Page) {
  return page.evaluate(async () => {
    let previousHtml = '';
    while (
      previousHtml !== document.body.innerHTML ||
      document.querySelector('[aria-label="Loading"]:not([aria-hidden="true"] *)')
    ) {
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, 150));
    }
    const animations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(animations.map(({ finished }) => finished));
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 50)));
  });
}

/** Asserts that the current screen has no axe violation and no clipped text. */
export async function expectAccessibleScreen(page: Page, screenName: string) {
  await waitForIdle(page);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
  expect.soft(await page.evaluate(findClippedText), `clipped text on ${screenName}`).toEqual([]);
}
