import { createApp } from '@noonplate/server/app';
import {
  type Scheduler,
  startScheduler,
} from '@noonplate/server/jobs/scheduler';
import { computeNewYorkInstant } from '../client/newYorkTime';
import { getDevSettings, updateDevSettings } from '../fakes/devTables';
import { startOffsetClock } from '../fakes/offsetClock';
import { seedBusiness } from '../seed/seedBusiness';
import { registerControlRoutes } from './controlRoutes';
import { createDevContext } from './createDevContext';
import { clearDevDatabase, openDevDatabase } from './devDatabase';
import { DEV_JOBS } from './devJobs';

export interface DevServerOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  /** The clock of a new or reset database. Defaults to 08:15 today in New York, when today's order is open. */
  startTime?: Date | undefined;
  isSchedulerEnabled: boolean;
  seed: 'full' | 'none';
}

export interface DevServer {
  url: string;
  close: () => Promise<void>;
}

export async function startDevServer({
  databaseUrl,
  port,
  startTime,
  isSchedulerEnabled,
  seed,
}: DevServerOptions): Promise<DevServer> {
  const database = await openDevDatabase(databaseUrl);
  const clock = await startOffsetClock(database);
  const { context, close: closeContext } = await createDevContext(
    database,
    databaseUrl,
    clock,
  );
  let scheduler: Scheduler | null = null;

  function startJobs(): void {
    if (isSchedulerEnabled) scheduler = startScheduler(context, DEV_JOBS);
  }

  async function seedDatabase(): Promise<void> {
    const time = startTime ?? computeNewYorkInstant(new Date(), '08:15');
    await updateDevSettings(database, {
      isSeeded: false,
      latencyMs: 0,
      failureMode: 'none',
    });
    await clearDevDatabase(database, databaseUrl);
    if (seed === 'full') await seedBusiness(context, time);
    await clock.setTime(time);
    await updateDevSettings(database, { isSeeded: true });
  }

  if (!(await getDevSettings(database)).isSeeded) await seedDatabase();

  const app = await createApp(context);
  registerControlRoutes(app, context, clock, async () => {
    await scheduler?.stop();
    await seedDatabase();
    startJobs();
  });
  context.settings.publicUrl = await app.listen({ host: '127.0.0.1', port });
  startJobs();

  return {
    url: context.settings.publicUrl,
    async close(): Promise<void> {
      await Promise.all([app.close(), scheduler?.stop(), clock.close()]);
      await closeContext();
      await database.destroy();
    },
  };
}
