import { Schedule, ScheduleRequest, ScheduleTerms } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { getScheduleTerms } from '../modules/accounts/scheduleTerms';
import { startSchedule } from '../modules/accounts/startSchedule';
import { getSchedule } from '../modules/customers/schedules';

export function registerScheduleRoutes(app: App, context: AppContext): void {
  app.get(
    '/schedule',
    { config: CUSTOMER, schema: { response: { 200: Schedule } } },
    ({ actor }) => getSchedule(context.database, actor.id),
  );

  app.get(
    '/schedule/terms',
    { config: CUSTOMER, schema: { response: { 200: ScheduleTerms } } },
    ({ actor }) =>
      getScheduleTerms(context.database, actor.id, context.clock.now()),
  );

  app.post(
    '/schedule',
    {
      config: CUSTOMER,
      schema: { body: ScheduleRequest, response: { 200: Schedule } },
    },
    ({ actor, body }) => startSchedule(context, actor.id, body),
  );
}
