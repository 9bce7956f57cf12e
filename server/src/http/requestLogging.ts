import { randomBytes } from 'node:crypto';
import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** An id is a random prefix per process and a counter. */
export function createRequestIdGenerator(): () => string {
  const prefix = randomBytes(8).toString('hex');
  let requestCount = 0;
  return () => `${prefix}-${++requestCount}`;
}

/** Writes one line per request. It names the route's pattern, since the URL can hold a signature or a ZIP. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { method, routeOptions } = request;
    const fields = {
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    if (error) request.log.error({ ...fields, err: error }, 'response failed');
    else request.log.info(fields, 'request completed');
  }
}
