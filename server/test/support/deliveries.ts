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

/** Creates a kitchen and a customer whose $12 order is paid by card and assigned. Leaves the clock at 09:30. */
export async function createDispatchedOrder(server: TestServer) {
  const kitchen = await createTestKitchen(server);
  const customer = await createTestCustomer(server);
  await runJobsAt(server, '09:30');
  return { ...kitchen, customer, order: await getTodayOrder(customer) };
}
