import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { PHONE_CONTEXT_OPTIONS } from './dev/driver/AppDriver';
import { getChromiumLaunchOptions } from './dev/scripts/chromium';

const PORT = '8788';
const BASE_URL = `http://127.0.0.1:${PORT}`;
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: BASE_URL,
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: { command: 'npm run server -w dev', env: { DEV_SERVER_PORT: PORT }, url: BASE_URL },
});
