import { expect, openApp, test } from './support';
import { deliverAsAssignedCourier } from './support/deliverySteps';
import {
  fillDishFields,
  getFindingButton,
  openDish,
  openDishes,
  saveDish,
} from './support/dishSteps';
import { printLabels } from './support/kitchenSteps';
import { getButton } from './support/locators';
import {
  addMenuDish,
  getCapField,
  overridePick,
  publishMenu,
} from './support/menuSteps';
import { getTodayOrder } from './support/orderSteps';

const DISH_NAME = 'Roasted carrots with tahini';
const COMMENT = 'The carrots were perfectly charred.';

test('one chef day runs from a new dish to its rating', async ({
  page,
  context,
  accounts,
  clock,
}) => {
  test.slow();
  const customer = await accounts.createCustomer({
    preferences: { mealsPerDay: 2, allergens: ['peanuts'] },
  });
  const getOrder = async () => await getTodayOrder(customer);
  await openApp(page, await accounts.signInAs('chef'));

  await test.step('the chef adds a dish and declares its allergen', async () => {
    await openDishes(page);
    await getButton(page, 'New dish').click();
    await fillDishFields(page, {
      Name: DISH_NAME,
      Price: '13',
      Calories: '540',
      'Add ingredients': 'carrots\nchickpeas\ntahini\n',
    });
    await getFindingButton(page, 'Sesame in tahini', 'Declare').click();
    await saveDish(page);
    await getButton(page, 'Back').click();
  });

  await test.step("the dish is published on tomorrow's menu", async () => {
    await page.getByRole('tab', { name: 'Menu' }).click();
    await addMenuDish(page, DISH_NAME);
    await getCapField(page, DISH_NAME).fill('2');
    await publishMenu(page);
  });

  await test.step('an override takes its portions', async () => {
    await page.getByRole('tab', { name: 'Review' }).click();
    await overridePick(page, customer.user.name, DISH_NAME);
    await page.getByRole('tab', { name: 'Menu' }).click();
    await expect(page.getByText('2 of 2 taken')).toBeVisible();
  });

  await test.step('after the cutoff, the chef starts the final count and opens the labels', async () => {
    await clock.advanceTo('09:31', 1);
    await page.getByRole('tab', { name: 'Kitchen' }).click();
    await expect(page.getByText(/^Final since/)).toBeVisible();
    const dishRow = page.getByRole('group', { name: DISH_NAME });
    await expect(dishRow.getByText('2', { exact: true })).toBeVisible();
    await dishRow.getByRole('button', { name: 'Start' }).click();
    await expect(dishRow.getByText('Cooking')).toBeVisible();
    expect(await getOrder()).toMatchObject({
      state: 'preparing',
      dish: { name: DISH_NAME, allergens: ['sesame'] },
    });

    await printLabels(page);
  });

  await test.step('the chef reads the rating of the delivered meal', async () => {
    await clock.advanceTo('12:05');
    const order = await getOrder();
    await deliverAsAssignedCourier(context, accounts, order);
    await customer.post('/ratings', {
      orderId: order.id,
      stars: 5,
      tags: ['loved_it'],
      comment: COMMENT,
    });
    await openDish(page, DISH_NAME);
    await expect(page.getByText(COMMENT)).toBeVisible();
  });
});
