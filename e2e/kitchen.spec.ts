import { expect, openApp, refetchApp, saveScreenshot, test } from './support';
import { printLabels } from './support/kitchenSteps';
import { getButton } from './support/locators';
import { getTodayOrder } from './support/orderSteps';

test('a chef reads the forecast, starts a dish, sees a recall, refunds a shortage and opens the labels', async ({
  page,
  accounts,
  clock,
}) => {
  const allergicCustomer = await accounts.createCustomer();
  const customer = await accounts.createCustomer({
    preferences: { mealsPerDay: 6 },
    address: { windowStart: '19:00', windowEnd: '20:00' },
  });
  const { order } = await customer.get('/today');
  const dishRow = page.getByRole('group', { name: order.dish.name });
  await openApp(page, await accounts.signInAs('chef'));
  const dateTabs = page.getByRole('tablist', { name: 'Date' }).getByRole('tab');
  await expect(page.getByText(/^Forecast until/)).toBeVisible();
  await expect(getButton(page, 'Start')).toHaveCount(0);
  await dateTabs.nth(1).click();
  await expect(page.getByText('Kitchen on Wed, Mar 3')).toBeVisible();
  await expect(page.getByText(/^Forecast until/)).toBeVisible();

  await clock.advanceTo('09:30');
  await dateTabs.first().click();
  await expect(page.getByText(/^Final since/)).toBeVisible();
  await dishRow.getByRole('button', { name: 'Start' }).click();
  await expect(dishRow.getByText('Cooking')).toBeVisible();
  expect((await getTodayOrder(customer)).state).toBe('preparing');

  const { order: recalledOrder } = await allergicCustomer.get('/today');
  await allergicCustomer.put('/preferences', {
    ...(await allergicCustomer.get('/preferences')),
    otherAllergies: [recalledOrder.dish.ingredients[0]],
  });
  await refetchApp(page);
  const recallAlert = page.getByText(`Don't send order ${recalledOrder.code}`);
  await expect(recallAlert).toBeVisible();

  await dishRow.getByRole('button', { name: /^Labels and shortage/ }).click();
  await getButton(page, /Report a shortage/).click();
  const countField = page.getByLabel('How many portions are missing?');
  await countField.fill('9000');
  await getButton(page, 'Review refunds').click();
  await expect(page.getByText(/^That's more than the/)).toBeVisible();
  await saveScreenshot(page, 'kitchen-shortage-count');
  await countField.fill('6');
  await getButton(page, 'Review refunds').click();
  await expect(
    page.getByText(`refund $${(order.subtotalCents / 100).toFixed(2)}`),
  ).toBeVisible();
  await getButton(page, 'Refund 1 order').click();
  await expect(page.getByText(`any labels for ${order.code}`)).toBeVisible();
  expect((await customer.get('/wallet')).cashCents).toBe(order.subtotalCents);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await printLabels(page);
});
