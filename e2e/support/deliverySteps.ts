import type { Order } from '@noonplate/contracts';
import { type BrowserContext, expect, type Page } from '@playwright/test';
import { openApp } from './appPage';
import { getButton } from './locators';
import type { TestAccounts, TestSession } from './testAccounts';

/** Opens the stop of `order` from the run list. */
export async function openStop(page: Page, courier: TestSession, order: Order) {
  const run = await courier.get('/courier/run');
  const { stopNumber } = run.items.find(({ id }: Order) => id === order.id);
  await page
    .getByRole('button', { name: new RegExp(`^${stopNumber} `) })
    .click();
  await expect(page.getByText(order.code, { exact: true })).toBeVisible();
}

export async function startStop(page: Page) {
  await getButton(page, /^Start /).click();
  await expect(getButton(page, 'Take photo')).toBeVisible();
}

export async function takeProofPhoto(page: Page) {
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Capture photo').click();
  await expect(getButton(page, 'Retake photo')).toBeVisible();
}

/** Delivers `order` through the courier's screens, starting at the run list. */
export async function deliverOrder(
  page: Page,
  courier: TestSession,
  order: Order,
) {
  await openStop(page, courier, order);
  await startStop(page);
  // Only a stop with several open orders has radio buttons.
  const orderRadio = page
    .getByRole('radio')
    .filter({ has: page.getByText(order.code, { exact: true }) });
  if (await orderRadio.isVisible()) {
    await orderRadio.check();
  }
  await takeProofPhoto(page);
  const response = page.waitForResponse(`**/orders/${order.id}/deliver`);
  await getButton(page, 'Mark delivered').click();
  expect((await response).status()).toBe(200);
}

/** Runs `deliverOrder` in a temporary page, signed in as the courier of `order`. */
export async function deliverAsAssignedCourier(
  context: BrowserContext,
  accounts: TestAccounts,
  order: Order & { courierId: string },
) {
  const courier = await accounts.signInAsCourier(order.courierId);
  const page = await openApp(await context.newPage(), courier);
  await deliverOrder(page, courier, order);
  await page.close();
}

/** Opens Tracking from Today. */
export async function openTracking(page: Page) {
  await getButton(page, /^Track|See the photo/).click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toBeVisible();
}

/** Opens the proof photo, asserts that the browser decoded the stored file, and closes it. */
export async function expectProofPhoto(page: Page) {
  await getButton(page, 'View delivery photo').click();
  const image = page.getByRole('dialog').locator('img');
  await expect(image).toHaveAttribute('src', /\/photos\/proofs.*signature=/);
  await expect
    .poll(() =>
      image.evaluate((element: HTMLImageElement) => element.naturalWidth),
    )
    .toBeGreaterThan(0);
  await getButton(page, 'Close photo').click();
}
