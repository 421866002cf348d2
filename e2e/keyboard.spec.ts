import { expect, test } from './support/fixtures';
import { expectRatings } from './support/steps';

const MAX_TAB_PRESS_COUNT = 80;

async function activateByKeyboard(target) {
  await expect(target).toBeEnabled();
  const element = await target.elementHandle();
  const { keyboard } = target.page();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await element.evaluate((node) => node === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await keyboard.press('Enter');
}

test.beforeEach(({ app }) => app.startApp());

test('a check-in can be done by keyboard alone', async ({ app }) => {
  const ratings = ['Pain 6', 'Fatigue 7', 'Fog 3', 'Sleep quality 4'];
  for (const rating of ratings) await activateByKeyboard(app.findRole('radio', `${rating} of 10`));
  await expectRatings(app, ratings);
});

test('a questionnaire can be done by keyboard alone', async ({ app }) => {
  await activateByKeyboard(app.findRole('button', 'Check criteria'));
  await activateByKeyboard(app.findRole('checkbox', 'Neck'));
  for (const label of [...Array(3).fill('Mild, or now and then'), ...Array(4).fill('No')]) {
    await activateByKeyboard(app.findRole('button', 'Next'));
    await activateByKeyboard(app.findRole('radio', label));
  }
  await activateByKeyboard(app.findRole('button', 'Finish'));
  await expect(app.findText('4 of 31')).toBeVisible();
});
