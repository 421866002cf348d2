import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { expectRatings, openLink, rateAndWait, waitUntilSaved } from './support/steps';

test.beforeEach(async ({ app }) => {
  await app.startApp();
  await rateAndWait(app, 'Fatigue 5');
  await app.selectPanelOptions({ 'Database fault': 'write' });
});

test.describe('after two failed taps', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapRadios('Pain 6 of 10', 'Fog 2 of 10');
    await expect(app.findText('That did not save.')).toBeVisible();
    await expectRatings(app, ['Fatigue 5']);
    await app.selectPanelOptions({ 'Database fault': 'none' });
  });

  test('one Retry saves both', async ({ app, page }) => {
    await expectAccessibleScreen(page, 'Today with a failed save');
    await app.tapButtons('Retry');
    await waitUntilSaved(app);
    await expectRatings(app, ['Pain 6', 'Fatigue 5', 'Fog 2']);
  });

  test('Retry does not overwrite a newer rating', async ({ app }) => {
    await rateAndWait(app, 'Pain 9');
    await app.tapButtons('Retry');
    await expectRatings(app, ['Pain 9', 'Fatigue 5', 'Fog 2']);
  });
});

test('Retry of a failed tap does not repeat a failed Erase', async ({ app }) => {
  await app.openTab('More', 'Settings', 'Erase everything');
  await app.fillField('Type ERASE to confirm', 'ERASE');
  await app.tapButtons('Erase for good');
  await expect(app.findText('some of your data may still be here')).toBeVisible();
  await openLink(app, 'today');
  await app.tapRadios('Pain 6 of 10');
  await expect(app.findRole('button', 'Retry')).toBeVisible();
  await app.selectPanelOptions({ 'Database fault': 'none' });
  await app.tapButtons('Retry');
  await waitUntilSaved(app);
  await expectRatings(app, ['Pain 6', 'Fatigue 5']);
});
