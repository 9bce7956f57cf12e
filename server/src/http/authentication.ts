import type { Role } from '@noonplate/contracts';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { authenticateToken } from '../modules/auth/tokens';
import type { Actor } from '../modules/users/types';

declare module 'fastify' {
  interface FastifyContextConfig {
    roles?: readonly Role[] | 'public';
  }
  interface FastifyRequest {
    /** Set on every route whose `roles` is not `public`. */
    actor: Actor;
  }
}

/** Enforces each route's `config.roles`. A route that declares none fails at startup. */
export function registerAuthentication(
  app: FastifyInstance,
  context: AppContext,
): void {
  app.decorateRequest('actor');
  app.addHook('onRoute', route => {
    if (!route.config?.roles)
      throw new Error(
        `route ${String(route.method)} ${route.url} must declare config.roles`,
      );
  });
  app.addHook('onRequest', async request => {
    // Only the not-found handler has no roles.
    const { roles = 'public' } = request.routeOptions.config;
    if (roles === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const actor =
      token === undefined ? null : await authenticateToken(context, token);
    if (!actor)
      throw new ApiError(
        'unauthenticated',
        'Authorization must hold a valid bearer token',
      );
    if (!roles.includes(actor.role))
      throw new ApiError(
        'forbidden',
        `role must be ${roles.join(' or ')}, found ${actor.role}`,
      );
    request.actor = actor;
  });
}
