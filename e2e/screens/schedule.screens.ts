import { LIMITS } from '@noonplate/contracts/constants';
import {
  expect,
  openApp,
  refetchApp,
  saveScreenshot,
  setDeviceSettings,
  test,
} from '../support';
import { assignWeekdays } from '../support/addressSteps';
import {
  getButton,
  getField,
  openAccountRow,
  openTab,
} from '../support/locators';
import { captureQueryScreen, captureScreen } from './captureStates';
import { repeatText } from './longTextCustomer';

const LONGEST_ADDRESS = {
  label: 'other',
  street: repeatText('1250 Avenue of the Americas', LIMITS.streetLength),
  unit: repeatText('North tower', LIMITS.unitLength),
  instructions: repeatText('Ask at the front desk.', LIMITS.instructionsLength),
} as const;

test('Week and Delivery days', async ({ page, accounts }) => {
  const customer = await accounts.createCustomer({
    preferences: { mealsPerDay: LIMITS.quantity.max },
  });
  const { order } = (await customer.get('/week')).days[0];
  const { id: addressId } = await customer.post('/addresses', {
    ...order.address,
    ...LONGEST_ADDRESS,
  });
  await customer.post(`/orders/${order.id}/address`, { addressId });
  const chef = await accounts.signInAs('chef');
  await chef.patch(`/chef/dishes/${order.dishId}`, {
    name: repeatText('Slow-braised vegetables with', LIMITS.dish.nameLength),
  });
  await captureQueryScreen(page, 'week', async () => {
    await openApp(page, customer);
    await openTab(page, 'Week');
  });
  await expect(page.getByText('42 meals planned')).toBeVisible();

  await captureQueryScreen(page, 'delivery-days', () =>
    getButton(page, 'Delivery days').click(),
  );
  await getButton(page, 'Back').click();

  await getButton(page, 'Pause meals').click();
  await saveScreenshot(page, 'pause');
  await setDeviceSettings(page, { isAirplaneMode: true });
  await expect(getButton(page, /^Until I resume/)).toBeDisabled();
  await setDeviceSettings(page, { isAirplaneMode: false });
  await getButton(page, /^Until I resume/).click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('No meals planned')).toBeVisible();
  await saveScreenshot(page, 'week-empty');
  await getButton(page, /^Wed 3/).click();
  await expect(getButton(page, 'Add a meal')).toBeVisible();
  await saveScreenshot(page, 'day-paused');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delivery days').click();
  await getButton(page, /^Monday/).click();
  await saveScreenshot(page, 'delivery-days-choices');
  await page.getByRole('radio', { name: 'Day off' }).click();
  await assignWeekdays(
    page,
    ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
    'Day off',
  );
  await getButton(page, 'Save changes').click();
  await expect(
    page.getByText('Choose at least one delivery day'),
  ).toBeVisible();
  await saveScreenshot(page, 'delivery-days-invalid');
});

test('Addresses and the address forms', async ({ page, accounts }) => {
  const customer = await accounts.createCustomer({ address: LONGEST_ADDRESS });
  const admin = await accounts.signInAs('admin');
  const createMetro = (name: string, kitchenZip: string) =>
    admin.post('/admin/metros', { name, kitchenZip, radiusMiles: 3 });
  await createMetro('Denver', '80202');
  const inactiveMetro = await createMetro('Austin', '78701');
  await customer.post('/addresses', {
    label: 'office',
    street: '500 Congress Ave',
    zip: '78701',
    windowStart: '11:30',
    windowEnd: '12:30',
  });
  await admin.post(`/admin/metros/${inactiveMetro.id}/deactivate`);
  await openApp(page, customer);
  await captureQueryScreen(page, 'addresses', async () => {
    await openAccountRow(page, /^Addresses/);
  });
  await expect(page.getByText('No delivery here right now')).toBeVisible();

  await getButton(page, 'Add address').click();
  await expect(page.getByRole('radio', { name: 'Home' })).toBeChecked();
  await captureScreen(page, 'add-address');
  await getField(page, 'ZIP code').fill('59718');
  await expect(page.getByText("We don't deliver to this ZIP")).toBeVisible();
  await getButton(page, 'Save address').click();
  await expect(page.getByText('Enter your street address.')).toBeVisible();
  await saveScreenshot(page, 'add-address-error');
  await getButton(page, 'Back').click();
  await getButton(page, /^Discard/).click();

  await getButton(page, /^Other/).click();
  await captureScreen(page, 'edit-address');
  await getField(page, 'ZIP code').fill('80202');
  await page.route(
    '**/api/addresses/*',
    route => route.fulfill({ status: 500 }),
    { times: 1 },
  );
  await getButton(page, 'Save changes').click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'Something went wrong' }),
  ).toBeVisible();
  await saveScreenshot(page, 'edit-address-error');

  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('dialog')).toContainText(
    /no menu yet for March 2(, March [3-8]){6} and March 9/,
  );
  await saveScreenshot(page, 'plan-changes-unplanned');
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Today');
  await expect(
    page.getByRole('heading', { name: 'Not planned yet' }),
  ).toBeVisible();
  await saveScreenshot(page, 'today-empty');

  await openAccountRow(page, /^Addresses/);
  await getButton(page, /^Other/).click();
  const address = (await customer.get('/addresses')).items.find(
    ({ label }) => label === 'other',
  );
  await customer.post('/addresses', { ...address, label: 'home' });
  await customer.delete(`/addresses/${address.id}`);
  await refetchApp(page);
  await expect(page.getByText('This address was deleted')).toBeVisible();
  await saveScreenshot(page, 'edit-address-empty');
  await getButton(page, 'See your addresses').click();
  await expect(getButton(page, /^Home/)).toBeVisible();
});
