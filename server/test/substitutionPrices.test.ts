import { expect, test } from 'vitest';
import { reviseDish } from '../src/modules/catalog/dishRepository';
import { updateDishEntries } from '../src/modules/catalog/menuRepository';
import {
  addMenuDish,
  buildPreferencesRequest,
  createTestCustomer,
  createTestKitchen,
  expectSuccess,
  getTodayOrder,
  setUpTestServer,
  TODAY,
} from './support';

const server = setUpTestServer();

test.each([
  ['allergen', 'favorite', 1200],
  ['allergen', 'preferences', 1200],
  ['removal', 'preferences', 1200],
  ['unrelated', 'preferences', 1500],
])(
  'a queued %s edit, then a %s request, prices the substitute at %d',
  async (editKind, requestKind, expectedPriceCents) => {
    const {
      metro,
      dishes: [dish],
    } = await createTestKitchen(server, { dates: [TODAY] });
    const customer = await createTestCustomer(server, {
      preferences: { allergens: ['peanuts'] },
    });
    const substitute = await addMenuDish(
      server,
      metro,
      { ingredients: ['lentils'], priceCents: 1500 },
      { dates: [TODAY] },
    );
    // The state between a kitchen edit's commit and this customer's revalidation.
    const dishRevisionId = await reviseDish(server.database, dish, {
      ...dish,
      content: {
        ...dish.content,
        allergens: editKind === 'allergen' ? ['peanuts'] : [],
      },
    });
    await updateDishEntries(server.database, dish.id, TODAY, {
      dishRevisionId,
      isOffered: editKind !== 'removal',
    });

    await expectSuccess(
      requestKind === 'favorite'
        ? customer.put(`/favorites/${substitute.id}`)
        : customer.put(
            '/preferences',
            buildPreferencesRequest({
              allergens: ['peanuts'],
              dislikes: ['carrots'],
            }),
          ),
    );

    expect(await getTodayOrder(customer)).toMatchObject({
      dishId: substitute.id,
      unitPriceCents: expectedPriceCents,
    });
  },
);
