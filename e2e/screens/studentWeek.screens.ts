import { expect, openApp, saveScreenshot, test } from '../support';
import {
  expectHeading,
  openSettings,
  submitDeletion,
} from '../support/accountSteps';
import { requestCode } from '../support/codeSteps';
import { getButton, getField, openTab } from '../support/locators';
import {
  completeConsent,
  completePayment,
  expectStep,
  fillFields,
  goToStep,
  NEW_CUSTOMER,
} from '../support/onboardingSteps';
import {
  getMessage,
  openSupport,
  sendSupportMessage,
} from '../support/supportSteps';

const NEW_PASSWORD = 'a new password';

test('an invited student signs up despite restarts, mutes reminders, resets the password and deletes the account', async ({
  page,
  accounts,
  clock,
  devApi,
}) => {
  const referrer = await accounts.createCustomer();
  const admin = await accounts.signInAs('admin');

  await test.step('Tuesday: sign-up and onboarding', async () => {
    await openApp(page);
    await page.goto(`/#noonplate://invite/${referrer.user.referralCode}`);
    await expect(page.getByText('A friend invited you')).toBeVisible();
    await saveScreenshot(page, 'welcome-invited');
    await page.reload();
    await getField(page, 'ZIP code').fill(NEW_CUSTOMER.zip);
    await getButton(page, 'Create account').click();
    await fillFields(page, {
      Name: NEW_CUSTOMER.name,
      Email: 'riely.chen@example.com',
      Password: NEW_CUSTOMER.password,
    });
    await goToStep(page, 1, 'Sign up');
    await goToStep(page, 2);
    await page.getByRole('checkbox', { name: 'Sesame' }).click();
    await page.reload();
    await expectStep(page, 2);
    await goToStep(page, 3);
    await goToStep(page, 4);
    await getField(page, 'Street address').fill('350 Fifth Ave');
    await page.reload();
    await expectStep(page, 4);

    await getButton(page, 'Your account').click();
    await getButton(page, /^Settings/).click();
    await expect(getButton(page, /^Delete account/)).toBeVisible();
    await saveScreenshot(page, 'settings-onboarding');
    await getButton(page, /^Profile/).click();
    await fillFields(page, {
      Email: NEW_CUSTOMER.email,
      'Current password': NEW_CUSTOMER.password,
    });
    await getButton(page, 'Save profile').click();
    await expectHeading(page, 'Settings');
    await goToStep(page, 4, 'Back');
    await goToStep(page, 5);
    await completePayment(page);
    await completeConsent(page, 'Tomorrow');
  });
  const [{ inviteeId }] = (await referrer.get('/referrals')).items;
  const listPushKinds = async () =>
    (await devApi.listMessages())
      .filter(
        ({ userId, channel }) => userId === inviteeId && channel === 'push',
      )
      .map(({ kind }) => kind);

  await test.step('Wednesday: a muted reminder is listed but not pushed', async () => {
    await getButton(page, 'Notifications').click();
    await getButton(page, 'Notification settings').click();
    const response = page.waitForResponse(
      candidate => candidate.request().method() === 'PATCH',
    );
    await page.getByRole('switch', { name: 'Morning reminder' }).click();
    await response;
    await clock.advanceTo('08:30', 1);
    expect(await listPushKinds()).toEqual([]);
    await page.reload();
    await getButton(page, 'Notifications, 1 unread').click();
    await getButton(page, /^Wednesday's meal/).click();
    await getButton(page, 'Skip today').click();
    await expect(getButton(page, 'Undo')).toBeVisible();
  });

  await test.step("Thursday: a support reply's notification opens its thread", async () => {
    await clock.advanceTo('07:00', 1);
    await page.reload();
    await openSupport(page);
    await getButton(page, 'New conversation').click();
    await sendSupportMessage(page, 'Do you deliver during spring break?');
    await page.reload();
    const thread = (await admin.get('/admin/support/threads')).items.find(
      ({ userId }) => userId === inviteeId,
    );
    await admin.post(`/admin/support/threads/${thread.id}/messages`, {
      text: 'Yes, every day.',
    });
    await getButton(page, /^Notifications/).click();
    await getButton(page, /^Support replied/).click();
    await expect(getMessage(page, 'Yes, every day.')).toBeVisible();
  });

  await test.step('Thursday: deletion with a forgotten password', async () => {
    await page.reload();
    await openSettings(page);
    await getButton(page, /^Delete account/).click();
    await getButton(page, 'Forgot your password?').click();
    await fillFields(page, {
      '6-digit code': await requestCode(page, devApi, 'Email me a code'),
      'New password': NEW_PASSWORD,
    });
    await getButton(page, 'Save password').click();
    await expect(page.getByText('Password saved.')).toBeVisible();
    await openTab(page, 'Account');
    await expect(getButton(page, /^Diet and allergies/)).toContainText(
      'no sesame',
    );
    await getButton(page, /^Settings/).click();
    await getButton(page, /^Delete account/).click();
    await submitDeletion(page, NEW_PASSWORD);
  });

  await clock.advanceTo('09:31');
  expect(await listPushKinds()).not.toContain('order_paid');
  expect((await referrer.get('/referrals')).items).toMatchObject([
    { inviteeName: null, endReason: 'account_deleted' },
  ]);
});
