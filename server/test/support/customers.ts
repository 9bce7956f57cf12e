import type {
  AddressRequest,
  Order,
  PreferencesRequest,
  SignUpRequest,
} from '@noonplate/contracts';
import { range } from 'es-toolkit';
import pMap from 'p-map';
import { TEST_CARD_NUMBERS } from '../../../dev/client/testCards';
import { tokenizeCard } from '../../../dev/fakes/fakeCardTokens';
import { runTransaction } from '../../src/database/transaction';
import { insertAddress } from '../../src/modules/customers/addressRepository';
import { resolveAddress } from '../../src/modules/customers/resolveAddress';
import { savePreferences } from '../../src/modules/customers/savePreferences';
import { insertSchedule } from '../../src/modules/customers/scheduleRepository';
import { insertCard } from '../../src/modules/payments/cardRepository';
import { planOrders } from '../../src/modules/planning/planOrders';
import { insertWallet } from '../../src/modules/wallet/walletRepository';
import { createApiClient, expectSuccess } from './apiClient';
import { NEW_YORK, TEST_PASSWORD, TODAY } from './constants';
import type { TestServer } from './testServer';
import { generateEmail, insertTestUser, type TestUser } from './users';

interface TestCustomer extends TestUser {
  addressId: string;
}

interface CustomerOptions {
  preferences?: Partial<PreferencesRequest>;
  signUp?: Partial<SignUpRequest>;
  zip?: string;
  address?: Partial<AddressRequest>;
  /** Null saves no card. */
  cardNumber?: string | null;
  weekdays?: number[];
  /** Null stops the onboarding before the consent. */
  startDate?: string | null;
}

const DEFAULT_OPTIONS: Required<CustomerOptions> = {
  preferences: {},
  signUp: {},
  zip: NEW_YORK.zip,
  address: {},
  cardNumber: TEST_CARD_NUMBERS.approved,
  weekdays: range(1, 8),
  startDate: TODAY,
};

export function buildSignUpRequest(overrides: object = {}) {
  return {
    name: 'Test customer',
    email: generateEmail(),
    password: TEST_PASSWORD,
    zip: NEW_YORK.zip,
    ...overrides,
  };
}

export function buildPreferencesRequest(
  overrides: object = {},
): PreferencesRequest {
  return {
    diets: [],
    allergens: [],
    dislikes: [],
    mealsPerDay: 1,
    ...overrides,
  };
}

export function buildAddressRequest(overrides: object = {}): AddressRequest {
  return {
    label: 'home',
    street: '1 Main St',
    zip: NEW_YORK.zip,
    windowStart: '12:00',
    windowEnd: '13:00',
    ...overrides,
  };
}

export function createCardToken(
  number: string,
  expiry = { expMonth: 12, expYear: 2035 },
) {
  return tokenizeCard({ number, ...expiry });
}

/** Signs up through the API and completes no onboarding step. */
export async function signUpTestCustomer(
  server: TestServer,
  overrides: object = {},
): Promise<TestUser> {
  const { token, user } = await expectSuccess(
    server.anonymous.post('/auth/signup', buildSignUpRequest(overrides)),
  );
  return {
    id: user.id,
    email: user.email,
    ...createApiClient(server.app, token),
  };
}

/** Signs up and completes the onboarding through the API, which plans every date that has a menu. */
export async function createTestCustomer(
  server: TestServer,
  options: CustomerOptions = {},
): Promise<TestCustomer> {
  const { preferences, zip, address, cardNumber, weekdays, startDate } = {
    ...DEFAULT_OPTIONS,
    ...options,
  };
  const user = await signUpTestCustomer(server, { zip, ...options.signUp });
  await expectSuccess(
    user.put('/preferences', buildPreferencesRequest(preferences)),
  );
  const addressId = await addTestAddress(user, { zip, ...address });
  if (cardNumber)
    await expectSuccess(
      user.post('/payment-methods', {
        providerToken: createCardToken(cardNumber),
      }),
    );
  if (startDate)
    await expectSuccess(
      user.post('/schedule', {
        startDate,
        days: weekdays.map(weekday => ({ weekday, addressId })),
      }),
    );
  return { ...user, addressId };
}

/** The bulk variant: hashes no password, mails no terms, and plans only `startDate`. */
export async function createTestCustomers(
  server: TestServer,
  customerCount: number,
  options: CustomerOptions = {},
): Promise<TestCustomer[]> {
  const { preferences, zip, address, cardNumber, weekdays, startDate } = {
    ...DEFAULT_OPTIONS,
    ...options,
  };
  const { context, database, clock } = server;
  const providerToken = cardNumber && createCardToken(cardNumber);
  const card =
    providerToken && (await context.paymentGateway.getCard(providerToken));
  const customers = await pMap(
    range(customerCount),
    async index => {
      const { metroId, content } = await resolveAddress(
        database,
        buildAddressRequest({
          zip,
          street: `${index + 1} Main St`,
          ...address,
        }),
      );
      const user = await insertTestUser(server, 'customer', {
        timezone: content.timezone,
      });
      const userId = user.id;
      await insertWallet(database, userId);
      await savePreferences(
        database,
        userId,
        buildPreferencesRequest(preferences),
      );
      const { id: addressId } = await insertAddress(
        database,
        { userId, metroId, isDefault: true },
        content,
      );
      if (card)
        await insertCard(database, {
          ...card,
          userId,
          providerToken,
          isDefault: true,
        });
      if (startDate)
        await insertSchedule(database, {
          userId,
          startDate,
          consentedAt: clock.now(),
          days: weekdays.map(weekday => ({ weekday, addressId })),
        });
      return { ...user, addressId };
    },
    { concurrency: 12 },
  );
  if (startDate)
    await runTransaction(database, transaction =>
      planOrders(
        transaction,
        customers.map(({ id }) => id),
        startDate,
        startDate,
        clock.now(),
      ),
    );
  return customers;
}

/** Returns the id of the new address. */
export async function addTestAddress(
  customer: TestUser,
  overrides: Partial<AddressRequest> = {},
): Promise<string> {
  return (
    await expectSuccess(
      customer.post('/addresses', buildAddressRequest(overrides)),
    )
  ).id;
}

export async function getTodayOrder(customer: TestUser): Promise<Order> {
  return (await expectSuccess(customer.get('/today'))).order;
}

/** Returns the orders from tomorrow on; an unplanned date is null. */
export async function listWeekOrders(customer: TestUser): Promise<Order[]> {
  const { days } = await expectSuccess(customer.get('/week'));
  return days.map((day: { order: Order }) => day.order);
}

export function getOrder(customer: TestUser, orderId: string): Promise<Order> {
  return expectSuccess(customer.get(`/orders/${orderId}`));
}
