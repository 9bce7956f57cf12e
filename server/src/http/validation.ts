import type { FieldErrorCode } from '@noonplate/contracts';
import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';
import type { FastifyInstance, FastifySchemaValidationError } from 'fastify';
import { ApiError } from '../errors';

const FIELD_CODES_BY_KEYWORD: Record<string, FieldErrorCode> = {
  required: 'required',
  minItems: 'required',
  minLength: 'too_short',
  maxLength: 'too_long',
  maxItems: 'too_many',
  minimum: 'out_of_range',
  maximum: 'out_of_range',
};
const MAX_REPORTED_ERROR_COUNT = 20;
const YEAR_RANGE = { min: 1970, max: 2999 };

function getFieldPath({
  instancePath,
  params,
}: FastifySchemaValidationError): string {
  return [...instancePath.split('/'), params.missingProperty]
    .filter(Boolean)
    .join('.');
}

function formatValidationErrors(
  allErrors: FastifySchemaValidationError[],
  requestPart: string,
): ApiError {
  // An `if` error only repeats that its branch failed.
  const errors = allErrors
    .filter(error => error.keyword !== 'if')
    .slice(0, MAX_REPORTED_ERROR_COUNT)
    .map(error => ({ ...error, path: getFieldPath(error) || requestPart }));
  const message = errors
    .map(
      error =>
        `${error.path} ${error.keyword === 'required' ? 'is required' : (error.message ?? 'is invalid')}`,
    )
    .join('; ');
  // A malformed id in the path names no entity.
  if (
    requestPart === 'params' &&
    errors.every(error => /(^id|Id|Name)$/.test(error.path))
  )
    return new ApiError('not_found', message);
  return new ApiError(
    'invalid_input',
    message,
    Object.fromEntries(
      errors
        .toReversed()
        .map(error => [
          error.path,
          FIELD_CODES_BY_KEYWORD[error.keyword] ?? 'invalid',
        ]),
    ),
  );
}

/** RFC 3339 allows values that `Date` or MySQL rejects, such as a leap second or the year 0. */
function isSupportedDate(text: string): boolean {
  const year = new Date(text).getUTCFullYear();
  return year >= YEAR_RANGE.min && year <= YEAR_RANGE.max;
}

function createValidator(coerceTypes: boolean): Ajv {
  const validator = new Ajv({
    coerceTypes,
    allErrors: true,
    allowUnionTypes: true,
  });
  const formatValidator = addFormats(new Ajv());
  for (const format of ['date', 'date-time']) {
    const hasFormat = formatValidator.compile({ type: 'string', format });
    validator.addFormat(
      format,
      text => hasFormat(text) && isSupportedDate(text),
    );
  }
  return validator;
}

export function registerValidation(app: FastifyInstance): void {
  // Only text parts are coerced: in a JSON body, `true` must not pass as 1.
  const bodyValidator = createValidator(false);
  const textValidator = createValidator(true);
  app.setValidatorCompiler(({ schema, httpPart }) => {
    if (httpPart === 'body') return bodyValidator.compile(schema);
    const validate = textValidator.compile(schema);
    // Ajv coerces "Infinity" to a number that skips the range checks. The second pass rejects that number.
    return (data: unknown) =>
      (validate(data) && validate(data)) || { error: validate.errors ?? [] };
  });
  app.setSchemaErrorFormatter(formatValidationErrors);
}
