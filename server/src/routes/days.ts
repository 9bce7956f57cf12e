import { DateParams, Day, Today, Week } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { getToday, getWeek } from '../modules/orders/orderReads';
import { skipDate, unskipDate } from '../modules/planning/skipDate';

export function registerDayRoutes(app: App, context: AppContext): void {
  const dayAction = {
    config: CUSTOMER,
    schema: { params: DateParams, response: { 200: Day } },
  };

  app.get(
    '/today',
    { config: CUSTOMER, schema: { response: { 200: Today } } },
    ({ actor }) => getToday(context, actor),
  );

  app.get(
    '/week',
    { config: CUSTOMER, schema: { response: { 200: Week } } },
    ({ actor }) => getWeek(context, actor),
  );

  app.post('/days/:date/skip', dayAction, ({ actor, params }) =>
    skipDate(context, actor, params.date),
  );

  app.delete('/days/:date/skip', dayAction, ({ actor, params }) =>
    unskipDate(context, actor.id, params.date),
  );
}
