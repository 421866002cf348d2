// Redraws docs/screens.png from the exported web build, with the one-year sample diary.
import { fileURLToPath } from 'node:url';
import { IDLE_DELAY_MS } from '../bench/browser/paintTiming';
import { runWithBrowser } from '../bench/browser/session';

const OUTPUT_PATH = fileURLToPath(new URL('../../docs/screens.png', import.meta.url));

await runWithBrowser(async (openSession) => {
  const { app } = await openSession('One year');
  const { page } = app;
  const images: string[] = [];

  async function captureScreen(): Promise<void> {
    await page.waitForTimeout(IDLE_DELAY_MS);
    const base64 = (await page.screenshot()).toString('base64');
    images.push(`<img style="border-radius:28px" src="data:image/png;base64,${base64}">`);
  }

  await app.tapRadios('Pain 6 of 10', 'Fatigue 5 of 10', 'Fog 3 of 10', 'Sleep quality 4 of 10');
  await captureScreen();
  await app.tapButtons('History', 'Previous month');
  await captureScreen();
  await app.tapButtons('Back');
  await app.openTab('Patterns');
  await captureScreen();
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openTab('Trends');
  await captureScreen();

  await page.goto('about:blank');
  await page.setContent(
    `<body style="display:flex;gap:24px;width:max-content;margin:0;padding:24px;background:#d9d1c7">${images.join('')}`,
  );
  await page.screenshot({ path: OUTPUT_PATH, fullPage: true });
});
