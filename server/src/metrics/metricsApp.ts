import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import type { AppContext } from '../context';
import { collectDatabaseGauges } from './databaseGauges';

function recordRequestDurations(
  app: FastifyInstance,
  registry: Registry,
): void {
  const durations = new Histogram({
    name: 'noonplate_http_request_duration_seconds',
    help: 'Duration of API requests.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    durations.observe(
      {
        method,
        route: routeOptions.url ?? 'unmatched',
        status: reply.statusCode,
      },
      reply.elapsedTime / 1000,
    );
    done();
  });
}

/** A separate server for `GET /metrics`. Call it before `apiApp` listens; a worker passes null. */
export function createMetricsApp(
  context: AppContext,
  apiApp: FastifyInstance | null,
): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  if (apiApp) recordRequestDurations(apiApp, registry);

  const metricsApp = Fastify({ forceCloseConnections: true });
  metricsApp.get('/metrics', async (_, reply) => {
    const metrics = await Registry.merge([
      registry,
      await collectDatabaseGauges(context),
    ]).metrics();
    return reply.type(registry.contentType).send(metrics);
  });
  return metricsApp;
}
