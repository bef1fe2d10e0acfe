import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The report names any journey that needed its second try.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Generous, since a slow machine must not fail a journey. Speed is measured in bench/.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
