import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import { isUndefined, mapValues, omitBy, partition } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';
import fc from 'fast-check';
import type { RegisteredRoute } from '../routes';
import {
  buildExample,
  createArbitrary,
  type Examples,
  listFields,
  listUnusualValues,
  type Schema,
} from './schemaValues';

const MAX_RANDOM_INPUT_COUNT = 8;

const bodyValidator = addFormats(new Ajv({ strict: false }));
const textValidator = addFormats(new Ajv({ strict: false, coerceTypes: true }));

/** Returns one schema of the whole input for each branch of a conditional body. */
function listInputSchemas({ schema = {} }: RegisteredRoute): Schema[] {
  const { params, querystring, headers, body } = schema as Record<
    string,
    Schema
  >;
  return (body?.then ? [body.then, body.else] : [body]).map(branch => {
    const properties = omitBy(
      { params, querystring, headers, body: branch },
      isUndefined,
    );
    return { properties, required: Object.keys(properties) };
  });
}

function serializeValues(values = {}) {
  return mapValues(omitBy(values, isUndefined), value =>
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

function matchesSchema(route: RegisteredRoute, input) {
  return Object.entries(input).every(([part, value]) =>
    part === 'body'
      ? bodyValidator.validate(
          route.schema.body,
          value === undefined ? {} : value,
        )
      : textValidator.validate(route.schema[part], serializeValues(value)),
  );
}

/** Generates the example input, random inputs, and the example with each field replaced by each unusual value. */
export function generateInputs(route: RegisteredRoute, examples: Examples) {
  const inputs = listInputSchemas(route).flatMap(schema => {
    const example = buildExample(schema, examples);
    // Only the body can be replaced as a whole.
    const fields = listFields(schema).filter(
      ({ path }) => path.length > 1 || path[0] === 'body',
    );
    return [
      example,
      ...fc.sample(
        createArbitrary(schema, example),
        Math.min(fields.length, MAX_RANDOM_INPUT_COUNT),
      ),
      ...fields.flatMap(field =>
        listUnusualValues(field.schema, get(example, field.path)).map(value =>
          set(structuredClone(example), field.path, value),
        ),
      ),
    ];
  });
  const [validInputs, invalidInputs] = partition(
    [...new Map(inputs.map(input => [JSON.stringify(input), input])).values()],
    input => matchesSchema(route, input),
  );
  return { validInputs, invalidInputs };
}

/** `photo` becomes the body of an upload route. */
export function buildRequest(route: RegisteredRoute, input, photo: Buffer) {
  const params = serializeValues(input.params);
  const request = {
    method: route.method,
    url: route.url.replace(/:(\w+)\??/g, (_, name) =>
      encodeURIComponent(params[name] ?? ''),
    ),
    query: serializeValues(input.querystring),
    headers: serializeValues(input.headers),
  };
  if (route.config.hasPhotoUpload) {
    const form = new FormData();
    form.set('photo', new File([photo], 'photo.jpg', { type: 'image/jpeg' }));
    return { ...request, payload: form };
  }
  return {
    ...request,
    headers: { ...request.headers, 'content-type': 'application/json' },
    payload: JSON.stringify(input.body),
  };
}
