import { beforeEach, expect, test } from 'vitest';
import {
  buildPreferencesRequest,
  createTestMetro,
  expectError,
  expectSuccess,
  setUpTestServer,
  signUpTestCustomer,
} from './support';

const server = setUpTestServer();

let customer;
const putPreferences = (overrides = {}) =>
  customer.put('/preferences', buildPreferencesRequest(overrides));

beforeEach(async () => {
  await createTestMetro(server);
  customer = await signUpTestCustomer(server);
});

test('PUT /preferences splits, trims and deduplicates free-text terms', async () => {
  const { body } = await putPreferences({
    otherAllergies: ['mustard, celery and lupin'],
    dislikes: [' Olives ', 'olives', ''],
  });
  expect(body).toMatchObject({
    otherAllergies: ['mustard', 'celery', 'lupin'],
    dislikes: ['Olives'],
    version: 1,
  });
});

test('a stale version cannot remove an allergen', async () => {
  await expectSuccess(putPreferences());
  await expectSuccess(putPreferences({ allergens: ['peanuts'], version: 1 }));
  await expectError(putPreferences({ version: 1 }), 'stale_version');
  expect((await customer.get('/preferences')).body.allergens).toEqual([
    'peanuts',
  ]);
});

test('an omitted otherAllergies keeps its value', async () => {
  await expectSuccess(putPreferences({ otherAllergies: ['mustard'] }));
  expect((await putPreferences()).body.otherAllergies).toEqual(['mustard']);
});

test.each([
  [{ mealsPerDay: 7 }, { mealsPerDay: 'out_of_range' }],
  [{ calorieTarget: 299 }, { calorieTarget: 'out_of_range' }],
  [{ allergens: ['peanut'] }, { 'allergens.0': 'invalid' }],
  [{ otherAllergies: ['🥜'] }, { otherAllergies: 'invalid' }],
] as const)('PUT /preferences rejects %j', (overrides, fields) =>
  expectError(putPreferences(overrides), 'invalid_input', fields),
);
