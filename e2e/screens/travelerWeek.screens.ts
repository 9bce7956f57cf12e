import type { Page } from '@playwright/test';
import { expect, openApp, refetchApp, saveScreenshot, test } from '../support';
import { assignWeekdays, saveAddress } from '../support/addressSteps';
import { getButton, openAccountRow, openTab } from '../support/locators';
import { getTodayOrder } from '../support/orderSteps';

const HOME_STREET = '88 Bedford St';
const OFFICE_STREET = '350 Fifth Ave';
const HOTEL_STREET = '506 S Grand Ave';
const NEW_HOME_STREET = '41 Jane St';

test.use({ timezoneId: 'America/Los_Angeles' });

function getChoice(page: Page, name: string) {
  return page.getByRole('radio', { name });
}

function selectDate(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

function getWeekRows(page: Page) {
  return getButton(page, /^\w{3} \d+ /);
}

test("a traveling hybrid worker's week, with the phone in Los Angeles", async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer({
    address: { label: 'home', street: HOME_STREET, zip: '10014' },
  });
  async function expectPaidOrderAt(street: string) {
    expect(await getTodayOrder(customer)).toMatchObject({
      paymentStatus: 'paid',
      address: { street },
    });
  }
  await openApp(page, customer, { notifications: 'denied' });

  await test.step('the office from Tuesday to Thursday', async () => {
    await openTab(page, 'Week');
    await getButton(page, 'Delivery days').click();
    await getButton(page, /^Tuesday/).click();
    await getButton(page, 'Add address').click();
    await saveAddress(page, OFFICE_STREET, '10018');
    await getChoice(page, OFFICE_STREET).click();
    await assignWeekdays(page, ['Wednesday', 'Thursday'], OFFICE_STREET);
    await assignWeekdays(page, ['Saturday', 'Sunday'], 'Day off');
    await getButton(page, 'Save changes').click();
    await expect(page.getByText('6 days changed')).toBeVisible();
    await saveScreenshot(page, 'plan-changes');
    await getButton(page, 'Done').click();
  });

  await test.step('Tuesday at home', async () => {
    await openTab(page, 'Today');
    await getButton(page, 'Address').click();
    await getChoice(page, HOME_STREET).click();
    await expect(
      page.getByText(`We'll deliver to ${HOME_STREET}`),
    ).toBeVisible();
    await clock.advanceTo('09:31');
    await expectPaidOrderAt(HOME_STREET);
  });

  await test.step('Thursday and Friday in Los Angeles', async () => {
    await openTab(page, 'Week');
    for (const [index, name] of [/^Thu 4/, /^Fri 5/].entries()) {
      await getButton(page, name).click();
      await getButton(page, 'Address').click();
      if (index === 0) {
        await getButton(page, 'Add address').click();
        await saveAddress(page, HOTEL_STREET, '90013');
      }
      await getChoice(page, HOTEL_STREET).click();
      await expect(page.getByText(/at 9:30 AM PT unless/)).toBeVisible();
      await getButton(page, 'Back').click();
    }
  });

  await test.step('a meal on Saturday, and a pause from Monday', async () => {
    await getButton(page, /^Sat 6/).click();
    await saveScreenshot(page, 'day-off');
    await getButton(page, new RegExp(`^Home.*${HOME_STREET}`)).click();
    await getChoice(page, OFFICE_STREET).click();
    const toast = page.getByRole('alert').filter({
      hasText: `If you add a meal, we'll deliver it to ${OFFICE_STREET}`,
    });
    await expect(page.getByRole('dialog')).toBeHidden();
    // Without a tab bar or a footer, the toast is at the bottom edge.
    const { y, height } = await toast.boundingBox();
    expect(page.viewportSize().height - y - height).toBe(8);
    await toast.click();
    // `count` does not wait, so the toast's timeout cannot satisfy it.
    expect(await toast.count()).toBe(0);
    await getButton(page, 'Add a meal').click();
    await getButton(page, /\d+ cal/)
      .first()
      .click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Pause meals').click();
    await getButton(page, /^Choose dates/).click();
    await selectDate(page, 'Monday, March 8');
    await selectDate(page, 'Friday, March 12');
    await saveScreenshot(page, 'pause-dates');
    await getButton(page, 'Pause these days').click();
    await getButton(page, 'Done').click();
    await expect(getWeekRows(page)).toContainText([
      'Office',
      HOTEL_STREET,
      HOTEL_STREET,
      'Confirmed',
      'Day off',
      'Paused',
      'Paused',
    ]);
    await saveScreenshot(page, 'week-traveling');
  });

  await test.step('the cutoff follows the address', async () => {
    await clock.advanceTo('09:31', 1);
    await expectPaidOrderAt(OFFICE_STREET);
    await clock.advanceTo('10:00', 1);
    await refetchApp(page);
    await openTab(page, 'Today');
    await expect(page.getByText('Thursday, March 4')).toBeVisible();
    await getButton(page, 'Address').click();
    await getChoice(page, OFFICE_STREET).click();
    await expect(page.getByText('9:30 AM at both addresses')).toBeVisible();
    await saveScreenshot(page, 'order-address-refused');
    await getChoice(page, HOTEL_STREET).click();
  });

  await test.step('the greeting and the date follow the address', async () => {
    // The test clock shows New York time, 3 hours ahead.
    await clock.advanceTo('12:31');
    await expectPaidOrderAt(HOTEL_STREET);
    await refetchApp(page);
    await expect(page.getByText('Arrives 12:00–1:00 PM')).toBeVisible();
    await expect(page.getByText('Good morning')).toBeVisible();
    await clock.advanceTo('01:00', 1);
    await refetchApp(page);
    await expect(page.getByText('Good evening')).toBeVisible();
    await expect(page.getByText('Thursday, March 4')).toBeVisible();
    await expect(page.getByText("we're running late")).toBeVisible();
    await saveScreenshot(page, 'today-traveling');
  });

  await test.step("Friday's screen stays open until Saturday", async () => {
    await openTab(page, 'Week');
    await getButton(page, /^Fri 5/).click();
    await clock.advanceTo('12:31');
    await expectPaidOrderAt(HOTEL_STREET);
    await clock.advanceTo('09:31', 1);
    await expectPaidOrderAt(OFFICE_STREET);
    await refetchApp(page);
    await expect(page.getByText('This day has passed')).toBeVisible();
    await saveScreenshot(page, 'day-empty');
    await getButton(page, 'See your week').click();
  });

  await test.step('the trip ends on Tuesday', async () => {
    await clock.advanceTo('19:00', 2);
    await refetchApp(page);
    await openTab(page, 'Week');
    await expect(getButton(page, 'Resume')).toBeVisible();
    await getButton(page, 'Change pause').click();
    await saveScreenshot(page, 'pause-change');
    await getButton(page, /^Choose the last day/).click();
    await selectDate(page, 'Tuesday, March 9');
    await expect(page.getByText('starts again on Wed, Mar 10')).toBeVisible();
    await getButton(page, 'Pause these days').click();
    await expect(page.getByText('Meal added')).toHaveCount(3);
    await getButton(page, 'Done').click();
  });

  await test.step('a new apartment', async () => {
    await openAccountRow(page, /^Addresses/);
    await getButton(page, 'Add address').click();
    await getChoice(page, 'Home').click();
    await saveAddress(page, NEW_HOME_STREET, '10014');
    await getButton(page, `Delete ${HOME_STREET}`).click();
    await expect(getChoice(page, NEW_HOME_STREET)).toBeChecked();
    await saveScreenshot(page, 'addresses-delete');
    await getButton(page, 'Delete address').click();
    await getButton(page, 'Done').click();
  });

  const { days } = await customer.get('/week');
  expect(
    days.map(({ order }) => order.skipReason ?? order.address.street),
  ).toEqual([
    'paused',
    OFFICE_STREET,
    OFFICE_STREET,
    NEW_HOME_STREET,
    'day_off',
    'day_off',
    NEW_HOME_STREET,
  ]);
});
