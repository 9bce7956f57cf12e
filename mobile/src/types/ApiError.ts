import type { ErrorCode, FieldErrorCode } from '@noonplate/contracts/constants';

/** `network` and `timeout` mean that no response came from the API. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly fields: Record<string, FieldErrorCode>;

  constructor(
    code: ApiErrorCode,
    message: string,
    fields: Record<string, FieldErrorCode> = {},
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}
