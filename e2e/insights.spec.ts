import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { expectPanelText, importDays, rateAndWait } from './support/steps';

test.beforeEach(({ app }) => app.startApp());

test('acceptance 6: with 20 logged days, Patterns needs 28 and shows no cards', async ({ app, page }) => {
  await app.tapPanelButtons('20 days');
  await app.openTab('Patterns');
  await expect(app.findText('Needs 28 days')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('an all-zero diary has nothing clear yet', async ({ app }) => {
  await importDays(app, 'pain,fog', Array(40).fill('0,0'));
  await app.openTab('Patterns');
  await expect(app.findText('Nothing clear yet')).toBeVisible();
});

test('a free user sees two patterns and a lock', async ({ app, page }) => {
  await app.tapPanelButtons('One year');
  await app.openTab('Patterns');
  await expect(page.getByRole('article')).toHaveCount(2);
  await app.tapButtons(/more pattern/);
  await expect(app.findRole('heading', 'Quiltday Plus')).toBeVisible();
});

test('Test it on a pattern starts an experiment for its tag', async ({ app }) => {
  await app.tapPanelButtons('One year', 'Grant Plus');
  await app.openTab('Patterns', 'Test it', /^Start today/);
  await expect(app.findText('Day 1 of 14')).toBeVisible();
  await expect(app.findText('Fog without “stress”')).toBeVisible();
});

test('Ask gives a computed answer with its number of days', async ({ app }) => {
  await importDays(app, 'pain', [2, 4, 9]);
  await app.openTab('Patterns', 'Average pain, last 14 days');
  await expect(app.findRole('status', 'Answer')).toContainText(/5\.0.*3 (\w+ )*days/);
});

test('two high days start a flare, and what helped shows on its page', async ({ app, page }) => {
  await importDays(app, 'pain', [...Array(30).fill(4), 7]);
  await app.openTab('Today');
  await rateAndWait(app, 'Pain 8');
  await app.tapCheckboxes('Heat');
  await app.tapButtons('About this flare');
  await expect(app.findText(/began on 6 January.*peaked at 8.*heat helped/)).toBeVisible();
  await expectAccessibleScreen(page, 'Flare');
});

test('the person can start and end a flare', async ({ app }) => {
  await app.openTab('Patterns', /^Flares/, 'I am in a flare');
  await app.tapPanelButtons('+1 day');
  await app.tapButtons(/^Flare,/, 'This flare is over', 'Back');
  await expect(app.findRole('button', /^Flare, 7.* to 8 January/)).toContainText('2 days');
});

test.describe('for a subscriber', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapPanelButtons('Grant Plus');
    await app.selectPanelOptions({ Permission: 'granted' });
  });

  test('a high forecast shows a card and notifies at 20:00', async ({ app, page }) => {
    await importDays(app, 'pain', [...Array(30).fill(3), 8, 9, 9, 9], '2027-01-07');
    await app.openTab('Today');
    await expect(app.findRole('group', 'Tomorrow')).toContainText('Keep tomorrow light');
    await expectPanelText(app, '1 scheduled, 0 delivered');
    await expectAccessibleScreen(page, 'Today with a forecast');
    await app.setClock('2027-01-07T20:00');
    await expectPanelText(app, 'Keep tomorrow light');
  });

  test('a pacing warning is sent once a day', async ({ app }) => {
    await rateAndWait(app, 'Fatigue 7');
    await expect(app.findRole('group', 'Pacing')).toContainText('You rated fatigue 7');
    await app.tapPanelButtons('Open');
    await expect(app.findRole('group', 'Pacing')).toBeInViewport({ ratio: 1 });
    await app.tapButtons('Back');
    await rateAndWait(app, 'Fatigue 9');
    await app.tapPanelButtons('Leave the app and return');
    // The snapshot is the last step of a refresh, so a second notice would have been delivered by then.
    await expectPanelText(app, '"fatigue": 9');
    await expectPanelText(app, '0 scheduled, 0 delivered');
    await app.tapPanelButtons('+1 day');
    await rateAndWait(app, 'Fatigue 8');
    await expectPanelText(app, 'Time to pace yourself');
  });

  test('a finished experiment shows both means, both counts and a verdict', async ({ app, page }) => {
    await importDays(app, 'pain,tags', Array(14).fill('6,caffeine'));
    await app.tapButtons(/^Experiments/, 'New experiment');
    await app.tapRadios('Caffeine');
    await app.tapButtons('Start today');
    await expect(app.findText('Day 1 of 14')).toBeVisible();
    await app.tapButtons('Back');
    await app.setClock('2027-01-21T10:00');
    await importDays(app, 'pain', Array(12).fill(3), '2027-01-20');
    await app.tapButtons(/^Experiments/);
    await expect(page.getByRole('article')).toContainText(/Clearly better.*\(14 days\)6\.0.*\(12 days\)3\.0/);
    await expectAccessibleScreen(page, 'Finished experiment');
  });
});
