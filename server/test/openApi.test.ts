import { expect, test } from 'vitest';
import document from '../../docs/openapi.json' with { type: 'json' };
import { buildOpenApiDocument } from '../scripts/openApiDocument';

test('docs/openapi.json matches the routes and the contracts', async () => {
  expect(document, 'run "npm run generate:openapi --workspace server"').toEqual(
    await buildOpenApiDocument(),
  );
});

test('an operation has its roles, its multipart body and named response schemas', () => {
  const { security, requestBody, responses } =
    document.paths['/courier/orders/{id}/photo'].post;
  expect(security).toEqual([{ bearerToken: ['courier'] }]);
  expect(requestBody.content['multipart/form-data'].schema.required).toEqual([
    'photo',
  ]);
  expect(
    ['200', '4XX'].map(
      status => responses[status].content['application/json'].schema.$ref,
    ),
  ).toEqual([
    '#/components/schemas/CourierOrder',
    '#/components/schemas/ErrorResponse',
  ]);
});
