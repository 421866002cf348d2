import { expect, test } from './support/fixtures';
import { readTables } from './support/steps';

test.beforeEach(async ({ app }) => {
  await app.startApp();
  await app.tapButtons('Add detail');
});

test('the body map and its list show the same regions', async ({ app, page }) => {
  await page.getByTestId('front left hip').click();
  await app.tapButtons('Choose from a list');
  await expect(app.findRole('checkbox', 'Left hip')).toBeChecked();
  await app.tapCheckboxes('Lower back');
  await expect(app.findText('2 of 11: lower back, left hip')).toBeVisible();
});

test('All over selects every region', async ({ app }) => {
  await app.tapCheckboxes('All over');
  await expect(app.findText('11 of 11')).toBeVisible();
});

test('Same as last time copies the previous regions', async ({ app, page }) => {
  await page.getByTestId('back upper back').click();
  await app.tapButtons('Back');
  await app.tapPanelButtons('+1 day');
  await app.tapButtons('Add detail', 'Same as last time');
  await expect(app.findText('1 of 11: upper back')).toBeVisible();
});

test('sleep hours, tags and a note are saved without a Save button', async ({ app }) => {
  await app.tapButtons('Less sleep', 'Less sleep', 'Your own');
  await app.fillField('Name', ' Late  Night ');
  await app.tapButtons('Add', 'Measurements and note');
  await app.tapCheckboxes('Stress');
  await app.fillField('Note', 'Stiff on waking');
  await app.tapButtons('Back');
  expect((await readTables(app)).entries).toMatchObject([
    { sleepHours: 6.5, tags: ['late night', 'stress'], note: 'Stiff on waking' },
  ]);
});
