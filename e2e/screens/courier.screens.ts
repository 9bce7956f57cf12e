import { LIMITS } from '@noonplate/contracts/constants';
import {
  expect,
  openApp,
  refetchApp,
  saveScreenshot,
  setDeviceSettings,
  test,
} from '../support';
import { requestCode } from '../support/codeSteps';
import {
  expectProofPhoto,
  openStop,
  startStop,
} from '../support/deliverySteps';
import { getButton, getField, openTab } from '../support/locators';
import { captureQueryScreen, captureScreen } from './captureStates';
import { endDuty, listRunOrders, refetchRun } from './courierRunSteps';
import { repeatText } from './longTextCustomer';

const RUN_URL_PATTERN = '**/courier/run';
const VIEWFINDER_URL_PATTERN = '**/proof-photo*.jpg';

const LONGEST_CUSTOMER = {
  name: repeatText('Alexandria Montgomery-Okafor', LIMITS.nameLength),
  address: {
    street: repeatText(
      '2130 Adam Clayton Powell Boulevard',
      LIMITS.streetLength,
    ),
    unit: repeatText('Penthouse North Tower', LIMITS.unitLength),
    instructions: repeatText(
      'Use the freight entrance and ask for the mail room.',
      LIMITS.instructionsLength,
    ),
  },
};

test('Run, Trip, Delivery, the camera and Tracking show every state with the longest text', async ({
  page,
  context,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer(LONGEST_CUSTOMER);
  await openApp(page, await accounts.signInAs('courier'), {
    notifications: 'denied',
  });
  await expect(page.getByText('Orders close at 9:30 AM')).toBeVisible();
  await saveScreenshot(page, 'run-empty');
  await clock.advanceTo('09:30');
  await refetchApp(page);

  await getButton(page, 'Got it').click();
  await expect(getButton(page, 'Got it')).toBeHidden();
  await getButton(page, 'Pack trip 1').click();
  await expect(
    page.getByRole('heading', { name: /^Pack \d+ meal/ }),
  ).toBeVisible();
  await page.getByRole('checkbox').first().check();
  await expect(page.getByText(/^\d of \d+ packed$/)).toBeVisible();
  await captureQueryScreen(page, 'trip', () => refetchApp(page));
  await getButton(page, 'Start trip').click();
  await expect(page.getByText('Leaving early?')).toBeVisible();
  await saveScreenshot(page, 'trip-early');
  await getButton(page, 'Not yet').click();
  await expect(getButton(page, 'Start trip')).toBeVisible();

  await clock.advanceTo('11:50');
  const { order } = await customer.get('/today');
  const courier = await accounts.signInAsCourier(order.courierId);
  const customerPage = await openApp(await context.newPage(), customer);
  const trackButton = getButton(customerPage, /^Track/);
  await expect(trackButton).toBeVisible();
  await captureQueryScreen(customerPage, 'tracking', () => trackButton.click());
  await expect(customerPage.getByText('Order locked and paid')).toBeVisible();

  async function captureTracking(name: string, expectedText: string | RegExp) {
    // Chromium throttles a background tab to 1 frame per second.
    await customerPage.bringToFront();
    await refetchApp(customerPage);
    await expect(customerPage.getByText(expectedText).last()).toBeVisible();
    await saveScreenshot(customerPage, name);
    await page.bringToFront();
  }

  await page.bringToFront();
  await captureQueryScreen(page, 'run', () => openApp(page, courier));
  await openStop(page, courier, order);
  await saveScreenshot(page, 'delivery-unstarted');
  const firstPing = page.waitForResponse('**/courier/pings');
  await startStop(page);
  await firstPing;
  await captureQueryScreen(page, 'delivery', async () => {
    await openApp(page, courier);
    await page.goto(`/#noonplate://orders/${order.id}`);
    await expect(getButton(page, 'Back')).toBeVisible();
  });
  await expect(customerPage.getByLabel('Courier location')).toBeVisible();
  await captureTracking('tracking-live', /^Live$/);
  await getButton(page, "I'm here").click();
  await captureTracking('tracking-arrived', 'Your courier is here');

  await setDeviceSettings(page, { camera: 'denied' });
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('Allow camera access')).toBeVisible();
  await saveScreenshot(page, 'proof-camera-denied');
  await setDeviceSettings(page, { camera: 'granted' });
  await page.route(VIEWFINDER_URL_PATTERN, route => route.abort());
  await getButton(page, 'Try again').click();
  await expect(page.getByText("The camera didn't work")).toBeVisible();
  await expect(page.getByText('Allow camera access')).toBeHidden();
  await saveScreenshot(page, 'proof-camera-error');
  await page.unroute(VIEWFINDER_URL_PATTERN);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Capture photo')).toBeVisible();
  await captureScreen(page, 'proof-camera');
  await getButton(page, 'Capture photo').click();
  await expect(getButton(page, 'Retake photo')).toBeVisible();
  await getButton(page, 'Mark delivered').click();
  await captureTracking('tracking-delivered', /^Arrived at /);
  await openStop(page, courier, order);
  await expect(getButton(page, 'Back to run')).toBeVisible();
  await saveScreenshot(page, 'delivery-finished');
  await expectProofPhoto(page);
  await getButton(page, 'View delivery photo').click();
  await expect(getButton(page, 'Close photo')).toBeVisible();
  await saveScreenshot(page, 'proof-photo');
});

test('a courier without a phone number is asked for one, and an admin can call only after it is saved', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  const courier = await accounts.signInAs('courier');
  const admin = await accounts.signInAs('admin');
  const prompt = page.getByText(/^Add your phone number/);
  const explanation = page.getByText(/^You can't call this courier/);
  await openApp(page, courier, { notifications: 'denied' });
  await expect(prompt).toBeInViewport();
  await saveScreenshot(page, 'run-phone-prompt');

  await clock.advanceTo('09:30');
  const [order] = await listRunOrders(courier);
  await courier.post(`/courier/orders/${order.id}/report`, {
    problem: 'cannot_continue',
  });
  async function openReport() {
    await openTab(page, 'Overview');
    await getButton(page, /^Notifications/).click();
    await getButton(page, new RegExp(`order ${order.code}`)).click();
    await expect(getButton(page, 'Reply')).toBeVisible();
  }
  await openTab(await openApp(page, admin), 'Dispatch');
  await expect(page.getByText('On duty · No phone').first()).toBeVisible();
  await saveScreenshot(page, 'dispatch-no-phone');
  await openReport();
  await expect(explanation).toBeVisible();
  await expect(getButton(page, 'Call courier')).toBeHidden();
  await saveScreenshot(page, 'admin-order-no-phone');

  await openApp(page, courier, { notifications: 'denied' });
  const lastOrder = (await listRunOrders(courier)).at(-1);
  const lastStopBox = await page
    .getByText(lastOrder.address.street)
    .last()
    .boundingBox();
  expect((await prompt.boundingBox()).y).toBeGreaterThan(lastStopBox.y);
  await prompt.scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'run-phone-prompt-with-stops');
  await getButton(page, 'Add').click();
  await getField(page, 'Mobile number').fill('212 555 0177');
  await getField(page, '6-digit code').fill(await requestCode(page, devApi));
  await getField(page, 'Current password').fill(courier.password);
  await getButton(page, 'Save number').click();
  await expect(getButton(page, 'Pack trip 1')).toBeVisible();
  await expect(prompt).toBeHidden();

  await openApp(page, admin);
  await openReport();
  await expect(getButton(page, 'Call courier')).toBeVisible();
  await expect(explanation).toBeHidden();
});

test('Run reports a failed refresh with the age of its stops', async ({
  page,
  accounts,
  clock,
}) => {
  await clock.advanceTo('09:30');
  const notice = page
    .getByRole('status')
    .filter({ hasText: "We couldn't refresh this" });
  await openApp(page, await accounts.signInAs('courier'));
  await expect(getButton(page, 'Pack trip 1')).toBeVisible();
  await page.route(RUN_URL_PATTERN, route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error', message: 'injected failure' },
    }),
  );
  await refetchApp(page);
  await expect(notice).toContainText('Last updated under a minute ago.');
  await saveScreenshot(page, 'run-refresh-error');
  await page.unroute(RUN_URL_PATTERN);
  await refetchApp(page);
  await expect(notice).toBeHidden();
});

test('packing checks persist across a restart, and are cleared when the courier returns the stops', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  await clock.advanceTo('09:30');
  const courier = await accounts.signInAs('courier');
  for (const index of [1, 2]) {
    const otherCourier = await accounts.signInAs('courier', index);
    await otherCourier.put('/courier/duty', { isOnDuty: false });
  }
  await devApi.runJobs();
  const [order] = (await courier.get('/courier/run')).items;
  const checkbox = page.getByRole('checkbox', { name: order.code });
  await openApp(page, courier, { notifications: 'denied' });
  await getButton(page, 'Pack trip 1').click();
  await checkbox.check();
  await page.reload();
  await getButton(page, 'Pack trip 1').click();
  await expect(checkbox).toBeChecked();
  await getButton(page, 'Back').click();
  await page.getByRole('switch').click();
  await endDuty(page);
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await devApi.runJobs();
  await refetchRun(page);
  const { tripNumber } = (await listRunOrders(courier)).find(
    ({ id }) => id === order.id,
  );
  await getButton(page, 'See list')
    .nth(tripNumber - 1)
    .click();
  await expect(checkbox).not.toBeChecked();
});

test('Trip and Delivery are empty after their orders return to dispatch', async ({
  page,
  accounts,
  clock,
}) => {
  await clock.advanceTo('09:30');
  const courier = await accounts.signInAs('courier');
  const { items } = await courier.get('/courier/run');
  await getButton(await openApp(page, courier), 'Pack trip 1').click();
  await getButton(page, `Open order ${items[0].code}`).click();
  await courier.put('/courier/duty', { isOnDuty: false });
  await refetchApp(page);
  await expect(page.getByText('No longer on your run')).toBeVisible();
  await saveScreenshot(page, 'delivery-empty');
  await getButton(page, 'Back').click();
  await expect(
    page.getByRole('heading', { name: 'Nothing to pack' }),
  ).toBeVisible();
  await saveScreenshot(page, 'trip-empty');
});
