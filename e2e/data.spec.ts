import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import {
  addMedication,
  expectPanelText,
  expectRatings,
  openBackupPage,
  openLink,
  rateAndWait,
  readTables,
} from './support/steps';

async function eraseEverything(app) {
  await app.tapButtons('Erase everything');
  await expect(app.findRole('button', 'Erase for good')).toBeDisabled();
  await app.fillField('Type ERASE to confirm', 'ERASE');
  await app.tapButtons('Erase for good', 'Dismiss');
}

async function restoreBackup(app, backup) {
  await app.tapButtons(/^Restore from a backup/);
  await app.chooseFile(backup);
  await app.tapButtons(/^(Replace|Restore) my diary/, 'Dismiss');
}

test.beforeEach(async ({ app }) => {
  await app.startApp();
  await rateAndWait(app, 'Pain 4');
});

test('acceptance 12: typing ERASE leads to an empty Today and an empty medication list', async ({ app }) => {
  await app.tapPanelButtons('60 days');
  await rateAndWait(app, 'Pain 5');
  await app.openTab('More', 'Settings');
  await eraseEverything(app);
  await expectRatings(app, []);
  await app.openTab('Medications');
  await expect(app.findText('No medications yet')).toBeVisible();
  expect(Object.values(await readTables(app)).flat()).toEqual([]);
});

test('restoring after Erase brings back the diary and its reminders', async ({ app }) => {
  await addMedication(app, 'Pregabalin');
  await openBackupPage(app);
  const backup = await app.downloadFile('Save a backup file');
  await app.tapButtons('Back');
  await eraseEverything(app);
  await expectPanelText(app, '0 scheduled');
  await openBackupPage(app);
  await restoreBackup(app, backup);
  await expectPanelText(app, '1 scheduled');
  await openLink(app, 'today');
  await expectRatings(app, ['Pain 4']);
});

test('a restore can be undone', async ({ app, page }) => {
  await openBackupPage(app);
  const backup = await app.downloadFile('Save a backup file');
  await app.tapPanelButtons('Send from widget');
  await restoreBackup(app, backup);
  await app.tapButtons('Restore from a backup', 'Undo the last restore');
  await expect(app.findText('It holds 1 logged day')).toBeVisible();
  await expectAccessibleScreen(page, 'Restore preview');
  await app.tapButtons('Replace my diary with this', 'Dismiss');
  await openLink(app, 'today');
  await expectRatings(app, ['Pain 6']);
});

test('a truncated backup is refused by name and changes nothing', async ({ app }) => {
  await openBackupPage(app);
  const backup = await app.downloadFile('Save a backup file');
  await app.tapButtons('Restore from a backup');
  await app.chooseFile(backup.subarray(0, backup.length - 40));
  await expect(app.findText('This backup is incomplete')).toBeVisible();
  await openLink(app, 'today');
  await expectRatings(app, ['Pain 4']);
});

test('importing the exported CSV has nothing to add', async ({ app }) => {
  await openBackupPage(app);
  const csv = await app.downloadFile('Export as CSV');
  await app.tapButtons('Import a diary');
  await app.chooseFile(csv);
  await expect(app.findText('There is nothing new to add')).toBeVisible();
});

test('ambiguous dates are asked about before the import', async ({ app }) => {
  await openBackupPage(app);
  await app.tapButtons('Import a diary');
  await app.chooseFile('My diary\n\nDate;Pain (0-10)\n03/04/2026;5\n');
  await app.tapButtons(/3 April/, 'Import', 'Dismiss', 'Back', 'Back');
  expect((await readTables(app)).entries).toContainEqual(
    expect.objectContaining({ date: '2026-04-03', pain: 5, source: 'import' }),
  );
});

test('the trackers chosen in the preview of a Visible export are imported', async ({ app, page }) => {
  await openBackupPage(app);
  await app.tapButtons('Import a diary');
  await app.chooseFile(
    'observation_date,tracker_name,tracker_category,observation_value\n2027-01-02,Fatigue,General,3\n2027-01-02,Memory issues,Brain,1\n',
  );
  await app.tapButtons('What counts as fog');
  await app.tapCheckboxes('Memory issues');
  await expectAccessibleScreen(page, 'Import preview');
  await app.tapButtons('Import', 'Dismiss', 'Back', 'Back');
  expect((await readTables(app)).entries).toContainEqual(
    expect.objectContaining({ date: '2027-01-02', fatigue: 10, fog: 3 }),
  );
});
