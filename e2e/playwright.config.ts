import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

// Each worker has a connection pool, and MySQL accepts 151 connections by default.
const MAX_WORKER_COUNT = 4;

// Workers load this file too, and inherit the runner's value.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  // Playwright empties outputDir at start, so concurrent runs need one each.
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: ['./support/buildPreview.ts', './support/seededDatabase.ts'],
  fullyParallel: true,
  // The extra worker uses the time in which a test waits for an animation or a poll.
  workers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        // A page lasts a few seconds, in which the optimizing compilers cost more than they save.
        '--js-flags=--no-maglev --no-turbofan',
      ],
    },
  },
});
