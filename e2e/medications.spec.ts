import { expect, test } from './support/fixtures';
import { expectAccessibleScreen } from './support/screenChecks';
import { addMedication, expectPanelText, readTables } from './support/steps';

test.beforeEach(({ app }) => app.startApp({ time: '2027-01-04T07:00Z' }));

test('acceptance 4: the 08:00 reminder names the drug, and Taken writes a dose log', async ({ app }) => {
  await addMedication(app, 'Pregabalin', 3);
  await expect(app.findText('Every day at 08:00, 14:00 and 20:00')).toBeVisible();
  await expectPanelText(app, '3 scheduled');
  await app.setClock('2027-01-04T08:00');
  await app.operatePanel((panel) =>
    panel
      .getByRole('listitem')
      .filter({ hasText: 'Time for Pregabalin' })
      .getByRole('button', { name: 'Taken' })
      .click(),
  );
  expect((await readTables(app)).doseLogs).toMatchObject([
    { date: '2027-01-04', scheduledTime: '08:00', status: 'taken' },
  ]);
});

test('acceptance 5: stopping and restarting keeps five dose logs and resumes reminders', async ({ app }) => {
  await addMedication(app, 'Pregabalin', 3);
  await app.openTab('Today');
  for (const [date, times] of [
    ['2027-01-04', ['08:00', '14:00', '20:00']],
    ['2027-01-05', ['08:00', '14:00']],
  ]) {
    await app.setClock(`${date}T21:00`);
    for (const time of times) await app.tapButtons(`Taken: Pregabalin at ${time}`);
  }
  await app.openTab('Medications', /^Pregabalin/, 'Stop');
  await app.fillField('Reason (optional)', 'Dizzy');
  await app.tapButtons('Stop');
  await expectPanelText(app, /\D0 scheduled/);
  await app.tapButtons('Restart', 'Restart');
  await expect(app.findText(/^Taken at/)).toHaveCount(5);
  await expectPanelText(app, /\D3 scheduled/);
});

test('a dose change leaves earlier days on the old dose', async ({ app }) => {
  await addMedication(app, 'Pregabalin');
  await app.setClock('2027-01-06T09:00');
  await app.tapButtons(/^Pregabalin/, 'Edit');
  await app.fillField('Dose', '150 mg');
  await app.tapButtons('Save');
  await expect(app.findRole('button', /^6 January, 08:00/)).toContainText('150 mg');
  await expect(app.findRole('button', /^5 January, 08:00/)).toContainText('75 mg');
});

test('a dose marked taken by mistake can be corrected to skipped', async ({ app }) => {
  await addMedication(app, 'Pregabalin');
  await app.setClock('2027-01-04T09:00');
  await app.openTab('Today', 'Taken: Pregabalin at 08:00', /Taken at 09:00/);
  await app.tapRadios('Skipped');
  await app.tapButtons('Save');
  await expect(app.findText('08:00 dose · Skipped')).toBeVisible();
});

test('a missed dose can be filled in from its day in History', async ({ app }) => {
  await addMedication(app, 'Pregabalin');
  await app.setClock('2027-01-06T09:00');
  await app.openTab('Today', 'History', /^Monday 4 January/, 'Taken: Pregabalin at 08:00');
  await expect(app.findText(/^08:00 dose · Taken at 08:00$/)).toBeVisible();
});

test('editing a planned step keeps its last day', async ({ app }) => {
  await addMedication(app, 'Pregabalin');
  await app.tapButtons(/^Pregabalin/, 'Edit');
  await app.fillField('Dose', '50 mg');
  await app.pickDateTime('This dose and schedule apply from', '2027-01-14');
  await app.findRole('switch', 'It has a last day').click();
  await app.tapButtons('Save', /^Edit the change/);
  await app.fillField('Dose', '25 mg');
  await app.tapButtons('Save');
  await expect(app.findText('25 mg, every day')).toBeVisible();
  await expect(app.findText('14 January to 20 January')).toBeVisible();
});

test('closing a sheet with typed text asks first', async ({ app }) => {
  await addMedication(app, 'Pregabalin');
  await app.tapButtons(/^Pregabalin/, 'Stop');
  await app.fillField('Reason (optional)', 'Dizzy');
  await app.tapButtons('Close', 'Keep editing');
  await expect(app.findRole('textbox', 'Reason (optional)')).toHaveValue('Dizzy');
});

test('an as-needed dose past the entered limit is recorded with a warning', async ({ app }) => {
  await app.openTab('Medications', 'Add a medication');
  await app.fillField('Name', 'Paracetamol');
  await app.tapRadios('As needed');
  await app.fillField(/^Most doses/, '1');
  await app.tapButtons('Save');
  await app.openTab('Today', 'Log dose: Paracetamol', 'Dismiss');
  await expect(app.findText('The limit you entered is 1')).toBeVisible();
  await app.tapButtons('Log dose: Paracetamol');
  await expect(app.findText(/Last taken.*\s2 doses/s)).toBeVisible();
});

test('denied notifications link to the setting, and Today still lists the dose', async ({ app }) => {
  await app.selectPanelOptions({ 'Answer to the prompt': 'denied' });
  await addMedication(app, 'Pregabalin');
  await app.tapButtons('Open notification settings');
  await expectPanelText(app, 'opened the system settings for notifications');
  await app.openTab('Today');
  await expect(app.findRole('button', 'Taken: Pregabalin at 08:00')).toBeVisible();
});

test.describe('the form', () => {
  test.beforeEach(({ app }) => app.openTab('Medications', 'Add a medication'));

  test('names an empty name, a repeated time and no weekday, and keeps what was typed', async ({
    app,
    page,
  }) => {
    await app.fillField('Dose', '25 mg');
    await app.tapRadios('Certain weekdays');
    await app.tapButtons('Add a time');
    await app.pickDateTime('Time 2', '08:00');
    await app.tapButtons('Save');
    await expect(page.getByRole('alert')).toContainText([
      'Enter the name',
      'Choose at least one day',
      'Two times are the same',
    ]);
    await expect(app.findRole('textbox', 'Dose')).toHaveValue('25 mg');
    await expectAccessibleScreen(page, 'Medication form with errors');
  });

  for (const interval of ['0', '1,2,3']) {
    test(`refuses an interval of ${interval}`, async ({ app }) => {
      await app.tapRadios('Every few days');
      await app.fillField('Every how many days', interval);
      await app.tapButtons('Save');
      await expect(app.findText('Enter a whole number of days')).toBeVisible();
      await expect(app.findRole('textbox', 'Every how many days')).toHaveValue(interval);
    });
  }
});
