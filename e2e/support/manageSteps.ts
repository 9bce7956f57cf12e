import { expect, type Page } from '@playwright/test';
import type { DevApi } from '../../dev/client/devApi';
import { getButton, getField } from './locators';
import { fillFields } from './onboardingSteps';

const STAFF_PASSWORD = 'e2e-staff-password';

/** Starts and ends on Manage. */
export async function createMetro(
  page: Page,
  name: string,
  kitchenZip: string,
) {
  await getButton(page, 'New metro').click();
  await fillFields(page, {
    'Metro name': name,
    "Kitchen's ZIP code": kitchenZip,
    'Delivery radius': '2',
  });
  await getButton(page, 'Check the area').click();
  await expect(page.getByRole('dialog')).toContainText(/\d+ ZIP codes around/);
  await getButton(page, 'Open metro').click();
  await expect(getButton(page, new RegExp(`^${name} \\d+ ZIP`))).toBeVisible();
}

/** Starts and ends on Staff. Returns the link in the invitation mail. */
export async function inviteStaffMember(
  page: Page,
  devApi: DevApi,
  name: string,
  role: string,
) {
  const email = `new-${role.toLowerCase()}@example.com`;
  await getButton(page, 'Invite someone').click();
  await fillFields(page, { Name: name, Email: email });
  await page.getByRole('radio', { name: role }).click();
  await page.getByRole('radio', { name: 'New York' }).click();
  await getButton(page, 'Send invitation').click();
  await expect(page.getByRole('button', { name })).toContainText('Invited');
  await devApi.runJobs();
  return (await devApi.listMessages())
    .findLast(({ recipient }) => recipient === email)
    .text.match(/noonplate:\S+/)[0];
}

/** Starts on the invitation form, with the code entered. Returns the session. */
export async function submitInvitation(page: Page) {
  await getField(page, 'New password').fill(STAFF_PASSWORD);
  const response = page.waitForResponse('**/auth/invitation');
  await getButton(page, 'Join and sign in').click();
  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
  return (await response).json();
}
