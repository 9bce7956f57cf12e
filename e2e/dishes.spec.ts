import { expect, openApp, saveScreenshot, test } from './support';
import {
  addDishPhoto,
  fillDishFields,
  getFindingButton,
  openDish,
  openDishes,
  saveDish,
} from './support/dishSteps';
import { getButton, getField } from './support/locators';

test('a chef adds a dish with a photo and pasted ingredients, and resolves each detected allergen', async ({
  page,
  accounts,
}) => {
  const chef = await accounts.signInAs('chef');
  await openDishes(await openApp(page, chef));
  await expect(getButton(page, /Avocado garden bowl/)).toBeVisible();
  await getButton(page, 'New dish').click();
  await getButton(page, 'Save dish').click();
  await expect(page.getByText('Add at least one ingredient.')).toBeVisible();
  await saveScreenshot(page, 'dish-form-error');

  await addDishPhoto(page);
  await fillDishFields(page, {
    Name: 'Sautéed noodles',
    Price: '$12.50',
    Calories: '640',
    Protein: '21 g',
    'Flavor tags': 'Thai, noodle',
    'Add ingredients':
      'INGREDIENTS: Noodles (wheat flour, water), lime;\n• butter',
  });
  await getField(page, 'Add ingredients').pressSequentially('tahini');
  await getFindingButton(page, 'Wheat in Noodles', 'Declare').click();
  await getButton(page, 'Save dish').click();
  await expect(page.getByRole('alert')).toContainText(
    'Declare or dismiss milk in “butter”, and 1 more',
  );
  await getFindingButton(
    page,
    'Sesame in tahini',
    'Declare',
  ).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'dish-form-findings');

  await getFindingButton(page, 'Sesame in tahini', 'Declare').click();
  await getFindingButton(page, 'Milk in butter', 'Dismiss').click();
  await getButton(page, 'Dismiss milk').click();
  await expect(page.getByText('Say how you know.')).toBeVisible();
  await getField(page, 'Reason').fill('Plant-based, per the label');
  await saveScreenshot(page, 'dish-dismissal');
  await getButton(page, 'Dismiss milk').click();
  await getButton(page, 'Edit lime').click();
  await page.getByRole('dialog').getByRole('textbox').fill('lime juice');
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: 'Wheat' }).click();
  await getButton(page, 'Keep').click();
  await page.getByRole('checkbox', { name: 'Gluten-free' }).click();
  await getButton(page, 'Save dish').click();
  await expect(page.getByRole('alert')).toContainText(
    "A gluten-free dish can't contain wheat.",
  );
  await expect(page.getByText(/The check can miss allergens/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Gluten-free' }).click();
  await saveDish(page);
  await expect(page.getByText('Milk dismissed for butter')).toBeVisible();
  await saveScreenshot(page, 'dish-created');

  const { items } = await chef.get('/chef/dishes');
  expect(items.find(dish => dish.name === 'Sautéed noodles')).toMatchObject({
    priceCents: 1250,
    proteinGrams: 21,
    fatGrams: null,
    photoKey: expect.any(String),
    ingredients: [
      'Noodles (wheat flour, water)',
      'lime juice',
      'butter',
      'tahini',
    ],
    allergens: ['wheat', 'sesame'],
    allergenDismissals: [
      {
        ingredient: 'butter',
        allergen: 'milk',
        reason: 'Plant-based, per the label',
      },
    ],
  });
  await getButton(page, 'Back').click();
  await getField(page, 'Dish, ingredient or tag').fill('sauteed TAHINI');
  await expect(getButton(page, /\d cal/)).toHaveText([/Sautéed noodles/]);
});

test('an edit merges a concurrent change and requires confirmation of a recall', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer({
    preferences: { allergens: ['sesame'] },
  });
  await clock.advanceTo('09:30');
  const { order } = await customer.get('/today');
  const chef = await accounts.signInAs('chef');
  await openDish(await openApp(page, chef), order.dish.name);
  await getButton(page, 'Edit dish').click();
  await fillDishFields(page, { Price: '17', 'Add ingredients': 'tahini\n' });
  await getFindingButton(page, 'Sesame in tahini', 'Declare').click();
  const dishPath = `/chef/dishes/${order.dishId}`;
  await chef.patch(dishPath, {
    calories: 777,
    ingredients: [...order.dish.ingredients, 'lovage'],
  });

  await getButton(page, 'Save dish').click();
  await expect(page.getByRole('alert')).toContainText(
    'Someone else just changed this dish',
  );
  await expect(getField(page, 'Calories')).toHaveValue('777');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'dish-form-stale');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save dish').click();
  await expect(page.getByRole('dialog')).toContainText(
    /\d+ orders? will be recalled/,
  );
  expect((await customer.get(`/orders/${order.id}`)).state).toBe('locked');

  await getButton(page, /^Save and recall/).click();
  await expect(getButton(page, 'Edit dish')).toBeVisible();
  expect((await customer.get(`/orders/${order.id}`)).state).toBe('failed');
  expect(await chef.get(dishPath)).toMatchObject({
    calories: 777,
    priceCents: 1700,
    ingredients: [...order.dish.ingredients, 'tahini', 'lovage'],
  });
});

test('dishes sort by rating, and a dish detail shows its star distribution, tags and comments', async ({
  page,
  accounts,
}) => {
  const chef = await accounts.signInAs('chef');
  const { items: dishes } = await chef.get('/chef/dishes');
  const commentPages = await Promise.all(
    dishes.map(({ id }) => chef.get(`/chef/dishes/${id}/comments`)),
  );
  const dishIndex = commentPages.findIndex(({ items }) =>
    items.some(({ tags }) => tags.includes('loved_it')),
  );
  const dish = dishes[dishIndex];
  const { starCounts, tagCounts } = await chef.get(
    `/chef/dishes/${dish.id}/rating-summary`,
  );

  await openDishes(await openApp(page, chef));
  await page.getByRole('radio', { name: 'Lowest rated' }).click();
  const lowestStars = Math.min(
    ...dishes.flatMap(item => item.averageStars ?? []),
  );
  await expect(getButton(page, /\d cal/).first()).toContainText(
    `${lowestStars.toFixed(1)} · `,
  );
  await openDish(page, dish.name);
  for (const [index, count] of starCounts.entries()) {
    await expect(
      page.getByRole('progressbar', { name: `${index + 1} star` }),
    ).toHaveAttribute('aria-valuenow', String(count));
  }
  await expect(
    page.getByText(
      `Loved it · ${tagCounts.find(({ tag }) => tag === 'loved_it').count}`,
    ),
  ).toBeVisible();
  await page
    .getByRole('heading', { name: 'Comments' })
    .scrollIntoViewIfNeeded();
  const comment = page
    .getByText(commentPages[dishIndex].items[0].comment)
    .first();
  await comment.scrollIntoViewIfNeeded();
  await expect(comment).toBeInViewport();
});
