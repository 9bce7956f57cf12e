import type { ErrorCode, FieldErrorCode } from '@noonplate/contracts';

/** A refusal that the API reports to the caller. `code` determines the HTTP status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, FieldErrorCode>,
  ) {
    super(message);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', message);
  }
}

export class DatabaseUnavailableError extends ApiError {
  constructor() {
    super('service_unavailable', 'the database is unreachable');
  }
}

export function createFieldError(
  field: string,
  fieldCode: FieldErrorCode,
  requirement: string,
): ApiError {
  return new ApiError('invalid_input', `${field} ${requirement}`, {
    [field]: fieldCode,
  });
}

/** Also covers another user's entity, so that a response never reveals whether an id exists. */
export function requireFound<T>(
  entity: T | undefined | null,
  description: string,
): T {
  if (entity === undefined || entity === null)
    throw new ApiError('not_found', `${description} was not found`);
  return entity;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

export function isDuplicateKeyError(
  error: unknown,
  indexName: string,
): boolean {
  return (
    hasErrorCode(error, 'ER_DUP_ENTRY') &&
    (error as Error).message.endsWith(`${indexName}'`)
  );
}

export function assertDateInRange(
  field: string,
  date: string,
  firstDate: string,
  lastDate: string,
): void {
  if (date < firstDate || date > lastDate)
    throw createFieldError(
      field,
      'out_of_range',
      `must be between ${firstDate} and ${lastDate}, received ${date}`,
    );
}
