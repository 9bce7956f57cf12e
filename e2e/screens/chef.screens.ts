import { LIMITS } from '@noonplate/contracts/constants';
import { maxBy } from 'es-toolkit';
import {
  expect,
  openApp,
  refetchApp,
  saveScreenshot,
  setDeviceSettings,
  test,
} from '../support';
import { createApiClient } from '../support/apiClient';
import { API_URL_PATTERN, readStorage } from '../support/appPage';
import { openDish, openDishes } from '../support/dishSteps';
import { getButton, getField, openTab } from '../support/locators';
import { getCapField } from '../support/menuSteps';
import { captureQueryScreen, captureScreen } from './captureStates';

const LONG_CUSTOMER_NAME = 'Maximiliana Featherstonehaugh-'
  .repeat(3)
  .slice(0, LIMITS.nameLength);

test('chef screens', async ({ page, accounts }) => {
  const customer = await accounts.createCustomer({
    name: LONG_CUSTOMER_NAME,
    preferences: {
      allergens: ['shellfish', 'tree_nuts', 'sesame'],
      otherAllergies: ['sulfites in dried apricots and red wines'],
      diets: ['pescatarian'],
      dislikes: [
        'olives',
        'cilantro',
        'blue cheese',
        'raw onions',
        'anchovies',
        'beets',
      ],
      mealsPerDay: 6,
    },
  });
  const chef = await accounts.signInAs('chef');
  const sheet = page.getByRole('dialog');
  await captureQueryScreen(page, 'kitchen', () => openApp(page, chef));
  await expect(page.getByText(/^Forecast until/)).toBeVisible();

  await captureQueryScreen(page, 'menu', () => openTab(page, 'Menu'));
  await getButton(page, 'Add a dish').click();
  await expect(sheet.getByRole('img', { name: 'Not added' })).toHaveCount(20);
  await saveScreenshot(page, 'menu-dish-picker');
  await getButton(page, 'Done').click();

  await captureQueryScreen(page, 'review', async () => {
    await openTab(page, 'Review');
    await page.getByRole('radio', { name: 'Allergies' }).click();
  });
  await getField(page, 'Customer or dish').fill('Featherstone');
  await expect(
    page.getByRole('radio', { name: 'All 1', exact: true }),
  ).toBeVisible();
  await saveScreenshot(page, 'review-search');
  await page.getByRole('button', { name: LONG_CUSTOMER_NAME }).click();
  await expect(sheet).toContainText(/\d+\sleft/);
  await saveScreenshot(page, 'review-override');
  await getButton(page, 'Close').click();

  const [{ date, order }] = (await customer.get('/week')).days;
  await chef.put(`/chef/menus/${date}`, {
    items: [{ dishId: order.dishId, portionCap: 150 }],
  });
  await page.getByRole('button', { name: LONG_CUSTOMER_NAME }).click();
  await expect(sheet).toContainText('No other dish fits');
  await saveScreenshot(page, 'review-override-empty');

  await openApp(page, chef);
  await expect(page.getByText(/^Forecast until/)).toBeVisible();
  await captureQueryScreen(page, 'dishes', () => openDishes(page));
  const { name } = maxBy(
    (await chef.get('/chef/dishes')).items,
    dish => dish.ratingCount,
  );
  await getField(page, 'Dish, ingredient or tag').fill(name);
  await captureQueryScreen(page, 'dish-detail', () =>
    page.getByRole('button', { name }).click(),
  );
  await expect(
    page.getByRole('progressbar', { name: '5 stars' }),
  ).toBeVisible();
  await getButton(page, 'Edit dish').click();
  await expect(getField(page, 'Name')).toHaveValue(name);
  await captureScreen(page, 'dish-form');
});

test('a dish is shown as inactive after Active is switched off', async ({
  page,
  accounts,
  clock,
}) => {
  const chef = await accounts.signInAs('chef');
  const { items } = await chef.get(`/chef/menus/${await clock.getDate(1)}`);
  const { name } = items.find(item => item.portionsTaken > 0).dish;
  const inactiveNotice = page.getByText(/^This dish is inactive/);
  await openDish(await openApp(page, chef), name);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(inactiveNotice).toBeHidden();

  await getButton(page, 'Edit dish').click();
  await page.getByRole('switch', { name: /^Active/ }).click();
  await getButton(page, 'Save dish').click();
  await getButton(page, /^Save and change/).click();
  await expect(getButton(page, 'Edit dish')).toBeVisible();
  await expect(inactiveNotice).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name })).toContainText('Inactive');
});

test("today's menu reports a draft that missed the cutoff until the notice is dismissed", async ({
  page,
  accounts,
  clock,
}) => {
  const chef = await accounts.signInAs('chef');
  const [{ dish }] = (await chef.get(`/chef/menus/${await clock.getDate()}`))
    .items;
  const notice = page
    .getByRole('status')
    .filter({ hasText: "Your changes weren't published" });
  const editedTab = page.getByRole('tab', { name: 'Tuesday, March 2, edited' });
  await openTab(await openApp(page, chef), 'Menu');
  await page
    .getByRole('tab', { name: 'Tuesday, March 2', exact: true })
    .click();
  await getCapField(page, dish.name).fill('777');
  await expect(editedTab).toBeVisible();
  await expect(notice).toBeHidden();

  await clock.setTime('09:31');
  await refetchApp(page);
  await expect(notice).toContainText('orders closed at 9:30 AM');
  await expect(page.getByText('of 777 taken')).toBeHidden();
  await saveScreenshot(page, 'menu-draft-expired');

  await page.reload();
  await openTab(page, 'Menu');
  await editedTab.click();
  await notice.getByRole('button', { name: 'Got it' }).click();
  await expect(notice).toBeHidden();
  await expect(editedTab).toBeHidden();

  // Unlike `click`, `dispatchEvent` does not scroll the tab into view.
  const laterTab = page.getByRole('tab', { name: 'Saturday, March 20' });
  await laterTab.dispatchEvent('click');
  await expect(laterTab).toBeInViewport({ ratio: 1 });
});

test('after a restart without a connection, Kitchen shows the cached counts with their age', async ({
  page,
  accounts,
  clock,
}) => {
  await clock.advanceTo('09:31');
  const chef = await accounts.signInAs('chef');
  const { portionCount } = await chef.get('/chef/kitchen');
  const printButton = getButton(page, `Print ${portionCount} labels`);
  const finalBadge = page.getByText(/^Final since/);
  const ageBadge = page.getByText('Counts from 12 min ago');
  await page.clock.install();
  await openApp(page, chef);
  await expect(finalBadge).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain('unsentPortionCount');

  await setDeviceSettings(page, { isAirplaneMode: true });
  await page.clock.fastForward('12:00');
  await page.reload();
  await expect(ageBadge).toBeVisible();
  await expect(
    page.getByText(/New recalls and counts won't show/),
  ).toBeVisible();
  await expect(printButton).toBeDisabled();
  await saveScreenshot(page, 'kitchen-cached');

  // The device is online, but no request is answered.
  await page.route(API_URL_PATTERN, () => undefined);
  await setDeviceSettings(page, { isAirplaneMode: false });
  await page.reload();
  await expect(printButton).toBeEnabled();
  await expect(ageBadge).toBeVisible();
  await expect(finalBadge).toBeHidden();

  await setDeviceSettings(page, { isAirplaneMode: true });
  await page.clock.fastForward('22:00:00');
  await page.reload();
  await page.unroute(API_URL_PATTERN);
  await expect(page.getByText('Kitchen on Tue, Mar 2')).toBeVisible();
  await expect(page.getByText(/These aren't today's counts/)).toBeVisible();
  await saveScreenshot(page, 'kitchen-cached-previous-day');

  await clock.advanceTo('07:45', 1);
  await setDeviceSettings(page, { isAirplaneMode: false });
  await expect(page.getByText(/^Forecast until/)).toBeVisible();
  await expect(page.getByText('Kitchen today')).toBeVisible();
});

test('chef screens without content', async ({
  page,
  apiUrl,
  devApi,
  clock,
}) => {
  const { email, password } = (await devApi.listAccounts()).find(
    ({ role, metro }) => role === 'chef' && metro === 'Boston',
  );
  const session = await createApiClient(apiUrl).post('/auth/signin', {
    email,
    password,
  });
  const chef = createApiClient(apiUrl, session.token);
  for (const dayOffset of [0, 1, 2])
    await chef.put(`/chef/menus/${await clock.getDate(dayOffset)}`, {
      items: [],
    });

  await openApp(page, session);
  await expect(page.getByText('No orders yet')).toBeVisible();
  await saveScreenshot(page, 'kitchen-empty');
  await getButton(page, 'Edit dishes and caps').click();
  await expect(page.getByText('No dishes for Tue, Mar 2')).toBeVisible();
  await saveScreenshot(page, 'menu-empty');
  await openTab(page, 'Review');
  await expect(page.getByText('No picks for this day')).toBeVisible();
  await saveScreenshot(page, 'review-empty');
  await openDishes(page);
  await getField(page, 'Dish, ingredient or tag').fill('durian');
  await expect(page.getByText('No matching dishes')).toBeVisible();
  await saveScreenshot(page, 'dishes-empty');
});
