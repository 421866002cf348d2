import { expect, test } from './support/fixtures';
import { expectPanelText } from './support/steps';

test.beforeEach(({ app }) => app.startApp());

test.describe('with 60 days of data', () => {
  test.beforeEach(({ app }) => app.tapPanelButtons('60 days'));

  test('acceptance 8: a free user has the 30-day view and a locked 90d chip', async ({ app }) => {
    await app.openTab('Trends');
    await expect(app.findRole('img', /^Chart. Pain averaged .* of 30 days logged/)).toBeVisible();
    await app.tapRadios('90d, locked');
    await expect(app.findRole('heading', 'Quiltday Plus')).toBeVisible();
  });

  test('History locks the 31st day back and says that it is kept', async ({ app }) => {
    await app.tapButtons('History', 'Previous month');
    await expect(app.findText('Your older days are kept')).toBeVisible();
    await app.tapButtons(/ 9 December/);
    await expect(app.findRole('heading', 'Wednesday')).toBeVisible();
    await app.tapButtons('Back', / 8 December/);
    await expect(app.findRole('heading', 'Quiltday Plus')).toBeVisible();
  });

  test('lapsing and then returning loses nothing', async ({ app }) => {
    await app.tapPanelButtons('Grant Plus');
    await app.openTab('Trends');
    await app.tapRadios('90d');
    const expectedSummary = await app
      .findRole('img', /^Chart. Pain .* of 90 days/)
      .getAttribute('aria-label');
    await app.tapPanelButtons('Expire Plus');
    await expect(app.findRole('radio', '30d')).toBeChecked();
    await app.tapRadios('90d, locked', /^Yearly/);
    await app.tapButtons(/^Subscribe for/);
    await expect(app.findRole('img', expectedSummary)).toBeVisible();
  });

  test('the cycle overlay marks period days for a subscriber', async ({ app }) => {
    await app.tapPanelButtons('Grant Plus');
    await app.openTab('Trends');
    await app.tapCheckboxes('Cycle overlay');
    await expect(app.findRole('img', /^Chart. Pain/).locator('path[fill="#A32A3A"]')).toHaveAttribute(
      'd',
      /^M/,
    );
  });
});

test.describe('on the paywall', () => {
  test.beforeEach(({ app }) => app.openTab('More', 'Settings', /^Quiltday Plus/));

  test('starting the trial turns Plus on for a month', async ({ app }) => {
    await expect(app.findText('1 month free')).toBeVisible();
    await app.tapButtons('Start free trial');
    await expect(app.findRole('button', /Active until 6 February 2027/)).toBeVisible();
  });

  test('a cancelled purchase grants nothing', async ({ app }) => {
    await app.selectPanelOptions({ 'Next purchase': 'cancel' });
    await app.tapButtons('Start free trial', 'Restore purchase');
    await expect(app.findText('We found no current Quiltday Plus subscription')).toBeVisible();
  });

  test('a refused purchase says so', async ({ app }) => {
    await app.selectPanelOptions({ 'Next purchase': 'refuse' });
    await app.tapButtons('Start free trial');
    await expect(app.findText('The store did not accept the purchase')).toBeVisible();
  });

  test('a pending purchase turns Plus on only once it is approved', async ({ app }) => {
    await app.selectPanelOptions({ 'Next purchase': 'leavePending' });
    await app.tapButtons('Start free trial');
    await expect(app.findText('waiting for approval')).toBeVisible();
    await app.tapPanelButtons('Approve the pending purchase');
    await expect(app.findText('You have Plus')).toBeVisible();
  });

  test('Restore finds a subscription bought elsewhere', async ({ app, page }) => {
    await app.selectPanelOptions({ 'Store reachable': false });
    await app.tapPanelButtons('Grant Plus');
    await app.tapButtons('Restore purchase');
    await expect(app.findText('We could not reach the store')).toBeVisible();
    // A foreground event would restore the subscription before the button could.
    await page.evaluate(() => addEventListener('visibilitychange', (event) => event.stopPropagation(), true));
    await app.selectPanelOptions({ 'Store reachable': true });
    await app.tapButtons('Restore purchase');
    await expect(app.findText('Quiltday Plus is on')).toBeVisible();
  });

  test('Manage or cancel opens the page of the store', async ({ app }) => {
    await app.tapPanelButtons('Grant Plus');
    await app.tapButtons('Manage or cancel');
    await expectPanelText(app, 'subscription page: 1');
  });

  test('with the store unreachable, Plus holds until it expires', async ({ app }) => {
    await app.tapButtons('Start free trial');
    await app.selectPanelOptions({ 'Store reachable': false });
    await app.setClock('2027-02-06T18:00');
    await expect(app.findText('Active until')).toBeVisible();
    await app.setClock('2027-02-06T20:00');
    await expect(app.findText('Plus ended on 6 February 2027')).toBeVisible();
  });
});
