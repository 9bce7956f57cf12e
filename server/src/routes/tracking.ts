import { Tracking, TrackingParams } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { getTracking } from '../modules/deliveries/getTracking';

export function registerTrackingRoutes(app: App, context: AppContext): void {
  app.get(
    '/tracking/:orderId',
    {
      config: CUSTOMER,
      schema: { params: TrackingParams, response: { 200: Tracking } },
    },
    ({ actor, params }) => getTracking(context, actor.id, params.orderId),
  );
}
