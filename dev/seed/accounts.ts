import type { Role } from '@noonplate/contracts';
import type { Database } from '@noonplate/server/database/connection';
import { FULFILLMENT_STATES } from '@noonplate/server/modules/orders/orderStates';
import { groupBy, kebabCase, mapValues } from 'es-toolkit';
import { SEED_CUSTOMERS } from './data/customers';
import { SEED_METROS } from './data/metros';

interface SeedAccount {
  role: Role;
  metro: string | null;
  name: string;
  email: string;
}

export const SEED_PASSWORD = 'noonplate-dev-password';
export const MAIN_METRO_NAME = 'New York';

export const SEED_STAFF: SeedAccount[] = [
  {
    role: 'chef',
    metro: MAIN_METRO_NAME,
    name: 'Lucia Ferrante',
    email: 'chef@example.com',
  },
  {
    role: 'courier',
    metro: MAIN_METRO_NAME,
    name: 'Devon Clarke',
    email: 'courier@example.com',
  },
  {
    role: 'courier',
    metro: MAIN_METRO_NAME,
    name: 'Mina Okafor',
    email: 'courier2@example.com',
  },
  {
    role: 'courier',
    metro: MAIN_METRO_NAME,
    name: 'Tomás Rivera',
    email: 'courier3@example.com',
  },
  {
    role: 'admin',
    metro: null,
    name: 'Robin Castellano',
    email: 'admin@example.com',
  },
  ...SEED_METROS.filter(({ name }) => name !== MAIN_METRO_NAME).flatMap(
    ({ name }): SeedAccount[] => [
      {
        role: 'chef',
        metro: name,
        name: `${name} Chef`,
        email: `chef.${kebabCase(name)}@example.com`,
      },
      {
        role: 'courier',
        metro: name,
        name: `${name} Courier`,
        email: `courier.${kebabCase(name)}@example.com`,
      },
    ],
  ),
];

/** Describes the pending stops of the main customer and of unseeded customers, keyed by courier email. */
async function getCourierNotes(
  database: Database,
): Promise<Partial<Record<string, string>>> {
  const stops = await database
    .selectFrom('deliveries')
    .innerJoin('orders', 'orders.id', 'deliveries.orderId')
    .innerJoin('users as customer', 'customer.id', 'orders.userId')
    .innerJoin('users as courier', 'courier.id', 'deliveries.courierId')
    .select([
      'courier.email as courierEmail',
      'customer.name as customerName',
      'deliveries.stopNumber',
    ])
    .where('orders.state', 'in', FULFILLMENT_STATES)
    .where(
      'customer.email',
      'not in',
      SEED_CUSTOMERS.slice(1).map(customer => customer.email),
    )
    .orderBy('deliveries.stopNumber')
    .execute();
  return mapValues(
    groupBy(stops, stop => stop.courierEmail),
    courierStops =>
      `Delivers to ${courierStops.map(stop => `${stop.customerName} (stop ${stop.stopNumber})`).join(', ')}`,
  );
}

/** Lists the test logins that exist in the database. */
export async function listSeedAccounts(
  database: Database,
): Promise<(SeedAccount & { password: string; note: string | null })[]> {
  const accounts = [
    ...SEED_CUSTOMERS.map(({ name, email }): SeedAccount => ({
      role: 'customer',
      metro: MAIN_METRO_NAME,
      name,
      email,
    })),
    ...SEED_STAFF,
  ];
  const users = await database
    .selectFrom('users')
    .select('email')
    .where(
      'email',
      'in',
      accounts.map(account => account.email),
    )
    .where('deletedAt', 'is', null)
    .execute();
  const courierNotes = await getCourierNotes(database);
  return accounts
    .map((account, index) => ({
      ...account,
      password: SEED_PASSWORD,
      note:
        index === 0
          ? 'A month of history, coins and cash'
          : (courierNotes[account.email] ?? null),
    }))
    .filter(account => users.some(user => user.email === account.email));
}
