import './test/browser/support/server-compiler';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/build.ts',
  // Nest needs decorator metadata, which swc emits and Playwright's own compiler does not.
  build: { external: ['**/server/src/**'] },
  fullyParallel: true,
  forbidOnly: true,
  workers: process.env.CI ? 2 : 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
