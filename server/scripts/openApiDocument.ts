import { STATUS_CODES } from 'node:http';
import swagger from '@fastify/swagger';
import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import * as contracts from '@noonplate/contracts';
import { camelCase, groupBy, isPlainObject, mapValues } from 'es-toolkit';
import Fastify, { type FastifySchema, type RouteOptions } from 'fastify';
import Type from 'typebox';
import manifest from '../package.json' with { type: 'json' };
import type { AppContext } from '../src/context';
import { registerRoutes } from '../src/routes';

const PhotoUpload = Type.Object({
  photo: Type.String({
    format: 'binary',
    description: `An image of at most ${contracts.LIMITS.photoBytes} bytes.`,
  }),
});

const NAMED_SCHEMAS = Object.entries<unknown>(contracts).filter(
  ([, value]) => Type.IsObject(value) || Type.IsEnum(value),
);
const SCHEMAS_BY_JSON = groupBy(NAMED_SCHEMAS, ([, schema]) =>
  JSON.stringify(schema),
);

/** TypeBox modifiers copy a schema, so a copy is matched by content when that is unambiguous. */
function findSchemaName(schema: object): string | undefined {
  const candidates = SCHEMAS_BY_JSON[JSON.stringify(schema)] ?? [];
  return candidates.find(
    ([, candidate]) => candidate === schema || candidates.length === 1,
  )?.[0];
}

/** Sets the `title` of each schema that the contracts export to its export name. */
function addTitles(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(addTitles);
  if (!isPlainObject(value)) return value;
  if (Array.isArray(value.type) && value.type[0] === 'object')
    return {
      anyOf: [addTitles({ ...value, type: 'object' }), { type: 'null' }],
    };
  const title = findSchemaName(value);
  return { ...mapValues(value, addTitles), ...(title && { title }) };
}

function describeRoute({
  method,
  url,
  config = {},
  schema = {},
}: RouteOptions): FastifySchema {
  const { roles = 'public', hasPhotoUpload, responseMediaType } = config;
  const successResponses = responseMediaType
    ? {
        200: {
          description: 'OK',
          content: {
            [responseMediaType]: { schema: Type.String({ format: 'binary' }) },
          },
        },
      }
    : mapValues(schema.response as Record<string, object>, (body, status) => ({
        ...(addTitles(body) as object),
        'x-response-description': STATUS_CODES[status],
      }));
  const describeError = (description: string): object => ({
    ...Type.Object({
      ...contracts.ErrorResponse.properties,
      code: Type.String({ enum: Object.keys(contracts.ERROR_STATUS_BY_CODE) }),
    }),
    title: 'ErrorResponse',
    'x-response-description': description,
  });
  return {
    ...schema,
    operationId: camelCase(`${String(method)} ${url.replaceAll(':', 'by ')}`),
    tags: url.split('/').slice(1, 2),
    description:
      roles === 'public' ? 'Needs no token.' : `Roles: ${roles.join(', ')}.`,
    security: roles === 'public' ? [] : [{ bearerToken: roles }],
    body: addTitles(schema.body),
    ...(hasPhotoUpload && {
      consumes: ['multipart/form-data'],
      body: PhotoUpload,
    }),
    response: {
      ...successResponses,
      '4xx': describeError('Refused; `code` names the cause.'),
      '5xx': describeError('`internal_error` or `service_unavailable`.'),
    },
  };
}

export async function buildOpenApiDocument(): Promise<object> {
  const app = Fastify().withTypeProvider<TypeBoxTypeProvider>();
  // This app serves no request, so it needs neither validators nor dependencies.
  app.setValidatorCompiler(() => () => true);
  const components = {
    securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
  } as const;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Noonplate API',
        version: manifest.version,
        description: 'api.md lists the conventions, error codes and limits.',
      },
      components,
    },
    // OpenAPI has no optional path parameter.
    transform: ({ route, url }) => ({
      url: url.replace('?', ''),
      schema: describeRoute(route),
    }),
  });
  registerRoutes(app, {} as AppContext);
  await app.ready();
  const document = app.swagger();
  await app.close();

  const schemas: Record<string, object> = {};
  const paths: unknown = JSON.parse(
    JSON.stringify(document.paths),
    (_, value: unknown) => {
      if (!isPlainObject(value) || typeof value.title !== 'string')
        return value;
      schemas[value.title] = value;
      return { $ref: `#/components/schemas/${value.title}` };
    },
  );
  return { ...document, paths, components: { ...components, schemas } };
}
