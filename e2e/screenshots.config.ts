import path from 'node:path';
import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

export default defineConfig(testConfig, {
  metadata: {
    screenshotDirectory: path.resolve(
      process.env.SCREENSHOT_DIRECTORY ?? 'screenshots',
    ),
  },
  timeout: 300_000,
  projects: [
    { name: 'captures', testMatch: ['*.spec.ts', '*.screens.ts'] },
    { name: 'coverage', testMatch: 'coverage.ts', dependencies: ['captures'] },
  ],
});
