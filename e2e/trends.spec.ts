import { expect, test } from './support/fixtures';
import { importDays, rateAndWait } from './support/steps';

test.beforeEach(({ app }) => app.startApp());

test('the sentence gives the mean of the logged days and their count', async ({ app }) => {
  await importDays(app, 'pain', [2, 4, '', 9]);
  await app.openTab('Trends');
  await app.tapRadios('7d');
  await expect(app.findRole('img', 'Chart. Pain averaged 5.0. 3 of 7 days logged.')).toBeVisible();
});

test('no line is drawn across a missing day', async ({ app }) => {
  await importDays(app, 'pain', [2, 4, '', 9, 7]);
  await app.openTab('Trends');
  const lines = app.findRole('img', /^Chart/).locator('path[stroke="#5B3A7E" i]');
  const countDrawnLines = () =>
    lines.evaluateAll((paths: SVGPathElement[]) => paths.filter((path) => path.getTotalLength() > 0).length);
  await expect.poll(countDrawnLines).toBe(2);
});

test('a line through ratings of 5 lies on the middle grid line', async ({ app }) => {
  await importDays(app, 'pain', [5, 5, 5]);
  await app.openTab('Trends');
  const chart = app.findRole('img', /^Chart/);
  const line = await chart.locator('path[stroke="#5B3A7E" i]').first().boundingBox();
  const grid = await chart.locator('svg').first().boundingBox();
  expect(line.y + line.height / 2).toBeCloseTo(grid.y + grid.height / 2, 0);
});

test('a lone rating of 5 is a dot on the middle grid line', async ({ app }) => {
  await rateAndWait(app, 'Pain 5');
  await app.openTab('Trends');
  const chart = app.findRole('img', /^Chart/);
  const dot = await chart.locator('circle').boundingBox();
  const grid = await chart.locator('svg').first().boundingBox();
  expect(dot.y + dot.height / 2).toBeCloseTo(grid.y + grid.height / 2, 0);
});

test('body signals show against the baseline once the health store is connected', async ({ app }) => {
  await app.openTab('Trends', 'Connect to Health');
  await expect(app.findText(/^Usually \d+ bpm$/)).toBeVisible();
});

test('body signals are still learning with a short history', async ({ app }) => {
  await app.selectPanelOptions({ 'Days of health history': 5 });
  await app.openTab('Trends', 'Connect to Health');
  await expect(app.findText('Learning your range').first()).toBeVisible();
});

test('denied health access explains how to enable it', async ({ app }) => {
  await app.selectPanelOptions({ 'Health access': 'deny' });
  await app.openTab('Trends', 'Connect to Health');
  await expect(app.findText('To allow access')).toBeVisible();
});
