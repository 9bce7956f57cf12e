import { openAsBlob } from 'node:fs';
import type { CourierOrder } from '@noonplate/contracts';
import type { DevApi } from '../../dev/client/devApi';
import type { TestSession } from '../support';
import { createApiClient } from '../support/apiClient';

/** Accepts the invitation in `link` through the API. */
export async function acceptInvitation(
  apiUrl: string,
  link: string,
): Promise<TestSession> {
  const password = 'e2e-invited-password';
  const session = await createApiClient(apiUrl).post('/auth/invitation', {
    invitationCode: link.split('/').at(-1),
    newPassword: password,
  });
  return { ...session, ...createApiClient(apiUrl, session.token), password };
}

export async function addPhone(
  devApi: DevApi,
  user: TestSession,
  phone: string,
) {
  await user.post('/auth/phone-codes', { phone });
  await devApi.runJobs();
  await user.put('/me/phone', {
    password: user.password,
    phone,
    phoneCode: (await devApi.listMessages())
      .findLast(({ recipient }) => recipient === phone)
      .text.slice(0, 6),
  });
}

/** Delivers every order of the couriers' runs through the API. Returns the orders. */
export async function deliverRuns(
  couriers: TestSession[],
): Promise<CourierOrder[]> {
  const photoForm = new FormData();
  photoForm.set(
    'photo',
    await openAsBlob(
      `${import.meta.dirname}/../../dev/seed/pictures/proof-photo.jpg`,
    ),
  );
  const runs = await Promise.all(
    couriers.map(async courier => {
      const { items } = await courier.get('/courier/run');
      for (const { id } of items) {
        await courier.post(`/courier/orders/${id}/start`);
        await courier.post(`/courier/orders/${id}/photo`, photoForm);
        await courier.post(`/courier/orders/${id}/deliver`);
      }
      return items;
    }),
  );
  return runs.flat();
}
