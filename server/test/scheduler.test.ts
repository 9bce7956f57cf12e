import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startScheduler } from '../src/jobs/scheduler';
import { setUpTestServer } from './support';

const server = setUpTestServer();

const WAIT_OPTIONS = { timeout: 30_000 };

/** A job that always has work, and polls only once within a test. */
function createBusyJob(name: string, options = {}) {
  return {
    name,
    intervalSeconds: 3600,
    runBatch: vi.fn(() => yieldToEventLoop(1)),
    ...options,
  };
}

const countBatches = job => job.runBatch.mock.calls.length;

test('a low-priority job stops draining while a high-priority job has work, and other jobs continue', async () => {
  const highJob = createBusyJob('high', { priority: 'high' });
  const normalJob = createBusyJob('normal');
  const lowJob = createBusyJob('low', { priority: 'low' });
  lowJob.runBatch.mockImplementation(async () => {
    await vi.waitUntil(() => countBatches(highJob) > 1, WAIT_OPTIONS);
    return 1;
  });
  onTestFinished(
    startScheduler(server.context, [highJob, normalJob, lowJob]).stop,
  );

  await vi.waitFor(
    () => expect(lowJob.runBatch).toHaveResolved(),
    WAIT_OPTIONS,
  );
  const expectedCount = countBatches(normalJob) + 2000;
  await vi.waitUntil(
    () => countBatches(normalJob) > expectedCount,
    WAIT_OPTIONS,
  );

  expect(countBatches(lowJob)).toBe(1);
});

test('a low-priority job drains when no high-priority job has work', async () => {
  const lowJob = createBusyJob('low', { priority: 'low' });
  const idleJob = createBusyJob('high', {
    priority: 'high',
    runBatch: async () => 0,
  });
  onTestFinished(startScheduler(server.context, [idleJob, lowJob]).stop);
  await expect
    .poll(() => countBatches(lowJob), WAIT_OPTIONS)
    .toBeGreaterThan(10);
});
