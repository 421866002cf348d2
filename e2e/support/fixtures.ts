import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from '../../dev/driver/AppDriver';

/** Provides `app`, and fails the test on any console error other than `expectedConsoleError`. */
export const test = baseTest.extend<{ app: AppDriver; expectedConsoleError: RegExp | null }>({
  expectedConsoleError: [null, { option: true }],
  app: async ({ page, expectedConsoleError }, provideFixture) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provideFixture(new AppDriver(page));
    expect(errors.filter((error) => !expectedConsoleError?.test(error))).toEqual([]);
  },
});

export { expect };
