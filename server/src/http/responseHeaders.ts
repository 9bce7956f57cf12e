import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

// Built once: @fastify/helmet builds this middleware on every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"] },
  },
  // Photos are embedded from other origins.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // These apply only to HTML documents and browser plugins.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** A route whose response may be cached overrides `Cache-Control`. */
export function setDefaultHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  void reply
    .header('X-Request-Id', request.id)
    .header('Cache-Control', 'no-store');
  setSecurityHeaders(request.raw, reply.raw, done);
}
