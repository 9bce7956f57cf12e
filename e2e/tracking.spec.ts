import type { CourierRun } from '@noonplate/contracts';
import {
  COURIER_FAIL_REASONS,
  PING_INTERVAL_MS,
} from '@noonplate/contracts/constants';
import type { Page } from '@playwright/test';
import {
  expect,
  openApp,
  refetchApp,
  setDeviceSettings,
  test,
} from './support';
import {
  expectProofPhoto,
  openStop,
  openTracking,
  startStop,
  takeProofPhoto,
} from './support/deliverySteps';
import { getButton } from './support/locators';

/** Returns the start of the displayed ETA range, in minutes after noon. */
async function readEtaMinutes(page: Page) {
  const text = await page
    .getByRole('heading', { name: /^\d+:\d\d.*PM$/ })
    .last()
    .innerText();
  const [hours, minutes] = text.split(/\D/).map(Number);
  return (hours % 12) * 60 + minutes;
}

/** The marker's offset and the grid's offset, which together give the position on the map. */
function readMarkerPosition(page: Page) {
  return page
    .getByLabel('Courier location')
    .evaluate(marker => [
      marker.style.translate,
      (marker.previousElementSibling as HTMLElement).style.backgroundPosition,
    ]);
}

test('the customer sees the marker move, the ETA shrink and the photo arrive', async ({
  page,
  context,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer({
    address: { street: '77 W 29th St', unit: 'Floor 21' },
  });
  await clock.advanceTo('09:30');
  await clock.advanceTo('12:05');
  const { order } = await customer.get('/today');
  const courier = await accounts.signInAsCourier(order.courierId);
  await context.clock.install();
  await openTracking(await openApp(page, customer));
  const courierPage = await openApp(await context.newPage(), courier);
  const liveBadge = page.getByText('Live', { exact: true });

  // The server's clock is not advanced, so the distance driven moves the ETA earlier.
  async function advanceDrive(durationMs: number) {
    const ping = courierPage.waitForResponse('**/courier/pings');
    await context.clock.fastForward(durationMs);
    await ping;
    await refetchApp(page);
  }

  await openStop(courierPage, courier, order);
  const firstPing = courierPage.waitForResponse('**/courier/pings');
  await startStop(courierPage);
  await firstPing;
  await refetchApp(page);
  const { items }: CourierRun = await courier.get('/courier/run');
  const earlierOrders = items.slice(
    0,
    items.findIndex(({ id }) => id === order.id),
  );
  const stopCount = new Set(earlierOrders.map(item => item.stopNumber)).size;
  await expect(
    page.getByText(
      stopCount
        ? new RegExp(`^${stopCount} stops? before yours`)
        : 'Your stop is next',
    ),
  ).toBeVisible();
  await expect(page.getByLabel('Courier location')).toHaveAttribute(
    'data-approximate',
    String(stopCount > 0),
  );

  for (const { id } of earlierOrders) {
    await courier.post(`/courier/orders/${id}/start`, {});
    await courier.post(`/courier/orders/${id}/fail`, {
      reason: COURIER_FAIL_REASONS[0],
    });
  }
  await refetchApp(page);
  await expect(page.getByText('Your stop is next')).toBeVisible();
  const initialPosition = await readMarkerPosition(page);
  const initialEtaMinutes = await readEtaMinutes(page);
  await advanceDrive(PING_INTERVAL_MS);
  await expect
    .poll(() => readMarkerPosition(page))
    .not.toEqual(initialPosition);
  await advanceDrive(PING_INTERVAL_MS * 9);
  await expect.poll(() => readEtaMinutes(page)).toBeLessThan(initialEtaMinutes);
  await expect(liveBadge).toBeVisible();

  await setDeviceSettings(page, { isAirplaneMode: true });
  await expect(page.getByText('Location delayed')).toBeVisible();
  await setDeviceSettings(page, { isAirplaneMode: false });
  await expect(liveBadge).toBeVisible();

  await getButton(courierPage, "I'm here").click();
  await expect(
    page.getByRole('heading', { name: 'Your courier is here' }),
  ).toBeVisible();

  await takeProofPhoto(courierPage);
  await getButton(courierPage, 'Mark delivered').click();
  await expect(getButton(page, 'Rate meal')).toBeVisible();
  await expectProofPhoto(page);
});
