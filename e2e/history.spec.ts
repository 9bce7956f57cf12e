import { createConnection } from 'mysql2/promise';
import { getConnectionOptions } from '../server/src/database/connection';
import { listDates, shiftDate } from '../server/src/utils/time';
import { expect, openApp, test } from './support';
import { expectProofPhoto } from './support/deliverySteps';
import { getButton, openTab } from './support/locators';
import { deliverTodayOrder, getTodayOrder } from './support/orderSteps';

test('an order detail shows its photo and payment, edits the rating and reorders the dish', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  const customer = await accounts.createCustomer();
  // Select a dish that is also on a later menu.
  const { order: plannedOrder } = await customer.get('/today');
  const { items } = await customer.get(
    `/orders/${plannedOrder.id}/alternatives`,
  );
  for (const { dish } of items) {
    const { orders } = await customer.get(`/dishes/${dish.id}/reorder-options`);
    if (orders.length > 1) {
      await customer.post(`/orders/${plannedOrder.id}/swap`, {
        dishId: dish.id,
      });
    }
  }
  await devApi.creditWallet({
    userId: customer.user.id,
    cashCents: 500,
    coins: 300,
  });
  const order = await deliverTodayOrder(accounts, clock, customer);
  await customer.post('/ratings', {
    orderId: order.id,
    stars: 3,
    comment: 'More sauce.',
  });
  const { days } = await customer.get('/week');
  await customer.post(`/orders/${days[0].order.id}/cancel`);
  await openTab(await openApp(page, customer), 'History');
  await expect(getButton(page, /Canceled No charge/)).toBeVisible();

  await getButton(page, /Mar 2 .*Delivered/).click();
  await expect(
    page.getByRole('list', { name: 'How you paid' }).getByRole('listitem'),
  ).toHaveText([/300 coins\$3\.00/, /Wallet\$5\.00/, /Card/]);
  await expectProofPhoto(page);

  await getButton(page, /^Your rating/).click();
  await getButton(page, 'Edit rating').click();
  await expect(page.getByRole('textbox')).toHaveValue('More sauce.');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /5 of 5 stars/)).toBeVisible();

  await getButton(page, 'Reorder as favorite').click();
  const dateButton = page
    .getByRole('dialog')
    .getByRole('button', { name: /Mar \d/ })
    .first();
  await expect(dateButton).toBeVisible();
  const { orders } = await customer.get(
    `/dishes/${order.dishId}/reorder-options`,
  );
  await dateButton.click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await customer.get(`/orders/${orders[0].id}`)).toMatchObject({
    state: 'confirmed',
    dishId: order.dishId,
  });
  expect((await customer.get('/favorites')).items).toMatchObject([
    { dishId: order.dishId },
  ]);
});

test('Undo restores a removed favorite', async ({ page, accounts }) => {
  const customer = await accounts.createCustomer();
  const { dish } = await getTodayOrder(customer);
  await customer.put(`/favorites/${dish.id}`);
  await openTab(await openApp(page, customer), 'History');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await getButton(page, 'Favorites').click();
  const favoriteButton = page.getByRole('checkbox', {
    name: `Favorite ${dish.name}`,
  });
  await expect(favoriteButton).toBeChecked();

  await favoriteButton.click();
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(favoriteButton).toBeChecked();
  expect((await customer.get('/favorites')).items).toHaveLength(1);
});

test('History pages through 2,000 orders with under 60 rows mounted, and a refresh loads one page', async ({
  page,
  accounts,
  database,
}) => {
  test.slow();
  const customer = await accounts.createCustomer();
  const { order } = await customer.get('/today');
  const connection = await createConnection(getConnectionOptions(database.url));
  await connection.query(
    `INSERT INTO orders (user_id, date, metro_id, state, cutoff_at, address_id, dish_id, quantity, unit_price_cents, payment_status, created_at)
     SELECT user_id, dates.date, metro_id, 'delivered', dates.date, address_id, dish_id, quantity, unit_price_cents, 'paid', dates.date
     FROM orders, JSON_TABLE(?, '$[*]' COLUMNS (date DATE PATH '$')) AS dates WHERE id = ?`,
    [JSON.stringify(listDates(shiftDate(order.date, -2000), 2000)), order.id],
  );
  await connection.end();
  await openTab(await openApp(page, customer), 'History');
  const rows = page.locator('[role=button]', { hasText: 'Delivered' });
  await expect(rows.first()).toBeVisible();

  // Scrolls to the end on every frame, until the oldest order (2021-09-09) is mounted.
  const maxRowCount = await rows.first().evaluate(async row => {
    let list = row;
    while (getComputedStyle(list).overflowY !== 'auto') {
      list = list.parentElement;
    }
    let rowCount = 0;
    while (!list.textContent.includes('Thu, Sep 9')) {
      list.scrollTop = list.scrollHeight;
      await new Promise(requestAnimationFrame);
      rowCount = Math.max(
        rowCount,
        list.querySelectorAll('[role=button]').length,
      );
    }
    return rowCount;
  });
  expect(maxRowCount).toBeGreaterThan(0);
  expect(maxRowCount).toBeLessThan(60);

  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));
  await customer.post(`/orders/${order.id}/cancel`);
  await openTab(page, 'History');
  await expect(getButton(page, /Canceled/)).toBeVisible();
  expect(requestUrls.filter(url => url.includes('/orders'))).toHaveLength(1);
});
