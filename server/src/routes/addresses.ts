import { Address, AddressRequest, Page } from '@noonplate/contracts';
import type { AppContext } from '../context';
import { CUSTOMER } from '../http/access';
import type { App } from '../http/types';
import { toSinglePage } from '../database/pagination';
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
}
