import {
  expect,
  openApp,
  refetchApp,
  saveScreenshot,
  test,
  TEST_CARD_NUMBERS,
} from '../support';
import { getButton, openTab } from '../support/locators';
import {
  addPeanuts,
  deliverTodayOrder,
  getAlternatives,
  getTodayOrder,
} from '../support/orderSteps';
import {
  CARD_NUMBER,
  listChargedCents,
  submitCard,
} from '../support/paymentSteps';
import { captureQueryScreen } from './captureStates';

test('a week of a household of four with a peanut allergy', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  const customer = await accounts.createCustomer({
    cardNumber: CARD_NUMBER,
    preferences: { allergens: ['peanuts'], mealsPerDay: 4 },
    address: { label: 'home' },
  });
  const chef = await accounts.signInAs('chef');
  const recallNotice = page
    .getByRole('alert')
    .filter({ hasText: 'Do not eat this meal' });
  // Every status must reach a customer who denies notifications.
  await openApp(page, customer, { notifications: 'denied' });

  async function advanceClock(localTime: string, dayOffset = 0) {
    await clock.advanceTo(localTime, dayOffset);
    await refetchApp(page);
  }

  const ratedOrder =
    await test.step('Tuesday: reads the ingredients, swaps, adds a meal and rates', async () => {
      await expect(page.getByText(/^4 × \$/)).toBeVisible();
      await saveScreenshot(page, 'today-household');
      await getButton(page, 'Swap').click();
      await getButton(page, /^Ingredients of/)
        .first()
        .click();
      await saveScreenshot(page, 'swap-ingredients');
      await getAlternatives(page).first().click();
      await getButton(page, 'Increase meals').click();
      await expect(page.getByText(/^5 × \$/)).toBeVisible();

      const order = await deliverTodayOrder(accounts, clock, customer);
      expect(order.dish.allergens).not.toContain('peanuts');
      await refetchApp(page);
      await expect(getButton(page, 'Rate meal')).toBeVisible();
      await expect(getButton(page, /^Wed 3/)).toBeVisible();
      await saveScreenshot(page, 'today-delivered');
      await getButton(page, 'Rate meal').click();
      await page.getByRole('radio', { name: '5 stars' }).click();
      await getButton(page, 'Send rating').click();
      await getButton(page, 'Done').click();
      await expect(getButton(page, /5 of 5 stars/)).toBeVisible();
      return order;
    });

  const recalledOrder =
    await test.step('Wednesday: a recall stops the order and refunds it', async () => {
      await advanceClock('09:31', 1);
      const order = await getTodayOrder(customer);
      await addPeanuts(accounts, order.dish);
      await refetchApp(page);
      await expect(recallNotice).toContainText(
        /It contains peanuts, so we stopped.*back in your wallet/,
      );
      await saveScreenshot(page, 'today-recalled');
      await getButton(page, /Order \w+ Recalled/).click();
      await expect(page.getByText('Returned to your wallet')).toBeVisible();
      await expect(getButton(page, 'Reorder as favorite')).toBeHidden();
      await saveScreenshot(page, 'order-detail-recalled');
      await getButton(page, 'Back').click();
      return order;
    });

  const reducedOrder =
    await test.step('Thursday: orders the last three portions, which are recalled after delivery', async () => {
      const menuPath = `/chef/menus/${await clock.getDate(1)}`;
      const { dishId } = (await chef.get(menuPath)).items.find(
        ({ dish, portionsTaken }) =>
          portionsTaken === 0 &&
          dish.id !== ratedOrder.dishId &&
          !dish.allergens.includes('peanuts'),
      );
      await chef.put(menuPath, { items: [{ dishId, portionCap: 0 }] });
      await devApi.runJobs();
      await chef.put(menuPath, { items: [{ dishId, portionCap: 3 }] });
      await advanceClock('08:00', 1);
      await expect(
        page.getByRole('heading', { name: 'Sold out' }),
      ).toBeVisible();
      await saveScreenshot(page, 'today-sold-out');
      await getButton(page, "See what's left").click();
      await expect(page.getByText('has 4 portions left')).toBeVisible();
      await saveScreenshot(page, 'swap-empty');
      await getButton(page, 'Close').click();
      await getButton(page, 'Decrease meals').click();
      await expect(page.getByText('3 meals')).toBeVisible();
      await getButton(page, "See what's left").click();
      await getAlternatives(page).click();
      await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
      await getButton(page, 'Increase meals').click();
      await expect(page.getByText('You keep your 3 meals.')).toBeVisible();

      const order = await deliverTodayOrder(accounts, clock, customer);
      await addPeanuts(accounts, order.dish);
      await page.reload();
      await expect(recallNotice).toContainText(
        /It contains peanuts\..*call 911.*back in your wallet/,
      );
      await saveScreenshot(page, 'today-recalled-after-delivery');
      await getButton(page, /Order \w+ Recalled/).click();
      await expect(getButton(page, /^Delivered at/)).toBeVisible();
      await expect(getButton(page, /^Rate meal|^Reorder/)).toHaveCount(0);
      await saveScreenshot(page, 'order-detail-recalled-after-delivery');
      await getButton(page, /^Delivered at/).click();
      await expect(page.getByRole('list', { name: 'Timeline' })).toBeVisible();
      await expect(recallNotice).toBeInViewport();
      await expect(getButton(page, 'Rate meal')).toBeHidden();
      await saveScreenshot(page, 'tracking-recalled');
      await page.reload();
      return order;
    });

  await test.step('Friday: a new card is declined, so the old one tops up the wallet', async () => {
    await openTab(page, 'Wallet');
    await getButton(page, 'Add card').click();
    await submitCard(page, TEST_CARD_NUMBERS.declined);
    await expect(getButton(page, /0002.*Default/)).toBeVisible();
    await clock.advanceTo('09:31', 1);
    await page.reload();
    await expect(page.getByText('Your card was declined.')).toBeVisible();
    await saveScreenshot(page, 'today-declined');
    await captureQueryScreen(page, 'cards', () =>
      getButton(page, 'See cards').click(),
    );
    await getButton(page, /5556/).click();
    await getButton(page, 'Make default').click();
    await getButton(page, 'Back').click();
    await openTab(page, 'Wallet');
    await getButton(page, 'Top up $100').click();
    await getButton(page, 'Pay $100.00').click();
    await expect(page.getByText('top-up is in your wallet')).toBeVisible();
    await saveScreenshot(page, 'wallet-household');
  });

  await test.step("Saturday: the wallet pays, and Tuesday's dish is reordered", async () => {
    await advanceClock('09:31', 1);
    await openTab(page, 'History');
    await expect(getButton(page, /^\w{3}, Mar \d/)).toHaveText([
      /Locked/,
      /FailedNo charge/,
      /3 meals.*RecalledRefunded/,
      /4 meals.*RecalledRefunded/,
      /5 meals.*Delivered/,
    ]);
    await saveScreenshot(page, 'history-household');
    await getButton(page, /^Tue, Mar 2/).click();
    await getButton(page, 'Reorder as favorite').click();
    const dateButton = page
      .getByRole('dialog')
      .getByRole('button', { name: /Mar \d/ })
      .first();
    await expect(dateButton).toBeVisible();
    await saveScreenshot(page, 'reorder');
    await dateButton.click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  expect(
    (await customer.get('/week')).days.map(day => day.order),
  ).toContainEqual(
    expect.objectContaining({
      state: 'confirmed',
      dishId: ratedOrder.dishId,
      quantity: 4,
    }),
  );
  // The picks vary with the customer's id, so the refund may not cover Thursday's meal.
  expect(await listChargedCents(devApi)).toEqual(
    [
      ratedOrder.subtotalCents,
      recalledOrder.subtotalCents,
      reducedOrder.cardCents,
      10_000,
    ].filter(amountCents => amountCents > 0),
  );
  expect((await customer.get('/wallet')).cashCents).toBe(
    recalledOrder.subtotalCents +
      reducedOrder.subtotalCents -
      reducedOrder.walletCents +
      10_000 -
      (await getTodayOrder(customer)).subtotalCents,
  );
});
