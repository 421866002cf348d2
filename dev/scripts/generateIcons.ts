// Renders the app icon, splash and notification images in apps/mobile/assets from the logo definition.
import { chromium } from '@playwright/test';
import {
  DARK_PALETTE,
  getSeverityColor,
  LIGHT_PALETTE,
  type Palette,
} from '@quiltday/core/appearance/palette';
import { QUILT_MARK_SEVERITIES } from '@quiltday/core/appearance/quiltMark';
import { fileURLToPath } from 'node:url';
import { getChromiumLaunchOptions } from './chromium';

interface IconSpec {
  name: string;
  sizePx: number;
  /** The logo's width as a fraction of the image's. */
  markFraction: number;
  /** Null draws a white silhouette, which Android tints. */
  palette: Palette | null;
  background?: string;
}

const ICONS: IconSpec[] = [
  {
    name: 'icon',
    sizePx: 1024,
    markFraction: 0.7,
    palette: LIGHT_PALETTE,
    background: LIGHT_PALETTE.colors.background,
  },
  { name: 'adaptive-icon', sizePx: 1024, markFraction: 0.44, palette: LIGHT_PALETTE },
  { name: 'monochrome-icon', sizePx: 1024, markFraction: 0.44, palette: null },
  { name: 'splash-icon', sizePx: 512, markFraction: 0.66, palette: LIGHT_PALETTE },
  { name: 'splash-icon-dark', sizePx: 512, markFraction: 0.66, palette: DARK_PALETTE },
  { name: 'notification-icon', sizePx: 96, markFraction: 0.84, palette: null },
  { name: 'favicon', sizePx: 48, markFraction: 1, palette: LIGHT_PALETTE },
];

function renderIconHtml({ markFraction, palette, background = 'transparent' }: IconSpec): string {
  const patches = QUILT_MARK_SEVERITIES.flatMap((row, rowIndex) =>
    row.map((severity, columnIndex) => {
      const fill = palette ? getSeverityColor(palette, severity) : 'white';
      return `<rect x="${columnIndex * 35}" y="${rowIndex * 35}" width="30" height="30" rx="8" fill="${fill}"/>`;
    }),
  );
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg viewBox="0 0 100 100" width="${markFraction * 100}%">${patches.join('')}</svg></body>`;
}

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
  await page.setContent(renderIconHtml(icon));
  const path = fileURLToPath(new URL(`../../apps/mobile/assets/${icon.name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: icon.background === undefined });
}
await browser.close();
