import {
  IdParams,
  OptionalIdempotencyHeaders,
  Page,
  PageQuery,
  SupportMessageRequest,
  SupportSeenRequest,
  SupportThread,
  SupportThreadQuery,
  SupportThreadRequest,
  SupportThreadSummary,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import {
  createThread,
  markThreadRead,
  sendCustomerMessage,
} from '../modules/support/customerMessages';
import { getThread, listCustomerThreads } from '../modules/support/threadReads';

export function registerSupportRoutes(app: App, context: AppContext): void {
  const response = { 200: SupportThread };

  app.get(
    '/support/threads',
    {
      config: CUSTOMER,
      schema: {
        querystring: PageQuery,
        response: { 200: Page(SupportThreadSummary) },
      },
    },
    ({ actor, query }) => listCustomerThreads(context.database, actor, query),
  );

  app.post(
    '/support/threads',
    {
      config: CUSTOMER,
      schema: {
        headers: OptionalIdempotencyHeaders,
        body: SupportThreadRequest,
        response,
      },
    },
    ({ actor, body, headers }) =>
      createThread(context, actor, body, headers['idempotency-key']),
  );

  app.get(
    '/support/threads/:id',
    {
      config: CUSTOMER,
      schema: { params: IdParams, querystring: SupportThreadQuery, response },
    },
    ({ actor, params, query }) =>
      getThread(context.database, actor, params.id, query.afterId),
  );

  app.post(
    '/support/threads/:id/messages',
    {
      config: CUSTOMER,
      schema: {
        params: IdParams,
        headers: OptionalIdempotencyHeaders,
        body: SupportMessageRequest,
        response,
      },
    },
    ({ actor, params, body, headers }) =>
      sendCustomerMessage(
        context,
        actor,
        params.id,
        body,
        headers['idempotency-key'],
      ),
  );

  app.post(
    '/support/threads/:id/read',
    {
      config: CUSTOMER,
      schema: { params: IdParams, body: SupportSeenRequest, response },
    },
    ({ actor, params, body }) =>
      markThreadRead(context.database, actor, params.id, body.lastMessageId),
  );
}
