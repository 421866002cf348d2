import { expect, test } from './support/fixtures';
import { rateAndWait } from './support/steps';

test.beforeEach(async ({ app }) => {
  await app.startApp();
  await rateAndWait(app, 'Pain 4');
  await app.openTab('More', /^Measurements/, 'Weight', 'Save', /^Weight No recent/, 'Add a value');
});

test('a weight typed with a decimal comma shows beside pain on Trends', async ({ app }) => {
  await app.fillField('Value (kg)', '72,5');
  await app.tapButtons('Save', 'Back', 'Back');
  await app.openTab('Trends');
  await expect(app.findText('Weight averaged 72.5 kg')).toBeVisible();
  await expect(app.findRole('img', /^Chart of pain on the same days. Pain averaged 4.0/)).toBeVisible();
});

test('a malformed number gets an error and stays in its field', async ({ app }) => {
  await app.fillField('Value (kg)', '7,2,5');
  await app.tapButtons('Save');
  await expect(app.findText('Enter a number')).toBeVisible();
  await expect(app.findRole('textbox', 'Value (kg)')).toHaveValue('7,2,5');
});

test('a value can be corrected from Entry detail', async ({ app }) => {
  await app.fillField('Value (kg)', '27');
  await app.tapButtons('Save', 'Back', 'Back');
  await app.openTab('Today', 'Add detail', 'Measurements and note', '27 kg');
  await app.fillField('Value (kg)', '72');
  await app.tapButtons('Save');
  await expect(app.findRole('button', /kg$/)).toHaveText(['72 kg']);
});
