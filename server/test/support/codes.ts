import { expectSuccess } from './apiClient';
import { runJobs } from './clock';
import { NEW_YORK } from './constants';
import { listMessages } from './messages';
import type { TestServer } from './testServer';
import { generateEmail } from './users';

export const TEST_PHONE = '+12125550142';

/** Sends the queued messages and returns the last code among them. */
export async function readLatestCode(server: TestServer) {
  await runJobs(server);
  return (await listMessages(server))
    .findLast(({ kind }) => kind.endsWith('_code'))
    .text.match(/^\d{6}\b/)[0];
}

export async function requestPhoneCode(server: TestServer, phone = TEST_PHONE) {
  await expectSuccess(server.anonymous.post('/auth/phone-codes', { phone }));
  return readLatestCode(server);
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export function postPhoneSignUp(
  server: TestServer,
  code: string,
  overrides = {},
) {
  return server.anonymous.post('/auth/phone-signup', {
    name: 'Ana Lima',
    email: generateEmail(),
    zip: NEW_YORK.zip,
    phone: TEST_PHONE,
    code,
    ...overrides,
  });
}
