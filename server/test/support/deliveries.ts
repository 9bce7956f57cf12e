import sharp from 'sharp';
import { type ApiClient, expectSuccess } from './apiClient';
import { runJobsAt } from './clock';
import { createTestCustomer, getTodayOrder } from './customers';
import { createTestKitchen } from './kitchens';
import type { TestServer } from './testServer';

export function createTestImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'coral' } });
}

/** Uploads `content`, by default a small JPEG. */
export async function uploadProofPhoto(
  courier: ApiClient,
  orderId: string,
  content?: Buffer,
) {
  const form = new FormData();
  form.set(
    'photo',
    new File(
      [content ?? (await createTestImage().jpeg().toBuffer())],
      'proof.jpg',
      { type: 'image/jpeg' },
    ),
  );
  return courier.post(`/courier/orders/${orderId}/photo`, form);
}

export function startTestDelivery(courier: ApiClient, orderId: string) {
  return expectSuccess(courier.post(`/courier/orders/${orderId}/start`));
}

/** Starts the order, uploads a photo and marks it delivered. */
export async function deliverTestOrder(courier: ApiClient, orderId: string) {
  await startTestDelivery(courier, orderId);
  await expectSuccess(uploadProofPhoto(courier, orderId));
  return expectSuccess(courier.post(`/courier/orders/${orderId}/deliver`));
}

/** Returns `[stopNumber, userId]` for each order of the courier's run. */
export async function listRunStops(courier: ApiClient) {
  const { items } = await expectSuccess(courier.get('/courier/run'));
  return items.map(order => [order.stopNumber, order.userId]);
}

export function listDeliveries({ database }: TestServer) {
  return database
    .selectFrom('deliveries')
    .selectAll()
    .orderBy('plannedAt')
    .orderBy('orderId')
    .execute();
}

/** Returns the recipient of each `run_updated` notification. */
export async function listNotifiedCourierIds({ database }: TestServer) {
  const rows = await database
    .selectFrom('notifications')
    .select('userId')
    .where('kind', '=', 'run_updated')
    .execute();
  return rows.map(row => row.userId);
}

/** Creates a kitchen and a customer whose $12 order is paid by card and assigned. Leaves the clock at 09:30. */
export async function createDispatchedOrder(server: TestServer) {
  const kitchen = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await runJobsAt(server, '09:30');
  return { ...kitchen, customer, order: await getTodayOrder(customer) };
}
