import { expect, openApp, refetchApp, test } from './support';
import { getButton } from './support/locators';
import { createApiClient } from './support/apiClient';
import {
  deliverAsAssignedCourier,
  expectProofPhoto,
  openTracking,
} from './support/deliverySteps';
import {
  advanceToConsent,
  completeConsent,
  completeSignUp,
} from './support/onboardingSteps';

test('one meal day runs from sign-up to rating', async ({
  page,
  context,
  apiUrl,
  accounts,
  clock,
  devApi,
}) => {
  test.slow();
  const { email, password } = await completeSignUp(await openApp(page));
  await advanceToConsent(page, ['Peanuts']);
  await completeConsent(page, 'Today');
  const { token } = await createApiClient(apiUrl).post('/auth/signin', {
    email,
    password,
  });
  const getOrder = async () =>
    (await createApiClient(apiUrl, token).get('/today')).order;

  await test.step('the recommended dish and its replacement list no peanuts', async () => {
    const { dish: recommendedDish } = await getOrder();
    expect(recommendedDish.allergens).not.toContain('peanuts');
    await expect(
      page.getByRole('heading', { name: recommendedDish.name }),
    ).toBeVisible();

    await getButton(page, 'Swap').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /\d+ cal/ })
      .first()
      .click();
    await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
    const { dish } = await getOrder();
    expect(dish.id).not.toBe(recommendedDish.id);
    expect(dish.allergens).not.toContain('peanuts');
    await expect(page.getByRole('heading', { name: dish.name })).toBeVisible();
  });

  await test.step('the cutoff charges the card', async () => {
    await clock.advanceTo('09:31');
    await refetchApp(page);
    const { subtotalCents, paymentIntentId } = await getOrder();
    await expect(
      page.getByRole('list', { name: 'How you paid' }),
    ).toContainText(`$${(subtotalCents / 100).toFixed(2)}`);
    expect(await devApi.listCharges()).toContainEqual(
      expect.objectContaining({
        id: paymentIntentId,
        amountCents: subtotalCents,
      }),
    );
  });

  await test.step('the courier delivers with a photo', async () => {
    await clock.advanceTo('12:05');
    const order = await getOrder();
    await deliverAsAssignedCourier(context, accounts, order);
  });

  await test.step('the customer sees the photo and rates the meal', async () => {
    // The outbox job sends the push that makes the app refetch.
    await devApi.runJobs();
    await expect(page.getByText(/^Delivered at 12:\d\d PM$/)).toBeVisible();
    await openTracking(page);
    await expectProofPhoto(page);
    await getButton(page, 'Rate meal').click();
    await page.getByRole('radio', { name: '5 stars' }).click();
    await getButton(page, 'Send rating').click();
    await getButton(page, 'Done').click();
    await expect(
      page.getByRole('img', { name: 'You rated this meal 5 of 5 stars' }),
    ).toBeVisible();
    expect(await getOrder()).toMatchObject({
      state: 'delivered',
      rating: { stars: 5 },
    });
  });
});
