import { TAB_ROUTES, visitTabScreens } from '../dev/driver/screenRoutes';
import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';

const VARIANTS = [
  { title: 'empty, light, 390 wide', hasSample: false, colorScheme: 'light', width: 390, textScale: 1 },
  {
    title: 'full, dark, 320 wide, 200% text',
    hasSample: true,
    colorScheme: 'dark',
    width: 320,
    textScale: 2,
  },
] as const;

for (const { title, hasSample, colorScheme, width, textScale } of VARIANTS) {
  test.describe(title, () => {
    test.use({ colorScheme, viewport: { width, height: 700 } });

    for (const tabRoute of TAB_ROUTES) {
      test(`every screen under ${tabRoute.name} is accessible`, async ({ app, page }) => {
        test.slow();
        await app.startApp();
        await app.selectPanelOptions({ 'Text scale': textScale });
        if (hasSample) await app.tapPanelButtons('One year', 'Grant Plus');
        await visitTabScreens(app, tabRoute, hasSample, async (route, opener) => {
          await opener.click();
          if (hasSample) await expect(app.findText(route.readyText).first()).toBeVisible();
          await expectAccessibleScreen(page, route.name);
        });
      });
    }

    test('every onboarding step is accessible', async ({ app, page }) => {
      await app.startApp({ isOnboarded: false });
      await app.selectPanelOptions({ 'Text scale': textScale });
      for (const buttonName of ['I understand', ...Array(6).fill('Next'), 'Go to Today']) {
        await expectAccessibleScreen(page, await page.getByRole('heading', { level: 1 }).innerText());
        await app.tapButtons(buttonName);
      }
      await expect(app.findRole('heading', 'Today')).toBeVisible();
    });
  });
}
