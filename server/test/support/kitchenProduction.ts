import { extractText, getDocumentProxy } from 'unpdf';
import { expect } from 'vitest';
import { type ApiClient, expectSuccess } from './apiClient';
import { TODAY } from './constants';
import { createTestCustomers } from './customers';
import { createTestKitchen } from './kitchens';
import type { TestServer } from './testServer';

export function createKitchenClient(
  server: TestServer,
  chef: ApiClient,
  dishId: string,
) {
  const dishPath = `/chef/kitchen/${TODAY}/dishes/${dishId}`;
  return {
    getDay: (date = TODAY) =>
      expectSuccess(chef.get(`/chef/kitchen?date=${date}`)),
    startDish: () => chef.post(`${dishPath}/start`),
    previewShortage: (count: number) =>
      chef.get(`${dishPath}/shortage-preview?missingPortionCount=${count}`),
    reportShortage: (payload: object, key = 'key-1') =>
      chef.send({
        method: 'POST',
        url: `${dishPath}/shortages`,
        headers: { 'idempotency-key': key },
        payload,
      }),
    getLabelPath: async (payload = {}) => {
      const { url } = await expectSuccess(
        chef.post(`/chef/kitchen/${TODAY}/label-urls`, payload),
      );
      return url.replace(server.context.settings.publicUrl, '');
    },
  };
}

/** Creates a kitchen with one dish, and its chef's client for that dish. */
export async function createProductionKitchen(server: TestServer, dish = {}) {
  const kitchen = await createTestKitchen(server, { dishes: [dish] });
  return {
    ...kitchen,
    ...createKitchenClient(server, kitchen.metro.chef, kitchen.dishes[0].id),
  };
}

export async function createTestHousehold(
  server: TestServer,
  mealsPerDay: number,
  options = {},
) {
  const [customer] = await createTestCustomers(server, 1, {
    preferences: { mealsPerDay },
    address: { street: `${mealsPerDay} Main St` },
    ...options,
  });
  return customer;
}

export async function readLabelTexts(server: TestServer, path: string) {
  const { body, headers } = await server.anonymous.get(path);
  expect(headers['content-type']).toBe('application/pdf');
  const document = await getDocumentProxy(new Uint8Array(body));
  expect((await document.getPage(1)).view).toEqual([0, 0, 4 * 72, 2 * 72]);
  const { text } = await extractText(document);
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
}
