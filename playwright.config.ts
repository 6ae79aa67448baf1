import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.journey.ts',
  globalSetup: './test/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 150_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE, actionTimeout: 20_000, launchOptions: launchOptions() },
});
