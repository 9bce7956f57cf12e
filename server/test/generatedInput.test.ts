import { inspect } from 'node:util';
import { ERROR_STATUS_BY_CODE, ErrorResponse } from '@noonplate/contracts';
import { Ajv } from 'ajv';
import { expect, test } from 'vitest';
import {
  type ApiResponse,
  createTestImage,
  listRegisteredRoutes,
  readAllTables,
  setUpTestServer,
} from './support';
import { createRouteExamples } from './support/generatedInput/routeExamples';
import {
  buildRequest,
  generateInputs,
} from './support/generatedInput/routeRequests';
import { createTableSnapshot } from './support/generatedInput/tableSnapshot';

const server = setUpTestServer();

// These handlers refuse every input: the data has no dishless skip, dish photo or unpaid refund.
const ROUTES_WITHOUT_SUCCESS = [
  'DELETE /days/:date/skip',
  'GET /photos/dishes/:fileName',
  'POST /admin/manual-refunds/payouts',
];

const isErrorResponse = new Ajv().compile({
  ...ErrorResponse,
  additionalProperties: false,
});

function isDeclaredClientError({ status, body }: ApiResponse) {
  return (
    status < 500 &&
    isErrorResponse(body) &&
    ERROR_STATUS_BY_CODE[body.code] === status
  );
}

function formatValue(value: unknown) {
  return inspect(value, {
    depth: 4,
    maxStringLength: 80,
    maxArrayLength: 3,
    breakLength: Infinity,
    compact: true,
  });
}

test('no input generated from the schema of a route causes a 500, an undeclared error or a partial write', async () => {
  const getRouteExamples = await createRouteExamples(server);
  const routes = await listRegisteredRoutes(server);
  const tableNames = Object.keys(await readAllTables(server));
  const photo = await createTestImage().jpeg().toBuffer();
  const routesWithoutSuccess = new Set(routes.map(({ name }) => name));
  const violations: string[] = [];

  await server.database.connection().execute(async connection => {
    const snapshot = await createTableSnapshot(connection, tableNames);

    /** Restores the initial data. Returns the tables that differed in more than an attempt counter. */
    async function revertWrites() {
      let changedTables = await snapshot.listChangedTables();
      if (changedTables.includes('verification_codes')) {
        await connection
          .updateTable('verificationCodes')
          .set({ failureCount: 0 })
          .execute();
        changedTables = await snapshot.listChangedTables();
      }
      await snapshot.restoreTables(changedTables);
      return changedTables.filter(name => name !== 'rate_limits');
    }

    for (const route of routes) {
      const { client, examples } = getRouteExamples(route);
      const { validInputs, invalidInputs } = generateInputs(route, examples);
      const sendInput = input => client.send(buildRequest(route, input, photo));
      const addViolation = details =>
        violations.push(`${route.name} ${formatValue(details)}`);

      for (const input of validInputs) {
        const { status, body } = await sendInput(input);
        const changedTables = await revertWrites();
        if (status < 300) routesWithoutSuccess.delete(route.name);
        else if (
          !isDeclaredClientError({ status, body }) ||
          changedTables.length > 0
        )
          addViolation({ input, status, body, changedTables });
      }

      // None of these may write, so they share one comparison of the tables.
      await Promise.all(
        invalidInputs.map(async input => {
          const { status, body } = await sendInput(input);
          if (!isDeclaredClientError({ status, body }))
            addViolation({ input, status, body });
        }),
      );
      const changedTables = await revertWrites();
      if (changedTables.length > 0) addViolation({ changedTables });
    }
  });

  expect(violations).toEqual([]);
  expect(routes.length).toBeGreaterThan(100);
  expect([...routesWithoutSuccess].sort()).toEqual(ROUTES_WITHOUT_SUCCESS);
});
