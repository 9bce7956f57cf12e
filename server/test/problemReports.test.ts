import { expect, test } from 'vitest';
import {
  createTestCustomer,
  createTestKitchen,
  createTestMetro,
  createTestStaff,
  deliverTestOrder,
  expectError,
  expectSuccess,
  getTodayOrder,
  LOS_ANGELES,
  runJobsAt,
  setLocalTime,
  setUpTestServer,
} from './support';

const server = setUpTestServer();

async function createScenario() {
  const { metro, courier } = await createTestKitchen(server);
  const customers = [
    await createTestCustomer(server),
    await createTestCustomer(server),
  ];
  await runJobsAt(server, '09:30');
  const [order, otherOrder] = await Promise.all(customers.map(getTodayOrder));
  const admin = await createTestStaff(server, 'admin');
  const otherMetro = await createTestMetro(server, LOS_ANGELES);
  return {
    metro,
    courier,
    order,
    otherOrder,
    admin,
    reportProblem: (problem, reporter = courier) =>
      expectSuccess(
        reporter.post(`/courier/orders/${order.id}/report`, { problem }),
      ),
    sendReply: reply =>
      admin.post(`/admin/orders/${order.id}/reply`, { reply }),
    getDetail: () => expectSuccess(admin.get(`/admin/orders/${order.id}`)),
    listOpenReports: async () =>
      (
        await expectSuccess(
          admin.get(`/admin/metros/${otherMetro.id}/overview`),
        )
      ).attention.openReports,
  };
}

test("a report appears in its order and in another metro's overview", async () => {
  const { order, reportProblem, getDetail, listOpenReports } =
    await createScenario();
  setLocalTime(server, '12:05');
  await reportProblem('access_denied');
  const expectedReport = {
    courierName: 'Test courier',
    problem: 'access_denied',
  };
  expect(await getDetail()).toMatchObject({
    canReply: true,
    reports: [{ ...expectedReport, localTime: '12:05', reply: null }],
  });
  expect(await listOpenReports()).toMatchObject([
    { ...expectedReport, orderId: order.id, orderCode: order.code },
  ]);
});

test('a reply answers the open reports, and only a changed reply notifies the courier again', async () => {
  const {
    order,
    courier,
    reportProblem,
    sendReply,
    getDetail,
    listOpenReports,
  } = await createScenario();
  await reportProblem('running_late');
  await reportProblem('access_denied');
  for (const reply of ['wait', 'wait', 'return_later'])
    await expectSuccess(sendReply(reply));

  expect(await listOpenReports()).toEqual([]);
  expect((await getDetail()).reports).toMatchObject([
    { reply: 'wait' },
    { reply: 'return_later' },
  ]);
  const { items } = await expectSuccess(courier.get('/notifications'));
  expect(items.filter(({ kind }) => kind === 'delivery_problem')).toMatchObject(
    [
      { orderId: order.id, text: 'Go to your next stop, and come back later.' },
      { orderId: order.id, text: "Wait there. We're contacting the customer." },
    ],
  );
});

test('a reply is refused without a report, and after the delivery', async () => {
  const { order, courier, reportProblem, sendReply, listOpenReports } =
    await createScenario();
  await expectError(sendReply('wait'), 'invalid_state');
  await reportProblem('access_denied');
  await deliverTestOrder(courier, order.id);
  await expectError(sendReply('wait'), 'invalid_state');
  expect(await listOpenReports()).toEqual([]);
});

test('reassignment closes a report, which stays in the order', async () => {
  const {
    admin,
    metro,
    order,
    reportProblem,
    sendReply,
    getDetail,
    listOpenReports,
  } = await createScenario();
  await reportProblem('cannot_continue');
  const { id: courierId } = await createTestStaff(server, 'courier', metro);
  await expectSuccess(
    admin.post(`/admin/orders/${order.id}/reassign`, { courierId }),
  );
  await expectError(sendReply('wait'), 'invalid_state');
  expect(await listOpenReports()).toEqual([]);
  expect(await getDetail()).toMatchObject({
    canReply: false,
    reports: [{ problem: 'cannot_continue' }],
  });
});

test('a cannot_continue report stays open after its order ends, until the run ends', async () => {
  const {
    courier,
    order,
    otherOrder,
    reportProblem,
    getDetail,
    listOpenReports,
  } = await createScenario();
  await reportProblem('running_late');
  await reportProblem('cannot_continue');

  await deliverTestOrder(courier, order.id);
  expect(await listOpenReports()).toMatchObject([
    { problem: 'cannot_continue' },
  ]);
  expect((await getDetail()).canReply).toBe(true);

  await deliverTestOrder(courier, otherOrder.id);
  expect(await listOpenReports()).toEqual([]);
  expect((await getDetail()).canReply).toBe(false);
});

test("a reply answers only the reports of the order's current courier", async () => {
  const { admin, metro, courier, order, reportProblem, sendReply, getDetail } =
    await createScenario();
  const otherCourier = await createTestStaff(server, 'courier', metro);
  const reassignOrder = courierId =>
    expectSuccess(
      admin.post(`/admin/orders/${order.id}/reassign`, { courierId }),
    );
  await reportProblem('access_denied');
  await reassignOrder(otherCourier.id);
  await reportProblem('meal_missing', otherCourier);
  await reassignOrder(courier.id);

  await expectSuccess(sendReply('wait'));

  expect((await getDetail()).reports).toMatchObject([
    { reply: 'wait' },
    { reply: null },
  ]);
});
