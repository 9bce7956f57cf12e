import { ERROR_MESSAGES } from '@/constants/errorMessages';
import type { CrashReporter } from '@/platform/types';
import { ApiError, type ApiErrorCode } from '@/types/ApiError';

/** The sentence to show for any thrown value. Never the server's own message. */
export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[
    error instanceof ApiError ? error.code : 'internal_error'
  ];
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** An `ApiError` is an expected outcome, and is not reported. */
export function reportUnexpectedError(
  crashReporter: CrashReporter,
  error: unknown,
): void {
  if (error instanceof Error && !(error instanceof ApiError)) {
    crashReporter.recordError(error);
  }
}
