import { expect, openApp, refetchApp, saveScreenshot, test } from './support';
import { createApiClient } from './support/apiClient';
import { getButton, getField, openTab } from './support/locators';
import {
  createMetro,
  inviteStaffMember,
  submitInvitation,
} from './support/manageSteps';

test('an admin opens a metro, pastes ZIPs for the waitlist, edits its hours and deactivates it', async ({
  page,
  accounts,
  apiUrl,
  devApi,
}) => {
  test.slow();
  const anonymous = createApiClient(apiUrl);
  const sheet = page.getByRole('dialog');
  await anonymous.post('/waitlist', { email: 'ana@example.com', zip: '02860' });
  await openTab(
    await openApp(page, await accounts.signInAs('admin')),
    'Manage',
  );
  await createMetro(page, 'Providence', '02903');
  await getButton(page, /^Waitlist/).click();
  await expect(page.getByText('Pawtucket, RI')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, /^Providence/).click();
  await getButton(page, /^Add ZIP codes/).click();
  await getField(page, 'ZIP codes').fill(
    '2,860\tPawtucket\t21503\n2910.0\tCranston\t42780\n10001\tNew York\t21102\n21x5\tProvidence\t900',
  );
  await getButton(page, 'Check the list').click();
  await expect(sheet).toContainText('Choose the columns');
  await saveScreenshot(page, 'zips-columns');
  await sheet.getByRole('checkbox', { name: '2860' }).click();
  await expect(sheet).toContainText('10001 (New York)');
  await expect(sheet).toContainText('“21x5”');
  await saveScreenshot(page, 'zips-preview');
  await getButton(page, 'Add 2 ZIP codes').click();

  await getButton(page, /^Remove ZIP codes/).click();
  await getField(page, 'ZIP codes').fill('02910');
  await getButton(page, 'Check the list').click();
  await getButton(page, 'Remove 1 ZIP code').click();

  await getButton(page, /^Name and hours/).click();
  await getButton(page, /^Until/).click();
  await sheet.getByLabel('Until').fill('15:00');
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, /^Name and hours/)).toContainText('3:00 PM');
  expect(await anonymous.get('/zips/02860')).toMatchObject({
    deliveryHours: { end: '15:00' },
  });
  expect(await anonymous.get('/zips/02910')).toMatchObject({ isServed: false });
  await devApi.runJobs();
  expect(await devApi.listMessages()).toContainEqual(
    expect.objectContaining({
      recipient: 'ana@example.com',
      text: expect.stringContaining('we now deliver to Pawtucket'),
    }),
  );

  await getButton(page, /^Deactivate metro/).click();
  await expect(sheet).toContainText('No customer has an address there.');
  await getButton(page, 'Deactivate').click();
  await expect(getButton(page, /^Reactivate metro/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^Audit log/).click();
  await expect(page.getByText('Deactivated Providence')).toBeVisible();
  await expect(page.getByText('Added 2 ZIP codes to Providence')).toBeVisible();
});

test('an invited courier joins through the link, is signed out when deactivated, and can be transferred', async ({
  page,
  context,
  accounts,
  devApi,
}) => {
  await openTab(
    await openApp(page, await accounts.signInAs('admin')),
    'Manage',
  );
  await getButton(page, /^Staff/).click();
  const link = await inviteStaffMember(page, devApi, 'Abe Reyes', 'Courier');
  await getButton(page, /^Abe Reyes/).click();
  await getButton(page, /^Bag capacity/).click();
  await getField(page, 'Meals per trip').fill('24');
  await saveScreenshot(page, 'staff-bag-capacity');
  await getButton(page, 'Save').click();
  await expect(page.getByText('24 meals per trip')).toBeVisible();

  const courierPage = await context.newPage();
  await courierPage.goto(`/#${link}`);
  await submitInvitation(courierPage);
  await expect(courierPage.getByRole('tab', { name: 'Run' })).toBeVisible();

  await getButton(page, /^Deactivate account/).click();
  await getButton(page, 'Deactivate').click();
  await expect(getButton(page, /^Reactivate account/)).toBeVisible();
  await refetchApp(courierPage);
  await expect(getButton(courierPage, 'Accept an invitation')).toBeVisible();
  await saveScreenshot(courierPage, 'sign-in-after-deactivation');

  await getButton(page, /^Role and metro/).click();
  await page.getByRole('radio', { name: 'Boston' }).click();
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, /^Reactivate account/)).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Boston' }).click();
  await expect(getButton(page, /^Abe Reyes Courier · Boston/)).toBeVisible();
});
