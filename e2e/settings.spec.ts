import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { expectPanelText, expectRatings, openLink, rateAndWait } from './support/steps';

test.beforeEach(async ({ app }) => {
  await app.startApp({ time: '2027-01-07T15:00Z' });
  await rateAndWait(app, 'Pain 4');
  await app.openTab('More', 'Settings');
});

test('later log times extend the morning', async ({ app }) => {
  await app.pickDateTime('Morning check-in', '11:00');
  await openLink(app, 'today');
  await expect(app.findRole('radio', 'Morning')).toBeChecked();
});

test('a morning time after the evening time is refused', async ({ app }) => {
  await app.pickDateTime('Morning check-in', '21:00');
  await expect(app.findText('Choose a time before your evening check-in')).toBeVisible();
  await expect(app.findRole('button', 'Morning check-in, 08:00')).toBeVisible();
});

test('the dark theme is kept after reopening', async ({ app, page }) => {
  await app.tapRadios('Dark');
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(23, 19, 27)');
});

test('Large buttons makes each band cell at least 48 wide', async ({ app }) => {
  await app.findRole('switch', /^Large buttons/).click();
  await openLink(app, 'today');
  expect((await app.findRole('radio', 'Pain 4 of 10').boundingBox()).width).toBeGreaterThanOrEqual(48);
});

test.describe('with the app lock on', () => {
  test.beforeEach(async ({ app }) => {
    await app.findRole('switch', /^App lock/).click();
    await expect(app.findRole('switch', /^App lock/)).toBeChecked();
    await app.selectPanelOptions({ 'Unlock result': 'cancelled' });
  });

  test('the diary is hidden at launch until authentication succeeds', async ({ app, page }) => {
    await page.reload();
    await expect(app.findText('Quiltday is locked')).toBeVisible();
    await expect(app.findText('Sleep quality')).toBeHidden();
    await expectAccessibleScreen(page, 'Lock');
    await app.selectPanelOptions({ 'Unlock result': 'authenticated' });
    await app.tapButtons('Unlock');
    await expectRatings(app, ['Pain 4']);
  });

  test('leaving the app locks it without losing a half-typed form', async ({ app }) => {
    await app.tapButtons(/^Pressure outlook/);
    await app.fillField('Or type a town or city', 'Lee');
    await app.tapPanelButtons('Leave the app and return');
    await expect(app.findText('Quiltday is locked')).toBeVisible();
    await app.selectPanelOptions({ 'Unlock result': 'authenticated' });
    await app.tapButtons('Unlock');
    await expect(app.findRole('textbox', 'Or type a town or city')).toHaveValue('Lee');
  });

  test('the widgets and the app switcher show no values', async ({ app }) => {
    await expectPanelText(app, '"valuesHidden": true');
    await expectPanelText(app, 'App switcher picture: hidden');
  });
});
