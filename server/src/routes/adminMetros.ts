import {
  IdParams,
  Metro,
  MetroDetail,
  MetroRequest,
  NewMetroRequest,
  Page,
  PageQuery,
  ServiceArea,
  ServiceAreaPreview,
  WaitlistDemand,
  ZipChangeRequest,
  ZipListPreview,
  ZipListRequest,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import { ADMIN } from '../http/access';
import type { App } from '../http/types';
import {
  editMetro,
  openMetro,
  setMetroActive,
} from '../modules/admin/metros/metroEdits';
import { listMetros } from '../modules/admin/metros/metroReadRepository';
import {
  getMetroDetail,
  listWaitlistedZips,
  previewServiceArea,
  previewZipList,
} from '../modules/admin/metros/metroReads';
import { addZips, removeZips } from '../modules/admin/metros/zipEdits';

const metroSchema = { params: IdParams, response: { 200: MetroDetail } };

export function registerAdminMetroRoutes(app: App, context: AppContext): void {
  const { database } = context;

  app.get(
    '/admin/metros',
    { config: ADMIN, schema: { response: { 200: Page(Metro) } } },
    async () => toSinglePage(await listMetros(database)),
  );

  app.post(
    '/admin/metros',
    {
      config: ADMIN,
      schema: { body: NewMetroRequest, response: { 200: MetroDetail } },
    },
    ({ actor, body }) => openMetro(context, actor.id, body),
  );

  app.post(
    '/admin/metros/preview',
    {
      config: ADMIN,
      schema: { body: ServiceArea, response: { 200: ServiceAreaPreview } },
    },
    ({ body }) => previewServiceArea(database, body),
  );

  app.get(
    '/admin/metros/:id',
    { config: ADMIN, schema: metroSchema },
    ({ params }) => getMetroDetail(database, params.id),
  );

  app.put(
    '/admin/metros/:id',
    { config: ADMIN, schema: { ...metroSchema, body: MetroRequest } },
    ({ actor, params, body }) =>
      editMetro(context, { adminId: actor.id, metroId: params.id }, body),
  );

  for (const [action, isActive] of Object.entries({
    deactivate: false,
    reactivate: true,
  }))
    app.post(
      `/admin/metros/:id/${action}`,
      { config: ADMIN, schema: metroSchema },
      ({ actor, params }) =>
        setMetroActive(
          context,
          { adminId: actor.id, metroId: params.id },
          isActive,
        ),
    );

  app.post(
    '/admin/metros/:id/zips/preview',
    {
      config: ADMIN,
      schema: {
        params: IdParams,
        body: ZipListRequest,
        response: { 200: ZipListPreview },
      },
    },
    ({ params, body }) => previewZipList(database, params.id, body),
  );

  for (const [action, changeZips] of Object.entries({
    add: addZips,
    remove: removeZips,
  }))
    app.post(
      `/admin/metros/:id/zips/${action}`,
      { config: ADMIN, schema: { ...metroSchema, body: ZipChangeRequest } },
      ({ actor, params, body }) =>
        changeZips(
          context,
          { adminId: actor.id, metroId: params.id },
          body.zips,
        ),
    );

  app.get(
    '/admin/waitlist',
    {
      config: ADMIN,
      schema: {
        querystring: PageQuery,
        response: { 200: Page(WaitlistDemand) },
      },
    },
    ({ query }) => listWaitlistedZips(database, query),
  );
}
