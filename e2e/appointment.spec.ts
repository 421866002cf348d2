import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { enableAirplaneMode } from './support/steps';

test.use({ expectedConsoleError: /Failed to load resource/ });

test.beforeEach(async ({ app }) => {
  await app.startApp();
  await app.tapPanelButtons('60 days', 'Grant Plus');
  await app.openTab('More', /^Appointment/);
});

test.describe('the visit notes', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapRadios('Questions');
    await app.tapButtons('Add a question');
    await app.fillField('Question 1', 'Could hydrotherapy help?');
    await app.fillField('What changed', 'Referred to physio');
  });

  test('survive leaving the screen', async ({ app, page }) => {
    await app.tapButtons('Back', /^Appointment/);
    await app.tapRadios('Questions');
    await expect(app.findRole('textbox', 'Question 1')).toHaveValue('Could hydrotherapy help?');
    await expect(app.findRole('textbox', 'What changed')).toHaveValue('Referred to physio');
    await expectAccessibleScreen(page, 'Appointment questions');
  });

  test('become a visit that stays readable after a lapse', async ({ app, page }) => {
    await app.tapButtons('Save visit');
    await expect(app.findRole('heading', 'Visit')).toBeVisible();
    await app.tapButtons('Back');
    await app.tapPanelButtons('Expire Plus');
    await app.tapButtons(/^Visit, 7 January 2027/);
    await expect(app.findRole('textbox', 'What changed')).toHaveValue('Referred to physio');
    await expectAccessibleScreen(page, 'Visit');
  });
});

test.describe('sharing', () => {
  test.beforeEach(({ app }) => app.tapRadios('Share'));

  test('acceptance 9: a subscriber exports a one-page PDF in airplane mode', async ({ app }) => {
    await enableAirplaneMode(app);
    const pdf = (await app.downloadFile('Export PDF')).toString('latin1');
    expect(pdf).toMatch(/^%PDF/);
    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
  });

  test('acceptance 10: an unreachable server shows an error and leaves the credit at 1', async ({
    app,
    page,
  }) => {
    await enableAirplaneMode(app);
    await app.tapButtons('Request AI brief');
    await expect(app.findText('What will be sent')).toBeVisible();
    await expectAccessibleScreen(page, 'Consent sheet');
    await app.tapButtons('Agree and send');
    await expect(app.findText('We could not connect')).toBeVisible();
    await expect(app.findText('1 brief remaining')).toBeVisible();
    await expectAccessibleScreen(page, 'Appointment sharing');
  });

  for (const fault of ['timeout', 'refusal', 'truncated', 'malformed', 'inventedNumber']) {
    test(`the brief fault "${fault}" leaves the credit at 1`, async ({ app }) => {
      await app.selectPanelOptions({ 'Brief fault': fault });
      await app.tapButtons('Request AI brief', 'Agree and send');
      await expect(app.findText('This has not used your brief')).toBeVisible({ timeout: 30_000 });
      await expect(app.findText('1 brief remaining')).toBeVisible();
    });
  }

  test('a failure is still reported after leaving the section', async ({ app, page }) => {
    const heldRoute = new Promise((resolve) => page.route('**/api/brief', resolve));
    await app.tapButtons('Request AI brief', 'Agree and send');
    await app.tapRadios('Numbers');
    await (await heldRoute).abort();
    await expect(app.findText('We could not connect')).toBeVisible();
  });

  test('a double tap sends one request', async ({ app, page }) => {
    const requests = [];
    page.on('request', (request) => request.url().endsWith('/brief') && requests.push(request));
    await app.tapButtons('Request AI brief');
    await app.findRole('button', 'Agree and send').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
    await expect(app.findText('Written by AI')).toBeVisible();
    expect(requests).toHaveLength(1);
  });

  test('a shared brief is labelled as written by AI', async ({ app, page }) => {
    await app.tapButtons('Request AI brief', 'Agree and send');
    expect((await app.downloadFile('Share')).toString()).toContain('Written by AI');
    await expectAccessibleScreen(page, 'Brief');
  });

  test('a new month restores a used credit', async ({ app }) => {
    await app.tapButtons('Request AI brief', 'Agree and send');
    await expect(app.findText('Written by AI')).toBeVisible();
    await app.tapButtons('Back');
    await expect(app.findText('0 briefs remaining')).toBeVisible();
    await app.setClock('2027-02-01T09:00');
    await expect(app.findText('1 brief remaining')).toBeVisible();
  });
});
