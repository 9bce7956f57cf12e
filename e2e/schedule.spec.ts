import { expect, openApp, test } from './support';
import { assignWeekdays, saveAddress } from './support/addressSteps';
import { getButton, openTab } from './support/locators';
import { getTodayOrder } from './support/orderSteps';

test('delivery days use the office on Tuesday to Thursday and home otherwise', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer({
    address: { label: 'home' },
  });
  await openApp(page, customer);
  await openTab(page, 'Week');
  await getButton(page, 'Delivery days').click();
  await getButton(page, /^Tuesday/).click();
  await getButton(page, 'Add address').click();
  await saveAddress(page, '350 Fifth Ave', '10018');
  await page.getByRole('radio', { name: '350 Fifth Ave' }).click();
  await assignWeekdays(page, ['Wednesday', 'Thursday'], '350 Fifth Ave');
  await assignWeekdays(page, ['Sunday'], 'Day off');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('dialog')).toContainText('5 days changed');
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^\w{3} \d /)).toContainText([
    'Office',
    'Office',
    'Home',
    'Home',
    'Day off',
    'Home',
    'Office',
  ]);
  expect((await getTodayOrder(customer)).address.label).toBe('office');
});

test('a two-week pause takes two taps and creates no charge', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  // No seeded customer has this card.
  const cardNumber = '4000056655665556';
  const customer = await accounts.createCustomer({ cardNumber });
  await customer.post(`/orders/${(await getTodayOrder(customer)).id}/confirm`);
  await openApp(page, customer);
  await openTab(page, 'Week');
  await getButton(page, 'Pause meals').click();
  await getButton(page, /^2 weeks/).click();
  await expect(page.getByText('8 days changed')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByText('No meals planned')).toBeVisible();
  await expect(page.getByRole('status')).toContainText([
    'Tue, Mar 2 to Mon, Mar 15',
  ]);
  await openTab(page, 'Account');
  await expect(
    page.getByText('Every day · paused March 2 to March 15'),
  ).toBeVisible();

  // The cutoffs of the first and the last paused date, and the planning run between them.
  await clock.advanceTo('09:31');
  await clock.advanceTo('18:01', 12);
  await clock.advanceTo('09:31', 1);
  expect(await getTodayOrder(customer)).toMatchObject({
    date: '2027-03-15',
    skipReason: 'paused',
  });
  expect((await customer.get('/week')).days[0].order.state).toBe('recommended');
  expect(
    (await devApi.listCharges()).filter(({ last4 }) =>
      cardNumber.endsWith(last4),
    ),
  ).toEqual([]);
});

test('a pause with selected dates skips only those, and removing it plans them again', async ({
  page,
  accounts,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, await accounts.createCustomer());
  await openTab(page, 'Week');
  await getButton(page, 'Pause meals').click();
  await getButton(page, /^Choose dates/).click();
  await page.getByRole('checkbox', { name: 'Friday, March 5' }).click();
  await page.getByRole('checkbox', { name: 'Monday, March 8' }).click();
  await getButton(page, 'Pause these days').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /Paused/)).toContainText([
    'Fri',
    'Sat',
    'Sun',
    'Mon',
  ]);

  await getButton(page, /^Fri 5/).click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('Meal added')).toHaveCount(4);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Review and confirm')).toBeVisible();
});
