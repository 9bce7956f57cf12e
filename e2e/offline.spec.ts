import type { Page } from '@playwright/test';
import { expect, openApp, setDeviceSettings, test } from './support';
import {
  API_URL_PATTERN,
  readStorage,
  waitUntilPersisted,
} from './support/appPage';
import { getButton, openTab } from './support/locators';
import { submitSignIn } from './support/onboardingSteps';

function getOfflineBanner(page: Page) {
  return page.getByRole('status').filter({ hasText: "You're offline" });
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

/** Runs in the page. Playwright's clock does not control XMLHttpRequest, so this shortens one 15 s timeout. */
function shortenNextTimeout(pathSuffix: string) {
  const { open, send } = XMLHttpRequest.prototype;
  let isApplied = false;
  XMLHttpRequest.prototype.open = function (...parameters) {
    if (!isApplied && String(parameters[1]).endsWith(pathSuffix)) {
      isApplied = true;
      this.send = body => {
        if (this.timeout === 15_000) {
          this.timeout = 500;
        }
        send.call(this, body);
      };
    }
    open.apply(this, parameters);
  };
}

function setVisibilityState(page: Page, state: DocumentVisibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('acceptance 12: in airplane mode a cold start shows cached Today and History with the banner and disabled actions', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer();
  const { order } = await customer.get('/today');
  const { days } = await customer.get('/week');
  await customer.post(`/orders/${days[0].order.id}/cancel`);
  await page.clock.install();
  await openTab(await openApp(page, customer), 'History');
  await waitUntilPersisted(page, ['orders', 'today'], ['orders', 'history']);
  await setDeviceSettings(page, { isAirplaneMode: true });
  await page.clock.fastForward('12:00');
  await page.reload();

  await expect(getHeading(page, order.dish.name)).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByText('Tuesday, March 2')).toBeVisible();
  await expect(page.getByText('Last updated 12 min ago')).toBeVisible();
  for (const name of [
    'Review and confirm',
    'Swap',
    'Address',
    'Skip today',
    'Cancel',
  ]) {
    await expect(getButton(page, name)).toBeDisabled();
  }

  await openTab(page, 'History');
  await expect(getOfflineBanner(page)).toBeVisible();
  await getButton(page, /Canceled/).click();
  await expect(getButton(page, 'Reorder as favorite')).toBeDisabled();
  await setDeviceSettings(page, { isAirplaneMode: false });
  await expect(getButton(page, 'Reorder as favorite')).toBeEnabled();
});

test('Today renders from the cache before any response, and recovers from a server outage', async ({
  page,
  accounts,
}) => {
  const customer = await accounts.createCustomer();
  const { order } = await customer.get('/today');
  await waitUntilPersisted(await openApp(page, customer), 'today');
  let startOutage;
  const outage = new Promise(resolve => (startOutage = resolve));
  await page.route(API_URL_PATTERN, route => outage.then(() => route.abort()));
  await page.reload({ waitUntil: 'commit' });
  await expect(getHeading(page, order.dish.name)).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();

  startOutage();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getButton(page, 'Swap')).toBeDisabled();

  await customer.post(`/orders/${order.id}/skip`);
  await page.unroute(API_URL_PATTERN);
  await expect(page.getByText('You skipped this day.')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test("after sign-out, the next user sees none of the first user's data offline", async ({
  page,
  accounts,
}) => {
  const firstCustomer = await accounts.createCustomer({
    address: { street: '9 Private Way' },
  });
  const secondCustomer = await accounts.createCustomer();
  const { days } = await firstCustomer.get('/week');
  await firstCustomer.post(`/orders/${days[0].order.id}/cancel`);
  await openTab(await openApp(page, firstCustomer), 'History');
  await waitUntilPersisted(page, ['orders', 'today'], ['orders', 'history']);
  expect(await readStorage(page)).toContain('9 Private Way');
  await openTab(page, 'Account');
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await getButton(page, 'Sign in').click();
  await submitSignIn(page, secondCustomer.user.email, secondCustomer.password);
  await waitUntilPersisted(page, ['orders', 'today']);
  await setDeviceSettings(page, { isAirplaneMode: true });
  await expect(page.getByText('12 W 31st St')).toBeVisible();
  await openTab(page, 'History');
  await expect(getHeading(page, 'No connection')).toBeVisible();
  expect(await readStorage(page)).not.toContain('9 Private Way');
  expect(await readStorage(page)).not.toContain(firstCustomer.user.email);
});

test('a query and a mutation that time out each offer Retry', async ({
  page,
  accounts,
}) => {
  await page.route('**/api/today', () => undefined);
  await page.addInitScript(shortenNextTimeout, '/today');
  await openApp(page, await accounts.createCustomer());
  await expect(page.getByText('That took too long.')).toBeVisible();
  await page.unroute('**/api/today');
  await getButton(page, 'Retry').click();

  await page.route('**/skip', () => undefined, { times: 1 });
  await page.evaluate(shortenNextTimeout, '/skip');
  await getButton(page, 'Skip today').click();
  await expect(page.getByRole('alert')).toContainText('That took too long.');
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect(page.getByText('You skipped this day.')).toBeVisible();
});

test('Today reloads on return to the foreground, and rolls over at midnight online and offline', async ({
  page,
  accounts,
  clock,
}) => {
  const customer = await accounts.createCustomer();
  const { order } = await customer.get('/today');
  const { days } = await customer.get('/week');
  await page.clock.install();
  await waitUntilPersisted(await openApp(page, customer), 'today', 'week');
  await setVisibilityState(page, 'hidden');
  await customer.post(`/orders/${order.id}/skip`);
  await clock.setTime('23:58');
  await setVisibilityState(page, 'visible');
  await expect(page.getByText('You skipped this day.')).toBeVisible();

  // The cached week lacks this confirmation, so only a reload can show it.
  await customer.post(`/orders/${days[0].order.id}/confirm`);
  await clock.setTime('00:00', 1);
  await page.clock.fastForward('02:00');
  await expect(page.getByText('Wednesday, March 3')).toBeVisible();
  await expect(getButton(page, 'Review payment')).toBeEnabled();

  await setDeviceSettings(page, { isAirplaneMode: true });
  await page.clock.fastForward('24:01:00');
  await expect(page.getByText('Thursday, March 4')).toBeVisible();
  await expect(getHeading(page, days[1].order.dish.name)).toBeVisible();
  await expect(page.getByText('Last updated 1 day ago')).toBeVisible();
});

test.describe('with the phone in Tokyo and its clock 3 days ahead', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('the date and countdown follow server time, also after an offline cold start', async ({
    page,
    accounts,
  }) => {
    await page.clock.install({ time: new Date('2027-03-05T20:00:00Z') });
    await openApp(page, await accounts.createCustomer());
    const countdown = page.getByText(/^1 h 1\d min to change$/);
    await expect(countdown).toBeVisible();
    await waitUntilPersisted(page, ['orders', 'today']);
    await setDeviceSettings(page, { isAirplaneMode: true });
    await page.reload();

    await expect(countdown).toBeVisible();
    await expect(page.getByText('Tuesday, March 2')).toBeVisible();
    await expect(getHeading(page, 'Good morning')).toBeVisible();
    await page.clock.fastForward('01:15:00');
    await expect(page.getByText('Locked', { exact: true })).toBeVisible();
  });
});
