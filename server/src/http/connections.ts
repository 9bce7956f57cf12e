import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;

export const TIMEOUT_OPTIONS = {
  // Long enough to upload a photo over a slow mobile connection.
  requestTimeout: 120_000,
  connectionTimeout: 120_000,
  http: { headersTimeout: 15_000, connectionsCheckingInterval: 5000 },
};

/** Node closes only the connections that are idle when `close` is called. The others would stay open until the keep-alive timeout. */
export function registerConnectionDraining(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', done => {
    timer = setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    done();
  });
  app.addHook('onClose', (_, done) => {
    clearInterval(timer);
    done();
  });
}
