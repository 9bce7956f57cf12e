import {
  CourierOrder,
  CourierRun,
  FailDeliveryRequest,
  IdParams,
  NoContent,
  PingRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { COURIER } from '../http/access';
import type { App } from '../http/types';
import { readPhotoUpload } from '../http/uploads';
import {
  completeDelivery,
  failDelivery,
  saveProofPhoto,
  startDelivery,
} from '../modules/deliveries/courierActions';
import { getCourierRun } from '../modules/deliveries/courierRun';
import { recordPing } from '../modules/deliveries/recordPing';

export function registerCourierRoutes(app: App, context: AppContext): void {
  const schema = { params: IdParams, response: { 200: CourierOrder } };

  app.get(
    '/courier/run',
    { config: COURIER, schema: { response: { 200: CourierRun } } },
    ({ actor }) => getCourierRun(context, actor),
  );

  app.post(
    '/courier/orders/:id/start',
    { config: COURIER, schema },
    ({ actor, params }) => startDelivery(context, actor.id, params.id),
  );

  app.post(
    '/courier/orders/:id/photo',
    { config: COURIER, schema },
    async request =>
      saveProofPhoto(
        context,
        request.actor.id,
        request.params.id,
        await readPhotoUpload(request),
      ),
  );

  app.post(
    '/courier/orders/:id/deliver',
    { config: COURIER, schema },
    ({ actor, params }) => completeDelivery(context, actor.id, params.id),
  );

  app.post(
    '/courier/orders/:id/fail',
    { config: COURIER, schema: { ...schema, body: FailDeliveryRequest } },
    ({ actor, params, body }) =>
      failDelivery(context, actor.id, params.id, body.reason),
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
