import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import { LIMITS } from '@noonplate/contracts';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import type { AppContext } from './context';
import { registerAuthentication } from './http/authentication';
import { registerErrorHandling, sendErrorResponse } from './http/errorHandling';
import { RequestLogController } from './http/requestLogging';
import type { App } from './http/types';
import { registerValidation } from './http/validation';
import { registerRoutes } from './routes';

export async function createApp(context: AppContext): Promise<App> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    logController: new RequestLogController(),
    frameworkErrors: sendErrorResponse,
    trustProxy: context.settings.trustedProxies ?? false,
    bodyLimit: LIMITS.jsonBodyBytes,
  }).withTypeProvider<TypeBoxTypeProvider>();
  // Photos are embedded from other origins.
  await app.register(helmet, {
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  await app.register(multipart);
  registerErrorHandling(app);
  registerValidation(app);
  registerAuthentication(app, context);
  registerRoutes(app, context);
  return app;
}
