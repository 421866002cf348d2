import { expect } from '@playwright/test';
import type { AppDriver } from '../../dev/driver/AppDriver';

export async function rateAndWait(app: AppDriver, ...ratings: string[]) {
  await app.tapRadios(...ratings.map((rating) => `${rating} of 10`));
  await waitUntilSaved(app);
}

export async function waitUntilSaved(app: AppDriver) {
  // A cell is selected a frame before its band's text changes, and only then does the status read "Saving".
  await app.page.waitForFunction(() =>
    [...document.querySelectorAll('[aria-label$="of 10"][aria-checked="true"]')].every((cell) =>
      cell.parentElement?.previousElementSibling?.textContent?.includes(`${cell.textContent} ·`),
    ),
  );
  await expect(app.findText(/^Saved$/)).toBeVisible();
}

/** Asserts the complete list of selected band cells, such as `['Pain 3', 'Fog 8']`. */
export async function expectRatings(app: AppDriver, expectedRatings: string[]) {
  await expect(app.findRole('radiogroup', 'Pain')).toBeVisible();
  const selectedCells = app.getScope().getByRole('radio', { name: /of 10$/, checked: true });
  const readRatings = () =>
    selectedCells.evaluateAll((cells) => cells.map((cell) => cell.ariaLabel?.replace(' of 10', '')));
  await expect.poll(readRatings).toEqual(expectedRatings);
}

export async function openLink(app: AppDriver, path: string) {
  await app.operatePanel(async (panel) => {
    await panel.getByRole('textbox', { name: 'Link' }).fill(`quiltday://${path}`);
    await panel.getByRole('button', { name: 'Open the link' }).click();
  });
}

export function openBackupPage(app: AppDriver) {
  return app.openTab('More', 'Settings', 'Backup and import');
}

/** The rows of every diary table, read from a backup file. Starts and ends on a tab. */
export async function readTables(app: AppDriver) {
  await openBackupPage(app);
  const backup = await app.downloadFile('Save a backup file');
  await app.tapButtons('Back', 'Back');
  return JSON.parse(backup.toString()).tables;
}

/** Imports one CSV row for each of `rows`, on consecutive dates ending on `lastDate`. Starts and ends on a tab. */
export async function importDays(
  app: AppDriver,
  columns: string,
  rows: (string | number)[],
  lastDate = '2027-01-06',
) {
  const lines = rows.map((row, index) => {
    const date = new Date(Date.parse(lastDate) - (rows.length - 1 - index) * 86_400_000);
    return `${date.toISOString().slice(0, 10)},${row}`;
  });
  await openBackupPage(app);
  await app.tapButtons('Import a diary');
  await app.chooseFile([`date,${columns}`, ...lines].join('\n'));
  await app.tapButtons('Import', 'Dismiss', 'Back', 'Back');
}

export async function addMedication(app: AppDriver, name: string, dosesPerDay = 1) {
  await app.openTab('Medications', 'Add a medication');
  await app.fillField('Name', name);
  await app.fillField('Dose', '75 mg');
  // The suggested times are 08:00, 14:00 and 20:00.
  for (let count = 1; count < dosesPerDay; count++) await app.tapButtons('Add a time');
  await app.tapButtons('Save');
  await expect(app.findRole('heading', 'Active')).toBeVisible();
}

export function expectPanelText(app: AppDriver, text: string | RegExp) {
  return app.operatePanel((panel) => expect(panel).toContainText(text));
}

/** The page itself is served over HTTP, so airplane mode blocks only the API. */
export function enableAirplaneMode(app: AppDriver) {
  return app.page.route('**/api/**', (route) => route.abort());
}
