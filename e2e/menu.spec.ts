import type { Menu, MenuPreview, ReviewPage } from '@noonplate/contracts';
import type { Page } from '@playwright/test';
import { expect, openApp, saveScreenshot, test } from './support';
import { getButton, getField } from './support/locators';
import {
  addMenuDish,
  getCapField,
  overridePick,
  publishMenu,
} from './support/menuSteps';

function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true });
}

function getCaps({ items }: Menu) {
  return Object.fromEntries(
    items.map(item => [item.dish.name, item.portionCap]),
  );
}

test('a menu draft is validated, survives a restart and a concurrent publish, and replaces orders', async ({
  page,
  accounts,
  clock,
}) => {
  const chef = await accounts.signInAs('chef');
  const menuPath = `/chef/menus/${await clock.getDate(1)}`;
  const menu: Menu = await chef.get(menuPath);
  const [removedItem, cappedItem, otherItem] = menu.items.toSorted(
    (a, b) => b.portionsTaken - a.portionsTaken,
  );
  const review: ReviewPage = await chef.get(
    `/chef/review/${menu.date}?limit=100`,
  );
  const expectedOrderCount = review.items.filter(
    item => item.dishId === removedItem.dishId,
  ).length;
  await openApp(page, chef);
  await getTab(page, 'Menu').click();
  await expect(page.getByText(/safe meal$/)).toBeVisible();

  const capField = getCapField(page, cappedItem.dish.name);
  await capField.fill('1.5');
  await expect(page.getByText(/^Enter a whole number/)).toBeVisible();
  await getButton(page, 'Publish menu').click();
  await expect(
    page.getByText(`${cappedItem.dish.name}: Enter a whole number`),
  ).toBeVisible();
  await saveScreenshot(page, 'menu-cap-error');
  await capField.fill('1,200');
  await getButton(page, `Remove ${removedItem.dish.name}`).click();

  await page.reload();
  await getTab(page, 'Menu').click();
  await getTab(page, 'Wednesday, March 3, edited').click();
  await expect(capField).toHaveValue('1,200');
  await getButton(page, 'Discard draft').click();
  await expect(capField).toHaveValue(String(cappedItem.portionCap));
  await getButton(page, 'Undo').click();

  await getButton(page, 'Publish menu').click();
  await expect(getButton(page, 'Publish')).toBeEnabled();
  await chef.put(menuPath, {
    items: menu.items.map(item => ({
      dishId: item.dishId,
      portionCap: item === otherItem ? 77 : item.portionCap,
    })),
  });
  await getButton(page, 'Publish').click();
  await expect(page.getByText(/^Not published/)).toBeVisible();
  await expect(getCapField(page, otherItem.dish.name)).toHaveValue('77');
  await page
    .getByText('Someone else changed this menu')
    .scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'menu-conflict');

  await publishMenu(page, `${expectedOrderCount} orders will get another dish`);
  expect(getCaps(await chef.get(menuPath))).toEqual({
    ...getCaps(menu),
    [cappedItem.dish.name]: 1200,
    [otherItem.dish.name]: 77,
    [removedItem.dish.name]: undefined,
  });
});

test('unpublished dates are filled from the coverage suggestion, another date and the previous week', async ({
  page,
  accounts,
  clock,
}) => {
  const chef = await accounts.signInAs('chef');
  const getMenuPath = async (dayOffset: number) =>
    `/chef/menus/${await clock.getDate(dayOffset)}`;
  const getMenu = async (dayOffset: number): Promise<Menu> =>
    chef.get(await getMenuPath(dayOffset));
  const sourceMenu = await getMenu(1);
  const [{ dish }] = sourceMenu.items.toSorted(
    (a, b) => b.dish.allergens.length - a.dish.allergens.length,
  );
  await chef.put(await getMenuPath(7), { items: [] });
  await openApp(page, chef);
  await getTab(page, 'Menu').click();
  await expect(page.getByText('1 day without a menu')).toBeVisible();
  await getButton(page, 'Open').click();
  await expect(getTab(page, 'Tuesday, March 9, unpublished')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(getButton(page, 'Copy a menu')).toBeVisible();

  await addMenuDish(page, dish.name);
  const { uncoveredCustomerCount, suggestion }: MenuPreview = await chef.post(
    `${await getMenuPath(7)}/preview`,
    { items: [{ dishId: dish.id, portionCap: 100 }] },
  );
  const warning = page.getByText(
    `${uncoveredCustomerCount} customers have no safe meal`,
    { exact: true },
  );
  await expect(warning).toBeVisible();
  await saveScreenshot(page, 'menu-coverage');
  await getButton(page, 'Add').click();
  await expect(warning).toBeHidden();

  await getButton(page, 'Copy menus').click();
  await saveScreenshot(page, 'menu-copy');
  await getButton(page, /^Tomorrow/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await publishMenu(page);
  expect(getCaps(await getMenu(7))).toEqual({
    ...getCaps(sourceMenu),
    [dish.name]: 100,
    [suggestion.dish.name]: 100,
  });

  await getButton(page, 'Copy menus').click();
  await getButton(page, /^Copy a whole week/).click();
  await getButton(page, 'Copy and publish').click();
  await expect(page.getByText('7 menus published.')).toBeVisible();
  await expect(getTab(page, 'Tuesday, March 16')).toBeVisible();
  expect(getCaps(await getMenu(8))).toEqual(getCaps(sourceMenu));
});

test('review pages, filters and searches picks, and an override hides allergen conflicts', async ({
  page,
  accounts,
  clock,
}) => {
  const name = 'Zoë Quintanilla';
  await accounts.createCustomer({
    name,
    preferences: { allergens: ['wheat'], dislikes: ['olives'] },
  });
  const chef = await accounts.signInAs('chef');
  const date = await clock.getDate(1);
  const { items, counts }: ReviewPage = await chef.get(
    `/chef/review/${date}?limit=100`,
  );
  const order = items.find(item => item.customerName === name);
  await openApp(page, chef);
  await getTab(page, 'Review').click();
  await expect(
    page.getByRole('radio', { name: `All ${counts.all}` }),
  ).toBeChecked();
  await page.getByText(items[0].customerName).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(items.at(-1).customerName)).toBeInViewport({
      timeout: 500,
    });
  }).toPass();

  await page
    .getByRole('radio', { name: `Allergies ${counts.allergies}` })
    .click();
  await expect(page.getByText(items.at(-1).customerName)).toBeHidden();
  await expect(page.getByText('Dish and reason')).toBeVisible();
  await getField(page, 'Customer or dish').fill(' quintan ');
  await expect(
    page.getByRole('radio', { name: 'All 1', exact: true }),
  ).toBeVisible();
  await page.getByRole('button', { name }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/\d+\sleft/);
  await expect(sheet).toContainText('Allergic to wheat');
  await expect(
    sheet.getByRole('button', { name: /Contains .*wheat/ }),
  ).toHaveCount(0);
  await getButton(page, 'Close').click();
  await expect(sheet).toBeHidden();

  const options = await chef.get(`/chef/orders/${order.id}/options`);
  await overridePick(page, name, options.items.at(-1).dish.name);

  await getButton(page, 'Choose a day').click();
  await expect(sheet.getByRole('radio')).toHaveCount(8);
  await saveScreenshot(page, 'review-dates');
  await sheet.getByRole('radio', { name: 'Tuesday, March 9' }).click();
  await expect(
    page.getByRole('heading', { name: 'Picks for Tue, Mar 9' }),
  ).toBeVisible();
  await expect(page.getByText(name, { exact: true })).toBeVisible();
  await expect(page.getByText('Chosen by chef')).toBeHidden();
});
