import type {
  AddressRequest,
  PreferencesRequest,
  Session,
  SignUpRequest,
} from '@noonplate/contracts';
import type { Role } from '@noonplate/contracts/constants';
import type { DevApi } from '../../dev/client/devApi';
import { TEST_CARD_NUMBERS } from '../../dev/client/testCards';
import { type ApiClient, createApiClient } from './apiClient';

/** A session, and an API client that sends its token. */
export type TestSession = Session & ApiClient & { password: string };

interface CustomerOptions extends Partial<SignUpRequest> {
  preferences?: Partial<PreferencesRequest>;
  address?: Partial<AddressRequest>;
  cardNumber?: string;
}

export function createTestAccounts(apiUrl: string, devApi: DevApi) {
  let customerCount = 0;

  async function createSession(
    path: string,
    body: { password: string } & Partial<SignUpRequest>,
  ): Promise<TestSession> {
    const session: Session = await createApiClient(apiUrl).post(path, body);
    return {
      ...session,
      ...createApiClient(apiUrl, session.token),
      password: body.password,
    };
  }

  /** Signs in to the seeded account at `index` among those of `role` in New York. */
  async function signInAs(role: Role, index = 0) {
    const account = (await devApi.listAccounts()).filter(
      candidate =>
        candidate.role === role && [null, 'New York'].includes(candidate.metro),
    )[index];
    if (!account) {
      throw new Error(
        `The seed has no account with role ${role} at index ${index}`,
      );
    }
    return createSession('/auth/signin', {
      email: account.email,
      password: account.password,
    });
  }

  /** Signs in as the courier with id `courierId`, such as an order's. */
  async function signInAsCourier(courierId: string) {
    for (let index = 0; ; index++) {
      const courier = await signInAs('courier', index);
      if (courier.user.id === courierId) {
        return courier;
      }
    }
  }

  /** Creates a customer who has not started onboarding. */
  function signUp(overrides: Partial<SignUpRequest> = {}) {
    customerCount++;
    return createSession('/auth/signup', {
      name: 'Casey Morgan',
      email: `e2e-customer-${customerCount}@example.com`,
      password: 'e2e-test-password',
      zip: '10001',
      ...overrides,
    });
  }

  /** Creates an onboarded customer with a delivery on all 7 weekdays from the earliest start date. */
  async function createCustomer({
    preferences,
    address,
    cardNumber = TEST_CARD_NUMBERS.approved,
    ...signUpFields
  }: CustomerOptions = {}): Promise<TestSession> {
    const customer = await signUp(signUpFields);
    await customer.put('/preferences', {
      diets: [],
      allergens: [],
      dislikes: [],
      mealsPerDay: 1,
      ...preferences,
    });
    const { id: addressId } = await customer.post('/addresses', {
      label: 'office',
      street: '12 W 31st St',
      zip: customer.user.zip,
      windowStart: '12:00',
      windowEnd: '13:00',
      ...address,
    });
    await customer.post('/payment-methods', {
      providerToken: await devApi.tokenizeCard({
        number: cardNumber,
        expMonth: 12,
        expYear: 2035,
        cvc: '123',
      }),
    });
    const { startDates } = await customer.get('/schedule/terms');
    await customer.post('/schedule', {
      days: [1, 2, 3, 4, 5, 6, 7].map(weekday => ({ weekday, addressId })),
      startDate: startDates[0],
    });
    return { ...customer, user: await customer.get('/me') };
  }

  return { signInAs, signInAsCourier, signUp, createCustomer };
}

export type TestAccounts = ReturnType<typeof createTestAccounts>;
