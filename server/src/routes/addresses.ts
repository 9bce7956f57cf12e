import {
  Address,
  AddressRequest,
  DeleteAddressQuery,
  IdParams,
  Page,
  PlanChanges,
  SavedAddress,
} from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { toSinglePage } from '../database/pagination';
import {
  deleteAddress,
  setDefaultAddress,
  updateAddress,
} from '../modules/accounts/addressEdits';
import { listAddresses } from '../modules/customers/addressRepository';
import { createAddress } from '../modules/customers/createAddress';

export function registerAddressRoutes(app: App, context: AppContext): void {
  app.get(
    '/addresses',
    { config: CUSTOMER, schema: { response: { 200: Page(Address) } } },
    async ({ actor }) =>
      toSinglePage(await listAddresses(context.database, [actor.id])),
  );

  app.post(
    '/addresses',
    {
      config: CUSTOMER,
      schema: { body: AddressRequest, response: { 200: Address } },
    },
    ({ actor, body }) => createAddress(context.database, actor.id, body),
  );

  app.put(
    '/addresses/:id',
    {
      config: CUSTOMER,
      schema: {
        params: IdParams,
        body: AddressRequest,
        response: { 200: SavedAddress },
      },
    },
    ({ actor, params, body }) =>
      updateAddress(context, actor.id, params.id, body),
  );

  app.post(
    '/addresses/:id/default',
    {
      config: CUSTOMER,
      schema: { params: IdParams, response: { 200: SavedAddress } },
    },
    ({ actor, params }) => setDefaultAddress(context, actor.id, params.id),
  );

  app.delete(
    '/addresses/:id',
    {
      config: CUSTOMER,
      schema: {
        params: IdParams,
        querystring: DeleteAddressQuery,
        response: { 200: PlanChanges },
      },
    },
    ({ actor, params, query }) =>
      deleteAddress(context, actor.id, params.id, query.replacementId),
  );
}
