import {
  IdParams,
  ManualRefund,
  MetroAttention,
  NoContent,
  Overview,
  Page,
  PageQuery,
  PayoutRequest,
  ResolveMessagesRequest,
  UndeliverableMessage,
  UnknownPayment,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { readOffsetPage, readPage } from '../database/pagination';
import { ADMIN } from '../http/access';
import type { App } from '../http/types';
import { listJobLags } from '../jobs/jobPolls';
import {
  selectUndeliverableMessages,
  selectUnknownPayments,
} from '../modules/admin/overview/attentionRepository';
import {
  getMetroAttention,
  getOverview,
} from '../modules/admin/overview/getOverview';
import { selectManualRefunds } from '../modules/admin/overview/payoutRepository';
import {
  markRefundPaid,
  resolveMessages,
} from '../modules/admin/overview/resolveAttention';

export function registerAdminOverviewRoutes(
  app: App,
  context: AppContext,
): void {
  const { database, clock } = context;

  app.get(
    '/admin/metros/:id/overview',
    {
      config: ADMIN,
      schema: { params: IdParams, response: { 200: Overview } },
    },
    async ({ params }) =>
      getOverview(context, params.id, await listJobLags(context)),
  );

  app.get(
    '/admin/metros/:id/attention',
    {
      config: ADMIN,
      schema: { params: IdParams, response: { 200: MetroAttention } },
    },
    ({ params }) => getMetroAttention(context, params.id),
  );

  app.get(
    '/admin/unknown-payments',
    {
      config: ADMIN,
      schema: {
        querystring: PageQuery,
        response: { 200: Page(UnknownPayment) },
      },
    },
    ({ query }) =>
      readPage(
        selectUnknownPayments(database, clock.now()),
        'paymentAttempts.id',
        query,
      ),
  );

  app.get(
    '/admin/undeliverable-messages',
    {
      config: ADMIN,
      schema: {
        querystring: PageQuery,
        response: { 200: Page(UndeliverableMessage) },
      },
    },
    ({ query }) =>
      readPage(selectUndeliverableMessages(database, clock.now()), 'id', query),
  );

  app.post(
    '/admin/undeliverable-messages/resolve',
    {
      config: ADMIN,
      schema: { body: ResolveMessagesRequest, response: { 204: NoContent } },
    },
    async ({ actor, body }, reply) => {
      await resolveMessages(context, actor.id, body);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/admin/manual-refunds',
    {
      config: ADMIN,
      schema: { querystring: PageQuery, response: { 200: Page(ManualRefund) } },
    },
    ({ query }) => readOffsetPage(selectManualRefunds(database), query),
  );

  app.post(
    '/admin/manual-refunds/payouts',
    {
      config: ADMIN,
      schema: { body: PayoutRequest, response: { 204: NoContent } },
    },
    async ({ actor, body }, reply) => {
      await markRefundPaid(context, actor.id, body);
      return reply.status(204).send(null);
    },
  );
}
