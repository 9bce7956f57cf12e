import { expect, openApp, setDeviceSettings, test } from './support';

test.describe('at desktop width', () => {
  test.use({ viewport: { width: 1366, height: 900 } });

  test('a test login opens the app signed in, and a second one replaces it', async ({
    page,
    devApi,
  }) => {
    const accounts = await devApi.listAccounts();
    const app = page.frameLocator('iframe');
    await page.goto('/');

    for (const role of ['customer', 'courier']) {
      const [account] = accounts.filter(candidate => candidate.role === role);
      await page.getByRole('button', { name: role, exact: true }).click();
      const frameAttached = page.waitForEvent('frameattached');
      await page
        .getByRole('button', { name: `Sign in as ${account.name}` })
        .click();
      await frameAttached;
      await app.getByRole('tab', { name: 'Account' }).click();
      await expect(app.getByText(account.email)).toBeVisible();
    }
  });

  test('the clock buttons move the clock forward and run the due jobs', async ({
    page,
    devApi,
  }) => {
    const initialChargeCount = (await devApi.listCharges()).length;
    const clockSection = page.getByRole('region', { name: 'Clock' });
    await page.goto('/');
    await expect(clockSection.getByRole('time')).toHaveText('08:15');

    await clockSection.getByRole('button', { name: '09:31' }).click();
    await expect(clockSection.getByRole('time')).toHaveText('09:31');
    await expect(
      clockSection.getByRole('button', { name: 'Noon' }),
    ).toBeEnabled();
    await expect(
      clockSection.getByRole('button', { name: '09:29' }),
    ).toBeDisabled();
    expect((await devApi.listCharges()).length).toBeGreaterThan(
      initialChargeCount,
    );

    await clockSection.getByRole('button', { name: 'Next morning' }).click();
    await expect(
      clockSection.getByText('Wed, Mar 3 in New York'),
    ).toBeVisible();
    await expect(
      clockSection.getByRole('button', { name: '09:29' }),
    ).toBeEnabled();
    expect((await devApi.getTime()).toISOString()).toMatch(/^2027-03-03T13:15/);
  });

  test('a clock button makes the open app refetch', async ({
    page,
    accounts,
  }) => {
    const app = page.frameLocator('iframe');
    // A push would also make the app refetch.
    await openApp(page, await accounts.signInAs('customer'), {
      notifications: 'denied',
    });
    await expect(app.getByText('Tuesday, March 2')).toBeVisible();

    await page.getByRole('button', { name: 'Next morning' }).click();
    await expect(app.getByText('Wednesday, March 3')).toBeVisible();
  });
});

test('at phone width the app has no panel, and airplane mode takes it offline', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer();
  await openApp(page, customer);
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText(customer.user.email)).toBeVisible();
  await expect(
    page.getByRole('complementary', { name: 'Dev panel' }),
  ).toHaveCount(0);

  const offlineBanner = page.getByText(/offline/i).last();
  await setDeviceSettings(page, { isAirplaneMode: true });
  await expect(offlineBanner).toBeVisible();
  await setDeviceSettings(page, { isAirplaneMode: false });
  await expect(offlineBanner).toBeHidden();
});
