import { Gauge, Registry } from 'prom-client';
import type { AppContext } from '../context';
import { pingDatabase } from '../database/connection';
import { listJobLags } from '../jobs/jobPolls';
import {
  countRows,
  selectUndeliverableMessages,
  selectUnknownPayments,
} from '../modules/admin/overview/attentionRepository';

/** Reads the gauges that all processes share. While the database is unavailable, only `database_up` is reported. */
export async function collectDatabaseGauges(
  context: AppContext,
): Promise<Registry> {
  const { database, clock, logger } = context;
  const registry = new Registry();
  const createGauge = (
    name: string,
    help: string,
    ...labelNames: string[]
  ): Gauge =>
    new Gauge({
      name: `noonplate_${name}`,
      help,
      labelNames,
      registers: [registry],
    });

  const databaseUp = createGauge(
    'database_up',
    '1 if the database is reachable.',
  );
  try {
    await pingDatabase(database);
  } catch (error) {
    logger.warn({ err: error }, 'database metrics are unavailable');
    return registry;
  }
  databaseUp.set(1);

  const jobLag = createGauge(
    'job_lag_seconds',
    'Time by which the next poll of a job is overdue; +Inf before its first.',
    'job_name',
  );
  for (const { name, lagSeconds } of await listJobLags(context))
    jobLag.labels(name).set(lagSeconds ?? Infinity);

  const outboxDepth = createGauge(
    'outbox_depth',
    'Messages queued for sending.',
    'channel',
  );
  for (const channel of ['push', 'mail', 'sms'] as const) {
    const query = database
      .selectFrom('outboxMessages')
      .select('id')
      .where('channel', '=', channel)
      .where('dueAt', 'is not', null);
    outboxDepth.labels(channel).set(await countRows(database, query));
  }

  createGauge(
    'undeliverable_messages',
    'Messages whose retries are exhausted.',
  ).set(
    await countRows(
      database,
      selectUndeliverableMessages(database, clock.now()),
    ),
  );
  createGauge('unknown_payments', 'Charges whose result is unknown.').set(
    await countRows(database, selectUnknownPayments(database, clock.now())),
  );
  return registry;
}
