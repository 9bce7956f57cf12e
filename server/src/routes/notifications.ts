import {
  NoContent,
  Notification,
  NotificationFilter,
  NotificationSettings,
  NotificationSettingsRequest,
  Page,
  PageQuery,
  UnreadCount,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { ANY_ROLE, CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { listNotifications } from '../modules/notifications/listNotifications';
import {
  countUnreadNotifications,
  markNotificationsRead,
} from '../modules/notifications/notificationRepository';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from '../modules/notifications/notificationSettings';

export function registerNotificationRoutes(
  app: App,
  { database }: AppContext,
): void {
  app.get(
    '/notifications',
    {
      config: ANY_ROLE,
      schema: { querystring: PageQuery, response: { 200: Page(Notification) } },
    },
    ({ actor, query }) => listNotifications(database, actor.id, query),
  );

  app.get(
    '/notifications/unread-count',
    { config: ANY_ROLE, schema: { response: { 200: UnreadCount } } },
    ({ actor }) => countUnreadNotifications(database, actor.id),
  );

  app.post(
    '/notifications/read',
    {
      config: ANY_ROLE,
      schema: { body: NotificationFilter, response: { 204: NoContent } },
    },
    async ({ actor, body }, reply) => {
      await markNotificationsRead(database, actor.id, body);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/notification-settings',
    { config: CUSTOMER, schema: { response: { 200: NotificationSettings } } },
    ({ actor }) => getNotificationSettings(database, actor.id),
  );

  app.patch(
    '/notification-settings',
    {
      config: CUSTOMER,
      schema: {
        body: NotificationSettingsRequest,
        response: { 200: NotificationSettings },
      },
    },
    ({ actor, body }) => updateNotificationSettings(database, actor.id, body),
  );
}
