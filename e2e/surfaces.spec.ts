import { expect, test } from './support/fixtures';
import { expectPanelText, expectRatings, openLink, rateAndWait, readTables } from './support/steps';

test.beforeEach(({ app }) => app.startApp());

test('a widget tap reaches Today with its source', async ({ app }) => {
  await app.tapPanelButtons('Send from widget');
  await expectRatings(app, ['Pain 6']);
  expect((await readTables(app)).entries).toMatchObject([{ source: 'widget', pain: 6 }]);
});

test('a damaged inbox file is quarantined and blocks no other tap', async ({ app }) => {
  await app.tapPanelButtons('Send a damaged file', 'Send from shortcut');
  await expectRatings(app, ['Pain 6']);
  await expectPanelText(app, '0 in the inbox, 1 quarantined');
});

test('a late watch tap does not overwrite a newer rating', async ({ app }) => {
  await rateAndWait(app, 'Pain 2');
  await app.operatePanel(async (panel) => {
    await panel.getByRole('combobox', { name: 'Hours ago' }).selectOption('1');
    await panel.getByRole('button', { name: 'Send from watch' }).click();
  });
  await expectPanelText(app, '0 in the inbox');
  expect((await readTables(app)).entries).toMatchObject([{ pain: 2 }]);
});

test('a link opens its screen', async ({ app }) => {
  await openLink(app, 'history');
  await expect(app.findRole('heading', 'History')).toBeVisible();
});

test('a link that would write saves after confirmation', async ({ app }) => {
  await openLink(app, 'log/pain/9');
  await expect(app.findText('Log pain 9 of 10 for Thursday evening?')).toBeVisible();
  await app.tapButtons('Log it');
  await expectRatings(app, ['Pain 9']);
});

test('a declined link writes nothing', async ({ app }) => {
  await openLink(app, 'log/bad-day');
  await app.tapButtons('No, leave it');
  expect((await readTables(app)).entries).toEqual([]);
});
