import {
  IdempotencyHeaders,
  IdParams,
  NoContent,
  OptionalIdempotencyHeaders,
  OrderCreditRequest,
  SupportCreditRequest,
  SupportCustomer,
  SupportInbox,
  SupportInboxQuery,
  SupportReplyRequest,
  SupportSeenRequest,
  SupportThread,
  SupportThreadQuery,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { ADMIN } from '../http/access';
import type { App } from '../http/types';
import { closeThread, replyToThread } from '../modules/support/agentActions';
import { getThreadCustomer } from '../modules/support/getThreadCustomer';
import {
  creditOrder,
  creditOrderInThread,
} from '../modules/support/orderCredits';
import { getThread, listInboxThreads } from '../modules/support/threadReads';

export function registerSupportInboxRoutes(
  app: App,
  context: AppContext,
): void {
  const response = { 200: SupportThread };

  app.get(
    '/admin/support/threads',
    {
      config: ADMIN,
      schema: {
        querystring: SupportInboxQuery,
        response: { 200: SupportInbox },
      },
    },
    ({ actor, query }) => listInboxThreads(context, actor, query),
  );

  app.get(
    '/admin/support/threads/:id',
    {
      config: ADMIN,
      schema: { params: IdParams, querystring: SupportThreadQuery, response },
    },
    ({ actor, params, query }) =>
      getThread(context.database, actor, params.id, query.afterId),
  );

  app.get(
    '/admin/support/threads/:id/customer',
    {
      config: ADMIN,
      schema: { params: IdParams, response: { 200: SupportCustomer } },
    },
    ({ actor, params }) => getThreadCustomer(context, actor, params.id),
  );

  app.post(
    '/admin/support/threads/:id/messages',
    {
      config: ADMIN,
      schema: {
        params: IdParams,
        headers: OptionalIdempotencyHeaders,
        body: SupportReplyRequest,
        response,
      },
    },
    ({ actor, params, body, headers }) =>
      replyToThread(
        context,
        {
          admin: actor,
          threadId: params.id,
          requestKey: headers['idempotency-key'],
        },
        body.text,
      ),
  );

  app.post(
    '/admin/support/threads/:id/credits',
    {
      config: ADMIN,
      schema: {
        params: IdParams,
        headers: IdempotencyHeaders,
        body: SupportCreditRequest,
        response,
      },
    },
    ({ actor, params, body, headers }) =>
      creditOrderInThread(
        context,
        {
          admin: actor,
          threadId: params.id,
          requestKey: headers['idempotency-key'],
        },
        body,
      ),
  );

  app.post(
    '/admin/orders/:id/credits',
    {
      config: ADMIN,
      schema: {
        params: IdParams,
        headers: IdempotencyHeaders,
        body: OrderCreditRequest,
        response: { 204: NoContent },
      },
    },
    async ({ actor, params, body, headers }, reply) => {
      await creditOrder(
        context,
        { admin: actor, requestKey: headers['idempotency-key'] },
        { orderId: params.id, amountCents: body.amountCents },
      );
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/admin/support/threads/:id/close',
    {
      config: ADMIN,
      schema: { params: IdParams, body: SupportSeenRequest, response },
    },
    ({ actor, params, body }) =>
      closeThread(
        context,
        { admin: actor, threadId: params.id },
        body.lastMessageId,
      ),
  );
}
