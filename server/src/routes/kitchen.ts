import {
  DateParams,
  IdempotencyHeaders,
  KitchenDay,
  KitchenDishParams,
  KitchenQuery,
  LabelParams,
  LabelUrl,
  LabelUrlRequest,
  ShortagePreview,
  ShortageQuery,
  SignatureQuery,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CHEF, PUBLIC } from '../http/access';
import type { App } from '../http/types';
import {
  createLabelUrl,
  openLabelPdf,
} from '../modules/kitchen/labels/labelUrls';
import { getKitchenDay } from '../modules/kitchen/production/getKitchenDay';
import {
  previewShortage,
  reportShortage,
} from '../modules/kitchen/production/shortages';
import { startDish } from '../modules/kitchen/production/startDish';

const DISH_PATH = '/chef/kitchen/:date/dishes/:dishId';

export function registerKitchenRoutes(app: App, context: AppContext): void {
  app.get(
    '/chef/kitchen',
    {
      config: CHEF,
      schema: { querystring: KitchenQuery, response: { 200: KitchenDay } },
    },
    ({ actor, query }) => getKitchenDay(context, actor, query.date),
  );

  app.post(
    `${DISH_PATH}/start`,
    {
      config: CHEF,
      schema: { params: KitchenDishParams, response: { 200: KitchenDay } },
    },
    ({ actor, params }) => startDish(context, actor, params),
  );

  app.get(
    `${DISH_PATH}/shortage-preview`,
    {
      config: CHEF,
      schema: {
        params: KitchenDishParams,
        querystring: ShortageQuery,
        response: { 200: ShortagePreview },
      },
    },
    ({ actor, params, query }) =>
      previewShortage(context, actor, params, query.missingPortionCount),
  );

  app.post(
    `${DISH_PATH}/shortages`,
    {
      config: CHEF,
      schema: {
        params: KitchenDishParams,
        headers: IdempotencyHeaders,
        body: ShortagePreview,
        response: { 200: KitchenDay },
      },
    },
    ({ actor, params, body, headers }) =>
      reportShortage(context, actor, params, body, headers['idempotency-key']),
  );

  app.post(
    '/chef/kitchen/:date/label-urls',
    {
      config: CHEF,
      schema: {
        params: DateParams,
        body: LabelUrlRequest,
        response: { 200: LabelUrl },
      },
    },
    ({ actor, params, body }) =>
      createLabelUrl(context, actor, params.date, body.dishId),
  );

  // The signature authorizes this route, since a PDF viewer sends no bearer token.
  app.get(
    '/labels/:metroId/:date/:dishId?',
    {
      config: { ...PUBLIC, responseMediaType: 'application/pdf' },
      schema: { params: LabelParams, querystring: SignatureQuery },
    },
    async ({ params, query }, reply) => {
      const pdf = await openLabelPdf(context, params, query);
      // A browser's PDF viewer is an embedded object, which the default policy blocks.
      reply.raw.removeHeader('Content-Security-Policy');
      return reply
        .type('application/pdf')
        .header(
          'Content-Disposition',
          `inline; filename="labels-${params.date}.pdf"`,
        )
        .send(pdf);
    },
  );
}
