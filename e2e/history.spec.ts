import { expect, test } from './support/fixtures';
import { expectRatings, rateAndWait, readTables } from './support/steps';

test.beforeEach(async ({ app }) => {
  await app.startApp({ time: '2027-01-03T19:00Z' });
  await rateAndWait(app, 'Pain 4');
  await app.setClock('2027-01-07T19:00');
});

test('acceptance 3: catch-up saves two entries and a skip day without resetting the streak', async ({
  app,
}) => {
  await app.tapButtons(/^Catch up on 3 days/);
  await app.findRole('group', 'Monday 4 January').getByLabel('Pain 5 of 10').click();
  await app.findRole('group', 'Tuesday 5 January').getByRole('checkbox', { name: 'Too unwell' }).click();
  await app.findRole('group', 'Wednesday 6 January').getByLabel('Pain 6 of 10').click();
  await app.tapButtons('Save 3 days', 'Dismiss');

  const { entries, skipDays } = await readTables(app);
  expect(entries.filter(({ source }) => source === 'catchup')).toHaveLength(2);
  expect(skipDays).toMatchObject([{ date: '2027-01-05' }]);
  await app.tapButtons(/^Goals/, 'Log every day');
  await expect(app.findRole('group', 'Log every day')).toContainText('3 days in a row');
});

test('leaving catch-up with unsaved answers asks first', async ({ app }) => {
  await app.tapButtons(/^Catch up on/);
  await app.findRole('group', 'Monday 4 January').getByLabel('Pain 5 of 10').click();
  await app.tapButtons('Back', 'Keep editing');
  await expect(app.findRole('button', 'Save 1 day')).toBeVisible();
  await app.tapButtons('Back', 'Leave without saving');
  await expect(app.findText('Catch up on 3 days')).toBeVisible();
});

test('an edit of a past day shows in the quilt', async ({ app }) => {
  await app.tapButtons('History', 'Sunday 3 January, pain 4');
  await rateAndWait(app, 'Pain 7');
  await app.tapButtons('Back');
  await expect(app.findRole('button', 'Sunday 3 January, pain 7')).toBeVisible();
});

test('after catching up on yesterday, a tap goes to today', async ({ app }) => {
  await app.tapButtons(/^Catch up on/);
  await app.findRole('group', 'Wednesday 6 January').getByLabel('Pain 6 of 10').click();
  await app.tapButtons('Save 1 day', 'Dismiss');
  await rateAndWait(app, 'Pain 2');
  await app.tapButtons('History');
  await expect(app.findRole('button', 'Wednesday 6 January, pain 6')).toBeVisible();
  await expect(app.findRole('button', 'Thursday 7 January, pain 2')).toBeVisible();
});

test('a deleted entry can be restored with Undo', async ({ app }) => {
  await app.tapButtons('History', 'Sunday 3 January, pain 4', 'Delete evening entry', 'Delete');
  await expectRatings(app, []);
  await app.tapButtons('Undo');
  await expectRatings(app, ['Pain 4']);
});
