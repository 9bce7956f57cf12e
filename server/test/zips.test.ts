import { expect, test } from 'vitest';
import {
  createTestMetro,
  expectError,
  NEW_YORK,
  setUpTestServer,
  UNSERVED_ZIP,
} from './support';

const server = setUpTestServer();

test.each(['10001', ' 10001 ', '10001-1234', '100011234', '10001\u20131234'])(
  'GET /zips reads %j as the served ZIP 10001',
  async input => {
    await createTestMetro(server);
    const { body } = await server.anonymous.get(
      `/zips/${encodeURIComponent(input)}`,
    );
    expect(body).toMatchObject({
      zip: '10001',
      isServed: true,
      city: 'New York',
      state: 'NY',
      timezone: NEW_YORK.timezone,
    });
  },
);

test.each([UNSERVED_ZIP, '00000'])(
  'GET /zips reports %s as not served',
  async zip => {
    await createTestMetro(server);
    expect((await server.anonymous.get(`/zips/${zip}`)).body).toMatchObject({
      zip,
      isServed: false,
      deliveryHours: null,
    });
  },
);

test.each(['2210', '100011', 'abcde'])(
  'GET /zips returns a format error for %s',
  zip =>
    expectError(server.anonymous.get(`/zips/${zip}`), 'invalid_input', {
      zip: 'invalid',
    }),
);
