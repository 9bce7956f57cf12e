import {
  AdminOrder,
  AdminOrderQuery,
  AdminOrderSummary,
  AdminRun,
  DispatchReplyRequest,
  DispatchSummary,
  DutyRequest,
  FailOrderRequest,
  IdParams,
  NoContent,
  Page,
  ReassignRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { ADMIN } from '../http/access';
import type { App } from '../http/types';
import {
  changeCourierDuty,
  failOrderAsAdmin,
} from '../modules/admin/dispatch/dispatchActions';
import {
  getAdminOrder,
  getAdminRun,
  getDispatchSummary,
  listAdminOrders,
} from '../modules/admin/dispatch/dispatchReads';
import {
  handOverRun,
  reassignOrder,
} from '../modules/admin/dispatch/reassignOrders';
import { replyToReport } from '../modules/admin/dispatch/replyToReport';
import { stopDeliveries } from '../modules/admin/dispatch/stopDeliveries';

export function registerAdminDispatchRoutes(
  app: App,
  context: AppContext,
): void {
  app.get(
    '/admin/metros/:id/dispatch',
    {
      config: ADMIN,
      schema: { params: IdParams, response: { 200: DispatchSummary } },
    },
    ({ params }) => getDispatchSummary(context, params.id),
  );

  app.get(
    '/admin/metros/:id/orders',
    {
      config: ADMIN,
      schema: {
        params: IdParams,
        querystring: AdminOrderQuery,
        response: { 200: Page(AdminOrderSummary) },
      },
    },
    ({ params, query }) => listAdminOrders(context, params.id, query),
  );

  app.post(
    '/admin/metros/:id/stop-deliveries',
    {
      config: ADMIN,
      schema: { params: IdParams, response: { 204: NoContent } },
    },
    async ({ actor, params }, reply) => {
      await stopDeliveries(context, actor.id, params.id);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/admin/couriers/:id/run',
    {
      config: ADMIN,
      schema: { params: IdParams, response: { 200: AdminRun } },
    },
    ({ params }) => getAdminRun(context, params.id),
  );

  app.put(
    '/admin/couriers/:id/duty',
    {
      config: ADMIN,
      schema: {
        params: IdParams,
        body: DutyRequest,
        response: { 204: NoContent },
      },
    },
    async ({ actor, params, body }, reply) => {
      await changeCourierDuty(context, actor.id, params.id, body.isOnDuty);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/admin/couriers/:id/handover',
    {
      config: ADMIN,
      schema: {
        params: IdParams,
        body: ReassignRequest,
        response: { 204: NoContent },
      },
    },
    async ({ actor, params, body }, reply) => {
      await handOverRun(context, actor.id, params.id, body.courierId);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/admin/orders/:id',
    {
      config: ADMIN,
      schema: { params: IdParams, response: { 200: AdminOrder } },
    },
    ({ params }) => getAdminOrder(context, params.id),
  );

  app.post(
    '/admin/orders/:id/reassign',
    {
      config: ADMIN,
      schema: {
        params: IdParams,
        body: ReassignRequest,
        response: { 200: AdminOrder },
      },
    },
    ({ actor, params, body }) =>
      reassignOrder(context, actor.id, params.id, body.courierId),
  );

  app.post(
    '/admin/orders/:id/reply',
    {
      config: ADMIN,
      schema: {
        params: IdParams,
        body: DispatchReplyRequest,
        response: { 204: NoContent },
      },
    },
    async ({ actor, params, body }, reply) => {
      await replyToReport(context, actor.id, params.id, body.reply);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/admin/orders/:id/fail',
    {
      config: ADMIN,
      schema: {
        params: IdParams,
        body: FailOrderRequest,
        response: { 200: AdminOrder },
      },
    },
    ({ actor, params, body }) =>
      failOrderAsAdmin(context, actor.id, params.id, body.reason),
  );
}
