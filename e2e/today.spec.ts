import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { expectRatings, rateAndWait, readTables, waitUntilSaved } from './support/steps';

test('acceptance 1: Bad day on a fresh install saves an entry with pain 8', async ({ app }) => {
  await app.startApp({ isOnboarded: false });
  await app.tapButtons('I understand', 'Skip all', 'Bad day');
  await expectRatings(app, ['Pain 8', 'Fatigue 8', 'Fog 8']);
  expect((await readTables(app)).entries).toMatchObject([
    { date: '2027-01-07', slot: 'evening', badDay: true, pain: 8 },
  ]);
});

test('Bad day and all four bands are on screen at launch without scrolling', async ({ app }) => {
  await app.startApp();
  await expect(app.findRole('button', 'Bad day')).toBeInViewport({ ratio: 1 });
  await expect(app.findRole('radiogroup', 'Sleep quality')).toBeInViewport({ ratio: 1 });
});

test('twenty fast taps leave the last value of each band after reopening', async ({ app, page }) => {
  await app.startApp();
  await expectRatings(app, []);
  await page.evaluate(async () => {
    for (let tapIndex = 0; tapIndex < 20; tapIndex++) {
      const band = ['Pain', 'Fatigue', 'Fog', 'Sleep quality'][tapIndex % 4];
      document.querySelector<HTMLElement>(`[aria-label="${band} ${tapIndex % 11} of 10"]`)?.click();
      await new Promise((resolve) => setTimeout(resolve, 5));
    }
  });
  await waitUntilSaved(app);
  await page.reload();
  await expectRatings(app, ['Pain 5', 'Fatigue 6', 'Fog 7', 'Sleep quality 8']);
});

test('Undo of Bad day removes only what it filled, even after a double tap', async ({ app }) => {
  await app.startApp();
  await rateAndWait(app, 'Pain 3');
  await app.findRole('button', 'Bad day').dblclick();
  await expectRatings(app, ['Pain 3', 'Fatigue 8', 'Fog 8']);
  await app.tapButtons('Undo');
  await expectRatings(app, ['Pain 3']);
});

test('a repeated tap changes nothing, so Undo returns to the earlier rating', async ({ app }) => {
  await app.startApp();
  await rateAndWait(app, 'Pain 3', 'Pain 9', 'Pain 9');
  await app.tapButtons('Undo last change');
  await expectRatings(app, ['Pain 3']);
});

test('Clear removes one rating and keeps the others', async ({ app, page }) => {
  await app.startApp();
  await rateAndWait(app, 'Pain 3', 'Fog 5');
  await app.tapButtons('Clear');
  await expectAccessibleScreen(page, 'Clear sheet');
  await app.tapButtons('Pain (3)');
  await expectRatings(app, ['Fog 5']);
});

test('a rating replaces a too-unwell mark', async ({ app }) => {
  await app.startApp();
  await app.tapButtons('Too unwell to log');
  await expect(app.findText('Marked as too unwell')).toBeVisible();
  await rateAndWait(app, 'Pain 9');
  expect((await readTables(app)).skipDays).toEqual([]);
});

test('at 01:30 on Tuesday, Today names and writes Monday evening', async ({ app }) => {
  await app.startApp({ time: '2027-01-05T01:30Z' });
  await expect(app.findText('Monday 4 January')).toBeVisible();
  await rateAndWait(app, 'Pain 7');
  expect((await readTables(app)).entries).toMatchObject([{ date: '2027-01-04', slot: 'evening', pain: 7 }]);
});

test('a tap on a screen left open overnight goes to the new morning', async ({ app, page }) => {
  await app.startApp({ time: '2027-01-04T21:00Z' });
  await app.tapRadios('Evening');
  await rateAndWait(app, 'Pain 4');
  await page.clock.setSystemTime(Date.now() + 11 * 3_600_000);
  await rateAndWait(app, 'Pain 4');
  await expect(app.findText('Tuesday 5 January')).toBeVisible();
  expect((await readTables(app)).entries).toMatchObject([
    { date: '2027-01-04', slot: 'evening' },
    { date: '2027-01-05', slot: 'morning', pain: 4 },
  ]);
});

test('sleep quality corrected in the evening shows in the morning slot too', async ({ app }) => {
  await app.startApp();
  await app.tapRadios('Morning', 'Sleep quality 3 of 10', 'Evening');
  await rateAndWait(app, 'Sleep quality 7');
  await app.tapRadios('Morning');
  await expectRatings(app, ['Sleep quality 7']);
});

test('a double tap on Undo reverts only the last save', async ({ app }) => {
  await app.startApp();
  await rateAndWait(app, 'Pain 3', 'Fog 5');
  await app.findRole('button', 'Undo last change').evaluate(async (button: HTMLElement) => {
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 200));
    button.click();
  });
  expect((await readTables(app)).entries).toMatchObject([{ pain: 3, fog: null }]);
});

test('the chosen slot returns to the clock after leaving the app', async ({ app }) => {
  await app.startApp();
  await app.tapRadios('Morning');
  await app.tapPanelButtons('Leave the app and return');
  await expect(app.findRole('radio', 'Evening')).toBeChecked();
});

test('logs at 03:59 and 04:00 are two days in History, the chart and the streak', async ({ app }) => {
  await app.startApp({ time: '2027-01-05T03:59Z' });
  await rateAndWait(app, 'Pain 2');
  await app.setClock('2027-01-05T04:00');
  await rateAndWait(app, 'Pain 6');
  await app.tapButtons('History');
  await expect(app.findRole('button', /4 January, pain 2|5 January, pain 6/)).toHaveCount(2);
  await app.tapButtons('Back');
  await app.openTab('Trends');
  await expect(app.findText('2 of 30 days logged')).toBeVisible();
  await app.openTab('More', /^Goals/, 'Log every day');
  await expect(app.findText('2 days in a row')).toBeVisible();
});
