import { LIMITS } from '@noonplate/contracts/constants';
import { expect, openApp, saveScreenshot, test } from '../support';
import { deliverAsAssignedCourier } from '../support/deliverySteps';
import {
  fillDishFields,
  openDish,
  openDishes,
  saveDish,
} from '../support/dishSteps';
import { printLabels } from '../support/kitchenSteps';
import { getButton, getField, openTab } from '../support/locators';
import { getCapField, publishMenu } from '../support/menuSteps';

const HOUSEHOLD_COUNT = 128;
const DISH_NAME =
  'Charred cauliflower steak with avocado, pickled radish and a smoked tomato sauce';
const COMMENT = 'Finally a lunch that all six of us can eat.';

test('a week of a chef with 800 meals a day', async ({
  page,
  context,
  accounts,
  clock,
}) => {
  test.slow();
  expect(DISH_NAME).toHaveLength(LIMITS.dish.nameLength);
  for (let index = 0; index < HOUSEHOLD_COUNT; index++)
    await accounts.createCustomer({
      preferences: { mealsPerDay: 6 },
      address: {
        street: `${index + 1} W 31st St`,
        windowStart: '12:00',
        windowEnd: '18:00',
      },
    });
  const createVegan = (name, allergens) =>
    accounts.createCustomer({
      name,
      preferences: { diets: ['vegan', 'keto'], allergens, mealsPerDay: 6 },
    });
  const customer = await createVegan('Nguyễn Thị Hương', ['soy']);
  const allergicCustomer = await createVegan('Imani Whitlock', [
    'soy',
    'sesame',
  ]);
  const chef = await accounts.signInAs('chef');
  const sheet = page.getByRole('dialog');
  await openApp(page, chef);

  await test.step('Tuesday before the cutoff: the largest dish is short', async () => {
    const day = await chef.get('/chef/kitchen');
    const [dish] = day.items;
    expect(day.portionCount).toBeGreaterThanOrEqual(800);
    await getButton(page, 'Edit dishes and caps').click();
    await getCapField(page, dish.name).fill('60');
    await page
      .getByText(`${dish.portionCount - 60} portions over this cap`)
      .scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'menu-lowered-cap');
    await getButton(page, 'Publish menu').click();
    await expect(sheet).toContainText('orders will get another dish');
    await expect(
      sheet.getByRole('switch', { name: 'Lower for this day only' }),
    ).toBeChecked();
    await saveScreenshot(page, 'menu-publish');
    await getButton(page, 'Publish').click();
    await expect(
      page.getByText('The menu for Tue, Mar 2 is published.'),
    ).toBeVisible();
    const { portionCount, items } = await chef.get('/chef/kitchen');
    expect(portionCount).toBe(day.portionCount);
    expect(
      items.find(item => item.dishId === dish.dishId).portionCount,
    ).toBeLessThanOrEqual(60);
    await page.getByText('Usual cap 150').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'menu-usual-cap');

    await page.getByRole('tab', { name: /March 20/ }).click();
    await getButton(page, 'Copy a menu').click();
    await getButton(page, /^Today/).click();
    await expect(getCapField(page, dish.name)).toHaveValue('150');
    await getButton(page, 'Discard draft').click();
  });

  await test.step('a new dish serves the customers without a meal', async () => {
    await openDishes(page);
    await getButton(page, 'New dish').click();
    await fillDishFields(page, {
      Name: DISH_NAME,
      Price: '14',
      Calories: '480',
      'Add ingredients': 'cauliflower, avocado, radish, smoked tomato sauce',
    });
    for (const name of ['Vegan', 'Keto'])
      await page.getByRole('checkbox', { name }).click();
    await saveDish(page);
    await expect(page.getByText(/^No ratings yet/)).toBeVisible();
    await saveScreenshot(page, 'dish-detail-empty');
    await getButton(page, 'Back').click();

    await openTab(page, 'Review');
    await page.getByRole('radio', { name: /^No meal/ }).click();
    await page.getByRole('button', { name: customer.user.name }).click();
    await expect(sheet).toContainText('Add a dish that fits them');
    await saveScreenshot(page, 'review-no-safe-meal');
    await getButton(page, 'Open the menu').click();
    await expect(page.getByText(`${DISH_NAME} would cover`)).toBeVisible();
    await getButton(page, 'Add').click();
    await publishMenu(page);
    await saveScreenshot(page, 'menu-published');
    await openTab(page, 'Review');
    await expect(
      page.getByRole('button', { name: customer.user.name }),
    ).toContainText('Not ordered yet');
    await saveScreenshot(page, 'review-no-meal');
    await page.getByRole('button', { name: customer.user.name }).click();
    await expect(sheet).toContainText('stays skipped unless they order it');
    await saveScreenshot(page, 'review-not-ordered');
    await getButton(page, 'Close').click();

    for (const session of [customer, allergicCustomer]) {
      const [{ order }] = (await session.get('/week')).days;
      const [{ dish }] = (await session.get(`/orders/${order.id}/alternatives`))
        .items;
      await session.post(`/orders/${order.id}/swap`, { dishId: dish.id });
    }
    await page.getByRole('radio', { name: /^All \d/ }).click();
    await getField(page, 'Customer or dish').fill('smoked tomato sauce');
    await expect(page.getByText(`6 × ${DISH_NAME}`)).toHaveCount(2);
  });

  await test.step("next week's menus are copied from this week's", async () => {
    await clock.advanceTo('09:31');
    await openTab(page, 'Menu');
    await page.getByRole('tab', { name: /March 2$/ }).click();
    await expect(page.getByText(/^Today's orders are final/)).toBeVisible();
    await expect(getField(page, 'Portion cap')).toHaveCount(0);
    await saveScreenshot(page, 'menu-final');
    await getButton(page, 'Copy menus').click();
    await getButton(page, /^Copy a whole week/).click();
    await saveScreenshot(page, 'menu-copy-week');
    await getButton(page, 'Copy and publish').click();
    await expect(page.getByText('7 menus published.')).toBeVisible();
  });

  await test.step('Wednesday: every dish is started, and each portion gets a label', async () => {
    await clock.advanceTo('09:31', 1);
    const day = await chef.get('/chef/kitchen');
    expect(day.portionCount).toBeGreaterThanOrEqual(800);
    await openTab(page, 'Kitchen');
    for (const [index, { name }] of day.items.entries()) {
      const row = page.getByRole('group', { name });
      await row.getByRole('button', { name: 'Start' }).click();
      await expect(row).toContainText('Cooking');
      if (index === 1) await saveScreenshot(page, 'kitchen-final');
    }
    const pdf = await (await page.request.get(await printLabels(page))).body();
    await test.info().attach('labels.pdf', { body: pdf });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(
      day.portionCount,
    );
  });

  await test.step('a shortage after the cutoff refunds whole orders', async () => {
    const day = await chef.get('/chef/kitchen');
    await getButton(
      page,
      `Labels and shortage for ${day.items[0].name}`,
    ).click();
    await getButton(page, /Report a shortage/).click();
    await getField(page, 'How many portions are missing?').fill('48');
    await getButton(page, 'Review refunds').click();
    await expect(sheet).toContainText('48 portions off your count');
    await saveScreenshot(page, 'kitchen-shortage-preview');
    await getButton(page, /^Refund \d+ orders/).click();
    await expect(sheet).toContainText('Throw away any labels');
    await saveScreenshot(page, 'kitchen-shortage-refunded');
    await getButton(page, 'Close').click();
    await expect(
      page.getByText(`Print ${day.portionCount - 48} labels`),
    ).toBeVisible();
  });

  await test.step("sesame in a supplier's sauce recalls an order and changes the labels", async () => {
    await openDishes(page);
    await getField(page, 'Dish, ingredient or tag').fill('smoked tomato sauce');
    await page.getByRole('button', { name: DISH_NAME }).click();
    await getButton(page, 'Edit dish').click();
    await page.getByRole('checkbox', { name: 'Sesame' }).click();
    await getButton(page, 'Save dish').click();
    await expect(sheet).toContainText('1 order will be recalled');
    await saveScreenshot(page, 'dish-impact');
    await getButton(page, 'Save and recall 1 order').click();
    await expect(page.getByText('Print 6 labels')).toBeVisible();
    await saveScreenshot(page, 'dish-reprint');
    await printLabels(page);
    await getButton(page, 'Back').click();

    await openTab(page, 'Kitchen');
    const { order } = await allergicCustomer.get('/today');
    expect(order.failReason).toBe('allergen_conflict');
    await expect(
      page.getByText(`Don't send order ${order.code}`),
    ).toBeVisible();
    await page.getByText(/^Don't send/).scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'kitchen-recall');
  });

  await test.step('the chef reads the rating', async () => {
    await clock.advanceTo('12:05');
    const { order } = await customer.get('/today');
    await deliverAsAssignedCourier(context, accounts, order);
    await customer.post('/ratings', {
      orderId: order.id,
      stars: 5,
      tags: ['loved_it'],
      comment: COMMENT,
    });
    await openDish(await openApp(page, chef), DISH_NAME);
    await page.getByText(COMMENT).scrollIntoViewIfNeeded();
    await expect(page.getByText('Loved it · 1')).toBeVisible();
    await saveScreenshot(page, 'dish-ratings');
  });
});
