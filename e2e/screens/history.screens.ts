import { LIMITS } from '@noonplate/contracts/constants';
import { expect, openApp, saveScreenshot, test } from '../support';
import { getButton, getField, openTab } from '../support/locators';
import { deliverTodayOrder } from '../support/orderSteps';
import { captureQueryScreen, captureScreen } from './captureStates';
import { createLongTextCustomer, repeatText } from './longTextCustomer';

test('History, a credited order, its rating and Favorites', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await createLongTextCustomer(accounts);
  await openApp(page, customer, { notifications: 'denied' });
  await openTab(page, 'History');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await saveScreenshot(page, 'history-empty');
  await getButton(page, 'Favorites').click();
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await saveScreenshot(page, 'favorites-empty');
  await getButton(page, 'See your week').click();
  await expect(getButton(page, 'Pause meals')).toBeVisible();

  const { id: orderId, dish } = await deliverTodayOrder(
    accounts,
    clock,
    customer,
  );
  const thread = await customer.post('/support/threads', {
    orderId,
    text: 'One box was cold.',
  });
  const admin = await accounts.signInAs('admin');
  await admin.post(
    `/admin/support/threads/${thread.id}/credits`,
    { orderId, amountCents: 1200 },
    { 'Idempotency-Key': 'cold-box' },
  );
  await openApp(page, customer, { notifications: 'denied' });
  await expect(getButton(page, 'Rate meal')).toBeVisible();
  await captureQueryScreen(page, 'order-detail', () =>
    page.goto(`/#noonplate://orders/${orderId}`),
  );
  await expect(
    page.getByText('We credited $12.00 to your wallet'),
  ).toBeVisible();

  await getButton(page, 'Rate meal').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('checkbox', { name: 'Loved it' }).click();
  await page.getByRole('switch', { name: 'Add to favorites' }).click();
  await captureScreen(page, 'rate-meal');
  const comment = repeatText(
    'The children asked for seconds.',
    LIMITS.ratingCommentLength,
  );
  await getField(page, 'Note for the chef').fill(comment);
  await page.route('**/api/ratings', route => route.fulfill({ status: 500 }), {
    times: 1,
  });
  await getButton(page, 'Send rating').click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await saveScreenshot(page, 'rate-meal-error');
  await getButton(page, 'Send rating').click();
  await expect(getButton(page, 'Edit rating')).toBeVisible();
  await expect(page.getByText(comment)).toBeVisible();
  await saveScreenshot(page, 'rate-meal-saved');

  // Today would cache the favorites.
  await page.route('**/api/favorites', route => route.fulfill({ status: 500 }));
  await openApp(page, customer, { notifications: 'denied' });
  await expect(getButton(page, /^Your rating/)).toBeVisible();
  await captureQueryScreen(page, 'history', () => openTab(page, 'History'));
  await captureQueryScreen(page, 'favorites', async () => {
    await page.unroute('**/api/favorites');
    await getButton(page, 'Favorites').click();
  });
  await expect(
    page.getByRole('checkbox', { name: `Favorite ${dish.name}` }),
  ).toBeChecked();
});
