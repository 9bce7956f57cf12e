import { expect, test } from 'vitest';
import {
  createTestCustomer,
  createTestKitchen,
  creditTestWallet,
  getTodayOrder,
  listMessages,
  runJobsAt,
  setGatewayFailureMode,
  setUpTestServer,
  TODAY,
} from './support';

const server = setUpTestServer();

const listReceipts = () => listMessages(server, { kind: 'receipt' });

test.each([
  [
    { coins: 300, cashCents: 500 },
    [
      'Paid with coins: $3.00',
      'Paid from wallet: $5.00',
      'Paid by card: $16.00',
    ],
  ],
  [{ cashCents: 5000 }, ['Paid from wallet: $24.00']],
])(
  'an order paid with balances %j gets one receipt with its parts',
  async (credit, expectedParts) => {
    await createTestKitchen(server, { dates: [TODAY] });
    const customer = await createTestCustomer(server, {
      preferences: { mealsPerDay: 2 },
    });
    await creditTestWallet(server, customer, credit);
    await runJobsAt(server, '09:30');
    await runJobsAt(server, '09:40');

    const { id, code } = await getTodayOrder(customer);
    const receipts = await listReceipts();
    expect(receipts).toMatchObject([
      { recipient: customer.email, orderId: id },
    ]);
    const [{ text, html }] = receipts;
    const expectedLines = [
      '2 × Rice bowl: $24.00',
      'Total: $24.00',
      ...expectedParts,
    ];
    expect(text.split('\n\n')[1].split('\n')).toEqual(expectedLines);
    for (const cell of expectedLines.flatMap(line => line.split(': ')))
      expect(html).toContain(`>${cell}</td>`);
    for (const body of [text, html]) {
      expect(body).toContain(`Order ${code} for Monday, March 8, 2027`);
      expect(body).not.toMatch(/Test customer|Main St/);
    }
  },
);

test('a pending payment gets its receipt only once it succeeds', async () => {
  await createTestKitchen(server, { dates: [TODAY] });
  await createTestCustomer(server);
  await setGatewayFailureMode(server, 'timeout_after_charge');
  await runJobsAt(server, '09:30');
  expect(await listReceipts()).toEqual([]);

  await setGatewayFailureMode(server, 'none');
  await runJobsAt(server, '09:31');
  expect(await listReceipts()).toHaveLength(1);
});

test('markup in a dish name is escaped in the HTML part only', async () => {
  const name = 'Mac & <b>{{title}}</b>';
  await createTestKitchen(server, { dates: [TODAY], dishes: [{ name }] });
  await createTestCustomer(server);
  await runJobsAt(server, '09:30');

  const [{ text, html }] = await listReceipts();
  expect(text).toContain(name);
  expect(html).toContain('Mac &amp; &lt;b&gt;{{title}}&lt;/b&gt;');
});
