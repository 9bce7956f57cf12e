import { expect, test } from 'vitest';
import { mentionsAllergicReaction } from '../src/modules/support/automaticReply';
import { updateUser } from '../src/modules/users/userRepository';
import {
  advanceClock,
  createTestKitchen,
  createTestStaff,
  expectSuccess,
  insertTestUser,
  listMessages,
  runJobs,
  setUpTestServer,
} from './support';

const server = setUpTestServer();

test('active admins are notified each time an urgent thread starts waiting', async () => {
  await createTestKitchen(server);
  const customer = await insertTestUser(server, 'customer');
  const admin = await createTestStaff(server, 'admin');
  const deactivatedAdmin = await createTestStaff(server, 'admin');
  await updateUser(server.database, deactivatedAdmin.id, {
    deactivatedAt: server.clock.now(),
  });
  const { id } = await expectSuccess(
    customer.post('/support/threads', { text: 'What is in the sauce?' }),
  );
  const url = `/support/threads/${id}/messages`;
  async function listRecipientIds() {
    await runJobs(server);
    return (
      await listMessages(server, { kind: 'support_urgent', channel: 'push' })
    ).map(message => message.userId);
  }
  expect(await listRecipientIds()).toEqual([]);

  for (const text of ['I have hives', 'The hives are spreading'])
    await expectSuccess(customer.post(url, { text }));
  expect(await listRecipientIds()).toEqual([admin.id]);
  expect(
    await listMessages(server, { kind: 'support_urgent', channel: 'mail' }),
  ).toHaveLength(1);

  await expectSuccess(admin.post(`/admin${url}`, { text: 'Are you safe?' }));
  await expectSuccess(customer.post(url, { text: 'No' }));
  expect(await listRecipientIds()).toEqual([admin.id, admin.id]);
});

test('the overview counts the waiting threads by urgency', async () => {
  const { metro } = await createTestKitchen(server);
  const customer = await insertTestUser(server, 'customer');
  const admin = await createTestStaff(server, 'admin');
  const threads = [];
  for (const text of ['Hello', 'Where is it?', 'It was cold', 'I have hives'])
    threads.push(
      await expectSuccess(customer.post('/support/threads', { text })),
    );
  await expectSuccess(
    admin.post(`/admin/support/threads/${threads[0].id}/messages`, {
      text: 'Hello',
    }),
  );
  expect(
    (await expectSuccess(admin.get(`/admin/metros/${metro.id}/overview`)))
      .attention,
  ).toMatchObject({ urgentThreadCount: 1, nonUrgentThreadCount: 2 });
});

test('a reaction reported a week later in the same thread gets the emergency advice again', async () => {
  const customer = await insertTestUser(server, 'customer');
  const request = { text: 'I have hives' };
  const { id } = await expectSuccess(
    customer.post('/support/threads', request),
  );
  advanceClock(server, { days: 7 });
  const { messages } = await expectSuccess(
    customer.post(`/support/threads/${id}/messages`, request),
  );
  expect(messages.at(-1).text).toContain('call 911');
});

test('mentionsAllergicReaction matches symptoms and ignores similar words', () => {
  for (const text of [
    'Having difficulty breathing',
    "I'm short of breath",
    'I can not breathe',
    'My son has swollen lips',
  ])
    expect(mentionsAllergicReaction(text), text).toBe(true);
  for (const text of ['No chives please', 'Short of bread again'])
    expect(mentionsAllergicReaction(text), text).toBe(false);
});
