import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contracts,server,dev}/**/*.test.ts'],
    globalSetup: ['server/test/support/workerDatabases.ts'],
    setupFiles: ['server/test/support/configureFastCheck.ts'],
    // The default leaves one core idle, which halves the speed on two.
    maxWorkers: '100%',
    testTimeout: 180_000,
    hookTimeout: 120_000,
    // The files of one worker share the loaded modules, the server and its database.
    isolate: false,
  },
});
