import multipart from '@fastify/multipart';
import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import { LIMITS } from '@noonplate/contracts';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import type { AppContext } from './context';
import { registerAuthentication } from './http/authentication';
import { registerBodyParsing } from './http/bodyParsing';
import {
  registerConnectionDraining,
  TIMEOUT_OPTIONS,
} from './http/connections';
import { registerErrorHandling, sendErrorResponse } from './http/errorHandling';
import {
  createRequestIdGenerator,
  RequestLogController,
} from './http/requestLogging';
import { setDefaultHeaders } from './http/responseHeaders';
import type { App } from './http/types';
import { registerValidation } from './http/validation';
import { registerRoutes } from './routes';

export async function createApp(context: AppContext): Promise<App> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    ...TIMEOUT_OPTIONS,
    loggerInstance,
    genReqId: createRequestIdGenerator(),
    logController: new RequestLogController(),
    frameworkErrors: (error, request, reply) =>
      setDefaultHeaders(request, reply, () =>
        sendErrorResponse(error, request, reply),
      ),
    // A request on an open connection is still served during shutdown.
    return503OnClosing: false,
    trustProxy: context.settings.trustedProxies ?? false,
    bodyLimit: LIMITS.jsonBodyBytes,
  }).withTypeProvider<TypeBoxTypeProvider>();
  app.addHook('onRequest', setDefaultHeaders);
  await app.register(multipart);
  registerConnectionDraining(app);
  registerErrorHandling(app);
  registerBodyParsing(app);
  registerValidation(app);
  registerAuthentication(app, context);
  registerRoutes(app, context);
  return app;
}
