import { SEED_CUSTOMERS } from '../dev/seed/data/customers';
import { expect, openApp, saveScreenshot, test } from './support';
import { getButton, openTab } from './support/locators';

test('a Week day opens its meal, and the list shows its swap and quantity', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer({
    preferences: { mealsPerDay: 2 },
  });
  const { days } = await customer.get('/week');
  const { order } = days[1];
  const [{ dish }] = (await customer.get(`/orders/${order.id}/alternatives`))
    .items;
  await openApp(page, customer);
  await openTab(page, 'Week');
  await page.getByRole('button', { name: `Thu 4 ${order.dish.name}` }).click();
  await expect(page.getByText('Thursday, March 4')).toBeVisible();
  await page.getByRole('button', { name: 'Swap' }).click();
  await getButton(page, new RegExp(`^${dish.name}`)).click();
  await getButton(page, 'Increase meals').click();
  await expect(page.getByText('3 meals', { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(
    page.getByRole('button', { name: `Thu 4 ${dish.name}` }),
  ).toContainText('Confirmed');
  const expectedTotalCents = days.reduce(
    (sum, day) => sum + day.order.subtotalCents,
    3 * dish.priceCents - order.subtotalCents,
  );
  await expect(
    page.getByText(
      `15 meals planned · $${(expectedTotalCents / 100).toFixed(2)}`,
    ),
  ).toBeVisible();
});

test('a day off can be ordered', async ({ page, accounts }) => {
  const index = SEED_CUSTOMERS.findIndex(
    ({ weekdays }) => !weekdays.includes(6),
  );
  await openApp(page, await accounts.signInAs('customer', index));
  await openTab(page, 'Week');
  const saturday = page.getByRole('button', { name: 'Sat 6' });
  await expect(saturday).toContainText('Day off');
  await saturday.click();
  await expect(page.getByText("isn't one of your delivery days")).toBeVisible();
  await page.getByRole('button', { name: 'Add a meal', exact: true }).click();
  await page
    .getByRole('button', { name: /\d+ cal/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(saturday).toContainText('Confirmed');
});

test('an unplanned date can be skipped and unskipped', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer();
  await clock.setTime('08:00', 1);
  await openApp(page, customer);
  await openTab(page, 'Week');
  await page.getByRole('button', { name: 'Wed 10 Not planned yet' }).click();
  const skipButton = page.getByRole('button', { name: 'Skip Wednesday' });
  await expect(skipButton).toBeVisible();
  await saveScreenshot(page, 'day-unplanned');
  await skipButton.click();
  await expect(page.getByText('You skipped this day.')).toBeVisible();
  expect((await customer.get('/week')).days[6].order.state).toBe('skipped');

  await page.getByRole('button', { name: 'Put this day back' }).click();
  await expect(page.getByText('You skipped this day.')).toBeHidden();
  expect((await customer.get('/week')).days[6].order?.state).not.toBe(
    'skipped',
  );
});

test('before startDate, Today names the first delivery day and links to its meal', async ({
  page,
  accounts,
  clock,
}) => {
  await clock.setTime('13:00');
  await openApp(page, await accounts.createCustomer());

  await expect(
    page.getByText('Your first delivery day is Wednesday, March 3.'),
  ).toBeVisible();
  await saveScreenshot(page, 'today-before-start');
  await page.getByRole('button', { name: 'Wed 3' }).click();
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
});

test('a day without an eligible dish reads "No safe meal today" until a dish becomes available', async ({
  page,
  accounts,
}) => {
  await openApp(
    page,
    await accounts.createCustomer({
      preferences: { diets: ['vegan', 'keto'], dislikes: ['avocado', 'tofu'] },
    }),
  );

  await expect(page.getByText('No safe meal today')).toBeVisible();
  await expect(getButton(page, 'Add a meal')).toBeHidden();
  await saveScreenshot(page, 'today-no-safe-meal');

  await getButton(page, 'Review diet and dislikes').click();
  await page.getByRole('checkbox', { name: 'No special diet' }).click();
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Done').click();
  await saveScreenshot(page, 'today-dish-available');
  await getButton(page, 'Add a meal').click();
  await getButton(page, /\d+ cal/)
    .first()
    .click();
  await expect(getButton(page, 'Review payment')).toBeVisible();
});
