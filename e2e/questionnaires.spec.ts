import { expect, test } from './support/fixtures';

async function answerItems(app, labels: string[]) {
  for (const label of labels) {
    await app.tapRadios(label);
    await app.tapButtons(/^(Next|Finish)$/);
  }
}

test.beforeEach(({ app }) => app.startApp());

test('acceptance 2: WPI 8 and SSS 6 in four regions for three months meets criteria', async ({ app }) => {
  await app.tapButtons('Check criteria');
  await app.tapCheckboxes(
    'Left shoulder',
    'Left upper arm',
    'Right shoulder',
    'Right upper arm',
    'Left hip or buttock',
    'Left upper leg',
    'Neck',
    'Lower back',
  );
  await app.tapButtons('Next');
  await answerItems(app, [...Array(3).fill('Moderate, or often'), 'No', 'No', 'No', 'Yes']);
  for (const text of [/^Meets criteria$/, '8 of 19', '6 of 12', /^4 of 5$/, 'This is not a diagnosis']) {
    await expect(app.findText(text)).toBeVisible();
  }
});

test('FIQR stops being due once taken, and is due again on day 30', async ({ app }) => {
  await app.tapButtons(/^Monthly impact check/);
  await answerItems(app, Array(21).fill('Answer 5 of 10'));
  await expect(app.findText('50 of 100')).toBeVisible();
  await app.tapButtons('Back');
  await expect(app.findText('Monthly impact check')).toBeHidden();
  await app.tapPanelButtons('+30 days');
  await expect(app.findText('Monthly impact check')).toBeVisible();
});

test.describe('an interrupted form', () => {
  test.beforeEach(async ({ app }) => {
    await app.openTab('More', /^Questionnaires/, 'Start GAD-7');
    await answerItems(app, ['Not at all', 'Several days']);
    await app.tapButtons('Close');
  });

  test('resumes with its answers within 24 hours', async ({ app, page }) => {
    await app.setClock('2027-01-08T18:55');
    await page.reload();
    await app.openTab('More', /^Questionnaires/, 'Start GAD-7');
    await expect(app.findText('Question 3 of 7')).toBeVisible();
    await app.tapButtons('Back');
    await expect(app.findRole('radio', 'Several days')).toBeChecked();
  });

  test('starts again after 24 hours', async ({ app }) => {
    await app.setClock('2027-01-08T19:05');
    await app.tapButtons('Start GAD-7');
    await expect(app.findText('Question 1 of 7')).toBeVisible();
  });
});

test.describe('after a GAD-7 of 14', () => {
  test.beforeEach(async ({ app }) => {
    await app.openTab('More', /^Questionnaires/, 'Start GAD-7');
    await answerItems(app, Array(7).fill('More than half the days'));
    await expect(app.findText('14 of 21')).toBeVisible();
  });

  test('the result suggests a clinician and links to Get help', async ({ app }) => {
    await expect(app.findText('It may help to talk to someone')).toBeVisible();
    await app.tapButtons(/^Get help/);
    await expect(app.findText('Samaritans')).toBeVisible();
  });

  test('the next result says whether the change is meaningful', async ({ app }) => {
    await app.tapButtons('See the chart', 'Take it now');
    await answerItems(app, Array(7).fill('Several days'));
    await expect(
      app.findText('Your previous score was 14 (moderate). That is a meaningful change for the better'),
    ).toBeVisible();
  });

  test('deleting the result removes it from the list', async ({ app }) => {
    await app.tapButtons('Delete this result', 'Delete');
    await expect(app.findRole('group', 'GAD-7')).not.toContainText('Last score');
  });
});
