import { LIMITS } from '@noonplate/contracts/constants';
import { connectDatabase } from '@noonplate/server/database/connection';
import { expect, openApp, refetchApp, saveScreenshot, test } from '../support';
import { createApiClient } from '../support/apiClient';
import { getButton, getField, openTab } from '../support/locators';
import { fillFields } from '../support/onboardingSteps';
import { captureQueryScreen, captureScreen } from './captureStates';
import { repeatText } from './longTextCustomer';

const METRO_NAME = repeatText(
  'Providence and the Blackstone Valley',
  LIMITS.nameLength,
);
const MEMBER_NAME = repeatText(
  'Alexander Montgomery-Okonkwo',
  LIMITS.nameLength,
);

test('Manage, a metro and the waitlist', async ({ page, accounts, apiUrl }) => {
  await createApiClient(apiUrl).post('/waitlist', {
    email: 'ana@example.com',
    zip: '02860',
  });
  const admin = await accounts.signInAs('admin');
  await captureQueryScreen(page, 'manage', async () =>
    openTab(await openApp(page, admin), 'Manage'),
  );
  await captureQueryScreen(page, 'waitlist-demand', () =>
    getButton(page, /^Waitlist/).click(),
  );
  await expect(page.getByText('Pawtucket, RI')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'New metro').click();
  await fillFields(page, {
    "Kitchen's ZIP code": '029',
    'Delivery radius': '500',
  });
  await getButton(page, 'Check the area').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await saveScreenshot(page, 'new-metro-error');
  await fillFields(page, {
    'Metro name': METRO_NAME,
    "Kitchen's ZIP code": '02903',
    'Delivery radius': '2',
  });
  await captureScreen(page, 'new-metro');
  await getButton(page, 'Check the area').click();
  await expect(page.getByRole('dialog')).toContainText('Providence, RI');
  await saveScreenshot(page, 'new-metro-confirmation');
  await getButton(page, 'Open metro').click();

  const metroRow = getButton(page, /^Providence/);
  await expect(metroRow).toBeVisible();
  await captureQueryScreen(page, 'metro', () => metroRow.click());

  await getButton(page, /^Name and hours/).click();
  await expect(getButton(page, /^Until/)).toBeVisible();
  await captureScreen(page, 'edit-metro');
  await getField(page, 'Metro name').fill('Boston');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Another metro has this name.')).toBeVisible();
  await saveScreenshot(page, 'edit-metro-error');
  await getField(page, 'Metro name').fill('Providence');
  await getButton(page, 'Save changes').click();

  await getButton(page, /^Add ZIP codes/).click();
  await getButton(page, 'Check the list').click();
  await expect(page.getByText(/^Paste or type at least/)).toBeVisible();
  await saveScreenshot(page, 'zip-list-error');
  await getField(page, 'ZIP codes').fill('02860, 02910');
  await captureScreen(page, 'zip-list');
  await getButton(page, 'Check the list').click();
  await getButton(page, 'Add 2 ZIP codes').click();
  await expect(getButton(page, /^Deactivate metro/)).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, /^Waitlist/).click();
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await saveScreenshot(page, 'waitlist-demand-empty');
});

test('Staff and the audit log', async ({ page, accounts, database }) => {
  const admin = await accounts.signInAs('admin');
  await admin.post('/admin/metros', {
    name: METRO_NAME,
    kitchenZip: '02903',
    radiusMiles: 2,
  });
  await openTab(await openApp(page, admin), 'Manage');
  await expect(getButton(page, /^Staff/)).toBeVisible();
  await captureQueryScreen(page, 'staff', () =>
    getButton(page, /^Staff/).click(),
  );
  await page.getByRole('radio', { name: 'Providence' }).click();
  await expect(page.getByText('No staff yet')).toBeVisible();
  await saveScreenshot(page, 'staff-empty');

  await getButton(page, 'Invite someone').click();
  await fillFields(page, { Name: MEMBER_NAME, Email: admin.user.email });
  await page.getByRole('radio', { name: 'Courier' }).click();
  await expect(page.getByRole('radio', { name: 'Providence' })).toBeChecked();
  await captureScreen(page, 'invite-staff');
  await getButton(page, 'Send invitation').click();
  await expect(
    page.getByText(/^This email already has an account/),
  ).toBeVisible();
  await saveScreenshot(page, 'invite-staff-error');
  await getField(page, 'Email').fill(
    'alexander.montgomery-okonkwo.deliveries@providence.example.com',
  );
  await getButton(page, 'Send invitation').click();

  await getButton(page, new RegExp(`^${MEMBER_NAME}`)).click();
  await expect(getButton(page, /^Resend invitation/)).toBeVisible();
  await captureScreen(page, 'staff-member');
  await page.route('**/resend-invitation', route =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await getButton(page, /^Resend invitation/).click();
  await expect(
    page.getByText(/^Something went wrong on our end/),
  ).toBeVisible();
  await saveScreenshot(page, 'staff-member-error');
  await getButton(page, /^Role and metro/).click();
  await expect(page.getByRole('radio', { name: 'Courier' })).toBeChecked();
  await captureScreen(page, 'staff-role');
  await page.getByRole('radio', { name: 'Admin' }).click();
  await getButton(page, 'Save changes').click();
  await getButton(page, /^Role and metro/).click();
  await page.getByRole('radio', { name: 'Chef' }).click();
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Choose a metro.')).toBeVisible();
  await saveScreenshot(page, 'staff-role-error');

  await openTab(await openApp(page, admin), 'Manage');
  await expect(getButton(page, /^Audit log/)).toBeVisible();
  await captureQueryScreen(page, 'admin-log', () =>
    getButton(page, /^Audit log/).click(),
  );
  await expect(page.getByText('Customer: Samira Haddad')).toHaveCount(2);
  // Every real business has an entry from `create-admin`.
  const connection = connectDatabase(database.url, 1);
  await connection.deleteFrom('adminLogEntries').execute();
  await connection.destroy();
  await refetchApp(page);
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();
  await saveScreenshot(page, 'admin-log-empty');
});
