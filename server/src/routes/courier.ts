import {
  CourierActionRequest,
  CourierOrder,
  CourierRun,
  DeliverRequest,
  DutyRequest,
  FailDeliveryRequest,
  IdParams,
  NoContent,
  OptionalIdempotencyHeaders,
  PingRequest,
  ProblemReportRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { COURIER } from '../http/access';
import type { App } from '../http/types';
import { readPhotoUpload } from '../http/uploads';
import {
  announceArrival,
  completeDelivery,
  failDelivery,
  reportProblem,
  saveProofPhoto,
  startDelivery,
} from '../modules/deliveries/courierActions';
import { getCourierRun } from '../modules/deliveries/courierRun';
import { recordPing } from '../modules/deliveries/locationSharing';
import type { CourierAction } from '../modules/deliveries/runCourierAction';
import { changeOwnDuty } from '../modules/deliveries/setCourierDuty';
import { type Actor, getStaffMetroId } from '../modules/users/types';

function getAction({
  actor,
  params,
  headers,
}: {
  actor: Actor;
  params: { id: string };
  headers: { 'idempotency-key'?: string };
}): CourierAction {
  return {
    courierId: actor.id,
    metroId: getStaffMetroId(actor),
    orderId: params.id,
    requestKey: headers['idempotency-key'],
  };
}

export function registerCourierRoutes(app: App, context: AppContext): void {
  const schema = {
    params: IdParams,
    headers: OptionalIdempotencyHeaders,
    response: { 200: CourierOrder },
  };

  app.get(
    '/courier/run',
    { config: COURIER, schema: { response: { 200: CourierRun } } },
    ({ actor }) => getCourierRun(context, actor),
  );

  app.put(
    '/courier/duty',
    {
      config: COURIER,
      schema: { body: DutyRequest, response: { 200: CourierRun } },
    },
    ({ actor, body }) => changeOwnDuty(context, actor, body.isOnDuty),
  );

  app.post(
    '/courier/orders/:id/start',
    { config: COURIER, schema: { ...schema, body: CourierActionRequest } },
    request => startDelivery(context, getAction(request), request.body),
  );

  app.post(
    '/courier/orders/:id/arrive',
    { config: COURIER, schema: { ...schema, body: CourierActionRequest } },
    request => announceArrival(context, getAction(request), request.body),
  );

  app.post(
    '/courier/orders/:id/photo',
    { config: { ...COURIER, hasPhotoUpload: true }, schema },
    async request =>
      saveProofPhoto(
        context,
        getAction(request),
        await readPhotoUpload(request),
      ),
  );

  app.post(
    '/courier/orders/:id/deliver',
    { config: COURIER, schema: { ...schema, body: DeliverRequest } },
    request => completeDelivery(context, getAction(request), request.body),
  );

  app.post(
    '/courier/orders/:id/fail',
    { config: COURIER, schema: { ...schema, body: FailDeliveryRequest } },
    request => failDelivery(context, getAction(request), request.body),
  );

  app.post(
    '/courier/orders/:id/report',
    { config: COURIER, schema: { ...schema, body: ProblemReportRequest } },
    request => reportProblem(context, getAction(request), request.body),
  );

  app.post(
    '/courier/pings',
    {
      config: COURIER,
      schema: { body: PingRequest, response: { 204: NoContent } },
    },
    async ({ actor, body }, reply) => {
      await recordPing(context, actor, body);
      return reply.status(204).send(null);
    },
  );
}
