import { expect, openApp, saveScreenshot, test } from './support';
import { openSettings } from './support/accountSteps';
import { requestCode } from './support/codeSteps';
import { getButton, getField, openTab } from './support/locators';
import { fillFields } from './support/onboardingSteps';

test('a customer edits the profile, phone and password', async ({
  page,
  accounts,
  devApi,
}) => {
  const customer = await accounts.createCustomer({
    preferences: { diets: ['halal'], allergens: ['peanuts', 'sesame'] },
  });
  await openApp(page, customer);
  await openTab(page, 'Account');
  await expect(getButton(page, /^Diet and allergies/)).toContainText(
    'Halal · no peanuts, sesame',
  );
  await expect(getButton(page, /^Delivery days/)).toContainText('Every day');
  await expect(getButton(page, /^Addresses/)).toContainText('Office');
  await getButton(page, /^Settings/).click();

  await getButton(page, /^Profile/).click();
  await fillFields(page, {
    Name: 'Casey Díaz',
    Email: 'Casey@Example.com',
    'Current password': 'wrong',
  });
  await getButton(page, 'Save profile').click();
  await expect(
    page.getByText("That's not your current password."),
  ).toBeVisible();
  await getField(page, 'Current password').fill(customer.password);
  await getButton(page, 'Save profile').click();
  await expect(getButton(page, /^Profile/)).toContainText('casey@example.com');

  await getButton(page, /^Phone/).click();
  await getField(page, 'Mobile number').fill('212.555.0142');
  await fillFields(page, {
    '6-digit code': await requestCode(page, devApi),
    'Current password': customer.password,
  });
  await getButton(page, 'Save number').click();
  await expect(getButton(page, /^Phone/)).toContainText('(212) 555-0142');

  await getButton(page, /^Password/).click();
  await fillFields(page, {
    'New password': 'a new password',
    'Current password': 'forgotten',
  });
  await getButton(page, 'Use a text code instead').click();
  await getField(page, 'Code from your current number').fill(
    await requestCode(page, devApi, 'Text (212) 555-0142'),
  );
  await saveScreenshot(page, 'password-text-code');
  await getField(page, 'Code from your current number').press('Enter');

  await getButton(page, /^Phone/).click();
  await getButton(page, 'Remove').click();
  await getField(page, 'Password').fill('a new password');
  await getField(page, 'Password').press('Enter');
  await expect(getButton(page, /^Phone/)).toContainText('Not added');
  expect(await customer.get('/me')).toMatchObject({
    name: 'Casey Díaz',
    phone: null,
  });
});

test('a chef changes the name and opens About on a small phone', async ({
  page,
  accounts,
}) => {
  const chef = await accounts.signInAs('chef');
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, chef);
  await openSettings(page);
  await getButton(page, /^Profile/).click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Password/)).toBeVisible();
  await expect(getButton(page, /^Notifications/)).toBeHidden();

  await getButton(page, /^About/).click();
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  for (const name of [
    /Terms/,
    /Privacy/,
    /GeoNames/,
    /OpenStreetMap/,
    /Inter/,
    /Feather/,
    /Fluent Emoji/,
  ]) {
    await expect(getButton(page, name)).toBeVisible();
  }
  await getButton(page, 'Back').click();

  await getButton(page, /^Profile/).click();
  await getField(page, 'Name').fill('Noor Haddad');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save profile').click();
  await expect(page.getByText('Profile saved.')).toBeVisible();
  expect((await chef.get('/me')).name).toBe('Noor Haddad');
});
