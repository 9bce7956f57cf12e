import { expect, test } from 'vitest';
import {
  collectStatuses,
  createTestMetro,
  expectError,
  expectSuccess,
  listMessages,
  NEW_YORK,
  runJobs,
  setUpTestServer,
  UNSERVED_ZIP,
} from './support';

const server = setUpTestServer();
const postEntry = (zip: string, email = 'ana@example.com') =>
  server.anonymous.post('/waitlist', { email, zip });

test('POST /waitlist sends one confirmation per email and ZIP', async () => {
  expect(
    await collectStatuses([
      postEntry(UNSERVED_ZIP),
      postEntry(`${UNSERVED_ZIP}-1234`, ' ANA@example.com '),
    ]),
  ).toEqual([200, 200]);
  await runJobs(server);
  await expectSuccess(postEntry('99501'));
  await runJobs(server);
  expect(
    await listMessages(server, {
      channel: 'mail',
      recipient: 'ana@example.com',
    }),
  ).toMatchObject([
    { text: expect.stringContaining('Bozeman, MT') },
    { text: expect.stringContaining('Anchorage, AK') },
  ]);
});

test('POST /waitlist rejects a served ZIP and a four-digit ZIP', async () => {
  await createTestMetro(server);
  await expectError(postEntry(NEW_YORK.zip), 'zip_already_served');
  await expectError(postEntry('2210'), 'invalid_input', { zip: 'invalid' });
});
