import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { expectRatings, rateAndWait } from './support/steps';

test.use({ expectedConsoleError: /shouldPickerCrash/ });

test.beforeEach(async ({ app }) => {
  await app.startApp();
  await rateAndWait(app, 'Pain 4');
});

test('a database that fails to open offers Retry and keeps its data', async ({ app, page }) => {
  await app.selectPanelOptions({ 'Database fault': 'open' });
  await page.reload();
  await expect(app.findText('could not open your diary')).toBeVisible();
  await expectAccessibleScreen(page, 'Start-up failure');
  await app.selectPanelOptions({ 'Database fault': 'none' });
  await app.tapButtons('Retry');
  await expectRatings(app, ['Pain 4']);
});

test('a crashed screen offers Retry and keeps the data', async ({ app }) => {
  await app.selectPanelOptions({ 'Pickers crash': true });
  await app.tapButtons('History', 'Go to a date');
  await expect(app.findText('Something went wrong')).toBeVisible();
  await app.tapButtons('Retry');
  await expectRatings(app, ['Pain 4']);
});

test('a failed read shows an error instead of an empty chart', async ({ app }) => {
  await app.selectPanelOptions({ 'Database fault': 'read' });
  await app.openTab('Trends');
  await expect(app.findText('This could not be loaded')).toBeVisible();
});

test('a second browser tab says that it waits for the first', async ({ context }) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('open in another tab')).toBeVisible();
});
