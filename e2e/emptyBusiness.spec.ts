import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { nextWednesday } from 'date-fns';
import { computeNewYorkInstant } from '../dev/client/newYorkTime';
import {
  createTemporaryDatabaseUrl,
  dropDevDatabase,
} from '../dev/server/devDatabase';
import { startDevServer } from '../dev/server/startDevServer';
import { expect, openApp, saveScreenshot, test as seededTest } from './support';
import { createApiClient } from './support/apiClient';
import { deliverOrder } from './support/deliverySteps';
import {
  addDishPhoto,
  fillDishFields,
  openDishes,
  saveDish,
} from './support/dishSteps';
import { getButton, getField, openTab } from './support/locators';
import {
  createMetro,
  inviteStaffMember,
  submitInvitation,
} from './support/manageSteps';
import { addMenuDish, publishMenu } from './support/menuSteps';
import {
  advanceToConsent,
  completeConsent,
  completeSignUp,
  NEW_CUSTOMER,
} from './support/onboardingSteps';
import {
  getMessage,
  openInboxThread,
  openSupport,
  sendSupportMessage,
} from './support/supportSteps';

const DISH_NAME = 'Lemon chicken and rice';

const test = seededTest.extend<{ databaseUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  databaseUrl: async ({}, use) => {
    const databaseUrl = createTemporaryDatabaseUrl('e2e');
    await use(databaseUrl);
    await dropDevDatabase(databaseUrl);
  },
  apiUrl: async ({ databaseUrl }, use) => {
    const server = await startDevServer({
      databaseUrl,
      port: 0,
      // A delivery weekday within the validity of the invitation, which the command dates by the system clock.
      startTime: computeNewYorkInstant(nextWednesday(new Date()), '08:15'),
      isSchedulerEnabled: false,
      seed: 'none',
    });
    await use(server.url);
    await server.close();
  },
});

test('a business starts from an empty database, delivers its first meal and answers its first question', async ({
  page: adminPage,
  context,
  databaseUrl,
  apiUrl,
  devApi,
  clock,
}) => {
  test.slow();

  await test.step('the server command creates the admin', async () => {
    const { stdout } = await promisify(execFile)(
      'npm',
      [
        'run',
        'create-admin',
        '--',
        '--email',
        'owner@example.com',
        '--name',
        'Olive Park',
      ],
      {
        cwd: new URL('..', import.meta.url),
        env: { ...process.env, DATABASE_URL: databaseUrl },
      },
    );
    await getButton(await openApp(adminPage), 'Sign in').click();
    await getButton(adminPage, 'Accept an invitation').click();
    await getField(adminPage, 'Invitation code').fill(
      stdout.match(/invitation code: (\S+)/)[1],
    );
    await submitInvitation(adminPage);
  });

  const [chefLink, courierLink] =
    await test.step('the admin opens a metro and invites a chef and a courier', async () => {
      await expect(getButton(adminPage, 'Create a metro')).toBeVisible();
      await saveScreenshot(adminPage, 'overview-empty');
      await openTab(adminPage, 'Manage');
      await expect(
        getButton(adminPage, /^Open your first metro/),
      ).toBeVisible();
      await saveScreenshot(adminPage, 'manage-empty');
      await createMetro(adminPage, 'New York', '10001');
      await getButton(adminPage, /^Staff/).click();
      const links = [
        await inviteStaffMember(adminPage, devApi, 'Mina Cho', 'Chef'),
        await inviteStaffMember(adminPage, devApi, 'Abe Reyes', 'Courier'),
      ];
      await getButton(adminPage, 'Back').click();
      return links;
    });

  await test.step("the chef adds a dish and publishes today's menu", async () => {
    const page = await context.newPage();
    await page.goto(`/#${chefLink}`);
    await submitInvitation(page);
    await openDishes(page);
    await getButton(page, 'Add your first dish').click();
    await addDishPhoto(page);
    await fillDishFields(page, {
      Name: DISH_NAME,
      Price: '12',
      Calories: '600',
      'Add ingredients': 'chicken, rice, lemon',
    });
    await saveDish(page);
    await getButton(page, 'Back').click();
    await openTab(page, 'Menu');
    await page
      .getByRole('tablist', { name: 'Date' })
      .getByRole('tab')
      .first()
      .click();
    await addMenuDish(page, DISH_NAME);
    await publishMenu(page);
    await page.close();
  });

  const customerPage = await openApp(await context.newPage());
  await test.step('the first customer signs up and gets the dish', async () => {
    await completeSignUp(customerPage);
    await advanceToConsent(customerPage);
    await completeConsent(customerPage, 'Today');
    await expect(
      customerPage.getByRole('heading', { name: DISH_NAME }),
    ).toBeVisible();
  });

  await test.step('the courier goes on duty and delivers the paid meal', async () => {
    const page = await context.newPage();
    await page.goto(`/#${courierLink}`);
    const session = await submitInvitation(page);
    const courier = { ...session, ...createApiClient(apiUrl, session.token) };
    await page.getByRole('switch').click();
    await expect(page.getByRole('switch')).toBeChecked();
    await clock.advanceTo('09:31');
    await clock.advanceTo('12:05');
    await page.reload();
    await deliverOrder(
      page,
      courier,
      (await courier.get('/courier/run')).items[0],
    );
    await page.close();
    await devApi.runJobs();
    await expect(
      customerPage.getByText(/^Delivered at 12:\d\d PM$/),
    ).toBeVisible();
    expect(await devApi.listCharges()).toMatchObject([{ amountCents: 1200 }]);
  });

  await test.step("the admin answers the customer's question", async () => {
    const answer = 'Yes, the container is microwave safe.';
    await openSupport(customerPage);
    await getButton(customerPage, 'New conversation').click();
    await sendSupportMessage(
      customerPage,
      'Can I reheat this in its container?',
    );
    await openInboxThread(adminPage, NEW_CUSTOMER.name);
    await sendSupportMessage(adminPage, answer);
    await expect(getMessage(customerPage, answer)).toBeVisible();
  });
});
