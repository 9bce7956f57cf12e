import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { RouteOptions } from 'fastify';
import { createApp } from '../../src/app';
import type { TestServer } from './testServer';

export interface RegisteredRoute extends RouteOptions {
  /** Such as `GET /orders/:id`. */
  name: string;
}

/** Every route that `createApp` registers, without the implicit HEAD routes. */
export async function listRegisteredRoutes({ context }: TestServer) {
  const routes: RegisteredRoute[] = [];
  const collectRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', route => {
      if (route.method !== 'HEAD')
        routes.push({ ...route, name: `${route.method} ${route.url}` });
    });
  subscribe('fastify.initialization', collectRoutes);
  await (await createApp(context)).close();
  unsubscribe('fastify.initialization', collectRoutes);
  return routes;
}
