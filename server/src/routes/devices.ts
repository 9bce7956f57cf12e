import { DeviceRequest, NoContent } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { ANY_ROLE } from '../http/access';
import type { App } from '../http/types';
import { saveDevice } from '../modules/notifications/deviceRepository';

export function registerDeviceRoutes(app: App, context: AppContext): void {
  app.post(
    '/devices',
    {
      config: ANY_ROLE,
      schema: { body: DeviceRequest, response: { 204: NoContent } },
    },
    async ({ actor, body }, reply) => {
      await saveDevice(context.database, {
        token: body.token,
        userId: actor.id,
        authTokenHash: actor.tokenHash,
      });
      return reply.status(204).send(null);
    },
  );
}
