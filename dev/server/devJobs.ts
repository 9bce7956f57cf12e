import { type Job, JOBS } from '@noonplate/server/jobs/jobs';
import { eraseDeletedRecipients } from '../fakes/messageLog';
import { publishSeedMenus } from '../seed/menus';

export const DEV_JOBS: Job[] = [
  {
    name: 'publish-seed-menus',
    intervalSeconds: 60,
    runBatch: ({ database, clock }) => publishSeedMenus(database, clock.now()),
  },
  ...JOBS,
  {
    name: 'erase-logged-recipients',
    intervalSeconds: 10,
    runBatch: ({ database }) => eraseDeletedRecipients(database),
  },
];
