import type { JobLag } from '@noonplate/contracts';
import { differenceInSeconds } from 'date-fns';
import type { AppContext } from '../context';
import { indexBy } from '../utils/collections';
import { type Job, JOBS } from './jobs';

type PollContext = Pick<AppContext, 'database' | 'clock'>;

export async function recordJobPolls(
  { database, clock }: PollContext,
  jobs: Job[],
): Promise<void> {
  const polledAt = clock.now();
  await database
    .insertInto('jobPolls')
    .values(jobs.map(({ name }) => ({ name, polledAt })))
    .onDuplicateKeyUpdate({ polledAt })
    .execute();
}

/** Returns one entry per job, from its last successful poll by any worker. */
export async function listJobLags({
  database,
  clock,
}: PollContext): Promise<JobLag[]> {
  const pollsByName = indexBy(
    await database.selectFrom('jobPolls').selectAll().execute(),
    poll => poll.name,
  );
  return JOBS.map(({ name, intervalSeconds }) => {
    const poll = pollsByName.get(name);
    return {
      name,
      lagSeconds: poll
        ? Math.max(
            0,
            differenceInSeconds(clock.now(), poll.polledAt) -
              Math.ceil(intervalSeconds),
          )
        : null,
    };
  });
}
