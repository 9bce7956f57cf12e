import { setMaxListeners } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type { AppContext } from '../context';
import { recordJobPolls } from './jobPolls';
import { type Job, JOBS } from './jobs';

const POLL_RECORD_INTERVAL_MS = 10_000;

export interface Scheduler {
  /** Resolves when the running batches have finished. */
  stop: () => Promise<void>;
}

/** Runs batches until none is due or `shouldContinue` returns false, and returns the number of items processed. */
async function drainJob(
  context: AppContext,
  job: Job,
  shouldContinue?: () => Promise<boolean>,
): Promise<number> {
  let itemCount = 0;
  let batchSize: number;
  do {
    batchSize = await job.runBatch(context);
    itemCount += batchSize;
  } while (batchSize > 0 && ((await shouldContinue?.()) ?? true));
  if (itemCount > 0)
    context.logger.info({ job: job.name, itemCount }, 'job completed');
  return itemCount;
}

/** Runs every job in turn until none has work left. */
export async function runDueJobs(
  context: AppContext,
  jobs = JOBS,
): Promise<void> {
  let itemCount: number;
  do {
    itemCount = 0;
    for (const job of jobs) itemCount += await drainJob(context, job);
  } while (itemCount > 0);
  await recordJobPolls(context, jobs);
}

/** The returned function writes at most once per `POLL_RECORD_INTERVAL_MS`. */
function createPollRecorder(
  context: AppContext,
  job: Job,
): () => Promise<void> {
  let recordedAtMs = -Infinity;
  return async () => {
    const nowMs = context.clock.now().getTime();
    if (Math.abs(nowMs - recordedAtMs) < POLL_RECORD_INTERVAL_MS) return;
    recordedAtMs = nowMs;
    await recordJobPolls(context, [job]);
  };
}

async function pollJob(
  context: AppContext,
  job: Job,
  activePriorityJobs: Set<Job>,
  signal: AbortSignal,
): Promise<void> {
  const recordPoll = createPollRecorder(context, job);
  const shouldContinue = async (): Promise<boolean> => {
    if (job.priority === 'high') activePriorityJobs.add(job);
    await recordPoll();
    return (
      !signal.aborted &&
      (job.priority !== 'low' || activePriorityJobs.size === 0)
    );
  };
  while (!signal.aborted) {
    try {
      await drainJob(context, job, shouldContinue);
      await recordPoll();
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'job failed');
    }
    activePriorityJobs.delete(job);
    await delay(job.intervalSeconds * 1000, undefined, { signal }).catch(noop);
  }
}

/** Polls each job independently, so that a slow provider delays only the job that calls it. */
export function startScheduler(context: AppContext, jobs = JOBS): Scheduler {
  const controller = new AbortController();
  const jobInstances = jobs.flatMap(job =>
    Array.from({ length: job.concurrency ?? 1 }, () => ({ ...job })),
  );
  setMaxListeners(jobInstances.length, controller.signal);
  const activePriorityJobs = new Set<Job>();
  const loops = jobInstances.map(job =>
    pollJob(context, job, activePriorityJobs, controller.signal),
  );
  return {
    async stop(): Promise<void> {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
