import {
  PauseRequest,
  SavedSchedule,
  Schedule,
  ScheduleDaysRequest,
  ScheduleRequest,
  ScheduleTerms,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { getSchedule } from '../modules/accounts/getSchedule';
import {
  changeScheduleDays,
  pauseSchedule,
  resumeSchedule,
} from '../modules/accounts/scheduleEdits';
import { getScheduleTerms } from '../modules/accounts/scheduleTerms';
import { startSchedule } from '../modules/accounts/startSchedule';

export function registerScheduleRoutes(app: App, context: AppContext): void {
  app.get(
    '/schedule',
    { config: CUSTOMER, schema: { response: { 200: Schedule } } },
    ({ actor }) => getSchedule(context, actor),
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

  const response = { 200: SavedSchedule };

  app.put(
    '/schedule',
    { config: CUSTOMER, schema: { body: ScheduleDaysRequest, response } },
    ({ actor, body }) => changeScheduleDays(context, actor, body.days),
  );

  app.post(
    '/schedule/pause',
    { config: CUSTOMER, schema: { body: PauseRequest, response } },
    ({ actor, body }) => pauseSchedule(context, actor, body),
  );

  app.post(
    '/schedule/resume',
    { config: CUSTOMER, schema: { response } },
    ({ actor }) => resumeSchedule(context, actor),
  );
}
