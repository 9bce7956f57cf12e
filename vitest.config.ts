import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contracts,server,dev}/**/*.test.ts'],
    setupFiles: ['server/test/support/configureFastCheck.ts'],
    testTimeout: 180_000,
    hookTimeout: 120_000,
    // Each test file has its own database and no module holds state, so files can share loaded modules.
    isolate: false,
  },
});
