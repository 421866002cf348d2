import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { enableAirplaneMode, expectPanelText, expectRatings, rateAndWait } from './support/steps';

test.use({ expectedConsoleError: /Failed to load resource/ });
test.beforeEach(({ app }) => app.startApp());

async function searchCity(app, name: string) {
  await app.openTab('More', 'Settings', /^Pressure outlook/);
  await app.fillField('Or type a town or city', name);
  await app.tapButtons('Search');
}

test.describe('with a chosen city', () => {
  test.beforeEach(async ({ app }) => {
    await searchCity(app, 'London');
    await app.tapButtons(/^London England/, 'Back', 'Back');
    await app.openTab('Today');
    await expect(app.findRole('group', 'Pressure outlook')).toContainText('Updated just now');
  });

  test('acceptance 7: offline, the strip shows five cached days with their age and the roughest day', async ({
    app,
    page,
  }) => {
    await enableAirplaneMode(app);
    await app.setClock('2027-01-07T22:30');
    await page.reload();
    const strip = app.findRole('group', 'Pressure outlook');
    await expect(strip.getByRole('img')).toHaveCount(5);
    await expect(strip).toContainText(/looks roughest.*Updated 3 hours ago/);
  });

  test('after 24 hours offline, the strip is marked stale and drops past days', async ({ app, page }) => {
    await enableAirplaneMode(app);
    await app.setClock('2027-01-09T09:00');
    const strip = app.findRole('group', 'Pressure outlook');
    await expect(strip).toContainText('may be out of date');
    await expect(strip.getByRole('img')).toHaveCount(3);
    await expectAccessibleScreen(page, 'Today with a stale outlook');
  });

  test('with the server down, a check-in still saves', async ({ app, page }) => {
    await app.selectPanelOptions({ 'Server fault': 'down' });
    await app.tapPanelButtons('+1 day');
    await rateAndWait(app, 'Pain 5');
    await page.reload();
    await expectRatings(app, ['Pain 5']);
  });
});

test('a city with no match leaves the strip hidden', async ({ app }) => {
  await searchCity(app, 'Zzyzx');
  await expect(app.findText('We found no place with that name')).toBeVisible();
  await app.tapButtons('Back', 'Back');
  await app.openTab('Today');
  await expect(app.findText('hPa')).toHaveCount(0);
});

test('the device location is rounded to 0.1 degree before it is sent', async ({ app, page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 53.80123, longitude: -1.54876 });
  const request = page.waitForRequest('**/api/pressure?*');
  await app.openTab('More', 'Settings', /^Pressure outlook/, 'Use my location');
  const { searchParams } = new URL((await request).url());
  expect([searchParams.get('lat'), searchParams.get('lon')]).toEqual(['53.8', '-1.5']);
});

test('acceptance 11: events are sent only while analytics is on', async ({ app, page }) => {
  const eventBodies = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/events') && eventBodies.push(request.postDataJSON()),
  );

  async function toggleAnalyticsThenOpenTrends() {
    await app.openTab('More', 'Settings');
    await app.findRole('switch', /^Share usage/).click();
    await app.tapButtons('Back');
    await app.openTab('Trends');
  }
  await toggleAnalyticsThenOpenTrends();
  await expectPanelText(app, /trendsViewed"} → 20\d/);
  await toggleAnalyticsThenOpenTrends();
  await app.openTab('Patterns');
  await app.openTab('Today');
  await rateAndWait(app, 'Pain 5');
  expect(eventBodies).toEqual([{ name: 'trendsViewed' }, { name: 'settingsViewed' }]);
});
