import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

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
