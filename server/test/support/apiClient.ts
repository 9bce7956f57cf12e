import {
  ERROR_STATUS_BY_CODE,
  type ErrorCode,
  type FieldErrorCode,
} from '@noonplate/contracts';
import type { InjectOptions } from 'fastify';
import { expect } from 'vitest';
import type { App } from '../../src/http/types';

export type ApiClient = ReturnType<typeof createApiClient>;
export type ApiResponse = Awaited<ReturnType<ApiClient['send']>>;

export function createApiClient(app: App, token?: string) {
  async function send(options: InjectOptions) {
    const response = await app.inject({
      ...options,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...options.headers,
      },
    });
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }
  const bindMethod =
    (method: InjectOptions['method']) => (url: string, payload?: object) =>
      send({ method, url, payload });
  return {
    send,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

/** Asserts a 2xx status and returns the body. */
export async function expectSuccess(request: Promise<ApiResponse>) {
  const { status, body } = await request;
  expect(status, `${body.code}: ${body.message}`).toBeLessThan(300);
  return body;
}

/** Asserts the error `code`, its status and, when given, exactly these `fields`. */
export async function expectError(
  request: Promise<ApiResponse>,
  code: ErrorCode,
  fields?: Record<string, FieldErrorCode>,
) {
  const { status, body } = await request;
  expect({ status, body }).toMatchObject({
    status: ERROR_STATUS_BY_CODE[code],
    body: { code, message: expect.any(String) },
  });
  if (fields) expect(body.fields).toEqual(fields);
}

/** Awaits concurrent requests and returns their statuses in ascending order. */
export async function collectStatuses(requests: Promise<ApiResponse>[]) {
  return (await Promise.all(requests)).map(({ status }) => status).sort();
}
