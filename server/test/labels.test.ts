import { ALLERGENS, LIMITS } from '@noonplate/contracts';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  addMenuDish,
  addTestAddress,
  advanceClock,
  buildAddressRequest,
  createTestCustomer,
  createTestCustomers,
  expectError,
  expectSuccess,
  getTodayOrder,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
  TODAY,
  TOMORROW,
} from './support';
import {
  createProductionKitchen,
  createTestHousehold,
  readLabelTexts,
} from './support/kitchenProduction';

const server = setUpTestServer();

test('the label and the run show the address as it was at the cutoff', async () => {
  const kitchen = await createProductionKitchen(server);
  const customer = await createTestHousehold(server, 1);
  const addressId = await addTestAddress(customer, {
    label: 'office',
    street: '5 Old St',
  });
  setLocalTime(server, '09:00');
  const { id } = await getTodayOrder(customer);
  await expectSuccess(customer.post(`/orders/${id}/address`, { addressId }));
  await runJobsAt(server, '09:30');
  setLocalTime(server, '10:00');
  await expectSuccess(
    customer.put(
      `/addresses/${addressId}`,
      buildAddressRequest({ label: 'office', street: '9 New St' }),
    ),
  );

  expect(await readLabelTexts(server, await kitchen.getLabelPath())).toEqual([
    expect.stringContaining('5 Old St'),
  ]);
  const run = await expectSuccess(kitchen.courier.get('/courier/run'));
  expect(run.items[0].address.street).toBe('5 Old St');
});

test('labels print names in their own script, or romanized', async () => {
  const kitchen = await createProductionKitchen(server);
  const printedNames = [
    'Zoë O’Neill-Muñoz',
    'Nguyễn Thị Hồng',
    'Ελένη Жукова',
    '山田さくら',
    '陳美玲',
    '김민준',
  ];
  for (const name of [...printedNames, 'प्रिया'])
    await createTestCustomer(server, { signUp: { name } });
  await runJobsAt(server, '09:30');
  const text = (
    await readLabelTexts(server, await kitchen.getLabelPath())
  ).join();
  for (const name of [...printedNames, 'priya']) expect(text).toContain(name);
});

test('the longest ingredient list continues on further labels, each with all allergens', async () => {
  const ingredients = range(LIMITS.dish.ingredientCount).map(index =>
    `blend${index} `.padEnd(
      LIMITS.dish.ingredientLength,
      index % 2 ? 'q' : 'qqqqqqqqqq ',
    ),
  );
  const kitchen = await createProductionKitchen(server, {
    ingredients,
    allergens: ALLERGENS,
  });
  await createTestHousehold(server, 1);
  await runJobsAt(server, '09:30');
  const pages = await readLabelTexts(server, await kitchen.getLabelPath());
  for (const page of pages)
    expect(page).toContain(
      'MILK, EGGS, FISH, SHELLFISH, TREE NUTS, PEANUTS, WHEAT, SOY, SESAME',
    );
  const printedText = pages
    .map(
      page =>
        /SESAME(.*)(Ingredients continue|End of ingredients)/.exec(page)[1],
    )
    .join('');
  expect(printedText.replaceAll(' ', '')).toContain(
    ingredients.join().replaceAll(' ', ''),
  );
});

test('a label URL covers one metro, date and dish, and expires', async () => {
  const kitchen = await createProductionKitchen(server);
  const [customer] = await createTestCustomers(server, 2);
  const { id: dishId } = await addMenuDish(server, kitchen.metro, {
    name: 'Lentil soup',
  });
  const { id } = await getTodayOrder(customer);
  await expectSuccess(customer.post(`/orders/${id}/swap`, { dishId }));
  await runJobsAt(server, '09:30');
  const path = await kitchen.getLabelPath({ dishId });
  expect(await readLabelTexts(server, path)).toEqual([
    expect.stringContaining('Lentil soup'),
  ]);

  for (const changedPath of [
    path.replace(`/${dishId}?`, '?'),
    path.replace(TODAY, TOMORROW),
    path.replace('/labels/', '/labels/9'),
    path.split('?')[0],
  ])
    await expectError(server.anonymous.get(changedPath), 'forbidden');
  advanceClock(server, { minutes: 30 });
  await expectError(server.anonymous.get(path), 'forbidden');
});
